import { expect, it } from 'vitest';
import { applyGain, computeRms } from '../../dev/room/levels';
import { findSpeakerDrive, measureDistortion, Speaker } from '../../dev/room/speaker';
import { createNoise, createTone } from './signals';

const SAMPLE_RATE = 16_000;

it.each([
	[75, 1 / 16],
	[300, Math.SQRT1_2],
	[3000, 1],
])('a linear speaker has the Butterworth gain at %i Hz', (frequencyHz, expectedGain) => {
	const output = new Speaker(SAMPLE_RATE, 0).processBlock(
		createTone(frequencyHz, SAMPLE_RATE, 2)
	);
	expect(computeRms(output.subarray(SAMPLE_RATE)) / 0.1).toBeCloseTo(expectedGain, 2);
});

it("measureDistortion matches the clipper's Taylor series on a tone", () => {
	// With amplitude a and bias b, tanh gives a second harmonic of a b / 2 and a third of a^2 / 12.
	const amplitude = 0.1 * Math.SQRT2 * 2;
	const expectedDistortion = Math.hypot((amplitude * 0.05) / 2, amplitude ** 2 / 12);
	const distortion = measureDistortion(createTone(1100, SAMPLE_RATE, 1), SAMPLE_RATE, 2);
	expect(distortion / expectedDistortion).toBeCloseTo(1, 1);
});

it.each([1, 0.05])('findSpeakerDrive gives 3%% distortion to noise at a gain of %d', (gain) => {
	const noise = applyGain(createNoise(SAMPLE_RATE), gain);
	const drive = findSpeakerDrive(noise, SAMPLE_RATE, 0.03);
	expect(measureDistortion(noise, SAMPLE_RATE, drive) / 0.03).toBeCloseTo(1, 1);
});
