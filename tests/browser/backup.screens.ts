import { Buffer } from 'node:buffer';

import { expect, test } from './support/fixtures';

const SPEC_BACKUP_PATH = 'tests/fixtures/backups/spec-fields-only.json';

function createFile(text: string) {
  return { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

async function pickFile(page, app, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await app.press('Choose a file');
  await (await chooserPromise).setFiles(file);
}

function failFileWrites(page) {
  return page.evaluate(() => {
    globalThis.devServices.files.writeText = () => Promise.reject(new Error('ENOSPC'));
  });
}

async function openBackupScreen(app) {
  await app.press('Settings');
  await app.press(/^Backup, /);
}

test('backing up and restoring from the list', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openBackupScreen(app);
  await expect(app.findText(/^Automatic · /)).toBeVisible();
  await app.press('Back up now');
  await expect(app.findText('Backup made')).toBeVisible();
  await app.captureState('backup-made');
  await app.press('Share');
  await expect(app.findText('Did the copy get there?')).toBeVisible();
  await app.captureState('backup-share-question');
  await app.press('Not yet');
  await app.press('Close');
  await app.captureState('backup');
  await app.press(/^Turn on reminders/);
  await app.findText(/^The app keeps the last/).evaluate((element) => element.scrollIntoView());
  await app.captureState('backup-list');
  await app.press(/Automatic · /);
  await app.captureState('backup-file');
  await app.press('Delete this backup');
  await app.captureState('backup-delete-dialog');
  await app.press('Cancel');
  await app.press('Restore this backup');
  await app.press('Replace and restore');
  await expect(app.findText('Backup restored')).toBeVisible();
  await app.captureState('backup-restored');

  await openBackupScreen(app);
  await app.press('Restore a backup');
  await pickFile(page, app, createFile('Name,Class'));
  await expect(app.findText('This file isn’t a valid backup')).toBeVisible();
  await app.captureState('backup-restore-invalid');
  await pickFile(page, app, createFile('{"formatVersion":2}'));
  await expect(app.findText(/^Update Chalktally/)).toBeVisible();
  await app.captureState('backup-restore-too-new');
  await pickFile(page, app, SPEC_BACKUP_PATH);
  await expect(app.findText('Check and restore')).toBeVisible();
  await app.captureState('backup-restore-confirm');
  await app.setSqlFault({ sqlFragment: 'INSERT INTO logs', effect: 'fail' });
  await app.press('Replace and restore');
  await expect(app.findText('The backup wasn’t restored')).toBeVisible();
  await app.captureState('backup-restore-failed');
  await failFileWrites(page);
  await app.press('Replace and restore');
  await expect(app.findText('Restore without a way back?')).toBeVisible();
  await app.captureState('backup-restore-second-confirmation');
  await app.setSqlFault({ sqlFragment: 'INSERT INTO logs', effect: 'hang' });
  await app.press('Restore anyway');
  await expect(app.find('progressbar', 'Restoring')).toHaveAttribute('aria-valuenow', '75');
  await app.captureState('backup-restore-progress');
});

test('first run, notices and a database that fails to open', async ({ app, page }) => {
  await app.open({ now: '2027-02-01T09:00' });
  await openBackupScreen(app);
  await app.captureState('backup-empty');
  await app.press('Back');
  await app.press('Back');
  await app.press('Restore a backup');
  await app.captureState('backup-restore-first-run');
  await pickFile(page, app, SPEC_BACKUP_PATH);
  await expect(app.findText('Check and restore')).toBeVisible();
  await app.captureState('backup-restore-confirm-first-run');
  await app.setSqlFault({ sqlFragment: 'total_changes', effect: 'fail' });
  await app.press('Restore');
  await expect(app.findText('The automatic backup failed')).toBeVisible();
  await app.captureState('backup-home-notices');
  await app.press('Open Backup');
  await app.captureState('backup-automatic-failed');
  await app.press('Back up now');
  await expect(app.findText('The backup didn’t finish')).toBeVisible();
  await app.captureState('backup-manual-failed');
  await app.press('OK');
  await app.setSqlFault(null);
  await app.press('Back up now');
  await app.press('Save');
  await expect(app.findText('Copy saved')).toBeVisible();

  await app.open({ now: '2027-02-01T09:05', failSql: 'PRAGMA' });
  await app.captureState('backup-database-failure');
  await app.setSqlFault(null);
  await page.evaluate(async () => {
    const connection = await globalThis.devServices.databaseFile.openConnection();
    await connection.execAsync('PRAGMA user_version = 99');
    await connection.closeAsync();
  });
  await app.press('Retry');
  await expect(app.findText('Update Chalktally')).toBeVisible();
  await app.captureState('backup-database-too-new');
  await app.press('Restore a backup');
  await app.press(/Manual · /);
  await expect(app.findText('Check and restore')).toBeVisible();
  await app.captureState('backup-restore-confirm-database-failure');
  await app.press('Replace and restore');
  await expect(app.findText('My classes')).toBeVisible();
});
