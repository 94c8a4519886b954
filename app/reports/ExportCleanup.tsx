import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/contexts/services';
import { deleteExportFiles } from '@/reports/exportFiles';

/** Deletes earlier exports at launch. Until then, another app may still be reading them. */
export function ExportCleanup(): ReactNode {
  const { files } = useServices();
  useEffect(() => {
    // A file that cannot be deleted now is deleted at the next launch.
    deleteExportFiles(files).catch(() => undefined);
  }, [files]);
  return null;
}
