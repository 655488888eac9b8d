import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
	withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../hooks/use-palette';
import { applyOpacity } from '../../theme/colors';
import { DURATIONS_MS, SNAP_SPRING } from '../../theme/motion';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme/shapes';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

const SLIDE_TIMING = { duration: DURATIONS_MS.panel, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetProps {
	readonly title: string;
	readonly children: ReactNode;
	/** Replaces the screen behind the sheet, which otherwise shows through dimmed. */
	readonly backdrop?: ReactNode;
	readonly isFullHeight?: boolean;
	readonly onClose: () => void;
}

/** A panel that slides up. Its button, a tap above it or a drag on its header closes it. */
export function Sheet({
	title,
	children,
	backdrop,
	isFullHeight,
	onClose,
}: SheetProps): ReactElement {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const { height: screenHeight } = useSafeAreaFrame();
	const offset = useSharedValue(screenHeight);
	const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

	useEffect(() => {
		offset.set(withTiming(0, SLIDE_TIMING));
	}, [offset]);

	const dragGesture = Gesture.Pan()
		.activeOffsetY(SPACING.sm)
		.onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
		.onEnd(({ translationY, velocityY }) => {
			if (translationY < DISMISS_DISTANCE && velocityY < DISMISS_VELOCITY) {
				offset.set(withSpring(0, { ...SNAP_SPRING, overshootClamping: true }));
				return;
			}
			offset.set(withTiming(screenHeight, SLIDE_TIMING));
			scheduleOnRN(onClose);
		});

	const scrimColor = applyOpacity(palette.background, backdrop ? 1 : 0.88);
	const surfaceStyle = {
		backgroundColor: palette.surfaceLow,
		borderColor: palette.outline,
		paddingBottom: insets.bottom,
	};
	return (
		<GestureHandlerRootView
			style={[styles.root, { backgroundColor: scrimColor, paddingTop: insets.top }]}
		>
			<Pressable
				aria-hidden
				focusable={false}
				onPress={onClose}
				style={[styles.backdrop, !isFullHeight && styles.expanded]}
			>
				{backdrop}
			</Pressable>
			<Animated.View
				aria-modal
				onAccessibilityEscape={onClose}
				style={[styles.surface, isFullHeight && styles.expanded, surfaceStyle, slideStyle]}
			>
				<GestureDetector gesture={dragGesture}>
					<View collapsable={false} style={styles.header}>
						<View style={[styles.handle, { backgroundColor: palette.outline }]} />
						<View style={styles.titleRow}>
							<AppText variant="headline" role="heading" style={styles.title}>
								{title}
							</AppText>
							<IconButton icon="close" label="Close" onPress={onClose} />
						</View>
					</View>
				</GestureDetector>
				{children}
			</Animated.View>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1, overflow: 'hidden' },
	backdrop: { minHeight: SPACING.md },
	expanded: { flex: 1 },
	surface: {
		flexShrink: 1,
		// The side borders lie off screen and exist so that the top border follows the corners.
		marginHorizontal: -1,
		borderWidth: 1,
		borderBottomWidth: 0,
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
	},
	header: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
	handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADII.full },
	titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
	title: { flex: 1, paddingLeft: SPACING.xs },
});
