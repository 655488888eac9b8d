import { AudioCore } from '../../dev/audio-core/audio-core';
import type { MonoAudio } from './wav-file';

export interface Recording {
	readonly microphone: MonoAudio;
	/** What the speaker was given, from the same instant. Its rate and length may differ. */
	readonly playback?: MonoAudio;
}

/** Passes a recording through the audio core, and yields one frame for each whole second. */
export function* readRecordingFrames(
	coreModule: WebAssembly.Module,
	{
		microphone,
		playback = { samples: new Float32Array(), sampleRate: microphone.sampleRate },
	}: Recording
): Generator<Float32Array> {
	const core = new AudioCore(coreModule, {
		playbackSampleRate: playback.sampleRate,
		captureSampleRate: microphone.sampleRate,
		seed: 0,
	});
	const frameCount = Math.floor(microphone.samples.length / microphone.sampleRate);
	let pushedSeconds = 0;
	for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
		let frame = core.readFrame();
		// The core lags by a few milliseconds, so the last frame needs input from beyond the end.
		while (!frame) {
			core.pushReference(sliceSecond(playback, pushedSeconds));
			core.pushCapture(sliceSecond(microphone, pushedSeconds));
			pushedSeconds++;
			frame = core.readFrame();
		}
		yield frame.samples;
	}
}

/** Returns exactly one second, with zeros beyond the end of the audio. */
export function sliceSecond({ samples, sampleRate }: MonoAudio, secondIndex: number): Float32Array {
	const second = new Float32Array(sampleRate);
	second.set(samples.subarray(secondIndex * sampleRate, (secondIndex + 1) * sampleRate));
	return second;
}
