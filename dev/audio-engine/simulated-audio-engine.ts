import type {
	AudioEngine,
	AudioEngineEvent,
	AudioEngineOptions,
	AudioOutput,
	MicrophonePermission,
} from '../../src/application/ports/audio-engine';
import type { Shaping, SoundId } from '../../src/domain/sound';
import { MS_PER_SECOND } from '../../src/domain/time';
import type { VolumeRamp } from '../../src/domain/volume-ramp';
import { AudioCore } from '../audio-core/audio-core';
import type { SimulatedClock } from './simulated-clock';

export const BLOCK_MS = 50;

export interface SimulatedEngineOptions {
	readonly coreModule: WebAssembly.Module;
	readonly clock: SimulatedClock;
	readonly sampleRate: number;
	readonly seed: number;
	/** Receives each block that the speaker plays, and returns what the microphone hears. */
	readonly exchangeAudio: (playback: Float32Array) => Float32Array;
	readonly onOpenSystemSettings?: () => void;
}

/** The real audio core inside a stand-in for the phone. Time passes only in `advanceTime`. */
export class SimulatedAudioEngine implements AudioEngine {
	private microphonePermission: MicrophonePermission = 'undetermined';
	private isMicrophoneMuted = false;
	private readonly listeners = new Set<(event: AudioEngineEvent) => void>();
	private core: AudioCore | null = null;
	private output: AudioOutput = { systemVolume: 0.6, deviceName: null };
	private isCaptureEnabled = false;
	private isCallActive = false;
	private isPaused = false;
	private releaseAtMs = Infinity;

	constructor(private readonly options: SimulatedEngineOptions) {}

	async getMicrophonePermission(): Promise<MicrophonePermission> {
		return this.microphonePermission;
	}

	async requestMicrophonePermission(): Promise<MicrophonePermission> {
		if (this.microphonePermission === 'undetermined') this.microphonePermission = 'granted';
		return this.microphonePermission;
	}

	async openSystemSettings(): Promise<void> {
		this.options.onOpenSystemSettings?.();
	}

	async getOutput(): Promise<AudioOutput> {
		return this.output;
	}

	async start({ isCaptureEnabled }: AudioEngineOptions): Promise<void> {
		await this.resume();
		const { coreModule, sampleRate, seed } = this.options;
		this.core = new AudioCore(coreModule, {
			playbackSampleRate: sampleRate,
			captureSampleRate: sampleRate,
			seed,
		});
		this.isCaptureEnabled = isCaptureEnabled;
		this.releaseAtMs = Infinity;
	}

	stop(delaySeconds: number): void {
		this.releaseAtMs = this.options.clock.getTime().monotonicMs + delaySeconds * MS_PER_SECOND;
	}

	async resume(): Promise<void> {
		if (this.isCallActive) throw new Error('A call holds the audio.');
		this.isPaused = false;
	}

	/** Has no effect, like a retry on a phone while another app holds the microphone. */
	restartCapture(): void {}

	setSound(soundId: SoundId, shaping: Shaping): void {
		this.core?.setSound(soundId, shaping);
	}

	rampVolume(ramp: VolumeRamp): void {
		this.core?.rampVolume(ramp);
	}

	subscribe(listener: (event: AudioEngineEvent) => void): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	/** The volume that the audio core is playing. */
	getVolume(): number {
		return this.core && !this.isPaused ? this.core.getVolume() : 0;
	}

	setMicrophonePermission(permission: MicrophonePermission): void {
		this.microphonePermission = permission;
	}

	/** A muted microphone delivers zeros, as when the system gives it to another app. */
	setMicrophoneMuted(isMuted: boolean): void {
		this.isMicrophoneMuted = isMuted;
	}

	setCallActive(isCallActive: boolean): void {
		this.isCallActive = isCallActive;
		if (!this.core) return;
		this.isPaused ||= isCallActive;
		this.emitEvent({ type: isCallActive ? 'interruptionBegan' : 'interruptionEnded' });
	}

	setOutput(changes: Partial<AudioOutput>): void {
		const output = { ...this.output, ...changes };
		const hasRouteChanged = output.deviceName !== this.output.deviceName;
		this.output = output;
		this.emitEvent({ type: hasRouteChanged ? 'routeChanged' : 'outputChanged', output });
	}

	/** Runs whole blocks, and lets the classifier finish with each frame before the next. */
	async advanceTime(durationMs: number): Promise<void> {
		for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BLOCK_MS) {
			for (const event of this.processBlock()) {
				this.emitEvent(event);
				if (event.type === 'frame') await new Promise((resolve) => setTimeout(resolve));
			}
		}
	}

	private processBlock(): AudioEngineEvent[] {
		const { clock, exchangeAudio, sampleRate } = this.options;
		if (clock.getTime().monotonicMs >= this.releaseAtMs) this.core = null;
		clock.advanceMonotonicTime(BLOCK_MS);
		if (!this.core || this.isPaused) return [];

		const playback = new Float32Array((sampleRate * BLOCK_MS) / MS_PER_SECOND);
		this.core.renderPlayback(playback);
		const microphone = exchangeAudio(playback);
		if (this.isCaptureEnabled) {
			this.core.pushCapture(this.isMicrophoneMuted ? microphone.fill(0) : microphone);
		}
		const frame = this.core.readFrame();
		const events: AudioEngineEvent[] = frame ? [{ type: 'frame', frame }] : [];
		return this.core.consumeTicks() > 0 ? [...events, { type: 'tick' }] : events;
	}

	private emitEvent(event: AudioEngineEvent): void {
		this.listeners.forEach((listener) => listener(event));
	}
}
