import type { CachedEntitlement } from '@/domain/entitlement';

import type { SqlExecutor } from './connection';

const COLUMNS = 'plus, source, expiresAt, checkedAt, observedAt, ageMilliseconds';

type EntitlementRow = Omit<CachedEntitlement, 'plus'> & { plus: number };

/** Resolves to null until the store has answered once. */
export async function getCachedEntitlement(
  executor: SqlExecutor,
): Promise<CachedEntitlement | null> {
  const [row] = await executor.selectAll<EntitlementRow>(`SELECT ${COLUMNS} FROM entitlement`);
  return row ? { ...row, plus: row.plus === 1 } : null;
}

export async function saveCachedEntitlement(
  executor: SqlExecutor,
  { plus, source, expiresAt, checkedAt, observedAt, ageMilliseconds }: CachedEntitlement,
): Promise<void> {
  await executor.execute(`REPLACE INTO entitlement (id, ${COLUMNS}) VALUES (1, ?, ?, ?, ?, ?, ?)`, [
    Number(plus),
    source,
    expiresAt,
    checkedAt,
    observedAt,
    ageMilliseconds,
  ]);
}
