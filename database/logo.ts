import { deleteLogoFile, writeLogoFile } from '@/services/logoFiles';
import type { DeviceServices } from '@/services/types';

import type { Database, SqlExecutor } from './connection';
import { getSettings, updateSettings } from './settings';

/**
 * Stores the PNG `base64` as the logo, or removes the logo if null. `writeOtherChanges` runs in the
 * same transaction. The old file is deleted only after the commit, so a rejection changes nothing.
 */
export async function replaceLogo(
  database: Database,
  { files, createId }: Pick<DeviceServices, 'files' | 'createId'>,
  base64: string | null,
  writeOtherChanges?: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  const logoPath = base64 === null ? null : await writeLogoFile(files, createId, base64);
  let unusedPath = logoPath;
  try {
    unusedPath = await database.runInTransaction(async (transaction) => {
      const previous = await getSettings(transaction);
      await writeOtherChanges?.(transaction);
      await updateSettings(transaction, { logoPath });
      return previous.logoPath;
    });
  } finally {
    // A file that cannot be deleted is unreferenced, so it does not change the outcome.
    await deleteLogoFile(files, unusedPath).catch(() => undefined);
  }
}
