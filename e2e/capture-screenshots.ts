import { openState, SCREEN_STATES, VARIANTS } from './states';
import { test } from './support/fixtures';

const LAYOUT_SETTLE_MS = 400;

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${stateName}.${variantName}`, async ({ page }) => {
      await openState(page, state, variant);
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await page.screenshot({
        path: `screenshots/${stateName}.${variantName}.png`,
      });
    });
  }
}
