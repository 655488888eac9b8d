import { describe, expect, it } from 'vitest';
import { measureLimiterActivity, SHAPING_GRID } from '../../scripts/lib/playback-measurements';
import { measureLevels } from '../../scripts/lib/sound-analysis';
import { renderSound } from '../../scripts/lib/sound-renderer';
import { SOUND_IDS } from '../../src/domain/sound';

describe.each([16_000, 48_000])('the default shaping at %i Hz', (sampleRate) => {
	const levels = Object.fromEntries(
		SOUND_IDS.map((soundId) => [
			soundId,
			measureLevels(renderSound({ soundId, sampleRate, durationSeconds: 60 })),
		])
	);

	it('keeps the five broadband sounds within 2 dB on a phone speaker', () => {
		const phoneLevels = ['pink', 'brown', 'surf', 'fan', 'dryer'].map((id) => levels[id].phone);

		expect(Math.max(...phoneLevels) - Math.min(...phoneLevels)).toBeLessThan(2);
	});

	it.each(['womb', 'heartbeat'])('keeps %s within 6 dB of pink on a phone speaker', (soundId) => {
		expect(Math.abs(levels.pink.phone - levels[soundId].phone)).toBeLessThan(6);
	});

	it('plays pink at -21 dBFS RMS or more', () => {
		expect(levels.pink.rms).toBeGreaterThan(-21);
	});
});

describe.each(SOUND_IDS)('%s with any shaping', (soundId) => {
	const options = { soundId, durationSeconds: 15 };
	const levels = SHAPING_GRID.map((shaping) =>
		measureLevels(renderSound({ ...options, ...shaping }))
	);

	it('stays within 3 dB of its default level on a phone speaker', () => {
		const defaultLevel = measureLevels(renderSound(options)).phone;

		expect(Math.max(...levels.map(({ phone }) => Math.abs(phone - defaultLevel)))).toBeLessThan(
			3
		);
	});

	it('is at most 6 dB(A) above pink on a full-range speaker', () => {
		const pink = measureLevels(renderSound({ soundId: 'pink', durationSeconds: 2 }));

		expect(Math.max(...levels.map(({ aWeighted }) => aWeighted))).toBeLessThan(
			pink.aWeighted + 6
		);
	});

	it('peaks below -1 dBFS', () => {
		expect(Math.max(...levels.map(({ peak }) => peak))).toBeLessThan(-1);
	});
});

describe('the limiter, on the sound with the highest peaks', () => {
	const options = { soundId: 'brown', tone: -1, texture: 1, durationSeconds: 60 };

	it('acts on less than 1% of the samples, by less than 3 dB', () => {
		const { activeFraction, maxReductionDb } = measureLimiterActivity(options);

		expect(activeFraction).toBeGreaterThan(0);
		expect(activeFraction).toBeLessThan(0.01);
		expect(maxReductionDb).toBeLessThan(3);
	});

	it('holds the peaks below -1 dBFS', () => {
		expect(measureLevels(renderSound(options)).peak).toBeLessThan(-1);
	});

	it('moves its gain gradually instead of clipping', () => {
		const [loud, quiet] = [100, 25].map(
			(volume) => renderSound({ ...options, volume }).samples
		);
		const gains = loud.map((sample, index) => sample / (8 * quiet[index]));

		// A zero sample has a gain of NaN, which fails the comparison.
		const hasGainStep = gains.some((gain, index) => Math.abs(gain - gains[index - 1]) > 0.003);

		expect(hasGainStep).toBe(false);
	});
});
