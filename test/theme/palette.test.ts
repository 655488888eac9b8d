import { describe, expect, test } from 'vitest';
import { DAY_PALETTE, NIGHT_PALETTE, type ColorName } from '../../src/theme/colors';
import { selectPalette } from '../../src/theme/select-palette';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color: string) {
	const [red, green, blue] = [1, 3, 5].map((offset) => {
		const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
	const [darker, lighter] = [first, second]
		.map(computeLuminance)
		.sort((left, right) => left - right);
	return (lighter + 0.05) / (darker + 0.05);
}

test.each([
	[20, 59, 'day'],
	[21, 0, 'night'],
	[5, 59, 'night'],
	[6, 0, 'day'],
])('at %i:%i local time the palette is %s', (hour, minute, expectedName) => {
	const expected = expectedName === 'day' ? DAY_PALETTE : NIGHT_PALETTE;
	expect(selectPalette(new Date(2027, 0, 11, hour, minute).getTime())).toBe(expected);
});

describe.each([
	['day', DAY_PALETTE],
	['night', NIGHT_PALETTE],
])('%s palette', (_, palette) => {
	test.each<[ColorName, ColorName]>([
		['text', 'surfaceHigh'],
		['textMuted', 'background'],
		['textMuted', 'surface'],
		['onPrimary', 'primary'],
	])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
		expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
			4.5
		);
	});
});

test.each<ColorName>([
	'background',
	'surface',
	'text',
	'textMuted',
	'primary',
	'cryAccent',
	'coreHighlight',
	'coreShade',
])('%s is at least 30 percent less luminous at night', (name) => {
	expect(computeLuminance(NIGHT_PALETTE[name])).toBeLessThanOrEqual(
		0.7 * computeLuminance(DAY_PALETTE[name])
	);
});
