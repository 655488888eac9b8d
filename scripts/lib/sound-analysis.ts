/** Measurements of rendered audio, shared by the tests, the benchmark and the docs picture. */
import {
	computeMeanSpectrum,
	computeSpectrogram,
	convertPowerToDecibels,
	listBandEdges,
	measureBandLevels,
	sumWeightedPower,
} from './power-spectrum';
import type { MonoAudio } from './wav-file';

/** All in dB relative to full scale. */
export interface Levels {
	readonly rms: number;
	readonly peak: number;
	/** On a full-range speaker. */
	readonly aWeighted: number;
	/** Through the phone-speaker model. */
	readonly phone: number;
}

/** Power falls as the frequency to this exponent: 3 dB per octave for each order. */
export const SLOPE_ORDERS = { pink: 1, brown: 2 };

const PHONE_CUTOFF_HZ = 450;

/** The A-weighting of IEC 61672, as a power gain. */
export function computeAWeighting(frequencyHz: number): number {
	const square = frequencyHz ** 2;
	const denominator =
		(square + 20.6 ** 2) ** 2 *
		(square + 107.7 ** 2) *
		(square + 737.9 ** 2) *
		(square + 12194 ** 2) ** 2;
	// The factor of 2 dB gives unit gain at 1 kHz.
	return (10 ** 0.2 * (12194 * frequencyHz) ** 4 * square ** 2) / denominator;
}

/** The phone-speaker model: a fourth-order Butterworth high-pass, then A-weighting. */
export function computePhoneWeighting(frequencyHz: number): number {
	const ratio = (frequencyHz / PHONE_CUTOFF_HZ) ** 8;
	return (ratio / (1 + ratio)) * computeAWeighting(frequencyHz);
}

export function computeMean(values: ArrayLike<number>): number {
	let sum = 0;
	for (let index = 0; index < values.length; index++) {
		sum += values[index];
	}
	return sum / values.length;
}

export function computeMeanSquare(samples: Float32Array): number {
	let sum = 0;
	for (let index = 0; index < samples.length; index++) {
		sum += samples[index] ** 2;
	}
	return sum / samples.length;
}

/** NaN if any sample is NaN. */
export function findPeak(samples: Float32Array): number {
	let peak = 0;
	for (let index = 0; index < samples.length; index++) {
		peak = Math.max(peak, Math.abs(samples[index]));
	}
	return peak;
}

export function measureLevels(audio: MonoAudio): Levels {
	const spectrum = computeMeanSpectrum(audio);
	return {
		rms: convertPowerToDecibels(computeMeanSquare(audio.samples)),
		peak: convertPowerToDecibels(findPeak(audio.samples) ** 2),
		aWeighted: convertPowerToDecibels(sumWeightedPower(spectrum, computeAWeighting)),
		phone: convertPowerToDecibels(sumWeightedPower(spectrum, computePhoneWeighting)),
	};
}

/** The power through the phone-speaker model, once every `hopSeconds`. */
export function computePhoneEnvelope(audio: MonoAudio, hopSeconds: number): number[] {
	const spectra = computeSpectrogram(audio, 1.5 * hopSeconds, hopSeconds);
	const { powers, binWidthHz } = spectra[0];
	const weights = powers.map((_, bin) => computePhoneWeighting(bin * binWidthHz));
	return spectra.map((spectrum) =>
		spectrum.powers.reduce((sum, power, bin) => sum + power * weights[bin], 0)
	);
}

/** The largest distance in dB of a third-octave band, from 200 Hz to 8 kHz, from the slope. */
export function measureSlopeError(audio: MonoAudio, slopeOrder: number): number {
	const edgesHz = listBandEdges(200, 8000, 16);
	// A band's width is proportional to its frequency, which cancels one order of the slope.
	const offsets = measureBandLevels(computeMeanSpectrum(audio), edgesHz).map(
		(level, index) => level + (slopeOrder - 1) * convertPowerToDecibels(edgesHz[index])
	);
	const meanOffset = computeMean(offsets);
	return Math.max(...offsets.map((offset) => Math.abs(offset - meanOffset)));
}

/**
 * The largest difference in dB between the octave bands, from 100 Hz to 6.4 kHz, of two signals.
 * Bands more than 25 dB below the reference's strongest do not shape its character and are skipped.
 */
export function measureSpectrumDifference(audio: MonoAudio, reference: MonoAudio): number {
	const edgesHz = listBandEdges(100, 6400, 6);
	const levels = measureBandLevels(computeMeanSpectrum(audio), edgesHz);
	const referenceLevels = measureBandLevels(computeMeanSpectrum(reference), edgesHz);
	const floor = Math.max(...referenceLevels) - 25;
	return Math.max(
		...referenceLevels.map((level, band) =>
			level < floor ? 0 : Math.abs(levels[band] - level)
		)
	);
}
