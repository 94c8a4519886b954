import { fireEvent, screen } from '@testing-library/react-native';
import { Gesture, State } from 'react-native-gesture-handler';

import { updateStudent } from '@/database/students';
import {
  activateTile,
  fill,
  findControl,
  pickDateTime,
  press,
  swipeStudent,
} from '@/tests/support/interactions';
import { advanceTime, createTestApp } from '@/tests/support/testApp';

let app;
let students;

beforeEach(async () => {
  app = await createTestApp();
  ({ students } = await app.addClass('7B', ['Aisha Khan', 'Ben Carter', 'Chloé Martin']));
  await app.launch();
  await press(/^7B/);
});

async function logOnTask(name = 'Aisha Khan') {
  await swipeStudent(name, 80);
  await press('On task, positive');
}

async function selectWithNote(note) {
  await swipeStudent('Aisha Khan', 80);
  await press('Add note');
  await fill('Note', note);
  await press('On task, positive');
}

describe('opening the sheet', () => {
  test('a left swipe lists only negative behaviours', async () => {
    await swipeStudent('Aisha Khan', -80);

    expect(screen.getByText('Calling out')).toBeOnTheScreen();
    expect(screen.queryByText('On task')).toBeNull();
  });

  test('a tap preselects no polarity and lists both', async () => {
    await activateTile('Aisha Khan');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByText('Calling out')).toBeOnTheScreen();
    expect(screen.getByText('On task')).toBeOnTheScreen();
  });

  test('the screen-reader action preselects its polarity', async () => {
    await activateTile('Aisha Khan', 'negative');

    expect(screen.getByRole('radio', { name: 'Negative' })).toBeChecked();
  });

  test('a swipe that the system cancels opens nothing', async () => {
    await swipeStudent('Aisha Khan', 80, State.CANCELLED);

    expect(screen.queryByText('On task')).toBeNull();
  });
});

describe('saving', () => {
  test('a double tap saves one log', async () => {
    await swipeStudent('Aisha Khan', 80);
    const behaviour = await findControl('On task, positive');

    fireEvent.press(behaviour);
    fireEvent.press(behaviour);
    await advanceTime();

    expect(await app.listLogs()).toHaveLength(1);
  });

  test('a slow save does not close the board after the sheet was closed', async () => {
    await swipeStudent('Aisha Khan', 80);
    const behaviour = await findControl('On task, positive');
    const closeButton = await findControl('Close');

    fireEvent.press(behaviour);
    fireEvent.press(closeButton);
    await advanceTime();

    expect(screen.getByLabelText('Aisha Khan, +1, −0')).toBeOnTheScreen();
  });

  test('one log re-renders one tile', async () => {
    await press('Got it');
    await swipeStudent('Aisha Khan', 80);
    // Each render of a tile composes its gestures once.
    const composeGestures = jest.spyOn(Gesture, 'Race');

    await press('On task, positive');

    expect(composeGestures).toHaveBeenCalledTimes(1);
    composeGestures.mockRestore();
  });

  test('with the note open, only Save writes', async () => {
    await selectWithNote('  Explained it well. ');
    expect(await app.listLogs()).toEqual([]);

    await press('Save');

    expect(await app.listLogs()).toMatchObject([{ note: 'Explained it well.' }]);
  });

  test('a note of 1,001 characters is refused', async () => {
    await selectWithNote('x'.repeat(1001));

    expect(screen.getByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('the chosen time is stored', async () => {
    await selectWithNote('');
    await press('Now');
    await pickDateTime('Date', '2027-01-11');
    await pickDateTime('Time', '14:05');
    await press('Save');

    expect(await app.listLogs()).toMatchObject([{ occurredAt: '2027-01-11T14:05:00' }]);
  });

  test('a time 6 minutes ahead is refused', async () => {
    await selectWithNote('');
    await press('Now');
    await pickDateTime('Time', '10:36');

    expect(screen.getByText(/That time is in the future/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a full database shows an error and keeps the note', async () => {
    const note = '界'.repeat(1000);
    await app.addLog(students[1], 'On task', null, note);
    await app.database.executeScript('PRAGMA max_page_count = 1');
    await selectWithNote(note);

    await press('Save');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  });

  test('closing asks before it discards a note', async () => {
    await selectWithNote('Unsaved');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });
});

describe('the toast', () => {
  test('Undo removes only the latest log', async () => {
    await logOnTask('Aisha Khan');
    await logOnTask('Ben Carter');

    await press('Undo');

    expect(screen.getByLabelText('Aisha Khan, +1, −0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ben Carter, +0, −0')).toBeOnTheScreen();
  });

  test('Add note writes to the log just saved', async () => {
    await logOnTask();

    await press('Add note');
    await fill('Note', 'Worked alone.');
    await press('Save note');

    expect(await app.listLogs()).toMatchObject([{ note: 'Worked alone.' }]);
  });

  test('it hides after 5 seconds', async () => {
    await logOnTask();
    await advanceTime(4900);
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await advanceTime(100);

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('a whole-class log', () => {
  async function selectForWholeClass() {
    await press('Whole class');
    await press('On task, positive');
  }

  test('saves one batch for the checked students', async () => {
    await selectForWholeClass();
    await press(/^Choose students/);
    await press('Ben Carter');
    await press('Save for 2 students');

    const logs = await app.listLogs();
    expect(logs.map(({ studentId }) => studentId)).toEqual([students[0].id, students[2].id]);
    expect(logs.map(({ batchId }) => batchId)).toEqual([expect.any(String), logs[0].batchId]);
  });

  test('cannot be saved for no students', async () => {
    await selectForWholeClass();
    await press(/^Choose students/);
    await press('Select none');

    expect(screen.getByRole('button', { name: 'Save for 0 students' })).toBeDisabled();
  });

  test('asks before it discards a changed checklist', async () => {
    await press('Whole class');
    await press(/^Choose students/);
    await press('Ben Carter');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is undone as a whole', async () => {
    await selectForWholeClass();
    await press('Save for 3 students');

    await press('Undo');

    expect(await app.listLogs()).toEqual([]);
  });

  test('leaves out a student who has left', async () => {
    await updateStudent(app.database, students[1].id, { archived: true });
    await app.launch();
    await press(/^7B/);

    await selectForWholeClass();

    expect(screen.getByRole('button', { name: 'Save for 2 students' })).toBeEnabled();
  });
});
