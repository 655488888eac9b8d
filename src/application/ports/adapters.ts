import type { AudioEngine } from './audio-engine';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CryClassifier } from './cry-classifier';
import type { Repository } from './repository';

/** Everything that an entry point passes to the app. */
export interface Adapters {
	readonly audioEngine: AudioEngine;
	readonly billing: Billing;
	readonly clock: Clock;
	readonly repository: Repository;
	readonly loadClassifier: () => Promise<CryClassifier>;
	readonly createId: () => string;
}
