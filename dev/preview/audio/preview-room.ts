import { ClipPlayer } from '../../audio-engine/clip-player';
import { computeRms, convertDecibelsToGain, scaleToRms } from '../../room/levels';
import { RoomSimulator } from '../../room/room-simulator';
import { synthesizeCry } from '../../room/synthesized-cry';
import { BrowserMicrophone } from './browser-microphone';
import { BrowserSpeaker } from './browser-speaker';

export const SAMPLE_RATE = 48_000;

/** Every clip reaches the microphone at this RMS level. */
const CLIP_LEVEL_DBFS = -32;
const CRY_SECONDS = 20;

export type RoomSource = 'quiet' | 'synthesizedCry' | 'recording' | 'microphone';

/** Connects the engine to the computer's speaker, and to a simulated room or the real one. */
export class PreviewRoom {
	/** RMS of the latest block that the app played. */
	playbackLevel = 0;

	private readonly context = new AudioContext({ sampleRate: SAMPLE_RATE });
	private readonly speaker = new BrowserSpeaker(this.context);
	private readonly simulator = new RoomSimulator({ sampleRate: SAMPLE_RATE, seed: 1 });
	private readonly clipPlayer = new ClipPlayer();
	private recording: Float32Array | null = null;
	private microphone: BrowserMicrophone | null = null;

	exchangeAudio(playback: Float32Array): Float32Array {
		const roomAudio = this.clipPlayer.readBlock(playback.length);
		this.speaker.playBlock(playback.map((sample, index) => sample + roomAudio[index]));
		this.playbackLevel = computeRms(playback);
		return this.microphone?.drainSamples() ?? this.simulator.processBlock(playback, roomAudio);
	}

	setEchoLevel(decibels: number): void {
		this.simulator.setEchoGain(convertDecibelsToGain(decibels));
	}

	/** Rejects a file that is not audio or is silent, and keeps the previous recording. */
	async loadRecording(file: File): Promise<void> {
		const buffer = await this.context.decodeAudioData(await file.arrayBuffer());
		const samples = buffer.getChannelData(0);
		if (computeRms(samples) === 0) throw new Error('The recording is silent.');
		this.recording = samples;
	}

	/** Rejects if the browser refuses the microphone, and keeps the previous source. */
	async selectSource(source: RoomSource): Promise<void> {
		const microphone =
			source === 'microphone' ? await BrowserMicrophone.open(this.context) : null;
		this.microphone?.close();
		this.microphone = microphone;
		const clip = this.getClip(source);
		this.clipPlayer.setClip(clip && scaleToRms(clip, convertDecibelsToGain(CLIP_LEVEL_DBFS)));
	}

	private getClip(source: RoomSource): Float32Array | null {
		if (source === 'synthesizedCry') {
			return synthesizeCry({
				durationSeconds: CRY_SECONDS,
				sampleRate: SAMPLE_RATE,
				seed: 1,
			});
		}
		return source === 'recording' ? this.recording : null;
	}
}
