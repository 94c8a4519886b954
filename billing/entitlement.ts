import type { Database, SqlExecutor } from '@/database/connection';
import { getCachedEntitlement, saveCachedEntitlement } from '@/database/entitlement';
import {
  advanceCacheAge,
  createCachedEntitlement,
  grantsPlus,
  type StoreEntitlement,
} from '@/domain/entitlement';
import type { Clock } from '@/services/types';

import type { Billing, PlanId } from './types';

export interface BillingDependencies {
  billing: Billing;
  database: Database;
  clock: Clock;
}

/** The store answered, but the answer could not be cached. */
export class EntitlementSaveError extends Error {
  constructor(cause: unknown) {
    super('Failed to write the store answer to the entitlement table', { cause });
  }
}

let lastSequenceNumber = 0;
const savedSequenceNumbers = new WeakMap<Database, number>();

/**
 * Orders the store's answers. A read is numbered when it is sent and a grant when it arrives, so
 * that no read that overlaps a purchase can overwrite it.
 */
function createSequenceNumber(): number {
  return ++lastSequenceNumber;
}

/** Replaces the cache, unless it holds an answer with a higher `sequenceNumber`. */
async function saveAnswer(
  { database, clock }: BillingDependencies,
  answer: StoreEntitlement,
  sequenceNumber: number,
): Promise<void> {
  if (sequenceNumber < (savedSequenceNumbers.get(database) ?? 0)) return;
  savedSequenceNumbers.set(database, sequenceNumber);
  try {
    await saveCachedEntitlement(database, createCachedEntitlement(answer, clock.getNow()));
  } catch (error) {
    throw new EntitlementSaveError(error);
  }
}

export async function checkIsPlus(executor: SqlExecutor, now: Date): Promise<boolean> {
  return grantsPlus(await getCachedEntitlement(executor), now);
}

/** Persists the cache's age, so that a later change of the clock cannot undo it. */
export function recordCacheAge({ database, clock }: BillingDependencies): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    const cache = await getCachedEntitlement(transaction);
    if (cache) await saveCachedEntitlement(transaction, advanceCacheAge(cache, clock.getNow()));
  });
}

/** Rejects, and leaves the cache unchanged, if the store gives no answer. */
export async function refreshEntitlement(dependencies: BillingDependencies): Promise<void> {
  const sequenceNumber = createSequenceNumber();
  await saveAnswer(dependencies, await dependencies.billing.getEntitlement(), sequenceNumber);
}

/** Resolves to whether the store granted Plus. */
export async function purchasePlan(
  dependencies: BillingDependencies,
  planId: PlanId,
): Promise<boolean> {
  const result = await dependencies.billing.purchase(planId);
  if (result.status === 'cancelled') return false;
  await saveAnswer(dependencies, result.entitlement, createSequenceNumber());
  return result.entitlement.plus;
}

/** Resolves to whether the store granted Plus. */
export async function restorePurchases(dependencies: BillingDependencies): Promise<boolean> {
  const sequenceNumber = createSequenceNumber();
  const answer = await dependencies.billing.restore();
  await saveAnswer(dependencies, answer, answer.plus ? createSequenceNumber() : sequenceNumber);
  return answer.plus;
}

/** `code` is the output of `licenceSchema`. Resolves to whether the store granted Plus. */
export async function redeemLicence(
  dependencies: BillingDependencies,
  code: string,
): Promise<boolean> {
  const result = await dependencies.billing.redeemCode(code);
  if (result.status === 'rejected') return false;
  await saveAnswer(dependencies, result.entitlement, createSequenceNumber());
  return result.entitlement.plus;
}
