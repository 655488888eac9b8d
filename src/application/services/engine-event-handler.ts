import type { AudioEngineEvent, AudioFrame } from '../ports/audio-engine';
import type { AppStore } from '../state/app-state';
import type { ClassifierService } from './classifier-service';
import type { SessionService } from './session-service';

/** Hermes is slow per sample, and a level for display needs only a few hundred of them. */
const LEVEL_STRIDE = 61;

function estimateRms(samples: Float32Array): number {
	let energy = 0;
	for (let index = 0; index < samples.length; index += LEVEL_STRIDE)
		energy += samples[index] ** 2;
	return Math.sqrt(energy / Math.ceil(samples.length / LEVEL_STRIDE));
}

/** Turns the audio engine's events into session events. It keeps no samples. */
export class EngineEventHandler {
	constructor(
		private readonly store: AppStore,
		private readonly session: SessionService,
		private readonly classifier: ClassifierService
	) {}

	handleEvent(event: AudioEngineEvent): void {
		switch (event.type) {
			case 'tick':
			case 'interruptionBegan':
				return this.session.dispatch({ type: event.type });
			case 'interruptionEnded':
				return this.session.dispatch({ type: 'resumeRequested' });
			case 'frame':
				return void this.handleFrame(event.frame);
			case 'routeChanged':
				this.store.update({ output: event.output });
				return this.session.dispatch({ type: 'routeChanged' });
			case 'outputChanged':
				return this.store.update({ output: event.output });
		}
	}

	private async handleFrame({ samples, inputLevel }: AudioFrame): Promise<void> {
		this.store.update({ roomLevel: estimateRms(samples) });
		// Digital silence means a dead or muted microphone, and must not count as calm.
		if (inputLevel === 0) return;
		// Without a classifier nothing is heard, so the capture timeout is left to run.
		if (!this.store.getState().hasClassifierFailed)
			this.session.dispatch({ type: 'frameCaptured' });
		const probability = await this.classifier.classifyFrame(samples);
		if (probability !== null) this.session.dispatch({ type: 'frameClassified', probability });
	}
}
