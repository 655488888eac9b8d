import { expect, test } from 'vitest';
import { getSessionPhase } from '../../src/domain/session/session-state';
import { flushPromises, startRigNight } from '../support/application-rig';

test('classified frames reach the session and raise the volume', async () => {
	const rig = await startRigNight();
	await rig.feedFrames(3, 0.9);
	expect(rig.engine.ramp).toEqual({ startVolume: 30, targetVolume: 40, durationSeconds: 10 });
});

test('all-zero frames are a capture failure, never calm', async () => {
	const rig = await startRigNight();
	await rig.feedFrames(5, 0.9);
	await rig.feedFrames(30, 0, 0);
	expect(rig.state.nights[0].episodes).toMatchObject([{ calmedAt: null }]);
	expect(rig.engine.captureRestartCount).toBeGreaterThan(0);
});

test('failing inference ends an open episode and returns to the base volume', async () => {
	const rig = await startRigNight();
	await rig.feedFrames(5, 0.9);
	rig.shouldFailInference = true;
	await rig.feedFrames(10, 0.9);
	expect([rig.state.hasClassifierFailed, rig.engine.ramp?.targetVolume]).toEqual([true, 30]);
});

test('detection continues once inference works again', async () => {
	const rig = await startRigNight();
	rig.shouldFailInference = true;
	await rig.feedFrames(10, 0);
	rig.shouldFailInference = false;
	await rig.feedFrames(5, 0.9);
	expect(getSessionPhase(rig.state.session)).toBe('soothing');
});

test('the session resumes by itself when a call ends', async () => {
	const rig = await startRigNight();
	rig.engine.emitEvent({ type: 'interruptionBegan' });
	rig.engine.emitEvent({ type: 'interruptionEnded' });
	await flushPromises();
	expect(getSessionPhase(rig.state.session)).toBe('listening');
});

test('a refused resume stays paused, and the foreground tries again', async () => {
	const rig = await startRigNight();
	rig.engine.isAudioTaken = true;
	rig.engine.emitEvent({ type: 'interruptionBegan' });
	rig.engine.emitEvent({ type: 'interruptionEnded' });
	await flushPromises();
	expect(getSessionPhase(rig.state.session)).toBe('paused');

	rig.engine.isAudioTaken = false;
	await rig.application.handleForeground();
	await flushPromises();
	expect(getSessionPhase(rig.state.session)).toBe('listening');
});
