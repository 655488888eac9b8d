import type { ReactElement } from 'react';

interface CheckboxProps {
	readonly label: string;
	readonly onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, onChange }: CheckboxProps): ReactElement {
	return (
		<label className="option">
			<input type="checkbox" onChange={({ target }) => onChange(target.checked)} />
			{label}
		</label>
	);
}

interface RadioProps {
	readonly label: string;
	readonly isChecked: boolean;
	readonly isDisabled?: boolean;
	readonly onSelect: () => void;
}

export function Radio({ label, isChecked, isDisabled, onSelect }: RadioProps): ReactElement {
	return (
		<label className="option">
			<input type="radio" checked={isChecked} disabled={isDisabled} onChange={onSelect} />
			{label}
		</label>
	);
}

interface RangeProps {
	readonly label: string;
	readonly minimum: number;
	readonly maximum: number;
	readonly initialValue: number;
	readonly onChange: (value: number) => void;
}

export function Range({
	label,
	minimum,
	maximum,
	initialValue,
	onChange,
}: RangeProps): ReactElement {
	return (
		<label className="field">
			{label}
			<input
				type="range"
				min={minimum}
				max={maximum}
				defaultValue={initialValue}
				onChange={({ target }) => onChange(target.valueAsNumber)}
			/>
		</label>
	);
}
