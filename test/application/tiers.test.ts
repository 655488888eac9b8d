import { expect, test } from 'vitest';
import { DEFAULT_SHAPING } from '../../src/domain/sound';
import { MS_PER_DAY } from '../../src/domain/time';
import { ApplicationRig, startRigNight } from '../support/application-rig';

async function launchWithShapedFan() {
	const rig = await new ApplicationRig().launch();
	await rig.billing.purchase('monthly');
	rig.application.settings.shapeCurrentSound({ tone: 0.5 });
	rig.application.settings.selectSound('fan');
	rig.application.settings.shapeCurrentSound({ tone: -1 });
	return rig;
}

test('the free tier cannot select a locked sound', async () => {
	const rig = await startRigNight();
	rig.application.settings.selectSound('fan');
	expect(rig.engine.sound?.soundId).toBe('pink');
});

test('the free tier cannot shape a sound', async () => {
	const rig = await startRigNight();
	rig.application.settings.shapeCurrentSound({ tone: 1 });
	expect(rig.state.settings.shaping.pink).toEqual(DEFAULT_SHAPING);
});

test('shaping reaches the engine during a Night', async () => {
	const rig = await (await launchWithShapedFan()).startNight();
	rig.application.settings.shapeCurrentSound({ texture: 1 });
	expect(rig.engine.sound).toEqual({ soundId: 'fan', shaping: { tone: -1, texture: 1 } });
});

test('a lapse does not change the sound of a running Night', async () => {
	const rig = await (await launchWithShapedFan()).startNight();
	rig.billing.expirePlan();
	expect(rig.engine.sound).toEqual({ soundId: 'fan', shaping: { tone: -1, texture: 0.5 } });
});

test('after a lapse the sound falls back to pink when the Night ends', async () => {
	const rig = await (await launchWithShapedFan()).startNight();
	rig.billing.expirePlan();
	await rig.stopNight();
	expect(rig.state.settings.currentSoundId).toBe('pink');
});

test('after a lapse the shaping is kept but unused', async () => {
	const rig = await launchWithShapedFan();
	rig.billing.expirePlan();
	await rig.startNight();
	expect(rig.state.settings.shaping.pink.tone).toBe(0.5);
	expect(rig.engine.sound?.shaping).toEqual(DEFAULT_SHAPING);
});

test('an expiry without a store event applies at the next start', async () => {
	const rig = await launchWithShapedFan();
	rig.clock.shiftWallClock(40 * MS_PER_DAY);
	await rig.startNight();
	expect(rig.engine.sound?.soundId).toBe('pink');
});
