import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { exceedsSizeLimit, MAX_BACKUP_MEGABYTES } from '@/domain/backupFile';
import { useHasAutomaticBackupFailed, useStoredBackups } from '@/queries/backups';

/** The problems that stay on Home and on the Backup screen until a later backup resolves them. */
export function BackupProblemNotices({ onOpen }: { onOpen?(): void }): ReactNode {
  const hasFailed = useHasAutomaticBackupFailed().data;
  const latest = useStoredBackups().data?.[0];
  const actions = onOpen && [{ label: 'Open Backup', onPress: onOpen }];
  return (
    <>
      {hasFailed && (
        <Notice
          tone="negative"
          title="The automatic backup failed"
          message="Your records and earlier backups are safe. Free up some storage, then back up now."
          actions={actions}
        />
      )}
      {latest && exceedsSizeLimit(latest.byteCount) && (
        <Notice
          tone="negative"
          title="Your latest backup is too large to restore"
          message={`The limit is ${MAX_BACKUP_MEGABYTES} MB. Export and delete your oldest classes, then back up again.`}
          actions={actions}
        />
      )}
    </>
  );
}
