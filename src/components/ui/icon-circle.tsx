import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import type { ColorName } from '../../theme/colors';
import { Icon, type IconName } from './icon';

interface IconCircleProps {
	readonly name: IconName;
	readonly diameter?: number;
	readonly fill?: ColorName;
}

export function IconCircle({
	name,
	diameter = 40,
	fill = 'surfaceHigh',
}: IconCircleProps): ReactElement {
	const palette = usePalette();
	const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 };
	return (
		<View style={[styles.circle, shape, { backgroundColor: palette[fill] }]}>
			<Icon name={name} size={diameter / 2} />
		</View>
	);
}

const styles = StyleSheet.create({
	circle: { alignItems: 'center', justifyContent: 'center' },
});
