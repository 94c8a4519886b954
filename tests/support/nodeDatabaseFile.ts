import { existsSync, renameSync } from 'node:fs';

import { Database } from 'node-sqlite3-wasm';

import type { DatabaseFile, SqlConnection, SqlValue } from '@/services/types';

function createConnection(database: Database, onClose: () => void): SqlConnection {
  let isClosed = false;

  function getOpenDatabase(): Database {
    if (isClosed) throw new Error('The connection is closed');
    return database;
  }

  // node-sqlite3-wasm enables foreign keys by default; expo-sqlite does not.
  database.exec('PRAGMA foreign_keys = OFF');

  return {
    execAsync: async (sql) => getOpenDatabase().exec(sql),
    runAsync: async (sql, parameters) => getOpenDatabase().run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      getOpenDatabase().all(sql, parameters) as Row[],
    isInTransactionAsync: async () => getOpenDatabase().inTransaction,
    async closeAsync() {
      isClosed = true;
      onClose();
    },
  };
}

/** All connections share one SQLite handle, which stays open so that the data outlives them. */
function createMemoryDatabaseFile(): DatabaseFile {
  let database: Database | undefined;
  return {
    async openConnection() {
      database ??= new Database();
      return createConnection(database, () => undefined);
    },
    async renameWithSuffix() {
      database = undefined;
    },
  };
}

function createDiskDatabaseFile(path: string): DatabaseFile {
  return {
    async openConnection() {
      const database = new Database(path);
      return createConnection(database, () => database.close());
    },
    async renameWithSuffix(suffix) {
      for (const extension of ['-wal', '-shm', '']) {
        if (existsSync(path + extension)) renameSync(path + extension, path + suffix + extension);
      }
    },
  };
}

/** Returns real SQLite for Node: the file at `path`, or else a database in memory. */
export function createNodeDatabaseFile(path?: string): DatabaseFile {
  return path === undefined ? createMemoryDatabaseFile() : createDiskDatabaseFile(path);
}
