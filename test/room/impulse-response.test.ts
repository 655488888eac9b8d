import { expect, it } from 'vitest';
import {
	addDirectPath,
	normalizeImpulseResponse,
	synthesizeImpulseResponse,
} from '../../dev/room/impulse-response';
import { computeEnergy, computeRms, convertGainToDecibels } from '../../dev/room/levels';
import { createNoise } from './signals';

it('a synthetic response decays by 30 dB in half its reverberation time', () => {
	const response = synthesizeImpulseResponse(16_000, 1, 1);
	const decay =
		computeRms(response.subarray(9000, 11_000)) / computeRms(response.subarray(1000, 3000));
	expect(Math.abs(convertGainToDecibels(decay) + 30)).toBeLessThan(1);
});

it('a direct path 10 dB above the room takes ten elevenths of the unit energy', () => {
	const response = addDirectPath(createNoise(1000), 16_000, 10);
	expect(response[0] ** 2).toBeCloseTo(10 / 11, 5);
	expect(computeEnergy(response)).toBeCloseTo(1, 5);
});

it.each([[[]], [[0, 0]], [[NaN]]])('the response %j is rejected', (samples) => {
	expect(() => normalizeImpulseResponse(Float32Array.from(samples))).toThrow(RangeError);
});
