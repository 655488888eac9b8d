import type { TextStyle } from 'react-native';

const HEADING_FONT = 'Fraunces_400Regular';
const BODY_FONT = 'Figtree_400Regular';
const LABEL_FONT = 'Figtree_600SemiBold';

export const TEXT_STYLES = {
	display: { fontFamily: HEADING_FONT, fontSize: 36, lineHeight: 44 },
	headline: { fontFamily: HEADING_FONT, fontSize: 27, lineHeight: 36 },
	title: { fontFamily: HEADING_FONT, fontSize: 21, lineHeight: 28 },
	body: { fontFamily: BODY_FONT, fontSize: 15, lineHeight: 22 },
	label: { fontFamily: LABEL_FONT, fontSize: 15, lineHeight: 20 },
	caption: { fontFamily: BODY_FONT, fontSize: 13, lineHeight: 18 },
	smallLabel: { fontFamily: LABEL_FONT, fontSize: 13, lineHeight: 18 },
	badge: { fontFamily: LABEL_FONT, fontSize: 12, lineHeight: 16 },
	overline: {
		fontFamily: LABEL_FONT,
		fontSize: 12,
		lineHeight: 16,
		letterSpacing: 1,
		textTransform: 'uppercase',
	},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large headings and badges scale less, so that a word still fits at 200% text size. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
	display: 1.25,
	headline: 1.4,
	badge: 1.3,
};
