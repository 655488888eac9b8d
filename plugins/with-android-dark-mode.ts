import { CodeGenerator, type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

const DELEGATE = 'androidx.appcompat.app.AppCompatDelegate';

/**
 * Forces dark mode before the first Activity exists, since a light system theme would draw a white
 * navigation bar. On Android, `userInterfaceStyle` does this only through expo-system-ui.
 */
const withAndroidDarkMode: ConfigPlugin = (config) =>
	withMainApplication(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: `    ${DELEGATE}.setDefaultNightMode(${DELEGATE}.MODE_NIGHT_YES)`,
			anchor: /super\.onCreate\(\)/,
			offset: 1,
			tag: 'dark-mode',
			comment: '    //',
		}).contents;
		return modConfig;
	});

export default withAndroidDarkMode;
