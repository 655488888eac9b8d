import type { TimerPreset } from './settings';
import type { SoundId } from './sound';
import type { Timestamp } from './time';

export const NIGHT_STATUSES = ['active', 'ended', 'interrupted'] as const;

export type NightStatus = (typeof NIGHT_STATUSES)[number];

export interface CryEpisode {
	readonly id: string;
	readonly nightId: string;
	readonly detectedAt: Timestamp;
	/** Null while the episode is open, when the parent stopped it, or if its outcome is unknown. */
	readonly calmedAt: Timestamp | null;
	readonly calmSeconds: number | null;
	/** The sound that was playing at the episode's last crying frame. */
	readonly soundId: SoundId;
	readonly peakVolume: number;
	readonly userStopped: boolean;
}

export interface Night {
	readonly id: string;
	readonly startedAt: Timestamp;
	readonly endedAt: Timestamp | null;
	readonly startSoundId: SoundId;
	readonly status: NightStatus;
	readonly timerMinutes: TimerPreset;
	readonly notes: string;
	/** Oldest first. */
	readonly episodes: readonly CryEpisode[];
}

/**
 * Ends a Night whose process was killed, at the last moment it is known to have run: its
 * heartbeat, or an episode that was written after that.
 */
export function interruptKilledNight(night: Night, heartbeatAt: Timestamp | null): Night {
	const lastEpisode = night.episodes.at(-1);
	const endedAt = [heartbeatAt, lastEpisode?.detectedAt, lastEpisode?.calmedAt].reduce<Timestamp>(
		(latest, candidate) =>
			candidate && candidate.epochMs > latest.epochMs ? candidate : latest,
		night.startedAt
	);
	return { ...night, status: 'interrupted', endedAt };
}
