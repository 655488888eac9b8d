import { getBoostedVolume } from '../settings';
import { getRampVolume, getRemainingRampSeconds, type VolumeRamp } from '../volume-ramp';
import type { ActiveSession } from './session-state';

export const RAMP_SECONDS = {
	fadeIn: 2,
	fadeOut: 0.5,
	rise: 10,
	settle: 20,
	timerFade: 30,
	routeFadeIn: 10,
	autoVolumeOff: 2,
} as const;

export function getCurrentVolume(session: ActiveSession): number {
	return getRampVolume(session.ramp, session.nowMs);
}

export function isRamping(session: ActiveSession): boolean {
	return getRemainingRampSeconds(session.ramp, session.nowMs) > 0;
}

export function getTargetVolume(session: ActiveSession): number {
	const { config, episode, playback, pausedAt } = session;
	if (pausedAt || playback !== 'playing') return 0;
	const boost = episode && config.autoVolume ? Math.min(config.boost, episode.boostLimit) : 0;
	return getBoostedVolume(config.volume, boost);
}

export function startRamp(session: ActiveSession, ramp: VolumeRamp): ActiveSession {
	return { ...session, ramp: { ...ramp, startedAtMs: session.nowMs } };
}

export function rampToTarget(
	session: ActiveSession,
	durationSeconds: number,
	startVolume = getCurrentVolume(session)
): ActiveSession {
	return startRamp(session, {
		startVolume,
		targetVolume: getTargetVolume(session),
		durationSeconds,
	});
}

/** Brings the sound to the base volume. `continueRise` then adds an open episode's boost. */
export function fadeIn(session: ActiveSession): ActiveSession {
	if (session.pausedAt) return { ...session, playback: 'playing' };
	return startRamp(
		{ ...session, playback: 'playing' },
		{
			startVolume: getCurrentVolume(session),
			targetVolume: session.config.volume,
			durationSeconds: RAMP_SECONDS.fadeIn,
		}
	);
}

export function continueRise(session: ActiveSession): ActiveSession {
	const isBelowTarget =
		!isRamping(session) && getCurrentVolume(session) < getTargetVolume(session);
	return isBelowTarget ? rampToTarget(session, RAMP_SECONDS.rise) : session;
}
