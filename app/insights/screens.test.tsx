import { screen } from '@testing-library/react-native';

import { updateClass } from '@/database/classes';
import { updateSettings } from '@/database/settings';
import { updateStudent } from '@/database/students';
import { activateTile, pickDateTime, press } from '@/tests/support/interactions';
import { advanceTime, createTestApp } from '@/tests/support/testApp';

/** Today is Tuesday 12 January 2027. */
async function createFixture(settings = {}) {
  const app = await createTestApp();
  const { id: classId, students } = await app.addClass('7B', ['Aisha Khan', 'Ben Carter']);
  await updateSettings(app.database, settings);

  async function openBoard() {
    await app.launch();
    await press(/^7B/);
  }

  return {
    ...app,
    classId,
    students,
    openBoard,
    async openSummary() {
      await openBoard();
      await press('Summary');
      await advanceTime();
    },
    async openStudent() {
      await openBoard();
      await activateTile('Aisha Khan', 'longpress');
      await advanceTime();
    },
  };
}

describe('Student Detail', () => {
  test('shows the totals, categories and logs of that student only', async () => {
    const { addLog, students, openStudent } = await createFixture();
    await addLog(students, 'On task', '2027-01-11T09:00:00');
    await addLog(students[0], 'Off task', '2027-01-12T09:15:00');
    await addLog(students[1], 'Late');
    await openStudent();

    expect(screen.getByText('2 logs, 1 from whole-class logs')).toBeOnTheScreen();
    expect(screen.getByLabelText('Learning, +1, −1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Logs by category. Learning, 2 logs')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Off task.*09:15/)).toBeOnTheScreen();
    expect(screen.queryByText('Late')).toBeNull();
  });

  test('lists the numbers of the trend, with zeros for a week without logs', async () => {
    const { addLog, students, openStudent } = await createFixture();
    await addLog(students[0], 'On task');
    await openStudent();
    await press('7 days');
    await press('Show weekly numbers');

    expect(screen.getAllByLabelText(/^Week of/).map(({ props }) => props['aria-label'])).toEqual([
      'Week of 11 Jan 2027, +1, −0',
      'Week of 4 Jan 2027 (from 6 Jan), +0, −0',
    ]);
  });

  test('limits the trend of a longer range to three years and says so', async () => {
    const { addLog, students, openStudent } = await createFixture();
    await addLog(students[0], 'On task', '2020-01-06T09:00:00');
    await openStudent();
    await press('All time');

    expect(screen.getByLabelText(/^Line chart of 156 weeks/)).toBeOnTheScreen();
    expect(screen.getByText(/last three years/)).toBeOnTheScreen();
  });

  test('opens from the name in the Log Sheet', async () => {
    const { openBoard } = await createFixture();
    await openBoard();
    await activateTile('Ben Carter');
    await press('Ben Carter, View student');

    expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Ben Carter' })).toBeOnTheScreen();
  });

  test('shows a first log made from its empty state', async () => {
    const { openStudent } = await createFixture();
    await openStudent();
    await press('Log a behaviour');
    await press('Late, negative');

    expect(await screen.findByText('1 log, none from whole-class logs')).toBeOnTheScreen();
  });

  test('says that a student has left and leads to their editor', async () => {
    const { database, students, openBoard } = await createFixture();
    await updateStudent(database, students[1].id, { archived: true });
    await openBoard();
    await press('Ben Carter');
    expect(await screen.findByText('Has left this class')).toBeOnTheScreen();

    await press(/Edit student/);
    expect(screen.getByText('Return to this class')).toBeOnTheScreen();
  });

  test.each(['Heatmap', 'Report'])('leads to the %s of that student', async (label) => {
    const { openStudent } = await createFixture();
    await openStudent();
    await press(label);

    expect(screen.getByRole('heading', { name: new RegExp(label, 'i') })).toBeOnTheScreen();
    expect(screen.getAllByText(/Aisha Khan/)).not.toHaveLength(0);
  });
});

