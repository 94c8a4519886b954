import { useShowDialog } from '@/contexts/dialog';
import type { ExportFile } from '@/reports/exportFiles';

import { useFileDelivery } from './useFileDelivery';

interface CsvExport {
  /** Asks whether to share or save, under `message`, and then writes the file. */
  start(message: string): Promise<void>;
  isPending: boolean;
}

export function useCsvExport(writeCsv: () => Promise<ExportFile>): CsvExport {
  const showDialog = useShowDialog();
  const delivery = useFileDelivery(writeCsv);
  return {
    async start(message) {
      const method = await showDialog({
        title: 'Export as CSV',
        message,
        actions: [
          { label: 'Share', value: 'share' },
          { label: 'Save', value: 'save', variant: 'secondary' },
        ],
      });
      if (method) delivery.run(method);
    },
    isPending: delivery.isPending,
  };
}
