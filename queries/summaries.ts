import type { UseQueryResult } from '@tanstack/react-query';

import { useToday } from '@/contexts/today';
import { listUnpraisedStudents } from '@/database/praise';
import { findLoggedDays, getSummary, listStudentTotals } from '@/database/summaries';
import type { DateRange, DaySpan } from '@/domain/dateRange';
import type { Student } from '@/domain/student';
import type { LogScope, StudentTotals, Summary } from '@/domain/summary';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Wraps the span in an object, because null data would mean a deleted record. */
export function useLoggedDays(scope: LogScope): UseQueryResult<{ span: DaySpan | null }> {
  return useDatabaseQuery({
    key: ['loggedDays', scope],
    reads: ['students', 'logs'],
    load: async (executor) => ({ span: await findLoggedDays(executor, scope) }),
  });
}

export function useSummary(scope: LogScope, range: DateRange): UseQueryResult<Summary> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['summary', scope, range, today],
    reads: ['students', 'logs', 'categories', 'behaviourTypes'],
    load: (executor) => getSummary(executor, scope, range, today),
    keepsPreviousData: true,
  });
}

export function useStudentTotals(
  classId: string,
  range: DateRange,
): UseQueryResult<StudentTotals[]> {
  return useDatabaseQuery({
    key: ['studentTotals', classId, range],
    reads: ['students', 'logs', 'settings'],
    load: (executor) => listStudentTotals(executor, classId, range),
    keepsPreviousData: true,
  });
}

export function useUnpraisedStudents(classId: string): UseQueryResult<Student[]> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['unpraisedStudents', classId, today],
    reads: ['students', 'logs', 'settings'],
    load: (executor) => listUnpraisedStudents(executor, classId, today),
    keepsPreviousData: true,
  });
}
