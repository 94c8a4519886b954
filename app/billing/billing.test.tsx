import { screen } from '@testing-library/react-native';
import { addHours, milliseconds } from 'date-fns';

import { checkIsPlus } from '@/billing/entitlement';
import { createFakeBilling, FAKE_LICENCE_CODES, SLOW_RESPONSE_MS } from '@/dev/fakeBilling';
import { fill, findControl, press } from '@/tests/support/interactions';
import { advanceTime, createTestApp } from '@/tests/support/testApp';

const SUBSCRIBE_LABEL = 'Subscribe for £19.99 a year';

async function openSettings(state) {
  const billing = createFakeBilling(state, { getNow: () => new Date(2027, 0, 12, 10, 30) });
  const app = await createTestApp({ billing });
  await app.launch();
  await press('Settings');
  const { clock } = app.services;
  return {
    ...app,
    billing,
    checkIsPlus: () => checkIsPlus(app.database, clock.getNow()),
    advanceClock: (hourCount: number) => clock.setNow(addHours(clock.getNow(), hourCount)),
  };
}

/** Opens the Paywall from the locked logo. */
async function openPaywall(state = 'free') {
  const app = await openSettings(state);
  await press('Logo, Plus');
  await press('Upgrade');
  return app;
}

describe('Paywall', () => {
  test('a purchase returns to the feature, unlocked', async () => {
    await openPaywall();

    await press(SUBSCRIBE_LABEL);

    expect(screen.getByRole('button', { name: 'Choose logo' })).toBeOnTheScreen();
  });

  test('the selected plan is the one that is bought', async () => {
    await openSettings('free');
    await press('Upgrade');

    await press('Monthly, £2.99 a month');
    await press('Subscribe for £2.99 a month');

    expect(screen.getByText('Subscription active until 12 Feb 2027')).toBeOnTheScreen();
  });

  test('a slow purchase shows a spinner and disables the buttons', async () => {
    const app = await openPaywall();
    app.billing.setState('slow');

    await press(SUBSCRIBE_LABEL);

    expect(await findControl(SUBSCRIBE_LABEL)).toBeBusy();
    for (const label of [SUBSCRIBE_LABEL, /^Monthly/, 'Restore purchases', /^Redeem/])
      expect(await findControl(label)).toBeDisabled();
  });

  test('slow prices show a spinner until they arrive', async () => {
    await openPaywall('slow');
    expect(await findControl('Getting prices')).toBeBusy();

    await advanceTime(SLOW_RESPONSE_MS);

    expect(await findControl(SUBSCRIBE_LABEL)).toBeEnabled();
  });

  test('a purchase that finishes after the teacher has left unlocks without navigating', async () => {
    const app = await openPaywall();
    app.billing.setState('slow');
    await press(SUBSCRIBE_LABEL);
    await press('Back');

    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByRole('button', { name: 'Choose logo' })).toBeOnTheScreen();
  });

  test.each([
    ['unreachable', 'The store isn’t available'],
    ['refused', 'Purchase cancelled'],
  ])('a purchase from a store that is %s changes nothing', async (state, expectedMessage) => {
    const app = await openPaywall();
    app.billing.setState(state);

    await press(SUBSCRIBE_LABEL);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await app.checkIsPlus()).toBe(false);
  });

  test('prices that failed to load can be retried', async () => {
    const app = await openPaywall('unreachable');
    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
    app.billing.setState('free');

    await press('Try again');

    expect(await findControl(SUBSCRIBE_LABEL)).toBeEnabled();
  });

  test('a purchase that cannot be cached is not reported as a store failure', async () => {
    const app = await openPaywall();
    app.services.databaseFile.setFault({ sqlFragment: 'INTO entitlement', effect: 'fail' });

    await press(SUBSCRIBE_LABEL);

    expect(screen.getByText('Couldn’t save on this phone')).toBeOnTheScreen();
  });

  test('restoring an earlier purchase unlocks the feature', async () => {
    const app = await openPaywall();
    app.billing.setState('purchased');

    await press('Restore purchases');

    expect(screen.getByRole('button', { name: 'Choose logo' })).toBeOnTheScreen();
  });

  test('restoring without a purchase says so', async () => {
    await openPaywall();

    await press('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('Redeem school licence', () => {
  async function redeemCode(code: string) {
    await press('Redeem school licence');
    await fill('Licence code', code);
    await press('Redeem');
  }

  test('ignores letter case and stray spaces', async () => {
    await openSettings('free');

    await redeemCode(` ${FAKE_LICENCE_CODES[0].toLowerCase().replace('-', ' - ')}\u200B\n`);

    expect(screen.getByText('School licence active until 12 Jan 2028')).toBeOnTheScreen();
  });

  test('returns past the Paywall to the feature', async () => {
    await openPaywall();

    await redeemCode(FAKE_LICENCE_CODES[1]);

    expect(screen.getByRole('button', { name: 'Choose logo' })).toBeOnTheScreen();
  });

  test.each([
    ['free', 'WRONG-CODE', /^That code wasn’t accepted/],
    ['free', '  ', 'Enter the code from your school.'],
    ['unreachable', FAKE_LICENCE_CODES[0], 'The store isn’t available'],
  ])('with a store that is %s, "%s" shows a message', async (state, code, expectedMessage) => {
    const app = await openSettings(state);

    await redeemCode(code);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await app.checkIsPlus()).toBe(false);
  });
});

