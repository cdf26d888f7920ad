import type { Page } from '@playwright/test';
import { openState, SCREEN_STATES } from './states';
import { applyAppearance, type Appearance } from './support/appearance';
import {
  CONTRAST_RULE,
  findAxeViolations,
  injectAxe,
  WCAG_RULES,
} from './support/audit/find-axe-violations';
import { findLayoutDefects } from './support/audit/find-layout-defects';
import { expect, scenarioTest as test } from './support/fixtures';

const PALETTE_NAMES = [
  'light',
  'dark',
  'lightHighContrast',
  'darkHighContrast',
] as const;

/** Its outlines leave less room for text than the standard palettes do. */
const SMALL_PHONE: Appearance = {
  width: 320,
  height: 640,
  theme: 'lightHighContrast',
  fontSize: 'L',
  textScale: 1,
};

/** axe skips content that is scrolled out of view, and lists do not render it. */
const UNSCROLLED_HEIGHT_PT = 2_400;

const LAYOUTS: Record<string, Appearance> = {
  '320 pt': SMALL_PHONE,
  'XXL captions': { ...SMALL_PHONE, fontSize: 'XXL' },
  '200% text': { ...SMALL_PHONE, textScale: 2 },
  '200% text, XXL captions, unscrolled': {
    ...SMALL_PHONE,
    height: 2 * UNSCROLLED_HEIGHT_PT,
    fontSize: 'XXL',
    textScale: 2,
  },
  landscape: { ...SMALL_PHONE, width: 844, height: 390 },
};

async function auditLayouts(page: Page): Promise<string[]> {
  const findings: string[] = [];
  for (const [name, appearance] of Object.entries(LAYOUTS)) {
    await applyAppearance(page, appearance);
    const defects = await findLayoutDefects(page);
    findings.push(...defects.map(defect => `[${name}] ${defect}`));
  }
  return findings;
}

async function auditWithAxe(page: Page): Promise<string[]> {
  await injectAxe(page);
  const findings = await findAxeViolations(page, WCAG_RULES);
  for (const theme of PALETTE_NAMES) {
    const height = UNSCROLLED_HEIGHT_PT;
    await applyAppearance(page, { ...SMALL_PHONE, height, theme });
    const violations = await findAxeViolations(page, CONTRAST_RULE);
    findings.push(...violations.map(violation => `[${theme}] ${violation}`));
  }
  return findings;
}

const { width, height } = SMALL_PHONE;

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} meets WCAG and fits in English`, async ({ page }) => {
    await openState(page, state, { width, height, theme: 'light' });

    const findings = [
      ...(await auditWithAxe(page)),
      ...(await auditLayouts(page)),
    ];

    expect(findings).toEqual([]);
  });

  test(`${name} fits in German`, async ({ page }) => {
    await openState(page, state, { width, height, locale: 'de-DE' });

    expect(await auditLayouts(page)).toEqual([]);
  });
}
