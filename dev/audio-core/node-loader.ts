import { readFileSync } from 'node:fs';
import { WASM_FILE } from './build-paths';

/** Compiles the committed module. One module serves any number of `AudioCore` instances. */
export function loadAudioCoreModule(): WebAssembly.Module {
	return new WebAssembly.Module(readFileSync(WASM_FILE));
}
