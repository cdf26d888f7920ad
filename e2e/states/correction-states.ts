import type { Page } from '@playwright/test';
import { getButton, openTab, type Texts } from '../support/app';
import { chooseRadio, openSentenceOptions } from '../support/captions';
import type { ScreenState, ScreenStates } from './screen-state';

type Step = NonNullable<ScreenState['navigate']>;

function createState(scenario: string, ...steps: Step[]): ScreenState {
  return {
    scenario,
    async navigate(page, texts) {
      for (const step of steps) {
        await step(page, texts);
      }
    },
  };
}

function clickButton(getName: (texts: Texts) => string): Step {
  return (page, texts) =>
    page
      .getByRole('button', { name: getName(texts) })
      .last()
      .click();
}

const openOptions: Step = page => openSentenceOptions(page, /pizza/i);
const openWhoIsThis = clickButton(
  ({ transcript }) => transcript.whoIsThis.title,
);
const openCorrection = clickButton(({ transcript }) => transcript.correctText);
const save = clickButton(({ common }) => common.save);

async function typeName(page: Page, { transcript }: Texts) {
  await page.getByRole('textbox', { name: transcript.nameField }).fill('Priya');
}

async function openPeople(page: Page, { common, people }: Texts) {
  await openTab(page, common.tabs.Settings);
  await page.getByRole('button', { name: people.title }).click();
  await getButton(page, common.back).waitFor();
}

async function openKeywords(page: Page, { common, keywords }: Texts) {
  await openTab(page, common.tabs.Settings);
  await page.getByRole('button', { name: keywords.title }).click();
  await page.getByLabel(keywords.fieldLabel).waitFor();
}

export const correctionStates: ScreenStates = {
  'sentence-options': createState('listen-monologue', page =>
    openSentenceOptions(page, /white|weiße/),
  ),
  'sentence-copied': createState(
    'listen-dinner',
    openOptions,
    clickButton(({ transcript }) => transcript.copy),
  ),
  'sentence-bookmarked': createState(
    'listen-dinner',
    openOptions,
    clickButton(({ transcript }) => transcript.addBookmark),
  ),
  'sentence-note': createState(
    'listen-dinner',
    openOptions,
    clickButton(({ transcript }) => transcript.addNote),
  ),
  'sentence-correction': createState(
    'listen-dinner',
    openOptions,
    openCorrection,
  ),
  'sentence-word-offer': createState(
    'listen-monologue',
    page => openSentenceOptions(page, 'oak a four'),
    openCorrection,
    async page => {
      const field = page.getByRole('textbox');
      await field.fill(
        (await field.inputValue()).replace('oak a four', 'Okafor'),
      );
    },
    save,
  ),
  'who-is-this': createState(
    'listen-dinner',
    openOptions,
    openWhoIsThis,
    typeName,
  ),
  'who-is-this-discard': createState(
    'listen-dinner',
    openOptions,
    openWhoIsThis,
    typeName,
    page => page.keyboard.press('Escape'),
    (page, { common }) =>
      page.getByRole('dialog', { name: common.discardChanges.title }).waitFor(),
  ),
  'who-is-this-remember-failed': createState(
    'listen-dinner',
    page =>
      page.evaluate(() => {
        preview.services.peopleSecretStore.writeSecret = () =>
          Promise.reject(new Error('The keychain is locked'));
      }),
    openOptions,
    openWhoIsThis,
    typeName,
    page => page.getByRole('dialog').getByRole('switch').click(),
    save,
    page => page.getByRole('alert').waitFor(),
  ),
  'who-is-this-joined': createState(
    'listen-dinner',
    openOptions,
    openWhoIsThis,
    page => chooseRadio(page, 'Tom'),
    save,
  ),
  'people-empty': createState('ready', openPeople),
  'people-list': createState('people', openPeople),
  'people-unreadable': createState('people-unreadable', openPeople),
  'people-forget': createState(
    'people',
    openPeople,
    clickButton(({ people }) => people.forget),
  ),
  'keywords-empty': createState('ready', openKeywords),
  'keywords-list': createState(
    'listen-keywords',
    openKeywords,
    page => page.getByRole('switch', { name: 'Margaret' }).click(),
    (page, { keywords }) => page.getByLabel(keywords.fieldLabel).fill('SEVEN'),
    clickButton(({ keywords }) => keywords.add),
  ),
};
