import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/database';
import {
  findLogWithBatch,
  getLogPage,
  listLatestEntries,
  type LogPage,
  type LogWithBatch,
} from '@/database/logEntries';
import type { LogEntry, LogFilter } from '@/domain/logEntry';
import type { WallClock } from '@/domain/wallClock';

import type { Resource } from './queryClient';
import { useDatabaseQuery } from './useDatabaseQuery';

const NAMED_LOG_TABLES: Resource[] = ['logs', 'students', 'classes', 'behaviourTypes'];
/** The students of an entry follow the sort order in the settings. */
const ENTRY_TABLES: Resource[] = [...NAMED_LOG_TABLES, 'settings'];

function flattenPages({ pages }: InfiniteData<LogPage>): LogEntry[] {
  return pages.flatMap(({ entries }) => entries);
}

export function useLogEntries(filter: LogFilter): UseInfiniteQueryResult<LogEntry[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['logEntries', filter],
    queryFn: ({ pageParam }) => getLogPage(database, filter, pageParam),
    initialPageParam: null as WallClock | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    meta: { reads: ENTRY_TABLES },
    placeholderData: keepPreviousData,
  });
}

export function useLatestEntries(
  filter: LogFilter,
  entryCount: number,
): UseQueryResult<LogEntry[]> {
  return useDatabaseQuery({
    key: ['latestEntries', filter, entryCount],
    reads: ENTRY_TABLES,
    load: (executor) => listLatestEntries(executor, filter, entryCount),
    keepsPreviousData: true,
  });
}

export function useLogWithBatch(logId: string): UseQueryResult<LogWithBatch | null> {
  return useDatabaseQuery({
    key: ['logWithBatch', logId],
    reads: NAMED_LOG_TABLES,
    load: (executor) => findLogWithBatch(executor, logId),
  });
}
