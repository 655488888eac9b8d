import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTimestamp } from '../../domain/time';
import { useClockValue } from '../../hooks/use-clock-value';
import { usePalette } from '../../hooks/use-palette';
import { SPACING } from '../../theme/shapes';
import { AppText } from '../ui/app-text';
import { formatClockTime } from '../ui/format-timestamp';
import { IconButton } from '../ui/icon-button';

/** The name, the time and the button share one line on the smallest phone. */
const MAX_FONT_SCALE = 1.2;

function TimeOfDay(): ReactElement {
	const minuteEpochMs = useClockValue((epochMs) => startOfMinute(epochMs).getTime());
	const time = formatClockTime(createTimestamp(new Date(minuteEpochMs)));
	return (
		<AppText variant="label" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} isTabular>
			{time}
		</AppText>
	);
}

interface MainHeaderProps {
	readonly onPressHelp: () => void;
}

export function MainHeader({ onPressHelp }: MainHeaderProps): ReactElement {
	const { isStatusBarHidden } = usePalette();
	return (
		<View style={styles.header}>
			<AppText
				variant="title"
				color="textMuted"
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				style={styles.name}
			>
				Hushling
			</AppText>
			{isStatusBarHidden && <TimeOfDay />}
			<IconButton icon="help" label="How it works" onPress={onPressHelp} />
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		zIndex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.md,
		paddingHorizontal: SPACING.xl,
		paddingTop: SPACING.sm,
	},
	name: { flex: 1 },
});
