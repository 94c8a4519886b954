import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { clearFileSystem, createFile, listNames } from '@/tests/support/expoFileSystem';

import { createDatabaseFile } from './databaseFile';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const databaseFile = createDatabaseFile('school.db');
const directory = new Directory(Paths.document, 'SQLite');

beforeEach(clearFileSystem);

test('opens the named database in the default directory', async () => {
  await databaseFile.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('school.db');
});

test('renames the WAL files so that they still pair with the database', async () => {
  for (const name of ['school.db', 'school.db-shm', 'school.db-wal']) {
    createFile(directory, name, name);
  }

  await databaseFile.renameWithSuffix('.old');

  expect(listNames(directory)).toEqual(['school.db.old', 'school.db.old-shm', 'school.db.old-wal']);
});

test('renames a database that has no WAL files', async () => {
  createFile(directory, 'school.db', 'data');

  await databaseFile.renameWithSuffix('.old');

  expect(listNames(directory)).toEqual(['school.db.old']);
});
