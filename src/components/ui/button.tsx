import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsCompact } from '../../hooks/use-is-compact';
import { usePalette } from '../../hooks/use-palette';
import { RADII, SPACING } from '../../theme/shapes';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ButtonProps {
	readonly label: string;
	readonly variant?: 'filled' | 'tonal' | 'text';
	readonly icon?: IconName;
	readonly style?: StyleProp<ViewStyle>;
	readonly onPress: () => void;
}

export function Button({
	label,
	variant = 'tonal',
	icon,
	style,
	onPress,
}: ButtonProps): ReactElement {
	const palette = usePalette();
	const isCompact = useIsCompact();
	const backgroundColor = { filled: palette.primary, tonal: palette.surface, text: undefined }[
		variant
	];
	const color = variant === 'filled' ? 'onPrimary' : 'text';
	return (
		<Touchable
			role="button"
			aria-label={label}
			onPress={onPress}
			style={[styles.button, { backgroundColor }, style]}
		>
			{icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />}
			<AppText
				variant={isCompact ? 'smallLabel' : 'label'}
				color={color}
				isCentered
				style={styles.label}
			>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.sm,
		borderRadius: RADII.full,
	},
	label: { flexShrink: 1 },
});
