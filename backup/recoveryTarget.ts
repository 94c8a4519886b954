import type { Database } from '@/database/connection';
import { assertDatabaseIntegrity } from '@/database/corruption';
import { openDatabase } from '@/database/openDatabase';
import { BYTES_PER_MEGABYTE, type BackupDocument } from '@/domain/backupFile';
import { toCalendarDate } from '@/domain/wallClock';
import type { DeviceServices, FileStore } from '@/services/types';

import { TEMPORARY_PATH } from './backupDirectory';
import { restoreBackup } from './restoreBackup';
import type { RestoreTarget } from './types';

/** A log takes about 500 bytes with its index entries, and as much again in the WAL. */
const LOGS_PER_MEGABYTE = 1000;

/** Writes and deletes a file as large as the database that `document` needs. */
async function assertFreeStorage(files: FileStore, document: BackupDocument): Promise<void> {
  const megabyteCount = 1 + Math.ceil(document.logs.length / LOGS_PER_MEGABYTE);
  const chunks = Array<string>(megabyteCount).fill('0'.repeat(BYTES_PER_MEGABYTE));
  try {
    await files.writeText(TEMPORARY_PATH, chunks);
  } finally {
    await files.deleteFile(TEMPORARY_PATH);
  }
}

async function openIntactDatabase({ databaseFile, createId }: DeviceServices): Promise<Database> {
  const database = await openDatabase(databaseFile, createId);
  try {
    await assertDatabaseIntegrity(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens the existing database if its failure was transient, and otherwise renames it first. */
async function openOrReplaceDatabase(
  services: DeviceServices,
  document: BackupDocument,
): Promise<Database> {
  const { databaseFile, files, clock, createId } = services;
  try {
    return await openIntactDatabase(services);
  } catch {
    // A full disk stops an intact database from opening, and would also fail its replacement.
    await assertFreeStorage(files, document);
    await databaseFile.renameWithSuffix(
      `.replaced-${toCalendarDate(clock.getNow())}-${createId().slice(-8)}`,
    );
    return openDatabase(databaseFile, createId);
  }
}

/** Returns the target for a database that failed to open. Only `restore` touches the file. */
export function createRecoveryTarget(services: DeviceServices): RestoreTarget {
  return {
    countRecords: async () => null,
    async restore(document, options) {
      const database = await openOrReplaceDatabase(services, document);
      try {
        await restoreBackup({ ...services, database }, document, options);
      } finally {
        await database.close();
      }
    },
  };
}
