import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

/** Scripts that need the browser and the server of the tests, but assert nothing. */
export default defineConfig({
  ...testConfig,
  workers: 1,
  timeout: 0,
  use: { ...testConfig.use, viewport: { width: 390, height: 844 } },
  projects: [
    { name: 'benchmark', testDir: 'bench', testMatch: 'screensBenchmark.ts' },
    { name: 'screenshots', testDir: 'dev/scripts', testMatch: 'captureScreenshots.ts' },
  ],
});
