import type { Page } from '@playwright/test';
import { getButton, openTab, type Texts } from '../support/app';
import type { ScreenStates } from './screen-state';

async function openLanguages(page: Page, { languages }: Texts) {
  await page.getByRole('button', { name: languages.title }).click();
  await page.getByRole('dialog').waitFor();
}

async function openReply(page: Page, { listen }: Texts) {
  await getButton(page, listen.toolbar.reply).click();
}

async function showPhrase(page: Page, texts: Texts) {
  await openReply(page, texts);
  await getButton(page, texts.listen.reply.phrases.slowly).click();
}

async function openKeywords(page: Page, { common, keywords }: Texts) {
  await openTab(page, common.tabs.Settings);
  await page.getByRole('button', { name: keywords.title }).click();
  await page.getByLabel(keywords.fieldLabel).waitFor();
}

export const listenStates: ScreenStates = {
  'listen-ready': { scenario: 'ready' },
  'listen-starting': { scenario: 'listen-starting' },
  'listen-silent': { scenario: 'listen-silent' },
  'listen-conversation': { scenario: 'listen-conversation' },
  'listen-keywords': { scenario: 'listen-keywords' },
  'listen-right-to-left': { scenario: 'listen-right-to-left' },
  'listen-unpinned': {
    scenario: 'listen-conversation',
    navigate: (page, { listen }) =>
      page.getByRole('switch', { name: listen.toolbar.pin }).click(),
  },
  'listen-paused': { scenario: 'listen-paused' },
  'listen-saved': { scenario: 'listen-saved' },
  'listen-save-or-discard': { scenario: 'listen-save-or-discard' },
  'listen-recognizer-failed': { scenario: 'listen-recognizer-failed' },
  'listen-storage-full': { scenario: 'listen-storage-full' },
  'listen-language-unavailable': { scenario: 'language-unavailable' },
  'listen-dictation-off': { scenario: 'dictation-off', platform: 'ios' },
  'listen-microphone-busy': { scenario: 'microphone-busy' },
  'listen-microphone-denied': { scenario: 'microphone-denied' },
  'listen-recognition-denied': {
    scenario: 'recognition-denied',
    platform: 'ios',
  },
  'reply-phrases': { scenario: 'listen-conversation', navigate: openReply },
  'reply-typing': {
    scenario: 'listen-conversation',
    async navigate(page, texts) {
      await openReply(page, texts);
      await page.getByLabel(texts.listen.reply.fieldLabel).fill('OK');
    },
  },
  'reply-shown': { scenario: 'listen-conversation', navigate: showPhrase },
  'reply-in-transcript': {
    scenario: 'listen-conversation',
    async navigate(page, texts) {
      await showPhrase(page, texts);
      await getButton(page, texts.common.done).click();
    },
  },
  'languages-list': { scenario: 'ready', navigate: openLanguages },
  'languages-unreadable': {
    scenario: 'languages-unreadable',
    navigate: openLanguages,
  },
  'languages-install-steps': {
    scenario: 'language-unavailable',
    platform: 'ios',
    async navigate(page, texts) {
      await openLanguages(page, texts);
      await page
        .getByRole('button', { name: texts.languages.showSteps })
        .first()
        .click();
    },
  },
  'keywords-empty': { scenario: 'ready', navigate: openKeywords },
  'keywords-list': {
    scenario: 'listen-keywords',
    async navigate(page, texts) {
      await openKeywords(page, texts);
      await page.getByLabel(texts.keywords.fieldLabel).fill('SEVEN');
      await getButton(page, texts.keywords.add).click();
    },
  },
};
