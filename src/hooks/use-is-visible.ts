import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function isAppVisible(): boolean {
	return AppState.currentState !== 'background';
}

export function subscribeToVisibility(listener: () => void): () => void {
	const subscription = AppState.addEventListener('change', listener);
	return () => subscription.remove();
}

export function useIsVisible(): boolean {
	return useSyncExternalStore(subscribeToVisibility, isAppVisible);
}
