import type { CryClassifier } from '../ports/cry-classifier';
import type { AppStore } from '../state/app-state';

/** Loads the classifier once, runs one inference at a time, and reports failures in the store. */
export class ClassifierService {
	private loading: Promise<CryClassifier> | null = null;
	private lastInference: Promise<unknown> = Promise.resolve();

	constructor(
		private readonly store: AppStore,
		private readonly loadClassifier: () => Promise<CryClassifier>
	) {}

	/** Resolves to whether the classifier is usable. A failed load is retried by the next call. */
	async prepareClassifier(): Promise<boolean> {
		return (await this.runWithClassifier(async () => true)) ?? false;
	}

	/** Resolves to the cry probability, or to null if inference failed. */
	classifyFrame(samples: Float32Array): Promise<number | null> {
		const inference = this.lastInference.then(() =>
			this.runWithClassifier((classifier) => classifier.classifyFrame(samples))
		);
		this.lastInference = inference;
		return inference;
	}

	private async runWithClassifier<Result>(
		operation: (classifier: CryClassifier) => Promise<Result>
	): Promise<Result | null> {
		this.loading ??= this.loadClassifier().catch((error: unknown) => {
			this.loading = null;
			throw error;
		});
		const result = await this.loading.then(operation).catch(() => null);
		const hasClassifierFailed = result === null;
		if (hasClassifierFailed !== this.store.getState().hasClassifierFailed) {
			this.store.update({ hasClassifierFailed });
		}
		return result;
	}
}
