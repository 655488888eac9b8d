import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ApplicationRig } from '../support/application-rig';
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
	const rig = new ApplicationRig();
	rig.engine.permission = 'denied';
	return renderNight(rig);
}

async function createRankedRig() {
	const rig = new ApplicationRig();
	await rig.repository.saveNight(
		createNight({ episodes: createEpisodes('brown', [30, 40, 50]) })
	);
	return rig;
}

test('a tap on the core starts listening', async () => {
	await renderNight();
	expectText('Listening');
});

test('a start that is still pending says so', async () => {
	const rig = new ApplicationRig();
	rig.engine.requestMicrophonePermission = () => new Promise(() => {});
	await renderNight(rig);
	expectText('Starting');
});

test('soothing shows the rising volume', async () => {
	const rig = await renderNight();
	await runAction(() => rig.feedFrames(10, 0.9));
	expectText('Soothing');
	expectText(/37, rising to 40$/);
});

test('a status change is announced and the countdown is not', async () => {
	const rig = await renderNight();
	await runAction(() => rig.application.selectTimer(15));
	const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
	await runAction(() => rig.feedFrames(10, 0.9));
	expect(announce.mock.calls).toEqual([['Soothing']]);
});

test('"Open settings" opens the system settings', async () => {
	const rig = await renderDenied();
	await pressControl('Open settings');
	expect(rig.engine.settingsOpenCount).toBe(1);
});

test('"Play sound only" plays without listening', async () => {
	await renderDenied();
	await pressControl('Play sound only');
	expectText('Sound only');
});

test('"Play" starts a sound that is waiting for a cry', async () => {
	const rig = await renderApp();
	await runAction(() => rig.application.settings.updateSettings({ playMode: 'onCry' }));
	await pressControl('Start the night');
	expectText('Plays at the first cry');
	await pressControl('Play');
	expect(rig.engine.ramp?.targetVolume).toBe(30);
});

test('a dead microphone is shown', async () => {
	const rig = await renderNight();
	await runAction(() => rig.feedFrames(7, 0, 0));
	expectText('Can’t hear right now');
});

test('"Resume" continues a paused Night', async () => {
	const rig = await renderNight();
	await runAction(() => rig.engine.emitEvent({ type: 'interruptionBegan' }));
	expectText('Paused');
	await pressControl('Resume');
	expectText('Listening');
});

test('an interruption that timed out is explained', async () => {
	const rig = await renderNight();
	await runAction(() => rig.engine.emitEvent({ type: 'interruptionBegan' }));
	rig.clock.advanceMonotonicTime(601_000);
	await runAction(() => rig.engine.emitEvent({ type: 'interruptionEnded' }));
	expectText(/over 10 minutes/);
});

test('a muted phone is shown before the start', async () => {
	const rig = await renderApp();
	await runAction(() =>
		rig.engine.emitEvent({
			type: 'outputChanged',
			output: { systemVolume: 0, deviceName: null },
		})
	);
	expectText(/phone’s volume is too low/);
});

test('an app volume of 0 is shown before the start', async () => {
	const rig = await renderApp();
	await runAction(() => rig.application.settings.updateSettings({ volume: 0 }));
	expectText(/Too quiet to hear/);
});

test('an output that is not the phone is named', async () => {
	const rig = await renderNight();
	await runAction(() =>
		rig.engine.emitEvent({
			type: 'routeChanged',
			output: { systemVolume: 1, deviceName: 'Shelf' },
		})
	);
	expectText('Sound goes to Shelf');
});

test('a classifier failure is shown', async () => {
	const rig = new ApplicationRig();
	rig.shouldFailClassifierLoad = true;
	await renderApp(rig);
	expectText(/Cry detection isn’t working/);
});

test('a storage failure is shown', async () => {
	const rig = new ApplicationRig();
	rig.storage.shouldFailWrites = true;
	await renderNight(rig);
	expectText(/can’t be saved/);
});

test('auto-pick is announced before the start', async () => {
	const rig = await createRankedRig();
	await rig.billing.purchase('lifetime');
	await renderApp(rig);
	expectText('Auto-pick will start with Brown noise');
});

test('a screen reader moves the stream and hears the badge', async () => {
	await renderApp(await createRankedRig());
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
