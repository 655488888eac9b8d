import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import {
	createNativeStackNavigator,
	type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { usePalette } from '../hooks/use-palette';
import { DURATIONS_MS } from '../theme/motion';
import { DiaryScreen } from './diary-screen';
import { GuideScreen } from './guide-screen';
import { MainScreen } from './main-screen';
import { PlusScreen } from './plus-screen';
import type { RouteParams } from './routes';
import { SoundTimerScreen } from './sound-timer-screen';
import { StopScreen } from './stop-screen';

const Stack = createNativeStackNavigator<RouteParams>();

/** The route fades its scrim in, and `Sheet` slides the panel. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
	presentation: 'transparentModal',
	animation: 'fade',
	animationDuration: DURATIONS_MS.panel,
};

export function RootNavigator(): ReactElement {
	const { background } = usePalette();
	const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background } };
	return (
		<NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				<Stack.Screen name="Main" component={MainScreen} />
				<Stack.Group screenOptions={SHEET_OPTIONS}>
					<Stack.Screen name="Stop" component={StopScreen} />
					<Stack.Screen name="SoundTimer" component={SoundTimerScreen} />
					<Stack.Screen name="Diary" component={DiaryScreen} />
					<Stack.Screen name="Guide" component={GuideScreen} />
					<Stack.Screen name="Plus" component={PlusScreen} />
				</Stack.Group>
			</Stack.Navigator>
		</NavigationContainer>
	);
}
