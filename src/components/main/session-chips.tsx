import type { ReactElement } from 'react';
import type { ActiveSession } from '../../domain/session/session-state';
import { getRemainingTimerSeconds } from '../../domain/session/sleep-timer';
import { getCurrentVolume } from '../../domain/session/volume';
import { getRemainingRampSeconds } from '../../domain/volume-ramp';
import { useApplication } from '../../hooks/use-application';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useSessionSelector } from '../../hooks/use-selector';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { formatCountdown } from '../ui/format-text';

function TimerChip(): ReactElement | null {
	const remainingSeconds = useSessionSelector(getRemainingTimerSeconds);
	if (remainingSeconds === null) return null;
	const label =
		remainingSeconds > 0 ? `Timer ${formatCountdown(remainingSeconds)}` : 'Fades once calm';
	return <Chip icon="timer-outline" label={label} />;
}

function VolumeChip(): ReactElement {
	const volume = useSessionSelector((session) => Math.round(getCurrentVolume(session))) ?? 0;
	const targetVolume = useSessionSelector((session) => session.ramp.targetVolume) ?? 0;
	// A small phone drops the first word, so that both chips stay on one line.
	const rampLabel = useIsCompact() ? `${volume}` : `Volume ${volume}`;
	if (volume < targetVolume)
		return <Chip icon="trending-up" label={`${rampLabel}, rising to ${targetVolume}`} />;
	if (volume > targetVolume)
		return <Chip icon="trending-down" label={`${rampLabel}, easing to ${targetVolume}`} />;
	return <Chip icon="volume-medium" label={`Volume ${volume}`} />;
}

function getFadeSeconds(session: ActiveSession): number {
	return Math.ceil(getRemainingRampSeconds(session.ramp, session.nowMs));
}

function FadeChip(): ReactElement {
	const fadeSeconds = useSessionSelector(getFadeSeconds) ?? 0;
	return <Chip icon="trending-down" label={`Silent in ${formatCountdown(fadeSeconds)}`} />;
}

function getSilenceLabel({ night, playback }: ActiveSession): string {
	if (!night) return 'Sound is off';
	return playback === 'waiting' ? 'Plays at the first cry' : 'Silent until a cry';
}

/** What the player is doing: its timer and volume, its fade, or why it is silent. */
export function SessionChips(): ReactElement {
	const { session } = useApplication();
	const playback = useSessionSelector((active) => active.playback);
	const silenceLabel = useSessionSelector(getSilenceLabel) ?? '';

	if (playback === 'fading') return <FadeChip />;
	if (playback === 'playing') {
		return (
			<>
				<TimerChip />
				<VolumeChip />
			</>
		);
	}
	return (
		<>
			<Chip icon="volume-off" label={silenceLabel} />
			<Button
				label="Play"
				icon="play"
				onPress={() => session.dispatch({ type: 'playRequested' })}
			/>
		</>
	);
}
