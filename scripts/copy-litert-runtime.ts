import { cpSync } from 'node:fs';

// The preview serves LiteRT's WebAssembly files itself, so that it needs no network.
cpSync('node_modules/@litertjs/core/wasm', 'dev/public/litert', { recursive: true });
