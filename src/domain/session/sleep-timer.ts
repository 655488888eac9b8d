import { MS_PER_MINUTE, MS_PER_SECOND } from '../time';
import type { ActiveSession } from './session-state';
import { fadeIn, isRamping, RAMP_SECONDS, rampToTarget } from './volume';

const EXTENSION_MS = 15 * MS_PER_MINUTE;

/** An explicit deadline replaces the restart that an open episode would otherwise make. */
function setDeadline(session: ActiveSession, timerDeadlineMs: number | null): ActiveSession {
	const episode = session.episode && { ...session.episode, shouldRestartTimer: false };
	return { ...session, timerDeadlineMs, episode };
}

export function startTimerPreset(session: ActiveSession): ActiveSession {
	const { timerMinutes } = session.config;
	return setDeadline(session, timerMinutes && session.nowMs + timerMinutes * MS_PER_MINUTE);
}

/** Starts a player that is not playing, and the timer preset with it. */
export function startPlayback(session: ActiveSession): ActiveSession {
	return session.playback === 'playing' ? session : startTimerPreset(fadeIn(session));
}

export function silencePlayback(session: ActiveSession): ActiveSession {
	if (session.playback === 'waiting') return session;
	const silenced = setDeadline({ ...session, playback: 'silent' }, null);
	return rampToTarget(silenced, RAMP_SECONDS.fadeOut);
}

/** A chip restarts the countdown of a sound that can be heard, and cancels a fade. */
export function selectTimer(session: ActiveSession): ActiveSession {
	if (session.playback === 'playing') return startTimerPreset(session);
	return session.playback === 'fading' ? startPlayback(session) : session;
}

export function extendTimer(session: ActiveSession): ActiveSession {
	const deadlineMs = Math.max(session.timerDeadlineMs ?? 0, session.nowMs) + EXTENSION_MS;
	return setDeadline(session.playback === 'playing' ? session : fadeIn(session), deadlineMs);
}

export function getRemainingTimerSeconds(session: ActiveSession): number | null {
	if (session.timerDeadlineMs === null) return null;
	return Math.max(0, Math.ceil((session.timerDeadlineMs - session.nowMs) / MS_PER_SECOND));
}

/** The fade waits for an open episode to end and for the volume to return to its base. */
export function advanceTimer(session: ActiveSession): ActiveSession {
	if (session.episode || isRamping(session)) return session;
	if (session.playback === 'fading') return { ...session, playback: 'silent' };
	if (getRemainingTimerSeconds(session) !== 0) return session;
	const fading = setDeadline({ ...session, playback: 'fading' }, null);
	return rampToTarget(fading, RAMP_SECONDS.timerFade);
}
