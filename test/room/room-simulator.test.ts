import { expect, it } from 'vitest';
import { applyGain, computeRms } from '../../dev/room/levels';
import { RoomSimulator } from '../../dev/room/room-simulator';
import {
	createImpulse,
	createNoise,
	findPeakIndex,
	processInBlocks,
	subtractSamples,
} from './signals';

const SAMPLE_RATE = 16_000;
const NOISE = createNoise(SAMPLE_RATE);
const SILENCE = new Float32Array(SAMPLE_RATE);

function createRoom(options = {}) {
	return new RoomSimulator({ sampleRate: SAMPLE_RATE, seed: 1, ...options });
}

/** No reflections, distortion or noise. */
function createIdealRoom(options = {}) {
	const impulseResponse = Float32Array.of(1);
	return createRoom({ impulseResponse, speakerDrive: 0, noiseFloorRms: 0, ...options });
}

function measureDelaySamples(room) {
	return findPeakIndex(room.processBlock(createImpulse(SAMPLE_RATE)));
}

it('gives the same output for any block length', () => {
	const [smallBlockOutput, largeBlockOutput] = [333, SAMPLE_RATE].map((blockLength) => {
		const room = createRoom({ driftPpm: 100 });
		return processInBlocks(NOISE, blockLength, (block) => room.processBlock(block));
	});
	expect(computeRms(subtractSamples(smallBlockOutput, largeBlockOutput))).toBeLessThan(1e-7);
});

it('gives a different room for a different seed', () => {
	const [first, second] = [1, 2].map((seed) => createRoom({ seed }).processBlock(NOISE));
	expect(computeRms(subtractSamples(first, second))).toBeGreaterThan(0.05);
});

it('delays the echo by delaySeconds, and by a new delay after setDelay', () => {
	const room = createIdealRoom({ delaySeconds: 0.25 });
	expect(measureDelaySamples(room)).toBe(4000);
	room.setDelay(0.1);
	expect(measureDelaySamples(room)).toBe(1600);
});

it.each([
	[125, 1620],
	[-125, 1580],
])('at %i ppm, a delay of 1,600 samples is %i after 10 s', (driftPpm, expectedDelay) => {
	const room = createIdealRoom({ delaySeconds: 0.1, driftPpm });
	room.processBlock(new Float32Array(10 * SAMPLE_RATE));
	expect(measureDelaySamples(room)).toBe(expectedDelay);
});

it('restores the initial delay when drift has used it up', () => {
	// The delay falls from 168 samples to the minimum of 8 in 10 s.
	const room = createIdealRoom({ delaySeconds: 168 / SAMPLE_RATE, driftPpm: -1000 });
	room.processBlock(new Float32Array(10 * SAMPLE_RATE));
	expect(measureDelaySamples(room)).toBe(168);
});

it('uses a new impulse response after setImpulseResponse', () => {
	const room = createIdealRoom({ delaySeconds: 0.1 });
	room.setImpulseResponse(createImpulse(100, 50));
	expect(measureDelaySamples(room)).toBe(1650);
});

it('scales the echo by a gain that is set while it runs', () => {
	const [room, scaledRoom] = [createIdealRoom(), createIdealRoom()];
	room.processBlock(NOISE);
	scaledRoom.processBlock(NOISE);
	scaledRoom.setEchoGain(0.5);
	expect(scaledRoom.processBlock(NOISE)).toEqual(applyGain(room.processBlock(NOISE), 0.5));
});

it('adds the room audio unchanged', () => {
	expect(createIdealRoom().processBlock(SILENCE, NOISE)).toEqual(NOISE);
});

it('has a noise floor of -80 dBFS', () => {
	expect(computeRms(createRoom().processBlock(SILENCE))).toBeCloseTo(1e-4, 5);
});

it('clips at full scale', () => {
	const microphone = createRoom().processBlock(new Float32Array(2), Float32Array.of(3, -3));
	expect([...microphone]).toEqual([1, -1]);
});

it('rejects room audio of another length', () => {
	expect(() => createRoom().processBlock(SILENCE, new Float32Array(1))).toThrow(RangeError);
});

it.each([-0.1, 2.1, NaN])('rejects a delay of %d s', (delaySeconds) => {
	expect(() => createRoom({ delaySeconds })).toThrow(RangeError);
});
