import { computeDotProduct, computeEnergy } from './levels';

const RESONANCE_HZ = 300;
/** Shifts the clipper off centre, which adds even harmonics to the odd ones. */
const CLIPPER_BIAS = 0.05;
const BIAS_OUTPUT = Math.tanh(CLIPPER_BIAS);
const BIAS_SLOPE = 1 - BIAS_OUTPUT ** 2;

/**
 * A phone's loudspeaker: a tanh soft clipper, then a second-order Butterworth high-pass at 300 Hz.
 * The clipper comes first, so bass that the speaker cannot radiate still distorts the rest.
 * `drive` scales the clipper's input. At 0 the speaker is linear.
 */
export class Speaker {
	private readonly feedforward: number;
	private readonly feedback1: number;
	private readonly feedback2: number;
	private state1 = 0;
	private state2 = 0;

	constructor(
		sampleRate: number,
		private readonly drive: number
	) {
		const warped = Math.tan((Math.PI * RESONANCE_HZ) / sampleRate);
		this.feedforward = 1 / (1 + Math.SQRT2 * warped + warped ** 2);
		this.feedback1 = 2 * (warped ** 2 - 1) * this.feedforward;
		this.feedback2 = (1 - Math.SQRT2 * warped + warped ** 2) * this.feedforward;
	}

	processBlock(playback: Float32Array): Float32Array {
		const output = new Float32Array(playback.length);
		for (let index = 0; index < playback.length; index++) {
			const input = this.feedforward * this.clipSample(playback[index]);
			const filtered = input + this.state1;
			this.state1 = -2 * input - this.feedback1 * filtered + this.state2;
			this.state2 = input - this.feedback2 * filtered;
			output[index] = filtered;
		}
		return output;
	}

	private clipSample(sample: number): number {
		if (this.drive === 0) {
			return sample;
		}
		const clipped = Math.tanh(this.drive * sample + CLIPPER_BIAS) - BIAS_OUTPUT;
		return clipped / (this.drive * BIAS_SLOPE);
	}
}

/**
 * The speaker's distortion on `playback`: the RMS of what a scaled linear speaker cannot explain,
 * over the RMS of what it can. 0.03 is 3%.
 */
export function measureDistortion(
	playback: Float32Array,
	sampleRate: number,
	drive: number
): number {
	const linear = new Speaker(sampleRate, 0).processBlock(playback);
	const distorted = new Speaker(sampleRate, drive).processBlock(playback);
	const explainedEnergy = computeDotProduct(linear, distorted) ** 2 / computeEnergy(linear);
	return Math.sqrt(Math.max(0, computeEnergy(distorted) / explainedEnergy - 1));
}

/** Bisects for the drive at which `playback`, a few seconds long, has the given `distortion`. */
export function findSpeakerDrive(
	playback: Float32Array,
	sampleRate: number,
	distortion: number
): number {
	let lowerDrive = 0.01;
	let upperDrive = 10_000;
	while (upperDrive / lowerDrive > 1.01) {
		const drive = Math.sqrt(lowerDrive * upperDrive);
		if (measureDistortion(playback, sampleRate, drive) < distortion) {
			lowerDrive = drive;
		} else {
			upperDrive = drive;
		}
	}
	return upperDrive;
}
