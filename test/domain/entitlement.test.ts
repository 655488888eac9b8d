import { expect, test } from 'vitest';
import { resolveTier, type Entitlement } from '../../src/domain/entitlement';
import { createTimestampAt } from '../support/fixtures';

const MONTHLY: Entitlement = {
	tier: 'plus',
	plan: 'monthly',
	expiresAt: createTimestampAt('2027-02-01T00:00:00Z'),
	inTrial: false,
	lastVerifiedAt: createTimestampAt('2027-01-20T00:00:00Z'),
};

test('an unverified subscription lasts three days past its expiry', () => {
	expect(resolveTier(MONTHLY, createTimestampAt('2027-02-04T00:00:00Z'))).toBe('plus');
	expect(resolveTier(MONTHLY, createTimestampAt('2027-02-04T00:00:01Z'))).toBe('free');
});

test('there is no grace once the store has confirmed the expiry', () => {
	const now = createTimestampAt('2027-02-02T00:00:00Z');
	expect(resolveTier({ ...MONTHLY, lastVerifiedAt: now }, now)).toBe('free');
});

test('lifetime never expires', () => {
	const lifetime: Entitlement = { ...MONTHLY, plan: 'lifetime', expiresAt: null };
	expect(resolveTier(lifetime, createTimestampAt('2099-01-01T00:00:00Z'))).toBe('plus');
});
