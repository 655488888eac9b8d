import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BOOST_STEP, getBoostedVolume, MAX_BOOST } from '../../domain/settings';
import { useApplication } from '../../hooks/use-application';
import { useSelector } from '../../hooks/use-selector';
import { SPACING } from '../../theme/shapes';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Section } from '../ui/section';
import { SliderRow } from '../ui/slider-row';
import { SwitchRow } from '../ui/switch-row';
import { BoostCurve } from './boost-curve';

const BOOST_RANGE = { minimum: 0, maximum: MAX_BOOST, step: BOOST_STEP };

export function AutoVolumeSection(): ReactElement {
	const { settings } = useApplication();
	const { autoVolume, boost, volume } = useSelector((state) => state.settings);
	const peakVolume = getBoostedVolume(volume, autoVolume ? boost : 0);
	const description =
		peakVolume > volume
			? `Rises from ${volume} to ${peakVolume}, then settles`
			: `Stays at ${volume}`;
	return (
		<Section title="When your baby cries">
			<Card style={styles.card}>
				<SwitchRow
					icon="trending-up"
					title="Auto volume"
					description={description}
					isOn={autoVolume}
					onChange={(isOn) => settings.updateSettings({ autoVolume: isOn })}
				/>
				<BoostCurve boost={peakVolume - volume} />
				<SliderRow
					label="Boost"
					range={BOOST_RANGE}
					value={boost}
					isDisabled={!autoVolume}
					leading={
						<AppText variant="caption" color="textMuted">
							Boost
						</AppText>
					}
					trailing={
						<AppText
							variant="label"
							color={autoVolume ? 'text' : 'textMuted'}
							isTabular
							style={styles.boost}
						>{`+${boost}`}</AppText>
					}
					onChange={(value) => settings.updateSettings({ boost: value })}
				/>
			</Card>
		</Section>
	);
}

const styles = StyleSheet.create({
	card: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
	boost: { minWidth: 32, textAlign: 'right' },
});
