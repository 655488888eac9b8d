import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

const readSource = (path) => readFileSync(`modules/audio-engine/${path}`, 'utf8');
const findMatches = (source, pattern) => [...source.matchAll(pattern)].map((match) => match[1]);
const sortUnique = (names) => [...new Set(names)].sort();

/** The names in `first: Type, second: Type`. Expo supplies a `promise` parameter itself. */
function parseParameters(list = '') {
	return findMatches(list, /(\w+):/g).filter((name) => name !== 'promise');
}

function parseTypeScriptContract(source) {
	const extractBlock = (header) => source.match(new RegExp(`${header}.*\\{([^]*?)\\n\\}`))[1];
	const methods = extractBlock('declare class').matchAll(/^\t(\w+)\((.*)\): (Promise)?/gm);
	return {
		moduleName: source.match(/requireNativeModule<\w+>\('(\w+)'\)/)[1],
		functions: Object.fromEntries(
			[...methods].map(([, name, parameters, promise]) => [
				name,
				{ isAsync: promise !== undefined, parameters: parseParameters(parameters) },
			])
		),
		events: sortUnique(findMatches(extractBlock('type AudioEngineEvents'), /(\w+)\(/g)),
		payloadKeys: sortUnique(findMatches(source, /readonly (\w+)/g)),
	};
}

/** Expo's definition syntax is nearly the same in Swift and Kotlin. */
function parseNativeContract(source) {
	const functions = source.matchAll(/(Async)?Function\("(\w+)"\) \{ ?\(?((?:\w+: \w+(?:, )?)*)/g);
	return {
		moduleName: source.match(/\bName\("(\w+)"\)/)[1],
		functions: Object.fromEntries(
			[...functions].map(([, async, name, parameters]) => [
				name,
				{ isAsync: async !== undefined, parameters: parseParameters(parameters) },
			])
		),
		declaredEvents: sortUnique(findMatches(source.match(/Events\(([^)]*)\)/)[1], /"(\w+)"/g)),
		sentEvents: sortUnique(findMatches(source, /sendEvent\("(\w+)"/g)),
		payloadKeys: sortUnique(findMatches(source, /"(\w+)"(?::| to |\] =)/g)),
	};
}

const expected = parseTypeScriptContract(readSource('src/audio-engine-module.ts'));

it('reads the signatures from the TypeScript declaration', () => {
	expect(expected.functions).toMatchObject({
		start: { isAsync: true, parameters: ['isCaptureEnabled'] },
		getMonotonicMs: { isAsync: false, parameters: [] },
	});
});

describe.each([
	['Swift', 'ios/AudioEngineModule.swift'],
	['Kotlin', 'android/src/main/java/app/hushling/audio/AudioEngineModule.kt'],
])('%s agrees with TypeScript', (_language, path) => {
	const actual = parseNativeContract(readSource(path));

	it('on the module name', () => {
		expect(actual.moduleName).toBe(expected.moduleName);
	});

	it('on each function, its parameter order and whether it returns a promise', () => {
		expect(actual.functions).toEqual(expected.functions);
	});

	it('on the events that it declares and sends', () => {
		expect(actual.declaredEvents).toEqual(expected.events);
		expect(actual.sentEvents).toEqual(expected.events);
	});

	it('on the keys of the payloads', () => {
		expect(actual.payloadKeys).toEqual(expected.payloadKeys);
	});
});
