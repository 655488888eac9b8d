import type { Entitlement } from '../../domain/entitlement';
import type { Night } from '../../domain/night';
import type { Settings } from '../../domain/settings';
import type { Timestamp } from '../../domain/time';

/** Every method rejects when storage fails. An absent or invalid record is not a failure. */
export interface Repository {
	loadSettings(): Promise<Settings>;
	saveSettings(settings: Settings): Promise<void>;
	loadEntitlement(): Promise<Entitlement>;
	/** In no particular order. An invalid record is skipped and left as it is. */
	loadNights(): Promise<Night[]>;
	/** Also removes the heartbeat of a Night that is no longer active. */
	saveNight(night: Night): Promise<void>;
	loadHeartbeat(nightId: string): Promise<Timestamp | null>;
	saveHeartbeat(nightId: string, timestamp: Timestamp): Promise<void>;
}
