import { getBehaviourLibrary } from '@/database/behaviours';
import { createClass } from '@/database/classes';
import type { SqlExecutor } from '@/database/connection';
import type { RecordSource } from '@/database/recordSource';
import { insertRows } from '@/database/rows';
import { createStudents } from '@/database/students';
import { formatSchoolYear } from '@/domain/dateRange';
import type { SchoolClass } from '@/domain/schoolClass';
import type { StudentInput } from '@/domain/student';
import { toWallClock, type CalendarDate } from '@/domain/wallClock';

import { generateLogs } from './generateLogs';
import { createRandom } from './random';

export interface SampleClass {
  classId: string;
  studentIds: string[];
}

export async function insertSampleClass(
  executor: SqlExecutor,
  source: RecordSource,
  fields: Pick<SchoolClass, 'name' | 'grade'> & { schoolYear?: string },
  studentInputs: StudentInput[],
): Promise<SampleClass> {
  const schoolYear = formatSchoolYear(source.clock.getNow(), 8);
  const { id: classId } = await createClass(executor, source, { schoolYear, ...fields });
  const students = await createStudents(executor, source, classId, studentInputs);
  return { classId, studentIds: students.map(({ id }) => id) };
}

interface SampleLogOptions {
  studentIdsByClass: string[][];
  days: CalendarDate[];
  logsPerDay: number;
  seed: number;
}

/** Inserts generated logs for `days`, leaving out those that are later than the clock. */
export async function insertSampleLogs(
  executor: SqlExecutor,
  { clock, createId }: RecordSource,
  { days, seed, ...options }: SampleLogOptions,
): Promise<void> {
  const behaviours = (await getBehaviourLibrary(executor)).flatMap(
    (category) => category.behaviours,
  );
  const random = createRandom(seed);
  const now = toWallClock(clock.getNow());
  const logs = days
    .flatMap((day) => generateLogs(day, { ...options, behaviours, random, createId }))
    .filter(({ occurredAt }) => occurredAt <= now);
  await insertRows(executor, 'logs', logs);
}
