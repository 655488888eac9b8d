import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { FRAME_SAMPLE_COUNT } from '../../../src/application/ports/cry-classifier';
import { loadTfliteClassifier } from '../../../src/infrastructure/classifier/tflite-classifier';

vi.mock('../../../assets/models/cry-classifier.tflite', () => ({ default: 7 }));
vi.mock('expo-asset', () => ({ Asset: { fromModule: vi.fn() } }));
vi.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: vi.fn() }));

const MODEL_URI = 'file:///cache/cry-classifier.tflite';

/** Outputs its first input sample. Like the real runtime, it reuses one output buffer. */
function createFakeModel() {
	const output = new Float32Array(1);
	return {
		run: vi.fn(async ([input]) => {
			output[0] = new Float32Array(input)[0];
			return [output.buffer];
		}),
	};
}

function setLocalUri(localUri) {
	Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
}

function createFrame(value) {
	return new Float32Array(FRAME_SAMPLE_COUNT).fill(value);
}

let model;

beforeEach(() => {
	model = createFakeModel();
	loadTensorflowModel.mockResolvedValue(model);
	setLocalUri(MODEL_URI);
});

afterEach(() => {
	vi.resetAllMocks();
	vi.useRealTimers();
});

it('loads the bundled asset from its local file, with no delegate', async () => {
	await loadTfliteClassifier();
	expect(Asset.fromModule).toHaveBeenCalledExactlyOnceWith(7);
	expect(loadTensorflowModel).toHaveBeenCalledExactlyOnceWith({ url: MODEL_URI }, []);
});

it('rejects when the asset has no local file', async () => {
	setLocalUri(null);
	await expect(loadTfliteClassifier()).rejects.toThrow('no localUri');
});

it("returns each frame's probability while JavaScript timers are frozen", async () => {
	vi.useFakeTimers();
	const classifier = await loadTfliteClassifier();
	await expect(classifier.classifyFrame(createFrame(0.75))).resolves.toBe(0.75);
	await expect(classifier.classifyFrame(createFrame(0.25))).resolves.toBe(0.25);
});

it('passes only the frame when it is a view into a larger buffer', async () => {
	const classifier = await loadTfliteClassifier();
	const samples = new Float32Array(2 * FRAME_SAMPLE_COUNT).fill(0.5, FRAME_SAMPLE_COUNT);
	await classifier.classifyFrame(samples.subarray(FRAME_SAMPLE_COUNT));
	const [[input]] = model.run.mock.lastCall;
	expect(new Float32Array(input)).toEqual(createFrame(0.5));
});

it('rejects a frame of the wrong length before the model runs', async () => {
	const classifier = await loadTfliteClassifier();
	await expect(classifier.classifyFrame(new Float32Array(15_999))).rejects.toThrow(RangeError);
	expect(model.run).not.toHaveBeenCalled();
});
