import type { DatabaseFile } from '@/services/types';

export interface SqlFault {
  /** Affects each statement whose text contains this. */
  sqlFragment: string;
  /** `fail` rejects the statement; `hang` never settles it. */
  effect: 'fail' | 'hang';
}

export interface FaultyDatabaseFile extends DatabaseFile {
  setFault(fault: SqlFault | null): void;
  /** True while no statement is running. A hung statement does not count. */
  isIdle(): boolean;
}

/** Wraps `file` so that a developer or a test can see the loading and error states. */
export function withSqlFaults(file: DatabaseFile): FaultyDatabaseFile {
  let fault: SqlFault | null = null;
  let runningCount = 0;

  async function runStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    if (!fault || !sql.includes(fault.sqlFragment)) {
      runningCount++;
      return run().finally(() => runningCount--);
    }
    if (fault.effect === 'hang') return new Promise(() => undefined);
    throw new Error(`Injected failure for "${fault.sqlFragment}"`);
  }

  return {
    ...file,
    isIdle: () => runningCount === 0,
    setFault(newFault) {
      fault = newFault;
    },
    async openConnection() {
      const connection = await file.openConnection();
      return {
        execAsync: (sql) => runStatement(sql, () => connection.execAsync(sql)),
        runAsync: (sql, values) => runStatement(sql, () => connection.runAsync(sql, values)),
        getAllAsync: (sql, values) => runStatement(sql, () => connection.getAllAsync(sql, values)),
        isInTransactionAsync: () => connection.isInTransactionAsync(),
        closeAsync: () => connection.closeAsync(),
      };
    },
  };
}
