import { applyGain, computeEnergy, convertDecibelsToGain } from './levels';
import { NoiseSource } from './noise-source';

/** The RT60 of a furnished bedroom. */
const DEFAULT_REVERBERATION_SECONDS = 0.35;
const FIRST_REFLECTION_SECONDS = 0.003;

/** Scales a response to unit energy, so that it keeps the level of white noise. */
export function normalizeImpulseResponse(response: Float32Array): Float32Array {
	const energy = computeEnergy(response);
	if (!(energy > 0)) {
		throw new RangeError(`An impulse response needs positive energy, received ${energy}.`);
	}
	return applyGain(response, 1 / Math.sqrt(energy));
}

/**
 * Puts an impulse ahead of a room's response, `directToRoomDb` above the room's energy. It models
 * a source that is closer to the microphone than the one that measured the room.
 */
export function addDirectPath(
	roomResponse: Float32Array,
	sampleRate: number,
	directToRoomDb: number
): Float32Array {
	const reflectionIndex = Math.round(FIRST_REFLECTION_SECONDS * sampleRate);
	const response = new Float32Array(reflectionIndex + roomResponse.length);
	response[0] = convertDecibelsToGain(directToRoomDb);
	response.set(normalizeImpulseResponse(roomResponse), reflectionIndex);
	return normalizeImpulseResponse(response);
}

/** A direct path, then equal energy as noise that decays by 60 dB in `reverberationSeconds`. */
export function synthesizeImpulseResponse(
	sampleRate: number,
	seed: number,
	reverberationSeconds = DEFAULT_REVERBERATION_SECONDS
): Float32Array {
	const noise = new NoiseSource(seed);
	const length = Math.round(reverberationSeconds * sampleRate);
	const reverberation = Float32Array.from(
		{ length },
		(_, index) => noise.generateSample() * convertDecibelsToGain((-60 * index) / length)
	);
	return addDirectPath(reverberation, sampleRate, 0);
}
