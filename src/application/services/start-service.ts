import { pickStartSound } from '../../domain/ranking';
import type { Adapters } from '../ports/adapters';
import type { AppStore, StartStatus } from '../state/app-state';
import type { ClassifierService } from './classifier-service';
import type { EntitlementService } from './entitlement-service';
import type { SessionService } from './session-service';
import type { SettingsService } from './settings-service';

interface StartDependencies extends Pick<Adapters, 'audioEngine' | 'createId'> {
	readonly store: AppStore;
	readonly classifier: ClassifierService;
	readonly entitlement: EntitlementService;
	readonly session: SessionService;
	readonly settings: SettingsService;
}

/** The asynchronous steps between a tap and a running session. */
export class StartService {
	constructor(private readonly dependencies: StartDependencies) {}

	/** Without a classifier it plays the sound only, since its Night would be logged as quiet. */
	startNight(): Promise<void> {
		const { audioEngine, classifier, createId } = this.dependencies;
		return this.runStart(async () => {
			if ((await audioEngine.requestMicrophonePermission()) !== 'granted') {
				return 'microphoneDenied';
			}
			return this.startSession((await classifier.prepareClassifier()) ? createId() : null);
		});
	}

	startSoundOnly(): Promise<void> {
		return this.runStart(() => this.startSession(null));
	}

	/** Leaves "Microphone needed" once access has been granted in the system settings. */
	async recheckPermission(): Promise<void> {
		const { audioEngine, store } = this.dependencies;
		const permission = await audioEngine.getMicrophonePermission();
		if (permission === 'granted' && store.getState().startStatus === 'microphoneDenied') {
			store.update({ startStatus: 'ready' });
		}
	}

	private async runStart(attempt: () => Promise<StartStatus>): Promise<void> {
		const { store } = this.dependencies;
		const { session, startStatus } = store.getState();
		if (session.kind === 'active' || startStatus === 'starting') return;
		store.update({ startStatus: 'starting' });
		store.update({ startStatus: await attempt().catch((): StartStatus => 'engineFailed') });
	}

	private async startSession(nightId: string | null): Promise<StartStatus> {
		const { audioEngine, entitlement, session, settings, store } = this.dependencies;
		await audioEngine.start({ isCaptureEnabled: nightId !== null });
		entitlement.refreshTier();
		const state = store.getState();
		settings.selectSound(pickStartSound(state.settings, state.tier, state.ranking));
		session.beginSession(nightId);
		return 'ready';
	}
}
