import { expect, test } from 'vitest';
import { hasCaptureFailed } from '../../../src/domain/session/capture';
import { startSession } from '../../support/session-driver';

test('capture fails after 5 s without a frame', () => {
	const driver = startSession().feedQuiet(1).dropFrames(4);
	expect(hasCaptureFailed(driver.session)).toBe(false);
	expect(hasCaptureFailed(driver.dropFrames(1).session)).toBe(true);
});

test('capture is retried every 5 s', () => {
	expect(startSession().feedQuiet(1).dropFrames(15).getCommands('restartCapture')).toHaveLength(
		3
	);
});

test('a frame ends the failure', () => {
	expect(hasCaptureFailed(startSession().dropFrames(10).feedQuiet(1).session)).toBe(false);
});

test('an episode that is open at the failure has an unknown outcome', () => {
	expect(startSession().feedCry(10).dropFrames(60).savedNight?.episodes).toMatchObject([
		{ calmedAt: null, calmSeconds: null, userStopped: false },
	]);
});

test('the sound keeps playing at the base volume', () => {
	expect(startSession().feedCry(20).dropFrames(25).volume).toBe(30);
});

test('missing seconds do not count toward calm', () => {
	expect(startSession().feedCry(5).feedQuiet(17).dropFrames(3).phase).toBe('soothing');
});

test('a JavaScript stall is not a capture failure', () => {
	expect(startSession().feedCry(5).skipSeconds(30).dispatch({ type: 'tick' }).phase).toBe(
		'soothing'
	);
});
