import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, test } from 'vitest';
import { applyGain } from '../../dev/room/levels';
import { RoomSimulator } from '../../dev/room/room-simulator';
import { synthesizeCry } from '../../dev/room/synthesized-cry';
import { renderSound } from '../../scripts/lib/sound-renderer';
import { writeWavFile } from '../../scripts/lib/wav-file';

const directory = mkdtempSync(path.join(tmpdir(), 'hushling-classify-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runClassify(...options) {
	return promisify(execFile)('npm', ['run', '-s', 'classify', '--', ...options]);
}

function writeAudio(fileName, samples, sampleRate) {
	const file = path.join(directory, fileName);
	writeWavFile(file, { samples, sampleRate });
	return file;
}

function writeText(fileName, text) {
	const file = path.join(directory, fileName);
	writeFileSync(file, text);
	return file;
}

describe.concurrent('npm run classify', () => {
	test('prints only JSON, with a probability per whole second and the episode', async () => {
		const samples = new Float32Array(32.7 * 44_100);
		samples.set(synthesizeCry({ durationSeconds: 10, sampleRate: 44_100, seed: 1 }));

		const { stdout, stderr } = await runClassify(
			'--microphone-file',
			writeAudio('cry.wav', samples, 44_100)
		);

		expect(stderr).toBe('');
		expect(JSON.parse(stdout)).toEqual({
			probabilities: Array(32).fill(expect.any(Number)),
			episodes: [{ detectedAtSeconds: 3, calmedAtSeconds: 30 }],
		});
	});

	test('hears a cry 20 dB below the sound in --playback-file', async () => {
		const sampleRate = 16_000;
		const playback = renderSound({ soundId: 'pink', sampleRate, durationSeconds: 14 }).samples;
		const roomAudio = new Float32Array(playback.length);
		roomAudio.set(
			applyGain(synthesizeCry({ durationSeconds: 8, sampleRate, seed: 1 }), 0.07),
			6 * sampleRate
		);
		const microphone = new RoomSimulator({ sampleRate, seed: 1 }).processBlock(
			playback,
			roomAudio
		);

		const { stdout } = await runClassify(
			...['--microphone-file', writeAudio('masked.wav', microphone, sampleRate)],
			...['--playback-file', writeAudio('playback.wav', playback, sampleRate)],
			...['--sensitivity', 'low']
		);

		expect(JSON.parse(stdout).episodes).toEqual([
			{ detectedAtSeconds: 9, calmedAtSeconds: null },
		]);
	});

	const silentFile = writeAudio('silence.wav', new Float32Array(16_000), 16_000);

	test.each([
		['no --microphone-file', [], '--microphone-file'],
		[
			'a missing file',
			['--microphone-file', path.join(directory, 'missing.wav')],
			'missing.wav',
		],
		['an empty file', ['--microphone-file', writeText('empty.wav', '')], 'is empty'],
		[
			'a text file',
			['--microphone-file', writeText('text.wav', 'no audio')],
			'not a valid WAV',
		],
		[
			'an unusable rate',
			['--microphone-file', writeAudio('slow.wav', new Float32Array(10), 100)],
			'received 100',
		],
		[
			'a missing playback file',
			[
				'--microphone-file',
				silentFile,
				'--playback-file',
				path.join(directory, 'absent.wav'),
			],
			'absent.wav',
		],
		[
			'an unknown sensitivity',
			['--microphone-file', silentFile, '--sensitivity', 'loud'],
			'low, normal, high',
		],
	])('%s gets one line and a non-zero exit', async (_, options, expectedText) => {
		const { code, stdout, stderr } = await runClassify(...options).catch((error) => error);

		expect(code).toBe(1);
		expect(stdout).toBe('');
		expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
	});
});
