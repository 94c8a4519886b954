import { expect, test, type AppDriver } from './support/fixtures';

async function scrollToHeading(app: AppDriver, name: string | RegExp) {
  await app
    .find('heading', name)
    .evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
}

async function openSummary(app: AppDriver, className: RegExp) {
  await app.press(className);
  await app.press('Summary');
  await expect(app.find('heading', 'Students')).toBeVisible();
}

async function pressBack(app: AppDriver, screenCount: number) {
  for (let index = 0; index < screenCount; index++) await app.press('Back');
}

async function pickDate(app: AppDriver, page, label: string, date: string) {
  await app.press(new RegExp(`^${label}, `));
  await page.getByLabel(`${label} picker`).fill(date);
}

test('class summary, student detail and student editor', async ({ app, page }) => {
  await app.open({ data: 'demo' });
  await openSummary(app, /^7B Science/);
  await app.captureState('insights-class');
  await scrollToHeading(app, 'Top behaviours');
  await app.captureState('insights-class-breakdown');
  await scrollToHeading(app, 'No praise lately');
  await app.captureState('insights-class-students');
  await app.find('heading', 'Latest logs').evaluate((heading) => heading.scrollIntoView());
  await app.captureState('insights-class-logs');

  await app.press(/^Aisha Khan, \+/);
  await expect(app.find('button', /Edit student/)).toBeVisible();
  await app.captureState('insights-student');
  await app.press('7 days', 'radio');
  await app.press('Show weekly numbers');
  await scrollToHeading(app, 'Weekly trend');
  await app.captureState('insights-student-numbers');
  await app.press('Custom', 'radio');
  await pickDate(app, page, 'To', '2026-12-01');
  await expect(app.findText('The end can’t be before the start.')).toBeVisible();
  await app.captureState('insights-custom-invalid');

  await app.press(/Edit student/);
  await app.captureState('insights-student-edit');
  await app.press('Delete student');
  await expect(app.findText(/This removes the student and \d+ logs/)).toBeVisible();
  await app.captureState('insights-student-delete-dialog');
  await app.press('Cancel');
  await app.press(/^Has left this class/);
  await app.press('Aisha Khan');
  await expect(app.findText('Their logs are kept in summaries and reports.')).toBeVisible();
  await app.captureState('insights-student-left');

  await app.open({ data: 'demo', now: '2027-02-08T14:30' });
  await openSummary(app, /^8A Science/);
  await expect(app.findText('This term has ended.')).toBeVisible();
  await app.captureState('insights-term-ended');
});

test('summaries of sparse, large and long-named data', async ({ app }) => {
  await app.open({ data: 'edgeCases' });
  await openSummary(app, /^No logs/);
  await app.captureState('insights-class-no-logs');
  await app.press(/, \+0, −0$/);
  await expect(app.find('button', 'Log a behaviour')).toBeVisible();
  await app.captureState('insights-student-no-logs');
  await pressBack(app, 3);

  await openSummary(app, /^One log/);
  await app.press('All time', 'radio');
  await app.captureState('insights-class-one-log');
  await scrollToHeading(app, 'Categories');
  await app.captureState('insights-class-no-praise');
  await pressBack(app, 2);

  await openSummary(app, /^Only negative/);
  await app.press(/, \+0, −8$/);
  await expect(app.find('button', /Edit student/)).toBeVisible();
  await app.captureState('insights-student-only-negative');
  await pressBack(app, 3);

  await openSummary(app, /^Full year/);
  await app.press('All time', 'radio');
  await expect(app.find('img', /^Line chart of 5[23] weeks/)).toBeVisible();
  await scrollToHeading(app, 'Weekly trend');
  await app.captureState('insights-class-full-year');
  await pressBack(app, 2);

  await openSummary(app, /^Long names/);
  await scrollToHeading(app, 'No praise lately');
  await app.captureState('insights-class-long-names');
  await app.press(/^Alexandria.*, \+\d+, −\d+$/);
  await expect(app.find('button', /Edit student/)).toBeVisible();
  await app.captureState('insights-student-long-name');
});
