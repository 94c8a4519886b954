import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { DatabaseContext } from '@/contexts/database';
import type { Database } from '@/database/connection';
import { createQueryClient } from '@/queries/queryClient';

import { BackupScheduler } from './backup/BackupScheduler';
import { EntitlementRefresher } from './billing/EntitlementRefresher';
import { Navigator } from './Navigator';
import { ExportCleanup } from './reports/ExportCleanup';
import { ToastProvider } from './ToastProvider';

/** Everything that needs an open database. A remount resets queries, toasts and navigation. */
export function Session({ database }: { database: Database }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          <Navigator />
          <EntitlementRefresher />
          <BackupScheduler />
          <ExportCleanup />
        </ToastProvider>
      </QueryClientProvider>
    </DatabaseContext>
  );
}
