import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import { SCREEN_MARGIN, SPACING } from '../../theme/shapes';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface Tab {
	readonly label: string;
	readonly icon: IconName;
}

interface TabsProps {
	readonly tabs: readonly Tab[];
	readonly selectedTab: Tab;
	readonly onSelect: (tab: Tab) => void;
}

export function Tabs({ tabs, selectedTab, onSelect }: TabsProps): ReactElement {
	const palette = usePalette();
	return (
		<View role="tablist" style={[styles.list, { borderColor: palette.surfaceHigh }]}>
			{tabs.map((tab) => {
				const isSelected = tab === selectedTab;
				const color = isSelected ? 'text' : 'textMuted';
				const borderColor = isSelected ? palette.primary : 'transparent';
				return (
					<Touchable
						key={tab.label}
						role="tab"
						aria-label={tab.label}
						aria-selected={isSelected}
						onPress={() => onSelect(tab)}
						style={[styles.tab, { borderColor }]}
					>
						<Icon name={tab.icon} color={color} />
						<AppText variant="label" color={color}>
							{tab.label}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	list: {
		flexDirection: 'row',
		marginBottom: SPACING.md,
		paddingHorizontal: SCREEN_MARGIN,
		borderBottomWidth: 1,
	},
	tab: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.sm,
		borderBottomWidth: 2,
	},
});
