import { updateLogs } from '@/database/logs';
import { getSettings } from '@/database/settings';
import { updateStudent } from '@/database/students';
import { deleteLogoFile } from '@/services/logoFiles';
import { createFakeDeviceServices } from '@/tests/support/fakeServices';
import { createReportSchool, LOGO_BASE64 } from '@/tests/support/reportSchool';

import { generateReport } from './generateReport';

const IN_RANGE = '2026-12-01T09:15:00';

let school, printer, aisha, ben, finn;

beforeEach(async () => {
  school = await createReportSchool();
  printer = createFakeDeviceServices().printer;
  [aisha, ben, finn] = school.students;
});

async function generate(scope, options = {}, fields = {}, control = {}) {
  const request = school.createRequest(scope, options, fields);
  const result = await generateReport(school.database, { ...school, printer }, request, control);
  const [html] = printer.createPdf.mock.lastCall;
  const text = html
    .slice(html.indexOf('<body>'))
    .replace(/<\/?bdi>/g, '')
    .replace(/(<[^>]+>|\s)+/g, ' ');
  return { ...result, html, text };
}

describe('content', () => {
  test('the cover has the school, student, class, grade, year and period', async () => {
    expect((await generate('student')).text).toContain(
      'Riverside Academy · Behaviour report Aisha Khan 7B Science · Grade 7 · 2026–27 ' +
        'Period covered 2 Nov 2026 – 18 Dec 2026',
    );
  });

  test('an empty period says so in place of the summary', async () => {
    const { text } = await generate('class');
    expect(text).toContain('No behaviour was logged in this period.');
    expect(text).not.toContain('Strengths');
  });

  test('the totals say how many came from whole-class logs', async () => {
    await school.addLog(school.students, 'Teamwork', IN_RANGE);
    await school.addLog(aisha, 'On task', IN_RANGE);
    await school.addLog(aisha, 'Late', IN_RANGE);

    expect((await generate('student')).text).toContain(
      '2 Positive 1 Negative 67% Positive share ' +
        '3 logs in total. 1 came from whole-class or group logs (1 positive, 0 negative).',
    );
  });

  test('strengths precede a more frequent negative behaviour', async () => {
    for (const name of ['Late', 'Late', 'On task']) await school.addLog(aisha, name, IN_RANGE);

    expect((await generate('student')).text).toContain('Strengths On task 1 To work on Late 2');
  });

  test('a class report lists each student, with logs or without', async () => {
    await school.addLog(ben, 'On task', IN_RANGE);

    expect((await generate('class')).text).toContain(
      'Aisha Khan 0 0 – Ben Carter 1 0 100% Finn O’Brien 0 0 –',
    );
  });

  test('logs are listed newest first under their month', async () => {
    await school.addLog(aisha, 'On task', IN_RANGE);
    await school.addLog(aisha, 'Late', '2026-11-03T14:00:00');

    expect((await generate('student')).text).toMatch(
      /Dec 2026 .* Tue 1 Dec 09:15 \+ On task Learning Nov 2026 .* Tue 3 Nov 14:00 − Late/,
    );
  });

  test('a class report merges a whole-class log, apart from a log edited since', async () => {
    const [, benLog] = await school.addLog(school.students, 'Teamwork', IN_RANGE);
    await updateLogs(school.database, school.source, [benLog.id], { note: 'Led the group' });

    const { report } = await generate('class');

    expect(report.sections[0].logEntries.map((entry) => entry.studentNames)).toEqual([
      ['Ben Carter'],
      ['Aisha Khan', 'Finn O’Brien'],
    ]);
  });

  test.each([
    ['includeSummary', 'Strengths'],
    ['includeLogs', '09:15'],
    ['includeNotes', 'Kept going'],
  ])('%s controls the text %j', async (name, expectedText) => {
    await school.addLog(aisha, 'On task', IN_RANGE, 'Kept going');

    expect((await generate('student', { [name]: true })).text).toContain(expectedText);
    expect((await generate('student', { [name]: false })).text).not.toContain(expectedText);
  });
});

