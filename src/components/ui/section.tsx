import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/shapes';
import { AppText } from './app-text';

interface SectionProps {
	readonly title: string;
	readonly footnote?: string;
	readonly children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
	return (
		<View style={styles.section}>
			<AppText variant="overline" color="textMuted" role="heading" style={styles.text}>
				{title}
			</AppText>
			{children}
			{footnote !== undefined && (
				<AppText variant="caption" color="textMuted" style={styles.text}>
					{footnote}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: SPACING.sm },
	text: { paddingHorizontal: SPACING.sm },
});
