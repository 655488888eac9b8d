import { MS_PER_DAY, type Timestamp } from './time';

export const TIERS = ['free', 'plus'] as const;
export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'] as const;

export type Tier = (typeof TIERS)[number];
export type PlanId = (typeof PLAN_IDS)[number];

export interface Entitlement {
	readonly tier: Tier;
	readonly plan: PlanId | null;
	/** Null when nothing expires: the free tier and the lifetime plan. */
	readonly expiresAt: Timestamp | null;
	readonly inTrial: boolean;
	/** When the store last answered. */
	readonly lastVerifiedAt: Timestamp;
}

export const FREE_ENTITLEMENT: Entitlement = {
	tier: 'free',
	plan: null,
	expiresAt: null,
	inTrial: false,
	lastVerifiedAt: { epochMs: 0, utcOffsetMinutes: 0 },
};

const OFFLINE_GRACE_MS = 3 * MS_PER_DAY;

/** The tier in force at `now`. Grace applies only if the store has not answered since expiry. */
export function resolveTier(entitlement: Entitlement, now: Timestamp): Tier {
	const { tier, expiresAt, lastVerifiedAt } = entitlement;
	if (expiresAt === null) return tier;
	const graceMs = lastVerifiedAt.epochMs < expiresAt.epochMs ? OFFLINE_GRACE_MS : 0;
	return now.epochMs <= expiresAt.epochMs + graceMs ? tier : 'free';
}
