/** Statistics that describe a sound's rhythm, tones and repetition. */
import FFT from 'fft.js';
import { convertPowerToDecibels, measureBandLevel } from '../../scripts/lib/power-spectrum';
import { computeMean, computePhoneEnvelope } from '../../scripts/lib/sound-analysis';

/** The normalised autocorrelation at every lag, by the Wiener-Khinchin theorem. */
export function computeAutocorrelation(values) {
	const mean = computeMean(values);
	// Padding to twice the length keeps the end from wrapping around to the start.
	const size = 2 ** Math.ceil(Math.log2(2 * values.length));
	const fft = new FFT(size);
	const signal = new Float64Array(size);
	const bins = new Float64Array(2 * size);
	values.forEach((value, index) => (signal[index] = value - mean));
	fft.realTransform(bins, signal);
	for (let bin = 0; bin <= size / 2; bin++) {
		signal[bin] = signal[(size - bin) % size] = bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2;
	}
	// The power spectrum is real and even, so its forward transform equals its inverse.
	fft.realTransform(bins, signal);
	return new Float64Array(values.length).map((_, lag) => bins[2 * lag] / bins[0]);
}

/** Each sample minus the one before: a high-pass filter of 6 dB per octave. */
export function computeDifferences(samples) {
	return samples.subarray(1).map((sample, index) => sample - samples[index]);
}

/**
 * The strongest correlation between parts of the signal more than a second apart. A loop gives 0.5
 * or more. Differencing keeps low steady tones, which do resemble themselves, from dominating.
 */
export function measureRepetition({ samples, sampleRate }) {
	return computeAutocorrelation(computeDifferences(samples))
		.subarray(sampleRate)
		.reduce((maximum, correlation) => Math.max(maximum, Math.abs(correlation)), 0);
}

const RHYTHM_HOP_SECONDS = 0.01;

/** The lag within the range at which the envelope on a phone's speaker best matches itself. */
export function findRhythm(audio, minSeconds, maxSeconds) {
	const amplitudes = computePhoneEnvelope(audio, RHYTHM_HOP_SECONDS).map(Math.sqrt);
	const start = Math.round(minSeconds / RHYTHM_HOP_SECONDS);
	const correlations = computeAutocorrelation(amplitudes).slice(
		start,
		Math.round(maxSeconds / RHYTHM_HOP_SECONDS)
	);
	const correlation = Math.max(...correlations);
	return {
		lagSeconds: (start + correlations.indexOf(correlation)) * RHYTHM_HOP_SECONDS,
		correlation,
	};
}

/** The dB between the loudest and quietest twentieths of the envelope on a phone's speaker. */
export function measureEnvelopeRange(audio, hopSeconds) {
	const powers = computePhoneEnvelope(audio, hopSeconds).sort((left, right) => left - right);
	const count = Math.floor(powers.length / 20);
	return convertPowerToDecibels(powers[powers.length - 1 - count] / powers[count]);
}

/**
 * The seconds between the instants at which the envelope rises clearly above its mean. It must fall
 * below half its mean before the next rise counts.
 */
export function listOnsetIntervals(audio, hopSeconds) {
	const envelope = computePhoneEnvelope(audio, hopSeconds);
	const mean = computeMean(envelope);
	const onsets = [];
	let isArmed = false;
	envelope.forEach((power, index) => {
		if (power < 0.5 * mean) {
			isArmed = true;
		} else if (isArmed && power > 1.3 * mean) {
			isArmed = false;
			onsets.push(index * hopSeconds);
		}
	});
	return onsets.slice(1).map((onset, index) => onset - onsets[index]);
}

/** How far the 20 Hz around a frequency stand above the 20 Hz on the louder side, in dB. */
export function measureToneProminence(spectrum, frequencyHz) {
	const measureAt = (centreHz) => measureBandLevel(spectrum, centreHz - 10, centreHz + 10);
	return (
		measureAt(frequencyHz) - Math.max(measureAt(frequencyHz - 40), measureAt(frequencyHz + 40))
	);
}

/** The level above `splitHz` minus the level below it, in dB. */
export function measureBrightness(spectrum, splitHz) {
	return measureBandLevel(spectrum, splitHz, Infinity) - measureBandLevel(spectrum, 0, splitHz);
}
