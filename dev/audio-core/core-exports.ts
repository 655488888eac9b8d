/** A byte offset into the module's memory. 0 is NULL. */
export type Pointer = number;

/** The functions of `hushling_audio.h` and the C runtime that the module exports. */
export interface CoreExports {
	readonly memory: WebAssembly.Memory;
	_initialize(): void;
	malloc(byteCount: number): Pointer;
	hushling_create_engine(playbackRate: number, captureRate: number, seed: number): Pointer;
	hushling_set_sound(engine: Pointer, soundIndex: number, tone: number, texture: number): void;
	hushling_ramp_volume(engine: Pointer, start: number, target: number, seconds: number): void;
	hushling_get_volume(engine: Pointer): number;
	hushling_render_playback(engine: Pointer, output: Pointer, sampleCount: number): void;
	hushling_push_reference(engine: Pointer, samples: Pointer, sampleCount: number): void;
	hushling_push_capture(engine: Pointer, samples: Pointer, sampleCount: number): void;
	hushling_read_frame(engine: Pointer, frame: Pointer, inputLevel: Pointer): 0 | 1;
	hushling_consume_ticks(engine: Pointer): number;
}

/** libc++ links these WASI calls only to print a message before it aborts. */
function throwAbortError(): never {
	throw new Error('The audio core aborted.');
}

export function instantiateCore(module: WebAssembly.Module): CoreExports {
	const instance = new WebAssembly.Instance(module, {
		wasi_snapshot_preview1: {
			fd_close: throwAbortError,
			fd_seek: throwAbortError,
			fd_write: throwAbortError,
		},
	});
	const core = instance.exports as unknown as CoreExports;
	core._initialize();
	return core;
}
