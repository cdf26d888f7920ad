import type { Page } from '@playwright/test';
import { en } from '../src/i18n/locales/en';
import { openState, reopenState, SCREEN_STATES } from './states';
import type { ScreenState } from './states/screen-state';
import { doubleTap, listTapTargets } from './support/double-tap';
import { expect, scenarioTest as test } from './support/fixtures';

const PHONE = { width: 360, height: 740 };
const BUTTONS =
  'button, [role=button], [role=switch], [role=radio], [role=checkbox]';

/** Steppers are meant to act on every tap. */
const STEPPER_NAMES: string[] = [
  en.listen.toolbar.smaller,
  en.listen.toolbar.larger,
  en.boost.gain.decrease,
  en.boost.gain.increase,
  en.boost.balance.moveLeft,
  en.boost.balance.moveRight,
  en.history.search.previousLabel,
  en.history.search.nextLabel,
];

async function findSecondActions(
  page: Page,
  state: ScreenState,
  selector: string,
): Promise<string[]> {
  await openState(page, state, PHONE);
  const targets = await listTapTargets(page, selector);
  const secondActions: string[] = [];
  for (const [index, target] of targets.entries()) {
    if (index > 0) {
      await reopenState(page, state, PHONE);
    }
    const name = await doubleTap(page, target);
    if (
      name !== null &&
      !(name === target.name && STEPPER_NAMES.includes(name))
    ) {
      secondActions.push(`"${target.name}", then "${name}"`);
    }
  }
  return secondActions;
}

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`a double tap on any button of ${name} acts once`, async ({ page }) => {
    expect(await findSecondActions(page, state, BUTTONS)).toEqual([]);
  });
}

test('a double tap on any tab acts once', async ({ page }) => {
  expect(
    await findSecondActions(page, { scenario: 'ready' }, '[role=tab]'),
  ).toEqual([]);
});

test('a stepper acts on both taps of a double tap', async ({ page }) => {
  await openState(page, { scenario: 'listen-conversation' }, PHONE);
  const [stepper] = await listTapTargets(
    page,
    `[aria-label="${en.listen.toolbar.larger}"]`,
  );

  expect(await doubleTap(page, stepper)).toBe(stepper.name);
});
