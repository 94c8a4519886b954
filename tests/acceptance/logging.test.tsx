import { screen } from '@testing-library/react-native';

import { press, swipeStudent } from '../support/interactions';
import { createTestApp } from '../support/testApp';
import { createStudentNames } from '../support/testSchool';

test('acceptance 1: a fresh install shows the create-class prompt and no sign-in', async () => {
  const app = await createTestApp();
  await app.launch();

  expect(screen.getByRole('button', { name: 'Create your first class' })).toBeOnTheScreen();
  expect(screen.queryByText(/sign|log in|password/i)).toBeNull();
});

test('acceptance 2: a right swipe and a behaviour raise the positive count by 1', async () => {
  const app = await createTestApp();
  await app.addClass('7B', ['Aisha Khan', 'Ben Carter', 'Chloé Martin']);
  await app.launch();
  await press(/^7B/);

  await swipeStudent('Ben Carter', 80);
  expect(screen.getByRole('radio', { name: 'Positive' })).toBeChecked();
  await press('On task, positive');

  expect(screen.getByLabelText('Ben Carter, +1, −0')).toBeOnTheScreen();
});

test('acceptance 3: a failure on the 10th insert of a whole-class log saves no log', async () => {
  const app = await createTestApp();
  await app.addClass('7B', createStudentNames(25));
  await app.database.executeScript(`
    CREATE TRIGGER failTenthInsert BEFORE INSERT ON logs WHEN (SELECT count(*) FROM logs) = 9
    BEGIN SELECT RAISE(FAIL, 'injected failure'); END`);
  await app.launch();
  await press(/^7B/);

  await press('Whole class');
  await press('On task, positive');
  await press('Save for 25 students');

  expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
  expect(await app.listLogs()).toEqual([]);
});
