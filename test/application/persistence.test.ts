import { expect, test } from 'vitest';
import {
	ApplicationHarness,
	flushPromises,
	startHarnessNight,
} from '../support/application-harness';
import { createNight } from '../support/fixtures';

/** A new process on the same storage, without a stop in the old one. */
const relaunchHarness = (harness: ApplicationHarness) =>
	new ApplicationHarness(harness.storage).launch();

test('an ended Night leaves exactly one key for itself', async () => {
	const harness = await startHarnessNight();
	await harness.feedFrames(70, 0.9);
	await harness.stopNight();
	expect([...harness.storage.items.keys()].filter((key) => key.includes('night-1'))).toEqual([
		'hushling:v1:night:night-1',
	]);
});

test('a killed Night is interrupted at its last heartbeat', async () => {
	const harness = await startHarnessNight();
	await harness.feedFrames(150, 0);
	const [night] = await (await relaunchHarness(harness)).repository.loadNights();
	expect(night.status).toBe('interrupted');
	expect(night.endedAt!.epochMs - night.startedAt.epochMs).toBe(120_000);
});

test('a Night killed mid-cry keeps that episode, with an unknown outcome', async () => {
	const harness = await startHarnessNight();
	await harness.feedFrames(10, 0.9);
	const [night] = (await relaunchHarness(harness)).state.nights;
	expect(night.episodes).toMatchObject([{ calmedAt: null, userStopped: false }]);
	expect(night.endedAt).toEqual(night.episodes[0].detectedAt);
});

test('recovery never touches the running Night', async () => {
	const harness = await startHarnessNight();
	await harness.application.diary.loadDiary();
	await flushPromises();
	expect(await harness.repository.loadNights()).toMatchObject([{ status: 'active' }]);
});

test('a Night started before the diary has loaded joins the stored ones', async () => {
	const harness = new ApplicationHarness();
	await harness.repository.saveNight(
		createNight({ startedAt: { epochMs: 1, utcOffsetMinutes: 0 } })
	);
	await Promise.all([harness.startNight(), harness.launch()]);
	expect(harness.state.nights.map(({ status }) => status)).toEqual(['active', 'ended']);
});

test('full storage is reported and does not stop the response to a cry', async () => {
	const harness = await startHarnessNight();
	harness.storage.shouldFailWrites = true;
	await harness.feedFrames(5, 0.9);
	expect([harness.state.hasWriteFailed, harness.engine.ramp?.targetVolume]).toEqual([true, 40]);
});

test('a failed write is repeated with the next heartbeat', async () => {
	const harness = await startHarnessNight();
	harness.storage.shouldFailWrites = true;
	await harness.feedFrames(5, 0.9);
	await harness.feedFrames(25, 0);
	harness.storage.shouldFailWrites = false;
	await harness.feedFrames(30, 0);
	expect(await harness.repository.loadNights()).toMatchObject([
		{ episodes: [{ calmSeconds: 22 }] },
	]);
	expect(harness.state.hasWriteFailed).toBe(false);
});

test('unreadable storage still plays', async () => {
	const harness = new ApplicationHarness();
	harness.storage.shouldFailReads = true;
	await (await harness.launch()).startNight();
	expect([harness.state.diaryStatus, harness.engine.ramp?.targetVolume]).toEqual(['failed', 30]);
});

test('settings that could not be read are not replaced by defaults', async () => {
	const harness = await new ApplicationHarness().launch();
	harness.application.settings.updateSettings({ volume: 55 });
	await flushPromises();

	harness.storage.shouldFailReads = true;
	(await relaunchHarness(harness)).application.settings.updateSettings({ boost: 5 });
	await flushPromises();
	harness.storage.shouldFailReads = false;

	expect((await harness.repository.loadSettings()).volume).toBe(55);
});
