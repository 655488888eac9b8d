import type { Tier } from './entitlement';
import type { Night } from './night';
import { computeMedian } from './number';
import type { Settings } from './settings';
import { SOUND_IDS, type SoundId } from './sound';
import { isSoundUnlocked, TIER_LIMITS } from './tier-limits';

const MIN_RANKED_EPISODE_COUNT = 3;

export interface SoundStat {
	readonly soundId: SoundId;
	/** Episodes that ended in calm. Stopped episodes and unknown outcomes do not count. */
	readonly episodeCount: number;
	readonly medianCalmSeconds: number;
}

/** The sounds with enough episodes, fastest first. Remaining ties keep `SOUND_IDS` order. */
export function rankSounds(nights: readonly Night[]): SoundStat[] {
	const episodes = nights.flatMap((night) => night.episodes);
	const stats = SOUND_IDS.flatMap((soundId) => {
		const calmTimes = episodes
			.filter((episode) => episode.soundId === soundId && !episode.userStopped)
			.flatMap((episode) => episode.calmSeconds ?? []);
		if (calmTimes.length < MIN_RANKED_EPISODE_COUNT) return [];
		return {
			soundId,
			episodeCount: calmTimes.length,
			medianCalmSeconds: Math.round(computeMedian(calmTimes)),
		};
	});
	return stats.sort(
		(left, right) =>
			left.medianCalmSeconds - right.medianCalmSeconds ||
			right.episodeCount - left.episodeCount
	);
}

/** The sound that the next session starts with, after auto-pick. */
export function pickStartSound(
	settings: Settings,
	tier: Tier,
	ranking: readonly SoundStat[]
): SoundId {
	if (!settings.autoPick || !TIER_LIMITS[tier].canAutoPick) return settings.currentSoundId;
	const bestStat = ranking.find((stat) => isSoundUnlocked(stat.soundId, tier));
	return bestStat?.soundId ?? settings.currentSoundId;
}
