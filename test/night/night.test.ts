import { expect, test, vi } from 'vitest';
import { getSessionPhase } from '../../src/domain/session/session-state';
import { startSimulatedNight } from './simulated-night';

/** A Night with one episode takes about 500 characters. One frame of audio takes 64,000 bytes. */
const MAX_STORED_LENGTH = 2000;

test('a cry leaves no audio in storage or in a log', async () => {
	const { runSeconds, playCry, storage } = await startSimulatedNight();
	const logSpies = (['log', 'info', 'debug', 'warn', 'error'] as const).map((level) =>
		vi.spyOn(console, level)
	);
	await playCry(10);
	await runSeconds(25);
	expect([...storage.items.values()].join('').length).toBeLessThan(MAX_STORED_LENGTH);
	expect(logSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('the audio core reports a muted microphone as silence, which is never logged as calm', async () => {
	const { engine, repository, runSeconds, playCry } = await startSimulatedNight();
	await playCry(10);
	engine.setMicrophoneMuted(true);
	await runSeconds(30);
	expect(await repository.loadNights()).toMatchObject([{ episodes: [{ calmedAt: null }] }]);
});

test('a cry after a call is answered', async () => {
	const { application, engine, runSeconds, playCry } = await startSimulatedNight();
	await runSeconds(5);
	engine.setCallActive(true);
	await runSeconds(120);
	engine.setCallActive(false);
	await runSeconds(3);
	await playCry(6);
	expect(getSessionPhase(application.store.getState().session)).toBe('soothing');
});
