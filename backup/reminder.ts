import type { SqlExecutor } from '@/database/connection';
import { hasClasses } from '@/database/records';
import { getSettings } from '@/database/settings';
import { getReminderDate } from '@/domain/backupSchedule';
import type { DeviceServices } from '@/services/types';

/** Makes the scheduled notification match the settings. Never requests the permission. */
export async function syncReminder(
  executor: SqlExecutor,
  { clock, notifications }: Pick<DeviceServices, 'clock' | 'notifications'>,
): Promise<void> {
  const date = getReminderDate(await getSettings(executor), clock.getNow());
  if (!date || !(await hasClasses(executor))) return notifications.cancelReminder();
  if ((await notifications.getPermission()) !== 'granted') return;
  await notifications.scheduleReminder({
    date,
    title: 'Time for a backup',
    body: 'Open Chalktally to back up your classes and logs.',
  });
}
