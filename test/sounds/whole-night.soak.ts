import { execFile, execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import which from 'which';
import { listSourceFiles } from '../../dev/audio-core/build-inputs';
import { SOURCE_DIRECTORY } from '../../dev/audio-core/build-paths';
import {
	findPeak,
	measureLevels,
	measureSpectrumDifference,
} from '../../scripts/lib/sound-analysis';
import { renderSamples, startSound } from '../../scripts/lib/sound-renderer';
import { SOUND_IDS } from '../../src/domain/sound';

const SAMPLE_RATE = 48_000;
const MINUTE_COUNT = 12 * 60;

/**
 * Returns the bits of four samples from each index whose own sample ends in 16 zero bits. The
 * indices depend on the content alone, so a stretch that recurs at any offset recurs here.
 */
function listFingerprints(samples) {
	const bits = new Uint32Array(samples.buffer);
	const fingerprints = [];
	for (let index = 0; index < bits.length - 4; index++) {
		if ((bits[index] & 0xffff) === 0 && samples[index] !== 0) {
			fingerprints.push(bits.subarray(index, index + 4).join());
		}
	}
	return fingerprints;
}

describe.each(SOUND_IDS)('twelve hours of %s', (soundId) => {
	const fingerprints = [];
	let peak = 0;
	let firstMinute;
	let lastMinute;

	beforeAll(async () => {
		const core = startSound({ soundId, sampleRate: SAMPLE_RATE });
		for (let minute = 0; minute < MINUTE_COUNT; minute++) {
			const samples = renderSamples(core, 60 * SAMPLE_RATE);
			lastMinute = { samples, sampleRate: SAMPLE_RATE };
			firstMinute ??= lastMinute;
			peak = Math.max(peak, findPeak(samples));
			fingerprints.push(...listFingerprints(samples));
			// Lets the worker answer the test runner.
			await setImmediate();
		}
	});

	it('hold no NaN and no peak above -1 dBFS', () => {
		expect(20 * Math.log10(peak)).toBeLessThan(-1);
	});

	it('repeat no stretch', () => {
		expect(fingerprints.length).toBeGreaterThan(10_000);
		expect(new Set(fingerprints).size).toBe(fingerprints.length);
	});

	it('end at the level and spectrum of the first minute', () => {
		const levelChange = measureLevels(lastMinute).rms - measureLevels(firstMinute).rms;
		const bandChange = measureSpectrumDifference(lastMinute, firstMinute);
		console.log(
			`${soundId}: level ${levelChange.toFixed(2)} dB, band ${bandChange.toFixed(2)} dB`
		);

		expect(Math.abs(levelChange)).toBeLessThan(1);
		expect(bandChange).toBeLessThan(1.5);
	});
});

// WebAssembly has no floating-point status flags, so this runs natively.
describe.skipIf(!which.sync('clang++', { nothrow: true }))('twelve hours, built natively', () => {
	let directory;

	beforeAll(() => {
		directory = mkdtempSync(path.join(tmpdir(), 'hushling-soak-'));
		const sources = listSourceFiles().filter((file) =>
			/^(playback|sounds)\/.*\.cpp$/.test(file)
		);
		const program = path.join(__dirname, 'check_underflow.cpp');
		execFileSync(
			'clang++',
			['-std=c++20', '-O2', '-I.', program, ...sources, '-o', path.join(directory, 'check')],
			{ cwd: SOURCE_DIRECTORY }
		);
	});

	afterAll(() => rmSync(directory, { recursive: true }));

	it.each(SOUND_IDS)('%s never computes a denormal number', async (soundId) => {
		const { stdout } = await promisify(execFile)(path.join(directory, 'check'), [
			String(SOUND_IDS.indexOf(soundId)),
		]);

		expect(stdout).toBe('underflow=0 invalid=0\n');
	});
});
