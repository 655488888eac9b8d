import { MS_PER_SECOND } from './time';

/** A change that is linear in volume points (0 to 100). A zero duration is a step. */
export interface VolumeRamp {
	readonly startVolume: number;
	readonly targetVolume: number;
	readonly durationSeconds: number;
}

export interface ScheduledRamp extends VolumeRamp {
	/** Monotonic time. */
	readonly startedAtMs: number;
}

export function getRemainingRampSeconds(ramp: ScheduledRamp, nowMs: number): number {
	return Math.max(0, ramp.durationSeconds - (nowMs - ramp.startedAtMs) / MS_PER_SECOND);
}

export function getRampVolume(ramp: ScheduledRamp, nowMs: number): number {
	const remainingSeconds = getRemainingRampSeconds(ramp, nowMs);
	if (remainingSeconds === 0) return ramp.targetVolume;
	const progress = 1 - remainingSeconds / ramp.durationSeconds;
	return ramp.startVolume + (ramp.targetVolume - ramp.startVolume) * progress;
}
