import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { getBackupPath, listBackups } from '@/backup/backupDirectory';
import { createBackupManager } from '@/backup/backupManager';
import { readStoredBackup } from '@/backup/readBackup';
import type { SqlExecutor } from '@/database/connection';
import { selectRows } from '@/database/rows';
import { getSettings, updateSettings } from '@/database/settings';
import { RECORD_TABLES } from '@/database/tables';
import { withSqlFaults } from '@/dev/sqlFaults';
import { readLogoBase64, writeLogoFile } from '@/services/logoFiles';
import type { FileStore, PickedDocument } from '@/services/types';

import { createFakeDeviceServices } from './fakeServices';
import { createTestSchool } from './testSchool';

export const SPEC_BACKUP_TEXT = readFileSync(
  'tests/fixtures/backups/spec-fields-only.json',
  'utf8',
);

export function createPickedDocument(content: string | Uint8Array): jest.Mocked<PickedDocument> {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name: 'backup.json',
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(async () => undefined),
  };
}

/** Returns every row in insertion order, the settings, and the logo in place of its path. */
export async function readAllData(executor: SqlExecutor, files: FileStore) {
  const { logoPath, ...settings } = await getSettings(executor);
  const data = { settings, logoBase64: await readLogoBase64(files, logoPath) };
  for (const table of RECORD_TABLES) {
    data[table] = await selectRows(executor, table, 'ORDER BY rowid');
  }
  return data;
}

/** Creates a phone without screens: fake services, an open database and a backup manager. */
export async function createTestPhone(device = createFakeDeviceServices()) {
  const services = { ...device, databaseFile: withSqlFaults(device.databaseFile) };
  const school = await createTestSchool(services);
  const { database } = school;
  const { files, clock } = services;

  return {
    ...school,
    ...services,
    services,
    manager: createBackupManager(database, services),
    readAllData: () => readAllData(database, files),
    listBackups: () => listBackups(files),
    readBackup: ({ fileName }) => readStoredBackup(files, fileName),
    getSettings: () => getSettings(database),
    advanceHours(hourCount: number) {
      clock.setNow(new Date(clock.getNow().getTime() + hourCount * 3_600_000));
    },
    async setLogo(base64: string) {
      const logoPath = await writeLogoFile(files, services.createId, base64);
      await updateSettings(database, { logoPath });
    },
    /** Maps the name of each listed backup to its bytes in base64. */
    async readBackupContents() {
      const contents = {};
      for (const { fileName } of await listBackups(files)) {
        contents[fileName] = await files.readBase64(getBackupPath(fileName));
      }
      return contents;
    },
  };
}

/** Creates a phone with one class, two students and one log. */
export async function createPhoneWithClass(device = createFakeDeviceServices()) {
  const phone = await createTestPhone(device);
  const schoolClass = await phone.addClass('8A', ['Aisha Khan', 'Ben Carter']);
  await phone.addLog(schoolClass.students[0], 'On task');
  return { ...phone, schoolClass };
}
