import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { readWavFile } from './wav-file';

export const CORPUS_SAMPLE_RATE = 16_000;

const DEFAULT_CORPUS_DIRECTORY = path.resolve(__dirname, '../../../shared/corpus');
const DECODER_OPTIONS = { forceStereo: false, sampleRate: CORPUS_SAMPLE_RATE };

/** One row of `manifest.csv`. */
export interface CorpusClip {
	/** Relative to the corpus directory. */
	readonly path: string;
	readonly label: 'cry' | 'other' | 'unverified';
	readonly category: string;
	readonly split: 'train' | 'validation' | 'test';
	/** The recorder, speaker or source recording. A group lies in one split only. */
	readonly group: string;
}

/** Returns HUSHLING_CORPUS_DIRECTORY, else `../shared/corpus` if it exists, else null. */
export function findCorpusDirectory(): string | null {
	const defaultDirectory = existsSync(DEFAULT_CORPUS_DIRECTORY) ? DEFAULT_CORPUS_DIRECTORY : null;
	return process.env.HUSHLING_CORPUS_DIRECTORY || defaultDirectory;
}

export function readManifest(corpusDirectory: string): CorpusClip[] {
	const manifest = readFileSync(path.join(corpusDirectory, 'manifest.csv'));
	return parse<CorpusClip>(manifest, { columns: true });
}

/** Returns the clip as mono samples at `CORPUS_SAMPLE_RATE`. */
export async function decodeClip(corpusDirectory: string, clip: CorpusClip): Promise<Float32Array> {
	// The decoder is an ES module, which CommonJS on Node 20 can load only through import().
	const { OggOpusDecoder } = await import('ogg-opus-decoder');
	const decoder = new OggOpusDecoder(DECODER_OPTIONS);
	await decoder.ready;
	try {
		const bytes = readFileSync(path.join(corpusDirectory, clip.path));
		const { channelData, errors } = await decoder.decodeFile(bytes);
		if (errors.length > 0) {
			throw new Error(`Cannot decode ${clip.path}: ${errors[0].message}`);
		}
		return channelData[0];
	} finally {
		decoder.free();
	}
}

/** Returns the measured rooms of one split, at `CORPUS_SAMPLE_RATE`. */
export function readRoomResponses(
	corpusDirectory: string,
	split: 'train' | 'test'
): Float32Array[] {
	const directory = path.join(corpusDirectory, 'room-responses');
	return readdirSync(directory)
		.filter((fileName) => fileName.startsWith(`${split}-`))
		.sort()
		.map((fileName) => readWavFile(path.join(directory, fileName)).samples);
}
