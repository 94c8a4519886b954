import { expect, test, type AppDriver } from './support/fixtures';

async function openBuilder(app: AppDriver, className: RegExp) {
  await app.press(className);
  await app.press('Report');
}

async function generateReport(app: AppDriver) {
  await app.press('Generate');
  await expect(app.find('button', 'Share')).toBeVisible();
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('a free teacher builds reports', async ({ app }) => {
  await app.open({ data: 'demo' });
  await openBuilder(app, /^7B Science/);
  await expect(app.find('radio', /^Today, \d+ logs/)).toBeVisible();
  await app.captureState('reports-builder');
  await app.press(/^Notes on logs/, 'switch');
  await scrollToTop(app.find('heading', 'Include'));
  await app.captureState('reports-builder-locked');
  await app.press('Export CSV');
  await app.captureState('reports-csv-dialog');
  await app.press('Cancel');

  await app.setSqlFault({ sqlFragment: 'AS behaviourName', effect: 'fail' });
  await app.press('Generate');
  await expect(app.findText('Couldn’t make the report')).toBeVisible();
  await app.captureState('reports-failed');
  await app.setSqlFault(null);
  await app.press('Retry');
  await expect(app.find('button', 'Share')).toBeVisible();
  await app.captureState('reports-preview-free');
  await scrollToTop(app.find('heading', 'Logs'));
  await app.press('Save');
  await expect(app.findText('7B Science 2026-11-09 to 2027-01-29.pdf')).toBeVisible();
  await app.captureState('reports-preview-logs');

  await app.press('Back');
  await app.press('Student', 'radio');
  await app.captureState('reports-builder-student-list');
  await app.press('Each student', 'radio');
  await app.press('28 students, Change');
  await app.captureState('reports-builder-checklist');
  await app.setSqlFault({ sqlFragment: 'AS behaviourName', effect: 'hang' });
  await app.press('Generate');
  await expect(app.findText('Making your report')).toBeVisible();
  await app.captureState('reports-progress');
});

test('a Plus teacher sets defaults and reports on each student', async ({ app, page }) => {
  await app.open({ data: 'demo', billing: 'purchased' });
  await app.press('Settings');
  await app.press(/^Report defaults/);
  await app.captureState('reports-defaults');
  await app.press('Back');
  await app.press(/^Export all logs/);
  await app.captureState('reports-export-all-dialog');
  await app.press('Cancel');
  await app.press(/^Logo/);
  const chooserEvent = page.waitForEvent('filechooser');
  await app.press('Choose logo');
  await (await chooserEvent).setFiles('dev/favicon.png');
  await expect(app.find('button', 'Change logo')).toBeVisible();
  await app.press('Back');
  await app.press('Back');

  await openBuilder(app, /^7B Science/);
  await app.press('Each student', 'radio');
  await generateReport(app);
  await app.press('Next student');
  await app.captureState('reports-preview-plus');
  await scrollToTop(app.find('heading', 'Categories'));
  await app.captureState('reports-preview-charts');
  await app.press('Share');
  await app.captureState('reports-share-dialog');
});

test('reports on edge cases', async ({ app }) => {
  await app.open({ data: 'edgeCases' });
  await openBuilder(app, /^No logs/);
  await expect(app.find('radio', /^Today, 0 logs/)).toBeVisible();
  await app.captureState('reports-builder-no-term');
  await app.press(/^Custom/, 'radio');
  await scrollToTop(app.find('radio', /^Custom/));
  await app.captureState('reports-builder-custom');
  await generateReport(app);
  await app.captureState('reports-preview-empty');
  for (let index = 0; index < 3; index++) await app.press('Back');

  await openBuilder(app, /^Long names/);
  await app.press('Student', 'radio');
  await app.press(/^Alexandria/, 'radio');
  await app.captureState('reports-builder-long-names');
  await generateReport(app);
  await app.captureState('reports-preview-long-names');
});
