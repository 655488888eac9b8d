import { describe, expect, it } from 'vitest';
import { computeRms } from '../../dev/room/levels';
import {
	createImpulse,
	createNoise,
	createTone,
	findPeakIndex,
	subtractSamples,
} from '../room/signals';
import { captureSamples, computeLevelDb, createCore, readAllFrames } from './core-driver';

const SAMPLE_RATES = [8000, 11_025, 16_000, 22_050, 44_100, 47_999, 48_000, 96_000, 192_000];

/** Returns the second frame, in which the filters have settled. */
function captureTone(frequencyHz, sampleRate) {
	return captureSamples(createCore(sampleRate), createTone(frequencyHz, sampleRate, 2))[1];
}

describe.each(SAMPLE_RATES)('capture at %i Hz', (sampleRate) => {
	it('gives exactly one frame of 16,000 samples for each second', () => {
		const core = createCore(sampleRate);
		const samples = createNoise(3 * sampleRate);
		expect(captureSamples(core, samples.subarray(1), 997)).toHaveLength(2);
		const lastFrames = captureSamples(core, samples.subarray(0, 1));
		expect(lastFrames.map((frame) => frame.samples.length)).toEqual([16_000]);
	});

	it.each([200, 1000, 3500])('keeps the level of a %i Hz tone within 0.3 dB', (frequencyHz) => {
		const levelDb = computeLevelDb(captureTone(frequencyHz, sampleRate).samples);
		expect(Math.abs(levelDb + 20)).toBeLessThan(0.3);
	});

	it('resamples a tone with its pitch unchanged and errors below -60 dB', () => {
		// Any 1 kHz sine at 16 kHz satisfies x[n] = -x[n + 8].
		const { samples } = captureTone(1000, sampleRate);
		const error = samples.subarray(8).map((sample, index) => sample + samples[index]);
		expect(computeLevelDb(error)).toBeLessThan(-80);
	});

	it('delays the signal by 80 to 90 ms', () => {
		const [frame] = captureSamples(createCore(sampleRate), createImpulse(sampleRate));
		const delayMs = findPeakIndex(frame.samples) / 16;
		expect(delayMs).toBeGreaterThan(80);
		expect(delayMs).toBeLessThan(90);
	});
});

describe('frames', () => {
	it.each([4100, 7000, 15_000])('attenuate a %i Hz tone by 65 dB', (frequencyHz) => {
		expect(computeLevelDb(captureTone(frequencyHz, 48_000).samples)).toBeLessThan(-85);
	});

	it('attenuate 50 Hz hum by 30 dB', () => {
		expect(computeLevelDb(captureTone(50, 48_000).samples)).toBeLessThan(-50);
	});

	it('do not depend on the length of the capture blocks', () => {
		const samples = createNoise(2 * 44_100);
		const [smallBlockFrame, largeBlockFrame] = [63, samples.length].map(
			(blockLength) => captureSamples(createCore(44_100), samples, blockLength)[1].samples
		);
		expect(computeRms(subtractSamples(smallBlockFrame, largeBlockFrame))).toBe(0);
	});

	it('are all delivered after four seconds without a read', () => {
		const core = createCore(48_000);
		core.pushCapture(createNoise(4 * 48_000));
		expect(readAllFrames(core)).toHaveLength(4);
	});
});

describe('inputLevel', () => {
	it('is the RMS before any filtering', () => {
		expect(captureTone(10_000, 48_000).inputLevel).toBeCloseTo(0.1, 4);
	});

	it('is exactly 0 for digital silence, also directly after a sound', () => {
		const core = createCore();
		captureSamples(core, createNoise(16_000));
		expect(captureSamples(core, new Float32Array(16_000))[0].inputLevel).toBe(0);
	});

	it('is positive for a single step of a 24-bit converter', () => {
		const samples = new Float32Array(48_000).fill(2 ** -23, 0, 1);
		expect(captureSamples(createCore(48_000), samples)[0].inputLevel).toBeGreaterThan(0);
	});
});

describe('ticks', () => {
	it('count whole rendered seconds, at volume 0 and with no capture', () => {
		const core = createCore(16_000, 44_100);
		const tickCounts = [44_099, 1, 0, 3 * 44_100 + 5].map((sampleCount) => {
			core.renderPlayback(new Float32Array(sampleCount));
			return core.consumeTicks();
		});
		expect(tickCounts).toEqual([0, 1, 0, 3]);
	});

	it('count a reference that was played elsewhere', () => {
		const core = createCore();
		core.pushReference(new Float32Array(32_000));
		expect(core.consumeTicks()).toBe(2);
	});

	it('continue while the reference queue is full', () => {
		const core = createCore();
		core.renderPlayback(new Float32Array(60 * 16_000));
		expect(core.consumeTicks()).toBe(60);
	});
});

it.each([0, 7999, 192_001, -48_000, NaN])('the core rejects a sample rate of %d', (sampleRate) => {
	expect(() => createCore(sampleRate, 48_000)).toThrow(RangeError);
	expect(() => createCore(48_000, sampleRate)).toThrow(RangeError);
});
