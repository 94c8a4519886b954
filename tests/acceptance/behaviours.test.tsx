import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '@/dev/fakeBilling';

import { fill, press, swipeStudent } from '../support/interactions';
import { createTestApp } from '../support/testApp';

async function openLibrary(billing = createFakeBilling('purchased')) {
  const app = await createTestApp({ billing });
  const { students } = await app.addClass('7B', ['Aisha Khan']);
  await app.addLog(students[0], 'Great answer');
  await app.launch();
  await press('Settings');
  await press(/^Behaviour library/);
  return app;
}

async function listLogSheetBehaviours(app) {
  await app.launch();
  await press(/^7B/);
  await swipeStudent('Aisha Khan', 80);
  return screen
    .getAllByLabelText(/, positive$/)
    .map(({ props }) => props.accessibilityLabel.replace(', positive', ''));
}

async function addBehaviour(name) {
  await press('Add behaviour to Learning');
  await fill('Name', name);
  await press('Save');
}

test('acceptance 8: a template keeps a renamed behaviour and adds the missing ones', async () => {
  await openLibrary();
  await press('On task, positive');
  await fill('Name', 'Focused');
  await press('Save');

  await press(/^Templates/);
  await press('Primary');
  await press('Apply template');

  expect(screen.getByText('Focused')).toBeOnTheScreen();
  expect(screen.queryByText('On task')).toBeNull();
  expect(screen.getByText('Great reading')).toBeOnTheScreen();
});

test('a free teacher sees the library without edit controls', async () => {
  await openLibrary(createFakeBilling());

  expect(screen.getByText('On task')).toBeOnTheScreen();
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Back',
    'Upgrade',
  ]);
});

test('the Log Sheet follows the order of categories', async () => {
  const app = await openLibrary();

  await press('Reorder categories');
  await press('Move up Effort');

  expect((await listLogSheetBehaviours(app))[0]).toBe('Strong effort');
});

test('the Log Sheet follows the order of behaviours', async () => {
  const app = await openLibrary();

  await press('Reorder Learning');
  await press('Move down On task');

  expect((await listLogSheetBehaviours(app)).slice(0, 2)).toEqual(['Great answer', 'On task']);
});

test('a custom behaviour stays loggable after a lapse', async () => {
  const billing = createFakeBilling('purchased');
  const app = await openLibrary(billing);
  await addBehaviour('Careful measuring');

  billing.setState('lapsed');

  expect(await listLogSheetBehaviours(app)).toContain('Careful measuring');
});

test('a lapse locks an open editor', async () => {
  const billing = createFakeBilling('purchased');
  const app = await openLibrary(billing);
  await press('On task, positive');

  billing.setState('lapsed');
  await app.enterForeground();

  expect(await screen.findByText('Editing needs Plus')).toBeOnTheScreen();
});

test('a duplicate name shows an error', async () => {
  await openLibrary();

  await addBehaviour(' on TASK ');

  expect(screen.getByText(/^That name is already in your library/)).toBeOnTheScreen();
});

test('a deleted behaviour that has logs can be brought back', async () => {
  const app = await openLibrary();
  await press('Great answer, positive');
  await press('Delete behaviour');
  await press('Delete');
  expect(screen.queryByText('Great answer')).toBeNull();

  await press('Archived');
  await press('Great answer, Bring back');

  expect(await listLogSheetBehaviours(app)).toContain('Great answer');
});

test('a behaviour moves to a new category', async () => {
  const app = await openLibrary();
  await press('Add category');
  await fill('Name', 'Lab work');
  await press('Save');

  await press('On task, positive');
  await press('Lab work');
  await press('Save');

  expect((await listLogSheetBehaviours(app)).at(-1)).toBe('On task');
});

test('a category can be renamed', async () => {
  await openLibrary();

  await press('Edit Effort');
  await fill('Name', 'Work ethic');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Work ethic' })).toBeOnTheScreen();
});

async function deleteCategory(name) {
  await press(`Edit ${name}`);
  await press('Delete category');
  await press('Delete');
}

test('a deleted category can be brought back with its behaviours', async () => {
  const app = await openLibrary();
  await deleteCategory('Learning');
  expect(screen.queryByText('Great answer')).toBeNull();

  await press('Archived');
  await press(/^Whole category/);

  expect(await listLogSheetBehaviours(app)).toContain('Great answer');
});

test('the last category with a positive behaviour cannot be deleted', async () => {
  await openLibrary();
  for (const name of ['Learning', 'Effort', 'Respect']) await deleteCategory(name);

  await press('Edit Readiness');
  await press('Delete category');

  expect(screen.getByText('Readiness can’t be deleted')).toBeOnTheScreen();
});
