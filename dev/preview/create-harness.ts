import { loadLiteRt } from '@litertjs/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import modelAsset from '../../assets/models/cry-classifier.tflite';
import { createApplication, type Application } from '../../src/application/create-application';
import type { CryClassifier } from '../../src/application/ports/cry-classifier';
import { createStore, type Store } from '../../src/application/state/store';
import {
	createKeyValueRepository,
	type KeyValueStorage,
} from '../../src/infrastructure/storage/key-value-repository';
import coreAsset from '../audio-core/audio-core.wasm';
import { SimulatedAudioEngine } from '../audio-engine/simulated-audio-engine';
import { SimulatedClock } from '../audio-engine/simulated-clock';
import { createLiteRtClassifier } from '../classifier/litert-classifier';
import { FakeBilling } from '../fakeBilling';
import { PreviewRoom, SAMPLE_RATE } from './audio/preview-room';
import { TimeDriver } from './time-driver';

export interface HarnessState {
	/** The classifier's latest output. */
	readonly probability: number | null;
	readonly isClassifierBroken: boolean;
	readonly isStorageFull: boolean;
	readonly message: string;
}

/** The app with the stand-ins that it runs on, for the control panel to operate. */
export interface Harness {
	readonly application: Application;
	readonly billing: FakeBilling;
	readonly clock: SimulatedClock;
	readonly engine: SimulatedAudioEngine;
	readonly room: PreviewRoom;
	readonly store: Store<HarnessState>;
	readonly timeDriver: TimeDriver;
}

async function fetchAsset(assetId: number): Promise<ArrayBuffer> {
	const response = await fetch(Asset.fromModule(assetId).uri);
	return response.arrayBuffer();
}

function observeClassifier(classifier: CryClassifier, store: Harness['store']): CryClassifier {
	return {
		async classifyFrame(samples) {
			if (store.getState().isClassifierBroken)
				throw new Error('Simulated classifier failure.');
			const probability = await classifier.classifyFrame(samples);
			store.update({ probability });
			return probability;
		},
	};
}

function createFillableStorage(store: Harness['store']): KeyValueStorage {
	return {
		...AsyncStorage,
		async setItem(key, value) {
			if (store.getState().isStorageFull) throw new Error('Simulated full storage.');
			await AsyncStorage.setItem(key, value);
		},
	};
}

/** LiteRT logs its progress to stderr, which Expo would show as errors. Real failures reject. */
function loadRuntime(): Promise<unknown> {
	Object.assign(globalThis, { Module: { printErr: console.debug } });
	return loadLiteRt('/litert/');
}

export async function createHarness(): Promise<Harness> {
	const [coreBytes, modelBytes] = await Promise.all([
		fetchAsset(coreAsset),
		fetchAsset(modelAsset),
		loadRuntime(),
	]);
	const store = createStore<HarnessState>({
		probability: null,
		isClassifierBroken: false,
		isStorageFull: false,
		message: '',
	});
	const clock = new SimulatedClock();
	const billing = new FakeBilling(clock);
	const room = new PreviewRoom();
	const engine = new SimulatedAudioEngine({
		coreModule: await WebAssembly.compile(coreBytes),
		clock,
		sampleRate: SAMPLE_RATE,
		seed: 1,
		exchangeAudio: (playback) => room.exchangeAudio(playback),
		onOpenSystemSettings: () =>
			store.update({ message: 'A phone would open its settings now.' }),
	});
	const application = createApplication({
		audioEngine: engine,
		billing,
		clock,
		repository: createKeyValueRepository(createFillableStorage(store)),
		loadClassifier: async () =>
			observeClassifier(await createLiteRtClassifier(new Uint8Array(modelBytes)), store),
		createId: randomUUID,
	});
	const timeDriver = new TimeDriver(engine, clock);
	application.launch();
	timeDriver.runForever();
	return { application, billing, clock, engine, room, store, timeDriver };
}
