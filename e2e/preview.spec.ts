import { expect } from '@playwright/test';
import { test } from './support/preview';

test('the sound reaches a running audio context', async ({ page, preview }) => {
	const loudestSample = page.evaluate(
		() =>
			new Promise<number>((resolve) => {
				const { start } = AudioBufferSourceNode.prototype;
				AudioBufferSourceNode.prototype.start = function (when) {
					const peak = Math.max(...this.buffer!.getChannelData(0));
					if (this.context.state === 'running' && peak > 0.01) resolve(peak);
					start.call(this, when);
				};
			})
	);
	await preview.checkOption('1×');
	await preview.pressButton('Start the night');
	expect(await loudestSample).toBeLessThan(1);
});

test('the live microphone feeds the classifier', async ({ context, page, preview }) => {
	await context.grantPermissions(['microphone']);
	await preview.checkOption('Live microphone');
	await preview.checkOption('1×');
	await preview.pressButton('Start the night');
	await expect(page.getByTestId('probability')).toHaveText(/^[01]\.\d\d$/);
	await expect(preview.panel.getByLabel('Live microphone')).toBeChecked();
});

test('a file that is not audio gets a message and leaves the room quiet', async ({ preview }) => {
	const file = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('text') };
	await preview.panel.getByLabel('Recording file').setInputFiles(file);
	await expect(preview.panel.getByRole('alert')).toContainText('Cannot use notes.txt');
	await expect(preview.panel.getByLabel('Quiet room')).toBeChecked();
});

test('the panel folds away in a narrow window', async ({ page, preview }) => {
	await page.setViewportSize({ width: 390, height: 844 });
	await expect(preview.panel).toBeHidden();
	await page.getByRole('button', { name: 'Preview controls' }).click();
	await expect(preview.panel).toBeVisible();
});
