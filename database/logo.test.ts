import { randomUUID } from 'node:crypto';

import { deleteLogoFile, readLogoBase64 } from '@/services/logoFiles';
import { createMemoryFileStore } from '@/tests/support/memoryFileStore';
import { createTestSchool } from '@/tests/support/testSchool';

import { replaceLogo } from './logo';
import { getSettings } from './settings';

const OLD_LOGO = btoa('old logo');
const NEW_LOGO = btoa('new logo');

async function createPhoneWithLogo() {
  const { database } = await createTestSchool();
  const device = { files: createMemoryFileStore(), createId: randomUUID };
  await replaceLogo(database, device, OLD_LOGO);
  return {
    database,
    files: device.files,
    replaceLogo: (base64) => replaceLogo(database, device, base64),
    readState: async () => ({
      logo: await readLogoBase64(device.files, (await getSettings(database)).logoPath),
      fileCount: (await device.files.listFiles('documents/logos')).length,
    }),
  };
}

test('a new logo replaces the old file', async () => {
  const phone = await createPhoneWithLogo();

  await phone.replaceLogo(NEW_LOGO);

  expect(await phone.readState()).toEqual({ logo: NEW_LOGO, fileCount: 1 });
});

test('removing the logo deletes its file', async () => {
  const phone = await createPhoneWithLogo();

  await phone.replaceLogo(null);

  expect(await phone.readState()).toEqual({ logo: null, fileCount: 0 });
});

test('a partial file write keeps only the old logo', async () => {
  const phone = await createPhoneWithLogo();
  jest.spyOn(phone.files, 'writeBase64').mockImplementation(async (path) => {
    await phone.files.writeText(path, ['partial']);
    throw new Error('ENOSPC');
  });

  await expect(phone.replaceLogo(NEW_LOGO)).rejects.toThrow('ENOSPC');

  expect(await phone.readState()).toEqual({ logo: OLD_LOGO, fileCount: 1 });
});

test('a failed settings write keeps only the old logo', async () => {
  const phone = await createPhoneWithLogo();
  await phone.database.executeScript('PRAGMA query_only = ON');

  await expect(phone.replaceLogo(NEW_LOGO)).rejects.toThrow('readonly');

  expect(await phone.readState()).toEqual({ logo: OLD_LOGO, fileCount: 1 });
});

test('an old file that cannot be deleted does not fail the replacement', async () => {
  const phone = await createPhoneWithLogo();
  jest.spyOn(phone.files, 'deleteFile').mockRejectedValue(new Error('EBUSY'));

  await phone.replaceLogo(NEW_LOGO);

  expect((await phone.readState()).logo).toBe(NEW_LOGO);
});

test('a missing file reads as no logo', async () => {
  expect(await readLogoBase64(createMemoryFileStore(), 'logos/missing.png')).toBeNull();
});

test('a logoPath outside the logos directory is neither read nor deleted', async () => {
  const files = createMemoryFileStore();
  await files.writeText('documents/backups/latest.json', ['{}']);

  await deleteLogoFile(files, 'backups/latest.json');

  expect(await readLogoBase64(files, 'backups/latest.json')).toBeNull();
  expect(await files.getByteCount('documents/backups/latest.json')).toBe(2);
});
