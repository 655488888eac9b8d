import type { AppState, StartStatus } from '../application/state/app-state';
import { hasCaptureFailed } from '../domain/session/capture';
import { getSessionPhase, type SessionPhase } from '../domain/session/session-state';
import { useSelector } from './use-selector';

export type MainStatus =
	StartStatus | Exclude<SessionPhase, 'idle'> | 'captureFailed' | 'soundOnly';

function selectMainStatus({ session, startStatus }: AppState): MainStatus {
	const phase = getSessionPhase(session);
	if (session.kind === 'idle' || phase === 'idle') return startStatus;
	if (phase === 'paused') return phase;
	if (hasCaptureFailed(session)) return 'captureFailed';
	return !session.night && phase !== 'timerFading' ? 'soundOnly' : phase;
}

export function useMainStatus(): MainStatus {
	return useSelector(selectMainStatus);
}
