/** `npm run render`: writes one of the app's sounds to a WAV file. */
import { Option } from 'commander';
import { SOUND_IDS } from '../src/domain/sound';
import { createCommand, createNumberParser, runCommand } from './lib/command-line';
import { DEFAULT_SETTINGS, streamSound, type RenderOptions } from './lib/sound-renderer';
import { writeWavStream } from './lib/wav-file';

interface CommandOptions extends RenderOptions {
	readonly outputFile: string;
}

const command = createCommand('render', 'Writes a generated sound as a mono 16-bit WAV file.')
	.addOption(new Option('--sound-id <id>', 'the sound').choices(SOUND_IDS).makeOptionMandatory())
	.requiredOption(
		'--duration-seconds <seconds>',
		'the length, from 0.1 to 86400',
		createNumberParser({ minimum: 0.1, maximum: 86_400 })
	)
	.requiredOption(
		'--sample-rate <hertz>',
		'from 8000 to 192000',
		createNumberParser({ minimum: 8000, maximum: 192_000, isInteger: true })
	)
	.requiredOption('--output-file <path>', 'the file to create or replace')
	.option(
		'--volume <volume>',
		'from 0 to 100',
		createNumberParser({ minimum: 0, maximum: 100 }),
		DEFAULT_SETTINGS.volume
	)
	.option(
		'--tone <tone>',
		'from -1 (dark) to 1 (bright)',
		createNumberParser({ minimum: -1, maximum: 1 }),
		DEFAULT_SETTINGS.tone
	)
	.option(
		'--texture <texture>',
		'from 0 (smooth) to 1 (textured)',
		createNumberParser({ minimum: 0, maximum: 1 }),
		DEFAULT_SETTINGS.texture
	)
	.option(
		'--seed <seed>',
		'equal seeds give equal files',
		createNumberParser({ minimum: 0, maximum: 2 ** 32 - 1, isInteger: true }),
		DEFAULT_SETTINGS.seed
	);

void runCommand<CommandOptions>(command, (options) =>
	writeWavStream(options.outputFile, streamSound(options))
);
