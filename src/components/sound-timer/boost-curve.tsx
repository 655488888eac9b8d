import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_BOOST } from '../../domain/settings';
import { usePalette } from '../../hooks/use-palette';
import { RADII, SPACING } from '../../theme/shapes';

const WIDTH = 320;
const HEIGHT = 52;
const BASE_Y = 44;
const MAX_RISE = 42;

interface BoostCurveProps {
	/** In volume points. */
	readonly boost: number;
}

/** The volume through one episode, over a bar that marks the crying. */
export function BoostCurve({ boost }: BoostCurveProps): ReactElement {
	const palette = usePalette();
	// The square root keeps the smallest boost visible.
	const peakY = BASE_Y - MAX_RISE * Math.sqrt(boost / MAX_BOOST);
	const curvePath =
		`M0 ${BASE_Y}H70C96 ${BASE_Y} 96 ${peakY} 122 ${peakY}` +
		`H192C236 ${peakY} 236 ${BASE_Y} 280 ${BASE_Y}H${WIDTH}`;
	return (
		<View aria-hidden style={styles.curve}>
			<Svg
				width="100%"
				height={HEIGHT}
				viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
				preserveAspectRatio="none"
			>
				<Path d={`${curvePath}V${HEIGHT}H0Z`} fill={palette.primary} fillOpacity={0.1} />
				<Path d={curvePath} fill="none" stroke={palette.primary} strokeWidth={2} />
			</Svg>
			<View style={[styles.cryBar, { backgroundColor: palette.cryAccent }]} />
		</View>
	);
}

const styles = StyleSheet.create({
	curve: { marginTop: SPACING.xs },
	cryBar: {
		position: 'absolute',
		bottom: 0,
		left: '22%',
		width: '38%',
		height: 4,
		borderRadius: RADII.full,
	},
});
