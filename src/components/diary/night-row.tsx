import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Night, NightStatus } from '../../domain/night';
import { usePalette } from '../../hooks/use-palette';
import { useSessionSelector } from '../../hooks/use-selector';
import { RADII, SPACING } from '../../theme/shapes';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { formatCryCount } from '../ui/format-text';
import { formatClockTime, formatNightDate } from '../ui/format-timestamp';

const MARKER_SIZE = 10;
const STATUS_SUFFIXES: Record<NightStatus, string> = {
	active: '',
	ended: '',
	interrupted: ' · interrupted',
};

interface NightRowProps {
	readonly night: Night;
}

export function NightRow({ night }: NightRowProps): ReactElement {
	const palette = usePalette();
	const { startedAt, endedAt, episodes, status } = night;
	const endEpochMs =
		useSessionSelector((session) => (endedAt ?? session.now).epochMs) ??
		(endedAt ?? startedAt).epochMs;
	const durationMs = Math.max(1, endEpochMs - startedAt.epochMs);
	const endText = endedAt ? formatClockTime(endedAt) : 'now';
	return (
		<Card>
			<View accessible style={styles.summary}>
				<View style={styles.times}>
					<AppText variant="label">{formatNightDate(startedAt)}</AppText>
					<AppText
						variant="caption"
						color="textMuted"
						isTabular
					>{`${formatClockTime(startedAt)} – ${endText}${STATUS_SUFFIXES[status]}`}</AppText>
				</View>
				<AppText variant="body">{formatCryCount(episodes.length)}</AppText>
			</View>
			<View style={[styles.timeline, { backgroundColor: palette.outline }]}>
				{episodes.map(({ id, detectedAt }) => {
					const percent = (100 * (detectedAt.epochMs - startedAt.epochMs)) / durationMs;
					return (
						<View
							key={id}
							style={[
								styles.marker,
								{ left: `${percent}%`, backgroundColor: palette.cryAccent },
							]}
						/>
					);
				})}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
	times: { flex: 1 },
	timeline: {
		height: 4,
		justifyContent: 'center',
		marginTop: SPACING.lg,
		marginBottom: SPACING.xs,
		borderRadius: RADII.full,
	},
	marker: {
		position: 'absolute',
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		marginLeft: -MARKER_SIZE / 2,
		borderRadius: RADII.full,
	},
});
