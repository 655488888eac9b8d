import type { Clock } from '../../src/application/ports/clock';
import { createTimestamp, type ClockReading } from '../../src/domain/time';

/** Monotonic time moves only when advanced. The time of day is the computer's, plus a shift. */
export class SimulatedClock implements Clock {
	private monotonicMs = 0;
	private wallClockShiftMs = 0;

	getTime(): ClockReading {
		const timestamp = createTimestamp(new Date(Date.now() + this.wallClockShiftMs));
		return { timestamp, monotonicMs: this.monotonicMs };
	}

	advanceMonotonicTime(durationMs: number): void {
		this.monotonicMs += durationMs;
	}

	shiftWallClock(durationMs: number): void {
		this.wallClockShiftMs += durationMs;
	}
}
