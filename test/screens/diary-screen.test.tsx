import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { Night } from '../../src/domain/night';
import { ApplicationHarness } from '../support/application-harness';
import { createNight } from '../support/fixtures';
import { pressControl, renderApp } from './render-app';

async function renderDiary(nights: Night[] = []) {
	const harness = new ApplicationHarness();
	await Promise.all(nights.map((night) => harness.repository.saveNight(night)));
	await renderApp(harness);
	await pressControl('Diary & settings');
	return harness;
}

test('an empty diary says what will appear', async () => {
	await renderDiary();
	expect(screen.getByText('Your first night will appear here.')).toBeOnTheScreen();
});

test('the free tier lists three nights', async () => {
	await renderDiary(['a', 'b', 'c', 'd', 'e'].map((id) => createNight({ id })));
	expect(screen.getAllByText('no cries')).toHaveLength(3);
});

test('a Night that began after midnight has the evening’s date, in its own time zone', async () => {
	const startedAt = { epochMs: Date.parse('2027-01-09T20:00:00Z'), utcOffsetMinutes: 330 };
	await renderDiary([createNight({ startedAt })]);
	expect(screen.getByText('Saturday, Jan 9')).toBeOnTheScreen();
	expect(screen.getByText(/^0?1:30/)).toBeOnTheScreen();
});

test.each([
	['High', { sensitivity: 'high' }],
	['Only on crying', { playMode: 'onCry' }],
])('choosing "%s" is stored', async (label, expected) => {
	const harness = await renderDiary();
	await pressControl('Settings', 'tab');
	await pressControl(label, 'radio');
	expect(await harness.repository.loadSettings()).toMatchObject(expected);
});
