import { EventEmitter } from 'node:events';
import { vi } from 'vitest';

export const nativeEvents = new EventEmitter();

/** Stands in for what `requireNativeModule('AudioEngine')` returns on a phone. */
export const fakeModule = {
	getMonotonicMs: vi.fn(),
	getMicrophonePermission: vi.fn(),
	requestMicrophonePermission: vi.fn(),
	getOutput: vi.fn(),
	start: vi.fn(),
	stop: vi.fn(),
	resume: vi.fn(),
	restartCapture: vi.fn(),
	setSound: vi.fn(),
	rampVolume: vi.fn(),
	addListener(eventName, listener) {
		nativeEvents.on(eventName, listener);
		return { remove: () => nativeEvents.off(eventName, listener) };
	},
};
