import { expect, test, type Page } from '@playwright/test';
import {
  CONTRAST_RULE,
  findAxeViolations,
  injectAxe,
  WCAG_RULES,
} from './find-axe-violations';
import { findLayoutDefects } from './find-layout-defects';

async function showMarkup(page: Page, markup: string): Promise<void> {
  await page.setContent(
    `<html lang="en"><title>Audit</title><main id="app" style="font: 20px monospace">${markup}</main></html>`,
  );
}

const LAYOUT_DEFECTS: Record<string, [markup: string, expected: string]> = {
  'a small target': [
    '<button style="width: 56px; height: 55px">OK</button>',
    'Small target: "OK" is 56×55 pt',
  ],
  'text cut off at the side': [
    '<div style="width: 50px; overflow: hidden">Doorbell</div>',
    'Clipped text: "Doorbell"',
  ],
  'text cut off at the bottom': [
    '<div style="height: 12px; overflow: hidden">Doorbell</div>',
    'Clipped text: "Doorbell"',
  ],
  'a collapsed scroll view': [
    '<div style="height: 8px; overflow: auto">Doorbell</div>',
    'Clipped text: "Doorbell"',
  ],
  'a placeholder wider than its field': [
    '<input style="width: 56px; height: 56px" placeholder="Type a long reply">',
    'Clipped text: "Type a long reply"',
  ],
  'text that leaves its container': [
    '<div style="width: 50px">Doorbell</div>',
    'Overflowing text: "Doorbell"',
  ],
  'a word broken in the middle': [
    '<div style="width: 60px; overflow-wrap: break-word">Doorbell</div>',
    'Broken word: "Doorbell"',
  ],
  'two texts on top of each other': [
    '<div>Siren</div><div style="margin-top: -12px">Timer</div>',
    'Overlapping text: "Siren" and "Timer"',
  ],
};

for (const [name, [markup, expected]] of Object.entries(LAYOUT_DEFECTS)) {
  test(`the layout check reports ${name}`, async ({ page }) => {
    await showMarkup(page, markup);

    expect(await findLayoutDefects(page)).toEqual([expected]);
  });
}

test('the layout check accepts text that scrolling reaches', async ({
  page,
}) => {
  await showMarkup(
    page,
    '<div style="height: 30px; overflow: auto">Siren<br>Timer<br>Knock</div><div>Doorbell</div>',
  );

  expect(await findLayoutDefects(page)).toEqual([]);
});

const AXE_VIOLATIONS = [
  ['button-name', WCAG_RULES, '<button></button>'],
  ['color-contrast', CONTRAST_RULE, '<p style="color: #aaa">Doorbell</p>'],
  [
    'aria-hidden-focus',
    WCAG_RULES,
    '<div aria-hidden="true"><button>Start</button></div><div role="dialog" aria-label="Alarm">Alarm</div>',
  ],
] as const;

for (const [ruleId, rules, markup] of AXE_VIOLATIONS) {
  test(`the axe check reports ${ruleId}`, async ({ page }) => {
    await showMarkup(page, markup);
    await injectAxe(page);

    expect(await findAxeViolations(page, rules)).toEqual([
      expect.stringContaining(ruleId),
    ]);
  });
}
