import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import { RADII, SPACING } from '../../theme/shapes';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface ChipProps {
	readonly icon: IconName;
	readonly label: string;
}

export function Chip({ icon, label }: ChipProps): ReactElement {
	const palette = usePalette();
	return (
		<View style={[styles.chip, { backgroundColor: palette.surface }]}>
			<Icon name={icon} size={16} color="textMuted" />
			<AppText variant="smallLabel" color="textMuted" isTabular style={styles.label}>
				{label}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: 'row',
		alignItems: 'center',
		maxWidth: '100%',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADII.control,
	},
	label: { flexShrink: 1 },
});
