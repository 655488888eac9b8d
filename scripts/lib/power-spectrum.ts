/** Spectral analysis for the sound measurements. A full-scale square wave has a power of 0 dB. */
import FFT from 'fft.js';
import type { MonoAudio } from './wav-file';

export interface PowerSpectrum {
	/** The power in each bin from 0 Hz to the Nyquist frequency. Their sum is the mean square. */
	readonly powers: Float64Array;
	readonly binWidthHz: number;
}

/** A power gain as a function of frequency. */
export type Weighting = (frequencyHz: number) => number;

export function convertPowerToDecibels(power: number): number {
	return 10 * Math.log10(power);
}

/** Returns one spectrum every `hopSeconds`, each from a Hann window of at least `windowSeconds`. */
export function computeSpectrogram(
	{ samples, sampleRate }: MonoAudio,
	windowSeconds: number,
	hopSeconds: number
): PowerSpectrum[] {
	const size = 2 ** Math.ceil(Math.log2(windowSeconds * sampleRate));
	const fft = new FFT(size);
	const hann = Float64Array.from({ length: size }, (_, i) => Math.sin((Math.PI * i) / size) ** 2);
	// Parseval's theorem, with the window's mean square of 3/8 and 2 for the negative frequencies.
	const scale = 2 / ((3 / 8) * size ** 2);
	const windowed = new Float64Array(size);
	const bins = new Float64Array(2 * size);
	const spectra: PowerSpectrum[] = [];

	for (let time = 0; time * sampleRate + size <= samples.length; time += hopSeconds) {
		const start = Math.floor(time * sampleRate);
		for (let index = 0; index < size; index++) {
			windowed[index] = hann[index] * samples[start + index];
		}
		fft.realTransform(bins, windowed);
		const powers = new Float64Array(size / 2);
		for (let bin = 0; bin < powers.length; bin++) {
			powers[bin] = scale * (bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2);
		}
		spectra.push({ powers, binWidthHz: sampleRate / size });
	}
	return spectra;
}

/** The long-term spectrum by Welch's method, with bins at most 5 Hz wide. */
export function computeMeanSpectrum(audio: MonoAudio): PowerSpectrum {
	const spectra = computeSpectrogram(audio, 0.2, 0.2);
	const powers = new Float64Array(spectra[0].powers.length);
	for (const spectrum of spectra) {
		for (let bin = 0; bin < powers.length; bin++) {
			powers[bin] += spectrum.powers[bin] / spectra.length;
		}
	}
	return { powers, binWidthHz: spectra[0].binWidthHz };
}

export function sumWeightedPower(spectrum: PowerSpectrum, weighting: Weighting): number {
	const { powers, binWidthHz } = spectrum;
	return powers.reduce((sum, power, bin) => sum + power * weighting(bin * binWidthHz), 0);
}

/** A bin that lies partly within the band counts in proportion. */
export function measureBandLevel(spectrum: PowerSpectrum, lowHz: number, highHz: number): number {
	const { powers, binWidthHz } = spectrum;
	const start = lowHz / binWidthHz + 0.5;
	const end = Math.min(highHz / binWidthHz + 0.5, powers.length);
	let power = 0;
	for (let bin = Math.floor(start); bin < end; bin++) {
		power += powers[bin] * (Math.min(bin + 1, end) - Math.max(bin, start));
	}
	return convertPowerToDecibels(power);
}

/** Returns `bandCount + 1` edges, evenly spaced in log frequency. */
export function listBandEdges(lowHz: number, highHz: number, bandCount: number): number[] {
	const ratio = highHz / lowHz;
	return Array.from(
		{ length: bandCount + 1 },
		(_, index) => lowHz * ratio ** (index / bandCount)
	);
}

export function measureBandLevels(spectrum: PowerSpectrum, edgesHz: readonly number[]): number[] {
	return edgesHz.slice(1).map((edge, index) => measureBandLevel(spectrum, edgesHz[index], edge));
}
