import { applyGain, computeRms } from './levels';
import { NoiseSource } from './noise-source';

export interface SynthesizedCryOptions {
	readonly durationSeconds: number;
	readonly sampleRate: number;
	readonly seed: number;
}

/** One breath out (a wail) or in (a gasp). */
interface Phonation {
	readonly durationSeconds: number;
	readonly pitchHz: number;
	/** How far the melody rises above `pitchHz`, as a fraction of it. */
	readonly pitchRise: number;
	readonly gain: number;
	/** Aspiration noise relative to the voice. */
	readonly breathiness: number;
}

/** -20 dBFS. */
const CRY_RMS = 0.1;
const HARMONIC_COUNT = 8;
const ONSET_SECONDS = 0.04;
const PAUSE_SECONDS = 0.06;
const TREMOR_HZ = 9;
const TREMOR_DEPTH = 0.03;
const JITTER_DEPTH = 0.012;
const SHIMMER_DEPTH = 0.1;
/** The resonances of an infant's open vocal tract, which is about 8 cm long. */
const FORMANTS = [
	{ frequencyHz: 1200, bandwidthHz: 350, gain: 1 },
	{ frequencyHz: 2000, bandwidthHz: 500, gain: 0.7 },
	{ frequencyHz: 3300, bandwidthHz: 600, gain: 0.8 },
];

/** A source-filter model of a crying infant, in which wails alternate with short gasps. */
export function synthesizeCry(options: SynthesizedCryOptions): Float32Array {
	const { durationSeconds, sampleRate, seed } = options;
	const melodyNoise = new NoiseSource(seed);
	const voiceNoise = new NoiseSource(seed + 1);
	const source = new Float32Array(Math.round(durationSeconds * sampleRate));

	let offset = 0;
	for (const phonation of generatePhonations(melodyNoise)) {
		if (offset >= source.length) {
			break;
		}
		const samples = synthesizeGlottalSource(phonation, sampleRate, voiceNoise);
		source.set(samples.subarray(0, source.length - offset), offset);
		offset += samples.length + Math.round(PAUSE_SECONDS * sampleRate);
	}

	const cry = applyFormants(source, sampleRate);
	return applyGain(cry, CRY_RMS / (computeRms(cry) || 1));
}

function* generatePhonations(noise: NoiseSource): Generator<Phonation> {
	const drawValue = (mean: number, deviation: number): number =>
		mean + deviation * noise.generateSample();
	while (true) {
		yield {
			durationSeconds: drawValue(0.7, 0.12),
			pitchHz: drawValue(370, 12),
			pitchRise: drawValue(0.25, 0.04),
			gain: drawValue(1, 0.08),
			breathiness: 0.1,
		};
		yield {
			durationSeconds: drawValue(0.12, 0.015),
			pitchHz: drawValue(600, 50),
			pitchRise: 0.3,
			gain: 0.2,
			breathiness: 0.6,
		};
	}
}

/** Harmonics that fall by 6 dB an octave, with a new jitter and shimmer in every glottal cycle. */
function synthesizeGlottalSource(
	phonation: Phonation,
	sampleRate: number,
	noise: NoiseSource
): Float32Array {
	const { durationSeconds, pitchHz, pitchRise, gain, breathiness } = phonation;
	const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
	// White noise spreads over a wider band at a higher rate. This keeps its density constant.
	const aspirationGain = breathiness * Math.sqrt(sampleRate / 16_000);
	let cyclePhase = 0;
	let jitter = 1;
	let shimmer = 1;
	for (let index = 0; index < samples.length; index++) {
		const seconds = index / sampleRate;
		const melody = 1 + pitchRise * Math.sqrt(Math.sin((Math.PI * seconds) / durationSeconds));
		const tremor = 1 + TREMOR_DEPTH * Math.sin(2 * Math.PI * TREMOR_HZ * seconds);
		cyclePhase += (pitchHz * melody * tremor * jitter) / sampleRate;
		if (cyclePhase >= 1) {
			cyclePhase -= 1;
			jitter = 1 + JITTER_DEPTH * noise.generateSample();
			shimmer = 1 + SHIMMER_DEPTH * noise.generateSample();
		}
		let voice = 0;
		for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
			voice += Math.sin(2 * Math.PI * harmonic * cyclePhase) / harmonic;
		}
		const envelope = Math.min(1, Math.min(seconds, durationSeconds - seconds) / ONSET_SECONDS);
		samples[index] =
			gain * envelope * (shimmer * voice + aspirationGain * noise.generateSample());
	}
	return samples;
}

/** Sums one two-pole band-pass resonator per formant. */
function applyFormants(source: Float32Array, sampleRate: number): Float32Array {
	const output = new Float32Array(source.length);
	for (const { frequencyHz, bandwidthHz, gain } of FORMANTS) {
		const radius = Math.exp((-Math.PI * bandwidthHz) / sampleRate);
		const feedback = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / sampleRate);
		let previous = 0;
		let beforePrevious = 0;
		for (let index = 2; index < source.length; index++) {
			const input = (1 - radius) * (source[index] - source[index - 2]);
			const current = input + feedback * previous - radius ** 2 * beforePrevious;
			beforePrevious = previous;
			previous = current;
			output[index] += gain * current;
		}
	}
	return output;
}
