import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/shapes';
import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconCircle } from './icon-circle';

export interface IconRowProps {
	readonly icon: IconName;
	readonly title: string;
	readonly description: string;
	readonly trailing?: ReactNode;
}

export function IconRow({ icon, title, description, trailing }: IconRowProps): ReactElement {
	return (
		<View style={styles.row}>
			<IconCircle name={icon} />
			<View style={styles.text}>
				<AppText variant="label">{title}</AppText>
				<AppText variant="caption" color="textMuted">
					{description}
				</AppText>
			</View>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
	text: { flex: 1 },
});
