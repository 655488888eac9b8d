import { expect, test } from 'vitest';
import { START_EPOCH_MS, startSession } from '../../support/session-driver';

test('a start selects the sound and fades in over 2 s', () => {
	expect(startSession().commands.slice(0, 2)).toEqual([
		{ type: 'setSound', soundId: 'pink', shaping: { tone: 0, texture: 0.5 } },
		{ type: 'rampVolume', ramp: { startVolume: 0, targetVolume: 30, durationSeconds: 2 } },
	]);
});

test('a start saves an active Night', () => {
	expect(startSession({ timerMinutes: 30 }).savedNight).toEqual({
		id: 'night',
		startedAt: { epochMs: START_EPOCH_MS, utcOffsetMinutes: 0 },
		endedAt: null,
		startSoundId: 'pink',
		status: 'active',
		timerMinutes: 30,
		notes: '',
		episodes: [],
	});
});

test('a second start leaves the running Night alone', () => {
	const driver = startSession();
	driver.dispatch({ type: 'started', config: driver.config, nightId: 'second' });
	expect(driver.savedNight?.id).toBe('night');
});

test('a stop fades out over 0.5 s before it releases the engine', () => {
	const driver = startSession().feedQuiet(5).dispatch({ type: 'stopRequested' });
	expect(driver.lastRamp).toEqual({ startVolume: 30, targetVolume: 0, durationSeconds: 0.5 });
	expect(driver.commands.at(-1)).toEqual({ type: 'stopEngine', delaySeconds: 0.5 });
});

test('a stop ends the Night', () => {
	const driver = startSession().feedQuiet(5).dispatch({ type: 'stopRequested' });
	expect(driver.savedNight).toMatchObject({
		status: 'ended',
		endedAt: { epochMs: START_EPOCH_MS + 5000 },
	});
});

test('a heartbeat is saved every 60 s', () => {
	const heartbeats = startSession().feedQuiet(150).getCommands('saveHeartbeat');
	expect(heartbeats.map(({ timestamp }) => timestamp.epochMs - START_EPOCH_MS)).toEqual([
		0, 60_000, 120_000,
	]);
});

test('a quiet second issues no command', () => {
	const driver = startSession().feedQuiet(5);
	driver.commands = [];
	expect(driver.feedQuiet(30).commands).toEqual([]);
});

test('setting the clock back does not shorten the Night', () => {
	const driver = startSession().feedQuiet(10);
	driver.wallClockShiftMs = -3_600_000;
	driver.dispatch({ type: 'stopRequested' });
	expect(driver.savedNight?.endedAt?.epochMs).toBe(START_EPOCH_MS + 10_000);
});

test('each instant keeps the UTC offset then in force', () => {
	const driver = startSession();
	driver.utcOffsetMinutes = 60;
	driver.dispatch({ type: 'stopRequested' });
	expect(driver.savedNight).toMatchObject({
		startedAt: { utcOffsetMinutes: 0 },
		endedAt: { utcOffsetMinutes: 60 },
	});
});

test('"only on crying" starts in silence', () => {
	const driver = startSession({ playMode: 'onCry' }).feedQuiet(5);
	expect([driver.phase, driver.volume]).toEqual(['listeningSilent', 0]);
});

test('"only on crying" keeps playing after the first cry', () => {
	const driver = startSession({ playMode: 'onCry' }).feedCry(10).feedQuiet(60);
	expect([driver.phase, driver.volume]).toEqual(['listening', 30]);
});

test('switching a waiting session to "from the start" starts the sound', () => {
	const driver = startSession({ playMode: 'onCry' }).configure({ playMode: 'always' });
	expect(driver.feedQuiet(2).volume).toBe(30);
});

test('sound-only mode plays whatever the play mode', () => {
	expect(startSession({ playMode: 'onCry' }, null).dropFrames(2).volume).toBe(30);
});

test('sound-only mode neither stores nor retries capture', () => {
	const driver = startSession({}, null).dropFrames(90).dispatch({ type: 'stopRequested' });
	expect(driver.commands.map(({ type }) => type)).toEqual([
		'setSound',
		'rampVolume',
		'rampVolume',
		'stopEngine',
	]);
});
