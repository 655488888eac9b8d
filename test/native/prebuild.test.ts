import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const PROJECT_PATHS = ['app.json', 'package.json', 'assets/images', 'modules', 'plugins'];
const BACKGROUND_COLOR = '#0F1226';

let projectDirectory;

const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
const readText = (relativePath) => readFile(resolvePath(relativePath), 'utf8');
const readPlist = async (relativePath) => plist.parse(await readText(relativePath));
const readXml = (relativePath) => XML.readXMLAsync({ path: resolvePath(relativePath) });

async function runNodeScript(script, ...args) {
	const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], {
		cwd: projectDirectory,
		env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
	});
	return stdout;
}

async function runAutolinking(command, platform) {
	const script = 'node_modules/expo/bin/autolinking';
	return JSON.parse(await runNodeScript(script, command, '--platform', platform, '--json'));
}

async function resolveAudioEngine(platform) {
	const { modules } = await runAutolinking('resolve', platform);
	return modules.find(({ packageName }) => packageName === 'audio-engine');
}

beforeAll(async () => {
	projectDirectory = await mkdtemp(path.join(tmpdir(), 'hushling-prebuild-'));
	for (const projectPath of PROJECT_PATHS) {
		await cp(projectPath, resolvePath(projectPath), { recursive: true });
	}
	await symlink(path.resolve('node_modules'), resolvePath('node_modules'));
	await runNodeScript('node_modules/expo/bin/cli', 'prebuild', '--no-install');
});

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('iOS', () => {
	let infoPlist;

	beforeAll(async () => {
		infoPlist = await readPlist('ios/Hushling/Info.plist');
	});

	it('declares only the audio background mode', () => {
		expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
	});

	it('tells the parent that the microphone records nothing', () => {
		expect(infoPlist.NSMicrophoneUsageDescription).toContain('Nothing is recorded');
	});

	it('asks for no other permission than the local network of development builds', () => {
		const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
		expect(keys.sort()).toEqual([
			'NSLocalNetworkUsageDescription',
			'NSMicrophoneUsageDescription',
		]);
	});

	it('is dark and portrait', () => {
		expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
		expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
	});

	it('excludes the stored diary from iCloud backups', () => {
		expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
	});

	it('declares its required-reason APIs, and no tracking or collection', async () => {
		const manifest = await readPlist('ios/Hushling/PrivacyInfo.xcprivacy');
		const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(
			(type) => type.NSPrivacyAccessedAPITypeReasons
		);
		expect(reasons.sort()).toEqual(['35F9.1', 'C617.1', 'CA92.1']);
		expect(manifest).toMatchObject({
			NSPrivacyTracking: false,
			NSPrivacyCollectedDataTypes: [],
		});
	});

	it('autolinks the audio engine', async () => {
		expect(await resolveAudioEngine('apple')).toMatchObject({
			pods: [{ podName: 'HushlingAudioEngine' }],
			modules: [{ class: 'AudioEngineModule' }],
		});
	});
});

describe('Android', () => {
	let appManifest;
	let moduleManifest;

	beforeAll(async () => {
		appManifest = await readXml('android/app/src/main/AndroidManifest.xml');
		moduleManifest = await readXml('modules/audio-engine/android/src/main/AndroidManifest.xml');
	});

	it('requests only the permissions that the app uses', () => {
		const permissions = [appManifest, moduleManifest]
			.flatMap(({ manifest }) => manifest['uses-permission'])
			.filter(({ $ }) => $['tools:node'] !== 'remove')
			.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
		expect(permissions.sort()).toEqual([
			'FOREGROUND_SERVICE',
			'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
			'FOREGROUND_SERVICE_MICROPHONE',
			'INTERNET',
			'RECORD_AUDIO',
		]);
	});

	it('runs one private service for playback and the microphone', () => {
		expect(moduleManifest.manifest.application[0].service.map(({ $ }) => $)).toEqual([
			{
				'android:name': 'app.hushling.audio.AudioService',
				'android:exported': 'false',
				'android:foregroundServiceType': 'mediaPlayback|microphone',
			},
		]);
	});

	it('excludes the stored diary from backups and device transfers', async () => {
		expect(AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$).toMatchObject({
			'android:allowBackup': 'false',
			'android:dataExtractionRules': '@xml/data_extraction_rules',
		});
		const rules = await readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
		const sections = [
			{ exclude: expect.arrayContaining([{ $: { domain: 'database', path: '.' } }]) },
		];
		expect(rules['data-extraction-rules']).toEqual({
			'cloud-backup': sections,
			'device-transfer': sections,
		});
	});

	it('is dark from the splash screen on', async () => {
		const colors = AndroidConfig.Colors.getColorsAsObject(
			await readXml('android/app/src/main/res/values/colors.xml')
		);
		expect(colors).toMatchObject({
			splashscreen_background: BACKGROUND_COLOR,
			activityBackground: BACKGROUND_COLOR,
		});
		expect(
			await readText('android/app/src/main/java/app/hushling/MainApplication.kt')
		).toContain('MODE_NIGHT_YES');
	});

	it('autolinks the audio engine', async () => {
		expect(await resolveAudioEngine('android')).toMatchObject({
			projects: [{ modules: [{ classifier: 'app.hushling.audio.AudioEngineModule' }] }],
		});
	});
});

it.each(['ios', 'android'])('autolinks the TFLite runtime on %s', async (platform) => {
	const { dependencies } = await runAutolinking('react-native-config', platform);
	expect(Object.keys(dependencies)).toEqual(
		expect.arrayContaining(['react-native-fast-tflite', 'react-native-nitro-modules'])
	);
});
