/** Writes what the classifier hears of the app's own sounds. `training/train.py` runs it. */
import { scaleToRms } from '../dev/room/levels';
import { FRAME_SAMPLE_COUNT, FRAME_SAMPLE_RATE } from '../src/application/ports/cry-classifier';
import { SOUND_IDS } from '../src/domain/sound';
import { createCommand, runCommand } from './lib/command-line';
import { readRoomResponses } from './lib/corpus';
import { simulateEchoOnlyNight } from './lib/echo-only-night';
import { writeWavStream } from './lib/wav-file';

interface CommandOptions {
	readonly corpusDirectory: string;
	readonly outputFile: string;
}

const NIGHT_COUNT = 160;
const NIGHT_SECONDS = 24;
/** Every fourth frame is the raw microphone, as when the canceller cannot converge. */
const RAW_FRAME_INTERVAL = 4;
/** Residue is too quiet for 16 bits, so each frame is scaled to -26 dBFS. */
const FRAME_RMS = 0.05;

function* generateFrames(corpusDirectory: string): Generator<Float32Array> {
	const roomResponses = readRoomResponses(corpusDirectory, 'train');
	let frameIndex = 0;
	for (let seed = 0; seed < NIGHT_COUNT; seed++) {
		const night = simulateEchoOnlyNight({
			soundIds: SOUND_IDS,
			durationSeconds: NIGHT_SECONDS,
			eventIntervalSeconds: 10,
			roomResponses,
			seed,
		});
		for (const { microphone, frame } of night) {
			const samples = ++frameIndex % RAW_FRAME_INTERVAL === 0 ? microphone : frame;
			yield scaleToRms(samples, FRAME_RMS);
		}
	}
}

const command = createCommand(
	'render-training-backgrounds',
	'Writes one-second frames of echo and of canceller residue, end to end, as a WAV file.'
)
	.requiredOption('--corpus-directory <path>', 'the source of the measured rooms')
	.requiredOption('--output-file <path>', 'the file to create or replace');

void runCommand<CommandOptions>(command, ({ corpusDirectory, outputFile }) =>
	writeWavStream(outputFile, {
		blocks: generateFrames(corpusDirectory),
		sampleCount: NIGHT_COUNT * NIGHT_SECONDS * FRAME_SAMPLE_COUNT,
		sampleRate: FRAME_SAMPLE_RATE,
	})
);
