import Slider from '@react-native-community/slider';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/shapes';

const THUMB_SIZE = 22;

export interface SliderRange {
	readonly minimum: number;
	readonly maximum: number;
	readonly step: number;
}

interface SliderRowProps {
	readonly label: string;
	readonly range: SliderRange;
	readonly value: number;
	readonly leading: ReactNode;
	readonly trailing: ReactNode;
	readonly tint?: string;
	readonly isDisabled?: boolean;
	readonly onChange: (value: number) => void;
}

export function SliderRow({
	label,
	range,
	value,
	leading,
	trailing,
	tint,
	isDisabled = false,
	onChange,
}: SliderRowProps): ReactElement {
	const palette = usePalette();
	const color = isDisabled ? palette.outline : (tint ?? palette.primary);
	// The slider treats a value of 0 as unset and shows its minimum, so it counts steps from 0.
	const getStepIndex = (rangeValue: number): number =>
		Math.round((rangeValue - range.minimum) / range.step);
	return (
		<View style={styles.row}>
			{leading}
			<Slider
				aria-label={label}
				maximumValue={getStepIndex(range.maximum)}
				step={1}
				value={getStepIndex(value)}
				disabled={isDisabled}
				onValueChange={(stepIndex) => onChange(range.minimum + stepIndex * range.step)}
				minimumTrackTintColor={color}
				maximumTrackTintColor={palette.outline}
				thumbTintColor={color}
				thumbSize={THUMB_SIZE}
				style={styles.slider}
			/>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
	slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
