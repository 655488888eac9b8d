import { describe, expect, test } from 'vitest';
import { NoiseSource } from '../../dev/room/noise-source';
import { synthesizeCry } from '../../dev/room/synthesized-cry';
import { findEpisodes } from '../../scripts/lib/cry-detection';
import { renderSound } from '../../scripts/lib/sound-renderer';
import { classifyRecording } from './pipeline';

function createCry(durationSeconds, sampleRate = 16_000) {
	return { samples: synthesizeCry({ durationSeconds, sampleRate, seed: 1 }), sampleRate };
}

test.each([
	[0.5, 0],
	[2, 2],
	[2.99, 2],
])('a recording of %f s gives %i probabilities', async (seconds, expectedCount) => {
	const probabilities = await classifyRecording({ microphone: createCry(seconds, 44_100) });

	expect(probabilities).toHaveLength(expectedCount);
});

test.each([8000, 22_050, 96_000])('a cry recorded at %i Hz is detected', async (sampleRate) => {
	const probabilities = await classifyRecording({ microphone: createCry(4, sampleRate) });

	expect(findEpisodes(probabilities, 'normal')).toHaveLength(1);
});

test.each([2, 9])('the playback may have another rate and last %i s', async (durationSeconds) => {
	const playback = renderSound({ soundId: 'pink', sampleRate: 48_000, durationSeconds });

	const probabilities = await classifyRecording({ microphone: createCry(5), playback });

	expect(probabilities).toHaveLength(5);
	expect(findEpisodes(probabilities, 'normal')).toHaveLength(1);
});

describe('six seconds of bad input, then a cry', () => {
	const noise = new NoiseSource(1);

	test.each([
		['zeros', () => 0],
		['NaN', () => NaN],
		['infinite samples', () => Infinity * noise.generateSample()],
		['clipped noise', () => Math.sign(noise.generateSample())],
	])('%s: the only episode starts three seconds into the cry', async (_, getSample) => {
		const badSamples = Array.from({ length: 6 * 16_000 }, getSample);
		const samples = Float32Array.from([...badSamples, ...createCry(4).samples]);
		const playback = renderSound({ soundId: 'pink', sampleRate: 16_000, durationSeconds: 10 });

		const probabilities = await classifyRecording({
			microphone: { samples, sampleRate: 16_000 },
			playback,
		});

		expect(probabilities.every(Number.isFinite)).toBe(true);
		expect(findEpisodes(probabilities, 'high')).toEqual([
			{ detectedAtSeconds: 9, calmedAtSeconds: null },
		]);
	});
});
