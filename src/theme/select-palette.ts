import { getHours } from 'date-fns/getHours';
import { DAY_PALETTE, NIGHT_PALETTE, type Palette } from './colors';

const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 6;

export function selectPalette(epochMs: number): Palette {
	const localHour = getHours(epochMs);
	return localHour >= NIGHT_START_HOUR || localHour < NIGHT_END_HOUR
		? NIGHT_PALETTE
		: DAY_PALETTE;
}
