import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/shapes';

interface SheetContentProps {
	readonly children: ReactNode;
}

export function SheetContent({ children }: SheetContentProps): ReactElement {
	return (
		<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.xl, padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
