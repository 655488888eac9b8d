import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import { RADII, SPACING } from '../../theme/shapes';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export interface NoticeProps {
	readonly icon: IconName;
	readonly message: string;
	readonly isWarning?: boolean;
}

export function Notice({ icon, message, isWarning = false }: NoticeProps): ReactElement {
	const palette = usePalette();
	return (
		<View
			accessible
			role={isWarning ? 'alert' : undefined}
			style={[styles.notice, { backgroundColor: palette.surfaceLow }]}
		>
			<Icon name={icon} size={18} color={isWarning ? 'cryAccent' : 'textMuted'} />
			<AppText
				variant="caption"
				color={isWarning ? 'text' : 'textMuted'}
				style={styles.message}
			>
				{message}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: 'row',
		alignItems: 'center',
		maxWidth: '100%',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADII.control,
	},
	message: { flexShrink: 1 },
});
