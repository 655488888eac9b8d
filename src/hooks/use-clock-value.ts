import { useCallback, useSyncExternalStore } from 'react';
import { useApplication } from './use-application';
import { useIsVisible } from './use-is-visible';

const POLL_INTERVAL_MS = 1000;

/** Follows the time of day while the app is visible, and re-renders when the value changes. */
export function useClockValue<Value>(selectValue: (epochMs: number) => Value): Value {
	const { clock } = useApplication();
	const isVisible = useIsVisible();
	const subscribe = useCallback(
		(listener: () => void) => {
			const interval = isVisible ? setInterval(listener, POLL_INTERVAL_MS) : undefined;
			return () => clearInterval(interval);
		},
		[isVisible]
	);
	return useSyncExternalStore(subscribe, () => selectValue(clock.getTime().timestamp.epochMs));
}
