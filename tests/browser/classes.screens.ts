import { expect, test } from './support/fixtures';
import { swipe } from './support/touch';

test('first run and a new class', async ({ app }) => {
  await app.open();
  await app.captureState('first-run');
  await app.press('Create your first class');
  await app.press('Save');
  await expect(app.findText('Enter a class name.')).toBeVisible();
  await app.captureState('class-new-invalid');
  await app.fill('Class name', '7B Science');
  await app.press('Back');
  await app.captureState('discard-dialog');
  await app.press('Keep editing');
  await app.setSqlFault({ sqlFragment: 'INSERT', effect: 'fail' });
  await app.press('Save');
  await expect(app.findText('Nothing was saved')).toBeVisible();
  await app.captureState('class-new-failed');
  await app.setSqlFault(null);
  await app.press('Save');
  await app.captureState('home-no-logs');
  await app.press(/^7B Science/);
  await app.captureState('board-empty');
  await app.press('Add one student');
  await app.fill('First name', 'Aisha');
  await app.captureState('student-new');
  await app.press('Save');
  await expect(app.findText('Swipe a student to log')).toBeVisible();
  await app.captureState('board-hint');
});

test('home, board and class editor', async ({ app }) => {
  await app.open({ data: 'demo' });
  await app.captureState('home');
  await app.press(/^7B Science/);
  await app.captureState('board');
  await app.press('Hide counts');
  await app.captureState('board-counts-hidden');
  await app.press('Edit class');
  await app.captureState('class-edit');
  await app.press('Delete class');
  await expect(app.findText(/This removes 28 students and/)).toBeVisible();
  await app.captureState('class-delete-dialog');
});

test('log sheets', async ({ app }) => {
  await app.open({ data: 'demo' });
  await app.press(/^7B Science/);
  await swipe(app.find('button', /^Grace Liu/), 80);
  await app.captureState('log-sheet-positive');
  await app.press('Helping others, positive');
  await expect(app.find('button', 'Undo')).toBeVisible();
  await app.press('Add note');
  await app.captureState('log-note');
  await app.press('Close');
  await app.press(/^Finn O’Brien/);
  await app.captureState('log-sheet-both');
  await app.press('Add note');
  await app.fill('Note', 'Settled after a reminder.');
  await app.press('Now');
  await app.press('Calling out, negative', 'radio');
  await app.captureState('log-sheet-details');
  await app.press('Save');
  await expect(app.find('button', 'Undo')).toBeVisible();
  await app.captureState('board-toast');
  await app.press('Whole class');
  await app.press('On task, positive', 'radio');
  await app.captureState('whole-class');
  await app.press(/^Choose students/);
  await app.press('Ben Carter', 'checkbox');
  await app.setSqlFault({ sqlFragment: 'INSERT', effect: 'fail' });
  await app.press('Save for 27 students');
  await app.captureState('whole-class-failed');
});

test('long names and archived classes', async ({ app }) => {
  await app.open({ data: 'edgeCases' });
  await app.captureState('home-long-names');
  await app.press(/^Long names/);
  await app.captureState('board-long-names');
  await app.press(/^Alexandria/);
  await app.captureState('log-sheet-long-name');
  await app.press('Close');
  await app.press('Back');
  await app.press(/^Archived classes/);
  await expect(app.find('button', /^Last year/)).toBeVisible();
  await app.captureState('archived-classes');
});

test('loading and error states', async ({ app }) => {
  await app.open({ data: 'demo' });
  await app.setSqlFault({ sqlFragment: 'FROM students', effect: 'fail' });
  await app.press(/^7B Science/);
  await expect(app.findText('Couldn’t load this')).toBeVisible();
  await app.captureState('load-error');
  // Reopens the board, because the automatic backup can refresh it and remove Retry at any time.
  await app.press('Back');
  await app.setSqlFault({ sqlFragment: 'FROM students', effect: 'hang' });
  await app.press(/^7B Science/);
  await expect(app.find('progressbar', 'Loading')).toBeVisible();
  await app.captureState('loading');
});
