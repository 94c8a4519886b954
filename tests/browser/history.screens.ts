import { expect, test } from './support/fixtures';

const SEARCH_LABEL = 'Search names and notes';

test('recent logs and log edit', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await app.press('Recent logs');
  await expect(app.findText('Today')).toBeVisible();
  await app.captureState('history-recent');
  await app.press('7B Science', 'radio');
  await app.press('Negative', 'radio');
  await app.fill(SEARCH_LABEL, 'REMINDER');
  await expect(app.find('button', /, negative$/)).toBeVisible();
  await expect(page.getByRole('button', { name: /:\d\d, (?!.*reminder)/ })).toHaveCount(0);
  await app.captureState('history-filtered');

  await app.press(/Settled after a reminder/);
  await expect(app.findText('Edit log')).toBeVisible();
  await app.captureState('history-edit');
  await app.press(/^Behaviour, /);
  await app.captureState('history-edit-behaviour');
  await app.press('Late, negative', 'radio');
  await app.setSqlFault({ sqlFragment: 'UPDATE logs', effect: 'fail' });
  await app.press('Save');
  await expect(app.findText('Nothing was saved')).toBeVisible();
  await app.captureState('history-edit-failed');
  await app.setSqlFault(null);
  await app.press('Save');
  await expect(app.findText('Log updated')).toBeVisible();

  await app.fill(SEARCH_LABEL, '100%');
  await expect(app.findText('No logs match')).toBeVisible();
  await app.captureState('history-no-match');
  await app.setSqlFault({ sqlFragment: 'SELECT DISTINCT', effect: 'fail' });
  await app.press('Positive', 'radio');
  await expect(app.findText('Couldn’t load this')).toBeVisible();
  await app.captureState('history-error');
  await app.setSqlFault(null);
  await app.press('Retry');
  await app.press('Show all logs');

  await page.getByTestId('logList').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    expect(await app.findText('Friday 8 January').count()).toBe(1);
  }).toPass({ intervals: [250] });
});

test('a whole-class log', async ({ app, page }) => {
  await app.open({ data: 'edgeCases' });
  await app.press(/^No logs/);
  await app.press('Whole class');
  await app.press('On task, positive', 'radio');
  await app.press('Save for 6 students');
  await expect(app.find('button', 'Undo')).toBeVisible();
  await app.press('Back');
  await app.press('Recent logs');
  await app.press(/^No logs/, 'radio');
  await app.press(/^On task · 6 students/);
  await app.captureState('history-batch-expanded');
  await app.press(/^Ben Carter, On task/);
  await app.press(/^Time, /);
  await page.getByLabel('Time picker').fill('23:00');
  await app.findText(/in the future/).scrollIntoViewIfNeeded();
  await app.captureState('history-edit-future');
  await page.getByLabel('Time picker').fill('09:15');
  await app.press('Save');
  await app.captureState('history-edit-scope');
  await app.press('Change for this student');
  await expect(app.findText('On task · 5 of 6 students')).toBeVisible();
  await app.press(/^On task · 5 of 6/);
  await app.captureState('history-batch-split');
  await app.press(/^On task, 09:15, Ben Carter/);
  await app.captureState('history-edit-batch');
  await app.press('Delete log');
  await app.captureState('history-delete-scope');
  await app.press('Delete for all 6 students');

  await app.press(/^Long names/, 'radio');
  await expect(app.find('button', /Alexandria.*tive$/)).toBeVisible();
  await app.captureState('history-long-names');
  await app.press(/Alexandria.*tive$/);
  await app.captureState('history-edit-long-names');
});

test('recent logs without logs', async ({ app }) => {
  await app.open();
  await app.press('Create your first class');
  await app.fill('Class name', '7B Science');
  await app.press('Save');
  await app.press('Recent logs');
  await expect(app.findText('No logs yet')).toBeVisible();
  await app.captureState('history-empty');
});
