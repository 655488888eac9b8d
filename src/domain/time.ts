export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** An instant with the UTC offset then in force, so that travel never alters the diary. */
export interface Timestamp {
	readonly epochMs: number;
	/** Minutes east of UTC. */
	readonly utcOffsetMinutes: number;
}

export interface ClockReading {
	readonly timestamp: Timestamp;
	/** Never decreases and ignores clock changes. Timers, ramps and durations use it. */
	readonly monotonicMs: number;
}

export function createTimestamp(date: Date): Timestamp {
	// `0 - x` avoids the negative zero that `-x` yields in UTC.
	return { epochMs: date.getTime(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}
