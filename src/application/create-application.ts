import type { TimerPreset } from '../domain/settings';
import type { Adapters } from './ports/adapters';
import type { Clock } from './ports/clock';
import { ClassifierService } from './services/classifier-service';
import { DiaryService } from './services/diary-service';
import { EngineEventHandler } from './services/engine-event-handler';
import { EntitlementService } from './services/entitlement-service';
import { SessionService } from './services/session-service';
import { SettingsService } from './services/settings-service';
import { StartService } from './services/start-service';
import { WriteQueue } from './services/write-queue';
import { INITIAL_APP_STATE, type AppStore } from './state/app-state';
import { createStore } from './state/store';

/** Lives as long as the process, not the React tree, so a Night outlasts its screens. */
export interface Application {
	readonly store: AppStore;
	readonly clock: Clock;
	readonly diary: DiaryService;
	readonly session: SessionService;
	readonly settings: SettingsService;
	readonly start: StartService;
	/** Loads stored data. The store is ready for the first screen before the diary is read. */
	launch(): Promise<void>;
	/** Catches up on what may have changed while the app was not visible. */
	handleForeground(): Promise<void>;
	selectTimer(timerMinutes: TimerPreset): void;
	openSystemSettings(): Promise<void>;
}

function followSettings(store: AppStore, settings: SettingsService, session: SessionService): void {
	let applied = store.getState();
	store.subscribe(() => {
		const state = store.getState();
		const hasChanged = state.settings !== applied.settings || state.tier !== applied.tier;
		applied = state;
		if (hasChanged) session.applySettings();
		settings.replaceLockedSound();
	});
}

export function createApplication(adapters: Adapters): Application {
	const { audioEngine, billing, clock, createId, loadClassifier, repository } = adapters;
	const store = createStore(INITIAL_APP_STATE);
	const writeQueue = new WriteQueue(store);
	const settings = new SettingsService(store, repository, writeQueue);
	const diary = new DiaryService(store, repository, writeQueue);
	const entitlement = new EntitlementService(store, billing, clock);
	const classifier = new ClassifierService(store, loadClassifier);
	const session = new SessionService(store, audioEngine, clock, diary);
	const start = new StartService({
		audioEngine,
		classifier,
		createId,
		entitlement,
		session,
		settings,
		store,
	});
	const engineEvents = new EngineEventHandler(store, session, classifier);

	audioEngine.subscribe((event) => engineEvents.handleEvent(event));
	followSettings(store, settings, session);

	async function refreshOutput(): Promise<void> {
		store.update({ output: await audioEngine.getOutput() });
	}

	return {
		store,
		clock,
		diary,
		session,
		settings,
		start,
		async launch() {
			await Promise.all([settings.loadSettings(), entitlement.loadEntitlement()]);
			store.update({ isReady: true });
			await Promise.all([diary.loadDiary(), classifier.prepareClassifier(), refreshOutput()]);
		},
		async handleForeground() {
			entitlement.refreshTier();
			writeQueue.scheduleFlush();
			session.dispatch({ type: 'resumeRequested' });
			await Promise.all([start.recheckPermission(), refreshOutput()]);
		},
		selectTimer(timerMinutes) {
			settings.updateSettings({ timerMinutes });
			session.dispatch({ type: 'timerSelected' });
		},
		openSystemSettings: () => audioEngine.openSystemSettings(),
	};
}
