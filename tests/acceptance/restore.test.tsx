import { screen } from '@testing-library/react-native';

import { createAppWithClass, openBackupScreen } from '../support/backupApp';
import { createPickedDocument, SPEC_BACKUP_TEXT } from '../support/backups';
import { activateTile, press } from '../support/interactions';
import { createTestApp } from '../support/testApp';

async function pickFile({ services }, picked = createPickedDocument(SPEC_BACKUP_TEXT)) {
  services.documentPicker.pickDocument.mockResolvedValueOnce(picked);
  await press('Restore a backup');
  await press('Choose a file');
}

test('acceptance 9: restoring a backup brings back a deleted class and its logs', async () => {
  const app = await createAppWithClass();
  const expectedLogs = await app.listLogs();
  await app.launch();
  await openBackupScreen();
  await press('Back up now');
  await press('Close');
  await press('Back');
  await press('Back');
  await press(/^8A/);
  await press('Edit class');
  await press('Delete class');
  await press(/^Delete/);
  expect(await app.listLogs()).toEqual([]);

  await openBackupScreen();
  await press(/^Today, 10:30, Manual/);
  await press('Restore this backup');
  await press('Restore');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  await press(/^8A/);
  expect(screen.getByLabelText('Ben Carter, +1, −0')).toBeOnTheScreen();
  expect(await app.listLogs()).toEqual(expectedLogs);
});

describe('restore', () => {
  test('after a first-run restore with no negative behaviour, a free teacher can log one', async () => {
    const app = await createTestApp();
    await app.launch();
    await pickFile(app);
    await press('Restore');

    await press('Add defaults');
    await press(/^7B Science/);
    await activateTile('Suki', 'negative');
    await press('Calling out, negative');

    expect(await app.listLogs()).toHaveLength(3);
  });

  test('the confirmation compares the backup with the phone', async () => {
    const app = await createAppWithClass();
    await app.launch();
    await openBackupScreen();

    await pickFile(app);

    expect(screen.getByText(/^\d Jan 2027, \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Classes: 1 on this phone, 1 in the backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Students: 3 on this phone, 2 in the backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Logs: 3 on this phone, 2 in the backup')).toBeOnTheScreen();
  });

  test.each([
    ['This file isn’t a valid backup', createPickedDocument(SPEC_BACKUP_TEXT.slice(0, 900))],
    ['Update Chalktally to restore this backup', createPickedDocument('{"formatVersion":2}')],
    ['This file is too large to restore', { ...createPickedDocument(''), byteCount: 3e8 }],
  ])('"%s" changes nothing', async (message, picked) => {
    const app = await createAppWithClass();
    const expected = await app.readAllData();
    await app.launch();
    await openBackupScreen();

    await pickFile(app, picked);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await app.readAllData()).toEqual(expected);
  });

  test.each([
    ['Cancel', '8A'],
    ['Restore anyway', '7B Science'],
  ])('after a failed "Before restore" backup, %s leaves class %s', async (answer, name) => {
    const app = await createAppWithClass();
    await app.launch();
    await openBackupScreen();
    await pickFile(app);
    jest.spyOn(app.services.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    await press('Replace and restore');
    await press(answer);

    expect((await app.readAllData()).classes).toMatchObject([{ name }]);
  });
});

describe('database failure', () => {
  test('a too-new database is renamed only after a listed backup is confirmed', async () => {
    const app = await createAppWithClass();
    await app.addBackup();
    await app.database.executeScript('PRAGMA user_version = 99');
    const renameSpy = jest.spyOn(app.services.databaseFile, 'renameWithSuffix');
    await app.launch();
    expect(screen.getByText('Update Chalktally')).toBeOnTheScreen();

    await pickFile(app, createPickedDocument('not a backup'));
    await press(/^Today, 10:30, Manual/);
    expect(renameSpy).not.toHaveBeenCalled();
    await press('Replace and restore');

    expect(renameSpy).toHaveBeenCalledTimes(1);
    expect(await screen.findByLabelText(/^8A/)).toBeOnTheScreen();
  });

  test('Retry opens the same data once the failure has passed', async () => {
    const app = await createAppWithClass();
    app.services.databaseFile.setFault({ sqlFragment: 'PRAGMA', effect: 'fail' });
    await app.launch();
    app.services.databaseFile.setFault(null);

    await press('Retry');

    expect(screen.getByLabelText(/^8A/)).toBeOnTheScreen();
  });

  test('corruption found by a query leads to the failure screen', async () => {
    const app = await createAppWithClass();
    const connection = await app.services.databaseFile.openConnection();
    jest.spyOn(app.services.databaseFile, 'openConnection').mockResolvedValue({
      ...connection,
      getAllAsync: (sql, parameters) =>
        sql.includes('JOIN logs')
          ? Promise.reject(new Error('Error code 11: database disk image is malformed'))
          : connection.getAllAsync(sql, parameters),
    });

    await app.launch();

    expect(screen.getByText(/looks damaged/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Restore a backup')).toBeOnTheScreen();
  });
});
