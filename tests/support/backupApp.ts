import { listBackups } from '@/backup/backupDirectory';
import { createBackup } from '@/backup/writeBackup';
import { updateSettings } from '@/database/settings';

import { readAllData } from './backups';
import { press } from './interactions';
import { createTestApp } from './testApp';

export async function createAppWithClass(backupSchedule = 'off') {
  const app = await createTestApp();
  const { students } = await app.addClass('8A', ['Aisha Khan', 'Ben Carter', 'Chloé Martin']);
  await app.addLog(students, 'On task');
  await updateSettings(app.database, { backupSchedule });
  return {
    ...app,
    addBackup: () => createBackup({ ...app.services, database: app.database }, 'manual'),
    listBackups: () => listBackups(app.services.files),
    readAllData: () => readAllData(app.database, app.services.files),
  };
}

export async function openBackupScreen() {
  await press('Settings');
  await press(/^Backup, /);
}