describe('refresh', () => {
  test('a lapse shows on foreground', async () => {
    const app = await openSettings('purchased');
    app.billing.setState('lapsed');

    await app.enterForeground();

    expect(screen.getByText(/^Subscription ended on 11 Jan 2027/)).toBeOnTheScreen();
  });

  test('a launch shows the cached Plus without waiting for a slow store', async () => {
    const app = await openSettings('purchased');
    app.billing.setState('slow');

    await app.launch();
    await press('Settings');

    expect(screen.getByText('Subscription active until 12 Jan 2028')).toBeOnTheScreen();
  });

  test.each([
    [30 * 24 - 1, /^Subscription active/],
    [30 * 24 + 1, /^Subscription needs checking/],
  ])('after %i hours offline the status matches %s', async (hourCount, expectedStatus) => {
    const app = await openSettings('purchased');
    app.billing.setState('unreachable');

    app.advanceClock(hourCount);
    await app.enterForeground();

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('a screen that mounts later has Plus without another read', async () => {
    const app = await openSettings('purchased');
    await press('Back');
    app.services.databaseFile.setFault({ sqlFragment: 'FROM entitlement', effect: 'hang' });

    await press('Settings');

    expect(screen.getByLabelText('Logo, Not set')).toBeOnTheScreen();
  });

  test('an app that stays open locks at midnight once the cache is too old', async () => {
    const app = await openSettings('purchased');
    app.billing.setState('unreachable');

    app.advanceClock(31 * 24);
    await advanceTime(milliseconds({ days: 1 }));

    expect(screen.getByLabelText('Logo, Plus')).toBeOnTheScreen();
  });

  async function expireCache() {
    const app = await openSettings('purchased');
    app.billing.setState('unreachable');
    app.advanceClock(31 * 24);
    await app.enterForeground();
    return app;
  }

  test('a clock that is set back does not unlock an expired cache', async () => {
    const app = await expireCache();

    app.advanceClock(-30 * 24);
    await app.launch();

    expect(await app.checkIsPlus()).toBe(false);
  });

  test('Check now unlocks an expired cache once the store answers', async () => {
    const app = await expireCache();
    app.billing.setState('purchased');

    await press('Check now');

    expect(screen.getByText(/^Subscription active/)).toBeOnTheScreen();
  });
});

test('Manage opens the store’s subscriptions page', async () => {
  const app = await openSettings('purchased');

  await press('Manage');

  expect(app.services.links.openUrl).toHaveBeenCalledWith(expect.stringMatching(/subscriptions$/));
});
