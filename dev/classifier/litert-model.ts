import { loadAndCompile, Tensor } from '@litertjs/core';

export type RunModel = (input: Float32Array) => Promise<Float32Array>;

/** Compiles a TFLite model with one float32 input and output. Call `loadLiteRt` first. */
export async function compileLiteRtModel(modelBytes: Uint8Array): Promise<RunModel> {
	const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });

	return async (input) => {
		// Tensors live in WebAssembly memory, which is not garbage-collected.
		const inputTensor = new Tensor(new Float32Array(input));
		let outputTensors: Tensor[] = [];
		try {
			outputTensors = await model.run(inputTensor);
			return Float32Array.from(outputTensors[0].toTypedArray());
		} finally {
			[inputTensor, ...outputTensors].forEach((tensor) => tensor.delete());
		}
	};
}
