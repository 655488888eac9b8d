import { statSync } from 'node:fs';
import { Tensor } from '@litertjs/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadNodeClassifier, MODEL_FILE } from '../../dev/classifier/node-classifier';
import { applyGain } from '../../dev/room/levels';
import { NoiseSource } from '../../dev/room/noise-source';
import { synthesizeCry } from '../../dev/room/synthesized-cry';
import { FRAME_SAMPLE_COUNT } from '../../src/application/ports/cry-classifier';
import { CRY_THRESHOLDS } from '../../src/domain/cry-detector';

const classifier = await loadNodeClassifier();
const cryFrame = synthesizeCry({ durationSeconds: 1, sampleRate: 16_000, seed: 1 });
const noise = new NoiseSource(1);

function createFrame(getSample) {
	return Float32Array.from({ length: FRAME_SAMPLE_COUNT }, (_, index) => getSample(index));
}

const DEGENERATE_FRAMES = [
	['all zeros', createFrame(() => 0)],
	['all NaN', createFrame(() => NaN)],
	['a cry with one NaN', createFrame((index) => (index === 8000 ? NaN : cryFrame[index]))],
	['infinite samples', createFrame((index) => (index % 2 ? Infinity : -Infinity))],
	['denormal samples', createFrame(() => 1e-40)],
	['a full-scale offset', createFrame(() => 1)],
	['clipped noise', createFrame(() => Math.sign(noise.generateSample()))],
	['a clipped 450 Hz tone', createFrame((index) => Math.sign(Math.sin(index * 0.1767)))],
	['a single click', createFrame((index) => Number(index === 8000))],
];

test('the model is at most 800 KB', () => {
	expect(statSync(MODEL_FILE).size).toBeLessThanOrEqual(800_000);
});

test.each(DEGENERATE_FRAMES)(
	'%s gives a finite probability below every threshold',
	async (_, frame) => {
		const probability = await classifier.classifyFrame(frame);

		expect(probability).toBeGreaterThanOrEqual(0);
		expect(probability).toBeLessThan(CRY_THRESHOLDS.high);
	}
);

test('degenerate frames leave later results unchanged', async () => {
	const expected = await classifier.classifyFrame(cryFrame);

	for (const [, frame] of DEGENERATE_FRAMES) {
		await classifier.classifyFrame(frame);
	}

	expect(await classifier.classifyFrame(cryFrame)).toBe(expected);
});

test.each([0, 15_999, 16_001])(
	'rejects a frame of %i samples and then recovers',
	async (length) => {
		const expected = await classifier.classifyFrame(cryFrame);

		await expect(classifier.classifyFrame(new Float32Array(length))).rejects.toThrow(
			`Expected 16000 samples, received ${length}.`
		);

		expect(await classifier.classifyFrame(cryFrame)).toBe(expected);
	}
);

test('a cry at -60 dBFS scores the same as at -20 dBFS', async () => {
	const expected = await classifier.classifyFrame(cryFrame);

	expect(await classifier.classifyFrame(applyGain(cryFrame, 0.01))).toBeCloseTo(expected);
});

test('a frame at -70 dBFS scores 0', async () => {
	expect(await classifier.classifyFrame(applyGain(cryFrame, 0.003))).toBe(0);
});

test('a clipped cry is still a cry', async () => {
	const clipped = cryFrame.map((sample) => Math.max(-1, Math.min(1, 10 * sample)));

	expect(await classifier.classifyFrame(clipped)).toBeGreaterThan(CRY_THRESHOLDS.normal);
});

test('an inference deletes its input and output tensors', async () => {
	const deleteTensor = vi.spyOn(Tensor.prototype, 'delete');
	onTestFinished(() => deleteTensor.mockRestore());

	await classifier.classifyFrame(cryFrame);

	expect(new Set(deleteTensor.mock.contexts).size).toBe(2);
});
