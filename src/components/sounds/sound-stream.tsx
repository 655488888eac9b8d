import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import type { Tier } from '../../domain/entitlement';
import type { SoundId } from '../../domain/sound';
import { isSoundUnlocked } from '../../domain/tier-limits';
import { useIsCompact } from '../../hooks/use-is-compact';
import { SNAP_SPRING } from '../../theme/motion';
import { PRESSED_OPACITY, SPACING } from '../../theme/shapes';
import { SOUND_CATALOG, STREAM_ORDER } from './sound-catalog';
import { StreamItem } from './stream-item';
import { findTappedOffset, getRingOffset, getSoundAt } from './stream-layout';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];
/** A released swipe travels as far as its velocity would carry it in this time. */
const MOMENTUM_SECONDS = 0.08;
/** In items. A flick moves on by one sound, and no further. */
const MAX_MOMENTUM = 0.5;
const DRAG_THRESHOLD = 8;

interface SoundStreamProps {
	readonly centeredSoundId: SoundId;
	readonly currentSoundId: SoundId;
	readonly bestSoundId: SoundId | null;
	readonly tier: Tier;
	/** A swipe ended on this sound. */
	readonly onCenter: (soundId: SoundId) => void;
	readonly onPress: (soundId: SoundId) => void;
}

/** The seven sounds on a ring that follows the finger. It spans the width of the screen. */
export function SoundStream({
	centeredSoundId,
	currentSoundId,
	bestSoundId,
	tier,
	onCenter,
	onPress,
}: SoundStreamProps): ReactElement {
	const { width } = useSafeAreaFrame();
	const itemSize = useIsCompact() ? 68 : 84;
	const centeredIndex = STREAM_ORDER.indexOf(centeredSoundId);
	const position = useSharedValue(centeredIndex);
	const isPressed = useSharedValue(false);
	const pressStyle = useAnimatedStyle(() => ({ opacity: isPressed.get() ? PRESSED_OPACITY : 1 }));

	useEffect(() => {
		const nearestPosition = position.get() + getRingOffset(centeredIndex, position.get());
		position.set(withSpring(nearestPosition, SNAP_SPRING));
	}, [centeredIndex, position]);

	const handleSwipeEnd = (index: number): void => onCenter(getSoundAt(index));
	const handleTap = (x: number): void =>
		onPress(getSoundAt(centeredIndex + findTappedOffset((x - width / 2) / itemSize)));
	const handleAccessibilityAction = ({
		nativeEvent: { actionName },
	}: AccessibilityActionEvent): void => {
		if (actionName === 'activate') onPress(centeredSoundId);
		else handleSwipeEnd(centeredIndex + (actionName === 'increment' ? 1 : -1));
	};

	const swipeGesture = Gesture.Pan()
		.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
		.onChange(({ changeX }) => position.set(position.get() - changeX / itemSize))
		.onEnd(({ velocityX }) => {
			const momentum = clamp(
				(-velocityX / itemSize) * MOMENTUM_SECONDS,
				-MAX_MOMENTUM,
				MAX_MOMENTUM
			);
			const index = Math.round(position.get() + momentum);
			position.set(withSpring(index, SNAP_SPRING));
			scheduleOnRN(handleSwipeEnd, index);
		});
	const tapGesture = Gesture.Tap()
		.maxDistance(DRAG_THRESHOLD)
		.onBegin(() => isPressed.set(true))
		.onEnd(({ x }, isSuccessful) => {
			if (isSuccessful) scheduleOnRN(handleTap, x);
		})
		.onFinalize(() => isPressed.set(false));

	const valueText = [
		SOUND_CATALOG[centeredSoundId].name,
		centeredSoundId === bestSoundId && 'best',
		!isSoundUnlocked(centeredSoundId, tier) && 'locked',
	]
		.filter(Boolean)
		.join(', ');
	return (
		<GestureDetector gesture={Gesture.Race(swipeGesture, tapGesture)}>
			<View
				accessible
				accessibilityRole="adjustable"
				aria-label="Sound"
				aria-valuetext={valueText}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={handleAccessibilityAction}
				style={{ height: itemSize + 2 * SPACING.sm }}
			>
				<Animated.View style={[styles.items, pressStyle]}>
					{STREAM_ORDER.map((soundId) => (
						<StreamItem
							key={soundId}
							soundId={soundId}
							size={itemSize}
							position={position}
							isCurrent={soundId === currentSoundId}
							isLocked={!isSoundUnlocked(soundId, tier)}
							isBest={soundId === bestSoundId}
						/>
					))}
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	items: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
