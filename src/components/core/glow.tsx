import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useAnimatedVolume } from '../../hooks/use-animated-volume';
import { useSelector } from '../../hooks/use-selector';
import { useTransitionValue } from '../../hooks/use-transition-value';
import { DURATIONS_MS } from '../../theme/motion';
import { CORE_EXTENT } from './core-geometry';
import { CoreLayer } from './core-layer';

const OPACITY_AT_BASE_VOLUME = 0.3;

interface GlowProps {
	readonly tint: string;
	/** The opacity in silence, from 0 to 1. The glow brightens and fades with the sound. */
	readonly restingOpacity: number;
}

export function Glow({ tint, restingOpacity }: GlowProps): ReactElement {
	const gradientId = useId();
	const volume = useAnimatedVolume();
	const baseVolume = useSelector((state) => Math.max(1, state.settings.volume));
	const opacity = useTransitionValue(restingOpacity, DURATIONS_MS.stateChange);
	const glowStyle = useAnimatedStyle(() => ({
		opacity: Math.min(1, opacity.get() + (OPACITY_AT_BASE_VOLUME * volume.get()) / baseVolume),
	}));
	return (
		<CoreLayer style={[styles.glow, glowStyle]}>
			<Defs>
				<RadialGradient id={gradientId}>
					<Stop offset={0.3} stopColor={tint} stopOpacity={0.36} />
					<Stop offset={0.65} stopColor={tint} stopOpacity={0.12} />
					<Stop offset={1} stopColor={tint} stopOpacity={0} />
				</RadialGradient>
			</Defs>
			<Circle r={CORE_EXTENT / 2} fill={`url(#${gradientId})`} />
		</CoreLayer>
	);
}

const styles = StyleSheet.create({
	glow: { top: '-12%', right: '-12%', bottom: '-12%', left: '-12%' },
});
