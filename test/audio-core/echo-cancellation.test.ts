import { describe, expect, it } from 'vitest';
import {
	computeInputRms,
	EchoTrial,
	findLowestReduction,
	TRIAL_VOLUME,
} from '../../dev/room/echo-trial';
import { synthesizeImpulseResponse } from '../../dev/room/impulse-response';
import { convertDecibelsToGain, scaleToRms } from '../../dev/room/levels';
import { synthesizeCry } from '../../dev/room/synthesized-cry';
import { DEFAULT_SHAPING, SOUND_IDS } from '../../src/domain/sound';
import { subtractSamples } from '../room/signals';
import { computeLevelDb, coreModule } from './core-driver';

const CRY = synthesizeCry({ durationSeconds: 30, sampleRate: 16_000, seed: 1 });

/** Every trial's speaker has 3% distortion. */
function startTrial(options = {}) {
	return new EchoTrial(coreModule, { soundId: 'pink', ...options });
}

function startSettledTrial(options = {}) {
	const trial = startTrial(options);
	return { trial, echoRms: computeInputRms(trial.runSeconds(6)) };
}

function scaleCry(echoRms, snrDb) {
	return scaleToRms(CRY, echoRms * convertDecibelsToGain(snrDb));
}

function rampVolume({ core }, targetVolume, durationSeconds) {
	core.rampVolume({ startVolume: core.getVolume(), targetVolume, durationSeconds });
}

describe.each(SOUND_IDS)('with %s, the canceller', (soundId) => {
	it('removes 25 dB within 5 s', () => {
		expect(startTrial({ soundId }).measureReductionAfter(5)).toBeGreaterThan(25);
	});

	it('is back to 20 dB within 5 s of a delay jump', () => {
		const { trial } = startSettledTrial({ soundId });
		trial.room.setDelay(0.2137);
		expect(trial.measureReductionAfter(5)).toBeGreaterThan(20);
	});

	it('is back to 20 dB within 5 s of a moved phone', () => {
		const { trial } = startSettledTrial({ soundId });
		trial.room.setImpulseResponse(synthesizeImpulseResponse(16_000, 2));
		expect(trial.measureReductionAfter(5)).toBeGreaterThan(20);
	});

	it.each([150, -150])('holds 15 dB at %i ppm of drift', (driftPpm) => {
		const { trial } = startSettledTrial({ soundId, driftPpm });
		expect(findLowestReduction(trial.runSeconds(8))).toBeGreaterThan(15);
	});
});

describe('the canceller', () => {
	it.each([0, 0.25, 0.5])('finds a delay of %d s', (delaySeconds) => {
		expect(startTrial({ delaySeconds }).measureReductionAfter(5)).toBeGreaterThan(25);
	});

	it.each([
		[-30, TRIAL_VOLUME],
		[35, 5],
	])('converges on an echo %i dB from the playback at volume %i', (gainDb, volume) => {
		const trial = startTrial({ echoGain: convertDecibelsToGain(gainDb) });
		rampVolume(trial, volume, 0);
		expect(trial.measureReductionAfter(5)).toBeGreaterThan(25);
	});

	it('holds 20 dB through a volume ramp', () => {
		const { trial } = startSettledTrial();
		rampVolume(trial, TRIAL_VOLUME + 10, 10);
		expect(findLowestReduction(trial.runSeconds(10))).toBeGreaterThan(20);
	});

	it('holds 15 dB through a change from the darkest sound to the brightest', () => {
		const { trial } = startSettledTrial({ soundId: 'womb' });
		trial.core.setSound('dryer', DEFAULT_SHAPING);
		expect(findLowestReduction(trial.runSeconds(5))).toBeGreaterThan(15);
	});

	it.each([0.3, 3])("follows a factor of %d in the phone's own volume in 1 s", (echoGain) => {
		const { trial } = startSettledTrial();
		trial.room.setEchoGain(echoGain);
		expect(trial.measureReductionAfter(2)).toBeGreaterThan(25);
	});

	it('keeps its weights through a pause in which a cry begins', () => {
		const { trial, echoRms } = startSettledTrial();
		const cry = scaleCry(echoRms, 0);
		rampVolume(trial, 0, 0.5);
		trial.runSeconds(5, cry);
		rampVolume(trial, TRIAL_VOLUME, 2);
		expect(findLowestReduction(trial.runSeconds(3, cry))).toBeGreaterThan(20);
	});
});

describe('a cry', () => {
	it('at -10 dB leaves 25 dB of reduction throughout', () => {
		const { trial, echoRms } = startSettledTrial();
		const seconds = trial.runSeconds(30, scaleCry(echoRms, -10));
		expect(findLowestReduction(seconds)).toBeGreaterThan(25);
	});

	it.each(['pink', 'womb'])('20 dB louder than %s does not detune the filter', (soundId) => {
		const { trial, echoRms } = startSettledTrial({ soundId });
		trial.runSeconds(30, scaleCry(echoRms, 20));
		// The first second still holds the end of the cry.
		expect(trial.measureReductionAfter(2)).toBeGreaterThan(20);
	});

	it('at -10 dB does not prevent convergence', () => {
		const { echoRms } = startSettledTrial();
		const seconds = startTrial().runSeconds(5, scaleCry(echoRms, -10));
		expect(seconds[4].reductionDb).toBeGreaterThan(20);
	});

	it('passes unchanged, within -30 dB, when the microphone cannot hear the playback', () => {
		const seconds = startTrial({ echoGain: 0 }).runSeconds(30, CRY);
		const errorsDb = seconds.map(
			({ frame, uncancelledFrame }) =>
				computeLevelDb(subtractSamples(frame, uncancelledFrame)) -
				computeLevelDb(uncancelledFrame)
		);
		expect(Math.max(...errorsDb)).toBeLessThan(-30);
	});
});

describe('no frame is louder than the microphone', () => {
	it.each([
		['the speaker is muted', (room) => room.setEchoGain(0)],
		['the echo changes sign', (room) => room.setEchoGain(-1)],
		['the delay jumps every second', (room, second) => room.setDelay((0.17 * second) % 0.5)],
		['the delay is beyond the filter', (room) => room.setDelay(1.9)],
	])('when %s', (_, disturbRoom) => {
		const { trial } = startSettledTrial();
		for (let second = 0; second < 6; second++) {
			disturbRoom(trial.room, second);
			const [{ frame, uncancelledFrame }] = trial.runSeconds(1);
			// The final resampler moves a little energy between frames.
			expect(computeLevelDb(frame)).toBeLessThan(computeLevelDb(uncancelledFrame) + 0.05);
		}
	});
});
