export interface StoreEntitlement {
  plus: boolean;
  source: 'subscription' | 'licence' | null;
  expiresAt: string | null;
}
