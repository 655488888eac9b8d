import { defineConfig } from 'vitest/config';

const MINUTE_MS = 60_000;

/** `vitest --mode soak` and `--mode bundle` select the slow suites by their file suffix. */
export default defineConfig(({ mode }) => {
	const timeoutMs = (mode === 'test' ? 2 : 60) * MINUTE_MS;
	return {
		test: { include: [`test/**/*.${mode}.ts`], testTimeout: timeoutMs, hookTimeout: timeoutMs },
	};
});
