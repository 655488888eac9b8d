import { describe, expect, test } from 'vitest';
import { synthesizeImpulseResponse } from '../../dev/room/impulse-response';
import { synthesizeCry } from '../../dev/room/synthesized-cry';
import { findEpisodes } from '../../scripts/lib/cry-detection';
import {
	addClip,
	LEAD_IN_SECONDS,
	recordBackdrop,
	reverberateClip,
} from '../../scripts/lib/nursery-scene';
import { SOUND_IDS } from '../../src/domain/sound';
import { classifyEchoOnlyNight, classifyRecording } from './pipeline';

const roomResponse = synthesizeImpulseResponse(16_000, 1);
const cry = reverberateClip(
	synthesizeCry({ durationSeconds: 10, sampleRate: 16_000, seed: 1 }),
	roomResponse
);

describe.each(SOUND_IDS)('while %s plays', (soundId) => {
	test('a minute of ramps, extreme shaping and room changes starts no episode', async () => {
		const probabilities = await classifyEchoOnlyNight({
			soundIds: [soundId],
			durationSeconds: 60,
			eventIntervalSeconds: 6,
			seed: 1000 + SOUND_IDS.indexOf(soundId),
		});

		expect(findEpisodes(probabilities, 'high')).toEqual([]);
	});

	test('a cry 20 dB below it is detected within 4 s', async () => {
		const recording = addClip(recordBackdrop({ soundId, snrDb: -20, roomResponse }), cry);

		const [episode] = findEpisodes(await classifyRecording(recording), 'normal');

		expect([3, 4]).toContain(episode.detectedAtSeconds - LEAD_IN_SECONDS);
	});
});
