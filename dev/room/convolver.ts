import FFT from 'fft.js';

const MINIMUM_PARTITION_SECONDS = 1 / 16;

/**
 * Streaming convolution by uniformly partitioned overlap-save. It takes blocks of any length and
 * adds no latency: a partly filled partition is transformed again on each call. Blocks of 20 ms or
 * more keep that cheap.
 */
export class Convolver {
	private readonly partitionLength: number;
	private readonly fft: FFT;
	private readonly responseSpectra: Float64Array[] = [];
	/** Spectra of the input, newest first. Index 0 belongs to the partition being filled. */
	private readonly inputSpectra: Float64Array[];
	/** The previous input partition, followed by the one being filled. */
	private readonly inputWindow: Float64Array;
	private readonly outputSpectrum: Float64Array;
	private readonly outputWindow: Float64Array;
	private filledCount = 0;

	constructor(impulseResponse: Float32Array, sampleRate: number) {
		this.partitionLength = 2 ** Math.ceil(Math.log2(sampleRate * MINIMUM_PARTITION_SECONDS));
		this.fft = new FFT(2 * this.partitionLength);
		this.inputWindow = new Float64Array(this.fft.size);
		this.outputSpectrum = this.createComplexArray();
		this.outputWindow = this.createComplexArray();
		for (let start = 0; start < impulseResponse.length; start += this.partitionLength) {
			const partition = new Float64Array(this.fft.size);
			partition.set(impulseResponse.subarray(start, start + this.partitionLength));
			const spectrum = this.createComplexArray();
			this.fft.realTransform(spectrum, partition);
			this.responseSpectra.push(spectrum);
		}
		this.inputSpectra = this.responseSpectra.map(() => this.createComplexArray());
	}

	processBlock(input: Float32Array): Float32Array {
		const output = new Float32Array(input.length);
		for (let start = 0; start < input.length;) {
			const end = Math.min(input.length, start + this.partitionLength - this.filledCount);
			this.convolvePart(input.subarray(start, end), output.subarray(start, end));
			start = end;
		}
		return output;
	}

	private convolvePart(input: Float32Array, output: Float32Array): void {
		const windowIndex = this.partitionLength + this.filledCount;
		this.inputWindow.set(input, windowIndex);
		this.fft.realTransform(this.inputSpectra[0], this.inputWindow);
		this.sumSpectrumProducts();
		this.fft.inverseTransform(this.outputWindow, this.outputSpectrum);
		for (let index = 0; index < output.length; index++) {
			output[index] = this.outputWindow[2 * (windowIndex + index)];
		}
		this.filledCount += input.length;
		if (this.filledCount === this.partitionLength) {
			this.startNextPartition();
		}
	}

	private sumSpectrumProducts(): void {
		const sum = this.outputSpectrum.fill(0);
		this.responseSpectra.forEach((response, age) => {
			const input = this.inputSpectra[age];
			// Real and imaginary parts alternate, from 0 Hz to the Nyquist frequency.
			for (let real = 0; real <= this.fft.size; real += 2) {
				const imaginary = real + 1;
				sum[real] += response[real] * input[real] - response[imaginary] * input[imaginary];
				sum[imaginary] +=
					response[real] * input[imaginary] + response[imaginary] * input[real];
			}
		});
		this.fft.completeSpectrum(sum);
	}

	private startNextPartition(): void {
		this.inputWindow.copyWithin(0, this.partitionLength).fill(0, this.partitionLength);
		// The oldest spectrum's storage becomes the newest.
		this.inputSpectra.unshift(...this.inputSpectra.splice(-1));
		this.filledCount = 0;
	}

	private createComplexArray(): Float64Array {
		return new Float64Array(2 * this.fft.size);
	}
}
