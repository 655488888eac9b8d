import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { CORE_VIEW_BOX } from './core-geometry';

interface CoreLayerProps {
	readonly children: ReactNode;
	readonly style?: ComponentProps<typeof Animated.View>['style'];
}

/** A drawing that is animated as a whole, by opacity and transform, so it is never redrawn. */
export function CoreLayer({ children, style }: CoreLayerProps): ReactElement {
	return (
		<Animated.View style={[StyleSheet.absoluteFill, style]}>
			<Svg width="100%" height="100%" viewBox={CORE_VIEW_BOX}>
				{children}
			</Svg>
		</Animated.View>
	);
}
