import type { SchoolClass } from '@/domain/schoolClass';
import { sortStudents, type Student, type StudentInput } from '@/domain/student';

import { findClass } from './classes';
import { selectOne, type SqlExecutor } from './connection';
import type { RecordSource } from './recordSource';
import { findRow, insertRows, selectRows, updateRows } from './rows';
import { getSettings } from './settings';

export interface StudentInClass {
  student: Student;
  schoolClass: SchoolClass;
}

export async function findStudentInClass(
  executor: SqlExecutor,
  studentId: string,
): Promise<StudentInClass | null> {
  const student = await findRow(executor, 'students', studentId);
  const schoolClass = student && (await findClass(executor, student.classId));
  return student && schoolClass ? { student, schoolClass } : null;
}

/** Returns a class's students in the teacher's sort order, those who have left included. */
export async function listStudents(executor: SqlExecutor, classId: string): Promise<Student[]> {
  const { studentSort } = await getSettings(executor);
  const students = await selectRows(executor, 'students', 'WHERE classId = ? ORDER BY rowid', [
    classId,
  ]);
  return sortStudents(students, studentSort);
}

export async function createStudents(
  transaction: SqlExecutor,
  source: RecordSource,
  classId: string,
  inputs: StudentInput[],
): Promise<Student[]> {
  const createdAt = source.clock.getNow().toISOString();
  const students = inputs.map((input) => ({
    ...input,
    id: source.createId(),
    classId,
    createdAt,
    archived: false,
  }));
  await insertRows(transaction, 'students', students);
  return students;
}

export type StudentChanges = Partial<StudentInput & Pick<Student, 'archived'>>;

export function updateStudent(
  executor: SqlExecutor,
  studentId: string,
  changes: StudentChanges,
): Promise<void> {
  return updateRows(executor, 'students', changes, 'id = ?', [studentId]);
}

/** Cascades to the student's logs. */
export async function deleteStudent(executor: SqlExecutor, studentId: string): Promise<void> {
  await executor.execute('DELETE FROM students WHERE id = ?', [studentId]);
}

export async function countStudentLogs(executor: SqlExecutor, studentId: string): Promise<number> {
  const { logCount } = await selectOne<{ logCount: number }>(
    executor,
    'SELECT count(*) AS logCount FROM logs WHERE studentId = ?',
    [studentId],
  );
  return logCount;
}
