/** Repeats a clip block by block, and is silent without one. */
export class ClipPlayer {
	private clip: Float32Array | null = null;
	private position = 0;

	setClip(clip: Float32Array | null): void {
		this.clip = clip;
		this.position = 0;
	}

	readBlock(sampleCount: number): Float32Array {
		const block = new Float32Array(sampleCount);
		if (!this.clip) return block;
		for (let index = 0; index < sampleCount; index++) {
			block[index] = this.clip[this.position];
			this.position = (this.position + 1) % this.clip.length;
		}
		return block;
	}
}
