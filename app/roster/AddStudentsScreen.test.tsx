import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { listStudents, updateStudent } from '@/database/students';
import { generateStudentInputs } from '@/dev/sampleData/names';
import { formatStudentName } from '@/domain/student';
import { fill, press } from '@/tests/support/interactions';
import { createTestApp } from '@/tests/support/testApp';

const THIRTY_NAMES = generateStudentInputs(0, 30).map(formatStudentName).join('\n');
const WINDOWS_1252_BYTES = readFileSync('tests/fixtures/rosters/excel-windows-1252.csv');

async function openAddStudents(studentNames: string[] = [], arrange = async (_app) => {}) {
  const app = await createTestApp();
  const { id: classId } = await app.addClass('7B', studentNames);
  await arrange(app);
  await app.launch();
  await press(/^7B/);
  if (studentNames.length > 0) {
    await press('Add student');
    await press(/^Add a whole list/);
  } else {
    await press('Add students');
  }

  return {
    ...app,
    listSavedStudents: () => listStudents(app.database, classId),
    listSavedNames: async () => (await listStudents(app.database, classId)).map(formatStudentName),
    async pickFile(name: string, content: string | Uint8Array, overrides = {}) {
      const bytes = new Uint8Array(Buffer.from(content));
      const document = {
        name,
        byteCount: bytes.length,
        readBytes: jest.fn(async () => bytes),
        deleteCopy: jest.fn(async () => undefined),
        ...overrides,
      };
      app.services.documentPicker.pickDocument.mockResolvedValueOnce(document);
      await press(/^Pick a file/);
      return document;
    },
  };
}

async function previewText(text: string) {
  await fill('Paste or type names', text);
  await press('Preview');
}

