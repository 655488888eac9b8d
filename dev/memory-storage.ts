import type { KeyValueStorage } from '../src/infrastructure/storage/key-value-repository';

export class MemoryStorage implements KeyValueStorage {
	readonly items = new Map<string, string>();
	shouldFailReads = false;
	shouldFailWrites = false;

	async getItem(key: string): Promise<string | null> {
		if (this.shouldFailReads) throw new Error('Read failed.');
		return this.items.get(key) ?? null;
	}

	async setItem(key: string, value: string): Promise<void> {
		if (this.shouldFailWrites) throw new Error('Disk full.');
		this.items.set(key, value);
	}

	async removeItem(key: string): Promise<void> {
		this.items.delete(key);
	}

	async getAllKeys(): Promise<string[]> {
		if (this.shouldFailReads) throw new Error('Read failed.');
		return [...this.items.keys()];
	}

	async multiGet(keys: readonly string[]): ReturnType<KeyValueStorage['multiGet']> {
		return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
	}
}
