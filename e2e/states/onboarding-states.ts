import type { Page } from '@playwright/test';
import { getButton, type Texts } from '../support/app';
import type { ScreenState, ScreenStates } from './screen-state';

type StepName = keyof Texts['onboarding']['steps'];

async function advanceToStep(
  page: Page,
  { onboarding }: Texts,
  targetName: StepName,
): Promise<void> {
  for (const [name, { title }] of Object.entries(onboarding.steps)) {
    await page.getByRole('heading', { name: title }).waitFor();
    if (name === targetName) {
      return;
    }
    await getButton(page, onboarding.next)
      .or(getButton(page, onboarding.continue))
      .or(getButton(page, onboarding.skip))
      .click();
  }
}

async function advanceToLanguage(page: Page, texts: Texts): Promise<void> {
  await advanceToStep(page, texts, 'microphone');
  await getButton(page, texts.onboarding.continue).click();
  await page
    .getByRole('heading', { name: texts.onboarding.steps.notifications.title })
    .waitFor();
  await getButton(page, texts.onboarding.continue).click();
}

function createOnboardingState(stepName: StepName): ScreenState {
  return {
    scenario: 'onboarding',
    platform: 'ios',
    navigate: (page, texts) => advanceToStep(page, texts, stepName),
  };
}

export const onboardingStates: ScreenStates = {
  'onboarding-captions': createOnboardingState('captions'),
  'onboarding-boost': createOnboardingState('boost'),
  'onboarding-alerts': createOnboardingState('alerts'),
  'onboarding-microphone': createOnboardingState('microphone'),
  'onboarding-speech-recognition': createOnboardingState('speechRecognition'),
  'onboarding-notifications': createOnboardingState('notifications'),
  'onboarding-language': {
    scenario: 'onboarding-language-missing',
    navigate: advanceToLanguage,
  },
  'onboarding-language-ready': {
    scenario: 'onboarding-language-missing',
    async navigate(page, texts) {
      await advanceToLanguage(page, texts);
      await getButton(page, texts.languages.notice.download).click();
      await page.getByText(texts.onboarding.languageReady.title).waitFor();
    },
  },
  'onboarding-no-recognizer': {
    scenario: 'onboarding-no-recognizer',
    navigate: advanceToLanguage,
  },
  'onboarding-monitoring': createOnboardingState('monitoring'),
  'onboarding-voice': createOnboardingState('voice'),
  'onboarding-denied': {
    scenario: 'onboarding-denied',
    platform: 'ios',
    async navigate(page, texts) {
      await advanceToStep(page, texts, 'speechRecognition');
      await getButton(page, texts.common.back).click();
    },
  },
};
