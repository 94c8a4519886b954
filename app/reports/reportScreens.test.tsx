import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/database/settings';
import { updateStudent } from '@/database/students';
import { createFakeBilling } from '@/dev/fakeBilling';
import { findControl, pickDateTime, press } from '@/tests/support/interactions';
import { createTestApp } from '@/tests/support/testApp';

const PDF_PATH = 'cache/exports/7B 2026-12-14 to 2027-01-12.pdf';

let app, schoolClass, billing;

beforeEach(async () => {
  billing = createFakeBilling('free', { getNow: () => app.services.clock.getNow() });
  app = await createTestApp({ billing });
  schoolClass = await app.addClass('7B', ['Aisha Khan', 'Ben Carter', 'Finn O’Brien']);
  const [aisha, ben] = schoolClass.students;
  await app.addLog(aisha, 'On task', '2027-01-12T09:00:00', 'Helped Ben');
  await app.addLog(ben, 'Late', '2027-01-06T09:00:00');
  await app.addLog(ben, 'Teamwork', '2026-10-01T09:00:00');
});

async function openBuilder() {
  await app.launch();
  await press(/^7B/);
  await press('Report');
}

async function openPreview() {
  await openBuilder();
  await press('Generate');
}

function getPrintedHtml() {
  return app.services.printer.createPdf.mock.lastCall[0];
}

async function readSavedFile() {
  const [path] = app.services.sharing.saveFile.mock.lastCall;
  return Buffer.from(await app.services.files.readBytes(path)).toString();
}

describe('Report Builder', () => {
  test('each range shows its dates and its number of logs', async () => {
    await updateSettings(app.database, { termStart: '2027-01-07', termEnd: '2027-03-26' });
    await openBuilder();

    const rows = screen.getAllByRole('radio', { name: /logs?, / });

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Today, 1 log, 12 Jan 2027',
      'Last 7 Days, 2 logs, 6 Jan 2027 – 12 Jan 2027',
      'Last 30 Days, 2 logs, 14 Dec 2026 – 12 Jan 2027',
      'This Term, 1 log, 7 Jan 2027 – 26 Mar 2027',
      'This Year, 3 logs, 1 Aug 2026 – 12 Jan 2027',
      'Custom, 1 log, 7 Jan 2027 – 12 Jan 2027',
    ]);
  });

  test('This Term is disabled until its link has led to term dates', async () => {
    await openBuilder();
    expect(await findControl(/^This Term/)).toBeDisabled();

    await press('Set term dates');
    await pickDateTime('First day', '2027-01-04');
    await pickDateTime('Last day', '2027-03-26');
    await press('Save');

    expect(await findControl('This Term, 2 logs, 4 Jan 2027 – 26 Mar 2027')).toBeEnabled();
  });

  test('a custom range includes both days', async () => {
    await openBuilder();

    await press(/^Custom/);
    await pickDateTime('From', '2026-10-01');
    await pickDateTime('To', '2027-01-06');

    expect(await findControl('Custom, 2 logs, 1 Oct 2026 – 6 Jan 2027')).toBeChecked();
  });

  test('a custom range that ends before it starts disables Generate', async () => {
    await openBuilder();

    await press(/^Custom/);
    await pickDateTime('To', '2026-10-01');

    expect(await findControl('Generate')).toBeDisabled();
  });

  test.each([
    ['a report without summary, logs or charts', [/^Summary, /, /^Individual logs/]],
    ['an empty checklist', ['Each student', '3 students, Change', 'Select none']],
  ])('%s disables Generate', async (_, labels) => {
    await openBuilder();

    for (const label of labels) await press(label);

    expect(await findControl('Generate')).toBeDisabled();
  });

  test('a locked option opens the Paywall', async () => {
    await openBuilder();

    await press(/^Charts.*locked$/);

    expect(await findControl(/^Restore purchases/)).toBeOnTheScreen();
  });

  test('the student scope reports on the chosen student', async () => {
    await openBuilder();

    await press('Student');
    await press('Ben Carter');
    await press('Generate');

    expect(getPrintedHtml()).toContain('Ben Carter');
    expect(getPrintedHtml()).not.toContain('Aisha');
  });

  test('opened from Student Detail, it reports on that student', async () => {
    await app.launch();
    await press(/^7B/);
    await press('Summary');
    await press(/^Finn O’Brien, \+/);

    await press('Report');
    await press('Generate');

    expect(getPrintedHtml()).toContain('<title>Finn O’Brien');
  });

  test('the each-student scope omits unchecked students and those who have left', async () => {
    await updateStudent(app.database, schoolClass.students[2].id, { archived: true });
    await openBuilder();

    await press('Each student');
    await press('2 students, Change');
    await press('Aisha Khan');
    await press('Generate');

    expect(getPrintedHtml().match(/<h1.*<\/h1>/g)).toEqual([expect.stringContaining('Ben Carter')]);
  });

  test('the CSV follows the notes toggle', async () => {
    await openBuilder();
    await press('Export CSV');
    await press('Save');
    expect(await readSavedFile()).not.toContain('Helped Ben');

    await press(/^Notes on logs/);
    await press('Export CSV');
    await press('Save');

    expect(await readSavedFile()).toContain('Helped Ben');
  });
});

