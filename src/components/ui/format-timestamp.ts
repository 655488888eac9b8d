import { intlFormat } from 'date-fns/intlFormat';
import { MS_PER_DAY, MS_PER_MINUTE, type Timestamp } from '../../domain/time';

/** Read as UTC, the result is what the phone's clock showed then, whatever its zone is now. */
function shiftToLocalTime({ epochMs, utcOffsetMinutes }: Timestamp): number {
	return epochMs + utcOffsetMinutes * MS_PER_MINUTE;
}

/** "19:42" or "7:42 PM", by the phone's locale. */
export function formatClockTime(timestamp: Timestamp): string {
	return intlFormat(shiftToLocalTime(timestamp), {
		hour: 'numeric',
		minute: '2-digit',
		timeZone: 'UTC',
	});
}

/** "Saturday, Jan 9". A date runs from noon to noon, so 02:00 belongs to the evening before. */
export function formatNightDate(startedAt: Timestamp): string {
	return intlFormat(
		shiftToLocalTime(startedAt) - MS_PER_DAY / 2,
		{ weekday: 'long', month: 'short', day: 'numeric', timeZone: 'UTC' },
		{ locale: 'en-US' }
	);
}
