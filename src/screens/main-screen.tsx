import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Core } from '../components/core/core';
import { MainHeader } from '../components/main/main-header';
import { MainNotices } from '../components/main/main-notices';
import { Starfield } from '../components/main/starfield';
import { StatusDetail } from '../components/main/status-detail';
import { StatusTitle } from '../components/main/status-title';
import { SoundPicker } from '../components/sounds/sound-picker';
import { Button } from '../components/ui/button';
import { Touchable } from '../components/ui/touchable';
import { useApplication } from '../hooks/use-application';
import { useIsCompact } from '../hooks/use-is-compact';
import { usePalette } from '../hooks/use-palette';
import { useSelector } from '../hooks/use-selector';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../theme/shapes';
import type { ScreenProps } from './routes';

export function MainScreen({ navigation }: ScreenProps<'Main'>): ReactElement {
	const { start } = useApplication();
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const isFocused = useIsFocused();
	const isCompact = useIsCompact();
	const isActive = useSelector((state) => state.session.kind === 'active');

	const handleCorePress = (): void => {
		if (isActive) navigation.navigate('Stop');
		else start.startNight();
	};

	const screenStyle = {
		backgroundColor: palette.background,
		paddingTop: insets.top,
		paddingBottom: insets.bottom,
	};
	const buttonStyle = [styles.footerButton, !isCompact && styles.tallButton];
	return (
		<View testID="main-screen" aria-hidden={!isFocused} style={[styles.screen, screenStyle]}>
			<Starfield />
			<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
				<MainHeader onPressHelp={() => navigation.navigate('Guide')} />
				<View style={[styles.status, !isCompact && styles.spaciousStatus]}>
					<StatusTitle />
					<View style={styles.statusDetail}>
						<StatusDetail />
					</View>
				</View>
				<Touchable
					role="button"
					aria-label={isActive ? 'End the night' : 'Start the night'}
					onPress={handleCorePress}
					style={styles.core}
				>
					<Core isAnimated={isFocused} />
				</Touchable>
				<MainNotices />
				<SoundPicker onPressLocked={() => navigation.navigate('Plus')} />
				<View style={[styles.footer, !isCompact && styles.spaciousFooter]}>
					<Button
						label="Diary & settings"
						icon="chart-timeline-variant-shimmer"
						style={buttonStyle}
						onPress={() => navigation.navigate('Diary')}
					/>
					<Button
						label="Sound & timer"
						icon="tune-variant"
						style={buttonStyle}
						onPress={() => navigation.navigate('SoundTimer')}
					/>
				</View>
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	content: { flexGrow: 1, overflow: 'hidden' },
	status: { zIndex: 1, paddingHorizontal: SCREEN_MARGIN },
	spaciousStatus: { marginTop: SPACING.md, gap: SPACING.xs },
	statusDetail: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		alignContent: 'center',
		justifyContent: 'center',
		columnGap: SPACING.sm,
		rowGap: SPACING.xs,
		marginTop: SPACING.xs,
	},
	core: { flexGrow: 1, minHeight: 104 },
	footer: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: SPACING.sm,
		paddingHorizontal: SCREEN_MARGIN,
		paddingVertical: SPACING.md,
	},
	spaciousFooter: { paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
	footerButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
	tallButton: { minHeight: 56 },
});
