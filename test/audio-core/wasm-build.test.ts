import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { computeSourceHash } from '../../dev/audio-core/build-inputs';
import { SOURCE_HASH_FILE } from '../../dev/audio-core/build-paths';

it('the committed WebAssembly file was built from the current C++ sources', () => {
	const recordedHash = readFileSync(SOURCE_HASH_FILE, 'utf8').trim();
	expect(recordedHash, 'The C++ has changed. Run `npm run build:wasm`.').toBe(
		computeSourceHash()
	);
});
