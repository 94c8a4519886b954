import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { BillingDependencies } from '@/billing/entitlement';
import type { Plan } from '@/billing/types';
import { useDatabase } from '@/contexts/database';
import { useServices } from '@/contexts/services';
import { getCachedEntitlement } from '@/database/entitlement';
import { getPlusStatus, type PlusStatus } from '@/domain/entitlement';

import { refreshQueries } from './queryClient';
import type { Mutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function usePlusStatus(): UseQueryResult<PlusStatus> {
  const { clock } = useServices();
  return useDatabaseQuery({
    key: ['entitlement'],
    reads: ['entitlement'],
    load: async (executor) => getPlusStatus(await getCachedEntitlement(executor), clock.getNow()),
  });
}

/** `EntitlementRefresher` keeps the query loaded, so a screen's first render has the answer. */
export function useIsPlus(): boolean {
  return usePlusStatus().data?.state === 'active';
}

/** Prices can change, so they are fetched again each time that the hook mounts. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });
}

/** Runs an operation of `billing/entitlement.ts`. It settles after the screens have the result. */
export function useBillingMutation<Result, Input = void>(
  operation: (dependencies: BillingDependencies, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const { billing, clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => operation({ billing, database, clock }, input),
    onSettled: () => refreshQueries(queryClient, ['entitlement']),
  });
}
