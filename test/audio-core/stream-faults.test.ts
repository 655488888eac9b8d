import { describe, expect, it } from 'vitest';
import { NoiseSource } from '../../dev/room/noise-source';
import { RoomSimulator } from '../../dev/room/room-simulator';
import { createNoise } from '../room/signals';
import { computeLevelDb, createCore, readAllFrames } from './core-driver';

const SAMPLE_RATE = 16_000;
const STEPS_PER_SECOND = 50;
const STEP_LENGTH = SAMPLE_RATE / STEPS_PER_SECOND;
const DURATION_SECONDS = 18;

const PLAYBACK = createNoise(DURATION_SECONDS * SAMPLE_RATE);
const MICROPHONE = new RoomSimulator({ sampleRate: SAMPLE_RATE, seed: 1 }).processBlock(PLAYBACK);

const deliverBlock = (block) => block;

/**
 * Offers 20 ms of each stream at a time to a function, which returns the samples to push. Returns
 * the frames, each with its reduction against the echo's normal level.
 */
function runStreams({ reference = deliverBlock, capture = deliverBlock, readInterval = 5 }) {
	const core = createCore(SAMPLE_RATE);
	const frames = [];
	for (let step = 0; step < DURATION_SECONDS * STEPS_PER_SECOND; step++) {
		const sliceStep = (samples) => samples.slice(step * STEP_LENGTH, (step + 1) * STEP_LENGTH);
		core.pushReference(reference(sliceStep(PLAYBACK), step / STEPS_PER_SECOND));
		core.pushCapture(capture(sliceStep(MICROPHONE), step / STEPS_PER_SECOND));
		if ((step + 1) % readInterval === 0) {
			frames.push(...readAllFrames(core).map(({ samples }) => samples));
		}
	}
	return frames;
}

const ECHO_LEVEL_DB = computeLevelDb(runStreams({ reference: () => new Float32Array() })[1]);

function computeReductionDb(frame) {
	return ECHO_LEVEL_DB - computeLevelDb(frame);
}

/** Applies `changeBlock` from `startSeconds` until `endSeconds`. */
function createFault(startSeconds, endSeconds, changeBlock) {
	return (block, seconds) =>
		seconds >= startSeconds && seconds < endSeconds ? changeBlock(block) : block;
}

function dropBlocks(startSeconds, endSeconds) {
	return createFault(startSeconds, endSeconds, () => new Float32Array());
}

/** Delivers `samples` in bursts of random length, up to `maximumSeconds` early or, if negative, late. */
function deliverUnevenly(samples, maximumSeconds, seed) {
	const noise = new NoiseSource(seed);
	let deliveredCount = 0;
	return (_, seconds) => {
		const start = deliveredCount;
		const dueCount = Math.round(seconds * SAMPLE_RATE) + STEP_LENGTH;
		const length = Math.round(
			(Math.abs(noise.generateSample() * maximumSeconds) / Math.sqrt(3)) * SAMPLE_RATE
		);
		if (maximumSeconds > 0 && start < dueCount) {
			deliveredCount = dueCount + length;
		} else if (maximumSeconds < 0 && dueCount - start > length) {
			deliveredCount = dueCount;
		}
		return samples.subarray(start, deliveredCount);
	};
}

describe('the canceller holds 25 dB from the fifth second', () => {
	it.each([
		[
			'the reference arrives up to 400 ms early',
			{ reference: deliverUnevenly(PLAYBACK, 0.4, 1) },
		],
		[
			'the capture arrives up to 400 ms late',
			{ capture: deliverUnevenly(MICROPHONE, -0.4, 2) },
		],
		['frames are read only every 3 s', { readInterval: 3 * STEPS_PER_SECOND }],
		['the capture starts 7.3 s after the playback', { capture: dropBlocks(0, 7.3) }],
	])('when %s', (_, streams) => {
		const reductions = runStreams(streams).slice(4).map(computeReductionDb);
		expect(Math.min(...reductions)).toBeGreaterThan(25);
	});
});

describe('the canceller ends at 25 dB', () => {
	it.each([
		['the reference starts 10.7 s after the capture', { reference: dropBlocks(0, 10.7) }],
		['a capture buffer is dropped', { capture: dropBlocks(12, 12.02) }],
		['a reference buffer is dropped', { reference: dropBlocks(12, 12.02) }],
		['the capture stops for 8.5 s and restarts', { capture: dropBlocks(3.3, 11.8) }],
		['the reference stops for 5.5 s and restarts', { reference: dropBlocks(6, 11.5) }],
	])('when %s', (_, streams) => {
		expect(computeReductionDb(runStreams(streams).at(-1))).toBeGreaterThan(25);
	});
});

describe.each(['capture', 'reference'])('two seconds of invalid %s', (stream) => {
	it.each([
		['NaN', () => NaN],
		['infinite', (sample) => Math.sign(sample) * Infinity],
		['far out of range', (sample) => sample * 1e38],
		['clipped', Math.sign],
		['constant', () => 1],
		['denormal', (sample) => sample * 1e-38],
		['zero', () => 0],
	])('do not affect later frames: %s', (_, changeSample) => {
		const frames = runStreams({
			[stream]: createFault(8, 10, (block) => block.map(changeSample)),
		});
		expect(frames.map((frame) => frame.every(Number.isFinite))).toEqual(
			Array(DURATION_SECONDS).fill(true)
		);
		expect(Math.min(...frames.slice(15).map(computeReductionDb))).toBeGreaterThan(25);
	});
});

it('a muted microphone gives silent frames while the sound plays', () => {
	const frames = runStreams({ capture: createFault(8, 12, (block) => block.fill(0)) });
	expect(computeLevelDb(frames[9])).toBe(-Infinity);
});

it('the canceller keeps its weights while the microphone is muted', () => {
	const frames = runStreams({ capture: createFault(8, 12, (block) => block.fill(0)) });
	expect(computeReductionDb(frames[13])).toBeGreaterThan(25);
});

it('the canceller works when playback and capture have different sample rates', () => {
	const core = createCore(16_000, 48_000);
	const room = new RoomSimulator({ sampleRate: 48_000, seed: 1 });
	core.setSound('fan', { tone: -1, texture: 0.5 });
	core.rampVolume({ startVolume: 50, targetVolume: 50, durationSeconds: 0 });
	const frames = Array.from({ length: 5 }, () => {
		const playback = new Float32Array(48_000);
		core.renderPlayback(playback);
		// The dark fan has almost nothing above 12 kHz to alias, so every third sample will do.
		core.pushCapture(room.processBlock(playback).filter((_, index) => index % 3 === 0));
		return core.readFrame();
	});
	expect(computeLevelDb(frames[0].samples) - computeLevelDb(frames[4].samples)).toBeGreaterThan(
		20
	);
});
