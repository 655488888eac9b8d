import { expect, test } from 'vitest';
import { ApplicationRig } from '../support/application-rig';
import { createEpisodes, createNight } from '../support/fixtures';

const launchRig = () => new ApplicationRig().launch();

test('a start opens the microphone and stores an active Night', async () => {
	const rig = await (await launchRig()).startNight();
	expect(rig.engine.startCalls).toEqual([{ isCaptureEnabled: true }]);
	expect(await rig.repository.loadNights()).toMatchObject([{ status: 'active' }]);
});

test('a double tap starts once', async () => {
	const rig = await launchRig();
	await Promise.all([rig.startNight(), rig.startNight()]);
	expect(rig.engine.startCalls).toHaveLength(1);
});

test('a denied microphone starts nothing', async () => {
	const rig = await launchRig();
	rig.engine.permission = 'denied';
	await rig.startNight();
	expect(rig.state).toMatchObject({ startStatus: 'microphoneDenied', nights: [] });
	expect(rig.engine.isRunning).toBe(false);
});

test('returning with the permission granted is ready, and starts nothing unasked', async () => {
	const rig = await launchRig();
	rig.engine.permission = 'denied';
	await rig.startNight();
	rig.engine.permission = 'granted';
	await rig.application.handleForeground();
	expect([rig.state.startStatus, rig.engine.isRunning]).toEqual(['ready', false]);
});

test('sound-only mode leaves the microphone closed and stores nothing', async () => {
	const rig = await launchRig();
	await rig.application.start.startSoundOnly();
	await rig.stopNight();
	expect(rig.engine.startCalls).toEqual([{ isCaptureEnabled: false }]);
	expect(await rig.repository.loadNights()).toEqual([]);
});

test('an engine that cannot start is reported and creates no Night', async () => {
	const rig = await launchRig();
	rig.engine.isAudioTaken = true;
	await rig.startNight();
	expect(rig.state).toMatchObject({ startStatus: 'engineFailed', nights: [] });
});

test('without a classifier the sound plays and no Night is logged', async () => {
	const rig = new ApplicationRig();
	rig.shouldFailClassifierLoad = true;
	await (await rig.launch()).startNight();
	expect(rig.engine.ramp?.targetVolume).toBe(30);
	expect(rig.state).toMatchObject({ hasClassifierFailed: true, nights: [] });
});

test('a classifier that failed to load is loaded again at the next start', async () => {
	const rig = new ApplicationRig();
	rig.shouldFailClassifierLoad = true;
	await rig.launch();
	rig.shouldFailClassifierLoad = false;
	await rig.startNight();
	expect(rig.state).toMatchObject({ hasClassifierFailed: false, nights: [{ status: 'active' }] });
});

test('auto-pick starts with the top-ranked sound', async () => {
	const rig = new ApplicationRig();
	await rig.repository.saveNight(createNight({ episodes: createEpisodes('surf', [30, 40, 50]) }));
	await rig.billing.purchase('lifetime');
	await (await rig.launch()).startNight();
	expect(rig.engine.sound?.soundId).toBe('surf');
});
