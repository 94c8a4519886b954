import type { BehaviourLog } from '@/domain/behaviourLog';
import { groupLogEntries, type LogEntry, type LogFilter, type NamedLog } from '@/domain/logEntry';
import { sortStudents } from '@/domain/student';
import type { WallClock } from '@/domain/wallClock';

import type { SqlExecutor } from './connection';
import { buildLogSelection } from './logFilter';
import { selectRows } from './rows';
import { getSettings } from './settings';

const DEFAULT_PAGE_SIZE = 40;

const SELECT_NAMED_LOGS_SQL = `
  SELECT logs.*, students.firstName, students.lastName, classes.name AS className,
    behaviourTypes.name AS behaviourName,
    (SELECT count(*) FROM logs AS batch WHERE batch.batchId = logs.batchId) AS batchSize
  FROM logs
  JOIN students ON students.id = logs.studentId
  JOIN classes ON classes.id = students.classId
  JOIN behaviourTypes ON behaviourTypes.id = logs.behaviourTypeId`;

export interface LogPage {
  entries: LogEntry[];
  /** The `cursor` of the next page, or null on the last page. */
  nextCursor: WallClock | null;
}

/**
 * Returns the entries of the latest `pageSize` distinct times before `cursor`, newest first. A page
 * holds every log of each of its times, so no boundary falls inside a tie or inside an entry.
 */
export async function getLogPage(
  executor: SqlExecutor,
  filter: LogFilter,
  cursor: WallClock | null = null,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<LogPage> {
  const selection = await buildLogSelection(executor, filter);
  const timeRows = await executor.selectAll<{ occurredAt: WallClock }>(
    `SELECT DISTINCT occurredAt ${selection.sql} ${cursor ? 'AND occurredAt < ?' : ''}
     ORDER BY occurredAt DESC LIMIT ${pageSize + 1}`,
    [...selection.parameters, ...(cursor ? [cursor] : [])],
  );
  const times = timeRows.slice(0, pageSize).map(({ occurredAt }) => occurredAt);
  const logs = await executor.selectAll<NamedLog>(
    `${SELECT_NAMED_LOGS_SQL}
     WHERE logs.rowid IN (
       SELECT rowid ${selection.sql} AND occurredAt IN (SELECT value FROM json_each(?)))
     ORDER BY logs.occurredAt DESC, logs.createdAt DESC, logs.rowid DESC`,
    [...selection.parameters, JSON.stringify(times)],
  );
  const { studentSort } = await getSettings(executor);
  return {
    entries: groupLogEntries(logs).map((entry) => ({
      ...entry,
      logs: sortStudents(entry.logs, studentSort) as LogEntry['logs'],
    })),
    nextCursor: timeRows.length > pageSize ? (times.at(-1) ?? null) : null,
  };
}

export async function listLatestEntries(
  executor: SqlExecutor,
  filter: LogFilter,
  entryCount: number,
): Promise<LogEntry[]> {
  const { entries } = await getLogPage(executor, filter, null, entryCount);
  return entries.slice(0, entryCount);
}

export interface LogWithBatch {
  log: NamedLog;
  /** The logs that share the `batchId` of `log`, itself included. Empty without a batch. */
  batchLogs: BehaviourLog[];
}

/** Returns null if the log is deleted. */
export async function findLogWithBatch(
  executor: SqlExecutor,
  logId: string,
): Promise<LogWithBatch | null> {
  const [log] = await executor.selectAll<NamedLog>(`${SELECT_NAMED_LOGS_SQL} WHERE logs.id = ?`, [
    logId,
  ]);
  if (!log) return null;
  return { log, batchLogs: await selectRows(executor, 'logs', 'WHERE batchId = ?', [log.batchId]) };
}
