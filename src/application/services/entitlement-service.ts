import { FREE_ENTITLEMENT, resolveTier, type Entitlement } from '../../domain/entitlement';
import type { Billing } from '../ports/billing';
import type { Clock } from '../ports/clock';
import type { AppStore } from '../state/app-state';

export class EntitlementService {
	private entitlement = FREE_ENTITLEMENT;

	constructor(
		private readonly store: AppStore,
		private readonly billing: Billing,
		private readonly clock: Clock
	) {
		billing.subscribe((entitlement) => this.setEntitlement(entitlement));
	}

	/** An unreadable cache keeps the entitlement already known, and never blocks the launch. */
	async loadEntitlement(): Promise<void> {
		this.setEntitlement(await this.billing.currentEntitlement().catch(() => this.entitlement));
	}

	/** An entitlement expires without an event, so callers refresh the tier before using it. */
	refreshTier(): void {
		this.store.update({ tier: resolveTier(this.entitlement, this.clock.getTime().timestamp) });
	}

	private setEntitlement(entitlement: Entitlement): void {
		this.entitlement = entitlement;
		this.refreshTier();
	}
}
