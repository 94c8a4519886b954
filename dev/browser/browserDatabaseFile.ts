import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '@/services/types';

/**
 * expo-sqlite's web storage cannot rename a database. `renameWithSuffix` leaves the old one in
 * place and records a new name for later connections.
 */
export function createBrowserDatabaseFile(databaseName: string): DatabaseFile {
  const storageKey = `chalktally.databaseName.${databaseName}`;
  return {
    openConnection: () => openDatabaseAsync(localStorage.getItem(storageKey) ?? databaseName),
    renameWithSuffix: async (suffix) => localStorage.setItem(storageKey, databaseName + suffix),
  };
}
