import type { CryDetectorState } from '../cry-detector';
import type { CryEpisode, Night } from '../night';
import type { Settings } from '../settings';
import type { Shaping, SoundId } from '../sound';
import type { Timestamp } from '../time';
import type { ScheduledRamp } from '../volume-ramp';

/** The settings that a session follows, with the sound and shaping that the tier allows. */
export interface SessionConfig extends Pick<
	Settings,
	'volume' | 'autoVolume' | 'boost' | 'timerMinutes' | 'sensitivity' | 'playMode'
> {
	readonly soundId: SoundId;
	readonly shaping: Shaping;
}

/** `waiting` precedes the first cry in `onCry` mode. `silent` follows a fade or the Pause button. */
export type Playback = 'waiting' | 'playing' | 'fading' | 'silent';

export interface OpenEpisode {
	/** Copied into the Night when the episode starts and again when it ends. */
	readonly record: CryEpisode;
	/** Caps this episode's boost once the parent has lowered the volume. */
	readonly boostLimit: number;
	/** Whether the timer preset runs again in full when this episode ends. */
	readonly shouldRestartTimer: boolean;
}

export interface IdleSession {
	readonly kind: 'idle';
	/** Whether the last session ended because its audio did not come back in time. */
	readonly wasInterrupted: boolean;
}

/** Every field whose name ends in `Ms` is monotonic time. */
export interface ActiveSession {
	readonly kind: 'active';
	readonly config: SessionConfig;
	readonly startedAtMs: number;
	readonly startedAt: Timestamp;
	/** The time of the latest event. */
	readonly nowMs: number;
	readonly now: Timestamp;
	readonly playback: Playback;
	readonly ramp: ScheduledRamp;
	readonly timerDeadlineMs: number | null;
	/** Set while a call or another app holds the audio. */
	readonly pausedAt: Timestamp | null;
	/** Null in sound-only mode, which neither listens nor logs. */
	readonly night: Night | null;
	readonly heartbeatAt: Timestamp;
	readonly detector: CryDetectorState;
	readonly episode: OpenEpisode | null;
	readonly ticksSinceFrame: number;
}

export type SessionState = IdleSession | ActiveSession;

export const IDLE_SESSION: IdleSession = { kind: 'idle', wasInterrupted: false };

export type SessionPhase =
	'idle' | 'paused' | 'listening' | 'soothing' | 'timerFading' | 'listeningSilent';

export function getSessionPhase(session: SessionState): SessionPhase {
	if (session.kind === 'idle') return 'idle';
	if (session.pausedAt) return 'paused';
	switch (session.playback) {
		case 'playing':
			return session.episode ? 'soothing' : 'listening';
		case 'fading':
			return 'timerFading';
		case 'waiting':
		case 'silent':
			return 'listeningSilent';
	}
}
