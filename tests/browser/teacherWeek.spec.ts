import { generateStudentInputs } from '@/dev/sampleData/names';
import { formatStudentName } from '@/domain/student';

import { enterForeground, setBillingState } from './support/billing';
import { expect, test, type AppDriver } from './support/fixtures';
import { swipe } from './support/touch';

const CLASS_NAMES = ['7B Science', '8A Science', 'Form group'];

async function createClassWithStudents(app: AppDriver, name: string, classIndex: number) {
  await app.press(classIndex === 0 ? 'Create your first class' : 'New class');
  await app.fill('Class name', name);
  await app.press('Save');
  await app.press(new RegExp(`^${name}`));
  await app.press('Add students');
  await app.fill(
    'Paste or type names',
    generateStudentInputs(classIndex, 30).map(formatStudentName).join('\n'),
  );
  await app.press('Preview');
  await app.press('Add 30 students');
  await expect(app.findText('30 students added')).toBeVisible();
  await app.press('Back');
}

async function expectCounts(app: AppDriver, name: string, counts: string) {
  await expect(app.find('button', `${name}, ${counts}`)).toBeVisible();
}

async function downloadFile(app: AppDriver, page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await app.press(buttonName);
  return downloadEvent;
}

test('a teacher’s week, from the first run to a restore on an empty install', async ({
  app,
  page,
}) => {
  await test.step('Monday: set up three classes', async () => {
    await app.open({ now: '2027-01-11T08:30' });
    for (const [index, name] of CLASS_NAMES.entries())
      await createClassWithStudents(app, name, index);
  });

  await test.step('Monday: teach a lesson, with a mistake and an undo', async () => {
    await app.press(/^7B Science/);
    await swipe(app.find('button', /^Aisha Khan/), 80);
    await app.press('Great answer, positive');
    await expectCounts(app, 'Aisha Khan', '+1, −0');
    await swipe(app.find('button', /^Ben Carter/), -80);
    await app.press('Calling out, negative');
    await app.press('Undo');
    await expectCounts(app, 'Ben Carter', '+0, −0');
    await swipe(app.find('button', /^Amara Okafor/), -80);
    await app.press('Late, negative');
    await app.press('Whole class');
    await app.press('On task, positive', 'radio');
    await app.press('Save for 30 students');
    await expectCounts(app, 'Amara Okafor', '+1, −1');
  });

  await test.step('Monday: the counts survive a restart', async () => {
    await app.open({ now: '2027-01-11T15:00' });
    await app.press(/^7B Science/);
    await expectCounts(app, 'Aisha Khan', '+2, −0');
  });

  await test.step('Tuesday: correct yesterday’s log', async () => {
    await app.open({ now: '2027-01-12T09:00' });
    await app.press('Recent logs');
    await app.press(/^Late, /);
    await app.press(/^Behaviour, /);
    await app.press('Missing equipment, negative', 'radio');
    await app.press('Save');
    await expect(app.find('button', /^Missing equipment, .*Amara Okafor/)).toBeVisible();
  });

  await test.step('Wednesday: save a report for a parent', async () => {
    await app.open({ now: '2027-01-13T16:00' });
    await app.press(/^7B Science/);
    await app.longPress(/^Aisha Khan/);
    await app.press('Report');
    await app.press('Generate');
    const report = await downloadFile(app, page, 'Save');
    expect(report.suggestedFilename()).toMatch(/^Aisha Khan 2026-12-15 to 2027-01-13\.pdf/);
  });

  await test.step('Thursday: upgrade for the heatmap, then lapse', async () => {
    await app.open({ now: '2027-01-14T16:00' });
    await app.press(/^7B Science/);
    await app.press('Heatmap');
    await app.press(/^Upgrade/);
    await app.press(/^Subscribe for/);
    await expect(app.findText(/^Most on Mondays/)).toBeVisible();
    await setBillingState(page, 'lapsed');
    await enterForeground(page);
    await expect(app.find('button', /^Upgrade/)).toBeVisible();
  });

  const backupPath = await test.step('Friday: save a backup', async () => {
    await app.open({ now: '2027-01-15T16:00' });
    await app.press('Settings');
    await app.press(/^Backup, /);
    await app.press('Back up now');
    return (await downloadFile(app, page, 'Save')).path();
  });

  await test.step('Saturday: restore onto an empty install', async () => {
    const origin = new URL(page.url()).origin;
    await page.goto('about:blank');
    const session = await page.context().newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await app.open({ now: '2027-01-16T10:00' });
    await app.press('Restore a backup');
    const chooserEvent = page.waitForEvent('filechooser');
    await app.press('Choose a file');
    await (await chooserEvent).setFiles(backupPath);
    await app.press('Restore');

    await expect(page.getByRole('button', { name: /, 30 students, / })).toHaveCount(3);
    await app.press('Recent logs');
    await expect(app.findText('On task · 30 students')).toBeVisible();
    await expect(app.find('button', /^Missing equipment, .*Amara Okafor/)).toBeVisible();
  });
});
