import { de } from '../src/i18n/locales/de';
import { openState, SCREEN_STATES } from './states';
import { getButton } from './support/app';
import { expect, scenarioTest as test } from './support/fixtures';

for (const size of [
  { width: 360, height: 640 },
  { width: 640, height: 360 },
]) {
  test(`a dialog shows both buttons in German at 200% text and ${size.width} x ${size.height}`, async ({
    page,
  }) => {
    await openState(page, SCREEN_STATES['deletion-confirm'], {
      ...size,
      locale: 'de-DE',
      textScale: '2',
    });

    for (const name of [
      de.settings.deletion.allData.confirm,
      de.common.cancel,
    ]) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    }
  });
}
