export function computeDotProduct(left: Float32Array, right: Float32Array): number {
	let sum = 0;
	for (let index = 0; index < left.length; index++) {
		sum += left[index] * right[index];
	}
	return sum;
}

export function computeEnergy(samples: Float32Array): number {
	return computeDotProduct(samples, samples);
}

export function computeRms(samples: Float32Array): number {
	return Math.sqrt(computeEnergy(samples) / samples.length);
}

export function convertDecibelsToGain(decibels: number): number {
	return 10 ** (decibels / 20);
}

export function convertGainToDecibels(gain: number): number {
	return 20 * Math.log10(gain);
}

export function applyGain(samples: Float32Array, gain: number): Float32Array {
	return samples.map((sample) => sample * gain);
}

export function scaleToRms(samples: Float32Array, targetRms: number): Float32Array {
	return applyGain(samples, targetRms / computeRms(samples));
}
