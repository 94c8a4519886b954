import { useEffect, type ReactNode } from 'react';

import { useBackupManager } from '@/contexts/backup';
import { useServices } from '@/contexts/services';
import { useRunBackupSchedule } from '@/queries/backups';
import { useHomeOverview } from '@/queries/classes';

/** Lets the screen draw and its queries finish first, and merges triggers that come together. */
const START_DELAY_MS = 500;

/** Runs the schedule once Home has loaded, and on each return to the foreground. */
export function BackupScheduler(): ReactNode {
  const { lifecycle } = useServices();
  const manager = useBackupManager();
  const { mutate: runSchedule } = useRunBackupSchedule();
  const isHomeLoading = useHomeOverview().isPending;

  useEffect(() => {
    // If the deletion fails, the next backup overwrites the file.
    manager.deleteTemporaryFile().catch(() => undefined);
  }, [manager]);

  useEffect(() => {
    if (isHomeLoading) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => runSchedule(), START_DELAY_MS);
    }

    restartTimer();
    const unsubscribe = lifecycle.addForegroundListener(restartTimer);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isHomeLoading, lifecycle, runSchedule]);

  return null;
}
