/** Renders the app's sounds with the WebAssembly build of the audio core. */
import { AudioCore } from '../../dev/audio-core/audio-core';
import { loadAudioCoreModule } from '../../dev/audio-core/node-loader';
import { FRAME_SAMPLE_COUNT } from '../../src/application/ports/cry-classifier';
import { DEFAULT_SHAPING, type Shaping, type SoundId } from '../../src/domain/sound';
import type { MonoAudio, MonoAudioStream } from './wav-file';

export interface SoundSettings extends Shaping {
	readonly soundId: SoundId;
	readonly sampleRate: number;
	/** From 0 to 100. */
	readonly volume: number;
	readonly seed: number;
}

export const DEFAULT_SETTINGS = { ...DEFAULT_SHAPING, sampleRate: 48_000, volume: 100, seed: 1 };

export type SoundOptions = Pick<SoundSettings, 'soundId'> & Partial<SoundSettings>;

export interface RenderOptions extends SoundOptions {
	readonly durationSeconds: number;
}

/** Enough for the core's 50 ms smoothing of a volume step and the limiter's 3 ms delay. */
const FADE_OUT_SECONDS = 0.055;

const audioCoreModule = loadAudioCoreModule();

/** Returns a core that starts the sound with its next render call. */
export function startSound(options: SoundOptions): AudioCore {
	const { soundId, sampleRate, volume, tone, texture, seed } = {
		...DEFAULT_SETTINGS,
		...options,
	};
	const core = new AudioCore(audioCoreModule, {
		playbackSampleRate: sampleRate,
		// A frame is one second long, so this rate needs no resampler.
		captureSampleRate: FRAME_SAMPLE_COUNT,
		seed,
	});
	core.setSound(soundId, { tone, texture });
	setVolume(core, volume);
	return core;
}

export function setVolume(core: AudioCore, volume: number): void {
	core.rampVolume({ startVolume: volume, targetVolume: volume, durationSeconds: 0 });
}

export function renderSamples(core: AudioCore, sampleCount: number): Float32Array {
	const samples = new Float32Array(sampleCount);
	core.renderPlayback(samples);
	return samples;
}

/** Renders on demand, a second at a time. The audio starts and ends at zero, without a click. */
export function streamSound(options: RenderOptions): MonoAudioStream {
	const { sampleRate = DEFAULT_SETTINGS.sampleRate, durationSeconds } = options;
	const sampleCount = Math.round(durationSeconds * sampleRate);
	const fadeStart = Math.max(0, sampleCount - Math.round(FADE_OUT_SECONDS * sampleRate));

	function* generateBlocks(): Generator<Float32Array> {
		const core = startSound(options);
		for (let start = 0; start < fadeStart; start += sampleRate) {
			yield renderSamples(core, Math.min(sampleRate, fadeStart - start));
		}
		setVolume(core, 0);
		yield renderSamples(core, sampleCount - fadeStart);
	}

	return { blocks: generateBlocks(), sampleCount, sampleRate };
}

/** The output of `streamSound` in one array. */
export function renderSound(options: RenderOptions): MonoAudio {
	const { blocks, sampleCount, sampleRate } = streamSound(options);
	const samples = new Float32Array(sampleCount);
	let offset = 0;
	for (const block of blocks) {
		samples.set(block, offset);
		offset += block.length;
	}
	return { samples, sampleRate };
}
