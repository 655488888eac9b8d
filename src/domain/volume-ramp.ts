/** A change that is linear in volume points (0 to 100). A zero duration is a step. */
export interface VolumeRamp {
	readonly startVolume: number;
	readonly targetVolume: number;
	readonly durationSeconds: number;
}
