import type { DateRange, DaySpan } from '@/domain/dateRange';
import type { PolarityCounts } from '@/domain/polarity';
import {
  buildSummary,
  groupRows,
  type CountRow,
  type LogScope,
  type StudentTotals,
  type Summary,
} from '@/domain/summary';
import type { CalendarDate } from '@/domain/wallClock';

import { getBehaviourLibrary } from './behaviours';
import type { SqlExecutor } from './connection';
import { POLARITY_COUNTS_SQL } from './logs';
import { listStudents } from './students';

/** Parameters ?1 and ?2 are those of `getScopeParameters`. */
const STUDENT_IN_SCOPE_SQL = 'students.classId = ?1 AND (?2 IS NULL OR students.id = ?2)';

/**
 * Parameters ?3 and ?4 are the bounds of the range. CROSS JOIN fixes the join order, so that the
 * cost follows the logs of the scope rather than those of every class.
 */
const FROM_LOGS_IN_RANGE_SQL = `
  FROM students CROSS JOIN logs ON logs.studentId = students.id
  WHERE ${STUDENT_IN_SCOPE_SQL} AND logs.occurredAt >= ?3 AND logs.occurredAt < ?4`;

function getScopeParameters({ classId, studentId }: LogScope): (string | null)[] {
  return [classId, studentId ?? null];
}

/** Returns one row per behaviour, polarity and week, and per value of each of `extraColumns`. */
function selectCountRows<Column extends 'studentId' = never>(
  executor: SqlExecutor,
  scope: LogScope,
  range: DateRange,
  extraColumns: Column[] = [],
): Promise<(CountRow & Record<Column, string>)[]> {
  const columns = [...extraColumns, 'behaviourTypeId', 'polarity'].join(', ');
  return executor.selectAll(
    `SELECT ${columns}, date(occurredAt, '-6 days', 'weekday 1') AS weekStart,
       count(*) AS logCount, count(batchId) AS wholeClassLogCount
     ${FROM_LOGS_IN_RANGE_SQL}
     GROUP BY ${columns}, weekStart`,
    [...getScopeParameters(scope), range.start, range.end],
  );
}

export async function getSummary(
  executor: SqlExecutor,
  scope: LogScope,
  range: DateRange,
  today: CalendarDate,
): Promise<Summary> {
  const rows = await selectCountRows(executor, scope, range);
  return buildSummary(rows, await getBehaviourLibrary(executor), range, today);
}

/** Maps the id of every student of the class, with logs or without, to their summary. */
export async function getSummariesByStudent(
  executor: SqlExecutor,
  classId: string,
  range: DateRange,
  today: CalendarDate,
): Promise<Map<string, Summary>> {
  const rows = await selectCountRows(executor, { classId }, range, ['studentId']);
  const rowsByStudent = groupRows(rows, 'studentId');
  const library = await getBehaviourLibrary(executor);
  const students = await listStudents(executor, classId);
  return new Map(
    students.map(({ id }) => [
      id,
      buildSummary(rowsByStudent.get(id) ?? [], library, range, today),
    ]),
  );
}

/**
 * Returns the students in the teacher's sort order. One who has left is listed only with logs in
 * `range`, so the rows add up to the totals of the class.
 */
export async function listStudentTotals(
  executor: SqlExecutor,
  classId: string,
  range: DateRange,
): Promise<StudentTotals[]> {
  const rows = await executor.selectAll<PolarityCounts & { id: string }>(
    `SELECT students.id, ${POLARITY_COUNTS_SQL} ${FROM_LOGS_IN_RANGE_SQL} GROUP BY students.id`,
    [...getScopeParameters({ classId }), range.start, range.end],
  );
  const countsById = new Map(rows.map((row) => [row.id, row]));
  return (await listStudents(executor, classId))
    .filter(({ id, archived }) => !archived || countsById.has(id))
    .map((student) => ({ ...student, positive: 0, negative: 0, ...countsById.get(student.id) }));
}

/** Returns the days of the first and the last log of `scope`, or null without logs. */
export async function findLoggedDays(
  executor: SqlExecutor,
  scope: LogScope,
): Promise<DaySpan | null> {
  const [span] = await executor.selectAll<DaySpan>(
    `SELECT date(min((SELECT min(occurredAt) FROM logs WHERE studentId = students.id))) AS firstDay,
       date(max((SELECT max(occurredAt) FROM logs WHERE studentId = students.id))) AS lastDay
     FROM students WHERE ${STUDENT_IN_SCOPE_SQL}
     HAVING firstDay IS NOT NULL`,
    getScopeParameters(scope),
  );
  return span ?? null;
}
