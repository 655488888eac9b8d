import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { SENSITIVITIES } from '../../../src/domain/cry-detector';
import { PLAY_MODES, TIMER_PRESETS } from '../../../src/domain/settings';
import { SOUND_IDS } from '../../../src/domain/sound';
import { getRampVolume } from '../../../src/domain/volume-ramp';
import { isNight } from '../../../src/infrastructure/storage/records';
import { startSession, type SessionDriver } from '../../support/session-driver';

const RUN_OPTIONS = { seed: 20270111, numRuns: 300 };
const TOLERANCE = 1e-9;

const configChanges = fc.record(
	{
		volume: fc.integer({ min: 0, max: 100 }),
		boost: fc.constantFrom(0, 5, 10, 15, 20, 25, 30),
		autoVolume: fc.boolean(),
		timerMinutes: fc.constantFrom(...TIMER_PRESETS),
		sensitivity: fc.constantFrom(...SENSITIVITIES),
		playMode: fc.constantFrom(...PLAY_MODES),
		soundId: fc.constantFrom(...SOUND_IDS),
	},
	{ requiredKeys: [] }
);
const seconds = fc.integer({ min: 1, max: 25 });
const actionType = fc.constantFrom(
	'timerSelected',
	'timerExtended',
	'playRequested',
	'pauseRequested',
	'routeChanged',
	'interruptionBegan',
	'resumeRequested',
	'engineResumed'
);
const step = fc.oneof(
	{ weight: 3, arbitrary: fc.tuple(fc.constantFrom('feedCry', 'feedQuiet'), seconds) },
	{ weight: 1, arbitrary: fc.tuple(fc.constant('dropFrames'), seconds) },
	{ weight: 1, arbitrary: fc.tuple(fc.constant('skipSeconds'), fc.constantFrom(0.3, 7, 900)) },
	{ weight: 3, arbitrary: fc.tuple(fc.constant('configure'), configChanges) },
	{ weight: 3, arbitrary: fc.tuple(fc.constant('dispatch'), fc.record({ type: actionType })) }
);

/** Calls `checkStep` after each step of random event sequences, while the session is active. */
function checkSequences({
	checkStep,
	checkEnd,
}: {
	checkStep?: (driver: SessionDriver) => void;
	checkEnd?: (driver: SessionDriver) => void;
}) {
	const property = fc.property(
		configChanges,
		fc.array(step, { maxLength: 40, size: 'max' }),
		(config, steps) => {
			const driver = startSession(config);
			for (const [method, argument] of steps) {
				driver[method](argument as never);
				if (driver.state.kind === 'active') checkStep?.(driver);
			}
			checkEnd?.(driver);
		}
	);
	fc.assert(property, RUN_OPTIONS);
}

test('every commanded volume is within 0 to 100', () => {
	checkSequences({
		checkEnd(driver) {
			const volumes = driver
				.getCommands('rampVolume')
				.flatMap(({ ramp }) => [ramp.startVolume, ramp.targetVolume]);
			expect(Math.min(...volumes)).toBeGreaterThanOrEqual(0);
			expect(Math.max(...volumes)).toBeLessThanOrEqual(100);
		},
	});
});

test('the volume never exceeds base plus boost', () => {
	checkSequences({
		checkStep({ config, volume, session }) {
			const highestVolume = Math.max(volume, session.ramp.targetVolume);
			expect(highestVolume).toBeLessThanOrEqual(config.volume + config.boost + TOLERANCE);
		},
	});
});

test('without an episode, a playing session heads for the base volume', () => {
	checkSequences({
		checkStep({ config, phase, session }) {
			if (phase === 'listening')
				expect(getRampVolume(session.ramp, Infinity)).toBe(config.volume);
		},
	});
});

test('a paused or silent session heads for volume 0', () => {
	checkSequences({
		checkStep({ phase, session }) {
			if (phase !== 'listening' && phase !== 'soothing')
				expect(session.ramp.targetVolume).toBe(0);
		},
	});
});

test('at most one episode is open: each is written again before the next one starts', () => {
	checkSequences({
		checkEnd(driver) {
			const runningNights = driver
				.getCommands('saveNight')
				.filter(({ night }) => night.status === 'active');
			const episodeCounts = runningNights.map(({ night }) => night.episodes.length);
			expect(episodeCounts).toEqual(
				episodeCounts.map((_, writeIndex) => Math.ceil(writeIndex / 2))
			);
		},
	});
});

test('Stop always reaches idle, with the Night closed and the engine released', () => {
	checkSequences({
		checkEnd(driver) {
			driver.dispatch({ type: 'stopRequested' });
			expect(driver.phase).toBe('idle');
			expect(driver.savedNight?.endedAt).not.toBeNull();
			expect(driver.getCommands('stopEngine')).toHaveLength(1);
		},
	});
});

test('every saved Night passes validation after a JSON round trip', () => {
	checkSequences({
		checkEnd(driver) {
			const nights = driver.getCommands('saveNight').map(({ night }) => night);
			expect(JSON.parse(JSON.stringify(nights)).every(isNight)).toBe(true);
		},
	});
});
