import { describe, expect, it } from 'vitest';
import { measureCrossfadeDip } from '../../scripts/lib/playback-measurements';
import { computeMeanSquare, findPeak } from '../../scripts/lib/sound-analysis';
import { renderSamples, setVolume, startSound } from '../../scripts/lib/sound-renderer';
import { DEFAULT_SHAPING, SOUND_IDS } from '../../src/domain/sound';
import { computeDifferences } from './signal-statistics';

const SAMPLE_RATE = 48_000;

function renderSeconds(core, seconds) {
	return renderSamples(core, Math.round(seconds * SAMPLE_RATE));
}

describe('clicks', () => {
	// Womb and heartbeat have almost no treble to hide a click. The third difference removes what
	// they have and keeps a step at twice its size.
	function measureClick(samples) {
		return findPeak(computeDifferences(computeDifferences(computeDifferences(samples))));
	}

	/** Calls `action` 40 times, at intervals that cover all phases of the pulse. */
	function renderWithAction(action, intervalSeconds = 0.13) {
		const core = startSound({ soundId: 'womb' });
		const blocks = Array.from({ length: 40 }, (_, index) => {
			action(core, index % 2 === 0);
			return renderSeconds(core, intervalSeconds);
		});
		return new Float32Array(
			Buffer.concat(blocks.map(({ buffer }) => Buffer.from(buffer))).buffer
		);
	}

	const CLICK_THRESHOLD = 0.004;

	it('are detected down to a step of -50 dBFS', () => {
		const samples = renderWithAction(() => {});
		const stepped = samples.map((sample, index) => sample + (index > 60_000 ? 0.0032 : 0));

		expect(measureClick(samples)).toBeLessThan(CLICK_THRESHOLD);
		expect(measureClick(stepped)).toBeGreaterThan(CLICK_THRESHOLD);
	});

	const switchSound = (core, isEven) =>
		core.setSound(isEven ? 'heartbeat' : 'womb', DEFAULT_SHAPING);
	const createRampAction = (durationSeconds) => (core) =>
		core.rampVolume({ startVolume: 0, targetVolume: 100, durationSeconds });

	it.each([
		['starts and stops', (core, isEven) => setVolume(core, isEven ? 100 : 0)],
		['volume steps during a step', (core, isEven) => setVolume(core, isEven ? 100 : 0), 0.017],
		['ramps that start with a jump', createRampAction(0.1)],
		['ramps of a millisecond', createRampAction(0.001)],
		[
			'tone jumps',
			(core, isEven) => core.setSound('womb', { tone: isEven ? -1 : 0, texture: 0.5 }),
		],
		[
			'texture jumps',
			(core, isEven) => core.setSound('womb', { tone: 0, texture: isEven ? 1 : 0 }),
		],
		['sound changes', switchSound, 1.6],
		['sound changes during a crossfade', switchSound],
	])('are absent from %s', (_, action, intervalSeconds) => {
		expect(measureClick(renderWithAction(action, intervalSeconds))).toBeLessThan(
			CLICK_THRESHOLD
		);
	});
});

describe.each(SOUND_IDS)('%s', (soundId) => {
	/** The change that `action` makes to the output, found by subtracting an unchanged render. */
	function renderChange(action) {
		const [changed, unchanged] = [action, () => {}].map((apply) => {
			const core = startSound({ soundId });
			renderSeconds(core, 1);
			apply(core);
			return renderSeconds(core, 2);
		});
		return changed.map((sample, index) => sample - unchanged[index]);
	}

	it.each([
		['tone', (core) => core.setSound(soundId, { tone: 1, texture: 0.5 })],
		['texture', (core) => core.setSound(soundId, { tone: 0, texture: 1 })],
		['sound', (core) => core.setSound(soundId === 'pink' ? 'fan' : 'pink', DEFAULT_SHAPING)],
	])('follows a change of %s at once but gradually', (_, action) => {
		const change = renderChange(action);
		// The first 3 ms are the limiter's delay.
		const onsetPower = computeMeanSquare(change.subarray(0, 0.005 * SAMPLE_RATE));

		expect(onsetPower).toBeGreaterThan(0);
		expect(onsetPower).toBeLessThan(0.01 * computeMeanSquare(change));
	});
});

describe('a crossfade', () => {
	it.each(SOUND_IDS.map((soundId, index) => [SOUND_IDS.at(index - 1), soundId]))(
		'from %s to %s dips by less than 1 dB',
		(...soundIds) => {
			expect(measureCrossfadeDip(soundIds)).toBeLessThan(1);
		}
	);

	it('dips by less than 1 dB under fast swipes that return to the first sound', () => {
		expect(measureCrossfadeDip(['pink', 'dryer', 'fan', 'dryer', 'pink'])).toBeLessThan(1);
	});

	it('has removed the previous sound after 1.5 s', () => {
		const [fromPink, fromDryer] = ['pink', 'dryer'].map((soundId) => {
			const core = startSound({ soundId });
			renderSeconds(core, 1);
			core.setSound('womb', DEFAULT_SHAPING);
			renderSeconds(core, 1.4);
			return [renderSeconds(core, 0.11), renderSeconds(core, 0.1)];
		});

		expect(fromPink[0]).not.toEqual(fromDryer[0]);
		expect(fromPink[1]).toEqual(fromDryer[1]);
	});

	it('is skipped when the sound changed while the volume was 0', () => {
		const [afterPink, afterDryer] = ['pink', 'dryer'].map((soundId) => {
			const core = startSound({ soundId, volume: 0 });
			renderSeconds(core, 1);
			core.setSound('womb', DEFAULT_SHAPING);
			setVolume(core, 100);
			return renderSeconds(core, 0.1);
		});

		expect(findPeak(afterPink)).toBeGreaterThan(0.01);
		expect(afterPink).toEqual(afterDryer);
	});
});
