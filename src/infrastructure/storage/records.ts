import { SENSITIVITIES } from '../../domain/cry-detector';
import { PLAN_IDS, TIERS, type Entitlement } from '../../domain/entitlement';
import { NIGHT_STATUSES, type CryEpisode, type Night } from '../../domain/night';
import {
	createShapingTable,
	DEFAULT_SETTINGS,
	MAX_VOLUME,
	normalizeSettings,
	PLAY_MODES,
	TIMER_PRESETS,
	type Settings,
} from '../../domain/settings';
import { DEFAULT_SHAPING, SOUND_IDS, type Shaping } from '../../domain/sound';
import type { Timestamp } from '../../domain/time';
import {
	hasShape,
	isArrayOf,
	isBoolean,
	isInRange,
	isNullOr,
	isNumber,
	isOneOf,
	isRecord,
	isString,
	type Validator,
} from './validators';

/** The limit of a JavaScript `Date`. */
const MAX_EPOCH_MS = 8.64e15;
const MAX_UTC_OFFSET_MINUTES = 24 * 60;

export const isTimestamp = hasShape<Timestamp>({
	epochMs: isInRange(0, MAX_EPOCH_MS),
	utcOffsetMinutes: isInRange(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
});

const isEpisode = hasShape<CryEpisode>({
	id: isString,
	nightId: isString,
	detectedAt: isTimestamp,
	calmedAt: isNullOr(isTimestamp),
	calmSeconds: isNullOr(isInRange(0, Infinity)),
	soundId: isOneOf(SOUND_IDS),
	peakVolume: isInRange(0, MAX_VOLUME),
	userStopped: isBoolean,
});

export const isNight = hasShape<Night>({
	id: isString,
	startedAt: isTimestamp,
	endedAt: isNullOr(isTimestamp),
	startSoundId: isOneOf(SOUND_IDS),
	status: isOneOf(NIGHT_STATUSES),
	timerMinutes: isOneOf(TIMER_PRESETS),
	notes: isString,
	episodes: isArrayOf(isEpisode),
});

export const isEntitlement = hasShape<Entitlement>({
	tier: isOneOf(TIERS),
	plan: isNullOr(isOneOf(PLAN_IDS)),
	expiresAt: isNullOr(isTimestamp),
	inTrial: isBoolean,
	lastVerifiedAt: isTimestamp,
});

const isShaping = hasShape<Shaping>({ tone: isNumber, texture: isNumber });

/** An invalid field takes its default and costs none of the others. */
export function parseSettings(stored: Record<string, unknown>): Settings {
	function readField<Key extends keyof Settings>(
		key: Key,
		isValid: Validator<Settings[Key]>
	): Settings[Key] {
		const value = stored[key];
		return isValid(value) ? value : DEFAULT_SETTINGS[key];
	}
	const storedShaping = isRecord(stored.shaping) ? stored.shaping : {};
	return normalizeSettings({
		volume: readField('volume', isNumber),
		autoVolume: readField('autoVolume', isBoolean),
		boost: readField('boost', isNumber),
		timerMinutes: readField('timerMinutes', isOneOf(TIMER_PRESETS)),
		sensitivity: readField('sensitivity', isOneOf(SENSITIVITIES)),
		playMode: readField('playMode', isOneOf(PLAY_MODES)),
		autoPick: readField('autoPick', isBoolean),
		shaping: createShapingTable((soundId) => {
			const shaping = storedShaping[soundId];
			return isShaping(shaping) ? shaping : DEFAULT_SHAPING;
		}),
		guideSeen: readField('guideSeen', isBoolean),
		currentSoundId: readField('currentSoundId', isOneOf(SOUND_IDS)),
	});
}
