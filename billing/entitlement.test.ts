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

/** Creates a device that has cached the answer of a store in `state`. */
async function createDevice(state) {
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

test('a device that never reached the store is not Plus', async () => {
  const { database } = await createTestSchool();

  expect(await checkIsPlus(database, START)).toBe(false);
});

test.each([
  ['free', false],
  ['purchased', true],
  ['lapsed', false],
  ['refused', false],
])('a refresh from a %s store sets Plus to %s', async (state, expected) => {
  const device = await createDevice(state);

  expect(await device.checkIsPlus()).toBe(expected);
});

test('a lapse replaces the cache at once', async () => {
  const device = await createDevice('purchased');
  device.billing.setState('lapsed');

  await refreshEntitlement(device);

  expect(await device.checkIsPlus()).toBe(false);
});

test.each([
  [-1, true],
  [0, false],
])('at 30 days and %i ms after the check, Plus is %s', async (offsetMs, expected) => {
  const { database } = await createDevice('purchased');

  expect(await checkIsPlus(database, addMilliseconds(getTimeOnDay(30), offsetMs))).toBe(expected);
});

test('the cache holds past expiresAt', async () => {
  const device = await createDevice('free');
  await purchasePlan(device, 'monthly');
  await device.openOnDay(25);
  await refreshEntitlement(device);

  await device.openOnDay(45);

  expect(await device.checkIsPlus()).toBe(true);
});

test('a failed check does not move checkedAt', async () => {
  const device = await createDevice('purchased');
  device.billing.setState('unreachable');
  await device.openOnDay(10);

  await expect(refreshEntitlement(device)).rejects.toThrow('Network request failed');

  expect((await getCachedEntitlement(device.database)).checkedAt).toBe(START.toISOString());
});

test('an answer unlocks a cache that was too old', async () => {
  const device = await createDevice('purchased');
  await device.openOnDay(40);

  await refreshEntitlement(device);

  expect(await device.checkIsPlus()).toBe(true);
});

test.each([
  { days: [31, 5], expected: false },
  { days: [20, 0], expected: false },
  { days: [-365], expected: false },
  { days: [20, 19.99, 29], expected: true },
  { days: [20, 19.99, 29.995], expected: false },
])('after clock readings on days $days, Plus is $expected', async ({ days, expected }) => {
  const device = await createDevice('purchased');

  for (const dayOffset of days) await device.openOnDay(dayOffset);

  expect(await device.checkIsPlus()).toBe(expected);
});

describe.each([
  ['refresh', refreshEntitlement],
  ['restore', restorePurchases],
])('a slow %s', (_name, readStore) => {
  test.each([
    ['purchase', (device) => purchasePlan(device, 'annual')],
    ['licence', (device) => redeemLicence(device, FAKE_LICENCE_CODES[0])],
  ])('does not overwrite a later %s', async (_grantName, grantPlus) => {
    const device = await createDevice('free');
    device.billing.setState('slow');
    const slowRead = readStore(device);
    device.billing.setState('free');

    await grantPlus(device);
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    await slowRead;

    expect(await device.checkIsPlus()).toBe(true);
  });
});

test('a slow refresh does not overwrite a later refresh', async () => {
  const device = await createDevice('purchased');
  device.billing.setState('slow');
  const slowRefresh = refreshEntitlement(device);
  device.billing.setState('lapsed');

  await refreshEntitlement(device);
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  await slowRefresh;

  expect(await device.checkIsPlus()).toBe(false);
});

test('a refresh during a purchase does not discard the purchase', async () => {
  const device = await createDevice('free');
  device.billing.setState('slow');
  const purchase = purchasePlan(device, 'annual');

  await refreshEntitlement({ ...device, billing: createFakeBilling('free') });
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  await purchase;

  expect(await device.checkIsPlus()).toBe(true);
});

test('a refused purchase leaves the cache unchanged', async () => {
  const device = await createDevice('lapsed');
  const expectedCache = await getCachedEntitlement(device.database);
  device.billing.setState('refused');
  jest.setSystemTime(getTimeOnDay(1));

  expect(await purchasePlan(device, 'annual')).toBe(false);
  expect(await getCachedEntitlement(device.database)).toEqual(expectedCache);
});

test('a purchase that cannot be cached rejects with EntitlementSaveError', async () => {
  const device = await createDevice('free');
  await device.database.executeScript('PRAGMA query_only = ON');

  await expect(purchasePlan(device, 'annual')).rejects.toBeInstanceOf(EntitlementSaveError);
});

test('the production Billing rejects a purchase and the licence codes of the fake', async () => {
  const device = { ...(await createDevice('free')), billing: unavailableBilling };

  await expect(purchasePlan(device, 'annual')).rejects.toThrow('unavailable');
  await expect(redeemLicence(device, FAKE_LICENCE_CODES[0])).rejects.toThrow('unavailable');
});
