import { afterEach, expect, it, vi } from 'vitest';
import { createDeviceClock } from '../../../src/infrastructure/audio/device-clock';
import { fakeModule } from './fake-audio-engine-module';

vi.mock('expo', async () => {
	const fake = await import('./fake-audio-engine-module');
	return { requireNativeModule: () => fake.fakeModule };
});

afterEach(() => vi.useRealTimers());

it('follows a wall clock change while the monotonic time follows the native module', () => {
	const clock = createDeviceClock();
	fakeModule.getMonotonicMs.mockReturnValueOnce(1000).mockReturnValueOnce(2000);

	vi.setSystemTime(9_000_000);
	expect(clock.getTime()).toMatchObject({ timestamp: { epochMs: 9_000_000 }, monotonicMs: 1000 });

	vi.setSystemTime(5_000_000);
	expect(clock.getTime()).toMatchObject({ timestamp: { epochMs: 5_000_000 }, monotonicMs: 2000 });
});
