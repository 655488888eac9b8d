import type { AudioFrame } from '../../src/application/ports/audio-engine';
import { FRAME_SAMPLE_COUNT } from '../../src/application/ports/cry-classifier';
import { SOUND_IDS, type Shaping, type SoundId } from '../../src/domain/sound';
import type { VolumeRamp } from '../../src/domain/volume-ramp';
import { instantiateCore, type CoreExports, type Pointer } from './core-exports';

export interface AudioCoreOptions {
	readonly playbackSampleRate: number;
	readonly captureSampleRate: number;
	readonly seed: number;
}

/** The buffer holds one frame followed by its input level. Longer blocks cross it in parts. */
const BUFFER_SAMPLE_COUNT = FRAME_SAMPLE_COUNT + 1;

/**
 * The C++ audio core, run as WebAssembly. `hushling_audio.h` documents each call. Every instance
 * has its own memory, which the garbage collector releases.
 *
 * The queues hold four seconds. To process a recording, push at most that much reference and
 * capture, call `readFrame` until it returns null, and repeat.
 */
export class AudioCore {
	private readonly core: CoreExports;
	private readonly engine: Pointer;
	private readonly buffer: Pointer;

	constructor(module: WebAssembly.Module, options: AudioCoreOptions) {
		const { playbackSampleRate, captureSampleRate, seed } = options;
		this.core = instantiateCore(module);
		this.engine = this.core.hushling_create_engine(playbackSampleRate, captureSampleRate, seed);
		if (this.engine === 0) {
			throw new RangeError(
				`Sample rates must be from 8000 to 192000 Hz, received ${playbackSampleRate} for ` +
					`playback and ${captureSampleRate} for capture.`
			);
		}
		this.buffer = this.core.malloc(BUFFER_SAMPLE_COUNT * Float32Array.BYTES_PER_ELEMENT);
	}

	setSound(soundId: SoundId, { tone, texture }: Shaping): void {
		this.core.hushling_set_sound(this.engine, SOUND_IDS.indexOf(soundId), tone, texture);
	}

	rampVolume({ startVolume, targetVolume, durationSeconds }: VolumeRamp): void {
		this.core.hushling_ramp_volume(this.engine, startVolume, targetVolume, durationSeconds);
	}

	getVolume(): number {
		return this.core.hushling_get_volume(this.engine);
	}

	renderPlayback(output: Float32Array): void {
		for (const part of splitSamples(output)) {
			this.core.hushling_render_playback(this.engine, this.buffer, part.length);
			part.set(this.getBufferView().subarray(0, part.length));
		}
	}

	pushReference(samples: Float32Array): void {
		this.pushSamples(samples, this.core.hushling_push_reference);
	}

	pushCapture(samples: Float32Array): void {
		this.pushSamples(samples, this.core.hushling_push_capture);
	}

	readFrame(): AudioFrame | null {
		const inputLevel = this.buffer + FRAME_SAMPLE_COUNT * Float32Array.BYTES_PER_ELEMENT;
		if (!this.core.hushling_read_frame(this.engine, this.buffer, inputLevel)) {
			return null;
		}
		const view = this.getBufferView();
		return { samples: view.slice(0, FRAME_SAMPLE_COUNT), inputLevel: view[FRAME_SAMPLE_COUNT] };
	}

	consumeTicks(): number {
		return this.core.hushling_consume_ticks(this.engine);
	}

	private pushSamples(samples: Float32Array, push: CoreExports['hushling_push_capture']): void {
		for (const part of splitSamples(samples)) {
			this.getBufferView().set(part);
			push(this.engine, this.buffer, part.length);
		}
	}

	/** Memory growth detaches every view, so none is kept between calls. */
	private getBufferView(): Float32Array {
		return new Float32Array(this.core.memory.buffer, this.buffer, BUFFER_SAMPLE_COUNT);
	}
}

function* splitSamples(samples: Float32Array): Generator<Float32Array> {
	for (let start = 0; start < samples.length; start += FRAME_SAMPLE_COUNT) {
		yield samples.subarray(start, start + FRAME_SAMPLE_COUNT);
	}
}
