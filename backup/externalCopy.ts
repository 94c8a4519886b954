import type { SqlExecutor } from '@/database/connection';
import { hasLogCreatedIn } from '@/database/records';
import { getSettings, updateSettings } from '@/database/settings';
import { getOverdueCopyInterval, parsePastInstant } from '@/domain/backupSchedule';
import type { StoredBackup } from '@/domain/storedBackup';

/** Records the time of `backup` itself, since a copy of an old backup lacks the later logs. */
export async function recordExternalCopy(
  executor: SqlExecutor,
  backup: StoredBackup,
  now: Date,
): Promise<void> {
  const lastCopy = parsePastInstant((await getSettings(executor)).lastExternalCopyAt, now);
  if (lastCopy && lastCopy >= backup.createdAt) return;
  await updateSettings(executor, { lastExternalCopyAt: backup.createdAt.toISOString() });
}

export async function isExternalCopyOverdue(executor: SqlExecutor, now: Date): Promise<boolean> {
  const interval = getOverdueCopyInterval(await getSettings(executor), now);
  return interval !== null && hasLogCreatedIn(executor, interval);
}
