import { useCallback, useSyncExternalStore } from 'react';
import type { AppState } from '../application/state/app-state';
import type { ActiveSession } from '../domain/session/session-state';
import { useApplication } from './use-application';
import { isAppVisible, subscribeToVisibility } from './use-is-visible';

/**
 * Re-renders when the selected value changes, and not at all while the app is in the background.
 * `selectValue` must return a primitive or an object that the state already holds.
 */
export function useSelector<Value>(selectValue: (state: AppState) => Value): Value {
	const { store } = useApplication();
	const subscribe = useCallback(
		(listener: () => void) => {
			const notifyIfVisible = (): void => {
				if (isAppVisible()) listener();
			};
			const cleanups = [
				store.subscribe(notifyIfVisible),
				subscribeToVisibility(notifyIfVisible),
			];
			return () => cleanups.forEach((cleanup) => cleanup());
		},
		[store]
	);
	return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}

/** Null while the session is idle. */
export function useSessionSelector<Value>(
	selectValue: (session: ActiveSession) => Value
): Value | null {
	return useSelector(({ session }) => (session.kind === 'active' ? selectValue(session) : null));
}
