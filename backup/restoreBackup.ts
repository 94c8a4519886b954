import { replaceLogo } from '@/database/logo';
import { hasUserData, replaceRecords, type ProgressListener } from '@/database/records';
import { updateSettings } from '@/database/settings';
import { exceedsSizeLimit, type BackupDocument } from '@/domain/backupFile';
import type { StoredBackup } from '@/domain/storedBackup';

import { deleteBackup, rotateBackups } from './backupDirectory';
import type { BackupDependencies, RestoreOptions } from './types';
import { writeBackupFile } from './writeBackup';

/** The "Before restore" backup failed, and nothing was changed. */
export class SafetyBackupError extends Error {
  constructor(cause: unknown) {
    super('The before-restore backup failed', { cause });
  }
}

/** Resolves to null for an empty install, whose backup would only displace a useful one. */
async function writeSafetyBackup(dependencies: BackupDependencies): Promise<StoredBackup | null> {
  try {
    if (!(await hasUserData(dependencies.database))) return null;
    const backup = await writeBackupFile(dependencies, 'before-restore');
    if (!exceedsSizeLimit(backup.byteCount)) return backup;
    await deleteBackup(dependencies.files, backup);
    throw new Error(`${backup.byteCount} bytes exceed the size limit`);
  } catch (error) {
    throw new SafetyBackupError(error);
  }
}

function replaceData(
  dependencies: BackupDependencies,
  document: BackupDocument,
  onProgress?: ProgressListener,
): Promise<void> {
  // The schedule and the backup dates belong to this phone, and the file's `logoPath` is untrusted.
  const { backupSchedule, lastBackupAt, logoPath, ...restoredSettings } = document.settings;
  return replaceLogo(
    dependencies.database,
    dependencies,
    document.logoBase64 || null,
    async (transaction) => {
      await replaceRecords(transaction, document, onProgress);
      await updateSettings(transaction, restoredSettings);
    },
  );
}

/** Replaces all data with `document`. A rejection leaves the data and the backups as they were. */
export async function restoreBackup(
  dependencies: BackupDependencies,
  document: BackupDocument,
  { skipsSafetyBackup, onProgress }: RestoreOptions = {},
): Promise<void> {
  const safetyBackup = skipsSafetyBackup ? null : await writeSafetyBackup(dependencies);
  try {
    await replaceData(dependencies, document, onProgress);
  } catch (error) {
    if (safetyBackup) await deleteBackup(dependencies.files, safetyBackup);
    throw error;
  }
  // Rotation follows the commit, because `document` may come from the backup that it deletes.
  if (safetyBackup) await rotateBackups(dependencies.files, safetyBackup);
}
