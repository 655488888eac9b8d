import { expect, it } from 'vitest';
import { computeInputRms, EchoTrial, findLowestReduction } from '../../dev/room/echo-trial';
import { scaleToRms } from '../../dev/room/levels';
import { synthesizeCry } from '../../dev/room/synthesized-cry';
import { SOUND_IDS } from '../../src/domain/sound';
import { coreModule } from './core-driver';

it('the canceller holds 25 dB for eight hours, while drift adds 288 ms of delay', () => {
	const trial = new EchoTrial(coreModule, { soundId: 'pink', driftPpm: 10 });
	trial.runSeconds(5);
	const minutes = Array.from({ length: 8 * 60 }, () => findLowestReduction(trial.runSeconds(60)));
	expect(Math.min(...minutes)).toBeGreaterThan(25);
});

it.each(SOUND_IDS)('the canceller holds 15 dB of %s for 15 minutes at 150 ppm', (soundId) => {
	const trial = new EchoTrial(coreModule, { soundId, driftPpm: 150 });
	trial.runSeconds(5);
	const minutes = Array.from({ length: 15 }, () => findLowestReduction(trial.runSeconds(60)));
	expect(Math.min(...minutes)).toBeGreaterThan(15);
});

it.each(SOUND_IDS)('the canceller holds 15 dB of %s through a 15 minute cry at 0 dB', (soundId) => {
	const trial = new EchoTrial(coreModule, { soundId });
	const echoRms = computeInputRms(trial.runSeconds(30));
	const minutes = Array.from({ length: 15 }, (_, seed) => {
		const cry = synthesizeCry({ durationSeconds: 60, sampleRate: 16_000, seed });
		return findLowestReduction(trial.runSeconds(60, scaleToRms(cry, echoRms)));
	});
	expect(Math.min(...minutes)).toBeGreaterThan(15);
});
