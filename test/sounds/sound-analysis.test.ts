import { describe, expect, it } from 'vitest';
import { measureLevels, measureSlopeError } from '../../scripts/lib/sound-analysis';
import { renderSound } from '../../scripts/lib/sound-renderer';
import { measureRepetition } from './signal-statistics';

function createSine(frequencyHz) {
	const samples = Float32Array.from({ length: 48_000 }, (_, index) =>
		Math.sin((2 * Math.PI * frequencyHz * index) / 48_000)
	);
	return { samples, sampleRate: 48_000 };
}

describe('the measurements, on signals with known answers', () => {
	it.each([
		[100, -19.1],
		[1000, 0],
		[10_000, -2.5],
	])('A-weighting at %i Hz is the tabulated %f dB', (frequencyHz, expectedDb) => {
		const { aWeighted, rms } = measureLevels(createSine(frequencyHz));

		expect(Math.abs(aWeighted - rms - expectedDb)).toBeLessThan(0.1);
	});

	it.each([
		[450, -3],
		[225, -24.1],
	])('the phone model at %i Hz is %f dB from A-weighting', (frequencyHz, expectedDb) => {
		const { phone, aWeighted } = measureLevels(createSine(frequencyHz));

		expect(phone - aWeighted).toBeCloseTo(expectedDb, 1);
	});

	it('the slope error exposes noise of the wrong colour', () => {
		const pink = renderSound({ soundId: 'pink', durationSeconds: 5 });

		expect(measureSlopeError(pink, 2)).toBeGreaterThan(7);
	});

	it('the repetition measure exposes a loop', () => {
		const audio = renderSound({ soundId: 'pink', durationSeconds: 6, sampleRate: 16_000 });
		audio.samples.copyWithin(3 * 16_000, 0);

		expect(measureRepetition(audio)).toBeGreaterThan(0.45);
	});
});
