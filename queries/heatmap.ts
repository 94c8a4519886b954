import type { UseQueryResult } from '@tanstack/react-query';

import { getHeatmap } from '@/database/heatmap';
import type { Heatmap } from '@/domain/heatmap';
import type { LogFilter } from '@/domain/logEntry';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useHeatmap(filter: LogFilter): UseQueryResult<Heatmap> {
  return useDatabaseQuery({
    key: ['heatmap', filter],
    reads: ['logs', 'students'],
    load: (executor) => getHeatmap(executor, filter),
    keepsPreviousData: true,
  });
}
