import { BLOCK_MS, type SimulatedAudioEngine } from '../audio-engine/simulated-audio-engine';
import type { SimulatedClock } from '../audio-engine/simulated-clock';

/** Limits one step, so that a slow computer falls short of the speed instead of freezing. */
const MAX_STEP_MS = 4000;

/** Advances simulated time at a multiple of real time. */
export class TimeDriver {
	speed = 1;

	private lastStep = Promise.resolve();

	constructor(
		private readonly engine: SimulatedAudioEngine,
		private readonly clock: SimulatedClock
	) {}

	setSpeed(speed: number): void {
		this.speed = speed;
	}

	async runForever(): Promise<never> {
		let previousTimeMs = performance.now();
		let dueMs = 0;
		for (;;) {
			await new Promise((resolve) => setTimeout(resolve, BLOCK_MS / 2));
			const timeMs = performance.now();
			dueMs = Math.min(MAX_STEP_MS, dueMs + (timeMs - previousTimeMs) * this.speed);
			previousTimeMs = timeMs;
			const stepMs = dueMs - (dueMs % BLOCK_MS);
			dueMs -= stepMs;
			// The computer's own clock already covers the real share of the step.
			if (stepMs > 0) await this.runStep(stepMs, stepMs - stepMs / Math.max(1, this.speed));
		}
	}

	/** Runs `durationMs` of simulated time as fast as the computer can. */
	skipTime(durationMs: number): Promise<void> {
		return this.runStep(durationMs, durationMs);
	}

	private runStep(durationMs: number, wallClockShiftMs: number): Promise<void> {
		this.lastStep = this.lastStep.then(async () => {
			await this.engine.advanceTime(durationMs);
			this.clock.shiftWallClock(wallClockShiftMs);
		});
		return this.lastStep;
	}
}
