import { screen } from '@testing-library/react-native';

import { activateTile, pickDateTime, press } from '../support/interactions';
import { createTestApp } from '../support/testApp';

test('acceptance 4: a time edited from Recent Logs shows in Student Detail and sets editedAt', async () => {
  const app = await createTestApp();
  const { students } = await app.addClass('7B', ['Aisha Khan']);
  await app.addLog(students[0], 'On task', '2027-01-12T10:00:00');
  await app.launch();

  await press('Recent logs');
  await press(/^On task, 10:00, Aisha Khan/);
  await pickDateTime('Time', '09:15');
  await press('Save');
  await press('Back');
  await press(/^7B/);
  await activateTile('Aisha Khan', 'longpress');

  expect(await screen.findByLabelText('On task, 09:15, positive')).toBeOnTheScreen();
  expect(await app.listLogs()).toMatchObject([
    { occurredAt: '2027-01-12T09:15:00', editedAt: app.services.clock.getNow().toISOString() },
  ]);
});

test.each([
  ['Student Detail', () => activateTile('Aisha Khan', 'longpress')],
  ['Class Summary', () => press('Summary')],
])('%s opens Log Edit and shows the change on return', async (_screenName, openScreen) => {
  const app = await createTestApp();
  const { students } = await app.addClass('7B', ['Aisha Khan']);
  await app.addLog(students[0], 'On task', '2027-01-12T10:00:00');
  await app.launch();
  await press(/^7B/);
  await openScreen();

  await press(/^On task, 10:00/);
  await pickDateTime('Date', '2027-01-11');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});
