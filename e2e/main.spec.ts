import { expect } from '@playwright/test';
import { test } from './support/preview';

test('a swipe selects the next sound, which survives a relaunch', async ({ preview }) => {
	await preview.swipeStream(1);
	await expect(preview.app.getByText('Brown noise')).toBeVisible();
	await preview.open();
	await expect(preview.app.getByText('Brown noise')).toBeVisible();
});

test('a swipe onto a locked sound keeps the current one, and only a tap opens Plus', async ({
	preview,
}) => {
	const plusHeading = preview.app.getByRole('heading', { name: 'Hushling Plus' });
	await preview.swipeStream(2);
	await expect(preview.app.getByText('Pink noise stays selected')).toBeVisible();
	await expect(plusHeading).toBeHidden();
	await preview.app.getByTestId('sound-surf').click();
	await expect(plusHeading).toBeVisible();
});

test('a short press does not stop the Night', async ({ preview }) => {
	await preview.startNight();
	await preview.pressButton('End the night');
	await preview.pressButton('Stop and save the night');
	await preview.pressButton('Keep listening');
	await expect(preview.status).toHaveText('Listening');
});

test('the volume slider sets what the audio core plays', async ({ preview }) => {
	await preview.startNight();
	await preview.pressButton('Sound & timer');
	await preview.app.getByRole('slider', { name: 'Volume' }).click();
	await preview.skipSeconds(1);
	await expect(preview.app.getByTestId('base-volume')).toHaveText('50');
	await expect(preview.engineVolume).toHaveText('50');
});

test('a Night that was killed is interrupted at its last heartbeat', async ({ preview }) => {
	await preview.startNight();
	await preview.skipSeconds(90);
	await preview.open();
	await expect.poll(() => preview.readNights()).toMatchObject([{ status: 'interrupted' }]);
	const [{ startedAt, endedAt }] = await preview.readNights();
	expect(endedAt!.epochMs - startedAt.epochMs).toBe(60_000);
});
