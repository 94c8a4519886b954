import { createDateRange } from '@/domain/dateRange';
import { MAX_PRAISE_BATCH_SIZE, PRAISE_WINDOW_DAYS } from '@/domain/praise';
import type { Student } from '@/domain/student';
import { addCalendarDays, type CalendarDate } from '@/domain/wallClock';

import type { SqlExecutor } from './connection';
import { listStudents } from './students';

/** Returns the current students without recent praise, in the teacher's sort order. */
export async function listUnpraisedStudents(
  executor: SqlExecutor,
  classId: string,
  today: CalendarDate,
): Promise<Student[]> {
  const { start } = createDateRange(addCalendarDays(today, 1 - PRAISE_WINDOW_DAYS), today);
  const rows = await executor.selectAll<{ id: string }>(
    `SELECT id FROM students
     WHERE classId = ? AND NOT archived AND NOT EXISTS (
       SELECT 1 FROM logs
       WHERE logs.studentId = students.id AND logs.occurredAt >= ? AND logs.polarity = 'positive'
         AND (SELECT count(*) FROM logs AS batch WHERE batch.batchId = logs.batchId) <= ?
     )`,
    [classId, start, MAX_PRAISE_BATCH_SIZE],
  );
  const unpraisedIds = new Set(rows.map(({ id }) => id));
  return (await listStudents(executor, classId)).filter(({ id }) => unpraisedIds.has(id));
}
