import { QueryClient, type Query } from '@tanstack/react-query';

import type { TableName } from '@/database/tables';

/** What a query reads and a mutation writes. */
export type Resource = TableName | 'entitlement' | 'backupFiles';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { reads: Resource[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local and changes only through mutations, which invalidate it.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the mounted queries that read one of `resources`, and drops the unmounted ones. */
export async function refreshQueries(
  queryClient: QueryClient,
  resources: Resource[],
): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.reads.some((resource) => resources.includes(resource)) ?? false;
  // A form that mounts later must not take its initial values from outdated data.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // Invalidation alone would reuse a first fetch that started before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
