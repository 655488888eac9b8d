import type { ClockReading } from '../../domain/time';

export interface Clock {
	getTime(): ClockReading;
}
