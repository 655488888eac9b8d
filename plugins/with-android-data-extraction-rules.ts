import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
	AndroidConfig,
	type ConfigPlugin,
	withAndroidManifest,
	withDangerousMod,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
const rules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions.join('\n')}
  </cloud-backup>
  <device-transfer>
${exclusions.join('\n')}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesResource: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		'android',
		async (modConfig) => {
			const directory = path.join(
				modConfig.modRequest.platformProjectRoot,
				'app/src/main/res/xml'
			);
			await mkdir(directory, { recursive: true });
			await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), rules);
			return modConfig;
		},
	]);

/** Keeps the diary on the phone. From Android 12, `allowBackup: false` still permits a transfer. */
const withAndroidDataExtractionRules: ConfigPlugin = (config) =>
	withAndroidManifest(withRulesResource(config), (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
		return modConfig;
	});

export default withAndroidDataExtractionRules;
