import type { Page } from '@playwright/test';
import { getButton, type Texts } from '../support/app';
import { correctionStates } from './correction-states';
import { replyStates } from './reply-states';
import type { ScreenStates } from './screen-state';

async function openLanguages(page: Page, { languages }: Texts) {
  await page.getByRole('button', { name: languages.title }).click();
  await page.getByRole('dialog').waitFor();
}

function createProblemState(
  problem: 'noWords' | 'tooNoisy',
  scenario: string,
): ScreenStates[string] {
  return {
    scenario,
    navigate: page =>
      page.evaluate(
        name => preview.services.speechRecognizer.emitProblem(name),
        problem,
      ),
  };
}

export const listenStates: ScreenStates = {
  ...replyStates,
  ...correctionStates,
  'listen-ready': { scenario: 'ready' },
  'listen-starting': { scenario: 'listen-starting' },
  'listen-silent': { scenario: 'listen-silent' },
  'listen-conversation': { scenario: 'listen-conversation' },
  'listen-dinner': { scenario: 'listen-dinner' },
  'listen-monologue': { scenario: 'listen-monologue' },
  'listen-with-boost': { scenario: 'listen-with-boost' },
  'listen-under-banners': { scenario: 'listen-under-banners' },
  'listen-no-words': createProblemState('noWords', 'listen-silent'),
  'listen-too-noisy': createProblemState('tooNoisy', 'listen-dinner'),
  'listen-cleared': {
    scenario: 'listen-conversation',
    navigate: (page, { listen }) =>
      getButton(page, listen.toolbar.clear).click(),
  },
  'listen-undecided': {
    scenario: 'listen-save-or-discard',
    navigate: page => page.keyboard.press('Escape'),
  },
  'listen-cut-off': { scenario: 'listen-cut-off' },
  'listen-interrupted': { scenario: 'listen-interrupted' },
  'listen-no-recognizer': { scenario: 'no-recognizer' },
  'listen-language-unsupported': { scenario: 'language-unsupported' },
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
};
