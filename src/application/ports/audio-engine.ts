import type { Shaping, SoundId } from '../../domain/sound';
import type { VolumeRamp } from '../../domain/volume-ramp';

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface AudioOutput {
	/** The phone's own media volume, from 0 to 1. */
	readonly systemVolume: number;
	/** The connected speaker's name, or null for the phone's loudspeaker. */
	readonly deviceName: string | null;
}

export interface AudioFrame {
	/** One second of mono audio at 16 kHz, after echo cancellation. */
	readonly samples: Float32Array;
	/** RMS of the raw microphone over that second, from 0 to 1. Digital silence is exactly 0. */
	readonly inputLevel: number;
}

export type AudioEngineEvent =
	/** One per second of rendered audio, with or without a microphone, also at volume 0. */
	| { readonly type: 'tick' }
	| { readonly type: 'frame'; readonly frame: AudioFrame }
	/** A call or another app took the audio. Playback and frames stop until `resume` succeeds. */
	| { readonly type: 'interruptionBegan' }
	/** The audio is available again. The engine stays paused until `resume` is called. */
	| { readonly type: 'interruptionEnded' }
	/** Playback moved to another device. The engine has already set its volume to 0. */
	| { readonly type: 'routeChanged'; readonly output: AudioOutput }
	/** Also emitted while the engine is stopped. */
	| { readonly type: 'outputChanged'; readonly output: AudioOutput };

export interface AudioEngineOptions {
	readonly isCaptureEnabled: boolean;
}

export interface AudioEngine {
	getMicrophonePermission(): Promise<MicrophonePermission>;
	/** Shows the system prompt when the system still allows one, and returns the outcome. */
	requestMicrophonePermission(): Promise<MicrophonePermission>;
	openSystemSettings(): Promise<void>;
	getOutput(): Promise<AudioOutput>;
	/** Starts rendering at volume 0. It replaces an engine that is still fading out. */
	start(options: AudioEngineOptions): Promise<void>;
	/** Keeps rendering for `delaySeconds`, so that a fade-out completes, then releases the audio. */
	stop(delaySeconds: number): void;
	/** Continues at volume 0 after an interruption. Rejects while the audio is still taken. */
	resume(): Promise<void>;
	/** Reopens the microphone and leaves playback running. Missing frames reveal a failure. */
	restartCapture(): void;
	/** A new `soundId` crossfades over 1.5 s. The same `soundId` changes only its shaping. */
	setSound(soundId: SoundId, shaping: Shaping): void;
	/** Runs on the sample clock and replaces any ramp in progress. */
	rampVolume(ramp: VolumeRamp): void;
	/** Returns the function that unsubscribes. */
	subscribe(listener: (event: AudioEngineEvent) => void): () => void;
}
