import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type RouteName = 'Main' | 'Stop' | 'SoundTimer' | 'Diary' | 'Guide' | 'Plus';

export type RouteParams = Record<RouteName, undefined>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
