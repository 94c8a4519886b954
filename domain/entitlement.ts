import { milliseconds } from 'date-fns';

export interface StoreEntitlement {
  plus: boolean;
  source: 'subscription' | 'licence' | null;
  expiresAt: string | null;
}

/** The store's last answer. All timestamps are UTC instants. */
export interface CachedEntitlement extends StoreEntitlement {
  checkedAt: string;
  /** The clock's reading when `ageMilliseconds` was last updated. */
  observedAt: string;
  /** The time accumulated since `checkedAt`. It never decreases, even if the clock does. */
  ageMilliseconds: number;
}

const CACHE_LIFETIME_MS = milliseconds({ days: 30 });
const MAX_CLOCK_CORRECTION_MS = milliseconds({ hours: 1 });

export function createCachedEntitlement(answer: StoreEntitlement, now: Date): CachedEntitlement {
  const checkedAt = now.toISOString();
  return { ...answer, checkedAt, observedAt: checkedAt, ageMilliseconds: 0 };
}

/**
 * Adds the time since `cache.observedAt` to the age. A clock that was set back hides how much time
 * has passed, so it ends the cache's lifetime; a small correction only adds nothing.
 */
export function advanceCacheAge(cache: CachedEntitlement, now: Date): CachedEntitlement {
  const clockDeltaMs = now.getTime() - Date.parse(cache.observedAt);
  const wasSetBack = clockDeltaMs < -MAX_CLOCK_CORRECTION_MS;
  const elapsedMilliseconds = wasSetBack ? CACHE_LIFETIME_MS : Math.max(0, clockDeltaMs);
  return {
    ...cache,
    observedAt: now.toISOString(),
    ageMilliseconds: cache.ageMilliseconds + elapsedMilliseconds,
  };
}

/** The one rule for Plus. It ignores `expiresAt`, since a subscription can renew while offline. */
export function grantsPlus(cache: CachedEntitlement | null, now: Date): boolean {
  if (!cache?.plus) return false;
  return advanceCacheAge(cache, now).ageMilliseconds < CACHE_LIFETIME_MS;
}

export interface PlusStatus extends Omit<StoreEntitlement, 'plus'> {
  /** `lapsed` is the store's answer; `unverified` means that a cached Plus answer is too old. */
  state: 'free' | 'active' | 'lapsed' | 'unverified';
}

export function getPlusStatus(cache: CachedEntitlement | null, now: Date): PlusStatus {
  if (!cache) return { state: 'free', source: null, expiresAt: null };
  const { source, expiresAt } = cache;
  if (grantsPlus(cache, now)) return { state: 'active', source, expiresAt };
  if (cache.plus) return { state: 'unverified', source, expiresAt };
  return { state: source ? 'lapsed' : 'free', source, expiresAt };
}
