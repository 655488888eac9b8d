import { expect, test } from 'vitest';
import { findEpisodes } from '../../scripts/lib/cry-detection';
import { SOUND_IDS } from '../../src/domain/sound';
import { classifyEchoOnlyNight } from './pipeline';

// Each hour has its own speaker, drift and echo level. The seeds differ from those of training.
test.each(SOUND_IDS)(
	'eight hours of %s alone start no episode at high sensitivity',
	async (soundId) => {
		const probabilities: number[] = [];
		for (let hour = 0; hour < 8; hour++) {
			const hourProbabilities = await classifyEchoOnlyNight({
				soundIds: [soundId],
				durationSeconds: 3600,
				eventIntervalSeconds: 30,
				seed: 2000 + 8 * SOUND_IDS.indexOf(soundId) + hour,
			});
			probabilities.push(...hourProbabilities);
		}

		console.log(`${soundId}: highest probability ${Math.max(...probabilities).toFixed(2)}`);
		expect(probabilities).toHaveLength(8 * 3600);
		expect(findEpisodes(probabilities, 'high')).toEqual([]);
	}
);
