import { minutesToHours } from 'date-fns/minutesToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';

/** "24:10" */
export function formatCountdown(seconds: number): string {
	return `${secondsToMinutes(seconds)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "Under a minute", "42 min" or "9 h 20 min" */
export function formatElapsedMinutes(minutes: number): string {
	if (minutes === 0) return 'Under a minute';
	return minutes < 60 ? `${minutes} min` : `${minutesToHours(minutes)} h ${minutes % 60} min`;
}

/** "no cries", "1 cry" or "2 cries" */
export function formatCryCount(count: number): string {
	if (count === 0) return 'no cries';
	return count === 1 ? '1 cry' : `${count} cries`;
}
