const PROCESSOR_URL = '/microphone-processor.js';
/** About one second of the worklet's 128-sample chunks. Older audio is dropped while idle. */
const MAX_CHUNK_COUNT = 375;
/** The phone captures without voice processing too. */
const CONSTRAINTS = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

export class BrowserMicrophone {
	private chunks: Float32Array[] = [];

	private constructor(
		private readonly stream: MediaStream,
		private readonly source: MediaStreamAudioSourceNode,
		private readonly processor: AudioWorkletNode
	) {
		processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
			if (this.chunks.push(data) > MAX_CHUNK_COUNT) this.chunks.shift();
		};
		source.connect(processor);
	}

	static async open(context: AudioContext): Promise<BrowserMicrophone> {
		await context.audioWorklet.addModule(PROCESSOR_URL);
		const stream = await navigator.mediaDevices.getUserMedia({ audio: CONSTRAINTS });
		const processor = new AudioWorkletNode(context, 'microphone', { numberOfOutputs: 0 });
		return new BrowserMicrophone(stream, context.createMediaStreamSource(stream), processor);
	}

	/** Returns the samples captured since the previous call. */
	drainSamples(): Float32Array {
		return Float32Array.from(this.chunks.splice(0).flatMap((chunk) => Array.from(chunk)));
	}

	close(): void {
		this.source.disconnect();
		this.processor.port.close();
		this.stream.getTracks().forEach((track) => track.stop());
	}
}
