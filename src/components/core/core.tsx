import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoop } from '../../hooks/use-loop';
import { useMainStatus } from '../../hooks/use-main-status';
import { usePalette } from '../../hooks/use-palette';
import { useSelector, useSessionSelector } from '../../hooks/use-selector';
import { useTransitionValue } from '../../hooks/use-transition-value';
import { DURATIONS_MS } from '../../theme/motion';
import { Icon } from '../ui/icon';
import { CORE_APPEARANCES } from './core-appearance';
import { CORE_EXTENT } from './core-geometry';
import { CoreLayer } from './core-layer';
import { Glow } from './glow';
import { Halo } from './halo';
import { ListeningRing } from './listening-ring';
import { Moon } from './moon';
import { SoothingWaves } from './soothing-waves';

const BREATH_DEPTH = 0.025;
const MAX_SIZE = 400;
/** The outer waves are faint enough to pass behind the text above and below. */
const OVERFLOW_SCALE = 1.08;

interface FadeProps {
	readonly isShown: boolean;
	readonly children: ReactNode;
}

function Fade({ isShown, children }: FadeProps): ReactElement {
	const opacity = useTransitionValue(isShown ? 1 : 0, DURATIONS_MS.stateChange);
	const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
	return <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>;
}

interface CoreProps {
	readonly isAnimated: boolean;
}

/** The moon, drawn for the session's state. It fills its parent. */
export function Core({ isAnimated }: CoreProps): ReactElement {
	const palette = usePalette();
	const soundId = useSelector((state) => state.settings.currentSoundId);
	const hasNight = useSessionSelector((session) => session.night !== null) ?? false;
	const { glowOpacity, decoration, icon } = CORE_APPEARANCES[useMainStatus()];
	const [size, setSize] = useState(CORE_EXTENT);

	const breathPhase = useLoop(DURATIONS_MS.breath, isAnimated && !icon);
	const breathStyle = useAnimatedStyle(() => ({
		transform: [{ scale: 1 + BREATH_DEPTH * Math.sin(2 * Math.PI * breathPhase.get()) }],
	}));

	const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
		setSize(Math.min(MAX_SIZE, layout.width, layout.height * OVERFLOW_SCALE));

	const soundTint = palette.soundTints[soundId];
	const isSoothing = decoration === 'waves';
	const haloTint = isSoothing ? palette.cryAccent : soundTint;
	const isListening = decoration === 'ring' && hasNight;
	return (
		<View aria-hidden onLayout={handleLayout} style={styles.centered}>
			<View style={{ width: size, height: size }}>
				<Glow tint={haloTint} restingOpacity={glowOpacity} />
				<Fade isShown={isListening}>
					<ListeningRing tint={soundTint} isAnimated={isAnimated && isListening} />
				</Fade>
				<Fade isShown={isSoothing}>
					<SoothingWaves tint={palette.cryAccent} isAnimated={isAnimated && isSoothing} />
				</Fade>
				<Animated.View style={[styles.centered, breathStyle]}>
					<Halo tint={haloTint} isAnimated={isAnimated && !icon} />
					<CoreLayer>
						<Moon tint={soundTint} isLit={!icon} />
					</CoreLayer>
					<Fade isShown={isSoothing}>
						<CoreLayer>
							<Moon tint={palette.cryAccent} isLit />
						</CoreLayer>
					</Fade>
					{icon && (
						<View>
							<Icon name={icon} size={size / 8} color="textMuted" />
						</View>
					)}
				</Animated.View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	centered: {
		...StyleSheet.absoluteFill,
		alignItems: 'center',
		justifyContent: 'center',
		pointerEvents: 'none',
	},
});
