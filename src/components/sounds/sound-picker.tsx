import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SoundId } from '../../domain/sound';
import { isSoundUnlocked } from '../../domain/tier-limits';
import { useApplication } from '../../hooks/use-application';
import { useSelector } from '../../hooks/use-selector';
import { SCREEN_MARGIN } from '../../theme/shapes';
import { AppText } from '../ui/app-text';
import { SOUND_CATALOG } from './sound-catalog';
import { SoundStream } from './sound-stream';

interface SoundPickerProps {
	readonly onPressLocked: () => void;
}

export function SoundPicker({ onPressLocked }: SoundPickerProps): ReactElement {
	const { settings } = useApplication();
	const currentSoundId = useSelector((state) => state.settings.currentSoundId);
	const bestSoundId = useSelector((state) => state.ranking.at(0)?.soundId ?? null);
	const tier = useSelector((state) => state.tier);
	const sessionKind = useSelector((state) => state.session.kind);

	// A locked sound stays centred until a session starts or ends, or the tier changes.
	const [lockedSoundId, setLockedSoundId] = useState<SoundId | null>(null);
	const [lastContext, setLastContext] = useState({ sessionKind, tier });
	if (lastContext.sessionKind !== sessionKind || lastContext.tier !== tier) {
		setLastContext({ sessionKind, tier });
		setLockedSoundId(null);
	}

	const handleCenter = (soundId: SoundId): void => {
		setLockedSoundId(
			isSoundUnlocked(soundId, tier) || soundId === currentSoundId ? null : soundId
		);
		settings.selectSound(soundId);
	};
	const handlePress = (soundId: SoundId): void => {
		handleCenter(soundId);
		if (!isSoundUnlocked(soundId, tier)) onPressLocked();
	};

	const centeredSoundId = lockedSoundId ?? currentSoundId;
	const { name, description } = SOUND_CATALOG[centeredSoundId];
	const caption = lockedSoundId
		? `Part of Plus. ${SOUND_CATALOG[currentSoundId].name} stays selected.`
		: description;
	return (
		<View>
			<SoundStream
				centeredSoundId={centeredSoundId}
				currentSoundId={currentSoundId}
				bestSoundId={bestSoundId}
				tier={tier}
				onCenter={handleCenter}
				onPress={handlePress}
			/>
			<View style={styles.text}>
				<AppText variant="title" isCentered>
					{name}
				</AppText>
				<AppText variant="caption" color="textMuted" isCentered>
					{caption}
				</AppText>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	text: { paddingHorizontal: SCREEN_MARGIN },
});
