import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/contexts/database';
import { useServices } from '@/contexts/services';
import { replaceLogo } from '@/database/logo';
import { getSettings } from '@/database/settings';
import { readLogoBase64 } from '@/services/logoFiles';

import { refreshQueries } from './queryClient';
import type { Mutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** `uri` is a data URI, or null without a logo. */
export function useLogo(): UseQueryResult<{ uri: string | null }> {
  const { files } = useServices();
  return useDatabaseQuery({
    key: ['logo'],
    reads: ['settings'],
    async load(executor) {
      const base64 = await readLogoBase64(files, (await getSettings(executor)).logoPath);
      return { uri: base64 && `data:image/png;base64,${base64}` };
    },
  });
}

/** The input is a base64 PNG, or null to remove the logo. */
export function useReplaceLogo(): Mutation<string | null> {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (base64) => replaceLogo(database, services, base64),
    onSuccess: () => refreshQueries(queryClient, ['settings']),
  });
}
