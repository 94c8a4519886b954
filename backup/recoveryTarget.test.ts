import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openDatabase } from '@/database/openDatabase';
import { countRecords } from '@/database/records';
import { parseBackup } from '@/domain/backupFile';
import { createPhoneWithClass, SPEC_BACKUP_TEXT } from '@/tests/support/backups';
import { createFakeDeviceServices } from '@/tests/support/fakeServices';
import { createNodeDatabaseFile } from '@/tests/support/nodeDatabaseFile';

import { createRecoveryTarget } from './recoveryTarget';

const SPEC_DOCUMENT = parseBackup(SPEC_BACKUP_TEXT);
const PAGE_SIZE = 4096;

let directory: string;
beforeEach(() => (directory = mkdtempSync(join(tmpdir(), 'chalktally-'))));
afterEach(() => rmSync(directory, { recursive: true }));

/** Creates a closed database on disk, with `editBytes` applied to its file. */
async function createClosedDatabase(editBytes: (bytes: Buffer) => unknown = () => undefined) {
  const path = join(directory, 'school.db');
  const databaseFile = createNodeDatabaseFile(path);
  const phone = await createPhoneWithClass({ ...createFakeDeviceServices(), databaseFile });
  await phone.database.close();
  const bytes = readFileSync(path);
  editBytes(bytes);
  writeFileSync(path, bytes);
  return { ...phone, path, bytes, target: createRecoveryTarget(phone.services) };
}

test.each([
  ['a corrupt header', (bytes) => bytes.fill(7, 0, 100)],
  ['corrupt pages', (bytes) => bytes.fill(7, 2 * PAGE_SIZE)],
  ['a newer user_version', (bytes) => bytes.writeUInt32BE(99, 60)],
])('a database with %s is kept under another name and replaced', async (_name, editBytes) => {
  const { target, bytes, databaseFile, createId } = await createClosedDatabase(editBytes);

  await target.restore(SPEC_DOCUMENT, {});

  const renamed = readdirSync(directory).find((name) => name.startsWith('school.db.replaced-'));
  expect(readFileSync(join(directory, renamed)).equals(bytes)).toBe(true);
  const database = await openDatabase(databaseFile, createId);
  expect(await countRecords(database)).toEqual({ classCount: 1, studentCount: 2, logCount: 2 });
  await database.close();
});

test('a database that opens on the second attempt is backed up instead of renamed', async () => {
  const phone = await createClosedDatabase();

  await phone.target.restore(SPEC_DOCUMENT, {});

  expect(readdirSync(directory)).toEqual(['school.db']);
  const [backup] = await phone.listBackups();
  expect((await phone.readBackup(backup)).classes).toMatchObject([{ name: '8A' }]);
});

test('a database that a full disk stops from opening is not renamed', async () => {
  const phone = await createClosedDatabase();
  phone.databaseFile.setFault({ sqlFragment: 'PRAGMA', effect: 'fail' });
  jest.spyOn(phone.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await expect(phone.target.restore(SPEC_DOCUMENT, {})).rejects.toThrow('ENOSPC');

  expect(readdirSync(directory)).toEqual(['school.db']);
  expect(readFileSync(phone.path).equals(phone.bytes)).toBe(true);
});
