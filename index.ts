import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/app';
import { createApplication } from './src/application/create-application';
import { createDeviceClock } from './src/infrastructure/audio/device-clock';
import { createNativeAudioEngine } from './src/infrastructure/audio/native-audio-engine';
import { createOfflineBilling } from './src/infrastructure/billing/offline-billing';
import { loadTfliteClassifier } from './src/infrastructure/classifier/tflite-classifier';
import { createKeyValueRepository } from './src/infrastructure/storage/key-value-repository';

const repository = createKeyValueRepository(AsyncStorage);
const application = createApplication({
	audioEngine: createNativeAudioEngine(),
	billing: createOfflineBilling(repository),
	clock: createDeviceClock(),
	repository,
	loadClassifier: loadTfliteClassifier,
	createId: randomUUID,
});

function Root(): ReactElement {
	return createElement(SafeAreaProvider, null, createElement(App, { application }));
}

preventAutoHideAsync();
application.launch();
registerRootComponent(Root);
