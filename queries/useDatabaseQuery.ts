import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/database';
import type { SqlExecutor } from '@/database/connection';

import type { Resource } from './queryClient';

interface DatabaseQueryOptions<Data> {
  key: QueryKey;
  reads: Resource[];
  load(executor: SqlExecutor): Promise<Data>;
  /** Keeps the last data on screen while a new `key` loads, such as another filter or day. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Data>(options: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery<Data>({
    queryKey: options.key,
    queryFn: () => options.load(database),
    meta: { reads: options.reads },
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}
