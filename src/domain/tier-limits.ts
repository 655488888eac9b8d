import type { Tier } from './entitlement';
import { SOUND_IDS, type SoundId } from './sound';

export interface TierLimits {
	readonly soundIds: readonly SoundId[];
	readonly visibleNightCount: number;
	readonly canShapeSound: boolean;
	readonly canAutoPick: boolean;
	readonly canExportDiary: boolean;
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
	free: {
		soundIds: ['pink', 'brown', 'womb'],
		visibleNightCount: 3,
		canShapeSound: false,
		canAutoPick: false,
		canExportDiary: false,
	},
	plus: {
		soundIds: SOUND_IDS,
		visibleNightCount: Infinity,
		canShapeSound: true,
		canAutoPick: true,
		canExportDiary: true,
	},
};

export function isSoundUnlocked(soundId: SoundId, tier: Tier): boolean {
	return TIER_LIMITS[tier].soundIds.includes(soundId);
}
