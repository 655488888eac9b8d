import { expect, test } from 'vitest';
import { getSessionPhase } from '../../src/domain/session/session-state';
import { flushPromises, startHarnessNight } from '../support/application-harness';

test('classified frames reach the session and raise the volume', async () => {
	const harness = await startHarnessNight();
	await harness.feedFrames(3, 0.9);
	expect(harness.engine.ramp).toEqual({ startVolume: 30, targetVolume: 40, durationSeconds: 10 });
});

test('all-zero frames are a capture failure, never calm', async () => {
	const harness = await startHarnessNight();
	await harness.feedFrames(5, 0.9);
	await harness.feedFrames(30, 0, 0);
	expect(harness.state.nights[0].episodes).toMatchObject([{ calmedAt: null }]);
	expect(harness.engine.captureRestartCount).toBeGreaterThan(0);
});

test('failing inference ends an open episode and returns to the base volume', async () => {
	const harness = await startHarnessNight();
	await harness.feedFrames(5, 0.9);
	harness.shouldFailInference = true;
	await harness.feedFrames(10, 0.9);
	expect([harness.state.hasClassifierFailed, harness.engine.ramp?.targetVolume]).toEqual([
		true,
		30,
	]);
});

test('detection continues once inference works again', async () => {
	const harness = await startHarnessNight();
	harness.shouldFailInference = true;
	await harness.feedFrames(10, 0);
	harness.shouldFailInference = false;
	await harness.feedFrames(5, 0.9);
	expect(getSessionPhase(harness.state.session)).toBe('soothing');
});

test('the session resumes by itself when a call ends', async () => {
	const harness = await startHarnessNight();
	harness.engine.emitEvent({ type: 'interruptionBegan' });
	harness.engine.emitEvent({ type: 'interruptionEnded' });
	await flushPromises();
	expect(getSessionPhase(harness.state.session)).toBe('listening');
});

test('a refused resume stays paused, and the foreground tries again', async () => {
	const harness = await startHarnessNight();
	harness.engine.isAudioTaken = true;
	harness.engine.emitEvent({ type: 'interruptionBegan' });
	harness.engine.emitEvent({ type: 'interruptionEnded' });
	await flushPromises();
	expect(getSessionPhase(harness.state.session)).toBe('paused');

	harness.engine.isAudioTaken = false;
	await harness.application.handleForeground();
	await flushPromises();
	expect(getSessionPhase(harness.state.session)).toBe('listening');
});
