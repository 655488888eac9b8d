import { expect, it } from 'vitest';
import { Convolver } from '../../dev/room/convolver';
import { computeRms } from '../../dev/room/levels';
import { createNoise, processInBlocks, subtractSamples } from './signals';

/** At 8 kHz a partition has 512 samples, so the response spans three. */
const RESPONSE = createNoise(1300, 1);
const INPUT = createNoise(3000, 2);

function convolveDirectly(input, response) {
	return input.map((_, index) =>
		response.reduce((sum, tap, lag) => sum + tap * (input[index - lag] ?? 0), 0)
	);
}

const EXPECTED = convolveDirectly(INPUT, RESPONSE);

it.each([7, 512, 700, 3000])('equals direct convolution in blocks of %i samples', (blockLength) => {
	const convolver = new Convolver(RESPONSE, 8000);
	const output = processInBlocks(INPUT, blockLength, (block) => convolver.processBlock(block));
	expect(computeRms(subtractSamples(output, EXPECTED))).toBeLessThan(1e-6);
});
