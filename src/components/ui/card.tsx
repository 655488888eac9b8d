import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import { RADII, SPACING } from '../../theme/shapes';

interface CardProps {
	readonly children: ReactNode;
	readonly style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
	const palette = usePalette();
	return (
		<View style={[styles.card, { backgroundColor: palette.surface }, style]}>{children}</View>
	);
}

const styles = StyleSheet.create({
	card: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg, borderRadius: RADII.card },
});
