import type { UseQueryResult } from '@tanstack/react-query';

import { findLoggedDays } from '@/database/summaries';
import type { DaySpan } from '@/domain/dateRange';
import type { LogScope } from '@/domain/summary';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Wraps the span in an object, because null data would mean a deleted record. */
export function useLoggedDays(scope: LogScope): UseQueryResult<{ span: DaySpan | null }> {
  return useDatabaseQuery({
    key: ['loggedDays', scope],
    reads: ['students', 'logs'],
    load: async (executor) => ({ span: await findLoggedDays(executor, scope) }),
  });
}
