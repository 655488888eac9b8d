import { audioEngineModule } from '../../../modules/audio-engine/src/audio-engine-module';
import type { Clock } from '../../application/ports/clock';
import { createTimestamp } from '../../domain/time';

/** `performance.now()` stops in device sleep, so the monotonic time comes from the native module. */
export function createDeviceClock(): Clock {
	return {
		getTime: () => ({
			timestamp: createTimestamp(new Date()),
			monotonicMs: audioEngineModule.getMonotonicMs(),
		}),
	};
}
