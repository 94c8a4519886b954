import { screen } from '@testing-library/react-native';
import { addDays, addHours } from 'date-fns';

import { getBackupPath, listBackups, TEMPORARY_PATH } from '@/backup/backupDirectory';
import { createBackup } from '@/backup/writeBackup';
import { getSettings, updateSettings } from '@/database/settings';

import { createPickedDocument, readAllData, SPEC_BACKUP_TEXT } from '../support/backups';
import { activateTile, press } from '../support/interactions';
import { advanceTime, createTestApp } from '../support/testApp';

const SCHEDULER_DELAY_MS = 500;

async function createAppWithClass(backupSchedule = 'off') {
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

async function openBackupScreen() {
  await press('Settings');
  await press(/^Backup, /);
}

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

test('acceptance 11: a daily backup appears on foreground 26 hours after the last', async () => {
  const app = await createAppWithClass('daily');
  await app.addBackup();
  await app.launch();
  await openBackupScreen();
  await advanceTime(SCHEDULER_DELAY_MS);
  expect(screen.queryByText(/^Automatic · /)).toBeNull();

  app.services.clock.setNow(addHours(app.services.clock.getNow(), 26));
  await app.enterForeground();
  await advanceTime(SCHEDULER_DELAY_MS);

  expect(screen.getByLabelText(/^Today, 12:30, Automatic/)).toBeOnTheScreen();
});

describe('launch', () => {
  test('a due backup runs without a permission request', async () => {
    const app = await createAppWithClass('weekly');

    await app.launch();
    await advanceTime(SCHEDULER_DELAY_MS);

    expect(await app.listBackups()).toMatchObject([{ kind: 'automatic' }]);
    expect(app.services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('a leftover temporary file is deleted', async () => {
    const app = await createAppWithClass();
    await app.services.files.writeText(TEMPORARY_PATH, ['{"formatVersion"']);

    await app.launch();

    expect(await app.services.files.getByteCount(TEMPORARY_PATH)).toBeNull();
  });
});

describe('notices', () => {
  test('a failed automatic backup shows on Home and Backup until one succeeds', async () => {
    const app = await createAppWithClass('weekly');
    jest.spyOn(app.services.files, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
    await app.launch();
    await advanceTime(SCHEDULER_DELAY_MS);

    await press('Open Backup');
    expect(screen.getByText('The automatic backup failed')).toBeOnTheScreen();
    await press('Back up now');

    expect(
      screen.queryByText('The automatic backup failed', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('Home says when the latest backup is over the size limit', async () => {
    const app = await createAppWithClass();
    const { fileName } = await app.addBackup();
    const entry = { name: fileName, byteCount: 201 * 1024 * 1024 };
    jest.spyOn(app.services.files, 'listFiles').mockResolvedValue([entry]);

    await app.launch();

    expect(screen.getByText('Your latest backup is too large to restore')).toBeOnTheScreen();
  });

  test.each([[['Not now']], [['Save a copy', 'Save']]])(
    'the prompt for a 14-day-old log goes after %j',
    async (labels) => {
      const app = await createAppWithClass();
      app.services.clock.setNow(addDays(app.services.clock.getNow(), 14));
      await app.launch();
      expect(screen.getByText('Save a copy outside the app')).toBeOnTheScreen();

      for (const label of labels) await press(label);

      expect(screen.getByText('My classes')).toBeOnTheScreen();
      expect(screen.queryByText('Save a copy outside the app')).toBeNull();
    },
  );
});

describe('Backup screen', () => {
  async function launchAndBackUp() {
    const app = await createAppWithClass();
    await app.launch();
    await openBackupScreen();
    await press('Back up now');
    return app;
  }

  test('a completed Save shows on the Backup screen and in Settings', async () => {
    const app = await launchAndBackUp();

    await press('Save');

    const [{ fileName }] = await app.listBackups();
    expect(app.services.sharing.saveFile).toHaveBeenCalledWith(
      getBackupPath(fileName),
      'application/json',
    );
    expect(screen.getByLabelText('Last copy outside the app, Today, 10:30')).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByText('Copy outside the app: Today')).toBeOnTheScreen();
  });

  test('a cancelled or failed Save does not count as a copy', async () => {
    const app = await launchAndBackUp();
    app.services.sharing.saveFile
      .mockResolvedValueOnce('cancelled')
      .mockRejectedValueOnce(new Error('EACCES'));

    await press('Save');
    await press('Save');

    expect(screen.getByText('The copy wasn’t saved')).toBeOnTheScreen();
    expect((await getSettings(app.database)).lastExternalCopyAt).toBeNull();
  });

  test.each([
    ['Not yet', false],
    ['Yes, it’s saved', true],
  ])('after Share, "%s" counts as a copy: %s', async (answer, expected) => {
    const app = await launchAndBackUp();

    await press('Share');
    await press(answer);

    expect((await getSettings(app.database)).lastExternalCopyAt !== null).toBe(expected);
  });

  test('a listed backup is deleted after a confirmation', async () => {
    await launchAndBackUp();
    await press('Close');

    await press(/^Today, 10:30, Manual/);
    await press('Delete this backup');
    await press('Delete');

    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
  });

  test('turning on reminders schedules one, and Off cancels it', async () => {
    const { services } = await launchAndBackUp();
    await press('Close');
    await press('Daily');

    await press(/^Turn on reminders/);
    expect(services.notifications.scheduleReminder).toHaveBeenLastCalledWith(
      expect.objectContaining({ date: new Date(2027, 0, 14, 10, 30) }),
    );
    services.notifications.cancelReminder.mockClear();
    await press('Off');

    expect(services.notifications.cancelReminder).toHaveBeenCalledTimes(1);
  });

  test('a blocked permission leads to the system settings', async () => {
    const app = await createAppWithClass('weekly');
    app.services.notifications.getPermission.mockResolvedValue('blocked');
    await app.launch();
    await openBackupScreen();

    await press(/^Turn on reminders/);

    expect(app.services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });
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
