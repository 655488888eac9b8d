import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SoundArtwork } from '../components/sounds/sound-artwork';
import { STREAM_ORDER } from '../components/sounds/sound-catalog';
import { IconList } from '../components/ui/icon-list';
import type { IconRowProps } from '../components/ui/icon-row';
import { Notice } from '../components/ui/notice';
import { Sheet } from '../components/ui/sheet';
import { SheetContent } from '../components/ui/sheet-content';
import { isSoundUnlocked } from '../domain/tier-limits';
import type { ScreenProps } from './routes';

const PLUS_SOUND_IDS = STREAM_ORDER.filter((soundId) => !isSoundUnlocked(soundId, 'free'));

const FEATURES: IconRowProps[] = [
	{
		icon: 'waveform',
		title: 'All seven sounds',
		description: 'Adds surf, heartbeat, fan and hair dryer',
	},
	{ icon: 'tune-variant', title: 'Shaping', description: 'Set each sound’s tone and texture' },
	{
		icon: 'weather-night',
		title: 'The whole diary',
		description: 'Every night, not only the last three',
	},
	{ icon: 'auto-fix', title: 'Auto-pick', description: 'Starts with the sound that calms best' },
];

export function PlusScreen({ navigation }: ScreenProps<'Plus'>): ReactElement {
	return (
		<Sheet title="Hushling Plus" onClose={navigation.goBack}>
			<SheetContent>
				<View aria-hidden style={styles.sounds}>
					{PLUS_SOUND_IDS.map((soundId) => (
						<SoundArtwork key={soundId} soundId={soundId} size={60} />
					))}
				</View>
				<IconList rows={FEATURES} />
				<Notice
					icon="information-outline"
					message="Plus isn’t on sale in this version. Listening and three sounds are free."
				/>
			</SheetContent>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	sounds: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
