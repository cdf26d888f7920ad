import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

export const WCAG_RULES: Axe.RunOnly = {
  type: 'tag',
  values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
};

export const CONTRAST_RULE: Axe.RunOnly = {
  type: 'rule',
  values: ['color-contrast'],
};

export async function injectAxe(page: Page): Promise<void> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
}

/** One line for each element that violates a rule of `runOnly`. */
export function findAxeViolations(
  page: Page,
  runOnly: Axe.RunOnly,
): Promise<string[]> {
  return page.evaluate(async rules => {
    const { violations, incomplete } = await axe.run(document, {
      runOnly: rules,
      selectors: false,
    });
    // While a dialog is open, axe only asks for a review of the focusable elements under it.
    const coveredControls = incomplete.filter(
      ({ id }) => id === 'aria-hidden-focus',
    );
    return [...violations, ...coveredControls].flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id}: ${html} ${failureSummary}`.replace(/ class="[^"]*"|\n/g, ''),
      ),
    );
  }, runOnly);
}
