import { createStudentNames, createTestSchool } from '@/tests/support/testSchool';

import { createLogs } from './logs';
import { getSettings, updateSettings } from './settings';
import { findClassBoard } from './todayCounts';

test('a write that is queued during a failing transaction is kept', async () => {
  const { database } = await createTestSchool();

  const failing = database.runInTransaction(async (transaction) => {
    await updateSettings(transaction, { hideCounts: true });
    throw new Error('injected failure');
  });
  const queued = updateSettings(database, { schoolName: 'Riverside' });
  await Promise.allSettled([failing, queued]);

  expect(await getSettings(database)).toMatchObject({ hideCounts: false, schoolName: 'Riverside' });
});

test('a full database rejects with its own error and saves nothing', async () => {
  const school = await createTestSchool();
  const { students } = await school.addClass('7B', createStudentNames(25));
  const input = {
    studentIds: students.map(({ id }) => id),
    isWholeClass: true,
    behaviour: await school.findBehaviour('On task'),
    occurredAt: null,
    note: 'x'.repeat(1000),
  };
  await school.database.executeScript('PRAGMA max_page_count = 1');

  const write = school.database.runInTransaction((transaction) =>
    createLogs(transaction, school.source, input),
  );

  await expect(write).rejects.toThrow('database or disk is full');
  expect(await school.listLogs()).toEqual([]);
});

test('the board runs as many queries for 30 students as for 1', async () => {
  const school = await createTestSchool();
  const selectAll = jest.spyOn(school.database, 'selectAll');

  async function countBoardQueries(studentCount) {
    const { id } = await school.addClass('7B', createStudentNames(studentCount));
    selectAll.mockClear();
    await findClassBoard(school.database, id, new Date());
    return selectAll.mock.calls.length;
  }

  expect(await countBoardQueries(30)).toBe(await countBoardQueries(1));
});
