import type { Database } from '@/database/connection';
import { countRecords, hasClasses } from '@/database/records';
import { getSettings, updateSettings } from '@/database/settings';
import { isBackupDue } from '@/domain/backupSchedule';
import type { StoredBackup } from '@/domain/storedBackup';
import { createTaskQueue } from '@/domain/taskQueue';
import type { DeviceServices } from '@/services/types';

import { deleteBackup, TEMPORARY_PATH } from './backupDirectory';
import { syncReminder } from './reminder';
import { restoreBackup } from './restoreBackup';
import type { RestoreTarget } from './types';
import { createBackup } from './writeBackup';

/** Runs every operation that changes the backups through one queue, so that none overlap. */
export interface BackupManager extends RestoreTarget {
  createManualBackup(): Promise<StoredBackup>;
  /** Backs up if one is due, and updates the reminder. Never rejects. */
  runSchedule(): Promise<'created' | 'notDue' | 'failed'>;
  /** True from a failed automatic backup until the next successful backup. */
  hasAutomaticBackupFailed(): Promise<boolean>;
  deleteBackup(backup: StoredBackup): Promise<void>;
  deleteTemporaryFile(): Promise<void>;
  /** Never rejects, since backups work without notifications. */
  updateReminder(): Promise<void>;
}

export function createBackupManager(database: Database, services: DeviceServices): BackupManager {
  const { files, clock, createId } = services;
  const dependencies = { database, files, clock, createId };
  const enqueue = createTaskQueue();
  // The full disk that fails a backup can also fail the write of `backupFailedAt`.
  let hasUnsavedFailure = false;

  function updateReminder(): Promise<void> {
    return syncReminder(database, services).catch(() => undefined);
  }

  async function backUp(kind: 'automatic' | 'manual'): Promise<StoredBackup> {
    const backup = await createBackup(dependencies, kind);
    hasUnsavedFailure = false;
    return backup;
  }

  async function backUpIfDue(): ReturnType<BackupManager['runSchedule']> {
    try {
      if (!isBackupDue(await getSettings(database), clock.getNow())) return 'notDue';
      // Backups of an install without classes would rotate the useful ones away.
      if (!(await hasClasses(database))) return 'notDue';
      await backUp('automatic');
      return 'created';
    } catch {
      await updateSettings(database, { backupFailedAt: clock.getNow().toISOString() }).catch(() => {
        hasUnsavedFailure = true;
      });
      return 'failed';
    }
  }

  function enqueueWithReminder<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(() => task().finally(updateReminder));
  }

  return {
    createManualBackup: () => enqueueWithReminder(() => backUp('manual')),
    runSchedule: () => enqueueWithReminder(backUpIfDue),
    hasAutomaticBackupFailed: async () =>
      hasUnsavedFailure || (await getSettings(database)).backupFailedAt !== null,
    deleteBackup: (backup) => enqueue(() => deleteBackup(files, backup)),
    deleteTemporaryFile: () => enqueue(() => files.deleteFile(TEMPORARY_PATH)),
    updateReminder: () => enqueue(updateReminder),
    countRecords: () => countRecords(database).catch(() => null),
    restore: (document, options) => enqueue(() => restoreBackup(dependencies, document, options)),
  };
}
