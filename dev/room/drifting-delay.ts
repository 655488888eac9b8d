const TAP_COUNT = 16;
const PHASE_COUNT = 1024;
/** The kernel reads this many samples ahead of the delayed position. */
const MINIMUM_DELAY_SAMPLES = TAP_COUNT / 2;
const MAXIMUM_DELAY_SECONDS = 2;

/** A Blackman-windowed sinc for each fractional delay. */
const KERNELS = Array.from({ length: PHASE_COUNT }, (_, phase) =>
	Float32Array.from({ length: TAP_COUNT }, (_, tap) => {
		const angle = Math.PI * (tap - MINIMUM_DELAY_SAMPLES - phase / PHASE_COUNT);
		const windowAngle = angle / MINIMUM_DELAY_SAMPLES;
		const window = 0.42 + 0.5 * Math.cos(windowAngle) + 0.08 * Math.cos(2 * windowAngle);
		return angle === 0 ? 1 : (window * Math.sin(angle)) / angle;
	})
);

/**
 * A fractional delay that grows by `driftPpm` millionths of a sample with each sample, as it does
 * between two unsynchronised clocks. On leaving the range from 8 samples to 2 s it jumps back to
 * its initial value, like an audio buffer that underruns or overflows.
 */
export class DriftingDelay {
	private readonly history: Float32Array;
	private writeIndex = 0;
	private initialDelaySamples = 0;
	private delaySamples = 0;

	constructor(
		private readonly sampleRate: number,
		delaySeconds: number,
		private readonly driftPpm: number
	) {
		const minimumLength = MAXIMUM_DELAY_SECONDS * sampleRate + TAP_COUNT;
		this.history = new Float32Array(2 ** Math.ceil(Math.log2(minimumLength)));
		this.setDelay(delaySeconds);
	}

	setDelay(delaySeconds: number): void {
		if (!(delaySeconds >= 0 && delaySeconds <= MAXIMUM_DELAY_SECONDS)) {
			throw new RangeError(
				`delaySeconds must be from 0 to ${MAXIMUM_DELAY_SECONDS}, received ${delaySeconds}.`
			);
		}
		this.initialDelaySamples = Math.max(MINIMUM_DELAY_SAMPLES, delaySeconds * this.sampleRate);
		this.delaySamples = this.initialDelaySamples;
	}

	processBlock(input: Float32Array): Float32Array {
		const output = new Float32Array(input.length);
		for (let index = 0; index < input.length; index++) {
			this.writeIndex = (this.writeIndex + 1) % this.history.length;
			this.history[this.writeIndex] = input[index];
			output[index] = this.interpolateSample();
			this.advanceDelay();
		}
		return output;
	}

	private interpolateSample(): number {
		const wholeDelay = Math.floor(this.delaySamples);
		const kernel = KERNELS[Math.floor((this.delaySamples - wholeDelay) * PHASE_COUNT)];
		const newestIndex = this.writeIndex - wholeDelay + MINIMUM_DELAY_SAMPLES;
		const indexMask = this.history.length - 1;
		let sum = 0;
		for (let tap = 0; tap < TAP_COUNT; tap++) {
			sum += kernel[tap] * this.history[(newestIndex - tap) & indexMask];
		}
		return sum;
	}

	private advanceDelay(): void {
		this.delaySamples += this.driftPpm / 1e6;
		if (
			this.delaySamples < MINIMUM_DELAY_SAMPLES ||
			this.delaySamples > MAXIMUM_DELAY_SECONDS * this.sampleRate
		) {
			this.delaySamples = this.initialDelaySamples;
		}
	}
}
