import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { CryClassifier } from '../../src/application/ports/cry-classifier';
import { createLiteRtClassifier } from './litert-classifier';
import { loadNodeRuntime } from './node-runtime';

export const MODEL_FILE = path.resolve(__dirname, '../../assets/models/cry-classifier.tflite');

/** Loads the model that the app ships. */
export async function loadNodeClassifier(): Promise<CryClassifier> {
	await loadNodeRuntime();
	return createLiteRtClassifier(await readFile(MODEL_FILE));
}
