import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

const ANIMATION_DURATION_MS = 300;

async function waitUntilSettled(page: Page) {
  await page.waitForFunction(() => globalThis.devServices.databaseFile.isIdle());
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Writes `screenshots/<viewport>/<name>-<scheme>.png`. `VIEWPORTS=phone` limits the sizes. */
export async function saveScreenshots(page: Page, name: string) {
  for (const viewportName of process.env.VIEWPORTS?.split(',') ?? Object.keys(VIEWPORTS)) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({ path: `screenshots/${viewportName}/${name}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
}

export async function auditState(page: Page, name: string) {
  await waitUntilSettled(page);
  if (await page.evaluate(() => !('axe' in globalThis))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const results = await globalThis.axe.run('#root', {
      resultTypes: ['violations'],
      // Scrolling by keyboard focus exists in the browser only.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    });
    return results.violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  });
  expect(violations, `axe violations in "${name}"`).toEqual([]);
}
