import type { AudioCore } from '../../dev/audio-core/audio-core';
import { addDirectPath, synthesizeImpulseResponse } from '../../dev/room/impulse-response';
import { convertDecibelsToGain } from '../../dev/room/levels';
import { RoomSimulator } from '../../dev/room/room-simulator';
import { FRAME_SAMPLE_RATE } from '../../src/application/ports/cry-classifier';
import type { Shaping, SoundId } from '../../src/domain/sound';
import { SeededRandom } from './seeded-random';
import { renderSamples, startSound } from './sound-renderer';

export interface EchoOnlyNightOptions {
	/** The night switches between these. */
	readonly soundIds: readonly SoundId[];
	readonly durationSeconds: number;
	readonly seed: number;
	/** The mean time between two changes of volume, shaping, delay or room. */
	readonly eventIntervalSeconds: number;
	/** Measured responses at 16 kHz, used alongside synthetic ones. */
	readonly roomResponses?: readonly Float32Array[];
}

export interface EchoOnlySecond {
	readonly microphone: Float32Array;
	/** The core's output, which is the echo canceller's residue. */
	readonly frame: Float32Array;
}

const MAXIMUM_DELAY_SECONDS = 0.45;

/** Simulates a night in which the microphone hears nothing but the app's own, changing sound. */
export function* simulateEchoOnlyNight(options: EchoOnlyNightOptions): Generator<EchoOnlySecond> {
	const { soundIds, durationSeconds, seed, eventIntervalSeconds, roomResponses = [] } = options;
	const random = new SeededRandom(seed);
	const drawDelay = (): number => random.drawUniform(0.01, MAXIMUM_DELAY_SECONDS);
	const core = startSound({
		...drawShaping(random),
		soundId: random.drawItem(soundIds),
		sampleRate: FRAME_SAMPLE_RATE,
		volume: random.drawUniform(20, 100),
		seed,
	});
	const room = new RoomSimulator({
		sampleRate: FRAME_SAMPLE_RATE,
		seed,
		impulseResponse: drawEchoResponse(random, roomResponses),
		delaySeconds: drawDelay(),
		driftPpm: random.drawItem([0, random.drawUniform(-200, 200)]),
		speakerDrive: random.drawUniform(0, 6),
		echoGain: convertDecibelsToGain(random.drawUniform(-12, 8)),
	});
	const events = [
		() => rampToRandomVolume(core, random),
		() => rampToRandomVolume(core, random),
		() => core.setSound(random.drawItem(soundIds), drawShaping(random)),
		() => core.setSound(random.drawItem(soundIds), drawShaping(random)),
		() => room.setDelay(drawDelay()),
		() => room.setImpulseResponse(drawEchoResponse(random, roomResponses)),
	];

	for (let frameCount = 0; frameCount < durationSeconds;) {
		if (random.drawBoolean(1 / eventIntervalSeconds)) {
			random.drawItem(events)();
		}
		const microphone = room.processBlock(renderSamples(core, FRAME_SAMPLE_RATE));
		core.pushCapture(microphone);
		const frame = core.readFrame();
		if (frame) {
			frameCount++;
			yield { microphone, frame: frame.samples };
		}
	}
}

/** Each setting is at one of its two extremes in two draws out of three. */
function drawShaping(random: SeededRandom): Shaping {
	return {
		tone: random.drawItem([-1, 1, random.drawUniform(-1, 1)]),
		texture: random.drawItem([0, 1, random.drawUniform(0, 1)]),
	};
}

function drawEchoResponse(random: SeededRandom, measured: readonly Float32Array[]): Float32Array {
	if (measured.length > 0 && random.drawBoolean(0.6)) {
		return addDirectPath(
			random.drawItem(measured),
			FRAME_SAMPLE_RATE,
			random.drawUniform(0, 25)
		);
	}
	const seed = Math.floor(random.drawUniform(0, 2 ** 31));
	return synthesizeImpulseResponse(FRAME_SAMPLE_RATE, seed, random.drawUniform(0.15, 0.5));
}

function rampToRandomVolume(core: AudioCore, random: SeededRandom): void {
	core.rampVolume({
		startVolume: core.getVolume(),
		targetVolume: random.drawItem([
			0,
			100,
			random.drawUniform(10, 100),
			random.drawUniform(10, 100),
		]),
		durationSeconds: random.drawItem([0, 2, 10, 20]),
	});
}
