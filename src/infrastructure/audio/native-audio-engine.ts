import { Linking } from 'react-native';
import {
	audioEngineModule,
	type NativeFrame,
	type NativeOutput,
} from '../../../modules/audio-engine/src/audio-engine-module';
import type {
	AudioEngine,
	AudioEngineEvent,
	AudioFrame,
	AudioOutput,
	MicrophonePermission,
} from '../../application/ports/audio-engine';
import { SOUND_IDS } from '../../domain/sound';

export function createNativeAudioEngine(): AudioEngine {
	return {
		getMicrophonePermission,
		requestMicrophonePermission,
		openSystemSettings: () => Linking.openSettings(),
		getOutput: async () => convertOutput(await audioEngineModule.getOutput()),
		start: ({ isCaptureEnabled }) => audioEngineModule.start(isCaptureEnabled),
		stop: (delaySeconds) => audioEngineModule.stop(delaySeconds),
		resume: () => audioEngineModule.resume(),
		restartCapture: () => audioEngineModule.restartCapture(),
		setSound: (soundId, { tone, texture }) =>
			audioEngineModule.setSound(SOUND_IDS.indexOf(soundId), tone, texture),
		rampVolume: ({ startVolume, targetVolume, durationSeconds }) =>
			audioEngineModule.rampVolume(startVolume, targetVolume, durationSeconds),
		subscribe: subscribeToEvents,
	};
}

/** Android reports an expired one-time grant as denied, although it will still show the prompt. */
async function getMicrophonePermission(): Promise<MicrophonePermission> {
	const { status, canAskAgain } = await audioEngineModule.getMicrophonePermission();
	if (status === 'granted') {
		return 'granted';
	}
	return canAskAgain ? 'undetermined' : 'denied';
}

async function requestMicrophonePermission(): Promise<MicrophonePermission> {
	const { status } = await audioEngineModule.requestMicrophonePermission();
	return status === 'granted' ? 'granted' : 'denied';
}

function subscribeToEvents(listener: (event: AudioEngineEvent) => void): () => void {
	const subscriptions = [
		audioEngineModule.addListener('onTick', () => listener({ type: 'tick' })),
		audioEngineModule.addListener('onFrame', (frame) =>
			listener({ type: 'frame', frame: convertFrame(frame) })
		),
		audioEngineModule.addListener('onInterruptionBegan', () =>
			listener({ type: 'interruptionBegan' })
		),
		audioEngineModule.addListener('onInterruptionEnded', () =>
			listener({ type: 'interruptionEnded' })
		),
		audioEngineModule.addListener('onRouteChanged', (output) =>
			listener({ type: 'routeChanged', output: convertOutput(output) })
		),
		audioEngineModule.addListener('onOutputChanged', (output) =>
			listener({ type: 'outputChanged', output: convertOutput(output) })
		),
	];
	return () => subscriptions.forEach((subscription) => subscription.remove());
}

function convertOutput({ systemVolume, deviceName }: NativeOutput): AudioOutput {
	return { systemVolume, deviceName: deviceName ?? null };
}

function convertFrame({ sampleBytes, inputLevel }: NativeFrame): AudioFrame {
	const { buffer, byteOffset, byteLength } = sampleBytes;
	const sampleCount = byteLength / Float32Array.BYTES_PER_ELEMENT;
	return { samples: new Float32Array(buffer, byteOffset, sampleCount), inputLevel };
}
