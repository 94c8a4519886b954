import {
  parseBackupFileName,
  selectExpiredBackups,
  type StoredBackup,
} from '@/domain/storedBackup';
import type { FilePath, FileStore } from '@/services/types';

const BACKUP_DIRECTORY = 'documents/backups';

/** One name is enough, because backups never overlap. */
export const TEMPORARY_PATH: FilePath = `${BACKUP_DIRECTORY}/incomplete.tmp`;

export function getBackupPath(fileName: string): FilePath {
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

/** Lists the backups in descending sequence order. */
export async function listBackups(files: FileStore): Promise<StoredBackup[]> {
  return (await files.listFiles(BACKUP_DIRECTORY))
    .flatMap(({ name, byteCount }) => parseBackupFileName(name, byteCount) ?? [])
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

export function deleteBackup(files: FileStore, { fileName }: StoredBackup): Promise<void> {
  return files.deleteFile(getBackupPath(fileName));
}

/** Deletes the backups that `latest` displaces. Never rejects: the next rotation retries. */
export async function rotateBackups(files: FileStore, latest: StoredBackup): Promise<void> {
  const backups = await listBackups(files).catch(() => []);
  const expiredBackups = selectExpiredBackups(backups, latest);
  await Promise.allSettled(expiredBackups.map((backup) => deleteBackup(files, backup)));
}
