import { assertFrameLength, type CryClassifier } from '../../src/application/ports/cry-classifier';
import { compileLiteRtModel } from './litert-model';

/** Runs the shipped model through LiteRT.js. Call `loadLiteRt` first. */
export async function createLiteRtClassifier(modelBytes: Uint8Array): Promise<CryClassifier> {
	const runModel = await compileLiteRtModel(modelBytes);

	return {
		async classifyFrame(samples) {
			assertFrameLength(samples);
			const [probability] = await runModel(samples);
			return probability;
		},
	};
}