describe('Class Summary', () => {
  test('ranks the five most frequent behaviours', async () => {
    const { addLog, students, openSummary } = await createFixture();
    for (const name of ['On task', 'Great answer', 'Off task', 'Teamwork', 'Calm start'])
      await addLog(students[0], name);
    await addLog(students, 'Late');
    await openSummary();

    expect(screen.getAllByLabelText(/^\d\. /).map(({ props }) => props['aria-label'])).toEqual([
      '1. Late, −2',
      '2. On task, +1',
      '3. Great answer, +1',
      '4. Off task, −1',
      '5. Teamwork, +1',
    ]);
  });

  test('lists the 20 latest entries, with a whole-class log as one', async () => {
    const { addLog, students, openSummary } = await createFixture();
    for (let minute = 10; minute < 35; minute++)
      await addLog(students[0], 'Late', `2027-01-12T09:${minute}:00`);
    await addLog(students, 'On task');
    await openSummary();

    expect(screen.getByText('On task · 2 students')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Late, .*Aisha Khan/)).toHaveLength(19);
  });

  test('opens Student Detail from the totals of a student', async () => {
    const { addLog, students, openSummary } = await createFixture();
    await addLog(students[1], 'Late', '2027-01-05T09:00:00');
    await openSummary();
    await press('Ben Carter, +0, −1');

    expect(await screen.findByRole('heading', { name: 'Ben Carter' })).toBeOnTheScreen();
  });

  test('a name under "No praise lately" opens a positive Log Sheet and goes once praised', async () => {
    const { addLog, students, openSummary } = await createFixture();
    await addLog(students[0], 'On task');
    await openSummary();
    expect(screen.queryByLabelText('Aisha Khan')).toBeNull();

    await press('Ben Carter');
    expect(screen.getByRole('radio', { name: 'Positive' })).toBeChecked();
    await press('Kind words, positive');

    expect(await screen.findByText(/Everyone has had a positive log/)).toBeOnTheScreen();
  });

  test('an archived class opens on all time, without "No praise lately"', async () => {
    const { database, classId, addLog, students, launch } = await createFixture();
    await addLog(students[0], 'On task', '2025-09-03T09:00:00');
    await addLog(students[0], 'Late', '2026-07-17T09:00:00');
    await updateClass(database, classId, { archived: true });
    await launch();
    await press(/^Archived classes/);
    await press(/^7B/);
    await press('Summary');

    expect(await screen.findByText('2 logs, none from whole-class logs')).toBeOnTheScreen();
    expect(screen.getByText('3 Sep 2025 – 17 Jul 2026')).toBeOnTheScreen();
    expect(screen.queryByText('No praise lately')).toBeNull();
  });

  test('recovers from a failed query through Retry', async () => {
    const { services, openBoard } = await createFixture();
    await openBoard();
    services.databaseFile.setFault({ sqlFragment: 'weekStart', effect: 'fail' });
    await press('Summary');
    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();

    services.databaseFile.setFault(null);
    await press('Retry');
    expect(await screen.findByText('No logs yet')).toBeOnTheScreen();
  });
});

describe('the range selector', () => {
  test('without term dates, opens on 30 days and disables Term', async () => {
    await (await createFixture()).openSummary();

    expect(screen.getByText('14 Dec 2026 – 12 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Term' })).toBeDisabled();
  });

  test('says that a term has ended and follows the dates set through its link', async () => {
    await (await createFixture({ termStart: '2026-09-01', termEnd: '2026-12-18' })).openSummary();
    expect(screen.getByText('This term has ended.')).toBeOnTheScreen();

    await press('Change term dates');
    await pickDateTime('Last day', '2027-02-12');
    await press('Save');

    expect(screen.getByText('1 Sep 2026 – 12 Feb 2027')).toBeOnTheScreen();
    expect(screen.queryByText('This term has ended.')).toBeNull();
  });

  test('a custom range includes its last day and nothing later', async () => {
    const { addLog, students, openSummary } = await createFixture();
    await addLog(students[0], 'On task', '2027-01-05T23:59:00');
    await addLog(students[0], 'Late', '2027-01-06T00:00:00');
    await openSummary();
    await press('Custom');
    await pickDateTime('To', '2027-01-05');

    expect(screen.getByText('14 Dec 2026 – 5 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('1 log, none from whole-class logs')).toBeOnTheScreen();
  });

  test('an end before the start shows an error and keeps the last valid range', async () => {
    await (await createFixture()).openSummary();
    await press('Custom');
    await pickDateTime('To', '2026-12-01');

    expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
    expect(screen.getByText('14 Dec 2026 – 12 Jan 2027')).toBeOnTheScreen();
  });

  test('a range without logs offers all time', async () => {
    const { addLog, students, openSummary } = await createFixture();
    await addLog(students[0], 'On task', '2026-10-01T09:00:00');
    await openSummary();
    await press('Show all time');

    expect(screen.getByText('1 log, none from whole-class logs')).toBeOnTheScreen();
  });

  test('moves to the new day when the app returns after midnight', async () => {
    const { services, enterForeground, openSummary } = await createFixture();
    await openSummary();
    services.clock.setNow(new Date(2027, 0, 13, 8, 0));
    await enterForeground();

    expect(screen.getByText('15 Dec 2026 – 13 Jan 2027')).toBeOnTheScreen();
  });
});
