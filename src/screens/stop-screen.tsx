import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Core } from '../components/core/core';
import { HoldButton } from '../components/stop/hold-button';
import { AppText } from '../components/ui/app-text';
import { Button } from '../components/ui/button';
import { formatCryCount, formatElapsedMinutes } from '../components/ui/format-text';
import { Sheet } from '../components/ui/sheet';
import { SheetContent } from '../components/ui/sheet-content';
import type { ActiveSession } from '../domain/session/session-state';
import { MS_PER_MINUTE } from '../domain/time';
import { useApplication } from '../hooks/use-application';
import { useSessionSelector } from '../hooks/use-selector';
import { SPACING } from '../theme/shapes';
import type { ScreenProps } from './routes';

const BACKDROP_OPACITY = 0.4;
const NIGHT_LABELS = {
	title: 'End this night?',
	confirm: 'Stop and save the night',
	cancel: 'Keep listening',
};
const SOUND_ONLY_LABELS = {
	title: 'Stop the sound?',
	confirm: 'Stop the sound',
	cancel: 'Keep playing',
};

function summarizeSession({ night, nowMs, startedAtMs }: ActiveSession): string {
	const elapsed = formatElapsedMinutes(Math.floor((nowMs - startedAtMs) / MS_PER_MINUTE));
	if (!night)
		return `${elapsed} so far. Hushling wasn’t listening, so nothing goes in the diary.`;
	return `${elapsed} so far, with ${formatCryCount(night.episodes.length)}. It will be saved to your diary.`;
}

export function StopScreen({ navigation }: ScreenProps<'Stop'>): ReactElement | null {
	const { session } = useApplication();
	const summary = useSessionSelector(summarizeSession);
	const labels = useSessionSelector(({ night }) => (night ? NIGHT_LABELS : SOUND_ONLY_LABELS));

	// The sheet closes however the session ends, which includes an interruption that times out.
	useEffect(() => {
		if (!labels) navigation.popToTop();
	}, [labels, navigation]);
	if (!labels) return null;

	const backdrop = (
		<View style={styles.backdrop}>
			<Core isAnimated={false} />
		</View>
	);
	return (
		<Sheet title={labels.title} backdrop={backdrop} onClose={navigation.goBack}>
			<SheetContent>
				<AppText variant="body" color="textMuted" style={styles.summary}>
					{summary}
				</AppText>
				<View style={styles.actions}>
					<HoldButton
						label="Hold to stop"
						accessibilityLabel={labels.confirm}
						onConfirm={() => session.dispatch({ type: 'stopRequested' })}
					/>
					<Button
						variant="text"
						label={labels.cancel}
						onPress={() => navigation.goBack()}
					/>
				</View>
			</SheetContent>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	backdrop: { flex: 1, opacity: BACKDROP_OPACITY },
	summary: { paddingHorizontal: SPACING.xs },
	actions: { gap: SPACING.sm },
});
