import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { SoundId } from '../../domain/sound';
import { usePalette } from '../../hooks/use-palette';
import { RADII, SPACING } from '../../theme/shapes';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { IconCircle } from '../ui/icon-circle';
import { SoundArtwork } from './sound-artwork';
import { STREAM_ORDER } from './sound-catalog';
import { DISTANCES, getRingOffset, OPACITIES, SCALES, TRANSLATIONS } from './stream-layout';

interface StreamItemProps {
	readonly soundId: SoundId;
	readonly size: number;
	/** The fractional index at the centre of the stream. */
	readonly position: SharedValue<number>;
	readonly isCurrent: boolean;
	readonly isLocked: boolean;
	readonly isBest: boolean;
}

export function StreamItem({
	soundId,
	size,
	position,
	isCurrent,
	isLocked,
	isBest,
}: StreamItemProps): ReactElement {
	const palette = usePalette();
	const index = STREAM_ORDER.indexOf(soundId);
	const placementStyle = useAnimatedStyle(() => {
		const offset = getRingOffset(index, position.get());
		const distance = Math.abs(offset);
		return {
			opacity: interpolate(distance, DISTANCES, OPACITIES, 'clamp'),
			transform: [
				{
					translateX:
						Math.sign(offset) * size * interpolate(distance, DISTANCES, TRANSLATIONS),
				},
				{ scale: interpolate(distance, DISTANCES, SCALES) },
			],
		};
	});
	return (
		<Animated.View testID={`sound-${soundId}`} style={[styles.item, placementStyle]}>
			<SoundArtwork soundId={soundId} size={size} isOutlined={isCurrent} />
			{isLocked && (
				<View testID={`lock-${soundId}`} style={styles.lock}>
					<IconCircle name="lock" diameter={size * 0.38} />
				</View>
			)}
			{isBest && (
				<View style={[styles.badge, { backgroundColor: palette.primary }]}>
					<Icon name="star" size={12} color="onPrimary" />
					<AppText variant="badge" color="onPrimary">
						Best
					</AppText>
				</View>
			)}
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	item: { position: 'absolute', alignItems: 'center' },
	lock: { position: 'absolute', right: -2, bottom: -2 },
	badge: {
		position: 'absolute',
		top: -SPACING.sm,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 2,
		paddingHorizontal: SPACING.sm,
		borderRadius: RADII.full,
	},
});
