import { clampNumber } from '../number';
import { getBoostedVolume, MAX_VOLUME } from '../settings';
import { getRemainingRampSeconds } from '../volume-ramp';
import type { ActiveSession, SessionConfig } from './session-state';
import { getCurrentVolume, getTargetVolume, RAMP_SECONDS, rampToTarget } from './volume';

/** Steps to `startVolume`. A ramp in progress then continues to the new target and ends on time. */
function retargetRamp(session: ActiveSession, startVolume: number): ActiveSession {
	return rampToTarget(session, getRemainingRampSeconds(session.ramp, session.nowMs), startVolume);
}

/** At or above the base, the volume moves by the same amount. In a fade it keeps its proportion. */
function getMovedVolume(session: ActiveSession, newBaseVolume: number): number {
	const baseVolume = session.config.volume;
	const currentVolume = getCurrentVolume(session);
	const isSilent = session.pausedAt || ['waiting', 'silent'].includes(session.playback);
	if (isSilent) return 0;
	if (currentVolume < baseVolume) return (currentVolume * newBaseVolume) / baseVolume;
	return clampNumber(currentVolume + newBaseVolume - baseVolume, 0, MAX_VOLUME);
}

/** Lowering the volume also cancels what is left of an open episode's rise. */
export function changeBaseVolume(session: ActiveSession, volume: number): ActiveSession {
	if (volume === session.config.volume) return session;
	const movedVolume = getMovedVolume(session, volume);
	const reachedBoost = Math.max(0, Math.floor(movedVolume - volume));
	const episode =
		session.episode && volume < session.config.volume
			? { ...session.episode, boostLimit: reachedBoost }
			: session.episode;
	return retargetRamp(
		{ ...session, episode, config: { ...session.config, volume } },
		movedVolume
	);
}

/** A larger boost rises gently. A smaller one applies at once, as a limit on the volume. */
export function changeBoost(
	session: ActiveSession,
	{ boost, autoVolume }: SessionConfig
): ActiveSession {
	const { config } = session;
	if (boost === config.boost && autoVolume === config.autoVolume) return session;

	const changed = { ...session, config: { ...config, boost, autoVolume } };
	const startVolume = Math.min(getCurrentVolume(session), getBoostedVolume(config.volume, boost));
	if (getTargetVolume(changed) > getTargetVolume(session)) {
		return rampToTarget(changed, RAMP_SECONDS.rise, startVolume);
	}
	const isBoostAudible = session.playback === 'playing' && startVolume > config.volume;
	if (!autoVolume && isBoostAudible) {
		return rampToTarget(changed, RAMP_SECONDS.autoVolumeOff, startVolume);
	}
	return retargetRamp(changed, startVolume);
}
