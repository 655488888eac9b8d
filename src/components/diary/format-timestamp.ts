import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { MS_PER_DAY, MS_PER_MINUTE, type Timestamp } from '../../domain/time';

/** The date and time as the phone showed them then, whatever its time zone is now. */
function splitLocalTime({ epochMs, utcOffsetMinutes }: Timestamp): string[] {
	return new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString().split('T');
}

/** "19:42" */
export function formatClockTime(timestamp: Timestamp): string {
	const [, time] = splitLocalTime(timestamp);
	return time.slice(0, 'HH:mm'.length);
}

/** "Saturday 9 Jan". A date runs from noon to noon, so 02:00 belongs to the evening before. */
export function formatNightDate(startedAt: Timestamp): string {
	const [date] = splitLocalTime({ ...startedAt, epochMs: startedAt.epochMs - MS_PER_DAY / 2 });
	return format(parseISO(date), 'EEEE d MMM');
}
