import type { Repository } from '../../application/ports/repository';
import { FREE_ENTITLEMENT } from '../../domain/entitlement';
import { isEntitlement, isNight, isTimestamp, parseSettings } from './records';
import { isRecord, type Validator } from './validators';

/** The part of AsyncStorage that the repository uses. */
export interface KeyValueStorage {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
	getAllKeys(): Promise<readonly string[]>;
	multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

const KEY_PREFIX = 'hushling:v1:';
const SETTINGS_KEY = `${KEY_PREFIX}settings`;
const INVALID_SETTINGS_KEY = `${KEY_PREFIX}invalid-settings`;
const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;
const NIGHT_KEY_PREFIX = `${KEY_PREFIX}night:`;
const HEARTBEAT_KEY_PREFIX = `${KEY_PREFIX}heartbeat:`;

function parseRecord<Value>(json: string | null, isValid: Validator<Value>): Value | null {
	if (json === null) return null;
	try {
		const value: unknown = JSON.parse(json);
		return isValid(value) ? value : null;
	} catch {
		return null;
	}
}

export function createKeyValueRepository(storage: KeyValueStorage): Repository {
	return {
		async loadSettings() {
			const json = await storage.getItem(SETTINGS_KEY);
			const stored = parseRecord(json, isRecord);
			// The next save replaces this key, so unreadable text is copied first.
			if (json !== null && stored === null) await storage.setItem(INVALID_SETTINGS_KEY, json);
			return parseSettings(stored ?? {});
		},
		saveSettings: (settings) => storage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
		async loadEntitlement() {
			return (
				parseRecord(await storage.getItem(ENTITLEMENT_KEY), isEntitlement) ??
				FREE_ENTITLEMENT
			);
		},
		async loadNights() {
			const keys = await storage.getAllKeys();
			const entries = await storage.multiGet(
				keys.filter((key) => key.startsWith(NIGHT_KEY_PREFIX))
			);
			return entries.flatMap(([, json]) => parseRecord(json, isNight) ?? []);
		},
		async saveNight(night) {
			await storage.setItem(NIGHT_KEY_PREFIX + night.id, JSON.stringify(night));
			if (night.status !== 'active')
				await storage.removeItem(HEARTBEAT_KEY_PREFIX + night.id);
		},
		async loadHeartbeat(nightId) {
			return parseRecord(await storage.getItem(HEARTBEAT_KEY_PREFIX + nightId), isTimestamp);
		},
		saveHeartbeat: (nightId, timestamp) =>
			storage.setItem(HEARTBEAT_KEY_PREFIX + nightId, JSON.stringify(timestamp)),
	};
}
