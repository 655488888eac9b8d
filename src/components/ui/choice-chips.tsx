import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/use-is-compact';
import { usePalette } from '../../hooks/use-palette';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/shapes';
import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface Choice<Value> {
	readonly value: Value;
	readonly label: string;
	/** For a `label` that needs its surroundings to be understood. */
	readonly accessibilityLabel?: string;
}

interface ChoiceChipsProps<Value> {
	readonly label: string;
	readonly choices: readonly Choice<Value>[];
	readonly selectedValue: Value;
	readonly onSelect: (value: Value) => void;
}

export function ChoiceChips<Value>({
	label,
	choices,
	selectedValue,
	onSelect,
}: ChoiceChipsProps<Value>): ReactElement {
	const palette = usePalette();
	// Six touch targets and their gaps do not fit a small phone, so there they form one bar.
	const groupStyle = useIsCompact()
		? [styles.joined, { backgroundColor: palette.surface }]
		: styles.spaced;
	return (
		<View role="radiogroup" aria-label={label} style={[styles.group, groupStyle]}>
			{choices.map((choice) => {
				const isSelected = choice.value === selectedValue;
				return (
					<Touchable
						key={choice.label}
						role="radio"
						aria-label={choice.accessibilityLabel ?? choice.label}
						aria-checked={isSelected}
						onPress={() => onSelect(choice.value)}
						style={[
							styles.chip,
							{ backgroundColor: isSelected ? palette.primary : palette.surface },
						]}
					>
						<AppText
							variant="label"
							color={isSelected ? 'onPrimary' : 'text'}
							isCentered
						>
							{choice.label}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	group: { flexDirection: 'row', flexWrap: 'wrap' },
	spaced: { gap: SPACING.sm },
	joined: { borderRadius: RADII.control },
	chip: {
		flexGrow: 1,
		minWidth: MIN_TOUCH_SIZE,
		justifyContent: 'center',
		padding: SPACING.sm,
		borderRadius: RADII.control,
	},
});
