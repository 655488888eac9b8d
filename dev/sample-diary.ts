import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { Night } from '../src/domain/night';
import type { SoundId } from '../src/domain/sound';
import { createTimestamp } from '../src/domain/time';

const SAMPLE_NIGHTS: { soundId: SoundId; calmTimes: number[] }[] = [
	{ soundId: 'surf', calmTimes: [30, 40] },
	{ soundId: 'surf', calmTimes: [200] },
	{ soundId: 'brown', calmTimes: [60, 90, 120] },
	{ soundId: 'pink', calmTimes: [] },
	{ soundId: 'pink', calmTimes: [150, 135] },
];

/** Five ended nights before `today`, in which surf ranks first. */
export function createSampleDiary(today: Date): Night[] {
	return SAMPLE_NIGHTS.map(({ soundId, calmTimes }, nightIndex) => {
		const id = `sample-${nightIndex + 1}`;
		const evening = addHours(startOfDay(subDays(today, nightIndex + 1)), 19);
		const start = addMinutes(evening, 42 + 13 * nightIndex);
		return {
			id,
			startedAt: createTimestamp(start),
			endedAt: createTimestamp(addMinutes(start, 669 - 21 * nightIndex)),
			startSoundId: soundId,
			status: 'ended',
			timerMinutes: null,
			notes: '',
			episodes: calmTimes.map((calmSeconds, episodeIndex) => {
				const detected = addMinutes(start, 150 + 25 * nightIndex + 190 * episodeIndex);
				return {
					id: `${id}-${episodeIndex + 1}`,
					nightId: id,
					detectedAt: createTimestamp(detected),
					calmedAt: createTimestamp(addSeconds(detected, calmSeconds)),
					calmSeconds,
					soundId,
					peakVolume: 40,
					userStopped: false,
				};
			}),
		};
	});
}
