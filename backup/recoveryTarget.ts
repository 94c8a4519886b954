import type { Database } from '@/database/connection';
import { assertDatabaseIntegrity } from '@/database/corruption';
import { openDatabase } from '@/database/openDatabase';
import type { DeviceServices } from '@/services/types';

import { restoreBackup } from './restoreBackup';
import type { RestoreTarget } from './types';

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
async function openOrReplaceDatabase(services: DeviceServices): Promise<Database> {
  const { databaseFile, createId } = services;
  try {
    return await openIntactDatabase(services);
  } catch {
    await databaseFile.renameWithSuffix(`.replaced-${createId()}`);
    return openDatabase(databaseFile, createId);
  }
}

/** Returns the target for a database that failed to open. Only `restore` touches the file. */
export function createRecoveryTarget(services: DeviceServices): RestoreTarget {
  return {
    countRecords: async () => null,
    async restore(document, options) {
      const database = await openOrReplaceDatabase(services);
      try {
        await restoreBackup({ ...services, database }, document, options);
      } finally {
        await database.close();
      }
    },
  };
}
