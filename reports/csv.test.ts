import { parse } from 'papaparse';

import { updateStudent } from '@/database/students';
import { createReportSchool } from '@/tests/support/reportSchool';
import { createStudentNames } from '@/tests/support/testSchool';

import { exportAllLogsCsv, exportReportCsv } from './csv';

const IN_RANGE = '2026-12-01T09:15:00';

async function exportText(school, scope, options = {}, fields = {}) {
  const request = school.createRequest(scope, options, fields);
  return school.readText((await exportReportCsv(school.database, school.files, request)).path);
}

async function exportAllText(school) {
  return school.readText(
    (await exportAllLogsCsv(school.database, school.files, '2027-01-12')).path,
  );
}

function parseRows(text: string) {
  return parse(text, { header: true, skipEmptyLines: true }).data;
}

test('the file has a byte-order mark, a header and CRLF line ends', async () => {
  const school = await createReportSchool(['Chloé Martin']);
  await school.addLog(school.students[0], 'Calling out', IN_RANGE);

  expect(await exportText(school, 'class')).toBe(
    '\uFEFFDate,Time,Class,Grade,School year,First name,Last name,Behaviour,Category,Kind,Group log\r\n' +
      '2026-12-01,09:15,7B Science,7,2026–27,Chloé,Martin,Calling out,Learning,Negative,No\r\n',
  );
});

test.each(['=1+1', '+44 7700', '-2 points', '@home', '=1+1\nsecond line'])(
  'the note %j is marked as text',
  async (note) => {
    const school = await createReportSchool();
    await school.addLog(school.students[0], 'On task', IN_RANGE, note);

    const [row] = parseRows(await exportText(school, 'student', { includeNotes: true }));

    expect(row.Note).toBe(`'${note}`);
  },
);

test.each(['7E1', '5/6', '1-2'])('the class name %s is marked as text', async (className) => {
  const school = await createReportSchool();
  const { students } = await school.addClass(className, ['Dev Patel']);
  await school.addLog(students[0], 'On task', IN_RANGE);

  expect(parseRows(await exportAllText(school))[0].Class).toBe(`'${className}`);
});

test('a name that starts like a formula is marked as text', async () => {
  const school = await createReportSchool(['=A1 Khan']);
  await school.addLog(school.students[0], 'On task', IN_RANGE);

  expect(parseRows(await exportText(school, 'class'))[0]['First name']).toBe("'=A1");
});

test('commas, quotes and line breaks stay in one cell', async () => {
  const school = await createReportSchool();
  const note = 'Said "no", then\nhelped';
  await school.addLog(school.students[0], 'On task', IN_RANGE, note);

  const rows = parseRows(await exportText(school, 'student', { includeNotes: true }));

  expect(rows.map((row) => row.Note)).toEqual([note]);
});

test('notes are absent while includeNotes is off', async () => {
  const school = await createReportSchool();
  await school.addLog(school.students, 'On task', IN_RANGE, 'Everyone but Ben');

  expect(await exportText(school, 'student')).not.toMatch(/Note|Ben/);
});

test('the rows are those of the checked students', async () => {
  const school = await createReportSchool();
  await school.addLog(school.students, 'On task', IN_RANGE);
  const studentIds = [school.students[0].id, school.students[2].id];

  const rows = parseRows(await exportText(school, 'eachStudent', {}, { studentIds }));

  expect(rows.map((row) => row['First name'])).toEqual(['Aisha', 'Finn']);
});

test('the rows are those of the range, both days included', async () => {
  const school = await createReportSchool();
  for (const time of ['11-01T23:59:59', '11-02T00:00:00', '12-18T23:59:59', '12-19T00:00:00']) {
    await school.addLog(school.students[0], 'On task', `2026-${time}`);
  }

  const rows = parseRows(await exportText(school, 'class'));

  expect(rows.map((row) => row.Date)).toEqual(['2026-11-02', '2026-12-18']);
});

test('the export of all logs has each log once when one time spans several pages', async () => {
  const school = await createReportSchool(createStudentNames(4100));
  await school.addLog(school.students, 'On task', IN_RANGE);

  const rows = parseRows(await exportAllText(school));

  expect(rows.map((row) => row['Last name'])).toEqual(
    school.students.map(({ lastName }) => lastName),
  );
});

test('the export of all logs covers every class, with notes', async () => {
  const school = await createReportSchool();
  const otherClass = await school.addClass('8A', ['Dev Patel']);
  await school.addLog(otherClass.students[0], 'Late', '2020-01-06T09:00:00', 'Bus');
  await school.addLog(school.students[0], 'On task', IN_RANGE);

  expect(parseRows(await exportAllText(school))).toMatchObject([
    { Class: '8A', Note: 'Bus' },
    { Class: '7B Science', Note: '' },
  ]);
});

test('the private note on a student is not exported', async () => {
  const school = await createReportSchool();
  await updateStudent(school.database, school.students[0].id, { note: 'Confidential' });
  await school.addLog(school.students[0], 'On task', IN_RANGE);

  expect(await exportAllText(school)).not.toContain('Confidential');
});
