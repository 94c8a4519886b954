import { addMonths, subDays } from 'date-fns';

import type { Billing, Plan, PlanId } from '@/billing/types';
import type { StoreEntitlement } from '@/domain/entitlement';
import type { Clock } from '@/services/types';

/**
 * `free`, `purchased` and `lapsed` set what the account owns. `slow`, `unreachable` and `refused`
 * keep that, and change how the store answers.
 */
export const FAKE_BILLING_STATES = [
  'free',
  'purchased',
  'lapsed',
  'slow',
  'unreachable',
  'refused',
] as const;

export type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];

export const FAKE_LICENCE_CODES = ['SCHOOL-2027-DEMO', 'STAFF-ROOM-0001'];

export const SLOW_RESPONSE_MS = 3000;

const PLANS: Plan[] = [
  { id: 'monthly', localizedPrice: '£2.99' },
  { id: 'annual', localizedPrice: '£19.99' },
];

const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, annual: 12 };

const NO_ENTITLEMENT: StoreEntitlement = { plus: false, source: null, expiresAt: null };

export interface FakeBilling extends Billing {
  setState(state: FakeBillingState): void;
}

/** An in-memory store. `clock` supplies the start of each subscription or licence. */
export function createFakeBilling(
  initialState: FakeBillingState = 'free',
  clock: Clock = { getNow: () => new Date() },
): FakeBilling {
  let state = initialState;
  let entitlement = NO_ENTITLEMENT;

  function grantPlus(source: StoreEntitlement['source'], monthCount: number): StoreEntitlement {
    const expiresAt = addMonths(clock.getNow(), monthCount).toISOString();
    entitlement = { plus: true, source, expiresAt };
    return entitlement;
  }

  function setState(newState: FakeBillingState): void {
    state = newState;
    if (state === 'free') entitlement = NO_ENTITLEMENT;
    if (state === 'purchased') grantPlus('subscription', PLAN_MONTH_COUNTS.annual);
    if (state === 'lapsed') {
      const expiresAt = subDays(clock.getNow(), 1).toISOString();
      entitlement = { plus: false, source: entitlement.source ?? 'subscription', expiresAt };
    }
  }

  /** Computes the answer before the delay, so that a slow answer can be outdated on arrival. */
  async function sendAnswer<Answer>(computeAnswer: () => Answer): Promise<Answer> {
    if (state === 'unreachable') throw new TypeError('Network request failed');
    const answer = computeAnswer();
    if (state === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return answer;
  }

  setState(initialState);

  return {
    setState,
    getPlans: () => sendAnswer(() => PLANS),
    getEntitlement: () => sendAnswer(() => entitlement),
    restore: () => sendAnswer(() => entitlement),
    purchase: (planId) =>
      sendAnswer(() =>
        state === 'refused'
          ? { status: 'cancelled' }
          : {
              status: 'purchased',
              entitlement: grantPlus('subscription', PLAN_MONTH_COUNTS[planId]),
            },
      ),
    redeemCode: (code) =>
      sendAnswer(() =>
        state !== 'refused' && FAKE_LICENCE_CODES.includes(code)
          ? { status: 'accepted', entitlement: grantPlus('licence', 12) }
          : { status: 'rejected' },
      ),
  };
}
