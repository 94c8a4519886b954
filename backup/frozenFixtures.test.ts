// The fixtures hold the same school, as version 1 wrote it. Never edit them: add newer ones.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createPickedDocument, createTestPhone } from '@/tests/support/backups';
import { createFakeDeviceServices } from '@/tests/support/fakeServices';
import { createNodeDatabaseFile } from '@/tests/support/nodeDatabaseFile';

import { readPickedBackup } from './readBackup';

const BACKUP_TEXT = readFileSync('tests/fixtures/backups/version-1.json', 'utf8');
const { formatVersion, exportedAt, settings, logoBase64, ...records } = JSON.parse(BACKUP_TEXT);

test('the version 1 backup restores every record, setting and the logo', async () => {
  const phone = await createTestPhone();

  await phone.manager.restore(await readPickedBackup(createPickedDocument(BACKUP_TEXT)), {});

  const { logoPath, backupSchedule, lastBackupAt, ...restoredSettings } = settings;
  expect(await phone.readAllData()).toMatchObject({
    ...records,
    logoBase64,
    settings: restoredSettings,
  });
});

describe('the version 1 database', () => {
  let directory: string;
  let phone;

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'chalktally-'));
    const path = join(directory, 'school.db');
    copyFileSync('tests/fixtures/databases/version-1.db', path);
    const databaseFile = createNodeDatabaseFile(path);
    phone = await createTestPhone({ ...createFakeDeviceServices(), databaseFile });
  });

  afterEach(async () => {
    await phone.database.close();
    rmSync(directory, { recursive: true });
  });

  test('opens with every record and setting', async () => {
    expect(await phone.readAllData()).toMatchObject(records);
    expect(await phone.getSettings()).toMatchObject(settings);
  });

  test('migrates to the schema of a new install', async () => {
    const sql = 'SELECT sql FROM sqlite_schema ORDER BY name';
    const newInstall = await createTestPhone();

    expect(await phone.database.selectAll(sql)).toEqual(await newInstall.database.selectAll(sql));
  });
});
