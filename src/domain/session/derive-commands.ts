import { isCaptureRetryDue } from './capture';
import type { SessionCommand } from './session-messages';
import type { ActiveSession, SessionConfig } from './session-state';

function isSameSound(left: SessionConfig, right: SessionConfig): boolean {
	return (
		left.soundId === right.soundId &&
		left.shaping.tone === right.shaping.tone &&
		left.shaping.texture === right.shaping.texture
	);
}

/**
 * The commands that bring the engine and storage from `previous` to `next`, where a null
 * `previous` is a new session. Transitions only change state, so none can forget a command.
 */
export function deriveCommands(
	previous: ActiveSession | null,
	next: ActiveSession
): SessionCommand[] {
	const { config, night, heartbeatAt } = next;
	const commands: SessionCommand[] = [];
	if (!previous || !isSameSound(previous.config, config)) {
		commands.push({ type: 'setSound', soundId: config.soundId, shaping: config.shaping });
	}
	if (next.ramp !== previous?.ramp) {
		const { startVolume, targetVolume, durationSeconds } = next.ramp;
		commands.push({ type: 'rampVolume', ramp: { startVolume, targetVolume, durationSeconds } });
	}
	if (next.ticksSinceFrame !== previous?.ticksSinceFrame && isCaptureRetryDue(next)) {
		commands.push({ type: 'restartCapture' });
	}
	if (night && night !== previous?.night) {
		commands.push({ type: 'saveNight', night });
	}
	if (night && heartbeatAt !== previous?.heartbeatAt) {
		commands.push({ type: 'saveHeartbeat', nightId: night.id, timestamp: heartbeatAt });
	}
	return commands;
}
