import { getBehaviourLibrary } from '@/database/behaviours';
import { listClasses, updateClass } from '@/database/classes';
import type { SqlExecutor } from '@/database/connection';
import { createLogs } from '@/database/logs';
import type { RecordSource } from '@/database/recordSource';
import type { Polarity } from '@/domain/polarity';
import { MAX_NAME_LENGTH } from '@/domain/text';
import { addCalendarDays, combineDateAndTime, toCalendarDate } from '@/domain/wallClock';

import { listWeekdays } from './generateLogs';
import { insertSampleClass, insertSampleLogs, type SampleClass } from './insertSampleData';
import { generateStudentInputs } from './names';

function padName(name: string): string {
  return name.padEnd(MAX_NAME_LENGTH, ' Featherstonehaugh-Cholmondeley');
}

/** Creates one class per layout extreme, without term dates. Each class is named after its case. */
export async function seedEdgeCaseSchool(
  executor: SqlExecutor,
  source: RecordSource,
): Promise<void> {
  if ((await listClasses(executor)).length > 0) return;
  const today = toCalendarDate(source.clock.getNow());
  const behaviours = (await getBehaviourLibrary(executor)).flatMap(
    (category) => category.behaviours,
  );

  function insertClass(name: string, studentCount: number): Promise<SampleClass> {
    return insertSampleClass(
      executor,
      source,
      { name, grade: 'Year 4' },
      generateStudentInputs(0, studentCount),
    );
  }

  async function insertLogs(
    { studentIds }: SampleClass,
    polarity: Polarity,
    logCount: number,
  ): Promise<void> {
    const candidates = behaviours.filter((behaviour) => behaviour.polarity === polarity);
    for (const [index, behaviour] of candidates.slice(0, logCount).entries()) {
      const occurredAt = combineDateAndTime(addCalendarDays(today, -3 * index), '08:15');
      await createLogs(executor, source, {
        studentIds: studentIds.slice(0, 1),
        isWholeClass: false,
        behaviour,
        occurredAt,
        note: null,
      });
    }
  }

  await insertClass('No students', 0);
  await insertClass('No logs', 6);
  await insertLogs(await insertClass('One log', 6), 'positive', 1);
  await insertLogs(await insertClass('Only negative', 6), 'negative', 8);
  await updateClass(executor, (await insertClass('Last year', 6)).classId, { archived: true });

  const fullYear = await insertClass('Full year', 30);
  const longNames = await insertSampleClass(
    executor,
    source,
    { name: padName('Long names'), grade: 'Reception' },
    [
      {
        firstName: padName('Alexandria'),
        lastName: padName('Montgomery'),
        note: 'Sits at the front.',
      },
      { firstName: 'W'.repeat(MAX_NAME_LENGTH), lastName: null, note: null },
      { firstName: 'ليلى', lastName: 'الحسن', note: null },
      { firstName: '<b>Bo</b>', lastName: '"A" & B', note: null },
    ],
  );
  const days = listWeekdays(addCalendarDays(today, -363), today);
  await insertSampleLogs(executor, source, {
    studentIdsByClass: [fullYear.studentIds],
    days,
    logsPerDay: 10,
    seed: 11,
  });
  await insertSampleLogs(executor, source, {
    studentIdsByClass: [longNames.studentIds],
    days: days.slice(-20),
    logsPerDay: 5,
    seed: 13,
  });
}
