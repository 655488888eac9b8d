import { describe, expect, test } from 'vitest';
import { computeRms, convertDecibelsToGain, scaleToRms } from '../../dev/room/levels';
import { RoomSimulator } from '../../dev/room/room-simulator';
import { synthesizeCry } from '../../dev/room/synthesized-cry';
import { decodeClip, findCorpusDirectory, readManifest } from '../../scripts/lib/corpus';
import { CLIP_RMS } from '../../scripts/lib/nursery-scene';
import { sliceSecond } from '../../scripts/lib/recording-frames';
import { renderSamples, renderSound, startSound } from '../../scripts/lib/sound-renderer';
import { startSession } from '../support/session-driver';
import { classifier } from './pipeline';

const SAMPLE_RATE = 16_000;
const CRY_START_SECONDS = 8;
const CRY_SECONDS = 60;
const NIGHT_SECONDS = CRY_START_SECONDS + CRY_SECONDS + 25;
const BASE_VOLUME = 30;
const ROOM_OPTIONS = { sampleRate: SAMPLE_RATE, seed: 1, driftPpm: 50 };

/** The echo gain that puts the sound, at the base volume, 10 dB above the cry. */
function findEchoGain(soundId) {
	const sound = renderSound({
		soundId,
		sampleRate: SAMPLE_RATE,
		volume: BASE_VOLUME,
		durationSeconds: 10,
	});
	const echo = new RoomSimulator(ROOM_OPTIONS).processBlock(sound.samples);
	return (CLIP_RMS * convertDecibelsToGain(10)) / computeRms(echo);
}

function repeatCry(clip) {
	const cry = new Float32Array(CRY_SECONDS * SAMPLE_RATE).map(
		(_, index) => clip[index % clip.length]
	);
	const samples = new Float32Array(NIGHT_SECONDS * SAMPLE_RATE);
	samples.set(scaleToRms(cry, CLIP_RMS), CRY_START_SECONDS * SAMPLE_RATE);
	return { samples, sampleRate: SAMPLE_RATE };
}

/** The reducer's ramps drive the core, whose sound returns through the room to the classifier. */
async function runNight(clip, soundId, echoGain) {
	const roomAudio = repeatCry(clip);
	const core = startSound({ soundId, sampleRate: SAMPLE_RATE, volume: 0 });
	const room = new RoomSimulator({ ...ROOM_OPTIONS, echoGain });
	const driver = startSession({ soundId, volume: BASE_VOLUME, boost: 10 });
	let peakVolume = 0;
	for (let second = 0; second < NIGHT_SECONDS; second++) {
		driver.getCommands('rampVolume').forEach(({ ramp }) => core.rampVolume(ramp));
		driver.commands = driver.getCommands('saveNight');
		const playback = renderSamples(core, SAMPLE_RATE);
		core.pushCapture(room.processBlock(playback, sliceSecond(roomAudio, second)));
		const frame = core.readFrame();
		driver.feedProbabilities([frame && (await classifier.classifyFrame(frame.samples))]);
		peakVolume = Math.max(peakVolume, core.getVolume());
	}
	return { episodes: driver.savedNight.episodes, peakVolume };
}

async function expectSameEpisodeAsInSilence(clip, soundId) {
	const silentNight = await runNight(clip, soundId, 0);
	const { episodes, peakVolume } = await runNight(clip, soundId, findEchoGain(soundId));

	expect(peakVolume).toBeCloseTo(40);
	expect(episodes).toHaveLength(1);
	expect(episodes[0].calmSeconds).toBeGreaterThan(CRY_SECONDS);
	expect(
		Math.abs(episodes[0].calmSeconds - silentNight.episodes[0].calmSeconds)
	).toBeLessThanOrEqual(3);
}

describe('a 60 s cry at -10 dB is one episode, with a calm time within 3 s of silence', () => {
	const corpusDirectory = findCorpusDirectory();

	test.each(['pink', 'surf'])('a synthesized cry under %s', async (soundId) => {
		const clip = synthesizeCry({ durationSeconds: 15, sampleRate: SAMPLE_RATE, seed: 1 });

		await expectSameEpisodeAsInSilence(clip, soundId);
	});

	test.skipIf(!corpusDirectory)('a recorded cry under womb (needs the corpus)', async () => {
		const clip = readManifest(corpusDirectory).find(
			({ split, category }) => split === 'test' && category === 'infant-cry-freesound'
		);

		await expectSameEpisodeAsInSilence(await decodeClip(corpusDirectory, clip), 'womb');
	});
});
