import { INITIAL_CRY_DETECTOR } from '../cry-detector';
import type { Night } from '../night';
import { MS_PER_MINUTE, type ClockReading, type Timestamp } from '../time';
import { closeEpisode } from './episode';
import type { ActiveSession, SessionConfig } from './session-state';
import { silencePlayback, startPlayback } from './sleep-timer';

const HEARTBEAT_INTERVAL_MS = MS_PER_MINUTE;

function createNight(id: string, config: SessionConfig, startedAt: Timestamp): Night {
	return {
		id,
		startedAt,
		endedAt: null,
		startSoundId: config.soundId,
		status: 'active',
		timerMinutes: config.timerMinutes,
		notes: '',
		episodes: [],
	};
}

export function createSession(
	config: SessionConfig,
	nightId: string | null,
	time: ClockReading
): ActiveSession {
	const { timestamp, monotonicMs } = time;
	const session: ActiveSession = {
		kind: 'active',
		config,
		startedAtMs: monotonicMs,
		startedAt: timestamp,
		nowMs: monotonicMs,
		now: timestamp,
		playback: 'waiting',
		ramp: { startVolume: 0, targetVolume: 0, durationSeconds: 0, startedAtMs: monotonicMs },
		timerDeadlineMs: null,
		pausedAt: null,
		night: nightId === null ? null : createNight(nightId, config, timestamp),
		heartbeatAt: timestamp,
		detector: INITIAL_CRY_DETECTOR,
		episode: null,
		ticksSinceFrame: 0,
	};
	const shouldWaitForCry = session.night !== null && config.playMode === 'onCry';
	return shouldWaitForCry ? session : startPlayback(session);
}

/**
 * Instants are the start plus monotonic time, so setting the phone's clock cannot reorder a
 * Night or change a duration. The UTC offset still follows the phone.
 */
export function advanceClock(session: ActiveSession, time: ClockReading): ActiveSession {
	const epochMs = session.startedAt.epochMs + Math.round(time.monotonicMs - session.startedAtMs);
	const now = { epochMs, utcOffsetMinutes: time.timestamp.utcOffsetMinutes };
	return { ...session, nowMs: time.monotonicMs, now };
}

export function advanceHeartbeat(session: ActiveSession): ActiveSession {
	const isDue = session.now.epochMs - session.heartbeatAt.epochMs >= HEARTBEAT_INTERVAL_MS;
	return isDue ? { ...session, heartbeatAt: session.now } : session;
}

/** The session's last state: silent, with its Night and any open episode closed. */
export function finishSession(
	session: ActiveSession,
	status: 'ended' | 'interrupted'
): ActiveSession {
	const finished = silencePlayback(closeEpisode(session, 'userStopped'));
	const endedAt = status === 'interrupted' ? session.pausedAt : session.now;
	return { ...finished, night: finished.night && { ...finished.night, status, endedAt } };
}
