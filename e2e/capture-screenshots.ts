import { openState, SCREEN_STATES, VARIANTS } from './states';
import { scenarioTest as test } from './support/fixtures';

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${stateName}.${variantName}`, async ({ page }) => {
      await openState(page, state, variant);
      await page.screenshot({
        path: `screenshots/${stateName}.${variantName}.png`,
      });
    });
  }
}
