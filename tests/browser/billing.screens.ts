import { enterForeground, setBillingState, suspendBillingMethod } from './support/billing';
import { expect, test } from './support/fixtures';

const SUBSCRIBE_LABEL = 'Subscribe for £19.99 a year';

test('paywall and subscription states', async ({ app, page }) => {
  await app.open({ billing: 'unreachable' });
  await app.press('Settings');
  await app.press('Upgrade');
  await expect(app.findText('The store isn’t available')).toBeVisible();
  await app.captureState('billing-paywall-unreachable');
  await setBillingState(page, 'refused');
  await app.press('Try again');
  await expect(app.find('button', SUBSCRIBE_LABEL)).toBeEnabled();
  await app.captureState('billing-paywall');
  await app.press(SUBSCRIBE_LABEL);
  await expect(app.findText('Purchase cancelled')).toBeVisible();
  await app.captureState('billing-paywall-refused');
  await app.press('Restore purchases');
  await expect(app.findText('Nothing to restore')).toBeVisible();
  await app.captureState('billing-paywall-nothing-to-restore');
  await setBillingState(page, 'unreachable');
  await app.press(SUBSCRIBE_LABEL);
  await expect(app.findText('The store isn’t available')).toBeVisible();
  await app.captureState('billing-paywall-purchase-failed');
  await setBillingState(page, 'free');
  await app.press(SUBSCRIBE_LABEL);
  await expect(app.findText(/^Subscription active/)).toBeVisible();
  await app.captureState('billing-status-subscribed');
  await expect(app.findText('Plus is unlocked')).toBeHidden();

  await setBillingState(page, 'unreachable');
  await page.evaluate(() => {
    globalThis.devServices.clock.getNow = () => new Date(2027, 1, 20, 9);
  });
  await enterForeground(page);
  await expect(app.findText(/needs checking/)).toBeVisible();
  await app.captureState('billing-status-unverified');
  await setBillingState(page, 'lapsed');
  await app.press('Check now');
  await expect(app.findText(/^Subscription ended/)).toBeVisible();
  await app.captureState('billing-status-lapsed');
  await app.press('Renew');
  await app.captureState('billing-paywall-lapsed');

  await app.press('Redeem school licence');
  await app.captureState('billing-redeem');
  await app.fill('Licence code', 'not a code');
  await app.press('Redeem');
  await expect(app.findText(/wasn’t accepted/)).toBeVisible();
  await app.captureState('billing-redeem-rejected');
  await setBillingState(page, 'unreachable');
  await app.fill('Licence code', 'school-2027-demo');
  await app.press('Redeem');
  await expect(app.findText('The store isn’t available')).toBeVisible();
  await app.captureState('billing-redeem-unreachable');
  await setBillingState(page, 'free');
  await app.press('Redeem');
  await expect(app.findText(/^School licence active/)).toBeVisible();
  await app.captureState('billing-status-licensed');
});

test('slow store', async ({ app, page }) => {
  await app.open();
  await app.press('Settings');
  await app.press('Upgrade');
  await suspendBillingMethod(page, 'purchase');
  await app.press(SUBSCRIBE_LABEL);
  await expect(app.find('button', 'Restore purchases')).toBeDisabled();
  await app.captureState('billing-paywall-slow-purchase');
  await app.press('Back');
  await suspendBillingMethod(page, 'getPlans');
  await app.press('Upgrade');
  await expect(app.find('button', 'Getting prices')).toBeDisabled();
  await app.captureState('billing-paywall-slow-prices');
  await app.press('Back');
  await suspendBillingMethod(page, 'redeemCode');
  await app.press('Redeem school licence');
  await app.fill('Licence code', 'school-2027-demo');
  await app.press('Redeem');
  await expect(app.find('button', 'Redeem')).toBeDisabled();
  await app.captureState('billing-redeem-slow');
});
