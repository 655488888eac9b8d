import { normalizeSettings, type Settings } from '../../domain/settings';
import { DEFAULT_SOUND_ID, type Shaping, type SoundId } from '../../domain/sound';
import { isSoundUnlocked, TIER_LIMITS } from '../../domain/tier-limits';
import type { Repository } from '../ports/repository';
import type { AppStore } from '../state/app-state';
import type { WriteQueue } from './write-queue';

/** The settings that every tier may change. */
export type SettingsChanges = Partial<Omit<Settings, 'currentSoundId' | 'shaping'>>;

export class SettingsService {
	constructor(
		private readonly store: AppStore,
		private readonly repository: Repository,
		private readonly writeQueue: WriteQueue
	) {}

	async loadSettings(): Promise<void> {
		try {
			this.store.update({
				settings: await this.repository.loadSettings(),
				settingsStatus: 'loaded',
			});
		} catch {
			this.store.update({ settingsStatus: 'failed' });
		}
	}

	updateSettings(changes: SettingsChanges): void {
		this.applyChanges(changes);
	}

	/** A locked sound leaves the current one in place. */
	selectSound(soundId: SoundId): void {
		if (isSoundUnlocked(soundId, this.store.getState().tier)) {
			this.applyChanges({ currentSoundId: soundId });
		}
	}

	shapeCurrentSound(changes: Partial<Shaping>): void {
		const { settings, tier } = this.store.getState();
		if (!TIER_LIMITS[tier].canShapeSound) return;
		const { shaping, currentSoundId } = settings;
		this.applyChanges({
			shaping: { ...shaping, [currentSoundId]: { ...shaping[currentSoundId], ...changes } },
		});
	}

	/** After a lapse, falls back to the default sound, but never during a session. */
	replaceLockedSound(): void {
		const { isReady, session, settings, tier } = this.store.getState();
		if (isReady && session.kind === 'idle' && !isSoundUnlocked(settings.currentSoundId, tier)) {
			this.selectSound(DEFAULT_SOUND_ID);
		}
	}

	private applyChanges(changes: Partial<Settings>): void {
		const { settings: previousSettings, settingsStatus } = this.store.getState();
		const settings = normalizeSettings({ ...previousSettings, ...changes });
		// After a failed read, saving would replace the stored settings with defaults.
		if (settingsStatus === 'loaded') {
			this.writeQueue.enqueue('settings', () => this.repository.saveSettings(settings));
		}
		this.store.update({ settings });
	}
}
