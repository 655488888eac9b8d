import { useEffect } from 'react';
import {
	cancelAnimation,
	Easing,
	useDerivedValue,
	useReducedMotion,
	useSharedValue,
	withRepeat,
	withTiming,
	type DerivedValue,
} from 'react-native-reanimated';
import { useIsVisible } from './use-is-visible';

/**
 * A phase that runs from 0 to 1 and repeats. It holds its value while disabled, with Reduce
 * Motion and while the app is not visible, and continues from there.
 */
export function useLoop(periodMs: number, isEnabled: boolean): DerivedValue<number> {
	const cycleCount = useSharedValue(0);
	const isVisible = useIsVisible();
	const isMotionReduced = useReducedMotion();
	const isRunning = isEnabled && isVisible && !isMotionReduced;

	useEffect(() => {
		if (!isRunning) return undefined;
		const cycle = withTiming(cycleCount.get() + 1, {
			duration: periodMs,
			easing: Easing.linear,
		});
		cycleCount.set(withRepeat(cycle, -1));
		return () => cancelAnimation(cycleCount);
	}, [cycleCount, isRunning, periodMs]);

	return useDerivedValue(() => cycleCount.get() % 1);
}
