import type { BehaviourLog } from '@/domain/behaviourLog';
import type { DateRange } from '@/domain/dateRange';
import type { SchoolClass } from '@/domain/schoolClass';
import type { StudentName } from '@/domain/student';
import type { SqlValue } from '@/services/types';

import { selectOne, type SqlExecutor } from './connection';

/** A log with the names that an export prints. */
export interface ReportLog
  extends
    StudentName,
    Pick<SchoolClass, 'grade' | 'schoolYear'>,
    Pick<
      BehaviourLog,
      'studentId' | 'behaviourTypeId' | 'polarity' | 'occurredAt' | 'note' | 'batchId'
    > {
  rowId: number;
  className: string;
  behaviourName: string;
  categoryName: string;
}

export interface ReportLogFilter {
  studentIds: string[];
  range: DateRange;
}

const PAGE_SIZE = 2000;

const MATCHES_FILTER_SQL = `
  logs.studentId IN (SELECT value FROM json_each(?))
  AND logs.occurredAt >= ? AND logs.occurredAt < ?`;

function getFilterParameters({ studentIds, range }: ReportLogFilter): SqlValue[] {
  return [JSON.stringify(studentIds), range.start, range.end];
}

/** Returns rows oldest first. CROSS JOIN makes SQLite start from an index of `logs`. */
function selectReportLogs(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
  limit = -1,
): Promise<ReportLog[]> {
  return executor.selectAll(
    `SELECT logs.rowid AS rowId, logs.studentId, logs.behaviourTypeId, logs.polarity,
       logs.occurredAt, logs.note, logs.batchId, students.firstName, students.lastName,
       classes.name AS className, classes.grade, classes.schoolYear,
       behaviourTypes.name AS behaviourName, categories.name AS categoryName
     FROM logs
     CROSS JOIN students ON students.id = logs.studentId
     CROSS JOIN classes ON classes.id = students.classId
     CROSS JOIN behaviourTypes ON behaviourTypes.id = logs.behaviourTypeId
     CROSS JOIN categories ON categories.id = behaviourTypes.categoryId
     WHERE ${condition}
     ORDER BY logs.occurredAt, logs.rowid LIMIT ?`,
    [...parameters, limit],
  );
}

/** Returns the logs that match `filter`, oldest first. */
export function listReportLogs(
  executor: SqlExecutor,
  filter: ReportLogFilter,
): Promise<ReportLog[]> {
  return selectReportLogs(executor, MATCHES_FILTER_SQL, getFilterParameters(filter));
}

export async function countReportLogs(
  executor: SqlExecutor,
  filter: ReportLogFilter,
): Promise<number> {
  const { logCount } = await selectOne<{ logCount: number }>(
    executor,
    `SELECT count(*) AS logCount FROM logs WHERE ${MATCHES_FILTER_SQL}`,
    getFilterParameters(filter),
  );
  return logCount;
}

/** Returns the page of all logs that follows `previous`, or the first page. Empty at the end. */
export function listAllLogsPage(
  executor: SqlExecutor,
  previous: ReportLog | undefined,
): Promise<ReportLog[]> {
  const cursor = [previous?.occurredAt ?? '', previous?.rowId ?? 0];
  return selectReportLogs(executor, '(logs.occurredAt, logs.rowid) > (?, ?)', cursor, PAGE_SIZE);
}
