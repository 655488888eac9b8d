/** Builds recordings of a sound in a room while the app plays, for the benchmark and the tests. */
import { Convolver } from '../../dev/room/convolver';
import { addDirectPath } from '../../dev/room/impulse-response';
import { computeRms, convertDecibelsToGain, scaleToRms } from '../../dev/room/levels';
import { RoomSimulator } from '../../dev/room/room-simulator';
import { findSpeakerDrive } from '../../dev/room/speaker';
import { FRAME_SAMPLE_RATE } from '../../src/application/ports/cry-classifier';
import type { SoundId } from '../../src/domain/sound';
import type { Recording } from './recording-frames';
import { renderSound } from './sound-renderer';

export interface BackdropOptions {
	readonly soundId: SoundId;
	/** The clip's level over the app's sound, at the microphone. Infinity turns the sound off. */
	readonly snrDb: number;
	/** At 16 kHz. */
	readonly roomResponse: Float32Array;
	readonly driftPpm?: number;
}

/** The app plays alone for this long before the clip may start. */
export const LEAD_IN_SECONDS = 5;
export const CLIP_SECONDS = 10;
/** The clip's level at the microphone, -40 dBFS. The simulator's noise floor is 40 dB lower. */
export const CLIP_RMS = 0.01;

/** One extra second lets the clip start between two frames. */
const SCENE_SECONDS = LEAD_IN_SECONDS + CLIP_SECONDS + 1;
const PLAYBACK_VOLUME = 40;
const SPEAKER_DISTORTION = 0.03;
/** The speaker is centimetres from the microphone, so its direct path exceeds the room. */
const DIRECT_TO_ROOM_DB = 10;

/** Records the app's sound with nobody in the room. One backdrop serves any number of clips. */
export function recordBackdrop(options: BackdropOptions): Required<Recording> {
	const { soundId, snrDb, roomResponse, driftPpm } = options;
	const sampleRate = FRAME_SAMPLE_RATE;
	const sound = renderSound({
		soundId,
		sampleRate,
		volume: PLAYBACK_VOLUME,
		durationSeconds: SCENE_SECONDS,
	}).samples;
	const roomOptions = {
		sampleRate,
		driftPpm,
		seed: 1,
		impulseResponse: addDirectPath(roomResponse, sampleRate, DIRECT_TO_ROOM_DB),
		speakerDrive: findSpeakerDrive(sound, sampleRate, SPEAKER_DISTORTION),
	};
	const unscaledEchoRms = computeRms(new RoomSimulator(roomOptions).processBlock(sound));
	const echoGain = (CLIP_RMS * convertDecibelsToGain(-snrDb)) / unscaledEchoRms;
	const microphone = new RoomSimulator({ ...roomOptions, echoGain }).processBlock(sound);
	return {
		microphone: { samples: microphone, sampleRate },
		playback: { samples: echoGain > 0 ? sound : new Float32Array(), sampleRate },
	};
}

/** Repeats or cuts a 16 kHz clip to `CLIP_SECONDS`, and returns it as the microphone hears it. */
export function reverberateClip(clip: Float32Array, roomResponse: Float32Array): Float32Array {
	const repeated = new Float32Array(CLIP_SECONDS * FRAME_SAMPLE_RATE).map(
		(_, index) => clip[index % clip.length]
	);
	const reverberant = new Convolver(roomResponse, FRAME_SAMPLE_RATE).processBlock(repeated);
	return scaleToRms(reverberant, CLIP_RMS);
}

/** Adds a reverberated clip that starts `offsetSeconds` (0 to 1) after the lead-in. */
export function addClip(backdrop: Recording, clip: Float32Array, offsetSeconds = 0): Recording {
	const samples = backdrop.microphone.samples.slice();
	const startIndex = Math.round((LEAD_IN_SECONDS + offsetSeconds) * FRAME_SAMPLE_RATE);
	clip.forEach((sample, index) => (samples[startIndex + index] += sample));
	return { ...backdrop, microphone: { samples, sampleRate: FRAME_SAMPLE_RATE } };
}
