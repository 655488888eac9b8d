import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 100;

function subscribeToPolling(listener: () => void): () => void {
	const interval = setInterval(listener, POLL_INTERVAL_MS);
	return () => clearInterval(interval);
}

/** For values of the stand-ins that change without an event. */
export function usePolledValue<Value>(readValue: () => Value): Value {
	return useSyncExternalStore(subscribeToPolling, readValue);
}
