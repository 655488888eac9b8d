import type { SessionAction, SessionCommand } from '../../domain/session/session-messages';
import { reduceSession } from '../../domain/session/session-reducer';
import type { SessionConfig } from '../../domain/session/session-state';
import { DEFAULT_SHAPING } from '../../domain/sound';
import { TIER_LIMITS } from '../../domain/tier-limits';
import type { AudioEngine } from '../ports/audio-engine';
import type { Clock } from '../ports/clock';
import type { AppStore } from '../state/app-state';
import type { DiaryService } from './diary-service';

/** Runs the session reducer and executes its commands through the ports. */
export class SessionService {
	/** Set for the rest of a session, so that a lapse does not change what is playing. */
	private isShapingAllowed = false;

	constructor(
		private readonly store: AppStore,
		private readonly audioEngine: AudioEngine,
		private readonly clock: Clock,
		private readonly diary: DiaryService
	) {}

	/** The engine must be running. A null `nightId` starts sound-only mode. */
	beginSession(nightId: string | null): void {
		this.isShapingAllowed = false;
		this.dispatch({ type: 'started', config: this.buildConfig(), nightId });
	}

	applySettings(): void {
		this.dispatch({ type: 'configChanged', config: this.buildConfig() });
	}

	dispatch(action: SessionAction): void {
		const { session } = this.store.getState();
		const { state, commands } = reduceSession(session, {
			...action,
			time: this.clock.getTime(),
		});
		if (state !== session) this.store.update({ session: state });
		commands.forEach((command) => this.executeCommand(command));
	}

	private buildConfig(): SessionConfig {
		const { settings, tier } = this.store.getState();
		const { volume, autoVolume, boost, timerMinutes, sensitivity, playMode } = settings;
		const soundId = settings.currentSoundId;
		this.isShapingAllowed ||= TIER_LIMITS[tier].canShapeSound;
		const shaping = this.isShapingAllowed ? settings.shaping[soundId] : DEFAULT_SHAPING;
		return { volume, autoVolume, boost, timerMinutes, sensitivity, playMode, soundId, shaping };
	}

	private executeCommand(command: SessionCommand): void {
		switch (command.type) {
			case 'setSound':
				return this.audioEngine.setSound(command.soundId, command.shaping);
			case 'rampVolume':
				return this.audioEngine.rampVolume(command.ramp);
			case 'restartCapture':
				return this.audioEngine.restartCapture();
			case 'resumeEngine':
				return void this.resumeEngine();
			case 'stopEngine':
				return this.audioEngine.stop(command.delaySeconds);
			case 'saveNight':
				return this.diary.saveNight(command.night);
			case 'saveHeartbeat':
				return this.diary.saveHeartbeat(command.nightId, command.timestamp);
		}
	}

	private async resumeEngine(): Promise<void> {
		try {
			await this.audioEngine.resume();
		} catch {
			// The audio is still taken. The session stays paused until the next request.
			return;
		}
		this.dispatch({ type: 'engineResumed' });
	}
}
