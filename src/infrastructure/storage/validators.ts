export type Validator<Value> = (value: unknown) => value is Value;

export const isString: Validator<string> = (value) => typeof value === 'string';

export const isBoolean: Validator<boolean> = (value) => typeof value === 'boolean';

export const isNumber: Validator<number> = (value): value is number => Number.isFinite(value);

export function isRecord(value: unknown): value is Record<string, unknown> {
	return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isInRange(minimum: number, maximum: number): Validator<number> {
	return (value): value is number => isNumber(value) && value >= minimum && value <= maximum;
}

export function isOneOf<Value>(allowedValues: readonly Value[]): Validator<Value> {
	return (value): value is Value => allowedValues.some((allowed) => allowed === value);
}

export function isNullOr<Value>(isValid: Validator<Value>): Validator<Value | null> {
	return (value): value is Value | null => value === null || isValid(value);
}

export function isArrayOf<Item>(isItem: Validator<Item>): Validator<readonly Item[]> {
	return (value): value is Item[] => Array.isArray(value) && value.every(isItem);
}

/** The compiler requires one validator for each field of `Shape`. */
export function hasShape<Shape>(fields: {
	[Key in keyof Shape]: Validator<Shape[Key]>;
}): Validator<Shape> {
	const entries = Object.entries<Validator<unknown>>(fields);
	return (value): value is Shape =>
		isRecord(value) && entries.every(([key, isValid]) => isValid(value[key]));
}
