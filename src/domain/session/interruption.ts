import { MS_PER_MINUTE } from '../time';
import { closeEpisode } from './episode';
import type { ActiveSession } from './session-state';
import { fadeIn, RAMP_SECONDS, rampToTarget } from './volume';

const INTERRUPTION_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/** The engine has dropped to volume 0, which leaves nothing of a timer fade to play. */
function completeFade(session: ActiveSession): ActiveSession {
	return session.playback === 'fading' ? { ...session, playback: 'silent' } : session;
}

export function beginInterruption(session: ActiveSession): ActiveSession {
	if (session.pausedAt) return session;
	const closed = completeFade(closeEpisode(session, 'unknown'));
	const paused = {
		...closed,
		pausedAt: session.now,
		heartbeatAt: session.now,
		ticksSinceFrame: 0,
	};
	return rampToTarget(paused, 0, 0);
}

export function endInterruption(session: ActiveSession): ActiveSession {
	if (!session.pausedAt) return session;
	const resumed = { ...session, pausedAt: null };
	return session.playback === 'playing' ? fadeIn(resumed) : resumed;
}

export function hasInterruptionTimedOut({ pausedAt, now }: ActiveSession): boolean {
	return pausedAt !== null && now.epochMs - pausedAt.epochMs > INTERRUPTION_TIMEOUT_MS;
}

/** A new output may be far louder than the old one, so the sound returns slowly from silence. */
export function applyRouteChange(session: ActiveSession): ActiveSession {
	return rampToTarget(completeFade(session), RAMP_SECONDS.routeFadeIn, 0);
}
