import { screen } from '@testing-library/react-native';

import { createFakeBilling, type FakeBillingState } from '@/dev/fakeBilling';

import { activateTile, pickDateTime, press } from '../support/interactions';
import { createTestApp } from '../support/testApp';

async function openClassBoard(billingState: FakeBillingState) {
  const billing = createFakeBilling(billingState);
  const app = await createTestApp({ billing });
  const { students } = await app.addClass('7B', ['Aisha Khan', 'Ben Carter']);
  await app.addLog(students[0], 'Late', '2027-01-08T14:10:00');
  await app.addLog(students[1], 'On task', '2026-12-18T14:20:00');
  await app.addLog(students[1], 'Teamwork', '2027-01-11T09:05:00');
  await app.launch();
  await press(/^7B/);
  return { ...app, billing };
}

test('acceptance 10: a free user sees a locked preview, and the grid after a purchase', async () => {
  await openClassBoard('free');

  await press(/^Heatmap/);
  expect(screen.getByText('Example, not your logs')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Fridays/)).toBeNull();
  await press('Upgrade');
  await press(/^Subscribe for/);

  expect(await screen.findByRole('button', { name: 'Fridays, 14:00–15:00, 2 logs' })).toBeEnabled();
  expect(screen.queryByText('Example, not your logs')).toBeNull();
});

test('a lapse locks an open heatmap', async () => {
  const app = await openClassBoard('purchased');
  await press(/^Heatmap/);
  expect(screen.getByText('Most on Fridays, 14:00–\u206015:00')).toBeOnTheScreen();

  app.billing.setState('lapsed');
  await app.enterForeground();

  expect(await screen.findByLabelText('Upgrade')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Fridays/)).toBeNull();
});

test('the polarity filter applies to the cells and to the day list', async () => {
  await openClassBoard('purchased');
  await press(/^Heatmap/);

  await press('Negative');
  await press('Fridays, 14:00–15:00, 1 negative log');

  expect(screen.getByLabelText('Late, 14:10, Aisha Khan, negative')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^On task/)).toBeNull();
});

test('a shorter range drops older logs, and the sentence names the tie', async () => {
  await openClassBoard('purchased');
  await press(/^Heatmap/);

  await press('7 days');

  expect(
    screen.getByLabelText('Most on Mondays, 09:00–\u206010:00, 1 log, tied with 1 other time'),
  ).toBeOnTheScreen();
});

test('a log moved from the day list changes cell', async () => {
  await openClassBoard('purchased');
  await press(/^Heatmap/);

  await press('Mondays, 09:00–10:00, 1 log');
  await press(/^Teamwork, 09:05, Ben Carter/);
  await pickDateTime('Time', '17:30');
  await press('Save');
  await press('Back to the heatmap');

  expect(screen.getByLabelText('Mondays, 09:00–10:00, 0 logs')).toBeDisabled();
  expect(screen.getByLabelText('Mondays, 17:00–18:00, 1 log')).toBeEnabled();
});

test('the heatmap of a student counts only their logs', async () => {
  await openClassBoard('purchased');
  await activateTile('Aisha Khan', 'longpress');

  await press(/^Heatmap/);

  expect(screen.getByText('Aisha Khan · 7B')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fridays, 14:00–15:00, 1 log')).toBeOnTheScreen();
});
