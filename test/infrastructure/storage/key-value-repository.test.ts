import { expect, test } from 'vitest';
import { MemoryStorage } from '../../../dev/memory-storage';
import { FREE_ENTITLEMENT } from '../../../src/domain/entitlement';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createKeyValueRepository } from '../../../src/infrastructure/storage/key-value-repository';
import { createEpisode, createNight } from '../../support/fixtures';
import version1Items from './version-1.json';

function createRepository(items: Record<string, string> = {}) {
	const storage = new MemoryStorage();
	Object.entries(items).forEach(([key, value]) => storage.items.set(key, value));
	return { storage, repository: createKeyValueRepository(storage) };
}

function loadSettings(stored: object) {
	return createRepository({
		'hushling:v1:settings': JSON.stringify(stored),
	}).repository.loadSettings();
}

test('a fresh install has the default settings', async () => {
	expect(await createRepository().repository.loadSettings()).toEqual(DEFAULT_SETTINGS);
});

test('out-of-range settings are clamped', async () => {
	expect(
		await loadSettings({ volume: 140, boost: -5, shaping: { fan: { tone: -3, texture: 2 } } })
	).toMatchObject({
		volume: 100,
		boost: 0,
		shaping: { fan: { tone: -1, texture: 1 } },
	});
});

test('an invalid setting takes its default and leaves the others', async () => {
	expect(await loadSettings({ timerMinutes: 20, volume: 55 })).toMatchObject({
		timerMinutes: null,
		volume: 55,
	});
});

test('unparseable settings are copied before a save replaces them', async () => {
	const { repository, storage } = createRepository({ 'hushling:v1:settings': '{"volume":5' });
	await repository.saveSettings(await repository.loadSettings());
	expect(storage.items.get('hushling:v1:invalid-settings')).toBe('{"volume":5');
});

test('an invalid entitlement reads as free', async () => {
	const { repository } = createRepository({ 'hushling:v1:entitlement': '{"tier":"plus"}' });
	expect(await repository.loadEntitlement()).toEqual(FREE_ENTITLEMENT);
});

test.each([
	['truncated JSON', '{"id":"bro'],
	['null', 'null'],
	['an unknown sound', JSON.stringify({ ...createNight(), startSoundId: 'rain' })],
	[
		'an invalid episode',
		JSON.stringify(createNight({ episodes: [createEpisode({ peakVolume: 900 })] })),
	],
])('a Night holding %s costs only itself and stays in storage', async (_, json) => {
	const { repository, storage } = createRepository({ 'hushling:v1:night:broken': json });
	await repository.saveNight(createNight());
	expect(await repository.loadNights()).toEqual([createNight()]);
	expect(storage.items.get('hushling:v1:night:broken')).toBe(json);
});

test('keys of another format version are not read', async () => {
	const { repository } = createRepository({
		'hushling:v2:night:stored': JSON.stringify(createNight()),
	});
	expect(await repository.loadNights()).toEqual([]);
});

test('format version 1 opens whole', async () => {
	const { repository } = createRepository(
		Object.fromEntries(
			Object.entries(version1Items).map(([key, value]) => [key, JSON.stringify(value)])
		)
	);
	expect({
		'hushling:v1:settings': await repository.loadSettings(),
		'hushling:v1:entitlement': await repository.loadEntitlement(),
		'hushling:v1:night:stored': (await repository.loadNights())[0],
		'hushling:v1:heartbeat:stored': await repository.loadHeartbeat('stored'),
	}).toEqual(version1Items);
});
