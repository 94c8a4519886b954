import type { BackupManager } from '@/backup/backupManager';
import type { RestoreTarget } from '@/backup/types';

import { createRequiredContext } from './createRequiredContext';

export const [BackupManagerContext, useBackupManager] =
  createRequiredContext<BackupManager>('BackupManagerContext');

/** Also provided without an open database. A successful `restore` starts a new session. */
export const [RestoreTargetContext, useRestoreTarget] =
  createRequiredContext<RestoreTarget>('RestoreTargetContext');
