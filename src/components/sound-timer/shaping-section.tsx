import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_SHAPING } from '../../domain/sound';
import { TIER_LIMITS } from '../../domain/tier-limits';
import { useApplication } from '../../hooks/use-application';
import { usePalette } from '../../hooks/use-palette';
import { useSelector } from '../../hooks/use-selector';
import { SPACING } from '../../theme/shapes';
import { SOUND_CATALOG } from '../sounds/sound-catalog';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconRow } from '../ui/icon-row';
import { Section } from '../ui/section';
import { SliderRow } from '../ui/slider-row';
import { Touchable } from '../ui/touchable';

const SHAPING_SLIDERS = [
	{
		key: 'tone',
		label: 'Tone',
		minimumLabel: 'Dark',
		maximumLabel: 'Bright',
		range: { minimum: -1, maximum: 1, step: 0.05 },
	},
	{
		key: 'texture',
		label: 'Texture',
		minimumLabel: 'Smooth',
		maximumLabel: 'Textured',
		range: { minimum: 0, maximum: 1, step: 0.025 },
	},
] as const;

interface ShapingSectionProps {
	readonly onPressLocked: () => void;
}

export function ShapingSection({ onPressLocked }: ShapingSectionProps): ReactElement {
	const { settings } = useApplication();
	const palette = usePalette();
	const soundId = useSelector((state) => state.settings.currentSoundId);
	const isLocked = useSelector((state) => !TIER_LIMITS[state.tier].canShapeSound);
	const shaping = useSelector((state) =>
		isLocked ? DEFAULT_SHAPING : state.settings.shaping[soundId]
	);
	return (
		<Section title={`Shape ${SOUND_CATALOG[soundId].name}`}>
			<Card style={styles.card}>
				{isLocked && (
					<Touchable
						role="button"
						aria-label="Shaping is part of Plus"
						onPress={onPressLocked}
						style={styles.lockRow}
					>
						<IconRow
							icon="lock"
							title="Part of Plus"
							description="Make each sound your own"
							trailing={<Icon name="chevron-right" color="textMuted" />}
						/>
					</Touchable>
				)}
				{SHAPING_SLIDERS.map(({ key, label, minimumLabel, maximumLabel, range }) => (
					<SliderRow
						key={key}
						label={label}
						range={range}
						value={shaping[key]}
						tint={palette.soundTints[soundId]}
						isDisabled={isLocked}
						leading={
							<AppText
								variant="caption"
								color="textMuted"
								style={styles.minimumLabel}
							>
								{minimumLabel}
							</AppText>
						}
						trailing={
							<AppText
								variant="caption"
								color="textMuted"
								style={styles.maximumLabel}
							>
								{maximumLabel}
							</AppText>
						}
						onChange={(value) => settings.shapeCurrentSound({ [key]: value })}
					/>
				))}
			</Card>
		</Section>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: SPACING.sm },
	lockRow: { justifyContent: 'center', marginTop: SPACING.xs },
	minimumLabel: { minWidth: 48 },
	maximumLabel: { minWidth: 56, textAlign: 'right' },
});
