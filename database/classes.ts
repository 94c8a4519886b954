import type { ClassInput, SchoolClass } from '@/domain/schoolClass';

import { selectOne, type SqlExecutor } from './connection';
import type { RecordSource } from './recordSource';
import { findRow, insertRows, selectRows, updateRows } from './rows';
import { nameCollator } from '@/domain/text';

export function findClass(executor: SqlExecutor, classId: string): Promise<SchoolClass | null> {
  return findRow(executor, 'classes', classId);
}

/** Orders by latest school year, then by name. */
export function compareClasses(left: SchoolClass, right: SchoolClass): number {
  return (
    nameCollator.compare(right.schoolYear, left.schoolYear) ||
    nameCollator.compare(left.name, right.name)
  );
}

/** Returns every class, archived ones included. */
export async function listClasses(executor: SqlExecutor): Promise<SchoolClass[]> {
  return (await selectRows(executor, 'classes')).sort(compareClasses);
}

export async function createClass(
  executor: SqlExecutor,
  source: RecordSource,
  input: ClassInput,
): Promise<SchoolClass> {
  const createdAt = source.clock.getNow().toISOString();
  const schoolClass = { ...input, id: source.createId(), createdAt, archived: false };
  await insertRows(executor, 'classes', [schoolClass]);
  return schoolClass;
}

export type ClassChanges = Partial<ClassInput & Pick<SchoolClass, 'archived'>>;

export function updateClass(
  executor: SqlExecutor,
  classId: string,
  changes: ClassChanges,
): Promise<void> {
  return updateRows(executor, 'classes', changes, 'id = ?', [classId]);
}

/** Cascades to the class's students and their logs. */
export async function deleteClass(executor: SqlExecutor, classId: string): Promise<void> {
  await executor.execute('DELETE FROM classes WHERE id = ?', [classId]);
}

export interface ClassContents {
  studentCount: number;
  logCount: number;
}

/** Counts what `deleteClass` removes, students who have left included. */
export function countClassContents(executor: SqlExecutor, classId: string): Promise<ClassContents> {
  return selectOne(
    executor,
    `SELECT count(DISTINCT students.id) AS studentCount, count(logs.studentId) AS logCount
     FROM students LEFT JOIN logs ON logs.studentId = students.id
     WHERE students.classId = ?`,
    [classId],
  );
}
