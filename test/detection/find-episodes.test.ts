import { expect, test } from 'vitest';
import { findEpisodes } from '../../scripts/lib/cry-detection';

const repeatValue = (probability, seconds) => Array(seconds).fill(probability);

test('lists each episode by the end of its deciding frames, with null for an open one', () => {
	const probabilities = [...repeatValue(0.9, 5), ...repeatValue(0, 25), ...repeatValue(0.9, 3)];

	expect(findEpisodes(probabilities, 'normal')).toEqual([
		{ detectedAtSeconds: 3, calmedAtSeconds: 25 },
		{ detectedAtSeconds: 33, calmedAtSeconds: null },
	]);
});

test('applies the threshold of the sensitivity', () => {
	expect(findEpisodes(repeatValue(0.65, 4), 'normal')).toHaveLength(0);
	expect(findEpisodes(repeatValue(0.65, 4), 'high')).toHaveLength(1);
});
