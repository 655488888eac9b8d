import type { AppStore } from '../state/app-state';

type Write = () => Promise<void>;

/**
 * Runs storage writes one at a time and never makes the caller wait. A newer write replaces a
 * pending one with the same key, and a failed write is tried again with the next one.
 */
export class WriteQueue {
	private readonly pendingWrites = new Map<string, Write>();
	private lastFlush = Promise.resolve();

	constructor(private readonly store: AppStore) {}

	enqueue(key: string, write: Write): void {
		this.pendingWrites.set(key, write);
		this.scheduleFlush();
	}

	scheduleFlush(): void {
		this.lastFlush = this.lastFlush.then(() => this.flushWrites());
	}

	private async flushWrites(): Promise<void> {
		let hasWriteFailed = false;
		for (const [key, write] of [...this.pendingWrites]) {
			try {
				await write();
				if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
			} catch {
				hasWriteFailed = true;
			}
		}
		if (hasWriteFailed !== this.store.getState().hasWriteFailed) {
			this.store.update({ hasWriteFailed });
		}
	}
}
