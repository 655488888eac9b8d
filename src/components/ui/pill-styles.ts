import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../theme/shapes';

/** An icon beside text that may wrap, on a rounded surface. */
export const pillStyles = StyleSheet.create({
	pill: {
		flexDirection: 'row',
		alignItems: 'center',
		maxWidth: '100%',
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADII.control,
	},
	text: { flexShrink: 1 },
});
