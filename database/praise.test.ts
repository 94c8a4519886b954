import { createStudentNames, createTestSchool } from '@/tests/support/testSchool';

import { listUnpraisedStudents } from './praise';
import { updateStudent } from './students';

async function createFixture(studentCount: number) {
  const school = await createTestSchool();
  const { id, students } = await school.addClass('7B', createStudentNames(studentCount));
  const listIds = async () =>
    (await listUnpraisedStudents(school.database, id, '2027-01-14')).map((student) => student.id);
  return { ...school, students, listIds };
}

test('a positive log on the first of the 14 days counts, and one on the day before does not', async () => {
  const { addLog, students, listIds } = await createFixture(2);
  await addLog(students[0], 'On task', '2027-01-01T00:00:00');
  await addLog(students[1], 'On task', '2026-12-31T23:59:59');

  expect(await listIds()).toEqual([students[1].id]);
});

test('a negative log does not count', async () => {
  const { addLog, students, listIds } = await createFixture(1);
  await addLog(students[0], 'Late');

  expect(await listIds()).toEqual([students[0].id]);
});

test('a positive log for 6 students at once counts', async () => {
  const { addLog, students, listIds } = await createFixture(7);
  await addLog(students.slice(0, 6), 'Teamwork');

  expect(await listIds()).toEqual([students[6].id]);
});

test('a positive log for 7 students at once does not count', async () => {
  const { addLog, students, listIds } = await createFixture(7);
  await addLog(students, 'Teamwork');

  expect(await listIds()).toEqual(students.map(({ id }) => id));
});

test('only the current students of the class are listed', async () => {
  const { database, addClass, students, listIds } = await createFixture(2);
  await addClass('8A', ['Noah Berg']);
  await updateStudent(database, students[0].id, { archived: true });

  expect(await listIds()).toEqual([students[1].id]);
});
