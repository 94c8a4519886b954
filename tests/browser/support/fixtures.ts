import { test as base, expect, type Page } from '@playwright/test';

import { auditState, saveScreenshots } from './captureState';

const DEFAULT_NOW = '2027-01-12T14:30';

/** Warnings that libraries log in the browser preview only. */
const LIBRARY_WARNINGS = [/props\.pointerEvents is deprecated/];

function createAppDriver(page: Page, projectName: string) {
  const findVisible = (role, name) =>
    page
      .getByRole(role, { name, exact: typeof name === 'string' })
      .filter({ visible: true })
      .last();

  return {
    /** `options` are those of `dev/options.ts`. */
    async open(options = {}) {
      await page.goto(`/?${new URLSearchParams({ now: DEFAULT_NOW, ...options })}`);
      await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 90_000 });
    },
    /** Finds a control on the topmost screen. A string `name` must match exactly. */
    find: findVisible,
    findText: (text) => page.getByText(text).filter({ visible: true }).last(),
    press: (name, role = 'button') => findVisible(role, name).click(),
    longPress: (name) => findVisible('button', name).click({ delay: 800 }),
    fill: (label, text) => findVisible('textbox', label).fill(text),
    setSqlFault: (fault) =>
      page.evaluate((value) => globalThis.devServices.databaseFile.setFault(value), fault),
    /** Saves screenshots in the `screenshots` project, and runs axe in the `browser` project. */
    captureState: (name) =>
      projectName === 'screenshots' ? saveScreenshots(page, name) : auditState(page, name),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Fails any test in which the app logs a warning, throws, or requests another origin. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest, testInfo) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.message}`));
    page.on('console', (message) => {
      const isLibraryWarning = LIBRARY_WARNINGS.some((pattern) => pattern.test(message.text()));
      if (['warning', 'error'].includes(message.type()) && !isLibraryWarning)
        problems.push(message.text());
    });
    page.context().on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) problems.push(`Request to ${url}`);
    });

    await runTest(createAppDriver(page, testInfo.project.name));

    expect(problems).toEqual([]);
  },
});

export { expect };
