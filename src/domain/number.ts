export function clampNumber(value: number, minimum: number, maximum: number): number {
	return Math.min(maximum, Math.max(minimum, value));
}

/** The remainder with the sign of `divisor`, so that negative indexes wrap around. */
export function wrapNumber(value: number, divisor: number): number {
	'worklet';
	return ((value % divisor) + divisor) % divisor;
}
