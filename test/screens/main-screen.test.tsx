import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ApplicationHarness } from '../support/application-harness';
import { createEpisodes, createNight } from '../support/fixtures';
import {
	pressControl,
	renderApp,
	renderNight,
	runAction,
	triggerAccessibilityAction,
} from './render-app';

const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

async function renderDenied() {
	const harness = new ApplicationHarness();
	harness.engine.permission = 'denied';
	return renderNight(harness);
}

async function createRankedHarness() {
	const harness = new ApplicationHarness();
	await harness.repository.saveNight(
		createNight({ episodes: createEpisodes('brown', [30, 40, 50]) })
	);
	return harness;
}

test('a tap on the core starts listening', async () => {
	await renderNight();
	expectText('Listening');
});

test('a start that is still pending says so', async () => {
	const harness = new ApplicationHarness();
	harness.engine.requestMicrophonePermission = () => new Promise(() => {});
	await renderNight(harness);
	expectText('Starting');
});

test('soothing shows the rising volume', async () => {
	const harness = await renderNight();
	await runAction(() => harness.feedFrames(10, 0.9));
	expectText('Soothing');
	expectText(/37, rising to 40$/);
});

test('a status change is announced and the countdown is not', async () => {
	const harness = await renderNight();
	await runAction(() => harness.application.selectTimer(15));
	const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
	await runAction(() => harness.feedFrames(10, 0.9));
	expect(announce.mock.calls).toEqual([['Soothing']]);
});

test('"Open settings" opens the system settings', async () => {
	const harness = await renderDenied();
	await pressControl('Open settings');
	expect(harness.engine.settingsOpenCount).toBe(1);
});

test('"Play sound only" plays without listening', async () => {
	await renderDenied();
	await pressControl('Play sound only');
	expectText('Sound only');
});

test('"Play" starts a sound that is waiting for a cry', async () => {
	const harness = await renderApp();
	await runAction(() => harness.application.settings.updateSettings({ playMode: 'onCry' }));
	await pressControl('Start the night');
	expectText('Plays at the first cry');
	await pressControl('Play');
	expect(harness.engine.ramp?.targetVolume).toBe(30);
});

test('a dead microphone is shown', async () => {
	const harness = await renderNight();
	await runAction(() => harness.feedFrames(7, 0, 0));
	expectText('Can’t hear right now');
});

test('"Resume" continues a paused Night', async () => {
	const harness = await renderNight();
	await runAction(() => harness.engine.emitEvent({ type: 'interruptionBegan' }));
	expectText('Paused');
	await pressControl('Resume');
	expectText('Listening');
});

test('an interruption that timed out is explained', async () => {
	const harness = await renderNight();
	await runAction(() => harness.engine.emitEvent({ type: 'interruptionBegan' }));
	harness.clock.advanceMonotonicTime(601_000);
	await runAction(() => harness.engine.emitEvent({ type: 'interruptionEnded' }));
	expectText(/over 10 minutes/);
});

test('a muted phone is shown before the start', async () => {
	const harness = await renderApp();
	await runAction(() =>
		harness.engine.emitEvent({
			type: 'outputChanged',
			output: { systemVolume: 0, deviceName: null },
		})
	);
	expectText(/phone’s volume is too low/);
});

test('an app volume of 0 is shown before the start', async () => {
	const harness = await renderApp();
	await runAction(() => harness.application.settings.updateSettings({ volume: 0 }));
	expectText(/Too quiet to hear/);
});

test('an output that is not the phone is named', async () => {
	const harness = await renderNight();
	await runAction(() =>
		harness.engine.emitEvent({
			type: 'routeChanged',
			output: { systemVolume: 1, deviceName: 'Shelf' },
		})
	);
	expectText('Sound goes to Shelf');
});

test('a classifier failure is shown', async () => {
	const harness = new ApplicationHarness();
	harness.shouldFailClassifierLoad = true;
	await renderApp(harness);
	expectText(/Cry detection isn’t working/);
});

test('a storage failure is shown', async () => {
	const harness = new ApplicationHarness();
	harness.storage.shouldFailWrites = true;
	await renderNight(harness);
	expectText(/can’t be saved/);
});

test('auto-pick is announced before the start', async () => {
	const harness = await createRankedHarness();
	await harness.billing.purchase('lifetime');
	await renderApp(harness);
	expectText('Auto-pick will start with Brown noise');
});

test('a screen reader moves the stream and hears the badge', async () => {
	await renderApp(await createRankedHarness());
	await triggerAccessibilityAction('Sound', 'increment');
	expect(screen.getByLabelText('Sound')).toHaveAccessibilityValue({ text: 'Brown noise, best' });
});

test('a start returns the stream from a locked sound to the one that plays', async () => {
	await renderApp();
	await triggerAccessibilityAction('Sound', 'decrement');
	await triggerAccessibilityAction('Sound', 'decrement');
	expect(screen.getByLabelText('Sound')).toHaveAccessibilityValue({ text: 'Hair dryer, locked' });
	await pressControl('Start the night');
	expect(screen.getByLabelText('Sound')).toHaveAccessibilityValue({ text: 'Womb' });
});
