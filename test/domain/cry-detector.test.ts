import { expect, test } from 'vitest';
import {
	advanceCryDetector,
	INITIAL_CRY_DETECTOR,
	type Sensitivity,
} from '../../src/domain/cry-detector';

function detectCrying(probabilities: number[], sensitivity: Sensitivity = 'normal') {
	return probabilities.reduce(
		(state, probability) => advanceCryDetector(state, probability, sensitivity),
		INITIAL_CRY_DETECTOR
	).isCrying;
}

const createQuietFrames = (count: number) => Array(count).fill(0);

test.each([
	[[1, 1, 1], true],
	[[1, 0, 1, 1], true],
	[[1, 1, 0, 1], true],
	[[1, 1], false],
	[[1, 1, 0, 0, 1], false],
	[[1, 0, 1, 0, 1, 0], false],
])('the 3-of-4 rule maps %j to %s', (probabilities, expected) => {
	expect(detectCrying(probabilities)).toBe(expected);
});

test.each([
	['low', 0.8],
	['normal', 0.7],
	['high', 0.6],
] as const)('%s sensitivity requires a probability above %s', (sensitivity, threshold) => {
	expect(detectCrying(Array(3).fill(threshold), sensitivity)).toBe(false);
	expect(detectCrying(Array(3).fill(threshold + 0.01), sensitivity)).toBe(true);
});

test('crying ends on the 20th quiet frame', () => {
	expect(detectCrying([1, 1, 1, ...createQuietFrames(19)])).toBe(true);
	expect(detectCrying([1, 1, 1, ...createQuietFrames(20)])).toBe(false);
});

test('one crying frame restarts the timeout', () => {
	expect(detectCrying([1, 1, 1, ...createQuietFrames(19), 1, ...createQuietFrames(19)])).toBe(
		true
	);
});

test('NaN is not crying', () => {
	expect(detectCrying([NaN, NaN, NaN, NaN])).toBe(false);
});
