import { useSafeAreaFrame } from 'react-native-safe-area-context';

const COMPACT_WIDTH = 375;
const COMPACT_HEIGHT = 700;

export function useIsCompact(): boolean {
	const { width, height } = useSafeAreaFrame();
	return width < COMPACT_WIDTH || height < COMPACT_HEIGHT;
}
