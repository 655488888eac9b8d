import { expect } from '@playwright/test';
import { test, type PreviewPage } from './support/preview';

const VIEWPORTS = [
	{ width: 390, height: 844 },
	{ width: 320, height: 568 },
];
const CLOCK_TIMES = { day: '19:42', night: '23:18' };
/** Longer than any transition, and than the palette's polling interval. */
const SETTLE_MS = 1100;

type Capture = (name: string) => Promise<void>;

const SCENARIOS: Record<string, (preview: PreviewPage, capture: Capture) => Promise<void>> = {
	async idle(preview, capture) {
		await capture('main-idle');
		for (const [button, name] of [
			['How it works', 'guide'],
			['Sound & timer', 'sound-timer-free'],
			['Diary & settings', 'diary-empty'],
		]) {
			await preview.pressButton(button);
			await capture(name);
			await preview.pressButton('Close');
		}
		await preview.swipeStream(2);
		await capture('main-locked-sound');
		await preview.app.getByRole('slider', { name: 'Sound' }).click();
		await capture('plus');
		await preview.pressButton('Close');
		await preview.addSampleNights();
		await preview.pressButton('Diary & settings');
		await capture('diary');
		await preview.app.getByRole('tab', { name: 'Settings' }).click();
		await capture('settings');
	},

	async night(preview, capture) {
		await preview.addSampleNights();
		await preview.checkOption('Plus');
		await capture('main-auto-pick');
		await preview.selectTimer('15 minutes');
		await preview.startNight();
		await capture('main-listening');
		await preview.checkOption('Synthesised cry');
		await preview.skipSeconds(10);
		await capture('main-soothing');
		await preview.checkOption('Quiet room');
		await preview.pressButton('Sound & timer');
		await capture('sound-timer-running');
		await preview.app.getByRole('switch').click();
		await capture('sound-timer-auto-volume-off');
		await preview.pressButton('Close');
		await preview.pressButton('End the night');
		await capture('stop');
		await preview.pressButton('Keep listening');
		await preview.skipSeconds(895);
		await capture('main-fading');
		await preview.skipSeconds(30);
		await capture('main-silent');
	},

	async faults(preview, capture) {
		await preview.checkOption('Deny the microphone');
		await preview.pressButton('Start the night');
		await capture('main-microphone-denied');
		await preview.pressButton('Play sound only');
		await preview.skipSeconds(3);
		await capture('main-sound-only');
		await preview.stopNight();
		await preview.checkOption('Deny the microphone', false);
		await preview.startNight();
		await preview.checkOption('Mute the microphone');
		await preview.skipSeconds(8);
		await capture('main-cannot-hear');
		await preview.checkOption('Call in progress');
		await capture('main-paused');
		await preview.skipSeconds(601);
		await preview.pressButton('Resume');
		await capture('main-interrupted');
		await preview.pressButton('Start the night');
		await capture('main-start-failed');
		await preview.checkOption('Call in progress', false);
		await preview.checkOption('Mute the microphone', false);
		await preview.checkOption('Phone volume at zero');
		await preview.checkOption('Bluetooth speaker');
		await preview.startNight();
		await capture('main-muted');
		await preview.checkOption('Phone volume at zero', false);
		await preview.checkOption('Bluetooth speaker', false);
		await preview.checkOption('Storage full');
		await preview.checkOption('Classifier broken');
		await preview.skipSeconds(60);
		await capture('main-failures');
	},
};

for (const viewport of VIEWPORTS) {
	for (const [paletteName, clockTime] of Object.entries(CLOCK_TIMES)) {
		test.describe(`${viewport.width}-${paletteName}`, () => {
			test.use({ viewport, deviceScaleFactor: 2, reducedMotion: 'reduce' });

			for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
				test(scenarioName, async ({ page, preview }) => {
					await preview.setClock(clockTime);
					await runScenario(preview, async (name) => {
						await page.waitForTimeout(SETTLE_MS);
						await expect(preview.panel).toBeHidden();
						await page.screenshot({
							path: `build/screenshots/${viewport.width}-${paletteName}/${name}.png`,
							style: '.panel-toggle { display: none }',
						});
					});
				});
			}
		});
	}
}
