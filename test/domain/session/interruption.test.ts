import { expect, test } from 'vitest';
import { START_EPOCH_MS, startSession } from '../../support/session-driver';

const startPaused = () => startSession().feedQuiet(10).dispatch({ type: 'interruptionBegan' });

test('an interruption pauses the session', () => {
	const driver = startPaused();
	expect([driver.phase, driver.volume]).toEqual(['paused', 0]);
});

test('an episode that is open at a call has an unknown outcome', () => {
	const driver = startSession().feedCry(5).dispatch({ type: 'interruptionBegan' });
	expect(driver.savedNight?.episodes).toMatchObject([{ calmSeconds: null, userStopped: false }]);
});

test('frames during a call start no episode', () => {
	expect(startPaused().feedCry(10).savedNight?.episodes).toEqual([]);
});

test('the last heartbeat of a paused Night is the start of the pause', () => {
	const heartbeats = startPaused().dropFrames(120).getCommands('saveHeartbeat');
	expect(heartbeats.at(-1)?.timestamp.epochMs).toBe(START_EPOCH_MS + 10_000);
});

test('the engine is asked to resume within 10 minutes', () => {
	const driver = startPaused().skipSeconds(600).dispatch({ type: 'resumeRequested' });
	expect(driver.commands.at(-1)).toEqual({ type: 'resumeEngine' });
});

test('a session that is not paused does not ask to resume', () => {
	expect(
		startSession().dispatch({ type: 'resumeRequested' }).getCommands('resumeEngine')
	).toEqual([]);
});

test('a resumed session fades in', () => {
	expect(startPaused().skipSeconds(60).dispatch({ type: 'engineResumed' }).lastRamp).toEqual({
		startVolume: 0,
		targetVolume: 30,
		durationSeconds: 2,
	});
});

test('a call during the fade resumes in silence', () => {
	const driver = startSession({ timerMinutes: 15 }).feedQuiet(905);
	driver.dispatch({ type: 'interruptionBegan' }).dispatch({ type: 'engineResumed' });
	expect([driver.phase, driver.volume]).toEqual(['listeningSilent', 0]);
});

test('after 10 minutes the Night is interrupted, ending when the pause began', () => {
	const driver = startPaused().skipSeconds(601).dispatch({ type: 'resumeRequested' });
	expect(driver.savedNight).toMatchObject({
		status: 'interrupted',
		endedAt: { epochMs: START_EPOCH_MS + 10_000 },
	});
});

test('after 10 minutes the microphone does not restart', () => {
	const driver = startPaused().skipSeconds(601).dispatch({ type: 'resumeRequested' });
	expect(driver.state).toEqual({ kind: 'idle', wasInterrupted: true });
	expect(driver.getCommands('resumeEngine')).toEqual([]);
});

test('a repeated interruption does not extend the 10 minutes', () => {
	const driver = startPaused().skipSeconds(400).dispatch({ type: 'interruptionBegan' });
	expect(driver.skipSeconds(400).dispatch({ type: 'resumeRequested' }).phase).toBe('idle');
});
