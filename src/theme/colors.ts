import type { SoundId } from '../domain/sound';

export interface Palette {
	readonly background: string;
	readonly surfaceLow: string;
	readonly surface: string;
	readonly surfaceHigh: string;
	readonly text: string;
	readonly textMuted: string;
	readonly outline: string;
	readonly primary: string;
	readonly onPrimary: string;
	readonly cryAccent: string;
	/** The lit and the shaded side of the core, on either side of its tint. */
	readonly coreHighlight: string;
	readonly coreShade: string;
	readonly soundTints: Readonly<Record<SoundId, string>>;
	/** The system draws it only in black or white, so it cannot be dimmed. */
	readonly isStatusBarHidden: boolean;
}

export type ColorName = Exclude<keyof Palette, 'soundTints' | 'isStatusBarHidden'>;

export const DAY_PALETTE: Palette = {
	background: '#0F1226',
	surfaceLow: '#181C36',
	surface: '#212646',
	surfaceHigh: '#2C3258',
	text: '#EEF0FF',
	textMuted: '#A9AFD6',
	outline: '#383E66',
	primary: '#BFC6FF',
	onPrimary: '#1B2050',
	cryAccent: '#FFC9A3',
	coreHighlight: '#FFF1E8',
	coreShade: '#9A8CEC',
	soundTints: {
		womb: '#F2A7C3',
		pink: '#D6B4FF',
		brown: '#E3B78F',
		surf: '#8FD6E8',
		heartbeat: '#FF9F9F',
		fan: '#A5E0C0',
		dryer: '#FFD98E',
	},
	isStatusBarHidden: false,
};

const NIGHT_PRIMARY = '#C4864F';

export const NIGHT_PALETTE: Palette = {
	background: '#0B0705',
	surfaceLow: '#160F0A',
	surface: '#20160F',
	surfaceHigh: '#2C1E14',
	text: '#C2A184',
	textMuted: '#A0836A',
	outline: '#3A291C',
	primary: NIGHT_PRIMARY,
	onPrimary: '#1A0E05',
	cryAccent: '#C9784A',
	coreHighlight: '#D8A070',
	coreShade: '#874F2C',
	soundTints: {
		womb: NIGHT_PRIMARY,
		pink: NIGHT_PRIMARY,
		brown: NIGHT_PRIMARY,
		surf: NIGHT_PRIMARY,
		heartbeat: NIGHT_PRIMARY,
		fan: NIGHT_PRIMARY,
		dryer: NIGHT_PRIMARY,
	},
	isStatusBarHidden: true,
};

/** `color` is `#RRGGBB` and `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
	return (
		color +
		Math.round(opacity * 255)
			.toString(16)
			.padStart(2, '0')
	);
}
