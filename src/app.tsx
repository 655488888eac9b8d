import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Application } from './application/create-application';
import { ApplicationContext } from './hooks/use-application';
import { useClockValue } from './hooks/use-clock-value';
import { PaletteContext } from './hooks/use-palette';
import { useSelector } from './hooks/use-selector';
import { RootNavigator } from './screens/root-navigator';
import { FONT_SOURCES } from './theme/fonts';
import { selectPalette } from './theme/select-palette';

function ThemedRoot(): ReactElement {
	const palette = useClockValue(selectPalette);
	const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
	const isStoreReady = useSelector((state) => state.isReady);
	// A font that fails to load leaves the system font, which is better than no app at bedtime.
	const isReady = isStoreReady && (areFontsLoaded || fontError !== null);

	useEffect(() => {
		if (isReady) hideSplashScreen();
	}, [isReady]);

	return (
		<PaletteContext value={palette}>
			<GestureHandlerRootView style={[styles.root, { backgroundColor: palette.background }]}>
				<StatusBar style="light" hidden={palette.isStatusBarHidden} animated />
				{isReady && <RootNavigator />}
			</GestureHandlerRootView>
		</PaletteContext>
	);
}

interface AppProps {
	readonly application: Application;
}

/** The entry point launches `application` and provides the safe area. */
export function App({ application }: AppProps): ReactElement {
	useEffect(() => {
		// Android can create the screens again in a process that is still running a Night.
		application.handleForeground();
		const subscription = AppState.addEventListener('change', (status) => {
			if (status === 'active') application.handleForeground();
		});
		return () => subscription.remove();
	}, [application]);

	return (
		<ApplicationContext value={application}>
			<ThemedRoot />
		</ApplicationContext>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1 },
});
