import { createTestSchool } from '@/tests/support/testSchool';

import { editLogs } from './logs';

/** Saves a whole-class log for two students, then gives the second their own time and note. */
async function createDivergedBatch() {
  const school = await createTestSchool();
  const { students } = await school.addClass('7B', ['Aisha', 'Ben']);
  const logs = await school.addLog(students, 'On task', '2027-01-11T09:00:42');
  const logIds = logs.map(({ id }) => id);
  await editLogs(school.database, school.source, [logIds[1]], { time: '09:30', note: 'Own note' });
  return {
    ...school,
    logIds,
    editAll: (edit) =>
      school.database.runInTransaction((transaction) =>
        editLogs(transaction, school.source, logIds, edit),
      ),
  };
}

test('editing one log of a batch leaves the others unedited', async () => {
  const { listLogs } = await createDivergedBatch();

  expect(await listLogs()).toMatchObject([
    { occurredAt: '2027-01-11T09:00:42', note: null, editedAt: null },
    { occurredAt: '2027-01-11T09:30:00', note: 'Own note', editedAt: expect.any(String) },
  ]);
});

test('a new behaviour for all sets the polarity and keeps each time and note', async () => {
  const { editAll, listLogs, findBehaviour } = await createDivergedBatch();
  const behaviour = await findBehaviour('Off task');

  await editAll({ behaviour });

  const expected = { behaviourTypeId: behaviour.id, polarity: 'negative' };
  expect(await listLogs()).toMatchObject([
    { ...expected, occurredAt: '2027-01-11T09:00:42', note: null },
    { ...expected, occurredAt: '2027-01-11T09:30:00', note: 'Own note' },
  ]);
});

test('a new date for all keeps each time of day', async () => {
  const { editAll, listLogs } = await createDivergedBatch();

  await editAll({ date: '2027-01-08' });

  expect((await listLogs()).map(({ occurredAt }) => occurredAt)).toEqual([
    '2027-01-08T09:00:42',
    '2027-01-08T09:30:00',
  ]);
});

test('a null note removes the note', async () => {
  const { editAll, listLogs } = await createDivergedBatch();

  await editAll({ note: null });

  expect(await listLogs()).toMatchObject([{ note: null }, { note: null }]);
});

test('a failure on the second log changes no log', async () => {
  const { database, editAll, listLogs } = await createDivergedBatch();
  const logsBefore = await listLogs();
  await database.executeScript(`
    CREATE TRIGGER failSecondUpdate BEFORE UPDATE ON logs
    WHEN EXISTS (SELECT 1 FROM logs WHERE note = 'New note')
    BEGIN SELECT RAISE(FAIL, 'injected failure'); END`);

  await expect(editAll({ note: 'New note' })).rejects.toThrow('injected failure');

  expect(await listLogs()).toEqual(logsBefore);
});
