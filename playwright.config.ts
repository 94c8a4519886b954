import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 8099);
const baseURL = `http://localhost:${port}`;

const executablePath =
  process.env.CHROMIUM_PATH ??
  execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], {
    encoding: 'utf8',
  }).trim();

export default defineConfig({
  testDir: 'tests/browser',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  // A stalled machine can outlast the 5-second toast that some tests act on.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  globalSetup: './tests/browser/support/buildBundle.ts',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath, args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'browser', testMatch: ['*.spec.ts', '*.screens.ts'] },
    { name: 'screenshots', testMatch: '*.screens.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} --localhost`,
    url: `${baseURL}/status`,
    // CI turns off file watching, whose refresh indicator would appear in screenshots.
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: 180_000,
  },
});
