import { selectOne, type SqlExecutor } from './connection';

/** expo-sqlite reports SQLITE_CORRUPT and SQLITE_NOTADB only in the error's message. */
export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|file is not a database/.test(String(error));
}

/** Reads every page, so it is too slow to run at each launch. */
export async function assertDatabaseIntegrity(executor: SqlExecutor): Promise<void> {
  const { integrity_check: result } = await selectOne<{ integrity_check: string }>(
    executor,
    'PRAGMA integrity_check(1)',
  );
  if (result !== 'ok') throw new Error(`PRAGMA integrity_check failed: ${result}`);
}
