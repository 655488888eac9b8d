/** Redraws docs/images/sounds.png. Run it with `npx tsx` after changing a generator. */
import path from 'node:path';
import { chromium } from '@playwright/test';
import playwrightConfig from '../../playwright.config';
import { SOUND_IDS, type SoundId } from '../../src/domain/sound';
import { createCommand, runCommand } from './command-line';
import {
	computeSpectrogram,
	convertPowerToDecibels,
	listBandEdges,
	measureBandLevels,
} from './power-spectrum';
import { computePhoneEnvelope } from './sound-analysis';
import { renderSound } from './sound-renderer';
import type { MonoAudio } from './wav-file';

const OUTPUT_FILE = path.join(__dirname, '../../docs/images/sounds.png');

const WIDTH = 800;
const SPECTROGRAM_HEIGHT = 88;
const ENVELOPE_HEIGHT = 36;
const PIXELS_PER_CELL = 2;
const LOWEST_HZ = 50;
const HIGHEST_HZ = 12_800;
const SHADE_COUNT = 16;
const SPECTROGRAM_RANGE_DB = { minimum: -58, maximum: -26 };
const ENVELOPE_RANGE_DB = { minimum: -45, maximum: -15 };

/** Long enough to show each sound's slowest movement. */
const EXCERPT_SECONDS: Record<SoundId, number> = {
	womb: 5,
	surf: 40,
	pink: 40,
	brown: 40,
	heartbeat: 5,
	fan: 40,
	dryer: 40,
};

function normalizeLevel(levelDb: number, { minimum, maximum }: typeof ENVELOPE_RANGE_DB): number {
	return Math.min(1, Math.max(0, (levelDb - minimum) / (maximum - minimum)));
}

function drawSpectrogram(audio: MonoAudio, hopSeconds: number): string {
	const edgesHz = listBandEdges(LOWEST_HZ, HIGHEST_HZ, SPECTROGRAM_HEIGHT / PIXELS_PER_CELL);
	const cells = computeSpectrogram(audio, 3 * hopSeconds, hopSeconds).flatMap(
		(spectrum, column) =>
			measureBandLevels(spectrum, edgesHz).map((levelDb, row) => {
				// Few shades keep the PNG file small.
				const shade = Math.round(
					SHADE_COUNT * normalizeLevel(levelDb, SPECTROGRAM_RANGE_DB)
				);
				const fraction = shade / SHADE_COUNT;
				const fill = `oklch(${0.14 + 0.82 * fraction} 0.13 ${280 + 170 * fraction})`;
				return `<rect x="${column}" y="${-1 - row}" width="1" height="1" fill="${fill}"/>`;
			})
	);
	return `<g transform="translate(0 ${SPECTROGRAM_HEIGHT}) scale(${PIXELS_PER_CELL})">${cells.join('')}</g>`;
}

function drawEnvelope(audio: MonoAudio, hopSeconds: number): string {
	const points = computePhoneEnvelope(audio, hopSeconds).map((power, column) => {
		const fraction = normalizeLevel(convertPowerToDecibels(power), ENVELOPE_RANGE_DB);
		return `${column * PIXELS_PER_CELL},${SPECTROGRAM_HEIGHT + ENVELOPE_HEIGHT * (1 - fraction)}`;
	});
	return `<polyline points="${points.join(' ')}" fill="none" stroke="#9cd" stroke-width="1.5"/>`;
}

function drawFrequencyAxis(): string {
	const labels = [100, 1000, 10_000].map((frequencyHz) => {
		const fraction = Math.log(HIGHEST_HZ / frequencyHz) / Math.log(HIGHEST_HZ / LOWEST_HZ);
		return `<text x="54" y="${fraction * SPECTROGRAM_HEIGHT + 5}">${frequencyHz} Hz</text>`;
	});
	return `<svg width="60" height="${SPECTROGRAM_HEIGHT}" fill="#aab" font-size="10" text-anchor="end">${labels.join('')}</svg>`;
}

function drawSound(soundId: SoundId): string {
	const seconds = EXCERPT_SECONDS[soundId];
	const hopSeconds = (seconds * PIXELS_PER_CELL) / WIDTH;
	// The extra second fills the last analysis windows.
	const audio = renderSound({ soundId, durationSeconds: seconds + 1 });
	return `<div style="display: flex; margin: 10px 0">
		<div style="width: 84px"><b>${soundId}</b><br>${seconds} s</div>
		${drawFrequencyAxis()}
		<svg width="${WIDTH}" height="${SPECTROGRAM_HEIGHT + ENVELOPE_HEIGHT}" style="background: #1b1b28">
			${drawSpectrogram(audio, hopSeconds)}${drawEnvelope(audio, hopSeconds)}
		</svg>
	</div>`;
}

async function drawPicture(): Promise<void> {
	const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
	try {
		const page = await browser.newPage();
		await page.setContent(`
			<main style="width: fit-content; padding: 6px 16px; background: #0d0d16; color: #eee; font: 14px sans-serif">
				${SOUND_IDS.map(drawSound).join('')}
			</main>`);
		await page.locator('main').screenshot({ path: OUTPUT_FILE });
	} finally {
		await browser.close();
	}
}

void runCommand(createCommand('draw-sound-picture', `Redraws ${OUTPUT_FILE}.`), drawPicture);
