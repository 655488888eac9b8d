import type { ReactElement } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useLoop } from '../../hooks/use-loop';
import { DURATIONS_MS } from '../../theme/motion';
import { buildScallopPath } from './core-geometry';
import { CoreLayer } from './core-layer';

const OUTER_PATH = buildScallopPath(118, 7, 0.035);
const INNER_PATH = buildScallopPath(106, 6, 0.03);

interface HaloProps {
	readonly tint: string;
	readonly isAnimated: boolean;
}

/** Two scalloped shapes that turn slowly against each other. */
export function Halo({ tint, isAnimated }: HaloProps): ReactElement {
	const phase = useLoop(DURATIONS_MS.haloTurn, isAnimated);
	const outerStyle = useAnimatedStyle(() => ({
		transform: [{ rotate: `${360 * phase.get()}deg` }],
	}));
	const innerStyle = useAnimatedStyle(() => ({
		transform: [{ rotate: `${-360 * phase.get()}deg` }],
	}));
	return (
		<>
			<CoreLayer style={outerStyle}>
				<Path d={OUTER_PATH} fill={tint} fillOpacity={0.1} />
			</CoreLayer>
			<CoreLayer style={innerStyle}>
				<Path d={INNER_PATH} fill={tint} fillOpacity={0.16} />
			</CoreLayer>
		</>
	);
}
