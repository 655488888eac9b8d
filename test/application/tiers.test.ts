import { expect, test } from 'vitest';
import { DEFAULT_SHAPING } from '../../src/domain/sound';
import { MS_PER_DAY } from '../../src/domain/time';
import { ApplicationHarness, startHarnessNight } from '../support/application-harness';

async function launchWithShapedFan() {
	const harness = await new ApplicationHarness().launch();
	await harness.billing.purchase('monthly');
	harness.application.settings.shapeCurrentSound({ tone: 0.5 });
	harness.application.settings.selectSound('fan');
	harness.application.settings.shapeCurrentSound({ tone: -1 });
	return harness;
}

test('the free tier cannot select a locked sound', async () => {
	const harness = await startHarnessNight();
	harness.application.settings.selectSound('fan');
	expect(harness.engine.sound?.soundId).toBe('pink');
});

test('the free tier cannot shape a sound', async () => {
	const harness = await startHarnessNight();
	harness.application.settings.shapeCurrentSound({ tone: 1 });
	expect(harness.state.settings.shaping.pink).toEqual(DEFAULT_SHAPING);
});

test('shaping reaches the engine during a Night', async () => {
	const harness = await (await launchWithShapedFan()).startNight();
	harness.application.settings.shapeCurrentSound({ texture: 1 });
	expect(harness.engine.sound).toEqual({ soundId: 'fan', shaping: { tone: -1, texture: 1 } });
});

test('a lapse does not change the sound of a running Night', async () => {
	const harness = await (await launchWithShapedFan()).startNight();
	harness.billing.expirePlan();
	expect(harness.engine.sound).toEqual({ soundId: 'fan', shaping: { tone: -1, texture: 0.5 } });
});

test('after a lapse the sound falls back to pink when the Night ends', async () => {
	const harness = await (await launchWithShapedFan()).startNight();
	harness.billing.expirePlan();
	await harness.stopNight();
	expect(harness.state.settings.currentSoundId).toBe('pink');
});

test('after a lapse the shaping is kept but unused', async () => {
	const harness = await launchWithShapedFan();
	harness.billing.expirePlan();
	await harness.startNight();
	expect(harness.state.settings.shaping.pink.tone).toBe(0.5);
	expect(harness.engine.sound?.shaping).toEqual(DEFAULT_SHAPING);
});

test('an expiry without a store event applies at the next start', async () => {
	const harness = await launchWithShapedFan();
	harness.clock.shiftWallClock(40 * MS_PER_DAY);
	await harness.startNight();
	expect(harness.engine.sound?.soundId).toBe('pink');
});
