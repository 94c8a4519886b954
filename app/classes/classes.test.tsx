import { screen } from '@testing-library/react-native';

import { activateTile, fill, longPress, press, swipeStudent } from '@/tests/support/interactions';
import { advanceTime, createTestApp } from '@/tests/support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function launchWithClass() {
  const { students } = await app.addClass('7B', ['Zara Adams', 'Élise Young', 'Ben Carter'], {
    grade: '7',
  });
  await app.addLog(students[0], 'On task');
  await app.addLog(students[0], 'Late');
  await app.addLog(students[2], 'On task', '2027-01-11T23:59:59');
  await app.launch();
}

async function openBoard() {
  await launchWithClass();
  await press(/^7B/);
}

async function restartOnBoard() {
  await app.launch();
  await press(/^7B/);
}

async function openStudentEditor() {
  await openBoard();
  await activateTile('Zara Adams', 'longpress');
  await press(/Edit student$/);
}

const listTileNames = () =>
  screen.getAllByLabelText(/, \+\d+, −\d+$/).map(({ props }) => props['aria-label'].split(',')[0]);

describe('Home', () => {
  test('a card shows the grade, the students and the logs of today', async () => {
    await launchWithClass();

    expect(
      screen.getByLabelText('7B, Grade 7 · 3 students, 2 logs today, 50% positive'),
    ).toBeOnTheScreen();
  });

  test('a failed load recovers on Retry', async () => {
    app.services.databaseFile.setFault({ sqlFragment: 'archivedClassCount', effect: 'fail' });
    await launchWithClass();
    app.services.databaseFile.setFault(null);

    await press('Retry');

    expect(screen.getByText('7B')).toBeOnTheScreen();
  });
});

describe('the Class Editor', () => {
  async function saveNewClass(name) {
    await app.launch();
    await press('Create your first class');
    await fill('Class name', name);
    await press('Save');
  }

  test('saves a trimmed name under the current school year', async () => {
    await saveNewClass('  7B Science ');

    expect(screen.getByLabelText('7B Science, 0 students, No logs today')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '2026–27' })).toBeOnTheScreen();
  });

  test.each([
    ['   ', 'Enter a class name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await saveNewClass(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the form as typed when the write fails', async () => {
    app.services.databaseFile.setFault({ sqlFragment: 'INSERT INTO classes', effect: 'fail' });

    await saveNewClass('7B Science');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Class name')).toHaveDisplayValue('7B Science');
  });

  test('deletes a class and its logs after naming them', async () => {
    await launchWithClass();
    await longPress(/^7B/);

    await press('Delete class');
    expect(screen.getByText('This removes 3 students and 3 logs.')).toBeOnTheScreen();
    await press('Delete');

    expect(await app.listLogs()).toEqual([]);
  });

  test('an archived class leaves Home and returns with its logs', async () => {
    await openBoard();
    await press('Edit class');
    await press(/^Archive class/);
    expect(screen.queryByLabelText(/^7B/)).toBeNull();

    await press(/^Archived classes/);
    await press(/^7B/);
    await press('Edit class');
    await press(/^Unarchive class/);

    expect(screen.getByLabelText(/^7B.*2 logs today/)).toBeOnTheScreen();
  });
});

describe('the Class Board', () => {
  test('sorts accented first names alphabetically', async () => {
    await openBoard();

    expect(listTileNames()).toEqual(['Ben Carter', 'Élise Young', 'Zara Adams']);
  });

  test('remembers the sort by last name', async () => {
    await openBoard();

    await press('Sorted by first name');
    await restartOnBoard();

    expect(listTileNames()).toEqual(['Zara Adams', 'Ben Carter', 'Élise Young']);
  });

  test('remembers that counts are hidden', async () => {
    await openBoard();

    await press('Hide counts');
    await restartOnBoard();

    expect(screen.getByLabelText('Zara Adams')).toBeOnTheScreen();
    expect(screen.queryByText('+1')).toBeNull();
  });

  test('shows the swipe hint until the first swipe', async () => {
    await openBoard();
    expect(screen.getByText('Swipe a student to log')).toBeOnTheScreen();

    await swipeStudent('Ben Carter', 80);
    await restartOnBoard();

    expect(screen.queryByText('Swipe a student to log')).toBeNull();
  });

  test('resets the counts at midnight', async () => {
    app.services.clock.setNow(new Date(2027, 0, 12, 23, 59, 50));
    await openBoard();
    expect(screen.getByLabelText('Zara Adams, +1, −1')).toBeOnTheScreen();

    app.services.clock.setNow(new Date(2027, 0, 13));
    await advanceTime(10_000);

    expect(screen.getByLabelText('Zara Adams, +0, −0')).toBeOnTheScreen();
  });

  test('resets the counts on a return to the foreground the next day', async () => {
    await openBoard();

    app.services.clock.setNow(new Date(2027, 0, 13, 8, 0));
    await app.enterForeground();

    expect(screen.getByLabelText('Zara Adams, +0, −0')).toBeOnTheScreen();
  });
});

describe('the Student Editor', () => {
  test('adds a student without a last name', async () => {
    await openBoard();

    await press('Add student');
    await fill('First name', 'Suki');
    await press('Save');

    expect(listTileNames()).toContain('Suki');
  });

  test('a student who has left leaves the board and keeps their logs', async () => {
    await openStudentEditor();

    await press(/^Has left this class/);

    expect(listTileNames()).not.toContain('Zara Adams');
    expect(await app.listLogs()).toHaveLength(3);
  });

  test('Undo returns a student who has left', async () => {
    await openStudentEditor();
    await press(/^Has left this class/);

    await press('Undo');

    expect(listTileNames()).toContain('Zara Adams');
  });

  test('deleting a student removes only their logs', async () => {
    await openStudentEditor();

    await press('Delete student');
    await press('Delete');

    expect(await app.listLogs()).toMatchObject([{ occurredAt: '2027-01-11T23:59:59' }]);
  });
});
