const NEAR_ZERO_APP_VOLUME = 3;
const NEAR_ZERO_SYSTEM_VOLUME = 0.07;

export type MutedControl = 'system' | 'app';

/** The volume control that would make the sound inaudible, if any. */
export function findMutedControl(appVolume: number, systemVolume: number): MutedControl | null {
	if (systemVolume <= NEAR_ZERO_SYSTEM_VOLUME) return 'system';
	return appVolume <= NEAR_ZERO_APP_VOLUME ? 'app' : null;
}
