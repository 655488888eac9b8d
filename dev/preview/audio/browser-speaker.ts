const LEAD_SECONDS = 0.15;
const MAX_QUEUE_SECONDS = 0.4;

/** Plays blocks back to back. Blocks that come faster than real time are dropped. */
export class BrowserSpeaker {
	private nextStartTime = 0;

	constructor(private readonly context: AudioContext) {
		// A browser lets audio start only from a user gesture.
		for (const eventName of ['pointerup', 'keydown']) {
			document.addEventListener(eventName, () => context.resume(), { capture: true });
		}
	}

	playBlock(samples: Float32Array): void {
		const { currentTime, sampleRate, destination } = this.context;
		if (this.nextStartTime > currentTime + MAX_QUEUE_SECONDS) return;
		if (this.nextStartTime <= currentTime) {
			this.nextStartTime = Math.round((currentTime + LEAD_SECONDS) * sampleRate) / sampleRate;
		}
		const buffer = this.context.createBuffer(1, samples.length, sampleRate);
		buffer.getChannelData(0).set(samples);
		const source = new AudioBufferSourceNode(this.context, { buffer });
		source.connect(destination);
		source.start(this.nextStartTime);
		this.nextStartTime += buffer.duration;
	}
}
