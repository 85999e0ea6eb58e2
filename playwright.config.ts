import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/scripts/chromiumLaunchOptions';

const STATIC_SERVER_PORT = 8790;
const STATIC_SERVER_URL = `http://127.0.0.1:${STATIC_SERVER_PORT}`;
const runningServerUrl = process.env.WORDLIGHT_URL;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningServerUrl || STATIC_SERVER_URL,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } }, testIgnore: 'dev-*.spec.ts' },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
  ],
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npm run export && npm run serve -- --port ${STATIC_SERVER_PORT}`,
        cwd: 'dev',
        url: STATIC_SERVER_URL,
        timeout: 600_000,
      },
});
