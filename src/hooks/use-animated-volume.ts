import { useEffect } from 'react';
import {
	cancelAnimation,
	Easing,
	useSharedValue,
	withTiming,
	type SharedValue,
} from 'react-native-reanimated';
import { MS_PER_SECOND } from '../domain/time';
import { getRampVolume, getRemainingRampSeconds } from '../domain/volume-ramp';
import { useApplication } from './use-application';
import { useIsVisible } from './use-is-visible';
import { useSessionSelector } from './use-selector';

/** Draws the ramp that the audio core plays, from the same target and duration. */
export function useAnimatedVolume(): SharedValue<number> {
	const { clock } = useApplication();
	const ramp = useSessionSelector((session) => session.ramp);
	const isVisible = useIsVisible();
	const volume = useSharedValue(0);

	useEffect(() => {
		if (!ramp || !isVisible) return undefined;
		const { monotonicMs } = clock.getTime();
		const duration = getRemainingRampSeconds(ramp, monotonicMs) * MS_PER_SECOND;
		volume.set(getRampVolume(ramp, monotonicMs));
		volume.set(withTiming(ramp.targetVolume, { duration, easing: Easing.linear }));
		return () => {
			cancelAnimation(volume);
			volume.set(0);
		};
	}, [clock, isVisible, ramp, volume]);

	return volume;
}
