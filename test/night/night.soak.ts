import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { beforeAll, expect, test } from 'vitest';
import type { Night } from '../../src/domain/night';
import { startSimulatedNight } from './simulated-night';

const HOUR_COUNT = 12;
const MAX_GROWTH_BYTES = 2_000_000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

/** The JavaScript heap, and the buffers and WebAssembly memories outside it. */
async function measureMemoryBytes() {
	collectGarbage();
	await new Promise((resolve) => setTimeout(resolve, 100));
	collectGarbage();
	const { heapUsed, external } = process.memoryUsage();
	return heapUsed + external;
}

let storedNight: Night;
const hourlyMemoryBytes: number[] = [];

// Each hour holds one cry, and some hours a call, a route change or a new timer.
beforeAll(async () => {
	const { application, engine, repository, runSeconds, playCry } = await startSimulatedNight();
	for (let hour = 0; hour < HOUR_COUNT; hour++) {
		if (hour === 3) engine.setOutput({ deviceName: 'Speaker' });
		if (hour === 8) application.selectTimer(30);
		if (hour === 5) engine.setCallActive(true);
		await runSeconds(300);
		if (hour === 5) engine.setCallActive(false);
		await runSeconds(1500);
		await playCry(60, hour + 1);
		await runSeconds(1740);
		hourlyMemoryBytes.push(await measureMemoryBytes());
	}
	application.session.dispatch({ type: 'stopRequested' });
	await measureMemoryBytes();
	[storedNight] = await repository.loadNights();
	console.log(
		'Memory after each hour, MB:',
		hourlyMemoryBytes.map((bytes) => (bytes / 1e6).toFixed(1)).join(' ')
	);
});

test('every cry of a 12-hour Night is logged once, and ends in calm', () => {
	expect(storedNight.episodes.map(({ calmedAt }) => calmedAt !== null)).toEqual(
		Array(HOUR_COUNT).fill(true)
	);
});

test('memory is flat after the first hour', () => {
	expect(Math.max(...hourlyMemoryBytes) - hourlyMemoryBytes[0]).toBeLessThan(MAX_GROWTH_BYTES);
});
