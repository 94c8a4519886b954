import type { Billing } from './types';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Store billing is unavailable in this build'));
}

/** The production `Billing` until a store implementation exists. It never grants Plus. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  redeemCode: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
