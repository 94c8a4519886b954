import { format, isValid, parseISO } from 'date-fns';

import { BYTES_PER_MEGABYTE, exceedsSizeLimit } from './backupFile';

export const RETAINED_COUNTS = { automatic: 10, manual: 10, 'before-restore': 3 };

export type BackupKind = keyof typeof RETAINED_COUNTS;

export const BACKUP_KIND_LABELS: Record<BackupKind, string> = {
  automatic: 'Automatic',
  manual: 'Manual',
  'before-restore': 'Before restore',
};

/** A backup in the app's storage. Its name holds the metadata, so that listing reads no file. */
export interface StoredBackup {
  fileName: string;
  kind: BackupKind;
  /** Increases with each backup of any kind, whatever the clock does. */
  sequenceNumber: number;
  createdAt: Date;
  byteCount: number;
}

const FILE_NAME_PATTERN = new RegExp(
  `^chalktally-backup-([\\d-]{10})-(\\d{6})-(${Object.keys(RETAINED_COUNTS).join('|')})-(\\d+)\\.json$`,
);

/** Formats `chalktally-backup-2027-01-12-103000-manual-7.json`, in local time. */
export function formatBackupFileName(
  kind: BackupKind,
  sequenceNumber: number,
  createdAt: Date,
): string {
  const timestamp = format(createdAt, 'yyyy-MM-dd-HHmmss');
  return `chalktally-backup-${timestamp}-${kind}-${sequenceNumber}.json`;
}

/** Returns null if `fileName` does not come from `formatBackupFileName`. */
export function parseBackupFileName(fileName: string, byteCount: number): StoredBackup | null {
  const [, date, time, kind, sequenceText] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  const createdAt = parseISO(`${date}T${time}`);
  if (!isValid(createdAt)) return null;
  const sequenceNumber = Number(sequenceText);
  return { fileName, kind: kind as BackupKind, sequenceNumber, createdAt, byteCount };
}

/**
 * Returns the backups that `latest` displaces from `backups`, which is in descending sequence
 * order. A backup that is too large to restore never displaces one that can be restored.
 */
export function selectExpiredBackups(
  backups: StoredBackup[],
  latest: StoredBackup,
): StoredBackup[] {
  return backups
    .filter(({ kind }) => kind === latest.kind)
    .filter(({ byteCount }) => !exceedsSizeLimit(latest.byteCount) || exceedsSizeLimit(byteCount))
    .slice(RETAINED_COUNTS[latest.kind]);
}

/** Formats a file size: "12 KB", "1.4 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
