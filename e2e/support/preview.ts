import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Night } from '../../src/domain/night';

/** Operates the app as a parent does, and the phone and the room through the control panel. */
export class PreviewPage {
	readonly app;
	readonly panel;
	readonly status;
	readonly engineVolume;

	constructor(readonly page: Page) {
		this.app = page.getByRole('main');
		this.panel = page.locator('aside');
		this.status = page.getByTestId('status');
		this.engineVolume = page.getByTestId('engine-volume');
	}

	/** Opens the app at 19:42 with time frozen, so that only `skipSeconds` moves it. */
	async open() {
		await this.page.goto('/');
		await expect(this.status).toHaveText('Ready for bed', { timeout: 120_000 });
		await this.checkOption('Frozen');
		await this.setClock('19:42');
	}

	/** In a narrow window the panel is unfolded for the duration of `action`. */
	async operatePanel(action: () => Promise<void>) {
		const isFolded = await this.panel.isHidden();
		const toggle = this.page.getByRole('button', { name: 'Preview controls' });
		if (isFolded) await toggle.click();
		await action();
		if (isFolded) await toggle.click();
	}

	checkOption(label: string, isChecked = true) {
		return this.operatePanel(() =>
			this.panel.getByLabel(label, { exact: true }).setChecked(isChecked)
		);
	}

	setClock(time: string) {
		return this.operatePanel(() => this.panel.getByLabel('Set the clock').fill(time));
	}

	addSampleNights() {
		return this.operatePanel(() => this.panel.getByText('Add sample nights').click());
	}

	async playRecording(file: string) {
		await this.panel.getByLabel('Recording file').setInputFiles(file);
		await expect(this.panel.getByLabel('Chosen recording')).toBeChecked();
	}

	skipSeconds(seconds: number) {
		return this.operatePanel(async () => {
			const button = this.panel.getByRole('button', { name: 'Skip' });
			await this.panel.getByLabel('Seconds to skip').fill(String(seconds));
			await button.click();
			await expect(button).toBeEnabled({ timeout: 150_000 });
		});
	}

	/** Returns the simulated seconds that passed, and fails after `maxSeconds`. */
	async skipUntilStatus(expectedStatus: string, maxSeconds: number) {
		let seconds = 0;
		while (seconds < maxSeconds && (await this.status.textContent()) !== expectedStatus) {
			await this.skipSeconds(1);
			seconds++;
		}
		await expect(this.status).toHaveText(expectedStatus);
		return seconds;
	}

	pressButton(name: string) {
		return this.app.getByRole('button', { name, exact: true }).click();
	}

	async startNight() {
		await this.pressButton('Start the night');
		await expect(this.status).toHaveText('Listening');
		await this.skipSeconds(5);
	}

	async selectTimer(name: string) {
		await this.pressButton('Sound & timer');
		await this.app.getByRole('radio', { name }).click();
		await this.pressButton('Close');
	}

	async stopNight() {
		await this.pressButton('End the night');
		await this.app.getByRole('button', { name: /^Stop/ }).hover();
		await this.page.mouse.down();
		await expect(this.status).toHaveText('Ready for bed');
		await this.page.mouse.up();
	}

	/** Drags the stream so that the sound `itemCount` positions to the right is centred. */
	async swipeStream(itemCount: number) {
		const box = (await this.app.getByRole('slider', { name: 'Sound' }).boundingBox())!;
		const itemSize = box.height - 16;
		const distance = itemCount * itemSize;
		const y = box.y + box.height / 2;
		const startX = box.x + (box.width + distance) / 2;
		await this.page.mouse.move(startX, y);
		await this.page.mouse.down();
		await this.page.mouse.move(startX - distance, y, { steps: 12 });
		await this.page.mouse.up();
	}

	/** Every key and value in AsyncStorage, which the browser keeps in localStorage. */
	readStorage(): Promise<Record<string, string>> {
		return this.page.evaluate(() => ({ ...localStorage }));
	}

	async readNights(): Promise<Night[]> {
		return Object.entries(await this.readStorage())
			.filter(([key]) => key.startsWith('hushling:v1:night:'))
			.map(([, json]) => JSON.parse(json));
	}
}

export const test = baseTest.extend<{ preview: PreviewPage }>({
	preview: async ({ page }, provideFixture) => {
		const errors: Error[] = [];
		page.on('pageerror', (error) => errors.push(error));
		const preview = new PreviewPage(page);
		await preview.open();
		await provideFixture(preview);
		expect(errors).toEqual([]);
	},
});
