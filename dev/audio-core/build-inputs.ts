import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SOURCE_DIRECTORY } from './build-paths';

export const COMPILER_FLAGS = [
	'--target=wasm32-wasi',
	'-std=c++20',
	'-O3',
	'-flto',
	'-msimd128',
	'-mbulk-memory',
	'-mnontrapping-fptoint',
	'-fno-exceptions',
	'-mexec-model=reactor',
	'-I.',
	'-Wl,--strip-all,--stack-first,-z,stack-size=262144',
];

/** Every header and source file, relative to `SOURCE_DIRECTORY`, in a platform-independent order. */
export function listSourceFiles(): string[] {
	return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
		.filter((file) => /\.(cpp|h)$/.test(file))
		.map((file) => file.replaceAll(path.sep, '/'))
		.sort();
}

export function readSourceFile(file: string): string {
	return readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').replaceAll('\r\n', '\n');
}

/** The SHA-256 of the compiler flags and of each source file's name and text. */
export function computeSourceHash(): string {
	const sources = listSourceFiles().map((file) => [file, readSourceFile(file)]);
	return createHash('sha256')
		.update(JSON.stringify([COMPILER_FLAGS, sources]))
		.digest('hex');
}
