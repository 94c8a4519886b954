import { expect, test } from './support/fixtures';

async function openLibrary(app, options) {
  await app.open(options);
  await app.press('Settings');
  await app.press(/^Behaviour library/);
  await expect(app.findText('On task')).toBeVisible();
}

test('the free library', async ({ app }) => {
  await openLibrary(app, {});
  await app.captureState('library-free');
});

test('the Plus library', async ({ app }) => {
  await openLibrary(app, { data: 'demo', billing: 'purchased' });
  await app.captureState('library-plus');
  await app.press('Archived');
  await app.captureState('library-archived-empty');
  await app.press('Back');
  await app.press(/^Templates/);
  await app.captureState('library-template-applied');
  await app.press('Primary', 'radio');
  await app.captureState('library-template-preview');
  await app.press('Back');
  await app.press('Reorder Learning');
  await app.captureState('library-reorder');
  await app.press('Back');
  await app.press('Add behaviour to Learning');
  await app.captureState('library-behaviour-new');
  await app.press('Back');
  await app.press('On task, positive');
  await app.captureState('library-behaviour-edit');
  await app.press('Delete behaviour');
  await expect(app.findText(/so it will be archived/)).toBeVisible();
  await app.captureState('library-behaviour-delete');
  await app.press('Delete');
  await app.press('Edit Effort');
  await app.captureState('library-category-edit');
  await app.press('Delete category');
  await app.press('Delete');
  await app.press('Archived');
  await expect(app.findText('Whole category')).toBeVisible();
  await app.captureState('library-archived');
});
