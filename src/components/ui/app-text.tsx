import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
	readonly variant: TextVariant;
	readonly color?: ColorName;
	readonly isCentered?: boolean;
	/** Keeps a changing number from shifting its neighbours. */
	readonly isTabular?: boolean;
}

export function AppText({
	variant,
	color = 'text',
	isCentered,
	isTabular,
	style,
	...textProps
}: AppTextProps): ReactElement {
	const palette = usePalette();
	return (
		<Text
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
			style={[
				TEXT_STYLES[variant],
				{ color: palette[color] },
				isCentered && styles.centered,
				isTabular && styles.tabular,
				style,
			]}
			{...textProps}
		/>
	);
}

const styles = StyleSheet.create({
	centered: { textAlign: 'center' },
	tabular: { fontVariant: ['tabular-nums'] },
});
