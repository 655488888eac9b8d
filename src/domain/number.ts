export function clampNumber(value: number, minimum: number, maximum: number): number {
	return Math.min(maximum, Math.max(minimum, value));
}

/** The mean of the middle pair for an even count, and NaN for an empty list. */
export function computeMedian(values: readonly number[]): number {
	const sorted = [...values].sort((left, right) => left - right);
	const middleIndex = (sorted.length - 1) / 2;
	return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}
