import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { SCREEN_FLOWS } from './support/screenFlows';

const MIN_TOUCH_SIZE = 44;

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function findSmallControls(page) {
  const selector = 'input, [role=button], [role=radio], [role=checkbox], [role=switch]';
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => !control.closest('[inert]'))
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_SIZE,
    );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
      test(`the ${flowName} screens are accessible`, async ({ page }) => {
        test.slow();
        await runFlow(page, (screenName) =>
          // Retries, because contrast is low while a toast or a sheet fades.
          expect(async () => {
            expect(await findAxeViolations(page), screenName).toEqual([]);
            expect(await findSmallControls(page), screenName).toEqual([]);
          }).toPass({ timeout: 15_000 }),
        );
      });
    }
  });
}
