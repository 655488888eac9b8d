import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.HUSHLING_PREVIEW_PORT ?? 8097);

export default defineConfig({
	testDir: 'e2e',
	fullyParallel: true,
	workers: 2,
	timeout: 180_000,
	expect: { timeout: 20_000 },
	reporter: 'list',
	projects: [
		{ name: 'preview', testMatch: '*.spec.ts' },
		{ name: 'screenshots', testMatch: 'screenshots.ts' },
	],
	use: {
		baseURL: `http://localhost:${PORT}`,
		viewport: { width: 1000, height: 900 },
		launchOptions: {
			executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
			args: ['--disable-quic', '--use-fake-device-for-media-stream'],
		},
	},
	webServer: {
		command: `npm run dev -- --port ${PORT}`,
		port: PORT,
		reuseExistingServer: !process.env.CI,
		env: { CI: '1', BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
	},
});
