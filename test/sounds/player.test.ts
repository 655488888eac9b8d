import { describe, expect, it } from 'vitest';
import { computeMeanSquare, findPeak } from '../../scripts/lib/sound-analysis';
import { renderSamples, setVolume, startSound } from '../../scripts/lib/sound-renderer';
import { DEFAULT_SHAPING, SOUND_IDS } from '../../src/domain/sound';

const SAMPLE_RATE = 16_000;

function startPink(options = {}) {
	return startSound({ soundId: 'pink', sampleRate: SAMPLE_RATE, ...options });
}

/** Renders a second of pink noise, applies `action` and returns the next tenth of a second. */
function renderAfter(action) {
	const core = startPink({ volume: 50 });
	renderSamples(core, SAMPLE_RATE);
	action(core);
	return renderSamples(core, SAMPLE_RATE / 10);
}

describe('volume', () => {
	it.each([1, 30, 40, 75])('%i has the gain (volume / 100)^1.5', (volume) => {
		const [power, fullPower] = [{ volume }, { volume: 100 }].map((options) =>
			computeMeanSquare(renderSamples(startPink(options), SAMPLE_RATE))
		);

		expect(Math.sqrt(power / fullPower) / (volume / 100) ** 1.5).toBeCloseTo(1, 4);
	});

	it('ramps linearly on the sample clock and then rests at the target', () => {
		const core = startPink();
		core.rampVolume({ startVolume: 30, targetVolume: 40, durationSeconds: 10 });

		const volumes = Array.from({ length: 6 }, () => {
			renderSamples(core, 2.5 * SAMPLE_RATE);
			return core.getVolume();
		});

		expect(volumes).toEqual(
			[32.5, 35, 37.5, 40, 40, 40].map((value) => expect.closeTo(value, 4))
		);
	});

	it('is audibly at the middle of a ramp halfway through it', () => {
		const [ramped, steady] = [0, 50].map((startVolume) => {
			const core = startPink();
			core.rampVolume({ startVolume, targetVolume: 100 - startVolume, durationSeconds: 30 });
			renderSamples(core, 15 * SAMPLE_RATE);
			return computeMeanSquare(renderSamples(core, 100));
		});

		expect(ramped / steady).toBeCloseTo(1, 2);
	});

	it('ends a fade-out in digital silence', () => {
		const core = startPink();
		core.rampVolume({ startVolume: 100, targetVolume: 0, durationSeconds: 0.5 });
		renderSamples(core, 0.51 * SAMPLE_RATE);

		expect(findPeak(renderSamples(core, SAMPLE_RATE))).toBe(0);
	});

	it('suspends the generator while it rests at 0', () => {
		const [afterShortRest, afterLongRest] = [1, 5].map((seconds) => {
			const core = startPink({ volume: 0 });
			renderSamples(core, seconds * SAMPLE_RATE);
			setVolume(core, 50);
			return renderSamples(core, 1000);
		});

		expect(afterLongRest).toEqual(afterShortRest);
	});
});

describe('commands', () => {
	it('take their latest value after any number of calls between renders', () => {
		const applyLatest = (core) => {
			core.setSound('fan', DEFAULT_SHAPING);
			setVolume(core, 20);
		};

		const afterBacklog = renderAfter((core) => {
			for (let index = 0; index < 10_000; index++) {
				core.setSound(SOUND_IDS[index % SOUND_IDS.length], DEFAULT_SHAPING);
				setVolume(core, index % 100);
			}
			applyLatest(core);
		});

		expect(afterBacklog).toEqual(renderAfter(applyLatest));
	});

	const validRamp = { startVolume: 10, targetVolume: 90, durationSeconds: 1 };

	it.each([
		['an unknown sound', (core) => core.setSound('unknown', DEFAULT_SHAPING)],
		['a tone of NaN', (core) => core.setSound('fan', { tone: NaN, texture: 0 })],
		['a texture of NaN', (core) => core.setSound('fan', { tone: 0, texture: NaN })],
		['a start of NaN', (core) => core.rampVolume({ ...validRamp, startVolume: NaN })],
		['a target of NaN', (core) => core.rampVolume({ ...validRamp, targetVolume: NaN })],
		['a duration of NaN', (core) => core.rampVolume({ ...validRamp, durationSeconds: NaN })],
	])('are ignored with %s', (_, action) => {
		expect(renderAfter(action)).toEqual(renderAfter(() => {}));
	});

	it.each([
		{ name: 'tone', value: 7, limit: 1 },
		{ name: 'texture', value: -Infinity, limit: 0 },
		{ name: 'startVolume', value: -5, limit: 0 },
		{ name: 'targetVolume', value: Infinity, limit: 100 },
		{ name: 'durationSeconds', value: -1, limit: 0 },
		{ name: 'durationSeconds', value: Infinity, limit: 86_400 },
	])('clamp a $name of $value to $limit', ({ name, value, limit }) => {
		const [clamped, expected] = [value, limit].map((argument) => {
			const core = startPink({ [name]: argument });
			core.rampVolume({ ...validRamp, [name]: argument });
			return renderSamples(core, 2000);
		});

		expect(findPeak(clamped)).toBeGreaterThan(0);
		expect(clamped).toEqual(expected);
	});
});

describe.each(SOUND_IDS)('%s', (soundId) => {
	it('does not depend on the size of the render calls', () => {
		const core = startSound({ soundId });
		const parts = [1, 0, 47, 128, 1824].flatMap((count) => [...renderSamples(core, count)]);

		expect(Float32Array.from(parts)).toEqual(renderSamples(startSound({ soundId }), 2000));
	});

	it.each([8000, 192_000])('plays at the extreme sample rate of %i Hz', (sampleRate) => {
		const samples = renderSamples(startSound({ soundId, sampleRate }), 2 * sampleRate);

		expect(Math.sqrt(computeMeanSquare(samples))).toBeGreaterThan(0.05);
		expect(Math.sqrt(computeMeanSquare(samples))).toBeLessThan(0.2);
	});
});
