import { expect, test } from 'vitest';
import { startSession } from '../../support/session-driver';

const TIMER_SECONDS = 15 * 60;

const startTimer = () => startSession({ timerMinutes: 15 });
const startFading = () => startTimer().feedQuiet(TIMER_SECONDS);
const startSilent = () => startFading().feedQuiet(30);

test('the timer counts from the start of the sound', () => {
	expect(startTimer().feedQuiet(50).timerSeconds).toBe(TIMER_SECONDS - 50);
});

test('in "only on crying" mode the timer counts from the first cry', () => {
	const driver = startSession({ timerMinutes: 15, playMode: 'onCry' }).feedQuiet(100);
	expect(driver.timerSeconds).toBeNull();
	expect(driver.feedCry(13).timerSeconds).toBe(TIMER_SECONDS - 10);
});

test('choosing a chip restarts the countdown', () => {
	expect(startTimer().feedQuiet(100).selectTimer(15).timerSeconds).toBe(TIMER_SECONDS);
});

test('choosing "Off" cancels the countdown', () => {
	expect(
		startTimer()
			.selectTimer(null)
			.feedQuiet(TIMER_SECONDS + 60).volume
	).toBe(30);
});

test('choosing a chip during the fade brings the sound back', () => {
	expect(startFading().feedQuiet(10).selectTimer(30).feedQuiet(2).volume).toBe(30);
});

test('choosing a chip in silence does not start the sound', () => {
	expect(startSilent().selectTimer(30).phase).toBe('listeningSilent');
});

test('expiry starts a 30 s linear fade', () => {
	const driver = startFading();
	expect(driver.phase).toBe('timerFading');
	expect(driver.lastRamp).toEqual({ startVolume: 30, targetVolume: 0, durationSeconds: 30 });
});

test('the fade leads to listening in silence', () => {
	const driver = startSilent();
	expect([driver.phase, driver.volume]).toEqual(['listeningSilent', 0]);
});

test('a volume change during the fade scales it and keeps its end', () => {
	expect(startFading().feedQuiet(15).configure({ volume: 60 }).lastRamp).toEqual({
		startVolume: 30,
		targetVolume: 0,
		durationSeconds: 15,
	});
});

test('expiry during an episode waits for calm and the return to base', () => {
	const driver = startTimer()
		.feedQuiet(TIMER_SECONDS - 10)
		.feedCry(30)
		.feedQuiet(39);
	expect(driver.phase).toBe('listening');
	expect(driver.feedQuiet(1).lastRamp).toEqual({
		startVolume: 30,
		targetVolume: 0,
		durationSeconds: 30,
	});
});

test('a cry cancels the fade and rises from the current level', () => {
	expect(startFading().feedQuiet(12).feedCry(3).lastRamp).toEqual({
		startVolume: 15,
		targetVolume: 40,
		durationSeconds: 10,
	});
});

test('a cry in silence restarts at the base volume, then applies the boost', () => {
	const ramps = startSilent().feedCry(20).getCommands('rampVolume').slice(-2);
	expect(ramps.map(({ ramp }) => ramp)).toEqual([
		{ startVolume: 0, targetVolume: 30, durationSeconds: 2 },
		{ startVolume: 30, targetVolume: 40, durationSeconds: 10 },
	]);
});

test.each([
	['restarted the sound', startSilent],
	['cancelled the fade', startFading],
])('after a cry has %s, the preset runs in full from the end of the episode', (_, start) => {
	expect(start().feedCry(60).feedQuiet(20).timerSeconds).toBe(TIMER_SECONDS);
});

test('"+15 min" moves a running deadline', () => {
	expect(startTimer().feedQuiet(60).dispatch({ type: 'timerExtended' }).timerSeconds).toBe(
		2 * TIMER_SECONDS - 60
	);
});

test('"+15 min" without a timer sets a one-off timer and leaves the preset alone', () => {
	const driver = startSession().dispatch({ type: 'timerExtended' });
	expect([driver.timerSeconds, driver.session.config.timerMinutes]).toEqual([
		TIMER_SECONDS,
		null,
	]);
});

test.each([
	['the fade', startFading],
	['silence', startSilent],
])('"+15 min" in %s brings the sound back for 15 minutes', (_, start) => {
	const driver = start().dispatch({ type: 'timerExtended' }).feedQuiet(2);
	expect([driver.volume, driver.timerSeconds]).toEqual([30, TIMER_SECONDS - 2]);
});

test('Pause listens in silence', () => {
	const driver = startTimer().feedQuiet(5).dispatch({ type: 'pauseRequested' }).feedQuiet(1);
	expect([driver.phase, driver.volume, driver.timerSeconds]).toEqual([
		'listeningSilent',
		0,
		null,
	]);
});

test('Play brings the sound back with its preset', () => {
	const driver = startSilent().dispatch({ type: 'playRequested' }).feedQuiet(2);
	expect([driver.volume, driver.timerSeconds]).toEqual([30, TIMER_SECONDS - 2]);
});

test('Pause during a cry holds until a new cry', () => {
	const driver = startSession().feedCry(5).dispatch({ type: 'pauseRequested' });
	expect(driver.feedCry(30).volume).toBe(0);
	expect(driver.feedQuiet(20).feedCry(5).volume).toBe(30);
});
