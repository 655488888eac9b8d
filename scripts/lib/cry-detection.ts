import type { CryClassifier } from '../../src/application/ports/cry-classifier';
import {
	advanceCryDetector,
	INITIAL_CRY_DETECTOR,
	type Sensitivity,
} from '../../src/domain/cry-detector';

export interface DetectedEpisode {
	readonly detectedAtSeconds: number;
	/** Null while the episode is still open. */
	readonly calmedAtSeconds: number | null;
}

export async function classifyFrames(
	classifier: CryClassifier,
	frames: Iterable<Float32Array>
): Promise<number[]> {
	const probabilities: number[] = [];
	for (const frame of frames) {
		probabilities.push(await classifier.classifyFrame(frame));
	}
	return probabilities;
}

/** Runs the app's detector over one probability a second. Frame i ends at second i + 1. */
export function findEpisodes(
	probabilities: readonly number[],
	sensitivity: Sensitivity
): DetectedEpisode[] {
	const onsetSeconds: number[] = [];
	const calmSeconds: number[] = [];
	let detector = INITIAL_CRY_DETECTOR;
	probabilities.forEach((probability, frameIndex) => {
		const wasCrying = detector.isCrying;
		detector = advanceCryDetector(detector, probability, sensitivity);
		if (detector.isCrying !== wasCrying) {
			(detector.isCrying ? onsetSeconds : calmSeconds).push(frameIndex + 1);
		}
	});
	return onsetSeconds.map((detectedAtSeconds, index) => ({
		detectedAtSeconds,
		calmedAtSeconds: calmSeconds[index] ?? null,
	}));
}
