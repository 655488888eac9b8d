import type { CryEpisode, Night } from '../../src/domain/night';
import type { SoundId } from '../../src/domain/sound';

export function createTimestampAt(isoTime: string) {
	return { epochMs: Date.parse(isoTime), utcOffsetMinutes: 0 };
}

export function createEpisode(changes: Partial<CryEpisode> = {}): CryEpisode {
	return {
		id: 'stored-1',
		nightId: 'stored',
		detectedAt: createTimestampAt('2027-01-09T23:00:00Z'),
		calmedAt: createTimestampAt('2027-01-09T23:00:40Z'),
		calmSeconds: 40,
		soundId: 'pink',
		peakVolume: 40,
		userStopped: false,
		...changes,
	};
}

export function createEpisodes(soundId: SoundId, calmTimes: number[]) {
	return calmTimes.map((calmSeconds) => createEpisode({ soundId, calmSeconds }));
}

export function createNight(changes: Partial<Night> = {}): Night {
	return {
		id: 'stored',
		startedAt: createTimestampAt('2027-01-09T20:00:00Z'),
		endedAt: createTimestampAt('2027-01-10T06:30:00Z'),
		startSoundId: 'pink',
		status: 'ended',
		timerMinutes: null,
		notes: '',
		episodes: [],
		...changes,
	};
}
