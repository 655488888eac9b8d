import type { ReactElement } from 'react';
import { interpolate, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useLoop } from '../../hooks/use-loop';
import { DURATIONS_MS } from '../../theme/motion';
import { buildScallopPath } from './core-geometry';
import { CoreLayer } from './core-layer';

const WAVE_PATH = buildScallopPath(170, 7, 0.025);
/** None starts invisible, so Reduce Motion still shows three rings. */
const PHASE_OFFSETS = [1 / 6, 3 / 6, 5 / 6];

interface WaveProps {
	readonly tint: string;
	readonly phase: DerivedValue<number>;
	readonly phaseOffset: number;
}

function Wave({ tint, phase, phaseOffset }: WaveProps): ReactElement {
	const waveStyle = useAnimatedStyle(() => {
		const progress = (phase.get() + phaseOffset) % 1;
		return {
			opacity: interpolate(progress, [0, 0.15, 1], [0, 0.7, 0]),
			transform: [
				{ scale: interpolate(progress, [0, 1], [0.7, 1.02]) },
				{ rotate: `${90 * phaseOffset}deg` },
			],
		};
	});
	return (
		<CoreLayer style={waveStyle}>
			<Path d={WAVE_PATH} fill="none" stroke={tint} strokeWidth={2} />
		</CoreLayer>
	);
}

interface SoothingWavesProps {
	readonly tint: string;
	readonly isAnimated: boolean;
}

export function SoothingWaves({ tint, isAnimated }: SoothingWavesProps): ReactElement[] {
	const phase = useLoop(DURATIONS_MS.wave, isAnimated);
	return PHASE_OFFSETS.map((phaseOffset) => (
		<Wave key={phaseOffset} tint={tint} phase={phase} phaseOffset={phaseOffset} />
	));
}
