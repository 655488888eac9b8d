import { NoiseSource } from '../../dev/room/noise-source';

/** A sine with an RMS of 0.1, which is -20 dBFS. */
export function createTone(frequencyHz, sampleRate, durationSeconds) {
	return new Float32Array(sampleRate * durationSeconds).map(
		(_, index) => 0.1 * Math.SQRT2 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate)
	);
}

/** White noise with an RMS of 0.1. */
export function createNoise(sampleCount, seed = 1) {
	const noise = new NoiseSource(seed);
	return new Float32Array(sampleCount).map(() => 0.1 * noise.generateSample());
}

export function createImpulse(sampleCount, impulseIndex = 0) {
	return new Float32Array(sampleCount).fill(0.5, impulseIndex, impulseIndex + 1);
}

export function findPeakIndex(samples) {
	const magnitudes = samples.map(Math.abs);
	return magnitudes.indexOf(magnitudes.reduce((peak, value) => Math.max(peak, value)));
}

export function subtractSamples(left, right) {
	return left.map((sample, index) => sample - right[index]);
}

/** Joins the results of `processBlock` on consecutive blocks of `samples`. */
export function processInBlocks(samples, blockLength, processBlock) {
	const output = new Float32Array(samples.length);
	for (let start = 0; start < samples.length; start += blockLength) {
		output.set(processBlock(samples.subarray(start, start + blockLength)), start);
	}
	return output;
}
