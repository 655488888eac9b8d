import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_VOLUME } from '../../domain/settings';
import { useApplication } from '../../hooks/use-application';
import { useSelector } from '../../hooks/use-selector';
import { SPACING } from '../../theme/shapes';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { SliderRow } from '../ui/slider-row';

const VOLUME_RANGE = { minimum: 0, maximum: MAX_VOLUME, step: 1 };

export function VolumeCard(): ReactElement {
	const { settings } = useApplication();
	const volume = useSelector((state) => state.settings.volume);
	return (
		<Card style={styles.card}>
			<View style={styles.header}>
				<AppText variant="label">Volume</AppText>
				<AppText variant="title" isTabular testID="base-volume">
					{volume}
				</AppText>
			</View>
			<SliderRow
				label="Volume"
				range={VOLUME_RANGE}
				value={volume}
				leading={<Icon name="volume-low" color="textMuted" size={24} />}
				trailing={<Icon name="volume-high" color="textMuted" size={24} />}
				onChange={(value) => settings.updateSettings({ volume: value })}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingBottom: SPACING.sm },
	header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
