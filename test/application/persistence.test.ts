import { expect, test } from 'vitest';
import { ApplicationRig, flushPromises, startRigNight } from '../support/application-rig';
import { createNight } from '../support/fixtures';

/** A new process on the same storage, without a stop in the old one. */
const relaunchRig = (rig: ApplicationRig) => new ApplicationRig(rig.storage).launch();

test('an ended Night leaves exactly one key for itself', async () => {
	const rig = await startRigNight();
	await rig.feedFrames(70, 0.9);
	await rig.stopNight();
	expect([...rig.storage.items.keys()].filter((key) => key.includes('night-1'))).toEqual([
		'hushling:v1:night:night-1',
	]);
});

test('a killed Night is interrupted at its last heartbeat', async () => {
	const rig = await startRigNight();
	await rig.feedFrames(150, 0);
	const [night] = await (await relaunchRig(rig)).repository.loadNights();
	expect(night.status).toBe('interrupted');
	expect(night.endedAt!.epochMs - night.startedAt.epochMs).toBe(120_000);
});

test('a Night killed mid-cry keeps that episode, with an unknown outcome', async () => {
	const rig = await startRigNight();
	await rig.feedFrames(10, 0.9);
	const [night] = (await relaunchRig(rig)).state.nights;
	expect(night.episodes).toMatchObject([{ calmedAt: null, userStopped: false }]);
	expect(night.endedAt).toEqual(night.episodes[0].detectedAt);
});

test('recovery never touches the running Night', async () => {
	const rig = await startRigNight();
	await rig.application.diary.loadDiary();
	await flushPromises();
	expect(await rig.repository.loadNights()).toMatchObject([{ status: 'active' }]);
});

test('a Night started before the diary has loaded joins the stored ones', async () => {
	const rig = new ApplicationRig();
	await rig.repository.saveNight(createNight({ startedAt: { epochMs: 1, utcOffsetMinutes: 0 } }));
	await Promise.all([rig.startNight(), rig.launch()]);
	expect(rig.state.nights.map(({ status }) => status)).toEqual(['active', 'ended']);
});

test('full storage is reported and does not stop the response to a cry', async () => {
	const rig = await startRigNight();
	rig.storage.shouldFailWrites = true;
	await rig.feedFrames(5, 0.9);
	expect([rig.state.hasWriteFailed, rig.engine.ramp?.targetVolume]).toEqual([true, 40]);
});

test('a failed write is repeated with the next heartbeat', async () => {
	const rig = await startRigNight();
	rig.storage.shouldFailWrites = true;
	await rig.feedFrames(5, 0.9);
	await rig.feedFrames(25, 0);
	rig.storage.shouldFailWrites = false;
	await rig.feedFrames(30, 0);
	expect(await rig.repository.loadNights()).toMatchObject([{ episodes: [{ calmSeconds: 22 }] }]);
	expect(rig.state.hasWriteFailed).toBe(false);
});

test('unreadable storage still plays', async () => {
	const rig = new ApplicationRig();
	rig.storage.shouldFailReads = true;
	await (await rig.launch()).startNight();
	expect([rig.state.diaryStatus, rig.engine.ramp?.targetVolume]).toEqual(['failed', 30]);
});

test('settings that could not be read are not replaced by defaults', async () => {
	const rig = await new ApplicationRig().launch();
	rig.application.settings.updateSettings({ volume: 55 });
	await flushPromises();

	rig.storage.shouldFailReads = true;
	(await relaunchRig(rig)).application.settings.updateSettings({ boost: 5 });
	await flushPromises();
	rig.storage.shouldFailReads = false;

	expect((await rig.repository.loadSettings()).volume).toBe(55);
});
