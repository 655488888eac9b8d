import { expect, test } from 'vitest';
import { loadAudioCoreModule } from '../../dev/audio-core/node-loader';
import { loadNodeClassifier } from '../../dev/classifier/node-classifier';
import { computeRms } from '../../dev/room/levels';
import { synthesizeCry } from '../../dev/room/synthesized-cry';
import { classifyFrames } from '../../scripts/lib/cry-detection';
import { readRecordingFrames } from '../../scripts/lib/recording-frames';
import { CRY_THRESHOLDS } from '../../src/domain/cry-detector';

const OPTIONS = { durationSeconds: 2.5, sampleRate: 16_000, seed: 1 };

test.each([
	{ sampleRate: 16_000, seed: 1 },
	{ sampleRate: 44_100, seed: 2 },
	{ sampleRate: 48_000, seed: 3 },
])('the shipped model hears a cry in every second at $sampleRate Hz', async (options) => {
	const samples = synthesizeCry({ ...options, durationSeconds: 10 });
	const frames = readRecordingFrames(loadAudioCoreModule(), {
		microphone: { samples, sampleRate: options.sampleRate },
	});

	const probabilities = await classifyFrames(await loadNodeClassifier(), frames);

	expect(probabilities).toHaveLength(10);
	expect(Math.min(...probabilities)).toBeGreaterThan(CRY_THRESHOLDS.normal);
});

test('has the requested duration, at -20 dBFS', () => {
	const samples = synthesizeCry(OPTIONS);

	expect(samples).toHaveLength(40_000);
	expect(computeRms(samples)).toBeCloseTo(0.1);
});

test('depends only on its options', () => {
	expect(synthesizeCry(OPTIONS)).toEqual(synthesizeCry(OPTIONS));
	expect(synthesizeCry({ ...OPTIONS, seed: 2 })).not.toEqual(synthesizeCry(OPTIONS));
});
