import { fireEvent, screen } from '@testing-library/react-native';

import { editLogs } from '@/database/logs';
import { addCalendarDays } from '@/domain/wallClock';
import { fill, pickDateTime, press } from '@/tests/support/interactions';
import { advanceTime, createTestApp } from '@/tests/support/testApp';

const SEARCH_LABEL = 'Search names and notes';
const TIME = '2027-01-12T10:00:42';

/** `arrange` receives the app and the students of class 7B. */
async function openRecentLogs(arrange) {
  const app = await createTestApp();
  const { students } = await app.addClass('7B', ['Aisha Khan', 'Ben Carter', 'Chloé Martin']);
  await arrange(app, students);
  await app.launch();
  await press('Recent logs');
  return app;
}

async function search(text: string) {
  await fill(SEARCH_LABEL, text);
  await advanceTime(300);
}

describe('Recent Logs', () => {
  async function addMixedLogs(app, students) {
    await app.addLog(students[0], 'On task', TIME);
    await app.addLog(students[2], 'Late', TIME);
    await app.addLog((await app.addClass('8A', ['Zoe Hill'])).students[0], 'Late', TIME);
  }

  const listRowLabels = () =>
    screen.queryAllByLabelText(/, 10:00, /).map(({ props }) => props.accessibilityLabel);

  test('an archived class can be chosen as the filter', async () => {
    await openRecentLogs(async (app, students) => {
      await addMixedLogs(app, students);
      await app.database.execute("UPDATE classes SET archived = 1 WHERE name = '8A'");
    });

    await press('Archived classes');
    await press('8A · 2026–27');

    expect(listRowLabels()).toEqual([expect.stringContaining('Zoe Hill')]);
  });

  test('the class and polarity filters combine', async () => {
    await openRecentLogs(addMixedLogs);

    await press('7B');
    await press('Negative');

    expect(listRowLabels()).toEqual(['Late, 10:00, Chloé Martin, negative']);
  });

  test('a search keeps the rows until typing pauses', async () => {
    await openRecentLogs(addMixedLogs);

    await fill(SEARCH_LABEL, 'CHLOÉ');
    expect(listRowLabels()).toHaveLength(3);
    await advanceTime(300);

    expect(listRowLabels()).toEqual(['Late, 10:00, Chloé Martin · 7B, negative']);
  });

  test('a search without a match offers to show all logs', async () => {
    await openRecentLogs(addMixedLogs);
    await search('%');

    await press('Show all logs');
    await advanceTime(300);

    expect(listRowLabels()).toHaveLength(3);
  });

  test('a search that matches part of a whole-class log says how many students', async () => {
    await openRecentLogs((app, students) => app.addLog(students, 'On task', TIME));

    await search('art');

    expect(screen.getByText('On task · 2 of 3 students')).toBeOnTheScreen();
  });

  test('reaching the end twice loads the next page once', async () => {
    await openRecentLogs(async (app, students) => {
      for (let offset = 0; offset < 100; offset++)
        await app.addLog(students[0], 'Late', `${addCalendarDays('2027-01-12', -offset)}T09:00:00`);
    });

    fireEvent(screen.getByTestId('logList'), 'endReached');
    fireEvent(screen.getByTestId('logList'), 'endReached');
    await advanceTime();

    expect(screen.getByTestId('logList').props.data).toHaveLength(80);
  });
});

