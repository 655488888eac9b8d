import { loadAudioCoreModule } from '../../dev/audio-core/node-loader';
import { loadNodeClassifier } from '../../dev/classifier/node-classifier';
import { classifyFrames } from '../../scripts/lib/cry-detection';
import { simulateEchoOnlyNight } from '../../scripts/lib/echo-only-night';
import { readRecordingFrames } from '../../scripts/lib/recording-frames';

export const classifier = await loadNodeClassifier();

const coreModule = loadAudioCoreModule();

export function classifyRecording(recording) {
	return classifyFrames(classifier, readRecordingFrames(coreModule, recording));
}

export async function classifyEchoOnlyNight(options) {
	const probabilities: number[] = [];
	for (const { frame } of simulateEchoOnlyNight(options)) {
		probabilities.push(await classifier.classifyFrame(frame));
	}
	return probabilities;
}
