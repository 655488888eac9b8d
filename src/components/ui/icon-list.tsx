import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/shapes';
import { Card } from './card';
import { IconRow, type IconRowProps } from './icon-row';

interface IconListProps {
	readonly rows: readonly IconRowProps[];
}

export function IconList({ rows }: IconListProps): ReactElement {
	return (
		<Card style={styles.list}>
			{rows.map((row) => (
				<IconRow key={row.title} {...row} />
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	list: { gap: SPACING.lg },
});
