import { Linking } from 'react-native';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createNativeAudioEngine } from '../../../src/infrastructure/audio/native-audio-engine';
import { fakeModule, nativeEvents } from './fake-audio-engine-module';

vi.mock('expo', async () => {
	const fake = await import('./fake-audio-engine-module');
	return { requireNativeModule: () => fake.fakeModule };
});
vi.mock('react-native', () => ({ Linking: { openSettings: vi.fn() } }));

const engine = createNativeAudioEngine();

function recordEvents() {
	const events = [];
	engine.subscribe((event) => events.push(event));
	return events;
}

afterEach(() => {
	vi.resetAllMocks();
	nativeEvents.removeAllListeners();
});

describe('microphone permission', () => {
	it.each([
		{ status: 'granted', canAskAgain: true, expected: 'granted' },
		{ status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
		{ status: 'denied', canAskAgain: true, expected: 'undetermined' },
		{ status: 'denied', canAskAgain: false, expected: 'denied' },
	])(
		'reads $status with canAskAgain $canAskAgain as $expected',
		async ({ expected, ...response }) => {
			fakeModule.getMicrophonePermission.mockResolvedValue(response);
			await expect(engine.getMicrophonePermission()).resolves.toBe(expected);
		}
	);

	it.each(['granted', 'denied'])('returns %s as the outcome of the prompt', async (status) => {
		fakeModule.requestMicrophonePermission.mockResolvedValue({ status, canAskAgain: true });
		await expect(engine.requestMicrophonePermission()).resolves.toBe(status);
	});

	it("opens the app's page in the system settings", async () => {
		await engine.openSystemSettings();
		expect(Linking.openSettings).toHaveBeenCalledOnce();
	});
});

describe('commands', () => {
	it.each([true, false])('starts with isCaptureEnabled %s', async (isCaptureEnabled) => {
		await engine.start({ isCaptureEnabled });
		expect(fakeModule.start).toHaveBeenCalledExactlyOnceWith(isCaptureEnabled);
	});

	it.each(['start', 'resume'])('rejects when the native %s rejects', async (name) => {
		fakeModule[name].mockRejectedValue(new Error('A call holds the audio.'));
		await expect(engine[name]({ isCaptureEnabled: true })).rejects.toThrow('A call holds');
	});

	it('passes the stop delay', () => {
		engine.stop(0.5);
		expect(fakeModule.stop).toHaveBeenCalledExactlyOnceWith(0.5);
	});

	it('restarts the capture', () => {
		engine.restartCapture();
		expect(fakeModule.restartCapture).toHaveBeenCalledOnce();
	});

	it.each([
		['womb', 0],
		['pink', 2],
		['dryer', 6],
	])("sends %s as the core's index %i, with its shaping", (soundId, soundIndex) => {
		engine.setSound(soundId, { tone: -0.25, texture: 0.75 });
		expect(fakeModule.setSound).toHaveBeenCalledExactlyOnceWith(soundIndex, -0.25, 0.75);
	});

	it('sends a ramp as start, target and duration', () => {
		engine.rampVolume({ startVolume: 30, targetVolume: 40, durationSeconds: 10 });
		expect(fakeModule.rampVolume).toHaveBeenCalledExactlyOnceWith(30, 40, 10);
	});

	it('reads an absent device name as the loudspeaker', async () => {
		fakeModule.getOutput.mockResolvedValue({ systemVolume: 0.5 });
		await expect(engine.getOutput()).resolves.toEqual({ systemVolume: 0.5, deviceName: null });
	});
});

describe('events', () => {
	it.each([
		['onTick', 'tick'],
		['onInterruptionBegan', 'interruptionBegan'],
		['onInterruptionEnded', 'interruptionEnded'],
	])('maps %s to %s', (eventName, type) => {
		const events = recordEvents();
		nativeEvents.emit(eventName, {});
		expect(events).toEqual([{ type }]);
	});

	it.each([
		['onRouteChanged', 'routeChanged'],
		['onOutputChanged', 'outputChanged'],
	])('maps %s to %s with the output', (eventName, type) => {
		const events = recordEvents();
		const output = { systemVolume: 0.25, deviceName: 'Nursery speaker' };
		nativeEvents.emit(eventName, output);
		expect(events).toEqual([{ type, output }]);
	});

	it('reads only the bytes of the frame as float32 samples', () => {
		const events = recordEvents();
		const sampleBytes = new Uint8Array(Float32Array.of(9, 0.5, -0.25, 9).buffer, 4, 8);
		nativeEvents.emit('onFrame', { sampleBytes, inputLevel: 0.125 });
		expect(events).toEqual([
			{ type: 'frame', frame: { samples: Float32Array.of(0.5, -0.25), inputLevel: 0.125 } },
		]);
	});

	it('removes every native listener on unsubscribe', () => {
		const unsubscribe = engine.subscribe(vi.fn());
		unsubscribe();
		expect(nativeEvents.eventNames()).toEqual([]);
	});
});
