import { readFileSync } from 'node:fs';

import { updateSettings } from '@/database/settings';
import { listWeekdays } from '@/dev/sampleData/generateLogs';
import { insertSampleLogs } from '@/dev/sampleData/insertSampleData';
import { createDateRange } from '@/domain/dateRange';
import { generateReport } from '@/reports/generateReport';
import { insertPageRule } from '@/services/pageSetup';

import { createReportSchool } from '../support/reportSchool';
import { createStudentNames } from '../support/testSchool';
import { expect, test } from './support/fixtures';
import { printToPdf } from './support/pdf';

const IN_RANGE = '2026-12-01T09:15:00';

function readFont(weightName: string) {
  const path = `@expo-google-fonts/inter/${weightName}/Inter_${weightName}.ttf`;
  return readFileSync(require.resolve(path), 'base64');
}

async function printReport(browser, school, request) {
  let html;
  const printer = {
    loadFonts: async () => ({
      400: readFont('400Regular'),
      600: readFont('600SemiBold'),
      700: readFont('700Bold'),
    }),
    createPdf: async (source, pageSetup) => {
      html = insertPageRule(source, pageSetup);
    },
  };
  await generateReport(school.database, { ...school, printer }, request);
  return printToPdf(browser, html, test.info().outputPath('report.pdf'));
}

function addSampleLogs(school, firstDay: string, logsPerDay: number) {
  return insertSampleLogs(school.database, school.source, {
    studentIdsByClass: [school.students.map(({ id }) => id)],
    days: listWeekdays(firstDay, '2026-12-18'),
    logsPerDay,
    seed: 3,
  });
}

test('the saved report prints offline in the embedded font', async ({ app, page, browser }) => {
  await app.open({ data: 'demo', billing: 'purchased' });
  await app.press(/^7B Science/);
  await app.press('Report');
  await app.press('Generate');
  const downloadEvent = page.waitForEvent('download');
  await app.press('Save');
  const html = readFileSync(await (await downloadEvent).path(), 'utf8');

  const pdf = await printToPdf(browser, html, test.info().outputPath('report.pdf'));

  expect(pdf.requestedUrls).toEqual([]);
  expect(pdf.pageSize).toBe('A4');
  expect(pdf.pages[0]).toMatch(/^Riverside Academy · Behaviour report\s+7B Science/);
  expect(pdf.pages[0]).toContain('9 Nov 2026 – 29 Jan 2027');
  expect(pdf.pages[0]).toContain('Weekly trend');
  expect(new Set(pdf.fonts.map(({ name }) => name))).toEqual(
    new Set(['Inter-Regular', 'Inter-SemiBold', 'Inter-Bold']),
  );
  expect(pdf.fonts.filter(({ isEmbedded }) => !isEmbedded)).toEqual([]);
});

test('each student has their own pages, from a cover to a footer', async ({ browser }) => {
  const names = ['Aisha Khan', 'Ben Carter', 'Finn O’Brien'];
  const school = await createReportSchool(names);
  await addSampleLogs(school, '2026-11-02', 4);

  const { pages } = await printReport(browser, school, school.createRequest('eachStudent'));

  const namesByPage = pages.map((text) => names.filter((name) => text.includes(name)));
  expect(namesByPage.map((pageNames) => pageNames.length)).toEqual(pages.map(() => 1));
  for (const name of names) {
    const studentPages = pages.filter((text) => text.includes(name));
    expect(studentPages.length).toBeGreaterThan(1);
    expect(studentPages[0]).toMatch(/^Riverside Academy · Behaviour report/);
    expect(studentPages.at(-1)).toMatch(/Upgrade to Chalktally Plus .*\.$/);
  }
});

test('a year-long class report prints every log, with headings on each page', async ({
  browser,
}) => {
  const school = await createReportSchool(createStudentNames(30));
  await school.grantPlus();
  await addSampleLogs(school, '2026-01-05', 8);
  const range = createDateRange('2026-01-05', '2026-12-18');

  const { pages } = await printReport(
    browser,
    school,
    school.createRequest('class', {}, { range }),
  );

  const rows = pages.join('\n').match(/^ ?\w{3} \d+ \w{3} \d\d:\d\d Student \d+ [+−]/gm);
  expect(rows).toHaveLength((await school.listLogs()).length);
  expect(pages.slice(2, -1).filter((text) => !text.includes('Date Time Student'))).toEqual([]);
});

test('no page break divides a row', async ({ browser }) => {
  const school = await createReportSchool();
  const note = ['NoteStart', ...Array(12).fill('middle'), 'NoteEnd'].join('\n');
  for (let index = 0; index < 12; index++) {
    await school.addLog(school.students[0], 'On task', IN_RANGE, note);
  }
  const request = school.createRequest('student', { includeNotes: true });

  const { pages } = await printReport(browser, school, request);

  const countPerPage = (word: string) => pages.map((text) => text.split(word).length - 1);
  expect(pages.length).toBeGreaterThan(3);
  expect(countPerPage('NoteEnd')).toEqual(countPerPage('NoteStart'));
});

test('names and notes print as typed', async ({ browser }) => {
  const school = await createReportSchool(['<b>Bo</b> "A"&B', 'Zoë Nguyễn', 'ليلى الحسن']);
  const [bo, zoe, layla] = school.students;
  await school.addLog(bo, 'On task', IN_RANGE, '<img src="a.png"> &amp;\n1 -> 2 $& </head>');
  await school.addLog(zoe, 'On task', IN_RANGE, 'Ж'.repeat(1000));
  await school.addLog(layla, 'Late', IN_RANGE);
  const request = school.createRequest('class', { includeNotes: true });

  const { rawText } = await printReport(browser, school, request);

  expect(rawText).toContain('<b>Bo</b> "A"&B');
  expect(rawText).toContain('Zoë Nguyễn');
  expect(rawText).toContain('<img src="a.png"> &amp;\n1 -> 2 $& </head>');
  expect(rawText.match(/Ж/g)).toHaveLength(1000);
  // Poppler returns shaped Arabic letters, whose order varies by version.
  expect([...rawText.normalize('NFKC')]).toEqual(expect.arrayContaining([...'الحسن']));
});

test('an empty period prints on one US Letter page', async ({ browser }) => {
  const school = await createReportSchool();
  await updateSettings(school.database, { paperSize: 'letter' });

  const pdf = await printReport(browser, school, school.createRequest('student'));

  expect(pdf.pageSize).toBe('letter');
  expect(pdf.pages).toEqual([expect.stringContaining('No behaviour was logged in this period.')]);
});
