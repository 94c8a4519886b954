import { screen } from '@testing-library/react-native';

import { activateTile, fill, press } from '../support/interactions';
import { createTestApp } from '../support/testApp';

test('acceptance 7: setting the grade of a class shows it on both of its students', async () => {
  const app = await createTestApp();
  await app.addClass('7B', ['Aisha Khan', 'Ben Carter']);
  await app.launch();
  await press(/^7B/);
  await activateTile('Aisha Khan', 'longpress');
  expect(screen.queryByText(/Grade/)).toBeNull();
  await press('Back');

  await press('Edit class');
  await fill('Grade', '5');
  await press('Save');

  for (const name of ['Aisha Khan', 'Ben Carter']) {
    await activateTile(name, 'longpress');
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByText('Grade 5 · 2026–27')).toBeOnTheScreen();
    await press('Back');
  }
});
