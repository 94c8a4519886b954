import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabase } from '@/contexts/database';
import { useServices } from '@/contexts/services';
import { hasLogs } from '@/database/records';
import {
  generateReport,
  type GeneratedReport,
  type GenerationStage,
} from '@/reports/generateReport';
import { countLogsByPeriod, type Period, type PeriodLogCounts } from '@/reports/periods';
import type { ReportRequest } from '@/reports/request';

import { useDatabaseQuery } from './useDatabaseQuery';

export function usePeriodLogCounts(
  studentIds: string[],
  periods: Period[],
): UseQueryResult<PeriodLogCounts> {
  return useDatabaseQuery({
    key: ['periodLogCounts', studentIds, periods],
    reads: ['logs'],
    load: (executor) => countLogsByPeriod(executor, studentIds, periods),
    keepsPreviousData: true,
  });
}

export function useHasLogs(): UseQueryResult<boolean> {
  return useDatabaseQuery({ key: ['hasLogs'], reads: ['logs'], load: hasLogs });
}

interface ReportGeneration {
  query: UseQueryResult<GeneratedReport>;
  stage: GenerationStage;
}

/**
 * Generates the report once per mount. The query declares no tables, so that no refresh rewrites
 * the file while it is being shared.
 */
export function useReportGeneration(request: ReportRequest): ReportGeneration {
  const database = useDatabase();
  const services = useServices();
  const [generationId] = useState(() => services.createId());
  const [stage, setStage] = useState<GenerationStage>('loading');
  const query = useQuery({
    queryKey: ['report', generationId, request],
    queryFn: ({ signal }) =>
      generateReport(database, services, request, { onStage: setStage, signal }),
    gcTime: 0,
  });
  return { query, stage };
}
