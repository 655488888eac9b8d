import type { SoundId } from '../../domain/sound';
import { STREAM_ORDER } from './sound-catalog';

const SOUND_COUNT = STREAM_ORDER.length;

/** An item's appearance at each whole distance from the centre. The ring closes out of sight. */
export const DISTANCES = [0, 1, 2, 3];
export const SCALES = [1, 0.7, 0.56, 0.44];
export const OPACITIES = [1, 0.85, 0.6, 0];
/** As multiples of the centred item's size. */
export const TRANSLATIONS = [0, 1.06, 1.93, 2.65];

/** Brings any index, negative ones too, onto the ring. */
function wrapIndex(index: number): number {
	'worklet';
	return ((index % SOUND_COUNT) + SOUND_COUNT) % SOUND_COUNT;
}

export function getSoundAt(index: number): SoundId {
	return STREAM_ORDER[wrapIndex(index)];
}

/** The signed distance from `position` to `index`, the short way around the ring. */
export function getRingOffset(index: number, position: number): number {
	'worklet';
	return wrapIndex(index - position + SOUND_COUNT / 2) - SOUND_COUNT / 2;
}

/** The signed distance of the item nearest to a tap at `translation`, in item sizes. */
export function findTappedOffset(translation: number): number {
	const visibleTranslations = TRANSLATIONS.slice(0, -1);
	const errors = visibleTranslations.map((center) => Math.abs(center - Math.abs(translation)));
	return Math.sign(translation) * errors.indexOf(Math.min(...errors));
}
