import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	Easing,
	ReduceMotion,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../hooks/use-palette';
import { DURATIONS_MS } from '../../theme/motion';
import { RADII } from '../../theme/shapes';
import { AppText } from '../ui/app-text';

const HEIGHT = 64;
/** A tired thumb drifts further than the gesture's default allows. */
const MAX_DRIFT_DISTANCE = 48;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
/** The fill is a progress indicator, so it also runs with Reduce Motion. */
const FILL_TIMING = {
	duration: DURATIONS_MS.holdToStop,
	easing: Easing.linear,
	reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
	readonly label: string;
	/** A screen reader confirms with its ordinary activation, so its label names no gesture. */
	readonly accessibilityLabel: string;
	readonly onConfirm: () => void;
}

export function HoldButton({
	label,
	accessibilityLabel,
	onConfirm,
}: HoldButtonProps): ReactElement {
	const palette = usePalette();
	const [width, setWidth] = useState(0);
	const progress = useSharedValue(0);
	const fillStyle = useAnimatedStyle(() => ({ width: progress.get() * width }));

	const holdGesture = Gesture.LongPress()
		.withTestId('hold')
		.minDuration(DURATIONS_MS.holdToStop)
		.maxDistance(MAX_DRIFT_DISTANCE)
		.onBegin(() => progress.set(withTiming(1, FILL_TIMING)))
		.onStart(() => scheduleOnRN(onConfirm))
		.onFinalize(() => progress.set(withTiming(0, { duration: DURATIONS_MS.toggle })));

	return (
		<GestureDetector gesture={holdGesture}>
			<View
				accessible
				role="button"
				aria-label={accessibilityLabel}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={onConfirm}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				style={[styles.track, { backgroundColor: palette.surfaceHigh }]}
			>
				<AppText variant="label" isCentered>
					{label}
				</AppText>
				<Animated.View
					aria-hidden
					style={[styles.fill, { backgroundColor: palette.primary }, fillStyle]}
				>
					<AppText variant="label" color="onPrimary" isCentered style={{ width }}>
						{label}
					</AppText>
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	track: {
		minHeight: HEIGHT,
		justifyContent: 'center',
		borderRadius: RADII.full,
		overflow: 'hidden',
	},
	fill: {
		position: 'absolute',
		top: 0,
		bottom: 0,
		left: 0,
		justifyContent: 'center',
		overflow: 'hidden',
	},
});
