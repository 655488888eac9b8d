import { loadAudioCoreModule } from '../../dev/audio-core/node-loader';
import { ClipPlayer } from '../../dev/audio-engine/clip-player';
import { SimulatedAudioEngine } from '../../dev/audio-engine/simulated-audio-engine';
import { SimulatedClock } from '../../dev/audio-engine/simulated-clock';
import { loadNodeClassifier } from '../../dev/classifier/node-classifier';
import { FakeBilling } from '../../dev/fakeBilling';
import { MemoryStorage } from '../../dev/memory-storage';
import { scaleToRms } from '../../dev/room/levels';
import { RoomSimulator } from '../../dev/room/room-simulator';
import { synthesizeCry } from '../../dev/room/synthesized-cry';
import { createApplication } from '../../src/application/create-application';
import { createKeyValueRepository } from '../../src/infrastructure/storage/key-value-repository';

const SAMPLE_RATE = 16_000;
const CRY_RMS = 0.02;

/** Starts a Night on the real core, model, services and repository, in a simulated room. */
export async function startSimulatedNight() {
	const clock = new SimulatedClock();
	const storage = new MemoryStorage();
	const repository = createKeyValueRepository(storage);
	const room = new RoomSimulator({ sampleRate: SAMPLE_RATE, seed: 1 });
	const clipPlayer = new ClipPlayer();
	const engine = new SimulatedAudioEngine({
		coreModule: loadAudioCoreModule(),
		clock,
		sampleRate: SAMPLE_RATE,
		seed: 1,
		exchangeAudio: (playback) =>
			room.processBlock(playback, clipPlayer.readBlock(playback.length)),
	});
	const application = createApplication({
		audioEngine: engine,
		billing: new FakeBilling(clock),
		clock,
		repository,
		loadClassifier: loadNodeClassifier,
		createId: () => 'night',
	});
	await application.launch();
	await application.start.startNight();

	const runSeconds = (seconds: number) => engine.advanceTime(seconds * 1000);

	async function playCry(durationSeconds: number, seed = 1) {
		const cry = synthesizeCry({ durationSeconds, sampleRate: SAMPLE_RATE, seed });
		clipPlayer.setClip(scaleToRms(cry, CRY_RMS));
		await runSeconds(durationSeconds);
		clipPlayer.setClip(null);
	}

	return { application, engine, repository, storage, runSeconds, playCry };
}
