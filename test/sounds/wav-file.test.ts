import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { WaveFile } from 'wavefile';
import { readWavFile, writeWavFile } from '../../scripts/lib/wav-file';

const DATA_SIZE_OFFSET = 40;

let file;

beforeEach(() => {
	file = path.join(mkdtempSync(path.join(tmpdir(), 'hushling-wav-')), 'audio.wav');
});

afterEach(() => rmSync(path.dirname(file), { recursive: true }));

function encodeWav(bitDepth, channels, modify = () => {}) {
	const wav = new WaveFile();
	wav.fromScratch(channels.length, 22_050, bitDepth, channels);
	modify(wav);
	return Buffer.from(wav.toBuffer());
}

function decodeWav(bytes) {
	writeFileSync(file, bytes);
	const { samples, sampleRate } = readWavFile(file);
	return { samples: [...samples], sampleRate };
}

describe('readWavFile', () => {
	it.each([
		['8', [0, 128, 192]],
		['16', [-(2 ** 15), 0, 2 ** 14]],
		['24', [-(2 ** 23), 0, 2 ** 22]],
		['32', [-(2 ** 31), 0, 2 ** 30]],
		['32f', [-1, 0, 0.5]],
		['64', [-1, 0, 0.5]],
	])('scales samples of bit depth %s to the range -1 to 1', (bitDepth, values) => {
		expect(decodeWav(encodeWav(bitDepth, [values]))).toEqual({
			samples: [-1, 0, 0.5],
			sampleRate: 22_050,
		});
	});

	it('mixes the channels to mono', () => {
		expect(
			decodeWav(
				encodeWav('32f', [
					[1, 0.5],
					[0, -1],
				])
			).samples
		).toEqual([0.5, -0.25]);
	});

	// `wavefile` writes an extensible header for more than two channels.
	it.each([
		{ bitDepth: '16', value: 2 ** 14, formatCode: 1 },
		{ bitDepth: '32f', value: 0.5, formatCode: 3 },
	])('reads an extensible file of bit depth $bitDepth', ({ bitDepth, value, formatCode }) => {
		const bytes = encodeWav(bitDepth, Array(4).fill([value]), ({ fmt }) => {
			fmt.audioFormat = 0xfffe;
			fmt.subformat[0] = formatCode;
		});

		expect(decodeWav(bytes).samples).toEqual([0.5]);
	});

	it('reads a file from a pipe, whose header has a placeholder size', () => {
		const bytes = encodeWav('32f', [[0.5, 0.25]]);
		bytes.writeUInt32LE(0xffffffff, DATA_SIZE_OFFSET);

		expect(decodeWav(bytes).samples).toEqual([0.5, 0.25]);
	});

	it.each([
		['the file is empty', Buffer.alloc(0)],
		['it is not a valid WAV file', Buffer.from('Plain text, with no audio in it.')],
		[
			'the file is truncated, with 4 of 6 data bytes',
			encodeWav('16', [[1, 2, 3]]).subarray(0, -2),
		],
		['the file holds no samples', encodeWav('16', [[]])],
		['only little-endian PCM', encodeWav('8m', [[1, 2]])],
		['sample 1 is not a finite number', encodeWav('32f', [[0, NaN]])],
		['its header declares 1 channels at 0 Hz', encodeWav('16', [[1]]).fill(0, 24, 28)],
	])('names the file and reports that %s', (reason, bytes) => {
		expect(() => decodeWav(bytes)).toThrow(`Cannot read '${file}': ${reason}`);
	});

	it('reports a missing file', () => {
		expect(() => readWavFile(file)).toThrow(
			`Cannot read '${file}': no such file or directory.`
		);
	});
});

describe('writeWavFile', () => {
	it('clips samples beyond full scale instead of wrapping them', () => {
		writeWavFile(file, { samples: Float32Array.of(-2, 0.5, 2), sampleRate: 8000 });

		expect([...readWavFile(file).samples]).toEqual([-1, 0.5, 1 - 2 ** -15]);
	});
});
