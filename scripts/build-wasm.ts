/** Compiles the C++ audio core to WebAssembly and records the hash of its sources. */
import { spawnSync } from 'node:child_process';
import { chmodSync, writeFileSync } from 'node:fs';
import {
	COMPILER_FLAGS,
	computeSourceHash,
	listSourceFiles,
	readSourceFile,
} from '../dev/audio-core/build-inputs';
import { SOURCE_DIRECTORY, SOURCE_HASH_FILE, WASM_FILE } from '../dev/audio-core/build-paths';

const DEBIAN_PACKAGES =
	'clang lld wasi-libc libc++-14-dev-wasm32 libc++abi-14-dev-wasm32 libclang-rt-14-dev-wasm32';

function listExportedFunctions(): string[] {
	const declaredFunctions = readSourceFile('hushling_audio.h').match(/hushling_\w+(?=\()/g) ?? [];
	return ['malloc', ...declaredFunctions];
}

function buildWasm(): void {
	const sourceHash = computeSourceHash();
	// Sorted relative paths make the output independent of the checkout's location.
	const { status } = spawnSync(
		'clang++',
		[
			...COMPILER_FLAGS,
			...listExportedFunctions().map((name) => `-Wl,--export=${name}`),
			...listSourceFiles().filter((file) => file.endsWith('.cpp')),
			...['-o', WASM_FILE],
		],
		{ cwd: SOURCE_DIRECTORY, stdio: 'inherit' }
	);
	if (status !== 0) {
		console.error(`clang++ failed. The build needs these Debian packages: ${DEBIAN_PACKAGES}`);
		process.exit(1);
	}
	// The linker marks its output as executable.
	chmodSync(WASM_FILE, 0o644);
	writeFileSync(SOURCE_HASH_FILE, `${sourceHash}\n`);
}

buildWasm();
