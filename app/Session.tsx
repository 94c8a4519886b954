import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import type { BackupManager } from '@/backup/backupManager';
import type { RestoreTarget } from '@/backup/types';
import { BackupManagerContext, RestoreTargetContext } from '@/contexts/backup';
import { DatabaseContext } from '@/contexts/database';
import { useShowToast } from '@/contexts/toast';
import type { Database } from '@/database/connection';
import { isCorruptionError } from '@/database/corruption';
import { createQueryClient } from '@/queries/queryClient';

import { BackupScheduler } from './backup/BackupScheduler';
import { EntitlementRefresher } from './billing/EntitlementRefresher';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigator } from './Navigator';
import { ExportCleanup } from './reports/ExportCleanup';
import { ToastProvider } from './ToastProvider';

interface SessionProps {
  database: Database;
  backupManager: BackupManager;
  followsRestore: boolean;
  onRestored(): void;
  /** A database with a corrupt page still opens, and fails only when that page is read. */
  onCorruption(error: unknown): void;
}

function RestoreToast(): ReactNode {
  const showToast = useShowToast();
  useEffect(() => showToast({ title: 'Backup restored' }), [showToast]);
  return null;
}

/** Everything that needs an open database. A remount resets queries, toasts and navigation. */
export function Session({
  database,
  backupManager,
  followsRestore,
  onRestored,
  onCorruption,
}: SessionProps): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (isCorruptionError(event.action.error)) onCorruption(event.action.error);
      }),
    [queryClient, onCorruption],
  );

  const restoreTarget: RestoreTarget = {
    countRecords: backupManager.countRecords,
    restore: (document, options) =>
      backupManager.restore(document, options).then(onRestored, (error: unknown) => {
        if (isCorruptionError(error)) onCorruption(error);
        throw error;
      }),
  };

  return (
    <DatabaseContext value={database}>
      <BackupManagerContext value={backupManager}>
        <RestoreTargetContext value={restoreTarget}>
          <QueryClientProvider client={queryClient}>
            <ToastProvider>
              <ErrorBoundary>
                <Navigator />
              </ErrorBoundary>
              <EntitlementRefresher />
              <BackupScheduler />
              <ExportCleanup />
              {followsRestore && <RestoreToast />}
            </ToastProvider>
          </QueryClientProvider>
        </RestoreTargetContext>
      </BackupManagerContext>
    </DatabaseContext>
  );
}
