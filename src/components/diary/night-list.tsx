import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { Night } from '../../domain/night';
import { TIER_LIMITS } from '../../domain/tier-limits';
import { useSelector } from '../../hooks/use-selector';
import { SCREEN_MARGIN, SPACING } from '../../theme/shapes';
import { AppText } from '../ui/app-text';
import { IconCircle } from '../ui/icon-circle';
import { Notice } from '../ui/notice';
import { NightRow } from './night-row';

const EMPTY_MESSAGES = {
	loading: 'Opening the diary…',
	loaded: 'Your first night will appear here.',
	failed: 'The diary couldn’t be read. Try reopening Hushling.',
};

function renderNight({ item }: ListRenderItemInfo<Night>): ReactElement {
	return <NightRow night={item} />;
}

function EmptyDiary(): ReactElement {
	const diaryStatus = useSelector((state) => state.diaryStatus);
	return (
		<View style={styles.empty}>
			<IconCircle name="weather-night" diameter={88} fill="surface" />
			<AppText variant="body" color="textMuted" isCentered>
				{EMPTY_MESSAGES[diaryStatus]}
			</AppText>
		</View>
	);
}

export function NightList(): ReactElement {
	const nights = useSelector((state) => state.nights);
	const visibleCount = useSelector((state) => TIER_LIMITS[state.tier].visibleNightCount);
	const limitNotice =
		nights.length > visibleCount ? (
			<Notice icon="lock" message="Older nights are kept. Plus shows them all." />
		) : null;
	return (
		<FlatList
			data={nights.slice(0, visibleCount)}
			renderItem={renderNight}
			ListEmptyComponent={EmptyDiary}
			ListFooterComponent={limitNotice}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: SPACING.sm, padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
	empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
