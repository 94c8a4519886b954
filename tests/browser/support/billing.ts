import type { Page } from '@playwright/test';

export function setBillingState(page: Page, state: string) {
  return page.evaluate((value) => globalThis.devServices.billing.setState(value), state);
}

/** Makes a `Billing` method never answer, since a capture outlasts the fake's slow state. */
export function suspendBillingMethod(page: Page, methodName: string) {
  return page.evaluate((name) => {
    globalThis.devServices.billing[name] = () => new Promise(() => undefined);
  }, methodName);
}

export function enterForeground(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
