import { AudioCore } from '../../dev/audio-core/audio-core';
import { loadAudioCoreModule } from '../../dev/audio-core/node-loader';
import { computeRms, convertGainToDecibels } from '../../dev/room/levels';

export const coreModule = loadAudioCoreModule();

export function createCore(captureSampleRate = 16_000, playbackSampleRate = captureSampleRate) {
	return new AudioCore(coreModule, { playbackSampleRate, captureSampleRate, seed: 1 });
}

export function readAllFrames(core) {
	const frames = [];
	for (let frame = core.readFrame(); frame; frame = core.readFrame()) {
		frames.push(frame);
	}
	return frames;
}

/** Pushes `samples` in blocks and reads the frames after each block. */
export function captureSamples(core, samples, blockLength = 4096) {
	const frames = [];
	for (let start = 0; start < samples.length; start += blockLength) {
		core.pushCapture(samples.subarray(start, start + blockLength));
		frames.push(...readAllFrames(core));
	}
	return frames;
}

export function computeLevelDb(samples) {
	return convertGainToDecibels(computeRms(samples));
}
