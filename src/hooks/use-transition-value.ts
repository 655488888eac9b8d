import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** A shared value that eases to `targetValue` whenever that changes. */
export function useTransitionValue(targetValue: number, durationMs: number): SharedValue<number> {
	const value = useSharedValue(targetValue);
	useEffect(() => {
		value.set(withTiming(targetValue, { duration: durationMs }));
	}, [durationMs, targetValue, value]);
	return value;
}
