import { resolveDateRange } from '@/domain/dateRange';
import type { PolarityCounts } from '@/domain/polarity';
import type { SchoolClass } from '@/domain/schoolClass';
import type { Student } from '@/domain/student';

import { compareClasses, findClass } from './classes';
import { selectOne, type SqlExecutor } from './connection';
import { POLARITY_COUNTS_SQL } from './logs';
import { selectRows } from './rows';
import { getSettings } from './settings';
import { listStudents } from './students';

export type ClassOverview = SchoolClass & PolarityCounts & { studentCount: number };

export interface HomeOverview {
  classes: ClassOverview[];
  archivedClassCount: number;
}

export type BoardStudent = Student & PolarityCounts;

export interface ClassBoard {
  schoolClass: SchoolClass;
  students: BoardStudent[];
  formerStudents: Student[];
}

const JOIN_TODAY_LOGS_SQL = `
  LEFT JOIN logs ON logs.studentId = students.id AND logs.occurredAt >= ? AND logs.occurredAt < ?`;

async function getTodayBounds(executor: SqlExecutor, now: Date): Promise<string[]> {
  const { start, end } = resolveDateRange('today', now, await getSettings(executor));
  return [start, end];
}

function mergeById<Row extends { id: string }, Counts extends { id: string }>(
  rows: Row[],
  countRows: Counts[],
): (Row & Counts)[] {
  const countsById = new Map(countRows.map((counts) => [counts.id, counts]));
  return rows.flatMap((row) => {
    const counts = countsById.get(row.id);
    return counts ? [{ ...row, ...counts }] : [];
  });
}

/** Returns the active classes with their student count and today's log counts. */
export async function getHomeOverview(executor: SqlExecutor, now: Date): Promise<HomeOverview> {
  const classes = await selectRows(executor, 'classes', 'WHERE NOT archived');
  const countRows = await executor.selectAll<PolarityCounts & { id: string; studentCount: number }>(
    `SELECT classes.id, ${POLARITY_COUNTS_SQL},
       count(DISTINCT students.id) FILTER (WHERE NOT students.archived) AS studentCount
     FROM classes LEFT JOIN students ON students.classId = classes.id ${JOIN_TODAY_LOGS_SQL}
     WHERE NOT classes.archived
     GROUP BY classes.id`,
    await getTodayBounds(executor, now),
  );
  const { archivedClassCount } = await selectOne<{ archivedClassCount: number }>(
    executor,
    'SELECT count(*) AS archivedClassCount FROM classes WHERE archived',
  );
  return { classes: mergeById(classes.sort(compareClasses), countRows), archivedClassCount };
}

/** Returns a class and its current students with today's log counts, or null if it is deleted. */
export async function findClassBoard(
  executor: SqlExecutor,
  classId: string,
  now: Date,
): Promise<ClassBoard | null> {
  const schoolClass = await findClass(executor, classId);
  if (!schoolClass) return null;
  const students = await listStudents(executor, classId);
  const countRows = await executor.selectAll<PolarityCounts & { id: string }>(
    `SELECT students.id, ${POLARITY_COUNTS_SQL}
     FROM students ${JOIN_TODAY_LOGS_SQL}
     WHERE students.classId = ? AND NOT students.archived
     GROUP BY students.id`,
    [...(await getTodayBounds(executor, now)), classId],
  );
  return {
    schoolClass,
    students: mergeById(students, countRows),
    formerStudents: students.filter(({ archived }) => archived),
  };
}
