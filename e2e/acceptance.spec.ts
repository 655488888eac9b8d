import path from 'node:path';
import { expect } from '@playwright/test';
import { findCorpusDirectory, readManifest } from '../scripts/lib/corpus';
import { test, type PreviewPage } from './support/preview';

const CRY_SECONDS = 10;
const RISE_SECONDS = 10;

/** Plays the current room audio for 10 s, and checks the response up to the end of the rise. */
async function expectCryResponse(preview: PreviewPage) {
	const detectionSeconds = await preview.skipUntilStatus('Soothing', CRY_SECONDS - 1);
	await preview.skipSeconds(CRY_SECONDS - detectionSeconds);
	await preview.checkOption('Quiet room');
	await preview.skipSeconds(RISE_SECONDS - (CRY_SECONDS - detectionSeconds));
	await expect(preview.status).toHaveText('Soothing');
	await expect(preview.engineVolume).toHaveText('40');
	await expect(preview.app.getByText('Volume 40', { exact: true })).toBeVisible();
	return detectionSeconds;
}

/** Continues to 25 s of silence, which ends the episode, and then to the end of the 20 s ramp. */
async function expectCalmResponse(preview: PreviewPage, silentSeconds: number) {
	await preview.skipSeconds(25 - silentSeconds);
	await expect(preview.status).toHaveText('Listening');
	await preview.skipSeconds(17);
	await expect(preview.engineVolume).toHaveText('30');
	await expect(preview.page.getByTestId('output-level')).toHaveText(/^-\d+$/);

	const [{ episodes }] = await preview.readNights();
	expect(episodes).toMatchObject([{ soundId: 'pink', peakVolume: 40, userStopped: false }]);
	expect(episodes[0].calmSeconds).toBeGreaterThanOrEqual(25);
	expect(episodes[0].calmSeconds).toBeLessThanOrEqual(32);
}

async function answerSynthesizedCry(preview: PreviewPage) {
	await preview.startNight();
	await expect(preview.engineVolume).toHaveText('30');
	await preview.checkOption('Synthesised cry');
	return expectCryResponse(preview);
}

test('acceptance check 2: a denied microphone shows "Microphone needed" and creates no Night', async ({
	preview,
}) => {
	await preview.checkOption('Deny the microphone');
	await preview.pressButton('Start the night');
	await expect(preview.status).toHaveText('Microphone needed');
	await expect(preview.app.getByRole('button', { name: 'Open settings' })).toBeVisible();
	expect(await preview.readNights()).toEqual([]);
});

test('acceptance check 3: a synthesised cry starts soothing and lifts the volume to 40', async ({
	preview,
}) => {
	expect(await answerSynthesizedCry(preview)).toBeLessThanOrEqual(5);
});

const corpusDirectory = findCorpusDirectory();
const testCries = corpusDirectory
	? readManifest(corpusDirectory).filter((clip) => clip.label === 'cry' && clip.split === 'test')
	: [];

for (const category of ['infant-cry-freesound', 'infant-cry-narrowband', 'infant-cry-wideband']) {
	test(`acceptance check 3: a real cry (${category}) starts soothing and lifts the volume to 40 [needs the corpus]`, async ({
		preview,
	}) => {
		test.skip(!corpusDirectory, 'The audio corpus is absent.');
		const firstClip = testCries.find((clip) => clip.category === category)!;
		await preview.startNight();
		await preview.playRecording(path.join(corpusDirectory!, firstClip.path));
		await expectCryResponse(preview);
	});
}

test('acceptance check 4: silence returns the volume to 30 and logs the episode', async ({
	preview,
}) => {
	await expectCalmResponse(preview, await answerSynthesizedCry(preview));
});

test('acceptance check 5: the timer fades the sound, and a cry restarts it', async ({
	preview,
}) => {
	await preview.selectTimer('15 minutes');
	await preview.startNight();
	await expect(preview.app.getByText('Timer 14:55')).toBeVisible();

	await preview.skipSeconds(895 + 15);
	await expect(preview.status).toHaveText('Fading');
	await expect(preview.engineVolume).toHaveText('15');

	await preview.skipSeconds(16);
	await expect(preview.status).toHaveText('Listening');
	await expect(preview.engineVolume).toHaveText('0');

	await preview.checkOption('Synthesised cry');
	await preview.skipUntilStatus('Soothing', CRY_SECONDS);
	await preview.skipSeconds(2);
	await expect(preview.engineVolume).toHaveText('30');
});

test('acceptance check 10: a whole Night works offline and is saved', async ({
	context,
	page,
	preview,
}) => {
	const requestUrls: string[] = [];
	page.on('request', (request) => requestUrls.push(request.url()));
	await context.setOffline(true);

	await expectCalmResponse(preview, await answerSynthesizedCry(preview));
	await preview.stopNight();

	expect(await preview.readNights()).toMatchObject([{ status: 'ended' }]);
	expect(requestUrls.filter((url) => url.startsWith('http'))).toEqual([]);
});

test('acceptance check 12: the night palette applies at 21:05', async ({ page, preview }) => {
	await expect(page.getByTestId('main-screen')).toHaveCSS('background-color', 'rgb(15, 18, 38)');
	await preview.setClock('21:05');
	await expect(page.getByTestId('main-screen')).toHaveCSS('background-color', 'rgb(11, 7, 5)');
	await expect(preview.status).toHaveCSS('color', 'rgb(194, 161, 132)');
});
