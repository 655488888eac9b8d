import { expect, test } from 'vitest';
import { START_EPOCH_MS, startSession } from '../../support/session-driver';

test('the third crying frame starts soothing', () => {
	const driver = startSession().feedCry(2);
	expect(driver.phase).toBe('listening');
	expect(driver.feedCry(1).phase).toBe('soothing');
});

test('an episode is saved when it starts', () => {
	expect(startSession().feedCry(3).savedNight?.episodes).toMatchObject([
		{ detectedAt: { epochMs: START_EPOCH_MS + 3000 }, calmedAt: null, calmSeconds: null },
	]);
});

test('a 10 s cry is logged as calm after 27 s', () => {
	expect(startSession().feedCry(10).feedQuiet(20).savedNight?.episodes).toEqual([
		{
			id: 'night-1',
			nightId: 'night',
			detectedAt: { epochMs: START_EPOCH_MS + 3000, utcOffsetMinutes: 0 },
			calmedAt: { epochMs: START_EPOCH_MS + 30_000, utcOffsetMinutes: 0 },
			calmSeconds: 27,
			soundId: 'pink',
			peakVolume: 40,
			userStopped: false,
		},
	]);
});

test('an episode is written only at its start and its end', () => {
	expect(startSession().feedCry(40).feedQuiet(40).getCommands('saveNight')).toHaveLength(3);
});

test('cries less than 20 s apart are one episode', () => {
	expect(startSession().feedCry(5).feedQuiet(19).feedCry(5).savedNight?.episodes).toHaveLength(1);
});

test('cries 20 s apart are two episodes', () => {
	expect(startSession().feedCry(5).feedQuiet(20).feedCry(5).savedNight?.episodes).toHaveLength(2);
});

test('an episode credits the sound at its last crying frame', () => {
	const driver = startSession().feedCry(5).configure({ soundId: 'brown' }).feedCry(1);
	driver.feedQuiet(5).configure({ soundId: 'womb' }).feedQuiet(15);
	expect(driver.savedNight?.episodes[0].soundId).toBe('brown');
});

test('an episode that is open at Stop is marked as stopped', () => {
	const driver = startSession().feedCry(5).dispatch({ type: 'stopRequested' });
	expect(driver.savedNight?.episodes).toMatchObject([{ userStopped: true, calmSeconds: null }]);
});

test('a sensitivity change applies to the running Night', () => {
	const driver = startSession().configure({ sensitivity: 'high' });
	expect(driver.feedProbabilities([0.65, 0.65, 0.65]).phase).toBe('soothing');
});

test('with auto volume off, a cry still starts a silent player and is logged', () => {
	const driver = startSession({ playMode: 'onCry', autoVolume: false }).feedCry(30);
	expect([driver.volume, driver.savedNight?.episodes.length]).toEqual([30, 1]);
});
