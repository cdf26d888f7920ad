import type { Locator, Page } from '@playwright/test';

/** The live bubble, or the paragraph of it, that contains `text`. */
export function getLiveBubble(page: Page, text: string): Locator {
  return page
    .getByTestId('caption-list')
    .getByTestId('caption-bubble')
    .filter({ hasText: text });
}

/** Taps the last live sentence that contains `text`. */
export async function openSentenceOptions(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await page
    .getByTestId('caption-list')
    .getByTestId('caption-text')
    .filter({ hasText: text })
    .last()
    .click();
  await page.getByRole('dialog').waitFor();
}

export async function chooseRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Each word that is wholly inside the caption list and not under the sticky name, with its position. */
export function listVisibleWords(
  page: Page,
): Promise<{ word: string; left: number; top: number }[]> {
  return page.getByTestId('caption-list').evaluate(list => {
    const listBox = list.getBoundingClientRect();
    const minTop =
      document
        .querySelector('[data-testid=sticky-header]')
        ?.getBoundingClientRect().bottom ?? listBox.top;
    const range = document.createRange();
    return [
      ...list.querySelectorAll('[data-testid=caption-paragraph]'),
    ].flatMap(paragraph => {
      const walker = document.createTreeWalker(paragraph, NodeFilter.SHOW_TEXT);
      const words = [];
      for (
        let node = walker.nextNode();
        node !== null;
        node = walker.nextNode()
      ) {
        for (const { 0: word, index } of node.textContent!.matchAll(
          /\S*\p{L}\S*/gu,
        )) {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const { left, top, bottom } = range.getBoundingClientRect();
          if (top >= minTop && bottom <= listBox.bottom) {
            words.push({ word, left, top });
          }
        }
      }
      return words;
    });
  });
}
