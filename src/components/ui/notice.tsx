import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { pillStyles } from './pill-styles';

export interface NoticeProps {
	readonly icon: IconName;
	readonly message: string;
	readonly isWarning?: boolean;
}

export function Notice({ icon, message, isWarning = false }: NoticeProps): ReactElement {
	const palette = usePalette();
	return (
		<View
			accessible
			role={isWarning ? 'alert' : undefined}
			style={[pillStyles.pill, { backgroundColor: palette.surfaceLow }]}
		>
			<Icon name={icon} size={18} color={isWarning ? 'cryAccent' : 'textMuted'} />
			<AppText
				variant="caption"
				color={isWarning ? 'text' : 'textMuted'}
				style={pillStyles.text}
			>
				{message}
			</AppText>
		</View>
	);
}
