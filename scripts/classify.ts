/** `npm run classify`: runs a recording through the shipped core, model and detector. */
import { Option } from 'commander';
import { loadAudioCoreModule } from '../dev/audio-core/node-loader';
import { loadNodeClassifier } from '../dev/classifier/node-classifier';
import { SENSITIVITIES, type Sensitivity } from '../src/domain/cry-detector';
import { createCommand, runCommand } from './lib/command-line';
import { classifyFrames, findEpisodes } from './lib/cry-detection';
import { readRecordingFrames } from './lib/recording-frames';
import { readWavFile } from './lib/wav-file';

interface CommandOptions {
	readonly microphoneFile: string;
	readonly playbackFile?: string;
	readonly sensitivity: Sensitivity;
}

async function classifyRecording(options: CommandOptions): Promise<void> {
	const { microphoneFile, playbackFile, sensitivity } = options;
	const frames = readRecordingFrames(loadAudioCoreModule(), {
		microphone: readWavFile(microphoneFile),
		playback: playbackFile === undefined ? undefined : readWavFile(playbackFile),
	});
	const probabilities = await classifyFrames(await loadNodeClassifier(), frames);
	const episodes = findEpisodes(probabilities, sensitivity);
	console.log(JSON.stringify({ probabilities, episodes }));
}

const command = createCommand(
	'classify',
	'Prints the cry probability of each whole second, and the episodes, as JSON.'
)
	.requiredOption('--microphone-file <path>', 'a PCM or float WAV file of what the phone heard')
	.option('--playback-file <path>', 'what the speaker was given, starting at the same instant')
	.addOption(
		new Option('--sensitivity <level>', 'the detection sensitivity')
			.choices(SENSITIVITIES)
			.default('normal')
	);

void runCommand<CommandOptions>(command, classifyRecording);
