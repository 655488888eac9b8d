import type { KeyValueStorage } from '../src/infrastructure/storage/key-value-repository';

export class MemoryStorage implements KeyValueStorage {
	readonly items = new Map<string, string>();
	shouldFailReads = false;
	shouldFailWrites = false;

	async getItem(key: string) {
		if (this.shouldFailReads) throw new Error('Read failed.');
		return this.items.get(key) ?? null;
	}

	async setItem(key: string, value: string) {
		if (this.shouldFailWrites) throw new Error('Disk full.');
		this.items.set(key, value);
	}

	async removeItem(key: string) {
		this.items.delete(key);
	}

	async getAllKeys() {
		if (this.shouldFailReads) throw new Error('Read failed.');
		return [...this.items.keys()];
	}

	async multiGet(keys: readonly string[]) {
		return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
	}
}
