import { closeEpisode } from './episode';
import type { ActiveSession } from './session-state';

const CAPTURE_TIMEOUT_TICKS = 5;
const RETRY_INTERVAL_TICKS = 5;

/** Ticks and frames run on separate clocks, so even a working microphone is one tick behind. */
function getTicksPastTimeout(session: ActiveSession): number {
	return session.ticksSinceFrame - 1 - CAPTURE_TIMEOUT_TICKS;
}

export function hasCaptureFailed(session: ActiveSession): boolean {
	return getTicksPastTimeout(session) >= 0;
}

export function isCaptureRetryDue(session: ActiveSession): boolean {
	return hasCaptureFailed(session) && getTicksPastTimeout(session) % RETRY_INTERVAL_TICKS === 0;
}

/** Counts ticks rather than time, so that a JavaScript stall does not look like a dead microphone. */
export function advanceCaptureTimeout(session: ActiveSession): ActiveSession {
	if (!session.night) return session;
	const advanced = { ...session, ticksSinceFrame: session.ticksSinceFrame + 1 };
	return hasCaptureFailed(advanced) ? closeEpisode(advanced, 'unknown') : advanced;
}
