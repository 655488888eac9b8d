import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { pillStyles } from './pill-styles';

interface ChipProps {
	readonly icon: IconName;
	readonly label: string;
}

export function Chip({ icon, label }: ChipProps): ReactElement {
	const palette = usePalette();
	return (
		<View style={[pillStyles.pill, { backgroundColor: palette.surface }]}>
			<Icon name={icon} size={16} color="textMuted" />
			<AppText variant="smallLabel" color="textMuted" isTabular style={pillStyles.text}>
				{label}
			</AppText>
		</View>
	);
}