describe('preview', () => {
  test('progress shows while the PDF is printed', async () => {
    app.services.printer.createPdf.mockReturnValueOnce(new Promise(() => undefined));

    await openPreview();

    expect(screen.getByRole('progressbar', { name: 'Creating the PDF…' })).toBeOnTheScreen();
  });

  test('Retry after a failure uses the same choices', async () => {
    app.services.printer.createPdf.mockRejectedValueOnce(new Error('Disk full'));
    await openBuilder();
    await press(/^Notes on logs/);
    await press('Generate');

    await press('Retry');

    expect(screen.getByText('Helped Ben')).toBeOnTheScreen();
  });

  test('the builder keeps its choices after a failure', async () => {
    app.services.printer.createPdf.mockRejectedValueOnce(new Error('Disk full'));
    await openBuilder();
    await press(/^Today/);
    await press('Generate');

    await press('Change choices');

    expect(await findControl(/^Today/)).toBeChecked();
  });

  test('Print passes the PDF to the system', async () => {
    await openPreview();

    await press('Print');

    expect(app.services.printer.printPdf).toHaveBeenCalledWith(PDF_PATH);
  });

  test.each([
    ['saved', ['Saved']],
    ['cancelled', []],
  ])('the Save result %j shows %j', async (result, expected) => {
    app.services.sharing.saveFile.mockResolvedValue(result);
    await openPreview();

    await press('Save');

    expect(screen.queryAllByText('Saved').map(({ props }) => props.children)).toEqual(expected);
  });

  test('a failed Save is reported', async () => {
    app.services.sharing.saveFile.mockRejectedValue(new Error('Disk full'));
    await openPreview();

    await press('Save');

    expect(screen.getByText('Couldn’t save the file')).toBeOnTheScreen();
  });

  test('a return to the foreground does not rewrite the PDF', async () => {
    await openPreview();

    await app.enterForeground();

    expect(app.services.printer.createPdf).toHaveBeenCalledTimes(1);
  });

  test('Next student shows the following section', async () => {
    await openBuilder();
    await press('Each student');
    await press('Generate');

    await press('Next student');

    expect(screen.getByRole('heading', { name: 'Ben Carter' })).toBeOnTheScreen();
  });

  test('a PDF of several students is shared only after a confirmation', async () => {
    await openBuilder();
    await press('Each student');
    await press('Generate');
    await press('Share');
    expect(app.services.sharing.shareFile).not.toHaveBeenCalled();

    await press('Share all');

    expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
      'cache/exports/7B students 2026-12-14 to 2027-01-12.pdf',
      'application/pdf',
    );
  });

  test('a Plus preview has the charts and no upgrade footer', async () => {
    billing.setState('purchased');

    await openPreview();

    expect(screen.getByText('Weekly trend')).toBeOnTheScreen();
    expect(screen.queryByText(/Upgrade/)).toBeNull();
  });

  test('the next launch deletes the PDF', async () => {
    await openPreview();
    expect(await app.services.files.getByteCount(PDF_PATH)).toBeGreaterThan(0);

    await app.launch();

    expect(await app.services.files.getByteCount(PDF_PATH)).toBeNull();
  });
});

describe('Settings', () => {
  test('Report defaults apply to the next report', async () => {
    await updateSettings(app.database, { paperSize: 'a4' });
    await app.launch();
    await press('Settings');
    await press(/^Report defaults/);

    await press(/^Notes on logs/);
    await press(/^US Letter/);
    await openPreview();

    expect(app.services.printer.createPdf).toHaveBeenCalledWith(
      expect.stringContaining('Helped Ben'),
      expect.objectContaining({ paperSize: 'letter' }),
      PDF_PATH,
    );
  });

  test('Export all logs saves every log', async () => {
    await app.launch();
    await press('Settings');

    await press(/^Export all logs/);
    await press('Save');

    expect(await readSavedFile()).toMatch(/Teamwork.*Late.*On task/s);
  });
});
