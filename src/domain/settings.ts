import type { Sensitivity } from './cry-detector';
import { clampNumber } from './number';
import { DEFAULT_SHAPING, DEFAULT_SOUND_ID, SOUND_IDS, type Shaping, type SoundId } from './sound';

export const MAX_VOLUME = 100;
export const MAX_BOOST = 30;
export const BOOST_STEP = 5;
export const TIMER_PRESETS = [null, 15, 30, 45, 60, 90] as const;
export const PLAY_MODES = ['always', 'onCry'] as const;

/** Minutes, or null for no timer. */
export type TimerPreset = (typeof TIMER_PRESETS)[number];
export type PlayMode = (typeof PLAY_MODES)[number];

export interface Settings {
	readonly volume: number;
	readonly autoVolume: boolean;
	readonly boost: number;
	readonly timerMinutes: TimerPreset;
	readonly sensitivity: Sensitivity;
	readonly playMode: PlayMode;
	readonly autoPick: boolean;
	readonly shaping: Readonly<Record<SoundId, Shaping>>;
	readonly guideSeen: boolean;
	readonly currentSoundId: SoundId;
}

export function createShapingTable(getShaping: (soundId: SoundId) => Shaping): Settings['shaping'] {
	const entries = SOUND_IDS.map((soundId) => [soundId, getShaping(soundId)]);
	return Object.fromEntries(entries) as Settings['shaping'];
}

export const DEFAULT_SETTINGS: Settings = {
	volume: 30,
	autoVolume: true,
	boost: 10,
	timerMinutes: null,
	sensitivity: 'normal',
	playMode: 'always',
	autoPick: true,
	shaping: createShapingTable(() => DEFAULT_SHAPING),
	guideSeen: false,
	currentSoundId: DEFAULT_SOUND_ID,
};

/** Clamps each number to its range and rounds it to its step. */
export function normalizeSettings(settings: Settings): Settings {
	return {
		...settings,
		volume: Math.round(clampNumber(settings.volume, 0, MAX_VOLUME)),
		boost: Math.round(clampNumber(settings.boost, 0, MAX_BOOST) / BOOST_STEP) * BOOST_STEP,
		shaping: createShapingTable((soundId) => ({
			tone: clampNumber(settings.shaping[soundId].tone, -1, 1),
			texture: clampNumber(settings.shaping[soundId].texture, 0, 1),
		})),
	};
}

export function getBoostedVolume(volume: number, boost: number): number {
	return Math.min(MAX_VOLUME, volume + boost);
}
