import type { AudioFrame } from '../../src/application/ports/audio-engine';
import { FRAME_SAMPLE_RATE } from '../../src/application/ports/cry-classifier';
import { DEFAULT_SHAPING, type SoundId } from '../../src/domain/sound';
import { AudioCore } from '../audio-core/audio-core';
import { computeEnergy } from './levels';
import { RoomSimulator, type RoomOptions } from './room-simulator';
import { findSpeakerDrive } from './speaker';

export interface EchoTrialOptions extends Partial<Omit<RoomOptions, 'sampleRate'>> {
	readonly soundId: SoundId;
}

export interface TrialSecond {
	/** Echo return loss enhancement: how much less echo `frame` has than `uncancelledFrame`. */
	readonly reductionDb: number;
	readonly frame: Float32Array;
	/** The frame of a core that hears the same microphone and has no reference. */
	readonly uncancelledFrame: Float32Array;
	readonly inputLevel: number;
}

export const TRIAL_VOLUME = 40;

const SPEAKER_DISTORTION = 0.03;
/** Long enough to include several waves of the surf. */
const CALIBRATION_SECONDS = 30;

const speakerDrives = new Map<SoundId, number>();

/** Plays a sound into a simulated room at 16 kHz and measures what the core cancels of it. */
export class EchoTrial {
	readonly core: AudioCore;
	readonly room: RoomSimulator;
	private readonly uncancelledCore: AudioCore;
	private readonly roomAudioCore: AudioCore;

	/** By default the speaker distorts the sound by 3%. */
	constructor(module: WebAssembly.Module, { soundId, seed = 1, ...room }: EchoTrialOptions) {
		this.core = startSound(createCore(module, seed), soundId);
		this.uncancelledCore = createCore(module, seed);
		this.roomAudioCore = createCore(module, seed);
		this.room = new RoomSimulator({
			sampleRate: FRAME_SAMPLE_RATE,
			seed,
			speakerDrive: getSpeakerDrive(module, soundId),
			// The noise floor is -100 dBFS, so that it does not count as uncancelled echo.
			noiseFloorRms: 1e-5,
			...room,
		});
	}

	/** `roomAudio` starts with the first of these seconds, and silence follows its end. */
	runSeconds(durationSeconds: number, roomAudio?: Float32Array): TrialSecond[] {
		return Array.from({ length: durationSeconds }, (_, second) => {
			const block = new Float32Array(FRAME_SAMPLE_RATE);
			const start = second * FRAME_SAMPLE_RATE;
			block.set(roomAudio?.subarray(start, start + FRAME_SAMPLE_RATE) ?? []);
			return this.runSecond(block);
		});
	}

	/** Runs for `durationSeconds` and returns the reduction during the last of them. */
	measureReductionAfter(durationSeconds: number): number {
		return this.runSeconds(durationSeconds)[durationSeconds - 1].reductionDb;
	}

	private runSecond(roomAudio: Float32Array): TrialSecond {
		const playback = new Float32Array(FRAME_SAMPLE_RATE);
		this.core.renderPlayback(playback);
		const microphone = this.room.processBlock(playback, roomAudio);
		const { samples: frame, inputLevel } = captureSecond(this.core, microphone);
		const uncancelledFrame = captureSecond(this.uncancelledCore, microphone).samples;
		// Subtracting the room audio leaves the echo, plus any damage done to that audio.
		const idealFrame = captureSecond(this.roomAudioCore, roomAudio).samples;
		const [echoEnergy, residualEnergy] = [uncancelledFrame, frame].map((samples) =>
			computeEnergy(samples.map((sample, index) => sample - idealFrame[index]))
		);
		const reductionDb = 10 * Math.log10(echoEnergy / residualEnergy);
		return { reductionDb, frame, uncancelledFrame, inputLevel };
	}
}

export function findLowestReduction(seconds: readonly TrialSecond[]): number {
	return Math.min(...seconds.map(({ reductionDb }) => reductionDb));
}

/** The microphone's RMS over all of `seconds`. */
export function computeInputRms(seconds: readonly TrialSecond[]): number {
	return Math.hypot(...seconds.map(({ inputLevel }) => inputLevel)) / Math.sqrt(seconds.length);
}

function createCore(module: WebAssembly.Module, seed: number): AudioCore {
	const sampleRate = FRAME_SAMPLE_RATE;
	return new AudioCore(module, {
		playbackSampleRate: sampleRate,
		captureSampleRate: sampleRate,
		seed,
	});
}

function startSound(core: AudioCore, soundId: SoundId): AudioCore {
	core.setSound(soundId, DEFAULT_SHAPING);
	core.rampVolume({ startVolume: TRIAL_VOLUME, targetVolume: TRIAL_VOLUME, durationSeconds: 0 });
	return core;
}

function getSpeakerDrive(module: WebAssembly.Module, soundId: SoundId): number {
	let drive = speakerDrives.get(soundId);
	if (drive === undefined) {
		const playback = new Float32Array(CALIBRATION_SECONDS * FRAME_SAMPLE_RATE);
		startSound(createCore(module, 0), soundId).renderPlayback(playback);
		drive = findSpeakerDrive(playback, FRAME_SAMPLE_RATE, SPEAKER_DISTORTION);
		speakerDrives.set(soundId, drive);
	}
	return drive;
}

function captureSecond(core: AudioCore, samples: Float32Array): AudioFrame {
	core.pushCapture(samples);
	const frame = core.readFrame();
	if (frame === null) {
		throw new Error(`${samples.length} samples of capture produced no frame.`);
	}
	return frame;
}
