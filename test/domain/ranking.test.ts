import { describe, expect, test } from 'vitest';
import type { CryEpisode } from '../../src/domain/night';
import { pickStartSound, rankSounds } from '../../src/domain/ranking';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createEpisode, createEpisodes, createNight } from '../support/fixtures';

const rankEpisodes = (...groups: CryEpisode[][]) =>
	rankSounds(groups.map((episodes) => createNight({ episodes })));

describe('rankSounds', () => {
	test('sorts by median calm time', () => {
		expect(
			rankEpisodes(
				createEpisodes('brown', [60, 90, 120]),
				createEpisodes('surf', [30, 200, 40])
			)
		).toEqual([
			{ soundId: 'surf', episodeCount: 3, medianCalmSeconds: 40 },
			{ soundId: 'brown', episodeCount: 3, medianCalmSeconds: 90 },
		]);
	});

	test('rounds the mean of the middle pair for an even count', () => {
		expect(rankEpisodes(createEpisodes('pink', [20, 30, 35, 100]))[0].medianCalmSeconds).toBe(
			33
		);
	});

	test('needs three episodes', () => {
		expect(rankEpisodes(createEpisodes('pink', [30, 30]))).toEqual([]);
	});

	test.each([
		['a stopped episode', { userStopped: true }],
		['an unknown outcome', { calmedAt: null, calmSeconds: null }],
	])('does not count %s', (_, changes) => {
		expect(rankEpisodes(createEpisodes('pink', [30, 30]), [createEpisode(changes)])).toEqual(
			[]
		);
	});

	test('gives a tie to the sound with more episodes', () => {
		const ranking = rankEpisodes(
			createEpisodes('womb', [30, 30, 30]),
			createEpisodes('fan', [30, 30, 30, 30])
		);
		expect(ranking[0].soundId).toBe('fan');
	});

	test('resolves a full tie in SoundId order', () => {
		const ranking = rankEpisodes(
			createEpisodes('pink', [30, 30, 30]),
			createEpisodes('surf', [30, 30, 30])
		);
		expect(ranking[0].soundId).toBe('surf');
	});
});

describe('pickStartSound', () => {
	const ranking = rankEpisodes(createEpisodes('brown', [30, 30, 30]));

	test('picks the top-ranked sound with Plus', () => {
		expect(pickStartSound(DEFAULT_SETTINGS, 'plus', ranking)).toBe('brown');
	});

	test('keeps the current sound on the free tier', () => {
		expect(pickStartSound(DEFAULT_SETTINGS, 'free', ranking)).toBe('pink');
	});

	test('keeps the current sound with auto-pick off', () => {
		expect(pickStartSound({ ...DEFAULT_SETTINGS, autoPick: false }, 'plus', ranking)).toBe(
			'pink'
		);
	});

	test('keeps the current sound when nothing is ranked', () => {
		expect(pickStartSound(DEFAULT_SETTINGS, 'plus', [])).toBe('pink');
	});
});