describe('pasting', () => {
  test('30 names are saved, and the Class Board shows them with a toast', async () => {
    const app = await openAddStudents();
    await previewText(THIRTY_NAMES);
    await press('Add 30 students');

    expect(screen.getByText('30 students added')).toBeOnTheScreen();
    expect(screen.getByLabelText('Aisha Khan, +0, −0')).toBeOnTheScreen();
    expect(await app.listSavedNames()).toHaveLength(30);
  });

  test('a failure on the 10th insert saves nobody and keeps the preview', async () => {
    const app = await openAddStudents();
    await app.database.executeScript(`
      CREATE TRIGGER failTenthInsert BEFORE INSERT ON students
      WHEN (SELECT count(*) FROM students) = 9 BEGIN SELECT RAISE(FAIL, 'injected failure'); END`);
    await previewText(THIRTY_NAMES);
    await press('Add 30 students');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(screen.getByText('30 of 30 ticked')).toBeOnTheScreen();
    expect(await app.listSavedNames()).toEqual([]);
  });

  test('an empty field shows an error', async () => {
    await openAddStudents();
    await press('Preview');
    expect(screen.getByText('Paste or type at least one name.')).toBeOnTheScreen();
  });

  test('over 2,000 names are refused', async () => {
    await openAddStudents();
    await previewText('Aisha Khan\n'.repeat(2001));
    expect(screen.getByText('That’s more than 2,000 names')).toBeOnTheScreen();
  });

  test('going back from the preview keeps the text', async () => {
    await openAddStudents();
    await previewText('Aisha Khan');
    await press('Back');
    expect(screen.getByLabelText('Paste or type names')).toHaveDisplayValue('Aisha Khan');
  });

  test('leaving with text asks before discarding it', async () => {
    await openAddStudents();
    await fill('Paste or type names', 'Aisha Khan');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('an unticked row is not saved', async () => {
    const app = await openAddStudents();
    await previewText('Aisha Khan\nBen Carter');
    await press('Aisha Khan');
    await press('Add 1 student');
    expect(await app.listSavedNames()).toEqual(['Ben Carter']);
  });

  test('a name already in the class is not saved again', async () => {
    const app = await openAddStudents(['Aisha Khan']);
    await previewText('Aisha Khan\nBen Carter');
    await press('Add 1 student');
    expect(await app.listSavedNames()).toEqual(['Aisha Khan', 'Ben Carter']);
  });

  test('swapped names are saved swapped', async () => {
    const app = await openAddStudents();
    await previewText('Khan\tAisha\nCarter\tBen');
    await press('Swap names');
    await press('Add 2 students');
    expect(await app.listSavedNames()).toEqual(['Aisha Khan', 'Ben Carter']);
  });

  test('an unknown header asks for the name columns', async () => {
    const app = await openAddStudents();
    await previewText('Nazwisko,Imię,Nr\nNowak,Ola,1\nWójcik,Jan,2');
    await press(/^Imię/);
    await press(/^Nazwisko/);
    await press('Show names');
    await press('Add 2 students');
    expect(await app.listSavedNames()).toEqual(['Jan Wójcik', 'Ola Nowak']);
  });

  test('changing the columns resets the ticks', async () => {
    await openAddStudents();
    await previewText('Legal Forename,Forename\nFinnian,Finn\nBenjamin,Ben');
    await press('Finn');
    await press('Columns');
    await press('No separate column');
    await press('Show names');
    expect(screen.getByText('2 of 2 ticked')).toBeOnTheScreen();
  });

  test('"Select all" does not tick a name that is too long', async () => {
    await openAddStudents();
    await previewText(`Ben Carter\n${'W'.repeat(61)}`);
    await press('Select none');
    await press('Select all');
    expect(screen.getByText('1 of 2 ticked')).toBeOnTheScreen();
  });
});

describe('picking a file', () => {
  test('only the names are saved, and the cached copy is deleted', async () => {
    const app = await openAddStudents();
    const document = await app.pickFile('7B.csv', 'Name,DOB,Password\nBen Lee,04/03/2015,sunshine');
    await press('Add 1 student');

    expect(await app.listSavedStudents()).toMatchObject([
      { firstName: 'Ben', lastName: 'Lee', note: null },
    ]);
    expect(document.deleteCopy).toHaveBeenCalledTimes(1);
  });

  test('garbled names are not saved while no encoding is chosen', async () => {
    const app = await openAddStudents();
    await app.pickFile('7B.csv', WINDOWS_1252_BYTES);
    await press('Add 1 student');
    expect(await app.listSavedNames()).toEqual(['Aisha Khan']);
  });

  test('the chosen encoding decodes the names', async () => {
    const app = await openAddStudents();
    await app.pickFile('7B.csv', WINDOWS_1252_BYTES);
    await press('Western European, José Muñoz, Finn O’Brien');
    await press('Add 3 students');
    expect(await app.listSavedNames()).toEqual(['Aisha Khan', 'Finn O’Brien', 'José Muñoz']);
  });

  test('no encoding is offered for letters that were lost before the export', async () => {
    const app = await openAddStudents();
    await app.pickFile('7B.csv', 'Jos\uFFFD Lee');
    expect(screen.getByText(/damaged before the list got here/)).toBeOnTheScreen();
    expect(screen.queryByText('Western European')).toBeNull();
  });

  test('a workbook gets advice', async () => {
    const app = await openAddStudents();
    await app.pickFile('7B', 'PK\x03\x04');
    expect(screen.getByText(/save it as CSV/)).toBeOnTheScreen();
  });

  test('a file over 5 MB is refused unread, and its copy is deleted', async () => {
    const app = await openAddStudents();
    const document = await app.pickFile('school.csv', '', { byteCount: 6_000_000 });

    expect(screen.getByText('That file is over 5 MB')).toBeOnTheScreen();
    expect(document.readBytes).not.toHaveBeenCalled();
    expect(document.deleteCopy).toHaveBeenCalledTimes(1);
  });

  test('a read failure shows a message, and the copy is deleted', async () => {
    const app = await openAddStudents();
    const readBytes = () => Promise.reject(new Error('injected failure'));
    const document = await app.pickFile('7B.csv', '', { readBytes });

    expect(screen.getByText('Couldn’t open that file')).toBeOnTheScreen();
    expect(document.deleteCopy).toHaveBeenCalledTimes(1);
  });
});

test('copying a class saves the names of its current students, without notes or logs', async () => {
  const app = await openAddStudents([], async ({ addClass, addLog, database }) => {
    const { students } = await addClass('6A', ['Aisha Khan', 'Ben Carter']);
    await updateStudent(database, students[0].id, { note: 'Sits at the front.' });
    await updateStudent(database, students[1].id, { archived: true });
    await addLog(students[0], 'On task');
  });
  await press(/^Copy from another class/);
  await press('6A');
  await press('Add 1 student');

  expect(await app.listSavedStudents()).toMatchObject([{ firstName: 'Aisha', note: null }]);
  expect(screen.getByLabelText('Aisha Khan, +0, −0')).toBeOnTheScreen();
});
