import type { DatabaseFile } from '@/services/types';

import { insertDefaultLibrary } from './behaviours';
import { createDatabase, selectOne, type Database } from './connection';
import { MIGRATIONS } from './migrations';

export class DatabaseTooNewError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} exceeds the supported version ${MIGRATIONS.length}`);
  }
}

async function migrateDatabase(database: Database, createId: () => string): Promise<void> {
  const { user_version: version } = await selectOne<{ user_version: number }>(
    database,
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) throw new DatabaseTooNewError(version);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runInTransaction(async (transaction) => {
      await transaction.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`);
      // The default library is written with today's columns, so it follows the last migration.
      if (index === MIGRATIONS.length - 1) await insertDefaultLibrary(transaction, createId);
    });
  }
}

/** Opens and migrates the database. On failure it closes the connection and deletes nothing. */
export async function openDatabase(file: DatabaseFile, createId: () => string): Promise<Database> {
  const database = createDatabase(await file.openConnection());
  try {
    await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await migrateDatabase(database, createId);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
