import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { WaveFile } from 'wavefile';
import { findPeak } from '../../scripts/lib/sound-analysis';
import { renderSound } from '../../scripts/lib/sound-renderer';
import { readWavFile } from '../../scripts/lib/wav-file';

let outputFile;

beforeEach(() => {
	outputFile = path.join(mkdtempSync(path.join(tmpdir(), 'hushling-render-')), 'sound.wav');
});

afterEach(() => rmSync(path.dirname(outputFile), { recursive: true }));

/** Runs the command with valid options, then `overrides`. An undefined value omits its option. */
function runRender(overrides = {}) {
	const options = {
		'sound-id': 'pink',
		'duration-seconds': 1.5,
		'sample-rate': 16_000,
		'output-file': outputFile,
		...overrides,
	};
	const optionArguments = Object.entries(options)
		.filter(([, value]) => value !== undefined)
		.flatMap(([name, value]) => [`--${name}`, String(value)]);
	return spawnSync('npm', ['run', '-s', 'render', '--', ...optionArguments], {
		encoding: 'utf8',
	});
}

function measureErrorAgainst(options) {
	const expected = renderSound({ durationSeconds: 1.5, sampleRate: 16_000, ...options }).samples;
	const { samples } = readWavFile(outputFile);
	return findPeak(expected.map((sample, index) => sample - samples[index]));
}

describe('npm run render', () => {
	it('silently writes a mono 16-bit WAV of the requested length and rate', () => {
		expect(runRender({ 'sample-rate': 44_100 })).toMatchObject({
			status: 0,
			stdout: '',
			stderr: '',
		});

		const bytes = readFileSync(outputFile);
		expect(new WaveFile(bytes)).toMatchObject({
			chunkSize: bytes.length - 8,
			fmt: { audioFormat: 1, numChannels: 1, sampleRate: 44_100, bitsPerSample: 16 },
			data: { chunkSize: 2 * 1.5 * 44_100 },
		});
	});

	it('defaults to volume 100, tone 0, texture 0.5 and seed 1', () => {
		runRender();

		const expectedOptions = { soundId: 'pink', volume: 100, tone: 0, texture: 0.5, seed: 1 };
		expect(measureErrorAgainst(expectedOptions)).toBeLessThan(2 ** -15);
	});

	it('passes every option to the audio core', () => {
		const options = { volume: 60, tone: -0.5, texture: 1, seed: 2 ** 32 - 1 };

		runRender({ 'sound-id': 'fan', ...options });

		expect(measureErrorAgainst({ soundId: 'fan', ...options })).toBeLessThan(2 ** -15);
		expect(measureErrorAgainst({ soundId: 'fan', ...options, seed: 2 })).toBeGreaterThan(0.1);
	});

	it('begins and ends in silence', () => {
		runRender();

		const { samples } = readWavFile(outputFile);
		expect(findPeak(samples.subarray(0, 16))).toBe(0);
		expect(findPeak(samples.subarray(-16))).toBe(0);
	});

	it.each([
		[{ 'sound-id': 'rain' }, /--sound-id.*'rain'.*womb, surf/],
		[{ 'duration-seconds': 'long' }, /--duration-seconds.*a number from 0.1 to 86400/],
		[{ 'sample-rate': 16_000.5 }, /--sample-rate.*an integer from 8000 to 192000/],
		[{ volume: 101 }, /--volume.*a number from 0 to 100/],
		[{ tone: '' }, /--tone.*a number from -1 to 1/],
		[{ volum: 50 }, /unknown option '--volum'/],
		[{ 'output-file': undefined }, /required option '--output-file/],
		[
			{ 'output-file': 'missing-directory/sound.wav' },
			/Cannot write .*no such file or directory/,
		],
		[{ 'duration-seconds': 86_400, 'sample-rate': 48_000 }, /4 GiB limit/],
	])('rejects %o in one line and writes nothing', (overrides, expectedMessage) => {
		const { status, stdout, stderr } = runRender(overrides);

		expect(status).toBe(1);
		expect(stdout).toBe('');
		expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(expectedMessage)]);
		expect(existsSync(outputFile)).toBe(false);
	});
});
