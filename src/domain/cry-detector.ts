export const SENSITIVITIES = ['low', 'normal', 'high'] as const;

export type Sensitivity = (typeof SENSITIVITIES)[number];

export const CRY_THRESHOLDS: Record<Sensitivity, number> = { low: 0.8, normal: 0.7, high: 0.6 };

const WINDOW_FRAME_COUNT = 4;
const REQUIRED_CRY_FRAME_COUNT = 3;
const CALM_FRAME_COUNT = 20;

export interface CryDetectorState {
	readonly isCrying: boolean;
	/** For each frame of the sliding window, oldest first: whether it exceeded the threshold. */
	readonly recentFrames: readonly boolean[];
	/** Consecutive frames at or below the threshold. It is 0 directly after a crying frame. */
	readonly quietFrameCount: number;
}

export const INITIAL_CRY_DETECTOR: CryDetectorState = {
	isCrying: false,
	recentFrames: [],
	quietFrameCount: 0,
};

/**
 * Consumes the cry probability of one 1 s frame. Crying starts when 3 of 4 consecutive frames
 * exceed the threshold and ends after 20 that do not. The timeout counts frames rather than
 * elapsed time, so a second that the microphone did not deliver never counts as calm.
 */
export function advanceCryDetector(
	state: CryDetectorState,
	probability: number,
	sensitivity: Sensitivity
): CryDetectorState {
	const isCryFrame = probability > CRY_THRESHOLDS[sensitivity];
	const recentFrames = [...state.recentFrames, isCryFrame].slice(-WINDOW_FRAME_COUNT);
	const quietFrameCount = isCryFrame ? 0 : state.quietFrameCount + 1;
	const isCrying = state.isCrying
		? quietFrameCount < CALM_FRAME_COUNT
		: recentFrames.filter(Boolean).length >= REQUIRED_CRY_FRAME_COUNT;
	return { isCrying, recentFrames, quietFrameCount };
}
