/** Canonical order. It breaks ranking ties, and each position is the audio core's sound index. */
export const SOUND_IDS = ['womb', 'surf', 'pink', 'brown', 'heartbeat', 'fan', 'dryer'] as const;

export type SoundId = (typeof SOUND_IDS)[number];

export interface Shaping {
	/** From -1 (dark) to 1 (bright). */
	readonly tone: number;
	/** From 0 (smooth) to 1 (textured). */
	readonly texture: number;
}

export const DEFAULT_SOUND_ID: SoundId = 'pink';
export const DEFAULT_SHAPING: Shaping = { tone: 0, texture: 0.5 };
