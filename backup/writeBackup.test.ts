import { Buffer } from 'node:buffer';

import { deleteClass } from '@/database/classes';
import { createPhoneWithClass } from '@/tests/support/backups';
import { createStudentNames } from '@/tests/support/testSchool';

import { getBackupPath } from './backupDirectory';

/** Calls `onChunk` after each chunk that a backup writes, with the number of the attempt. */
function interceptChunks({ files }, onChunk: (text: string, attempt: number) => Promise<unknown>) {
  const { writeText } = files;
  let attempt = 0;
  files.writeText = (path, chunks) => {
    attempt++;
    async function* forwardChunks() {
      for await (const text of chunks) {
        yield text;
        await onChunk(text, attempt);
      }
    }
    return writeText(path, forwardChunks());
  };
}

test('a backup has exactly the documented top-level fields', async () => {
  const phone = await createPhoneWithClass();
  await phone.setLogo(btoa('logo'));

  const { fileName } = await phone.manager.createManualBackup();

  const bytes = await phone.files.readBytes(getBackupPath(fileName));
  expect(Object.keys(JSON.parse(Buffer.from(bytes).toString()))).toEqual([
    'formatVersion',
    'exportedAt',
    'classes',
    'students',
    'categories',
    'behaviourTypes',
    'logs',
    'logoBase64',
    'settings',
  ]);
});

test('a table of several chunks keeps every row in order', async () => {
  const phone = await createPhoneWithClass();
  const { students } = await phone.addClass('Year 9', createStudentNames(100));
  for (let round = 0; round < 45; round++) await phone.addLog(students, 'On task');

  const document = await phone.readBackup(await phone.manager.createManualBackup());

  expect(document.logs).toHaveLength(4501);
  expect(document.logs).toEqual(await phone.listLogs());
});

test('a log does not wait for the backup in progress, and both keep it', async () => {
  const phone = await createPhoneWithClass();
  // The backup pauses until the log is saved, so a held transaction would deadlock here.
  interceptChunks(phone, async (text, attempt) => {
    if (attempt === 1 && text.startsWith('"logs"')) {
      await phone.addLog(phone.schoolClass.students[1], 'Late');
    }
  });

  const document = await phone.readBackup(await phone.manager.createManualBackup());

  expect(document.logs).toHaveLength(2);
  expect(await phone.listLogs()).toEqual(document.logs);
});

test('a class deleted between two tables leaves a consistent backup', async () => {
  const phone = await createPhoneWithClass();
  interceptChunks(phone, async (text) => {
    if (text.startsWith('"categories"')) await deleteClass(phone.database, phone.schoolClass.id);
  });

  const document = await phone.readBackup(await phone.manager.createManualBackup());

  expect(document).toMatchObject({ classes: [], students: [], logs: [] });
});

test('a backup finishes even if a log is saved during every attempt', async () => {
  const phone = await createPhoneWithClass();
  const saves = [];
  interceptChunks(phone, async (text) => {
    if (text.startsWith('{"formatVersion"')) {
      saves.push(phone.addLog(phone.schoolClass.students[1], 'Late'));
    }
  });

  const document = await phone.readBackup(await phone.manager.createManualBackup());
  await Promise.all(saves);

  expect(document.logs).toHaveLength(saves.length);
  expect(await phone.listLogs()).toHaveLength(saves.length + 1);
});

test('a file shorter than the document is discarded', async () => {
  const phone = await createPhoneWithClass();
  const { writeText, readBytes, writeBase64 } = phone.files;
  phone.files.writeText = async (path, chunks) => {
    await writeText(path, chunks);
    await writeBase64(path, Buffer.from((await readBytes(path)).slice(0, -1)).toString('base64'));
  };

  await expect(phone.manager.createManualBackup()).rejects.toThrow(/bytes, expected/);

  expect(await phone.files.listFiles('documents/backups')).toEqual([]);
  expect((await phone.getSettings()).lastBackupAt).toBeNull();
});

test('rotation keeps the last 10 of each kind, even while the clock runs backwards', async () => {
  const phone = await createPhoneWithClass();

  for (let round = 0; round < 12; round++) {
    phone.advanceHours(-1);
    await phone.manager.runSchedule();
    await phone.manager.createManualBackup();
  }

  const sequenceNumbers = (await phone.listBackups()).map((backup) => backup.sequenceNumber);
  expect(sequenceNumbers).toEqual(Array.from({ length: 20 }, (_, index) => 24 - index));
});

test('operations that start together run one after another', async () => {
  const phone = await createPhoneWithClass();
  const document = await phone.readBackup(await phone.manager.createManualBackup());
  phone.advanceHours(200);

  await Promise.all([
    phone.manager.runSchedule(),
    phone.manager.deleteTemporaryFile(),
    phone.manager.restore(document, {}),
    phone.manager.createManualBackup(),
  ]);

  const backups = await phone.listBackups();
  expect(backups.map(({ kind }) => kind)).toEqual([
    'manual',
    'before-restore',
    'automatic',
    'manual',
  ]);
  for (const backup of backups) expect((await phone.readBackup(backup)).logs).toHaveLength(1);
});
