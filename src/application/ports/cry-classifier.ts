export const FRAME_SAMPLE_RATE = 16_000;
export const FRAME_SAMPLE_COUNT = FRAME_SAMPLE_RATE;

export interface CryClassifier {
	/**
	 * Returns the cry probability, from 0 to 1, of one frame of `FRAME_SAMPLE_COUNT` samples.
	 * Rejects a frame of any other length. Callers await each call before making the next.
	 */
	classifyFrame(samples: Float32Array): Promise<number>;
}

/** TFLite runtimes accept input of the wrong size without an error, so each adapter checks it. */
export function assertFrameLength(samples: Float32Array): void {
	if (samples.length !== FRAME_SAMPLE_COUNT) {
		throw new RangeError(`Expected ${FRAME_SAMPLE_COUNT} samples, received ${samples.length}.`);
	}
}
