import type { Tier } from '../../domain/entitlement';
import type { Night } from '../../domain/night';
import type { SoundStat } from '../../domain/ranking';
import { IDLE_SESSION, type SessionState } from '../../domain/session/session-state';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { AudioOutput } from '../ports/audio-engine';
import type { Store } from './store';

/** How far the latest attempt to start a session got. */
export type StartStatus = 'ready' | 'starting' | 'microphoneDenied' | 'engineFailed';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

export interface AppState {
	/** Whether the settings and the tier are known. The diary loads after that. */
	readonly isReady: boolean;
	readonly settings: Settings;
	readonly settingsStatus: LoadStatus;
	readonly tier: Tier;
	/** Newest first. */
	readonly nights: readonly Night[];
	readonly diaryStatus: LoadStatus;
	readonly ranking: readonly SoundStat[];
	readonly session: SessionState;
	readonly startStatus: StartStatus;
	readonly output: AudioOutput;
	/** RMS of the latest frame, from 0 to 1: the room without the app's own sound. */
	readonly roomLevel: number;
	readonly hasClassifierFailed: boolean;
	readonly hasWriteFailed: boolean;
}

export type AppStore = Store<AppState>;

export const INITIAL_APP_STATE: AppState = {
	isReady: false,
	settings: DEFAULT_SETTINGS,
	settingsStatus: 'loading',
	tier: 'free',
	nights: [],
	diaryStatus: 'loading',
	ranking: [],
	session: IDLE_SESSION,
	startStatus: 'ready',
	output: { systemVolume: 1, deviceName: null },
	roomLevel: 0,
	hasClassifierFailed: false,
	hasWriteFailed: false,
};
