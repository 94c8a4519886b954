import type { StoreEntitlement } from '@/domain/entitlement';

export type PlanId = 'monthly' | 'annual';

export interface Plan {
  id: PlanId;
  /** Formatted by the store in the user's currency. */
  localizedPrice: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'cancelled' };

export type RedeemResult =
  { status: 'accepted'; entitlement: StoreEntitlement } | { status: 'rejected' };

/** Every method rejects when the store gives no answer. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  redeemCode(code: string): Promise<RedeemResult>;
  getEntitlement(): Promise<StoreEntitlement>;
}
