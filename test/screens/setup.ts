import { jest } from '@jest/globals';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
AppState.currentState = 'active';

jest.mock(
	'react-native-safe-area-context',
	() =>
		jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default
);
