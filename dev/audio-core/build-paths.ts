import path from 'node:path';

export const SOURCE_DIRECTORY = path.join(__dirname, '../../modules/audio-engine/cpp');
export const WASM_FILE = path.join(__dirname, 'audio-core.wasm');
export const SOURCE_HASH_FILE = path.join(__dirname, 'audio-core.sources.sha256');
