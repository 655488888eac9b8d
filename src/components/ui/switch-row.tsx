import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePalette } from '../../hooks/use-palette';
import { useTransitionValue } from '../../hooks/use-transition-value';
import { DURATIONS_MS } from '../../theme/motion';
import { RADII, SPACING } from '../../theme/shapes';
import type { IconName } from './icon';
import { IconRow } from './icon-row';
import { Touchable } from './touchable';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * SPACING.xs;

interface SwitchRowProps {
	readonly icon: IconName;
	readonly title: string;
	readonly description: string;
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
}

/** Drawn here because the system switch is not fully tintable, and nothing may be white at night. */
export function SwitchRow({
	icon,
	title,
	description,
	isOn,
	onChange,
}: SwitchRowProps): ReactElement {
	const palette = usePalette();
	const thumbOffset = useTransitionValue(isOn ? THUMB_TRAVEL : 0, DURATIONS_MS.toggle);
	const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));
	const trackColor = isOn ? palette.primary : palette.outline;
	const thumbColor = isOn ? palette.onPrimary : palette.textMuted;
	const track = (
		<View style={[styles.track, { backgroundColor: trackColor }]}>
			<Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
		</View>
	);
	return (
		<Touchable
			role="switch"
			aria-label={title}
			aria-checked={isOn}
			accessibilityHint={description}
			onPress={() => onChange(!isOn)}
			style={styles.row}
		>
			<IconRow icon={icon} title={title} description={description} trailing={track} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { justifyContent: 'center' },
	track: { width: TRACK_WIDTH, padding: SPACING.xs, borderRadius: RADII.full },
	thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.full },
});
