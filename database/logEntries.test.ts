import * as fc from 'fast-check';

import { createDateRange } from '@/domain/dateRange';
import { createStudentNames, createTestSchool } from '@/tests/support/testSchool';

import { findLogWithBatch, getLogPage, listLatestEntries } from './logEntries';
import { deleteLogs, editLogs } from './logs';

const TIME = '2027-01-12T09:00:00';

async function createSchool(studentNames = ['Aisha Khan', 'Ben Carter', 'Chloé Martin']) {
  const school = await createTestSchool();
  const { id: classId, students } = await school.addClass('7B', studentNames);
  return { ...school, classId, students };
}

async function listPages(database, filter = {}, pageSize = 40) {
  const pages = [];
  let cursor = null;
  do {
    const page = await getLogPage(database, filter, cursor, pageSize);
    pages.push(page.entries);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

async function listEntryNames(database, filter = {}) {
  const entries = (await listPages(database, filter)).flat();
  return entries.map(({ logs }) => logs.map(({ firstName }) => firstName));
}

describe('paging', () => {
  test('every page size lists each saved log as one entry, newest first', async () => {
    const { database, students, addLog } = await createSchool();
    const logSpecs = fc.array(
      fc.record({ minute: fc.integer({ min: 10, max: 16 }), isWholeClass: fc.boolean() }),
      { maxLength: 25 },
    );

    await fc.assert(
      fc.asyncProperty(logSpecs, fc.integer({ min: 1, max: 8 }), async (specs, pageSize) => {
        await database.execute('DELETE FROM logs');
        const saved = [];
        for (const { minute, isWholeClass } of specs) {
          const target = isWholeClass ? students : students[0];
          saved.unshift(await addLog(target, 'On task', `2027-01-12T09:${minute}:00`));
        }
        saved.sort((left, right) => right[0].occurredAt.localeCompare(left[0].occurredAt));

        const entries = (await listPages(database, {}, pageSize)).flat();

        expect(entries.map(({ logs }) => logs.map(({ id }) => id))).toEqual(
          saved.map((logs) => logs.map(({ id }) => id)),
        );
      }),
      { numRuns: 40 },
    );
  });

  test('a full last page has no next cursor', async () => {
    const { database, students, addLog } = await createSchool();
    await addLog(students[0], 'On task', TIME);

    expect((await getLogPage(database, {}, null, 1)).nextCursor).toBeNull();
  });

  test('a log added between two pages does not repeat a row', async () => {
    const { database, students, addLog } = await createSchool();
    await addLog(students[0], 'On task', '2027-01-12T08:00:00');
    await addLog(students[1], 'On task', TIME);
    const { nextCursor } = await getLogPage(database, {}, null, 1);
    await addLog(students[2], 'On task', '2027-01-12T10:00:00');

    const { entries } = await getLogPage(database, {}, nextCursor, 1);

    expect(entries.map(({ logs }) => logs[0].firstName)).toEqual(['Aisha']);
  });

  test('editing a log keeps its position among logs with the same time', async () => {
    const { database, source, students, addLog } = await createSchool();
    const [oldestLog] = await addLog(students[0], 'On task', TIME);
    await addLog(students[1], 'On task', TIME);

    await editLogs(database, source, [oldestLog.id], { note: 'Edited' });

    expect(await listEntryNames(database)).toEqual([['Ben'], ['Aisha']]);
  });

  test('the latest entries count a whole-class log once and stop inside a tie', async () => {
    const { database, students, addLog } = await createSchool(createStudentNames(28));
    await addLog(students[0], 'Late', TIME);
    await addLog(students[1], 'Off task', TIME);
    await addLog(students, 'On task', TIME);

    const entries = await listLatestEntries(database, {}, 2);

    expect(entries.map(({ logs }) => [logs[0].behaviourName, logs.length])).toEqual([
      ['On task', 28],
      ['Off task', 1],
    ]);
  });
});

describe('whole-class logs', () => {
  test.each(['behaviour', 'time', 'note'])(
    'a log with another %s leaves the entry of its batch',
    async (field) => {
      const { database, source, students, addLog, findBehaviour } = await createSchool();
      const logs = await addLog(students, 'On task', TIME);
      const values = { behaviour: await findBehaviour('Teamwork'), time: '09:30', note: 'Led' };

      await editLogs(database, source, [logs[2].id], { [field]: values[field] });

      expect(await listEntryNames(database)).toEqual([['Chloé'], ['Aisha', 'Ben']]);
    },
  );

  test('two batches with equal fields stay separate', async () => {
    const { database, students, addLog } = await createSchool(['Aisha', 'Ben']);
    await addLog(students, 'On task', TIME);
    await addLog(students, 'On task', TIME);

    expect(await listEntryNames(database)).toEqual([
      ['Aisha', 'Ben'],
      ['Aisha', 'Ben'],
    ]);
  });

  test('a log is found with the remaining logs of its batch', async () => {
    const { database, students, addLog } = await createSchool();
    const logs = await addLog(students, 'On task', TIME);
    await addLog(students, 'On task', TIME);
    await deleteLogs(database, [logs[1].id]);

    const { batchLogs } = await findLogWithBatch(database, logs[0].id);

    expect(batchLogs).toEqual([logs[0], logs[2]]);
  });

  test('logs without a batch are not a batch', async () => {
    const { database, students, addLog } = await createSchool();
    const [log] = await addLog(students[0], 'On task', TIME);
    await addLog(students[1], 'On task', TIME);

    expect((await findLogWithBatch(database, log.id)).batchLogs).toEqual([]);
  });
});

describe('filters', () => {
  test('a class excludes the logs of other classes', async () => {
    const { database, classId, students, addLog, addClass } = await createSchool();
    await addLog(students[0], 'On task');
    await addLog((await addClass('8A', ['Zoe'])).students[0], 'On task');

    expect(await listEntryNames(database, { classId })).toEqual([['Aisha']]);
  });

  test('a student has only their own part of a whole-class log', async () => {
    const { database, students, addLog } = await createSchool();
    await addLog(students, 'On task');

    expect(await listEntryNames(database, { studentId: students[1].id })).toEqual([['Ben']]);
  });

  test('a polarity excludes the other one', async () => {
    const { database, students, addLog } = await createSchool();
    await addLog(students[0], 'On task');
    await addLog(students[1], 'Late');

    expect(await listEntryNames(database, { polarity: 'negative' })).toEqual([['Ben']]);
  });

  test('a range includes its start and excludes its end', async () => {
    const { database, students, addLog } = await createSchool();
    await addLog(students[0], 'On task', '2027-01-10T23:59:59');
    await addLog(students[1], 'On task', '2027-01-11T00:00:00');
    await addLog(students[2], 'On task', '2027-01-12T00:00:00');
    const range = createDateRange('2027-01-11', '2027-01-11');

    expect(await listEntryNames(database, { range })).toEqual([['Ben']]);
  });
});
