/** Measurements that compare several renders, shared by the tests and the benchmark. */
import { DEFAULT_SHAPING, type Shaping, type SoundId } from '../../src/domain/sound';
import { convertPowerToDecibels } from './power-spectrum';
import { computeMean, computeMeanSquare } from './sound-analysis';
import { renderSamples, renderSound, startSound, type RenderOptions } from './sound-renderer';

export interface LimiterActivity {
	/** The share of the samples whose gain was reduced, from 0 to 1. */
	readonly activeFraction: number;
	readonly maxReductionDb: number;
}

/** The ends and the middle of both sliders, in every combination. */
export const SHAPING_GRID: readonly Shaping[] = [-1, 0, 1].flatMap((tone) =>
	[0, 0.5, 1].map((texture) => ({ tone, texture }))
);

/** Compares volume 100 with volume 25, whose gain of 1/8 is too low to reach the limiter. */
export function measureLimiterActivity(options: RenderOptions): LimiterActivity {
	const loud = renderSound({ ...options, volume: 100 }).samples;
	const quiet = renderSound({ ...options, volume: 25 }).samples;
	let activeCount = 0;
	let minGain = 1;
	for (let index = 0; index < loud.length; index++) {
		const gain = loud[index] / (8 * quiet[index]);
		if (gain < 0.999) {
			activeCount++;
			minGain = Math.min(minGain, gain);
		}
	}
	return {
		activeFraction: activeCount / loud.length,
		maxReductionDb: convertPowerToDecibels(1 / minGain ** 2),
	};
}

const CROSSFADE_SAMPLE_RATE = 16_000;
const CROSSFADE_SECONDS = 1.5;
const SWIPE_SECONDS = 0.25;
const TRIAL_COUNT = 20;
const HEARTBEAT_SECONDS = 0.9;

/** Returns the power in each interval of SWIPE_SECONDS, from the first swipe to the fade's end. */
function runCrossfadeTrial(soundIds: readonly SoundId[], seed: number): number[] {
	const [firstSoundId, ...nextSoundIds] = soundIds;
	const lastSoundId = soundIds[soundIds.length - 1];
	const core = startSound({ soundId: lastSoundId, sampleRate: CROSSFADE_SAMPLE_RATE, seed });
	const playSound = (soundId: SoundId, seconds: number): number => {
		core.setSound(soundId, DEFAULT_SHAPING);
		return computeMeanSquare(renderSamples(core, Math.round(seconds * CROSSFADE_SAMPLE_RATE)));
	};

	// Both ends first play for a time that varies by trial, so that a pulse averages out.
	const offsetSeconds = (HEARTBEAT_SECONDS * seed) / TRIAL_COUNT;
	playSound(lastSoundId, offsetSeconds);
	playSound(firstSoundId, CROSSFADE_SECONDS + offsetSeconds);

	const remainingFade = Array<SoundId>(CROSSFADE_SECONDS / SWIPE_SECONDS - 1).fill(lastSoundId);
	return [...nextSoundIds, ...remainingFade].map((soundId) => playSound(soundId, SWIPE_SECONDS));
}

/**
 * Plays the first sound, then selects each of the others a quarter of a second apart. Returns how
 * far the RMS level, averaged over trials, falls below that of the quietest of them, in dB.
 */
export function measureCrossfadeDip(soundIds: readonly SoundId[]): number {
	const steadyLevels = soundIds.map((soundId) => {
		const options = { soundId, sampleRate: CROSSFADE_SAMPLE_RATE, durationSeconds: 60 };
		return convertPowerToDecibels(computeMeanSquare(renderSound(options).samples));
	});
	const trials = Array.from({ length: TRIAL_COUNT }, (_, seed) =>
		runCrossfadeTrial(soundIds, seed)
	);
	const fadeLevels = trials[0].map((_, index) =>
		convertPowerToDecibels(computeMean(trials.map((powers) => powers[index])))
	);
	return Math.min(...steadyLevels) - Math.min(...fadeLevels);
}
