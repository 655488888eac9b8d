import type { SoundId } from '../../domain/sound';

interface SoundInfo {
	readonly name: string;
	readonly description: string;
	/** Stroked in a 48 × 48 square. */
	readonly artworkPath: string;
}

export const STREAM_ORDER: readonly SoundId[] = [
	'womb',
	'pink',
	'brown',
	'surf',
	'heartbeat',
	'fan',
	'dryer',
];

export const SOUND_CATALOG: Record<SoundId, SoundInfo> = {
	womb: {
		name: 'Womb',
		description: 'Muffled and pulsing, like before birth',
		artworkPath:
			'M24 23a2.5 2.5 0 0 1 0 5a5 5 0 0 1 0 -10a7.5 7.5 0 0 1 0 15a10.5 10.5 0 0 1 0 -21a13 13 0 0 1 9.2 22.2',
	},
	pink: {
		name: 'Pink noise',
		description: 'Soft and even, like steady rain',
		artworkPath: 'M10.5 21v6M15 18v12M19.5 14v20M24 11v26M28.5 15v18M33 19v10M37.5 21.5v5',
	},
	brown: {
		name: 'Brown noise',
		description: 'Low and warm, like a far waterfall',
		artworkPath: 'M8 23c8 0 10 -8 16 -8s8 8 16 8M8 33c8 0 10 -8 16 -8s8 8 16 8',
	},
	surf: {
		name: 'Surf',
		description: 'Slow waves on sand',
		artworkPath:
			'M8 16q2.67 -4 5.33 0t5.33 0t5.33 0t5.33 0t5.33 0t5.33 0M8 24q2.67 -4 5.33 0t5.33 0t5.33 0t5.33 0t5.33 0t5.33 0M8 32q2.67 -4 5.33 0t5.33 0t5.33 0t5.33 0t5.33 0t5.33 0',
	},
	heartbeat: {
		name: 'Heartbeat',
		description: 'A calm beat, as heard on your chest',
		artworkPath: 'M8 25h10l3.5 -10l5 18l3.5 -10l1.5 2h8.5',
	},
	fan: {
		name: 'Fan',
		description: 'Moving air with a gentle whirr',
		artworkPath:
			'M24 25C14 16 20 10 25 10C31 10 32 19 24 25C36.8 20.8 39 29 36.5 33.4C33.5 38.6 25.2 34.9 24 25C21.2 38.2 13 36 10.5 31.6C7.5 26.4 14.8 21.1 24 25',
	},
	dryer: {
		name: 'Hair dryer',
		description: 'A broad, warm rush',
		artworkPath:
			'M9 19h17a4.5 4.5 0 1 0 -4.5 -4.5M9 25h26a4.5 4.5 0 1 0 -4 -6.6M9 31h17a4 4 0 1 1 -4 4',
	},
};
