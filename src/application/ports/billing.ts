import type { Entitlement, PlanId } from '../../domain/entitlement';

export interface Plan {
	readonly id: PlanId;
	/** Formatted by the store in the buyer's currency. */
	readonly price: string;
	/** Null when the store offers this buyer no trial. */
	readonly trialDays: number | null;
}

export type BillingFailure = 'cancelled' | 'unavailable' | 'pending';

export class BillingError extends Error {
	constructor(readonly reason: BillingFailure) {
		super(`Billing request failed: ${reason}.`);
		this.name = 'BillingError';
	}
}

/** The methods that reach the store reject with a `BillingError`. */
export interface Billing {
	getPlans(): Promise<readonly Plan[]>;
	purchase(planId: PlanId): Promise<Entitlement>;
	restore(): Promise<Entitlement>;
	/** Reads the local cache and needs no network. */
	currentEntitlement(): Promise<Entitlement>;
	/** Reports each change to the cache. Returns the function that unsubscribes. */
	subscribe(listener: (entitlement: Entitlement) => void): () => void;
}
