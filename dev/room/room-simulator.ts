import { Convolver } from './convolver';
import { DriftingDelay } from './drifting-delay';
import { normalizeImpulseResponse, synthesizeImpulseResponse } from './impulse-response';
import { NoiseSource } from './noise-source';
import { Speaker } from './speaker';

export interface RoomOptions {
	/** Of the playback, the room audio, the impulse response and the microphone alike. */
	readonly sampleRate: number;
	readonly seed: number;
	/** From speaker to microphone, at any scale. The default is a synthetic furnished bedroom. */
	readonly impulseResponse?: Float32Array;
	/** Playback latency plus capture latency, up to 2 s. The default is 0.08. */
	readonly delaySeconds?: number;
	/** Positive drift lengthens the delay. The default is 0. */
	readonly driftPpm?: number;
	/**
	 * The default of 2 distorts noise at -20 dBFS by about 3%, and quieter playback by less.
	 * `findSpeakerDrive` gives the drive for an exact figure, and 0 is a linear speaker.
	 */
	readonly speakerDrive?: number;
	/** At the default of 1, white noise reaches the microphone at about its playback level. */
	readonly echoGain?: number;
	/** RMS of the microphone's own white noise. The default is 0.0001 (-80 dBFS). */
	readonly noiseFloorRms?: number;
}

/**
 * What a phone's microphone hears while its speaker plays:
 *
 *     playback → speaker → impulse response → delay and drift → echo gain ┐
 *                                                            room audio ─┼→ clipping → microphone
 *                                                           noise floor ─┘
 *
 * The output depends on the options and the samples, and not on how they are split into blocks.
 */
export class RoomSimulator {
	private readonly sampleRate: number;
	private readonly speaker: Speaker;
	private readonly delay: DriftingDelay;
	private readonly noise: NoiseSource;
	private readonly noiseFloorRms: number;
	private convolver: Convolver;
	private echoGain: number;

	constructor({
		sampleRate,
		seed,
		impulseResponse = synthesizeImpulseResponse(sampleRate, seed),
		delaySeconds = 0.08,
		driftPpm = 0,
		speakerDrive = 2,
		echoGain = 1,
		noiseFloorRms = 0.0001,
	}: RoomOptions) {
		this.sampleRate = sampleRate;
		this.speaker = new Speaker(sampleRate, speakerDrive);
		this.convolver = this.createConvolver(impulseResponse);
		this.delay = new DriftingDelay(sampleRate, delaySeconds, driftPpm);
		this.noise = new NoiseSource(seed);
		this.noiseFloorRms = noiseFloorRms;
		this.echoGain = echoGain;
	}

	setEchoGain(echoGain: number): void {
		this.echoGain = echoGain;
	}

	/** Jumps to a new delay, as after a dropped buffer. */
	setDelay(delaySeconds: number): void {
		this.delay.setDelay(delaySeconds);
	}

	/** Moves the phone. The previous response's reverberation is cut off. */
	setImpulseResponse(impulseResponse: Float32Array): void {
		this.convolver = this.createConvolver(impulseResponse);
	}

	/**
	 * Returns the microphone's samples for the duration of `playback`. `roomAudio` has the same
	 * length and is the sound as it arrives at the microphone: a `Convolver` can reverberate it.
	 */
	processBlock(playback: Float32Array, roomAudio?: Float32Array): Float32Array {
		if (roomAudio && roomAudio.length !== playback.length) {
			throw new RangeError(
				`Expected ${playback.length} samples of roomAudio, received ${roomAudio.length}.`
			);
		}
		const radiated = this.speaker.processBlock(playback);
		const echo = this.delay.processBlock(this.convolver.processBlock(radiated));
		const microphone = new Float32Array(playback.length);
		for (let index = 0; index < microphone.length; index++) {
			const noise = this.noiseFloorRms * this.noise.generateSample();
			const sum = this.echoGain * echo[index] + (roomAudio?.[index] ?? 0) + noise;
			microphone[index] = Math.max(-1, Math.min(1, sum));
		}
		return microphone;
	}

	private createConvolver(impulseResponse: Float32Array): Convolver {
		return new Convolver(normalizeImpulseResponse(impulseResponse), this.sampleRate);
	}
}
