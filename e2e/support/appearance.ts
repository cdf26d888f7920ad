import type { Page } from '@playwright/test';
import type { Preferences } from '../../src/features/preferences/preferences';
import { preferencesChanged } from '../../src/features/preferences/preferences-slice';

const STABLE_FRAME_COUNT = 3;

export interface Appearance extends Pick<Preferences, 'theme' | 'fontSize'> {
  width: number;
  height: number;
  textScale: number;
}

/** Resolves when no text has moved for a few frames: lists measure their rows in several passes. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    await document.fonts.ready;
    let previousLayout = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      // react-native-web delivers onLayout in a timeout after the frame.
      await new Promise(resolve => setTimeout(resolve));
      const layout = [...document.querySelectorAll('#app [dir]')]
        .map(text => JSON.stringify(text.getBoundingClientRect()))
        .join();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

/** Changes the window, the palette and the text sizes without a reload. */
export async function applyAppearance(
  page: Page,
  { width, height, textScale, theme, fontSize }: Appearance,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.evaluate(
    ({ action, scale }) => {
      preview.store.dispatch(action);
      preview.services.textScale.setScale(scale);
    },
    { action: preferencesChanged({ theme, fontSize }), scale: textScale },
  );
  await waitForStableLayout(page);
}
