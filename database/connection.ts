import { createTaskQueue } from '@/domain/taskQueue';
import type { SqlConnection, SqlValue } from '@/services/types';

/** Runs SQL, either through the database's queue or inside a transaction. */
export interface SqlExecutor {
  /** Resolves to the number of changed rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<number>;
  executeScript(sql: string): Promise<void>;
  selectAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** `task` must use `transaction`: a call on the database itself would deadlock the queue. */
  runInTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Serialises all access to `connection`, so that no statement joins another's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createTaskQueue();
  const direct: SqlExecutor = {
    execute: async (sql, parameters = []) => (await connection.runAsync(sql, parameters)).changes,
    executeScript: (sql) => connection.execAsync(sql),
    selectAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };

  return {
    execute: (sql, parameters) => enqueue(() => direct.execute(sql, parameters)),
    executeScript: (sql) => enqueue(() => direct.executeScript(sql)),
    selectAll: (sql, parameters) => enqueue(() => direct.selectAll(sql, parameters)),
    runInTransaction: (task) =>
      enqueue(async () => {
        await connection.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await task(direct);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // SQLITE_FULL can roll back by itself; a second ROLLBACK would throw and hide `error`.
          if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
          throw error;
        }
      }),
    close: () => enqueue(() => connection.closeAsync()),
  };
}

/** Returns the row of a query that always has one, such as an aggregate without GROUP BY. */
export async function selectOne<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await executor.selectAll<Row>(sql, parameters);
  if (row === undefined) throw new Error(`Expected one row, received none: ${sql}`);
  return row;
}
