/** Seeded white noise with unit variance and a uniform distribution (a 32-bit xorshift). */
export class NoiseSource {
	private state: number;

	constructor(seed: number) {
		// The multiplication spreads small seeds over all bits. Xorshift needs a non-zero state.
		this.state = Math.imul(seed + 1, 0x9e3779b1) || 1;
	}

	generateSample(): number {
		this.state ^= this.state << 13;
		this.state ^= this.state >>> 17;
		this.state ^= this.state << 5;
		return (Math.sqrt(3) * this.state) / 2 ** 31;
	}
}
