import type { Night } from '../night';
import type { Shaping, SoundId } from '../sound';
import type { ClockReading, Timestamp } from '../time';
import type { VolumeRamp } from '../volume-ramp';
import type { SessionConfig } from './session-state';

export type SessionAction =
	/** The engine is running. A null `nightId` starts sound-only mode. */
	| { readonly type: 'started'; readonly config: SessionConfig; readonly nightId: string | null }
	| { readonly type: 'stopRequested' }
	| { readonly type: 'tick' }
	/** The microphone delivered a frame that is not digital silence. */
	| { readonly type: 'frameCaptured' }
	| { readonly type: 'frameClassified'; readonly probability: number }
	| { readonly type: 'configChanged'; readonly config: SessionConfig }
	/** A timer chip was chosen, possibly the one already in force. */
	| { readonly type: 'timerSelected' }
	/** The "+15 min" button. */
	| { readonly type: 'timerExtended' }
	| { readonly type: 'playRequested' }
	| { readonly type: 'pauseRequested' }
	| { readonly type: 'routeChanged' }
	| { readonly type: 'interruptionBegan' }
	/** The audio may be available again. */
	| { readonly type: 'resumeRequested' }
	| { readonly type: 'engineResumed' };

export type SessionEvent = SessionAction & { readonly time: ClockReading };

export type SessionCommand =
	| { readonly type: 'setSound'; readonly soundId: SoundId; readonly shaping: Shaping }
	| { readonly type: 'rampVolume'; readonly ramp: VolumeRamp }
	| { readonly type: 'restartCapture' }
	| { readonly type: 'resumeEngine' }
	| { readonly type: 'stopEngine'; readonly delaySeconds: number }
	| { readonly type: 'saveNight'; readonly night: Night }
	| { readonly type: 'saveHeartbeat'; readonly nightId: string; readonly timestamp: Timestamp };
