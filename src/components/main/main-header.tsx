import { intlFormat } from 'date-fns/intlFormat';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClockValue } from '../../hooks/use-clock-value';
import { usePalette } from '../../hooks/use-palette';
import { SPACING } from '../../theme/shapes';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';

function TimeOfDay(): ReactElement {
	const minuteEpochMs = useClockValue((epochMs) => startOfMinute(epochMs).getTime());
	const time = intlFormat(minuteEpochMs, { hour: 'numeric', minute: '2-digit' });
	return (
		<AppText variant="label" color="textMuted" isTabular>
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
			<AppText variant="title" color="textMuted" numberOfLines={1} style={styles.name}>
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
