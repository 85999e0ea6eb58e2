import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Scenario } from '../../../dev/scenario';

export { expect };

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isExternalUrl(url: URL): boolean {
  // data: and blob: URLs have no hostname.
  return url.hostname !== '' && !LOOPBACK_HOSTNAMES.includes(url.hostname);
}

/** Fails on a page error, a console error or a request that leaves loopback. */
export const test = baseTest.extend<{ browserErrors: string[] }>({
  browserErrors: [
    async ({ context }, runTest) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(`Page error: ${webError.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`Console error: ${message.text()}`);
      });
      await context.route(isExternalUrl, (route) => {
        errors.push(`External request: ${route.request().url()}`);
        return route.abort();
      });

      await runTest(errors);

      expect(errors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],
});

const scenarioScripts = new WeakMap<Page, Awaited<ReturnType<Page['addInitScript']>>>();

/** Launches the app in `scenario`. A second call on `page` relaunches it with the same index. */
export async function openApp(page: Page, scenario: Scenario): Promise<void> {
  await scenarioScripts.get(page)?.dispose();
  const script = await page.addInitScript((initialScenario) => {
    window.wordlightScenario = initialScenario;
  }, scenario);
  scenarioScripts.set(page, script);

  await page.goto('/');
  await page.waitForFunction(() => window.wordlightFakes !== undefined);
}
