import { screen } from '@testing-library/react-native';
import { addDays, addHours } from 'date-fns';

import { getBackupPath, TEMPORARY_PATH } from '@/backup/backupDirectory';
import { getSettings } from '@/database/settings';

import { createAppWithClass, openBackupScreen } from '../support/backupApp';
import { press } from '../support/interactions';
import { advanceTime } from '../support/testApp';

const SCHEDULER_DELAY_MS = 500;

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
