import type { Database } from '@/database/connection';
import type { ProgressListener } from '@/database/records';
import type { BackupDocument, RecordCounts } from '@/domain/backupFile';
import type { DeviceServices } from '@/services/types';

export interface BackupDependencies extends Pick<DeviceServices, 'files' | 'clock' | 'createId'> {
  database: Database;
}

export interface RestoreOptions {
  /** Omits the "Before restore" backup. Needs the teacher's second confirmation. */
  skipsSafetyBackup?: boolean;
  onProgress?: ProgressListener;
}

/** What a restore replaces: the open database, or one that failed to open. */
export interface RestoreTarget {
  /** Resolves to null if the current records cannot be read. */
  countRecords(): Promise<RecordCounts | null>;
  restore(document: BackupDocument, options: RestoreOptions): Promise<void>;
}
