import { expect, test } from 'vitest';
import { startSession } from '../../support/session-driver';

test('a cry raises the volume by the boost over 10 s', () => {
	expect(startSession().feedCry(3).lastRamp).toEqual({
		startVolume: 30,
		targetVolume: 40,
		durationSeconds: 10,
	});
});

test('the rise stops at 100', () => {
	expect(startSession({ volume: 95 }).feedCry(20).volume).toBe(100);
});

test('calm returns the volume to its base over 20 s', () => {
	expect(startSession().feedCry(10).feedQuiet(20).lastRamp).toEqual({
		startVolume: 40,
		targetVolume: 30,
		durationSeconds: 20,
	});
});

test('a cry while settling rises from the current volume', () => {
	const driver = startSession().feedCry(10).feedQuiet(27).feedCry(3);
	expect(driver.lastRamp).toEqual({ startVolume: 35, targetVolume: 40, durationSeconds: 10 });
});

test('a manual change during a boost moves the audible volume by the same amount', () => {
	expect(startSession().feedCry(8).configure({ volume: 50 }).volume).toBe(55);
});

test('raising the volume lets the rise finish on time', () => {
	expect(startSession().feedCry(8).configure({ volume: 50 }).feedCry(5).volume).toBe(60);
});

test('lowering the volume cancels the rest of the rise', () => {
	expect(startSession().feedCry(8).configure({ volume: 20 }).feedCry(30).volume).toBe(25);
});

test('the episode after a cancelled rise gets the full boost', () => {
	const driver = startSession().feedCry(8).configure({ volume: 20 }).feedQuiet(60);
	expect(driver.feedCry(13).volume).toBe(30);
});

test('a manual change sets the base that the volume settles to', () => {
	expect(startSession().feedCry(20).configure({ volume: 50 }).feedQuiet(40).volume).toBe(50);
});

test('a manual change leaves a silent player silent', () => {
	expect(startSession({ playMode: 'onCry' }).configure({ volume: 80 }).feedQuiet(5).volume).toBe(
		0
	);
});

test('a smaller boost applies at once', () => {
	expect(startSession().feedCry(20).configure({ boost: 5 }).volume).toBe(35);
});

test('a larger boost rises over 10 s', () => {
	expect(startSession().feedCry(20).configure({ boost: 30 }).lastRamp).toEqual({
		startVolume: 40,
		targetVolume: 60,
		durationSeconds: 10,
	});
});

test('turning auto volume off during a boost returns to the base', () => {
	expect(startSession().feedCry(20).configure({ autoVolume: false }).feedCry(2).volume).toBe(30);
});

test('a route change fades in from silence over 10 s', () => {
	expect(startSession().feedQuiet(5).dispatch({ type: 'routeChanged' }).lastRamp).toEqual({
		startVolume: 0,
		targetVolume: 30,
		durationSeconds: 10,
	});
});
