import { deleteClass } from '@/database/classes';
import { updateSettings } from '@/database/settings';
import { createPhoneWithClass, createTestPhone } from '@/tests/support/backups';

import { isExternalCopyOverdue, recordExternalCopy } from './externalCopy';

const DAY_HOURS = 24;

async function createBackedUpPhone(backupSchedule = 'weekly') {
  const phone = await createPhoneWithClass();
  await phone.notifications.requestPermission();
  await updateSettings(phone.database, { backupSchedule });
  return { ...phone, backup: await phone.manager.createManualBackup() };
}

describe('schedule', () => {
  test.each([
    ['daily', 23.9, 'notDue'],
    ['daily', 24, 'created'],
    ['weekly', 167.9, 'notDue'],
    ['weekly', 168, 'created'],
    ['weekly', -1, 'created'],
    ['off', 1000, 'notDue'],
  ])('%s, %d hours after the last backup: %s', async (schedule, hourCount, expected) => {
    const phone = await createBackedUpPhone(schedule);
    phone.advanceHours(hourCount);

    expect(await phone.manager.runSchedule()).toBe(expected);
  });

  test('two simultaneous runs make one backup', async () => {
    const phone = await createPhoneWithClass();

    await Promise.all([phone.manager.runSchedule(), phone.manager.runSchedule()]);

    expect(await phone.listBackups()).toHaveLength(1);
  });

  test('an install without classes makes no backup', async () => {
    const phone = await createBackedUpPhone();
    await deleteClass(phone.database, phone.schoolClass.id);
    phone.advanceHours(1000);

    await phone.manager.runSchedule();

    expect(await phone.listBackups()).toEqual([phone.backup]);
  });

  test('a failure is reported even if the database cannot record it', async () => {
    const phone = await createPhoneWithClass();
    jest.spyOn(phone.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    phone.databaseFile.setFault({ sqlFragment: 'UPDATE', effect: 'fail' });

    await phone.manager.runSchedule();

    expect(await phone.manager.hasAutomaticBackupFailed()).toBe(true);
  });
});

describe('reminder', () => {
  const getScheduledDate = (phone) => phone.notifications.scheduleReminder.mock.lastCall[0].date;

  test.each([
    ['daily', new Date(2027, 0, 14, 10, 30)],
    ['weekly', new Date(2027, 0, 26, 10, 30)],
  ])('a %s backup schedules it two periods ahead', async (schedule, expected) => {
    expect(getScheduledDate(await createBackedUpPhone(schedule))).toEqual(expected);
  });

  test('the next backup moves it', async () => {
    const phone = await createBackedUpPhone('daily');
    phone.advanceHours(DAY_HOURS);

    await phone.manager.runSchedule();

    expect(getScheduledDate(phone)).toEqual(new Date(2027, 0, 15, 10, 30));
  });

  test('an overdue reminder is never scheduled in the past', async () => {
    const phone = await createBackedUpPhone('daily');
    phone.advanceHours(5 * DAY_HOURS);

    await phone.manager.updateReminder();

    expect(getScheduledDate(phone)).toEqual(new Date(2027, 0, 18, 10, 30));
  });

  test('an empty install gets none', async () => {
    const phone = await createTestPhone();
    await phone.notifications.requestPermission();

    await phone.manager.runSchedule();

    expect(phone.notifications.scheduleReminder).not.toHaveBeenCalled();
  });

  test('a backup succeeds when the notification service rejects', async () => {
    const phone = await createPhoneWithClass();
    phone.notifications.getPermission.mockRejectedValue(new Error('Unavailable'));

    expect(await phone.manager.runSchedule()).toBe('created');
  });
});

describe('copy outside the app', () => {
  const isOverdue = (phone) => isExternalCopyOverdue(phone.database, phone.clock.getNow());
  const recordCopy = (phone, backup) =>
    recordExternalCopy(phone.database, backup, phone.clock.getNow());

  test.each([
    [13.9, false],
    [14, true],
  ])('a log that is %d days old without a copy: overdue is %s', async (dayCount, expected) => {
    const phone = await createBackedUpPhone();
    phone.advanceHours(dayCount * DAY_HOURS);

    expect(await isOverdue(phone)).toBe(expected);
  });

  test('an old copy that holds every log is not overdue', async () => {
    const phone = await createBackedUpPhone();
    await recordCopy(phone, phone.backup);
    phone.advanceHours(60 * DAY_HOURS);

    expect(await isOverdue(phone)).toBe(false);
  });

  test('saving an old backup does not cover the logs made after it', async () => {
    const phone = await createBackedUpPhone();
    phone.advanceHours(1);
    await phone.addLog(phone.schoolClass.students[0], 'Late');
    phone.advanceHours(20 * DAY_HOURS);

    await recordCopy(phone, phone.backup);

    expect(await isOverdue(phone)).toBe(true);
  });

  test('saving an old backup does not move the date of a later copy back', async () => {
    const phone = await createBackedUpPhone();
    phone.advanceHours(DAY_HOURS);
    await recordCopy(phone, await phone.manager.createManualBackup());

    await recordCopy(phone, phone.backup);

    expect((await phone.getSettings()).lastExternalCopyAt).toBe(phone.clock.getNow().toISOString());
  });

  test.each([
    [13, false],
    [14, true],
  ])('%d days after a dismissal: overdue is %s', async (dayCount, expected) => {
    const phone = await createBackedUpPhone();
    phone.advanceHours(20 * DAY_HOURS);
    const externalCopyPromptDismissedAt = phone.clock.getNow().toISOString();
    await updateSettings(phone.database, { externalCopyPromptDismissedAt });
    phone.advanceHours(dayCount * DAY_HOURS);

    expect(await isOverdue(phone)).toBe(expected);
  });
});
