import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { clampNumber } from '../../domain/number';
import { MS_PER_SECOND } from '../../domain/time';
import { useLoop } from '../../hooks/use-loop';
import { useSelector } from '../../hooks/use-selector';
import { useTransitionValue } from '../../hooks/use-transition-value';
import { DURATIONS_MS } from '../../theme/motion';
import { formatPolarPoint, RING_RADIUS } from './core-geometry';
import { CoreLayer } from './core-layer';

const TICK_COUNT = 72;
const QUIET_DBFS = -65;
const LOUD_DBFS = -20;
const LOUDNESS_STEP_COUNT = 5;

/** From 0 to 1, in steps, so that a steady room causes no render. */
function getLoudness(roomLevel: number): number {
	const fraction = (20 * Math.log10(roomLevel) - QUIET_DBFS) / (LOUD_DBFS - QUIET_DBFS);
	return Math.round(clampNumber(fraction, 0, 1) * LOUDNESS_STEP_COUNT) / LOUDNESS_STEP_COUNT;
}

interface TicksProps {
	readonly tint: string;
	readonly maxLength: number;
}

/** The ticks brighten around the circle, which makes the ring's turning visible. */
const Ticks = memo(function Ticks({ tint, maxLength }: TicksProps): ReactElement[] {
	return Array.from({ length: TICK_COUNT }, (_, index) => {
		const fraction = index / TICK_COUNT;
		const angle = 2 * Math.PI * fraction - Math.PI / 2;
		const length = maxLength * (0.65 + 0.35 * Math.sin(7 * angle));
		return (
			<Path
				key={index}
				d={`M${formatPolarPoint(angle, RING_RADIUS)}L${formatPolarPoint(angle, RING_RADIUS + length)}`}
				stroke={tint}
				strokeOpacity={0.15 + 0.6 * fraction}
				strokeWidth={2}
				strokeLinecap="round"
			/>
		);
	});
});

interface ListeningRingProps {
	readonly tint: string;
	readonly isAnimated: boolean;
}

export function ListeningRing({ tint, isAnimated }: ListeningRingProps): ReactElement {
	const targetLoudness = useSelector((state) => getLoudness(state.roomLevel));
	const loudness = useTransitionValue(targetLoudness, MS_PER_SECOND);
	const phase = useLoop(DURATIONS_MS.ringTurn, isAnimated);
	const turnStyle = useAnimatedStyle(() => ({
		transform: [{ rotate: `${360 * phase.get()}deg` }],
	}));
	const loudStyle = useAnimatedStyle(() => ({ opacity: loudness.get() }));
	return (
		<Animated.View style={[StyleSheet.absoluteFill, turnStyle]}>
			<CoreLayer>
				<Ticks tint={tint} maxLength={7} />
			</CoreLayer>
			<CoreLayer style={loudStyle}>
				<Ticks tint={tint} maxLength={16} />
			</CoreLayer>
		</Animated.View>
	);
}
