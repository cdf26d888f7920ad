import type { Page } from '@playwright/test';
import { getButton, type Texts } from '../support/app';
import type { ScreenStates } from './screen-state';

async function openReply(page: Page, { listen }: Texts) {
  await getButton(page, listen.toolbar.reply).click();
}

async function openReplyBeforeStart(page: Page, { listen }: Texts) {
  await page.getByRole('button', { name: listen.ready.type }).click();
}

async function showPhrase(page: Page, texts: Texts) {
  await openReply(page, texts);
  await getButton(page, texts.reply.builtIn.repeat).click();
}

async function speakPhrase(page: Page, texts: Texts) {
  await showPhrase(page, texts);
  await getButton(page, texts.reply.speak).click();
  await page.getByRole('alert').waitFor();
}

function createSpeechState(
  synthesizerFields: Partial<typeof preview.services.platformSynthesizer>,
): ScreenStates[string] {
  return {
    scenario: 'listen-dinner',
    async navigate(page, texts) {
      await page.evaluate(fields => {
        Object.assign(preview.services.platformSynthesizer, fields);
      }, synthesizerFields);
      await speakPhrase(page, texts);
    },
  };
}

export const replyStates: ScreenStates = {
  'reply-phrases': { scenario: 'listen-dinner', navigate: openReply },
  'reply-typing': {
    scenario: 'listen-dinner',
    async navigate(page, texts) {
      await openReply(page, texts);
      await page.getByLabel(texts.reply.fieldLabel).fill('OK');
    },
  },
  'reply-shown': { scenario: 'listen-monologue', navigate: showPhrase },
  'reply-speaking': createSpeechState({ utteranceDurationMs: 60_000 }),
  'reply-no-voice': createSpeechState({ voices: [] }),
  'reply-muted': createSpeechState({ volume: 0 }),
  'reply-before-start': { scenario: 'ready', navigate: openReplyBeforeStart },
  'reply-shown-before-start': {
    scenario: 'ready',
    async navigate(page, texts) {
      await openReplyBeforeStart(page, texts);
      await getButton(page, texts.reply.builtIn.captions).click();
    },
  },
  'phrases-list': {
    scenario: 'ready',
    async navigate(page, texts) {
      await openReplyBeforeStart(page, texts);
      await getButton(page, texts.reply.phrases.edit).click();
      await getButton(page, texts.reply.builtIn.slowly).click();
    },
  },
};
