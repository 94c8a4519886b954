import { selectOne, type Database, type SqlExecutor } from './connection';

const MAX_OPTIMISTIC_ATTEMPTS = 5;

async function countChangedRows(database: Database): Promise<number> {
  const sql = 'SELECT total_changes() AS rowCount';
  return (await selectOne<{ rowCount: number }>(database, sql)).rowCount;
}

/**
 * Resolves to the result of a call of `read` during which no row changed. `read` must be safe to
 * repeat. It runs outside a transaction, so that a write waits for one statement at most, and is
 * repeated if a write intervened. Only the last attempt blocks writes.
 */
export async function readSnapshot<Result>(
  database: Database,
  read: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 0; attempt < MAX_OPTIMISTIC_ATTEMPTS; attempt++) {
    const initialCount = await countChangedRows(database);
    const result = await read(database);
    if ((await countChangedRows(database)) === initialCount) return result;
  }
  return database.runInTransaction(read);
}
