import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { audioEngineModule } from '../../modules/audio-engine/src/audio-engine-module';
import { flushPromises } from '../support/application-harness';
import { pressControl, runAction } from './render-app';
import '../../index';

// Only the native side is replaced. Every adapter above it is the one that ships.
jest.mock('expo', () => ({
	...jest.requireActual<object>('expo'),
	registerRootComponent: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'night' }));
jest.mock('expo-asset', () => ({
	Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///model' }) }) },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('@react-native-async-storage/async-storage', () =>
	jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: async () => ({}) }));
jest.mock('../../assets/models/cry-classifier.tflite', () => 1);
jest.mock('../../modules/audio-engine/src/audio-engine-module', () => ({
	audioEngineModule: {
		addListener: () => ({ remove() {} }),
		getMonotonicMs: () => 0,
		getOutput: async () => ({ systemVolume: 1 }),
		getMicrophonePermission: async () => ({ status: 'granted' }),
		requestMicrophonePermission: async () => ({ status: 'granted' }),
		start: jest.fn(),
		setSound: jest.fn(),
		rampVolume: jest.fn(),
	},
}));

test('in the production entry, a tap on the core reaches the native module', async () => {
	const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
	render(<Root />);
	await runAction(flushPromises);
	await pressControl('Start the night');
	expect(screen.getByText('Listening')).toBeOnTheScreen();
	expect(audioEngineModule.start).toHaveBeenCalledWith(true);
	expect(audioEngineModule.rampVolume).toHaveBeenCalledWith(0, 30, 2);
});
