import { expect, test } from './support/fixtures';

test('the locked heatmap', async ({ app }) => {
  await app.open({ data: 'demo', billing: 'lapsed' });
  await app.press(/^7B Science/);
  await app.press(/^Heatmap/);
  await expect(app.find('button', 'Upgrade')).toBeVisible();
  await app.captureState('heatmap-locked');
});

test('a class heatmap and its day list', async ({ app, page }) => {
  await app.open({ data: 'demo', billing: 'purchased' });
  await app.press(/^7B Science/);
  await app.press(/^Heatmap/);
  await expect(app.findText(/^Most on/)).toBeVisible();
  await app.captureState('heatmap-all');
  await app.press('Negative', 'radio');
  await app.captureState('heatmap-negative');
  await app.press(/^Most on/);
  await expect(app.find('button', /, negative$/)).toBeVisible();
  await app.captureState('heatmap-day-list');

  for (const date of ['2027-01-09', '2027-01-10']) {
    await app.press(/, negative$/);
    await app.press(/^Date, /);
    await page.getByLabel('Date picker').fill(date);
    await app.press('Save');
    await expect(app.findText('Edit log')).toBeHidden();
  }
  await app.press('Back');
  await expect(app.find('button', /^Sundays.*1 negative log$/)).toBeVisible();
  await app.captureState('heatmap-weekend');
});

test('heatmap extremes', async ({ app }) => {
  await app.open({ data: 'edgeCases', billing: 'purchased' });

  async function openHeatmap(className: string) {
    await app.press(new RegExp(`^${className}`));
    await app.press(/^Heatmap/);
  }

  async function captureAndReturnHome(stateName: string) {
    await app.captureState(stateName);
    await app.press('Back');
    await app.press('Back');
  }

  await openHeatmap('No logs');
  await expect(app.findText('No logs yet')).toBeVisible();
  await captureAndReturnHome('heatmap-no-logs');
  await openHeatmap('One log');
  await captureAndReturnHome('heatmap-one-log');
  await openHeatmap('Only negative');
  await app.captureState('heatmap-only-negative');
  await app.press('Positive', 'radio');
  await captureAndReturnHome('heatmap-no-match');
  await openHeatmap('Long names');
  await captureAndReturnHome('heatmap-long-names');
  await openHeatmap('Full year');
  await app.press('All time', 'radio');
  await app.press('Positive', 'radio');
  await app.captureState('heatmap-full-year');
  await app.setSqlFault({ sqlFragment: 'GROUP BY weekday', effect: 'fail' });
  await app.press('Negative', 'radio');
  await expect(app.findText('Couldn’t load this')).toBeVisible();
  await app.captureState('heatmap-error');
});
