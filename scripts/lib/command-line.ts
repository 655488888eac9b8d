/** Shared set-up of the commands: any failure prints one line to stderr and exits with status 1. */
import { Command, InvalidArgumentError } from 'commander';

export interface NumberRange {
	readonly minimum: number;
	readonly maximum: number;
	readonly isInteger?: boolean;
}

export function createCommand(name: string, description: string): Command {
	return new Command(name).description(description).configureOutput({
		outputError: (message, write) => write(`${message.trim().replace(/\s*\n\s*/g, ' ')}\n`),
	});
}

/** Returns a commander option parser that accepts only numbers within the range. */
export function createNumberParser(range: NumberRange): (text: string) => number {
	const { minimum, maximum, isInteger = false } = range;
	return (text) => {
		// Number('') is 0.
		const value = text.trim() === '' ? NaN : Number(text);
		if (!(value >= minimum && value <= maximum) || (isInteger && !Number.isInteger(value))) {
			const kind = isInteger ? 'an integer' : 'a number';
			throw new InvalidArgumentError(`Expected ${kind} from ${minimum} to ${maximum}.`);
		}
		return value;
	};
}

/** Parses the process's arguments and passes the options to `action`. */
export async function runCommand<Options>(
	command: Command,
	action: (options: Options) => void | Promise<void>
): Promise<void> {
	try {
		await command.action(action).parseAsync();
	} catch (error) {
		command.error(`error: ${error instanceof Error ? error.message : String(error)}`);
	}
}
