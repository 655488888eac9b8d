import { expect, test } from 'vitest';
import { ApplicationHarness } from '../support/application-harness';
import { createEpisodes, createNight } from '../support/fixtures';

const launchHarness = () => new ApplicationHarness().launch();

test('a start opens the microphone and stores an active Night', async () => {
	const harness = await (await launchHarness()).startNight();
	expect(harness.engine.startCalls).toEqual([{ isCaptureEnabled: true }]);
	expect(await harness.repository.loadNights()).toMatchObject([{ status: 'active' }]);
});

test('a double tap starts once', async () => {
	const harness = await launchHarness();
	await Promise.all([harness.startNight(), harness.startNight()]);
	expect(harness.engine.startCalls).toHaveLength(1);
});

test('a denied microphone starts nothing', async () => {
	const harness = await launchHarness();
	harness.engine.permission = 'denied';
	await harness.startNight();
	expect(harness.state).toMatchObject({ startStatus: 'microphoneDenied', nights: [] });
	expect(harness.engine.isRunning).toBe(false);
});

test('returning with the permission granted is ready, and starts nothing unasked', async () => {
	const harness = await launchHarness();
	harness.engine.permission = 'denied';
	await harness.startNight();
	harness.engine.permission = 'granted';
	await harness.application.handleForeground();
	expect([harness.state.startStatus, harness.engine.isRunning]).toEqual(['ready', false]);
});

test('sound-only mode leaves the microphone closed and stores nothing', async () => {
	const harness = await launchHarness();
	await harness.application.start.startSoundOnly();
	await harness.stopNight();
	expect(harness.engine.startCalls).toEqual([{ isCaptureEnabled: false }]);
	expect(await harness.repository.loadNights()).toEqual([]);
});

test('an engine that cannot start is reported and creates no Night', async () => {
	const harness = await launchHarness();
	harness.engine.isAudioTaken = true;
	await harness.startNight();
	expect(harness.state).toMatchObject({ startStatus: 'engineFailed', nights: [] });
});

test('without a classifier the sound plays and no Night is logged', async () => {
	const harness = new ApplicationHarness();
	harness.shouldFailClassifierLoad = true;
	await (await harness.launch()).startNight();
	expect(harness.engine.ramp?.targetVolume).toBe(30);
	expect(harness.state).toMatchObject({ hasClassifierFailed: true, nights: [] });
});

test('a classifier that failed to load is loaded again at the next start', async () => {
	const harness = new ApplicationHarness();
	harness.shouldFailClassifierLoad = true;
	await harness.launch();
	harness.shouldFailClassifierLoad = false;
	await harness.startNight();
	expect(harness.state).toMatchObject({
		hasClassifierFailed: false,
		nights: [{ status: 'active' }],
	});
});

test('auto-pick starts with the top-ranked sound', async () => {
	const harness = new ApplicationHarness();
	await harness.repository.saveNight(
		createNight({ episodes: createEpisodes('surf', [30, 40, 50]) })
	);
	await harness.billing.purchase('lifetime');
	await (await harness.launch()).startNight();
	expect(harness.engine.sound?.soundId).toBe('surf');
});
