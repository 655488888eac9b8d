import { NoiseSource } from '../../dev/room/noise-source';

/** Repeatable draws for simulated scenes. */
export class SeededRandom {
	private readonly noise: NoiseSource;

	constructor(seed: number) {
		this.noise = new NoiseSource(seed);
	}

	drawUniform(minimum: number, maximum: number): number {
		// Uniform noise of unit variance spans ±√3.
		const fraction = (this.noise.generateSample() / Math.sqrt(3) + 1) / 2;
		return minimum + fraction * (maximum - minimum);
	}

	drawBoolean(probability: number): boolean {
		return this.drawUniform(0, 1) < probability;
	}

	drawItem<Item>(items: readonly Item[]): Item {
		return items[Math.floor(this.drawUniform(0, items.length))];
	}
}
