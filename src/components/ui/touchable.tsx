import type { ReactElement } from 'react';
import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type Role,
	type StyleProp,
	type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../theme/shapes';

interface TouchableProps extends Omit<PressableProps, 'style'> {
	readonly role: Role;
	readonly 'aria-label': string;
	readonly style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: labelled, tall enough for a thumb, dimmed while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
	return (
		<Pressable
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
			{...pressableProps}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: MIN_TOUCH_SIZE },
	pressed: { opacity: PRESSED_OPACITY },
});
