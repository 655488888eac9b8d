export interface Store<State> {
	getState(): State;
	update(changes: Partial<State>): void;
	/** Returns the function that unsubscribes. */
	subscribe(listener: () => void): () => void;
}

export function createStore<State extends object>(initialState: State): Store<State> {
	let state = initialState;
	const listeners = new Set<() => void>();
	return {
		getState: () => state,
		update(changes) {
			state = { ...state, ...changes };
			listeners.forEach((listener) => listener());
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
