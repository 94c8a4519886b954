import type { LogFilter } from '@/domain/logEntry';

import type { SqlExecutor } from './connection';
import { buildSearchConditions, type SqlCondition } from './logSearch';

/** Evaluates to `TimeSlot.weekday`. `%w` counts from Sunday. */
export const WEEKDAY_SQL = "(strftime('%w', logs.occurredAt) + 6) % 7";
/** Evaluates to `TimeSlot.hour`. */
export const HOUR_SQL = 'CAST(substr(logs.occurredAt, 12, 2) AS INTEGER)';

/** Returns `FROM logs WHERE …` for the logs that match `filter`. More conditions may follow. */
export async function buildLogSelection(
  executor: SqlExecutor,
  { classId, studentId, range, polarity, slot, search = '' }: LogFilter,
): Promise<SqlCondition> {
  const conditions = [
    classId && {
      sql: 'logs.studentId IN (SELECT id FROM students WHERE classId = ?)',
      parameters: [classId],
    },
    studentId && { sql: 'logs.studentId = ?', parameters: [studentId] },
    range && {
      sql: 'logs.occurredAt >= ? AND logs.occurredAt < ?',
      parameters: [range.start, range.end],
    },
    polarity && { sql: 'logs.polarity = ?', parameters: [polarity] },
    slot && {
      sql: `${HOUR_SQL} = ? AND ${WEEKDAY_SQL} = ?`,
      parameters: [slot.hour, slot.weekday],
    },
    ...(await buildSearchConditions(executor, search)),
  ].filter((condition) => !!condition);
  // To avoid a sort, the planner would scan the logs of every class in time order.
  const indexName = classId || studentId ? 'logsByStudent' : 'logsByTime';
  return {
    sql: `FROM logs INDEXED BY ${indexName}
      WHERE ${['TRUE', ...conditions.map(({ sql }) => sql)].join(' AND ')}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
