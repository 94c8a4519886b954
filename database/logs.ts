import type { BehaviourType } from '@/domain/behaviour';
import type { BehaviourLog } from '@/domain/behaviourLog';
import { getEditedOccurredAt, type LogEdit } from '@/domain/logEdit';
import { toWallClock, type WallClock } from '@/domain/wallClock';

import type { SqlExecutor } from './connection';
import type { RecordSource } from './recordSource';
import { insertRows, selectRows, updateRows } from './rows';

/** Select-list items that aggregate joined `logs` rows into `PolarityCounts`. */
export const POLARITY_COUNTS_SQL = `
  count(*) FILTER (WHERE logs.polarity = 'positive') AS positive,
  count(*) FILTER (WHERE logs.polarity = 'negative') AS negative`;

const MATCHES_IDS_SQL = 'id IN (SELECT value FROM json_each(?))';

export interface LogInput {
  studentIds: string[];
  /** True gives the logs one shared `batchId`. */
  isWholeClass: boolean;
  behaviour: Pick<BehaviourType, 'id' | 'polarity'>;
  /** Null means the current time. */
  occurredAt: WallClock | null;
  note: string | null;
}

export async function createLogs(
  transaction: SqlExecutor,
  source: RecordSource,
  input: LogInput,
): Promise<BehaviourLog[]> {
  const now = source.clock.getNow();
  const commonFields = {
    behaviourTypeId: input.behaviour.id,
    polarity: input.behaviour.polarity,
    occurredAt: input.occurredAt ?? toWallClock(now),
    note: input.note,
    batchId: input.isWholeClass ? source.createId() : null,
    createdAt: now.toISOString(),
    editedAt: null,
  };
  const logs = input.studentIds.map((studentId) => ({
    id: source.createId(),
    studentId,
    ...commonFields,
  }));
  await insertRows(transaction, 'logs', logs);
  return logs;
}

export type LogChanges = Partial<
  Pick<BehaviourLog, 'behaviourTypeId' | 'polarity' | 'occurredAt' | 'note'>
>;

/** Writes only the fields in `changes`, and sets `editedAt`. */
export function updateLogs(
  executor: SqlExecutor,
  source: RecordSource,
  logIds: string[],
  changes: LogChanges,
): Promise<void> {
  const editedAt = source.clock.getNow().toISOString();
  return updateRows(executor, 'logs', { ...changes, editedAt }, MATCHES_IDS_SQL, [
    JSON.stringify(logIds),
  ]);
}

/** Applies `edit` to each log. Logs that differ in a field outside `edit` keep their own values. */
export async function editLogs(
  transaction: SqlExecutor,
  source: RecordSource,
  logIds: string[],
  edit: LogEdit,
): Promise<void> {
  const logs = await selectRows(transaction, 'logs', `WHERE ${MATCHES_IDS_SQL}`, [
    JSON.stringify(logIds),
  ]);
  for (const log of logs) {
    await updateLogs(transaction, source, [log.id], {
      behaviourTypeId: edit.behaviour?.id,
      polarity: edit.behaviour?.polarity,
      occurredAt: getEditedOccurredAt(log.occurredAt, edit),
      note: edit.note,
    });
  }
}

export async function deleteLogs(executor: SqlExecutor, logIds: string[]): Promise<void> {
  await executor.execute(`DELETE FROM logs WHERE ${MATCHES_IDS_SQL}`, [JSON.stringify(logIds)]);
}
