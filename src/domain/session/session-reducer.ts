import { advanceCaptureTimeout } from './capture';
import { deriveCommands } from './derive-commands';
import { applyCryProbability, trackPeakVolume } from './episode';
import {
	applyRouteChange,
	beginInterruption,
	endInterruption,
	hasInterruptionTimedOut,
} from './interruption';
import { advanceClock, advanceHeartbeat, createSession, finishSession } from './lifecycle';
import type { SessionCommand, SessionEvent } from './session-messages';
import type { ActiveSession, SessionConfig, SessionState } from './session-state';
import {
	advanceTimer,
	extendTimer,
	selectTimer,
	silencePlayback,
	startPlayback,
} from './sleep-timer';
import { continueRise, RAMP_SECONDS } from './volume';
import { changeBaseVolume, changeBoost } from './volume-settings';

export interface SessionResult {
	readonly state: SessionState;
	readonly commands: readonly SessionCommand[];
}

function applyTick(session: ActiveSession): ActiveSession {
	if (session.pausedAt) return session;
	const steps = [advanceCaptureTimeout, continueRise, advanceTimer, advanceHeartbeat];
	return steps.reduce((current, step) => step(current), session);
}

function applyConfig(session: ActiveSession, config: SessionConfig): ActiveSession {
	const withVolume = changeBaseVolume(session, config.volume);
	const configured = { ...changeBoost(withVolume, config), config };
	const shouldStart = session.playback === 'waiting' && config.playMode === 'always';
	return shouldStart ? startPlayback(configured) : configured;
}

function applyEvent(session: ActiveSession, event: SessionEvent): ActiveSession {
	switch (event.type) {
		case 'tick':
			return applyTick(session);
		case 'frameCaptured':
			return { ...session, ticksSinceFrame: 0 };
		case 'frameClassified':
			return applyCryProbability(session, event.probability);
		case 'configChanged':
			return applyConfig(session, event.config);
		case 'timerSelected':
			return selectTimer(session);
		case 'timerExtended':
			return extendTimer(session);
		case 'playRequested':
			return startPlayback(session);
		case 'pauseRequested':
			return silencePlayback(session);
		case 'routeChanged':
			return applyRouteChange(session);
		case 'interruptionBegan':
			return beginInterruption(session);
		case 'engineResumed':
			return endInterruption(session);
		case 'started':
		case 'stopRequested':
		case 'resumeRequested':
			return session;
	}
}

function endSession(session: ActiveSession, status: 'ended' | 'interrupted'): SessionResult {
	return {
		state: { kind: 'idle', wasInterrupted: status === 'interrupted' },
		commands: [
			...deriveCommands(session, finishSession(session, status)),
			{ type: 'stopEngine', delaySeconds: RAMP_SECONDS.fadeOut },
		],
	};
}

/** The whole state machine of a Night. It reads no clock: each event carries its time. */
export function reduceSession(state: SessionState, event: SessionEvent): SessionResult {
	if (state.kind === 'idle') {
		if (event.type !== 'started') return { state, commands: [] };
		const session = createSession(event.config, event.nightId, event.time);
		return { state: session, commands: deriveCommands(null, session) };
	}

	const session = trackPeakVolume(advanceClock(state, event.time));
	if (hasInterruptionTimedOut(session)) return endSession(session, 'interrupted');
	if (event.type === 'stopRequested') return endSession(session, 'ended');
	if (event.type === 'resumeRequested' && session.pausedAt) {
		return { state: session, commands: [{ type: 'resumeEngine' }] };
	}
	const next = applyEvent(session, event);
	return { state: next, commands: deriveCommands(session, next) };
}
