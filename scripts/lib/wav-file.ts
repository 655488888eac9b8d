/**
 * Reads and writes WAV files. `wavefile` handles the container. Samples are converted here because
 * its converter works byte by byte and reads extensible float files as integers.
 */
import { closeSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { getSystemErrorMap } from 'node:util';
import { WaveFile } from 'wavefile';

export interface MonoAudio {
	/** From -1 to 1. */
	readonly samples: Float32Array;
	readonly sampleRate: number;
}

export interface MonoAudioStream {
	readonly blocks: Iterable<Float32Array>;
	/** The total length of `blocks`. */
	readonly sampleCount: number;
	readonly sampleRate: number;
}

/** The fields of `WaveFile` that are used here. Its own declarations type them as `object`. */
interface WavChunks {
	readonly container: string;
	readonly fmt: {
		readonly audioFormat: number;
		readonly subformat: readonly number[];
		readonly numChannels: number;
		readonly sampleRate: number;
		readonly bitsPerSample: number;
	};
	readonly data: { readonly chunkSize: number; readonly samples: Uint8Array };
}

type SampleReader = (view: DataView, offset: number) => number;

const PCM_FORMAT = 1;
const FLOAT_FORMAT = 3;
const EXTENSIBLE_FORMAT = 0xfffe;

/** Indexed by format code, then by bits per sample. */
const SAMPLE_READERS: Partial<Record<number, Partial<Record<number, SampleReader>>>> = {
	[PCM_FORMAT]: {
		8: (view, offset) => view.getUint8(offset) / 2 ** 7 - 1,
		16: (view, offset) => view.getInt16(offset, true) / 2 ** 15,
		24: (view, offset) =>
			(view.getInt16(offset + 1, true) * 2 ** 8 + view.getUint8(offset)) / 2 ** 23,
		32: (view, offset) => view.getInt32(offset, true) / 2 ** 31,
	},
	[FLOAT_FORMAT]: {
		32: (view, offset) => view.getFloat32(offset, true),
		64: (view, offset) => view.getFloat64(offset, true),
	},
};

/** A program that writes to a pipe cannot know the size, and declares about 2 GiB or 4 GiB. */
const MIN_PLACEHOLDER_DATA_SIZE = 0x7fff0000;
const MAX_CHUNK_SIZE = 0xffffffff;

/** Mixes all channels to mono. Every error message names the file. */
export function readWavFile(path: string): MonoAudio {
	try {
		return decodeSamples(parseChunks(readFileSync(path)));
	} catch (error) {
		throw new Error(`Cannot read '${path}': ${describeError(error)}.`, { cause: error });
	}
}

/** Writes mono 16-bit PCM. Samples beyond full scale are clipped. */
export function writeWavFile(path: string, { samples, sampleRate }: MonoAudio): void {
	writeWavStream(path, { blocks: [samples], sampleCount: samples.length, sampleRate });
}

/** Like `writeWavFile`, with only one block in memory at a time. */
export function writeWavStream(path: string, stream: MonoAudioStream): void {
	try {
		const header = createHeader(stream.sampleCount, stream.sampleRate);
		const descriptor = openSync(path, 'w');
		try {
			writeFileSync(descriptor, header);
			for (const block of stream.blocks) {
				writeFileSync(descriptor, encodeSamples(block));
			}
		} finally {
			closeSync(descriptor);
		}
	} catch (error) {
		throw new Error(`Cannot write '${path}': ${describeError(error)}.`, { cause: error });
	}
}

function describeError(error: unknown): string {
	const { errno, message } = error as NodeJS.ErrnoException;
	return getSystemErrorMap().get(errno ?? 0)?.[1] ?? message;
}

function parseChunks(bytes: Buffer): WavChunks {
	if (bytes.length === 0) {
		throw new Error('the file is empty');
	}
	try {
		return new WaveFile(bytes) as WavChunks;
	} catch (error) {
		throw new Error('it is not a valid WAV file', { cause: error });
	}
}

function selectSampleReader({ container, fmt }: WavChunks): SampleReader {
	const format = fmt.audioFormat === EXTENSIBLE_FORMAT ? fmt.subformat[0] : fmt.audioFormat;
	const readSample = SAMPLE_READERS[format]?.[fmt.bitsPerSample];
	if (!readSample || container === 'RIFX') {
		throw new Error('only little-endian PCM (8 to 32 bits) and float samples are supported');
	}
	return readSample;
}

function decodeSamples(chunks: WavChunks): MonoAudio {
	const readSample = selectSampleReader(chunks);
	const { numChannels: channelCount, sampleRate, bitsPerSample } = chunks.fmt;
	const { chunkSize, samples: bytes } = chunks.data;
	if (channelCount === 0 || sampleRate === 0) {
		throw new Error(`its header declares ${channelCount} channels at ${sampleRate} Hz`);
	}
	if (bytes.length < chunkSize && chunkSize < MIN_PLACEHOLDER_DATA_SIZE) {
		throw new Error(`the file is truncated, with ${bytes.length} of ${chunkSize} data bytes`);
	}

	const sampleSize = bitsPerSample / 8;
	const samples = new Float32Array(Math.floor(bytes.length / (sampleSize * channelCount)));
	if (samples.length === 0) {
		throw new Error('the file holds no samples');
	}
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	for (let index = 0; index < samples.length; index++) {
		let sum = 0;
		for (let channel = 0; channel < channelCount; channel++) {
			sum += readSample(view, (index * channelCount + channel) * sampleSize);
		}
		samples[index] = sum / channelCount;
		if (!Number.isFinite(samples[index])) {
			throw new Error(`sample ${index} is not a finite number`);
		}
	}
	return { samples, sampleRate };
}

/** The header of an empty file, with its two size fields set for `sampleCount` samples. */
function createHeader(sampleCount: number, sampleRate: number): Buffer {
	const emptyFile = new WaveFile();
	emptyFile.fromScratch(1, sampleRate, '16', []);
	const header = Buffer.from(emptyFile.toBuffer());
	const dataSize = sampleCount * Int16Array.BYTES_PER_ELEMENT;
	const riffSize = header.readUInt32LE(4) + dataSize;
	if (riffSize > MAX_CHUNK_SIZE) {
		throw new Error(`${sampleCount} samples exceed the 4 GiB limit of a WAV file`);
	}
	header.writeUInt32LE(riffSize, 4);
	header.writeUInt32LE(dataSize, header.length - 4);
	return header;
}

function encodeSamples(samples: Float32Array): Int16Array {
	const integers = new Int16Array(samples.length);
	for (let index = 0; index < samples.length; index++) {
		const integer = Math.round(samples[index] * 2 ** 15);
		integers[index] = Math.max(-(2 ** 15), Math.min(2 ** 15 - 1, integer));
	}
	return integers;
}
