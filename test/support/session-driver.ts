import type { SessionAction, SessionCommand } from '../../src/domain/session/session-messages';
import { reduceSession } from '../../src/domain/session/session-reducer';
import {
	getSessionPhase,
	IDLE_SESSION,
	type ActiveSession,
	type SessionConfig,
	type SessionState,
} from '../../src/domain/session/session-state';
import { getRemainingTimerSeconds } from '../../src/domain/session/sleep-timer';
import { getCurrentVolume } from '../../src/domain/session/volume';

import { DEFAULT_SETTINGS } from '../../src/domain/settings';

export const START_EPOCH_MS = Date.UTC(2027, 0, 11, 20);

const DEFAULT_CONFIG: SessionConfig = {
	...DEFAULT_SETTINGS,
	soundId: 'pink',
	shaping: { tone: 0, texture: 0.5 },
};

/** Feeds the reducer the events of an engine, and records its commands. */
export class SessionDriver {
	state: SessionState = IDLE_SESSION;
	commands: SessionCommand[] = [];
	config = DEFAULT_CONFIG;
	monotonicMs = 0;
	wallClockShiftMs = 0;
	utcOffsetMinutes = 0;

	dispatch(action: SessionAction) {
		const timestamp = {
			epochMs: START_EPOCH_MS + this.monotonicMs + this.wallClockShiftMs,
			utcOffsetMinutes: this.utcOffsetMinutes,
		};
		const time = { timestamp, monotonicMs: this.monotonicMs };
		const result = reduceSession(this.state, { ...action, time });
		this.state = result.state;
		this.commands.push(...result.commands);
		return this;
	}

	configure(changes: Partial<SessionConfig>) {
		this.config = { ...this.config, ...changes };
		return this.dispatch({ type: 'configChanged', config: this.config });
	}

	selectTimer(timerMinutes: SessionConfig['timerMinutes']) {
		return this.configure({ timerMinutes }).dispatch({ type: 'timerSelected' });
	}

	/** One second per entry. Null is a second in which no frame arrives. */
	feedProbabilities(probabilities: (number | null)[]) {
		for (const probability of probabilities) {
			this.monotonicMs += 1000;
			if (probability !== null) {
				this.dispatch({ type: 'frameCaptured' });
				this.dispatch({ type: 'frameClassified', probability });
			}
			this.dispatch({ type: 'tick' });
		}
		return this;
	}

	feedCry(seconds: number) {
		return this.feedProbabilities(Array(seconds).fill(0.95));
	}

	feedQuiet(seconds: number) {
		return this.feedProbabilities(Array(seconds).fill(0.05));
	}

	dropFrames(seconds: number) {
		return this.feedProbabilities(Array(seconds).fill(null));
	}

	/** Time passes without any event, as during a call. */
	skipSeconds(seconds: number) {
		this.monotonicMs += seconds * 1000;
		return this;
	}

	getCommands<Type extends SessionCommand['type']>(type: Type) {
		return this.commands.filter(
			(command): command is Extract<SessionCommand, { type: Type }> => command.type === type
		);
	}

	get session() {
		return this.state as ActiveSession;
	}

	get phase() {
		return getSessionPhase(this.state);
	}

	get volume() {
		return getCurrentVolume(this.session);
	}

	get timerSeconds() {
		return getRemainingTimerSeconds(this.session);
	}

	get lastRamp() {
		return this.getCommands('rampVolume').at(-1)?.ramp;
	}

	get savedNight() {
		return this.getCommands('saveNight').at(-1)?.night;
	}
}

export function startSession(
	changes: Partial<SessionConfig> = {},
	nightId: string | null = 'night'
) {
	const driver = new SessionDriver().configure(changes);
	return driver.dispatch({ type: 'started', config: driver.config, nightId });
}
