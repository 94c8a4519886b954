import { Buffer } from 'node:buffer';

import { getBehaviourLibrary } from '@/database/behaviours';
import { addDefaultBehaviours } from '@/database/defaultBehaviours';
import { updateSettings } from '@/database/settings';
import { getLoggableBehaviours } from '@/domain/behaviour';
import { parseBackup } from '@/domain/backupFile';
import {
  createPhoneWithClass,
  createPickedDocument,
  createTestPhone,
  SPEC_BACKUP_TEXT,
} from '@/tests/support/backups';

import { readPickedBackup } from './readBackup';

const SPEC_DOCUMENT = parseBackup(SPEC_BACKUP_TEXT);

describe('reading a picked file', () => {
  test('a UTF-8 byte-order mark is accepted', async () => {
    const picked = createPickedDocument(`\uFEFF${SPEC_BACKUP_TEXT}`);

    expect(await readPickedBackup(picked)).toEqual(SPEC_DOCUMENT);
  });

  test.each([
    ['little-endian', (bytes) => bytes],
    ['big-endian', (bytes) => bytes.swap16()],
  ])('%s UTF-16 with a byte-order mark is accepted', async (_, orderBytes) => {
    const bytes = orderBytes(Buffer.from(`\uFEFF${SPEC_BACKUP_TEXT}`, 'utf16le'));

    expect(await readPickedBackup(createPickedDocument(bytes))).toEqual(SPEC_DOCUMENT);
  });

  test('bytes that are not UTF-8 are refused, not replaced', async () => {
    const picked = createPickedDocument(Buffer.from(SPEC_BACKUP_TEXT.replace('–', '-'), 'latin1'));

    await expect(readPickedBackup(picked)).rejects.toMatchObject({ reason: 'invalid' });
  });

  test('a file over 200 MB is refused before it is read', async () => {
    const picked = { ...createPickedDocument(''), byteCount: 200 * 1024 * 1024 + 1 };

    await expect(readPickedBackup(picked)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(picked.readBytes).not.toHaveBeenCalled();
  });

  test.each([SPEC_BACKUP_TEXT, 'not a backup'])('the cached copy is deleted (%#)', async (text) => {
    const picked = createPickedDocument(text);

    await Promise.allSettled([readPickedBackup(picked)]);

    expect(picked.deleteCopy).toHaveBeenCalledTimes(1);
  });
});

test('a restore leaves exactly the records of the document', async () => {
  const phone = await createPhoneWithClass();

  await phone.manager.restore(SPEC_DOCUMENT, {});

  const { classes, students, categories, behaviourTypes, logs } = SPEC_DOCUMENT;
  const expected = { classes, students, categories, behaviourTypes, logs };
  expect(await phone.readAllData()).toMatchObject(expected);
});

test('settings that the document omits take the values of a new install', async () => {
  const phone = await createTestPhone();
  const defaults = await phone.getSettings();
  await updateSettings(phone.database, { hideCounts: true, paperSize: 'letter' });

  await phone.manager.restore(SPEC_DOCUMENT, {});

  expect(await phone.getSettings()).toEqual({
    ...defaults,
    ...JSON.parse(SPEC_BACKUP_TEXT).settings,
  });
});

test('the schedule and the backup dates of the phone are kept', async () => {
  const phone = await createPhoneWithClass();
  const deviceSettings = {
    backupSchedule: 'daily',
    lastBackupAt: '2027-01-11T08:00:00.000Z',
    lastExternalCopyAt: '2027-01-10T08:00:00.000Z',
    externalCopyPromptDismissedAt: '2027-01-09T08:00:00.000Z',
    backupFailedAt: '2027-01-12T08:00:00.000Z',
  };
  await updateSettings(phone.database, deviceSettings);

  await phone.manager.restore(SPEC_DOCUMENT, {});

  expect(await phone.getSettings()).toMatchObject(deviceSettings);
});

test.each([0, 1])('a cached entitlement with plus = %d is unchanged', async (plus) => {
  const phone = await createPhoneWithClass();
  await phone.database.execute(
    `INSERT INTO entitlement (id, plus, checkedAt, observedAt, ageMilliseconds)
     VALUES (1, ?, '2027-01-12T08:00:00.000Z', '2027-01-12T08:00:00.000Z', 0)`,
    [plus],
  );
  const text = JSON.stringify({ ...SPEC_DOCUMENT, entitlement: { plus: !plus } });

  await phone.manager.restore(parseBackup(text), {});

  expect(await phone.database.selectAll('SELECT plus FROM entitlement')).toEqual([{ plus }]);
});

test.each(['logos/other.png', '../SQLite/chalktally.db'])(
  'logoPath %s in a document is neither stored nor touched',
  async (logoPath) => {
    const phone = await createPhoneWithClass();
    await phone.files.writeText(`documents/${logoPath}`, ['private']);
    const document = { ...SPEC_DOCUMENT, settings: { ...SPEC_DOCUMENT.settings, logoPath } };

    await phone.manager.restore(document, {});

    expect((await phone.getSettings()).logoPath).toBeNull();
    expect(await phone.files.readBase64(`documents/${logoPath}`)).toBe(btoa('private'));
  },
);

test('the logo of the document replaces the old logo file', async () => {
  const phone = await createPhoneWithClass();
  await phone.setLogo(btoa('old'));

  await phone.manager.restore({ ...SPEC_DOCUMENT, logoBase64: btoa('new') }, {});

  expect((await phone.readAllData()).logoBase64).toBe(btoa('new'));
  expect(await phone.files.listFiles('documents/logos')).toHaveLength(1);
});

test('restoring the "Before restore" backup undoes a restore', async () => {
  const phone = await createPhoneWithClass();
  await phone.setLogo(btoa('logo'));
  const expected = await phone.readAllData();
  await phone.manager.restore(SPEC_DOCUMENT, {});

  const [safetyBackup] = await phone.listBackups();
  await phone.manager.restore(await phone.readBackup(safetyBackup), {});

  expect(await phone.readAllData()).toEqual(expected);
});

test('an empty install makes no "Before restore" backup', async () => {
  const phone = await createTestPhone();

  await phone.manager.restore(SPEC_DOCUMENT, {});

  expect(await phone.listBackups()).toEqual([]);
});

test('an install with only a school name makes a "Before restore" backup', async () => {
  const phone = await createTestPhone();
  await updateSettings(phone.database, { schoolName: 'Hill School' });

  await phone.manager.restore(SPEC_DOCUMENT, {});

  const [backup] = await phone.listBackups();
  expect((await phone.readBackup(backup)).settings.schoolName).toBe('Hill School');
});

test('the last 3 "Before restore" backups are kept', async () => {
  const phone = await createPhoneWithClass();

  for (let round = 0; round < 5; round++) await phone.manager.restore(SPEC_DOCUMENT, {});

  expect((await phone.listBackups()).map((backup) => backup.sequenceNumber)).toEqual([5, 4, 3]);
});

test('progress rises to 1', async () => {
  const phone = await createTestPhone();
  const fractions = [];

  await phone.manager.restore(SPEC_DOCUMENT, { onProgress: (value) => fractions.push(value) });

  expect(fractions).toEqual([1 / 8, 3 / 8, 4 / 8, 6 / 8, 1]);
});

test('adding the default behaviours unarchives those that exist', async () => {
  const phone = await createTestPhone();
  const listLoggableIds = async (polarity) =>
    getLoggableBehaviours(await getBehaviourLibrary(phone.database), polarity).flatMap(
      ({ behaviours }) => behaviours.map(({ id }) => id),
    );
  const expected = await listLoggableIds('negative');
  await phone.database.executeScript(
    'UPDATE behaviourTypes SET archived = 1; UPDATE categories SET archived = 1',
  );

  await addDefaultBehaviours(phone.database, phone.createId, 'negative');

  expect(await listLoggableIds(null)).toEqual(expected);
});