describe('Log Edit', () => {
  async function openLogEdit(arrange = async (_app) => undefined) {
    const app = await openRecentLogs(async (school, students) => {
      await school.addLog(students[0], 'On task', TIME);
      await arrange(school);
    });
    await press(/^On task, 10:00, Aisha Khan/);
    return app;
  }

  test('a note shows in the list and does not move the time', async () => {
    const app = await openLogEdit();

    await fill('Note', 'Led the group');
    await press('Save');

    expect(screen.getByText('Led the group')).toBeOnTheScreen();
    expect(await app.listLogs()).toMatchObject([{ occurredAt: TIME }]);
  });

  test('a behaviour of the other polarity changes the counts on Home', async () => {
    await openLogEdit();

    await press(/^Behaviour, /);
    await press('Negative');
    await press('Late, negative');
    await press('Save');
    await press('Back');

    expect(screen.getByLabelText('7B, 3 students, 1 log today, 0% positive')).toBeOnTheScreen();
  });

  test('an archived behaviour is the selected option, and other archived ones are hidden', async () => {
    await openLogEdit((app) =>
      app.database.execute(
        "UPDATE behaviourTypes SET archived = 1 WHERE name IN ('On task', 'Teamwork')",
      ),
    );

    await press('Behaviour, On task, positive');

    expect(screen.getByLabelText('On task, positive')).toBeChecked();
    expect(screen.queryByLabelText('Teamwork, positive')).toBeNull();
  });

  test('a future time shows an error and disables Save', async () => {
    await openLogEdit();

    await pickDateTime('Time', '10:36');

    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('saving without a change does not set editedAt', async () => {
    const app = await openLogEdit();

    await press('Save');

    expect(screen.queryByText('Edit log')).toBeNull();
    expect(await app.listLogs()).toMatchObject([{ editedAt: null }]);
  });

  test('a failed write keeps the form and its note', async () => {
    const app = await openLogEdit();
    app.services.databaseFile.setFault({ sqlFragment: 'UPDATE logs', effect: 'fail' });

    await fill('Note', 'Led the group');
    await press('Save');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Led the group');
  });

  test('going back with a change asks first', async () => {
    await openLogEdit();

    await pickDateTime('Date', '2027-01-11');
    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a confirmed delete removes the log from the list', async () => {
    await openLogEdit();

    await press('Delete log');
    await press('Delete');

    expect(screen.getByText('No logs yet')).toBeOnTheScreen();
  });
});

describe('Log Edit of a whole-class log', () => {
  async function openBatchLog() {
    const app = await openRecentLogs((school, students) =>
      school.addLog(students, 'On task', '2027-01-11T09:00:00'),
    );
    await press(/^On task · 3 students/);
    await press('Ben Carter, On task');
    return app;
  }

  test.each([
    ['Change for this student', [null, 'Quiet start', null]],
    ['Change for all 3 students', ['Quiet start', 'Quiet start', 'Quiet start']],
    ['Cancel', [null, null, null]],
  ])('"%s" writes the notes %j', async (choice, expected) => {
    const app = await openBatchLog();

    await fill('Note', 'Quiet start');
    await press('Save');
    await press(choice);

    expect((await app.listLogs()).map(({ note }) => note)).toEqual(expected);
  });

  test.each([
    ['Delete for this student', 2],
    ['Delete for all 3 students', 0],
    ['Cancel', 3],
  ])('"%s" leaves %i logs', async (choice, expectedCount) => {
    const app = await openBatchLog();

    await press('Delete log');
    await press(choice);

    expect(await app.listLogs()).toHaveLength(expectedCount);
  });

  test('a note for all names the other students’ notes that it replaces', async () => {
    await openRecentLogs(async (school, students) => {
      const [log] = await school.addLog(students, 'On task', '2027-01-11T09:00:00');
      await editLogs(school.database, school.source, [log.id], { note: 'Rang home' });
    });
    await press(/^On task · 2 of 3 students/);
    await press('Ben Carter, On task');

    await fill('Note', 'Fire drill');
    await press('Save');

    expect(screen.getByText(/replaces 1 other student’s own note/)).toBeOnTheScreen();
  });

  test('a date for all is refused if it moves another student’s log into the future', async () => {
    const app = await openRecentLogs(async (school, students) => {
      const [log] = await school.addLog(students, 'On task', '2027-01-11T09:00:00');
      await editLogs(school.database, school.source, [log.id], { time: '15:00' });
    });
    const logsBefore = await app.listLogs();
    await press(/^On task · 2 of 3 students/);
    await press('Ben Carter, On task');

    await pickDateTime('Date', '2027-01-12');
    await press('Save');
    await press('Change for all 3 students');

    expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
    expect(await app.listLogs()).toEqual(logsBefore);
  });
});