describe('privacy', () => {
  test('a student report holds no other name, log or whole-class note', async () => {
    await school.addLog(school.students, 'Teamwork', IN_RANGE, 'Everyone but Finn');
    await school.addLog(ben, 'Unkind words', IN_RANGE);

    const { html, report } = await generate('student');

    expect(html + JSON.stringify(report)).not.toMatch(/Ben|Finn|Unkind/);
  });

  test.each(['student', 'class', 'eachStudent'])(
    'a %s report omits the private note on a student',
    async (scope) => {
      await updateStudent(school.database, aisha.id, { note: 'Confidential' });
      await school.addLog(aisha, 'On task', IN_RANGE);

      const { html, report } = await generate(scope, { includeNotes: true });

      expect(html + JSON.stringify(report)).not.toContain('Confidential');
    },
  );

  test('each section of an each-student report equals that student’s own report', async () => {
    await school.addLog(school.students, 'Teamwork', IN_RANGE);
    await school.addLog(finn, 'Late', IN_RANGE);
    const getSections = async (scope, students) => {
      const { html } = await generate(scope, {}, { studentIds: students.map(({ id }) => id) });
      return html.match(/<article>.*?<\/article>/gs);
    };

    expect(await getSections('eachStudent', [finn, aisha])).toEqual([
      ...(await getSections('student', [aisha])),
      ...(await getSections('student', [finn])),
    ]);
  });

  test('a student of another class is rejected', async () => {
    const { students } = await school.addClass('8A', ['Dev Patel']);

    await expect(generate('student', {}, { studentIds: [students[0].id] })).rejects.toThrow(
      'has none of studentIds',
    );
  });
});

describe('entitlement', () => {
  beforeEach(() => school.addLog(aisha, 'On task', IN_RANGE));

  test('without Plus, requested charts and logo are replaced by the upgrade footer', async () => {
    const { html } = await generate('class', { includeCharts: true, includeLogo: true });

    expect(html).not.toMatch(/<svg|<img/);
    expect(html).toContain('Upgrade to Chalktally Plus');
  });

  test('Plus adds the charts and the logo, and removes the upgrade footer', async () => {
    await school.grantPlus();

    const { html } = await generate('class');

    expect(html).toMatch(/<svg class="trend".*Categories.*<rect.*Strengths.*<rect/s);
    expect(html).toContain(`src="data:image/png;base64,${LOGO_BASE64}"`);
    expect(html).not.toContain('Upgrade');
  });

  test('with Plus, the charts and the logo can be turned off', async () => {
    await school.grantPlus();

    const { html } = await generate('class', { includeCharts: false, includeLogo: false });

    expect(html).not.toMatch(/<svg|<img/);
  });

  test('a missing logo file is omitted', async () => {
    await school.grantPlus();
    await deleteLogoFile(school.files, (await getSettings(school.database)).logoPath);

    expect((await generate('class')).html).not.toContain('<img');
  });

  test('the HTML refers to no URL', async () => {
    await school.grantPlus();

    expect((await generate('class')).html).not.toMatch(/https?:|(url\(|src="|href=")(?!data:)/);
  });
});

describe('generation', () => {
  test.each([
    ['student', 'Aisha Khan'],
    ['class', '7B Science'],
    ['eachStudent', '7B Science students'],
  ])('a %s report is named after %j', async (scope, subject) => {
    expect((await generate(scope)).file.name).toBe(`${subject} 2026-11-02 to 2026-12-18.pdf`);
  });

  test('an aborted generation prints nothing', async () => {
    const controller = new AbortController();
    const control = { signal: controller.signal, onStage: () => controller.abort() };

    await expect(generate('class', {}, {}, control)).rejects.toThrow('aborted');
    expect(printer.createPdf).not.toHaveBeenCalled();
  });
});
