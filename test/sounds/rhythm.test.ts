import { describe, expect, it } from 'vitest';
import { computeMeanSpectrum } from '../../scripts/lib/power-spectrum';
import { renderSound } from '../../scripts/lib/sound-renderer';
import {
	findRhythm,
	listOnsetIntervals,
	measureBrightness,
	measureEnvelopeRange,
} from './signal-statistics';

function renderExcerpt(options) {
	return renderSound({ durationSeconds: 30, sampleRate: 16_000, ...options });
}

describe.each([16_000, 44_100, 48_000])('on a phone speaker at %i Hz', (sampleRate) => {
	it('the womb pulses about 70 times a minute', () => {
		const rhythm = findRhythm(renderExcerpt({ soundId: 'womb', sampleRate }), 0.5, 1.3);

		expect(Math.abs(60 / rhythm.lagSeconds - 70)).toBeLessThan(3);
		expect(rhythm.correlation).toBeGreaterThan(0.5);
	});

	it('the heartbeat is a lub and a dub 0.3 s later, about 66 times a minute', () => {
		const audio = renderExcerpt({ soundId: 'heartbeat', sampleRate });
		const beat = findRhythm(audio, 0.7, 1.3);
		const dub = findRhythm(audio, 0.15, 0.45);

		expect(Math.abs(60 / beat.lagSeconds - 66)).toBeLessThan(3);
		expect(beat.correlation).toBeGreaterThan(0.5);
		expect(dub.lagSeconds).toBeCloseTo(0.3, 1);
		expect(dub.correlation).toBeGreaterThan(0.15);
	});
});

describe('the heart', () => {
	it.each([
		{ soundId: 'womb', minRangeDb: 10 },
		{ soundId: 'heartbeat', minRangeDb: 15 },
	])('$soundId beats by $minRangeDb dB or more on a phone speaker', ({ soundId, minRangeDb }) => {
		expect(measureEnvelopeRange(renderExcerpt({ soundId }), 0.02)).toBeGreaterThan(minRangeDb);
	});

	it('drifts from a metronome, so that distant beats match less than neighbours', () => {
		const audio = renderExcerpt({ soundId: 'heartbeat', durationSeconds: 120 });
		const nextBeat = findRhythm(audio, 0.7, 1.3);
		const tenthBeat = findRhythm(audio, 8.7, 9.5);

		expect(tenthBeat.correlation).toBeLessThan(0.8 * nextBeat.correlation);
	});
});

describe('surf', () => {
	const intervals = listOnsetIntervals(
		renderExcerpt({ soundId: 'surf', durationSeconds: 300 }),
		0.1
	);

	it('breaks every 6 to 14 s', () => {
		expect(Math.min(...intervals)).toBeGreaterThan(6);
		expect(Math.max(...intervals)).toBeLessThan(14);
	});

	it('has waves of many lengths', () => {
		expect(new Set(intervals.map(Math.round)).size).toBeGreaterThanOrEqual(6);
	});
});

describe('texture', () => {
	function renderBothTextures(soundId) {
		return [0, 1].map((texture) => renderExcerpt({ soundId, texture }));
	}

	it.each([
		{ soundId: 'pink', effect: 'grain', hopSeconds: 0.004 },
		{ soundId: 'brown', effect: 'swells', hopSeconds: 0.3 },
		{ soundId: 'womb', effect: 'a deeper pulse', hopSeconds: 0.04 },
		{ soundId: 'fan', effect: 'flutter', hopSeconds: 0.01 },
		{ soundId: 'dryer', effect: 'turbulence', hopSeconds: 0.02 },
	])('gives $soundId $effect', ({ soundId, hopSeconds }) => {
		const [smooth, textured] = renderBothTextures(soundId).map((audio) =>
			measureEnvelopeRange(audio, hopSeconds)
		);

		expect(textured - smooth).toBeGreaterThan(2);
	});

	it('gives surf more foam', () => {
		const [smooth, textured] = renderBothTextures('surf').map((audio) =>
			measureBrightness(computeMeanSpectrum(audio), 2000)
		);

		expect(textured - smooth).toBeGreaterThan(3);
	});

	it('gives the heartbeat more body', () => {
		const [smooth, textured] = renderBothTextures('heartbeat').map((audio) =>
			measureBrightness(computeMeanSpectrum(audio), 150)
		);

		expect(smooth - textured).toBeGreaterThan(3);
	});
});
