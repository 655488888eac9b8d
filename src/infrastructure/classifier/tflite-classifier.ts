import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import modelAssetId from '../../../assets/models/cry-classifier.tflite';
import { assertFrameLength, type CryClassifier } from '../../application/ports/cry-classifier';

/** Loads the bundled model for inference on the CPU. GPU delegates stop in the background on iOS. */
export async function loadTfliteClassifier(): Promise<CryClassifier> {
	const model = await loadTensorflowModel({ url: await resolveModelFileUri() }, []);
	return {
		async classifyFrame(samples) {
			assertFrameLength(samples);
			// The runtime reads a whole ArrayBuffer, and `samples` may be a view into a larger one.
			// `run` settles from a native thread, so it needs no JavaScript timer.
			const [output] = await model.run([samples.slice().buffer]);
			return new Float32Array(output)[0];
		},
	};
}

/**
 * An Android release build stores the model as a resource, which fast-tflite cannot open.
 * `downloadAsync` copies it from there to a file, without using the network.
 */
async function resolveModelFileUri(): Promise<string> {
	const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
	if (localUri === null) {
		throw new Error('The asset cry-classifier.tflite has no localUri after downloadAsync.');
	}
	return localUri;
}
