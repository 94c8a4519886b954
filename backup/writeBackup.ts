import type { SqlExecutor } from '@/database/connection';
import { updateSettings } from '@/database/settings';
import { readSnapshot } from '@/database/snapshot';
import { formatBackupFileName, type BackupKind, type StoredBackup } from '@/domain/storedBackup';
import type { FileStore } from '@/services/types';

import { getBackupPath, listBackups, rotateBackups, TEMPORARY_PATH } from './backupDirectory';
import { encodeBackup } from './encodeBackup';
import type { BackupDependencies } from './types';

/** Resolves to the file's size. Rejects if the file is not as long as the document. */
async function writeTemporaryFile(
  executor: SqlExecutor,
  files: FileStore,
  exportedAt: Date,
): Promise<number> {
  let expectedByteCount = 0;
  async function* generateText(): AsyncGenerator<string> {
    for await (const { text, byteCount } of encodeBackup(executor, files, exportedAt)) {
      expectedByteCount += byteCount;
      yield text;
    }
  }

  await files.writeText(TEMPORARY_PATH, generateText());
  const byteCount = await files.getByteCount(TEMPORARY_PATH);
  if (byteCount !== expectedByteCount) {
    throw new Error(`${TEMPORARY_PATH} has ${byteCount} bytes, expected ${expectedByteCount}`);
  }
  return byteCount;
}

/** Adds a complete backup file, or none. Changes no setting and deletes no backup. */
export async function writeBackupFile(
  { database, files, clock }: BackupDependencies,
  kind: BackupKind,
): Promise<StoredBackup> {
  const createdAt = clock.getNow();
  const [latest] = await listBackups(files);
  const sequenceNumber = (latest?.sequenceNumber ?? 0) + 1;
  const fileName = formatBackupFileName(kind, sequenceNumber, createdAt);
  try {
    const byteCount = await readSnapshot(database, (executor) =>
      writeTemporaryFile(executor, files, createdAt),
    );
    await files.moveFile(TEMPORARY_PATH, getBackupPath(fileName));
    return { fileName, kind, sequenceNumber, createdAt, byteCount };
  } catch (error) {
    await files.deleteFile(TEMPORARY_PATH);
    throw error;
  }
}

/** Writes a backup file, then records its time, then rotates the backups of its `kind`. */
export async function createBackup(
  dependencies: BackupDependencies,
  kind: 'automatic' | 'manual',
): Promise<StoredBackup> {
  const backup = await writeBackupFile(dependencies, kind);
  await updateSettings(dependencies.database, {
    lastBackupAt: backup.createdAt.toISOString(),
    backupFailedAt: null,
  });
  await rotateBackups(dependencies.files, backup);
  return backup;
}
