import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useDatabase } from '@/contexts/database';
import { usePalette } from '@/contexts/palette';
import { useServices } from '@/contexts/services';
import { useToday } from '@/contexts/today';
import { useHasLogs } from '@/queries/reports';
import { exportAllLogsCsv } from '@/reports/csv';

import { useCsvExport } from './useCsvExport';

export function ExportCsvRow(): ReactNode {
  const palette = usePalette();
  const database = useDatabase();
  const { files } = useServices();
  const today = useToday();
  const isEmpty = useHasLogs().data === false;
  const { start, isPending } = useCsvExport(() => exportAllLogsCsv(database, files, today));
  return (
    <ListRow
      icon="download-outline"
      title="Export all logs"
      subtitle={isEmpty ? 'No logs yet' : 'A CSV file for spreadsheets'}
      disabled={isEmpty || isPending}
      hasChevron={!isPending}
      trailing={isPending && <ActivityIndicator aria-hidden color={palette.primary} />}
      onPress={() => start('The file has every log from every class, with names and notes.')}
    />
  );
}
