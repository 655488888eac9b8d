export const DURATIONS_MS = {
	toggle: 160,
	panel: 300,
	stateChange: 800,
	holdToStop: 1200,
	breath: 6000,
	wave: 6000,
	ringTurn: 24_000,
	haloTurn: 120_000,
} as const;

export const SNAP_SPRING = { damping: 24, stiffness: 220, mass: 1 } as const;
