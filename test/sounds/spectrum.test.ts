import { describe, expect, it } from 'vitest';
import { computeMeanSpectrum } from '../../scripts/lib/power-spectrum';
import {
	computeMean,
	measureSlopeError,
	measureSpectrumDifference,
	SLOPE_ORDERS,
} from '../../scripts/lib/sound-analysis';
import { renderSound } from '../../scripts/lib/sound-renderer';
import { SOUND_IDS } from '../../src/domain/sound';
import { measureBrightness, measureRepetition, measureToneProminence } from './signal-statistics';

function renderSpectrum(options) {
	return computeMeanSpectrum(renderSound({ durationSeconds: 10, ...options }));
}

describe.each(['pink', 'brown'])('%s', (soundId) => {
	it.each([
		{ sampleRate: 16_000, texture: 0.5 },
		{ sampleRate: 44_100, texture: 0.5 },
		{ sampleRate: 48_000, texture: 0 },
		{ sampleRate: 48_000, texture: 1 },
	])('is within 1 dB of its slope at $sampleRate Hz and texture $texture', (options) => {
		const audio = renderSound({ soundId, durationSeconds: 30, ...options });

		expect(measureSlopeError(audio, SLOPE_ORDERS[soundId])).toBeLessThan(1);
	});
});

describe.each(SOUND_IDS)('%s', (soundId) => {
	it('has the spectrum of 48 kHz at 16 and 44.1 kHz', () => {
		const [reference, ...others] = [48_000, 16_000, 44_100].map((sampleRate) =>
			renderSound({ soundId, sampleRate, durationSeconds: 20 })
		);

		for (const audio of others) {
			expect(measureSpectrumDifference(audio, reference)).toBeLessThan(1.5);
		}
	});

	it('grows brighter from tone -1 through 0 to 1', () => {
		const [dark, neutral, bright] = [-1, 0, 1].map((tone) =>
			measureBrightness(renderSpectrum({ soundId, tone, sampleRate: 16_000 }), 500)
		);

		expect(neutral - dark).toBeGreaterThan(1);
		expect(bright - neutral).toBeGreaterThan(1);
	});

	it('has no DC offset', () => {
		const { samples } = renderSound({ soundId, durationSeconds: 10, sampleRate: 16_000 });

		expect(Math.abs(computeMean(samples))).toBeLessThan(1e-4);
	});

	it('repeats no stretch', () => {
		const audio = renderSound({ soundId, durationSeconds: 32, sampleRate: 16_000 });

		expect(measureRepetition(audio)).toBeLessThan(0.1);
	});
});

describe('machine tones', () => {
	it.each([
		{ soundId: 'fan', fundamentalHz: 112 },
		{ soundId: 'dryer', fundamentalHz: 205 },
	])('$soundId has five harmonics of $fundamentalHz Hz', ({ soundId, fundamentalHz }) => {
		const spectrum = renderSpectrum({ soundId });

		for (const harmonic of [1, 2, 3, 4, 5]) {
			expect(measureToneProminence(spectrum, harmonic * fundamentalHz)).toBeGreaterThan(2);
		}
	});

	it.each([0, 1])('the dryer is less shrill than pink noise at tone %i', (tone) => {
		const [dryer, pink] = ['dryer', 'pink'].map((soundId) =>
			measureBrightness(renderSpectrum({ soundId, tone }), 5000)
		);

		expect(dryer).toBeLessThan(pink - 3);
	});
});
