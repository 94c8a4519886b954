import * as fc from 'fast-check';

import { createDateRange } from '@/domain/dateRange';
import { sumCounts } from '@/domain/polarity';
import { createStudentNames, createTestSchool } from '@/tests/support/testSchool';
import { resetTimeZone, setTimeZone } from '@/tests/support/timeZone';

import { getBehaviourLibrary } from './behaviours';
import { updateRows } from './rows';
import { updateStudent } from './students';
import { findLoggedDays, getSummariesByStudent, getSummary, listStudentTotals } from './summaries';

const TODAY = '2027-01-12';
const TERM = createDateRange('2026-12-16', '2027-03-26');

async function createFixture(studentCount = 3) {
  const school = await createTestSchool();
  const { id: classId, students } = await school.addClass('7B', createStudentNames(studentCount));
  const summarise = (range = TERM) => getSummary(school.database, { classId }, range, TODAY);
  return { ...school, classId, students, summarise };
}

afterEach(resetTimeZone);

test('the trend has zeros for weeks without logs and stops at the current week', async () => {
  const { addLog, students, summarise } = await createFixture();
  await addLog(students[0], 'On task', '2026-12-27T23:59:59');
  await addLog(students[0], 'Late', '2026-12-28T00:00:00');

  expect((await summarise()).weeks).toEqual([
    { weekStart: '2026-12-14', positive: 0, negative: 0 },
    { weekStart: '2026-12-21', positive: 1, negative: 0 },
    { weekStart: '2026-12-28', positive: 0, negative: 1 },
    { weekStart: '2027-01-04', positive: 0, negative: 0 },
    { weekStart: '2027-01-11', positive: 0, negative: 0 },
  ]);
});

test('the trend of a past range stops at its last week', async () => {
  const { summarise } = await createFixture();
  const { weeks } = await summarise(createDateRange('2026-11-02', '2026-11-08'));

  expect(weeks.map(({ weekStart }) => weekStart)).toEqual(['2026-11-02']);
});

test('a range that starts after today has no weeks', async () => {
  const { summarise } = await createFixture();

  expect((await summarise(createDateRange('2027-01-13', '2027-03-26'))).weeks).toEqual([]);
});

test('behaviours are ordered by frequency and include archived ones', async () => {
  const { database, addLog, findBehaviour, students, summarise } = await createFixture();
  await addLog(students[0], 'On task');
  await addLog(students, 'Late');
  await updateRows(database, 'behaviourTypes', { archived: true }, 'id = ?', [
    (await findBehaviour('Late')).id,
  ]);

  expect((await summarise()).behaviours).toMatchObject([
    { name: 'Late', polarity: 'negative', count: 3 },
    { name: 'On task', polarity: 'positive', count: 1 },
  ]);
});

test('a log keeps its saved polarity when the behaviour changes polarity', async () => {
  const { database, addLog, students, summarise } = await createFixture();
  const [{ behaviourTypeId }] = await addLog(students[0], 'On task');
  await updateRows(database, 'behaviourTypes', { polarity: 'negative' }, 'id = ?', [
    behaviourTypeId,
  ]);

  expect((await summarise()).behaviours).toMatchObject([{ polarity: 'positive', count: 1 }]);
});

test('a log made at 09:15 in Auckland is counted on the same date in New York', async () => {
  setTimeZone('Pacific/Auckland');
  const { source, addLog, students, summarise } = await createFixture();
  source.clock.getNow = () => new Date('2027-01-10T20:15Z');
  await addLog(students[0], 'On task');
  setTimeZone('America/New_York');

  const { weeks } = await summarise(createDateRange('2027-01-11', '2027-01-11'));
  expect(weeks).toEqual([{ weekStart: '2027-01-11', positive: 1, negative: 0 }]);
});

test('student totals list a student who has left only with logs in the range', async () => {
  const { database, classId, addLog, students } = await createFixture();
  await addLog(students[1], 'Late');
  for (const { id } of students.slice(1)) await updateStudent(database, id, { archived: true });

  expect(await listStudentTotals(database, classId, TERM)).toMatchObject([
    { id: students[0].id, positive: 0, negative: 0 },
    { id: students[1].id, positive: 0, negative: 1, archived: true },
  ]);
});

test('the query count of the summaries by student does not depend on the class size', async () => {
  async function countQueries(studentCount: number) {
    const { database, classId } = await createFixture(studentCount);
    const selectAll = jest.fn(database.selectAll);
    await getSummariesByStudent({ ...database, selectAll }, classId, TERM, TODAY);
    return selectAll.mock.calls.length;
  }

  expect(await countQueries(30)).toBe(await countQueries(1));
});

