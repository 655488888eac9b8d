import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

const requireModule = createRequire(__filename);
const WASM_DIRECTORY = path.resolve(__dirname, '../../node_modules/@litertjs/core/wasm');

/** LiteRT logs INFO lines and a missing-WebGPU warning. Real failures reject, so none is lost. */
function discardLine(): void {}

/** Evaluates LiteRT's Emscripten loader, which defines the `ModuleFactory` that it then calls. */
function importScripts(scriptFile: string): void {
	const evaluateScript = compileFunction(
		`${readFileSync(scriptFile, 'utf8')}\nreturn ModuleFactory;`,
		['require', '__dirname', '__filename']
	);
	const createModule = evaluateScript(requireModule, WASM_DIRECTORY, scriptFile);
	Object.assign(globalThis, {
		ModuleFactory: () => createModule({ print: discardLine, printErr: discardLine }),
	});
}

/** Loads LiteRT.js once. It supports only browsers, so Node presents itself as a Web Worker. */
export async function loadNodeRuntime(): Promise<void> {
	await (getGlobalLiteRtPromise() ?? loadRuntimeSilently());
}

async function loadRuntimeSilently(): Promise<void> {
	Object.assign(globalThis, { self: globalThis, importScripts });
	const { warn } = console;
	console.warn = discardLine;
	try {
		await loadLiteRt(WASM_DIRECTORY + path.sep);
	} finally {
		console.warn = warn;
	}
}
