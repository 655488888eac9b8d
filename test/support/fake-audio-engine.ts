import type {
	AudioEngine,
	AudioEngineEvent,
	AudioEngineOptions,
	MicrophonePermission,
} from '../../src/application/ports/audio-engine';
import type { Shaping, SoundId } from '../../src/domain/sound';
import type { VolumeRamp } from '../../src/domain/volume-ramp';

/** Records what it is told, and emits only the events that a test gives it. */
export class FakeAudioEngine implements AudioEngine {
	permission: MicrophonePermission = 'granted';
	isAudioTaken = false;
	readonly startCalls: AudioEngineOptions[] = [];
	settingsOpenCount = 0;
	captureRestartCount = 0;
	isRunning = false;
	sound: { soundId: SoundId; shaping: Shaping } | null = null;
	ramp: VolumeRamp | null = null;
	emitEvent: (event: AudioEngineEvent) => void = () => {};

	getMicrophonePermission = async () => this.permission;
	requestMicrophonePermission = async () => this.permission;
	getOutput = async () => ({ systemVolume: 0.5, deviceName: null });

	async openSystemSettings() {
		this.settingsOpenCount++;
	}

	async start(options: AudioEngineOptions) {
		await this.resume();
		this.startCalls.push(options);
		this.isRunning = true;
	}

	stop() {
		this.isRunning = false;
	}

	async resume() {
		if (this.isAudioTaken) throw new Error('The audio is taken.');
	}

	restartCapture() {
		this.captureRestartCount++;
	}

	setSound(soundId: SoundId, shaping: Shaping) {
		this.sound = { soundId, shaping };
	}

	rampVolume(ramp: VolumeRamp) {
		this.ramp = ramp;
	}

	subscribe(listener: (event: AudioEngineEvent) => void) {
		this.emitEvent = listener;
		return () => {};
	}
}