test('the logged days run from the first to the last log of the scope', async () => {
  const { database, classId, addLog, students } = await createFixture();
  await addLog(students[0], 'On task', '2026-09-03T09:00:00');
  await addLog(students[1], 'On task', '2026-12-01T23:59:59');
  const findDays = (studentId?: string) => findLoggedDays(database, { classId, studentId });

  expect(await findDays()).toEqual({ firstDay: '2026-09-03', lastDay: '2026-12-01' });
  expect(await findDays(students[1].id)).toEqual({ firstDay: '2026-12-01', lastDay: '2026-12-01' });
  expect(await findDays(students[2].id)).toBeNull();
});

describe('for any logs and range', () => {
  /** Day 0 is Monday 7 December 2026, and day 36 is `TODAY`. */
  const formatDay = (dayIndex: number) =>
    new Date(Date.UTC(2026, 11, 7 + dayIndex)).toISOString().slice(0, 10);
  const dayIndexArbitrary = fc.nat(45);
  const logArbitrary = fc.record({
    /** Indexes 0 to 2 are the class, 3 is another class and 4 is a whole-class log. */
    studentIndex: fc.nat(4),
    behaviourName: fc.constantFrom('On task', 'Off task', 'Teamwork', 'Late', 'No homework'),
    dayIndex: dayIndexArbitrary,
    time: fc.constantFrom('00:00:00', '09:15:00', '23:59:59'),
  });

  function countLogs(logs) {
    const positive = logs.filter(({ polarity }) => polarity === 'positive').length;
    return { positive, negative: logs.length - positive };
  }

  /** Calls `check` with the fixture, a range, and the logs of the class in that range. */
  async function assertProperty(check) {
    const fixture = await createFixture();
    const otherClass = await fixture.addClass('8A', ['Noah Berg']);
    const subjects = [...fixture.students, ...otherClass.students, fixture.students];
    const logsArbitrary = fc.array(logArbitrary, { maxLength: 40, size: 'max' });
    await fc.assert(
      fc.asyncProperty(
        logsArbitrary,
        dayIndexArbitrary,
        fc.nat(30),
        async (inputs, firstIndex, dayCount) => {
          await fixture.database.execute('DELETE FROM logs');
          const logs = [];
          for (const { studentIndex, behaviourName, dayIndex, time } of inputs) {
            const saved = await fixture.addLog(
              subjects[studentIndex],
              behaviourName,
              `${formatDay(dayIndex)}T${time}`,
            );
            const isCounted =
              studentIndex !== 3 && dayIndex >= firstIndex && dayIndex <= firstIndex + dayCount;
            const weekStart = formatDay(dayIndex - (dayIndex % 7));
            if (isCounted) logs.push(...saved.map((log) => ({ ...log, weekStart })));
          }
          await check(
            fixture,
            createDateRange(formatDay(firstIndex), formatDay(firstIndex + dayCount)),
            logs,
          );
        },
      ),
    );
  }

  test('totals, categories, behaviours and weeks add up to a plain count of the same logs', () =>
    assertProperty(async ({ database, summarise }, range, logs) => {
      const { totals, wholeClassTotals, categories, behaviours, weeks } = await summarise(range);
      const library = await getBehaviourLibrary(database);

      expect(totals).toEqual(countLogs(logs));
      expect(wholeClassTotals).toEqual(countLogs(logs.filter(({ batchId }) => batchId !== null)));
      expect(sumCounts(categories)).toEqual(totals);
      expect(sumCounts(weeks)).toEqual(totals);
      expect(behaviours.reduce((sum, { count }) => sum + count, 0)).toBe(logs.length);
      for (const week of weeks) {
        expect(week).toMatchObject(
          countLogs(logs.filter((log) => log.weekStart === week.weekStart)),
        );
      }
      for (const category of categories) {
        const ids = library
          .find(({ id }) => id === category.categoryId)
          .behaviours.map(({ id }) => id);
        expect(category).toMatchObject(
          countLogs(logs.filter((log) => ids.includes(log.behaviourTypeId))),
        );
      }
    }));

  test('each student has the same numbers from all three functions', () =>
    assertProperty(async ({ database, classId, students }, range, logs) => {
      const summariesByStudent = await getSummariesByStudent(database, classId, range, TODAY);
      const studentTotals = await listStudentTotals(database, classId, range);

      for (const [index, { id: studentId }] of students.entries()) {
        const summary = await getSummary(database, { classId, studentId }, range, TODAY);
        expect(summary.totals).toEqual(
          countLogs(logs.filter((log) => log.studentId === studentId)),
        );
        expect(summariesByStudent.get(studentId)).toEqual(summary);
        expect(studentTotals[index]).toMatchObject(summary.totals);
      }
    }));
});
