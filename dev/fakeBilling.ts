import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import type { Billing, Plan } from '../src/application/ports/billing';
import type { Clock } from '../src/application/ports/clock';
import { FREE_ENTITLEMENT, type Entitlement, type PlanId } from '../src/domain/entitlement';
import { createTimestamp } from '../src/domain/time';

const TRIAL_DAYS = 7;

const PLANS: Plan[] = [
	{ id: 'monthly', price: '$3.99', trialDays: null },
	{ id: 'yearly', price: '$24.99', trialDays: TRIAL_DAYS },
	{ id: 'lifetime', price: '$49.99', trialDays: null },
];

/** An in-memory store that grants every purchase. */
export class FakeBilling implements Billing {
	private entitlement = FREE_ENTITLEMENT;
	private readonly listeners = new Set<(entitlement: Entitlement) => void>();

	constructor(private readonly clock: Clock) {}

	async getPlans(): Promise<Plan[]> {
		return PLANS;
	}

	async purchase(planId: PlanId): Promise<Entitlement> {
		const now = this.clock.getTime().timestamp;
		const expiryDate = {
			monthly: addMonths(now.epochMs, 1),
			yearly: addDays(now.epochMs, TRIAL_DAYS),
			lifetime: null,
		}[planId];
		this.setEntitlement({
			tier: 'plus',
			plan: planId,
			expiresAt: expiryDate && createTimestamp(expiryDate),
			inTrial: planId === 'yearly',
			lastVerifiedAt: now,
		});
		return this.entitlement;
	}

	async restore(): Promise<Entitlement> {
		return this.entitlement;
	}

	async currentEntitlement(): Promise<Entitlement> {
		return this.entitlement;
	}

	subscribe(listener: (entitlement: Entitlement) => void): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	expirePlan(): void {
		this.setEntitlement({
			...FREE_ENTITLEMENT,
			lastVerifiedAt: this.clock.getTime().timestamp,
		});
	}

	private setEntitlement(entitlement: Entitlement): void {
		this.entitlement = entitlement;
		this.listeners.forEach((listener) => listener(entitlement));
	}
}
