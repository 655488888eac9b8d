import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../hooks/use-palette';

const SKY_HEIGHT_PERCENT = 66;
/** Above this, stars keep to the edges: behind text they would read as punctuation. */
const STATUS_BOTTOM_PERCENT = 26;

/** A fixed hash from 0 to 1, so that the sky is the same at every launch. */
function hashIndex(index: number): number {
	return Math.abs(Math.sin(index * 91.7) * 7919) % 1;
}

const STARS = Array.from({ length: 52 }, (_, index) => ({
	x: 100 * hashIndex(index + 1),
	y: SKY_HEIGHT_PERCENT * hashIndex(index + 101),
	brightness: hashIndex(index + 201),
})).filter(({ x, y }) => y > STATUS_BOTTOM_PERCENT || x < 5 || x > 95);

export function Starfield(): ReactElement {
	const palette = usePalette();
	return (
		<View aria-hidden style={styles.sky}>
			<Svg width="100%" height="100%">
				{STARS.map(({ x, y, brightness }) => (
					<Circle
						key={x}
						cx={`${x}%`}
						cy={`${y}%`}
						r={0.5 + 0.7 * brightness}
						fill={palette.text}
						opacity={0.1 + 0.3 * brightness}
					/>
				))}
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	sky: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
