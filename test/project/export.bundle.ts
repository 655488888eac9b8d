import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hushling-export-'));

const readOutput = (file: string) => readFileSync(path.join(outputDirectory, file));

beforeAll(async () => {
	const options = [
		'--platform',
		'ios',
		'--platform',
		'android',
		'--source-maps',
		'--no-bytecode',
		'--no-minify',
	];
	await promisify(execFile)(
		'npx',
		['expo', 'export', ...options, '--output-dir', outputDirectory],
		{
			env: { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production' },
		}
	);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
	const readMetadata = () =>
		JSON.parse(readOutput('metadata.json').toString()).fileMetadata[platform];
	const readSourcePaths = (): string[] =>
		JSON.parse(readOutput(`${readMetadata().bundle}.map`).toString()).sources;

	test('holds the model', () => {
		const model = readMetadata().assets.find(({ ext }) => ext === 'tflite');
		expect(
			readOutput(model.path).equals(readFileSync('assets/models/cry-classifier.tflite'))
		).toBe(true);
	});

	test('holds the real adapters', () => {
		expect(readSourcePaths()).toEqual(
			expect.arrayContaining([
				'/src/infrastructure/audio/native-audio-engine.ts',
				'/src/infrastructure/classifier/tflite-classifier.ts',
			])
		);
	});

	test('holds nothing from the development tooling', () => {
		const toolingPattern = /^\/(dev|test|e2e|scripts)\/|@litertjs|react-native-web\//;
		expect(readSourcePaths().filter((source) => toolingPattern.test(source))).toEqual([]);
	});
});
