import { listClasses } from '@/database/classes';
import { selectOne, type SqlExecutor } from '@/database/connection';
import type { RecordSource } from '@/database/recordSource';
import { updateSettings } from '@/database/settings';
import { listStudents } from '@/database/students';
import {
  addCalendarDays,
  getCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@/domain/wallClock';

import { listWeekdays } from './generateLogs';
import { insertSampleClass, insertSampleLogs } from './insertSampleData';
import { generateStudentInputs } from './names';

const CLASSES = [
  { name: '7B Science', grade: '7', studentCount: 28 },
  { name: '8A Science', grade: '8', studentCount: 30 },
  { name: '9C Biology', grade: '9', studentCount: 26 },
  { name: 'Form group', grade: null, studentCount: 24 },
];

const ELAPSED_TERM_DAYS = 64;
const REMAINING_TERM_DAYS = 17;

async function insertSchool(
  executor: SqlExecutor,
  source: RecordSource,
  today: CalendarDate,
): Promise<void> {
  for (const [index, { name, grade, studentCount }] of CLASSES.entries()) {
    await insertSampleClass(
      executor,
      source,
      { name, grade },
      generateStudentInputs(index, studentCount),
    );
  }
  await updateSettings(executor, {
    schoolName: 'Riverside Academy',
    termStart: addCalendarDays(today, -ELAPSED_TERM_DAYS),
    termEnd: addCalendarDays(today, REMAINING_TERM_DAYS),
    swipeHintSeen: true,
    lastExternalCopyAt: source.clock.getNow().toISOString(),
  });
}

/** Creates the school on the first launch. Each launch adds logs for the days since the last. */
export async function seedSampleSchool(executor: SqlExecutor, source: RecordSource): Promise<void> {
  const today = toCalendarDate(source.clock.getNow());
  if ((await listClasses(executor)).length === 0) await insertSchool(executor, source, today);

  const studentIdsByClass = [];
  for (const schoolClass of await listClasses(executor)) {
    const students = (await listStudents(executor, schoolClass.id)).filter(
      ({ archived }) => !archived,
    );
    if (!schoolClass.archived && students.length > 0)
      studentIdsByClass.push(students.map(({ id }) => id));
  }
  if (studentIdsByClass.length === 0) return;

  const { latest } = await selectOne<{ latest: string | null }>(
    executor,
    'SELECT max(occurredAt) AS latest FROM logs',
  );
  const firstDay = latest
    ? addCalendarDays(getCalendarDate(latest), 1)
    : addCalendarDays(today, -ELAPSED_TERM_DAYS);
  const days = listWeekdays(firstDay, today);
  await insertSampleLogs(executor, source, {
    studentIdsByClass,
    days,
    logsPerDay: 90,
    seed: Number(today.replaceAll('-', '')),
  });
}
