import { openDatabaseAsync } from 'expo-sqlite';

import { resolveFile } from './filePaths';
import type { DatabaseFile } from './types';

/** expo-sqlite's default directory on iOS and Android. */
const DATABASE_DIRECTORY = 'documents/SQLite';

/** The main file is last, so that an interrupted rename never leaves a WAL without its database. */
const FILE_EXTENSIONS = ['-wal', '-shm', ''];

export function createDatabaseFile(databaseName: string): DatabaseFile {
  return {
    openConnection: () => openDatabaseAsync(databaseName),
    async renameWithSuffix(suffix) {
      for (const extension of FILE_EXTENSIONS) {
        const file = resolveFile(`${DATABASE_DIRECTORY}/${databaseName}${extension}`);
        // SQLite finds a WAL file by the database's name plus the extension.
        if (file.exists) file.rename(`${databaseName}${suffix}${extension}`);
      }
    },
  };
}
