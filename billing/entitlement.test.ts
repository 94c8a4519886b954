import { addHours, addMilliseconds } from 'date-fns';

import { getCachedEntitlement } from '@/database/entitlement';
import { createFakeBilling, FAKE_LICENCE_CODES, SLOW_RESPONSE_MS } from '@/dev/fakeBilling';
import { createTestSchool } from '@/tests/support/testSchool';

import {
  checkIsPlus,
  EntitlementSaveError,
  purchasePlan,
  recordCacheAge,
  redeemLicence,
  refreshEntitlement,
  restorePurchases,
} from './entitlement';
import { unavailableBilling } from './unavailableBilling';

const START = new Date('2027-01-12T10:30:00Z');

function getTimeOnDay(dayOffset: number) {
  return addHours(START, dayOffset * 24);
}

/** Creates a phone that has cached the answer of a store in `state`. */
async function createPhone(state) {
  jest.useFakeTimers({ now: START });
  const { database } = await createTestSchool();
  const clock = { getNow: () => new Date() };
  const dependencies = { database, clock, billing: createFakeBilling(state, clock) };
  await refreshEntitlement(dependencies);
  return {
    ...dependencies,
    checkIsPlus: () => checkIsPlus(database, clock.getNow()),
    async openOnDay(dayOffset: number) {
      jest.setSystemTime(getTimeOnDay(dayOffset));
      await recordCacheAge(dependencies);
    },
  };
}

test('a phone that never reached the store is not Plus', async () => {
  const { database } = await createTestSchool();

  expect(await checkIsPlus(database, START)).toBe(false);
});

test.each([
  ['free', false],
  ['purchased', true],
  ['lapsed', false],
  ['refused', false],
])('a refresh from a %s store sets Plus to %s', async (state, expected) => {
  const phone = await createPhone(state);

  expect(await phone.checkIsPlus()).toBe(expected);
});

test('a lapse replaces the cache at once', async () => {
  const phone = await createPhone('purchased');
  phone.billing.setState('lapsed');

  await refreshEntitlement(phone);

  expect(await phone.checkIsPlus()).toBe(false);
});

test.each([
  [-1, true],
  [0, false],
])('at 30 days and %i ms after the check, Plus is %s', async (offsetMs, expected) => {
  const { database } = await createPhone('purchased');

  expect(await checkIsPlus(database, addMilliseconds(getTimeOnDay(30), offsetMs))).toBe(expected);
});

test('the cache holds past expiresAt', async () => {
  const phone = await createPhone('free');
  await purchasePlan(phone, 'monthly');
  await phone.openOnDay(25);
  await refreshEntitlement(phone);

  await phone.openOnDay(45);

  expect(await phone.checkIsPlus()).toBe(true);
});

test('a failed check does not move checkedAt', async () => {
  const phone = await createPhone('purchased');
  phone.billing.setState('unreachable');
  await phone.openOnDay(10);

  await expect(refreshEntitlement(phone)).rejects.toThrow('Network request failed');

  expect((await getCachedEntitlement(phone.database)).checkedAt).toBe(START.toISOString());
});

test('an answer unlocks a cache that was too old', async () => {
  const phone = await createPhone('purchased');
  await phone.openOnDay(40);

  await refreshEntitlement(phone);

  expect(await phone.checkIsPlus()).toBe(true);
});

test.each([
  { days: [31, 5], expected: false },
  { days: [20, 0], expected: false },
  { days: [-365], expected: false },
  { days: [20, 19.99, 29], expected: true },
  { days: [20, 19.99, 29.995], expected: false },
])('after clock readings on days $days, Plus is $expected', async ({ days, expected }) => {
  const phone = await createPhone('purchased');

  for (const dayOffset of days) await phone.openOnDay(dayOffset);

  expect(await phone.checkIsPlus()).toBe(expected);
});

describe.each([
  ['refresh', refreshEntitlement],
  ['restore', restorePurchases],
])('a slow %s', (_name, readStore) => {
  test.each([
    ['purchase', (phone) => purchasePlan(phone, 'annual')],
    ['licence', (phone) => redeemLicence(phone, FAKE_LICENCE_CODES[0])],
  ])('does not overwrite a later %s', async (_grantName, grantPlus) => {
    const phone = await createPhone('free');
    phone.billing.setState('slow');
    const slowRead = readStore(phone);
    phone.billing.setState('free');

    await grantPlus(phone);
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    await slowRead;

    expect(await phone.checkIsPlus()).toBe(true);
  });
});

test('a slow refresh does not overwrite a later refresh', async () => {
  const phone = await createPhone('purchased');
  phone.billing.setState('slow');
  const slowRefresh = refreshEntitlement(phone);
  phone.billing.setState('lapsed');

  await refreshEntitlement(phone);
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  await slowRefresh;

  expect(await phone.checkIsPlus()).toBe(false);
});

test('a refresh during a purchase does not discard the purchase', async () => {
  const phone = await createPhone('free');
  phone.billing.setState('slow');
  const purchase = purchasePlan(phone, 'annual');

  await refreshEntitlement({ ...phone, billing: createFakeBilling('free') });
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  await purchase;

  expect(await phone.checkIsPlus()).toBe(true);
});

test('a refused purchase leaves the cache unchanged', async () => {
  const phone = await createPhone('lapsed');
  const expectedCache = await getCachedEntitlement(phone.database);
  phone.billing.setState('refused');
  jest.setSystemTime(getTimeOnDay(1));

  expect(await purchasePlan(phone, 'annual')).toBe(false);
  expect(await getCachedEntitlement(phone.database)).toEqual(expectedCache);
});

test('a purchase that cannot be cached rejects with EntitlementSaveError', async () => {
  const phone = await createPhone('free');
  await phone.database.executeScript('PRAGMA query_only = ON');

  await expect(purchasePlan(phone, 'annual')).rejects.toBeInstanceOf(EntitlementSaveError);
});

test('the production Billing rejects a purchase and the licence codes of the fake', async () => {
  const phone = { ...(await createPhone('free')), billing: unavailableBilling };

  await expect(purchasePlan(phone, 'annual')).rejects.toThrow('unavailable');
  await expect(redeemLicence(phone, FAKE_LICENCE_CODES[0])).rejects.toThrow('unavailable');
});
