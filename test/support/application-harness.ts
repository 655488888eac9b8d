import { SimulatedClock } from '../../dev/audio-engine/simulated-clock';
import { FakeBilling } from '../../dev/fakeBilling';
import { MemoryStorage } from '../../dev/memory-storage';
import { createApplication } from '../../src/application/create-application';
import type { CryClassifier } from '../../src/application/ports/cry-classifier';
import { createKeyValueRepository } from '../../src/infrastructure/storage/key-value-repository';
import { FakeAudioEngine } from './fake-audio-engine';

/** More than the longest chain of awaits that one event starts. */
const MICROTASK_COUNT = 100;

/** Lets pending promises resolve without running any timer. */
export async function flushPromises() {
	for (let index = 0; index < MICROTASK_COUNT; index++) await Promise.resolve();
}

/** The real services and repository, on fakes that a test controls. */
export class ApplicationHarness {
	readonly clock = new SimulatedClock();
	readonly engine = new FakeAudioEngine();
	readonly billing = new FakeBilling(this.clock);
	readonly repository;
	readonly application;
	shouldFailClassifierLoad = false;
	shouldFailInference = false;
	private nightCount = 0;

	/** Its probability is the frame's first sample. */
	private readonly classifier: CryClassifier = {
		classifyFrame: async (samples) => {
			if (this.shouldFailInference) throw new Error('Inference failed.');
			return samples[0];
		},
	};

	constructor(readonly storage = new MemoryStorage()) {
		this.repository = createKeyValueRepository(storage);
		this.application = createApplication({
			audioEngine: this.engine,
			billing: this.billing,
			clock: this.clock,
			repository: this.repository,
			createId: () => `night-${++this.nightCount}`,
			loadClassifier: async () => {
				if (this.shouldFailClassifierLoad) throw new Error('Model is missing.');
				return this.classifier;
			},
		});
	}

	get state() {
		return this.application.store.getState();
	}

	async launch() {
		await this.application.launch();
		await flushPromises();
		return this;
	}

	async startNight() {
		await this.application.start.startNight();
		await flushPromises();
		return this;
	}

	async stopNight() {
		this.application.session.dispatch({ type: 'stopRequested' });
		await flushPromises();
	}

	async feedFrames(seconds: number, probability: number, inputLevel = 0.01) {
		for (let second = 0; second < seconds; second++) {
			this.clock.advanceMonotonicTime(1000);
			this.engine.emitEvent({
				type: 'frame',
				frame: { samples: Float32Array.of(probability), inputLevel },
			});
			this.engine.emitEvent({ type: 'tick' });
			await flushPromises();
		}
	}
}

export async function startHarnessNight() {
	const harness = await new ApplicationHarness().launch();
	return harness.startNight();
}
