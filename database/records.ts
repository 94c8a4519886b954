import type { BackupDocument, RecordCounts } from '@/domain/backupFile';
import type { InstantInterval } from '@/domain/backupSchedule';

import { selectOne, type SqlExecutor } from './connection';
import { insertRows } from './rows';
import { RECORD_TABLES } from './tables';

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

async function hasRows(
  executor: SqlExecutor,
  query: string,
  parameters: string[] = [],
): Promise<boolean> {
  return (await executor.selectAll(`${query} LIMIT 1`, parameters)).length > 0;
}

export function hasClasses(executor: SqlExecutor): Promise<boolean> {
  return hasRows(executor, 'SELECT 1 FROM classes');
}

export function hasLogs(executor: SqlExecutor): Promise<boolean> {
  return hasRows(executor, 'SELECT 1 FROM logs');
}

/** True if the teacher has entered a class, a library change or a school detail. */
export function hasUserData(executor: SqlExecutor): Promise<boolean> {
  return hasRows(
    executor,
    `SELECT 1 FROM classes
     UNION ALL SELECT 1 FROM categories WHERE modified OR isCustom
     UNION ALL SELECT 1 FROM behaviourTypes WHERE modified OR templateKey IS NULL
     UNION ALL SELECT 1 FROM settings
       WHERE schoolName <> '' OR coalesce(logoPath, termStart, termEnd) IS NOT NULL`,
  );
}

/** Rows are in creation order, so this reads only the logs after `until` and the one before them. */
export function hasLogCreatedIn(
  executor: SqlExecutor,
  { after, until }: InstantInterval,
): Promise<boolean> {
  const query = `
    SELECT 1 FROM (SELECT createdAt FROM logs WHERE createdAt <= ? ORDER BY rowid DESC LIMIT 1)
    WHERE createdAt > ?`;
  return hasRows(executor, query, [until, after]);
}

/** Includes archived classes and students. */
export function countRecords(executor: SqlExecutor): Promise<RecordCounts> {
  return selectOne(
    executor,
    `SELECT (SELECT count(*) FROM classes) AS classCount,
       (SELECT count(*) FROM students) AS studentCount,
       (SELECT count(*) FROM logs) AS logCount`,
  );
}

/** Replaces every row of the record tables with those of `document`, in the document's order. */
export async function replaceRecords(
  transaction: SqlExecutor,
  document: BackupDocument,
  onProgress?: ProgressListener,
): Promise<void> {
  // Building an index once is faster than updating it for each row. A rollback undoes the drop.
  const indexes = await transaction.selectAll<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'logs' AND sql NOT NULL",
  );
  for (const { name } of indexes) await transaction.execute(`DROP INDEX ${name}`);
  for (const table of [...RECORD_TABLES].reverse()) {
    await transaction.execute(`DELETE FROM ${table}`);
  }
  const totalCount = RECORD_TABLES.reduce((sum, table) => sum + document[table].length, 0);
  let insertedCount = 0;
  for (const table of RECORD_TABLES) {
    await insertRows(transaction, table, document[table], (rowCount) => {
      insertedCount += rowCount;
      onProgress?.(insertedCount / totalCount);
    });
  }
  for (const { sql } of indexes) await transaction.execute(sql);
}
