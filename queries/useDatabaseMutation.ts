import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useDatabase } from '@/contexts/database';
import type { SqlExecutor } from '@/database/connection';

import { refreshQueries, type Resource } from './queryClient';

export type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/** Runs `write` in one transaction, then refreshes the queries that read one of `writes`. */
export function useDatabaseMutation<Input, Result>(
  writes: Resource[],
  write: (transaction: SqlExecutor, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => database.runInTransaction((transaction) => write(transaction, input)),
    onSuccess: () => {
      void refreshQueries(queryClient, writes);
    },
  });
}
