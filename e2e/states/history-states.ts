import type { Page } from '@playwright/test';
import { getButton, type Texts } from '../support/app';
import {
  clickDialogButton,
  getSessionRows,
  openHistory,
  openSession,
  searchHistory,
} from '../support/history';
import type { ScreenState, ScreenStates } from './screen-state';

type Step = (page: Page, texts: Texts) => Promise<unknown>;

/** Opens History, then runs `steps` in order. */
function createState(scenario: string, ...steps: Step[]): ScreenState {
  return {
    scenario,
    async navigate(page, texts) {
      for (const runStep of [openHistory, ...steps]) {
        await runStep(page, texts);
      }
    },
  };
}

function waitForText(selectText: (texts: Texts) => string): Step {
  return (page, texts) => page.getByText(selectText(texts)).waitFor();
}

function clickButton(selectName: (texts: Texts) => string): Step {
  return (page, texts) => getButton(page, selectName(texts)).click();
}

function enterQuery(query: string): Step {
  return (page, texts) => searchHistory(page, query, texts);
}

const waitForHighlight: Step = page =>
  page.getByTestId('highlight').first().waitFor();
const waitForRows: Step = page => getSessionRows(page).first().waitFor();
const clickFirstRow: Step = page => getSessionRows(page).first().click();
const openCheckUp: Step = page => openSession(page, 'check-up');
const openLecture: Step = page => openSession(page, 'glaciers');
const waitForMatch: Step = async page => {
  await page
    .getByTestId('transcript-list')
    .getByTestId('highlight')
    .first()
    .waitFor();
  await page.getByTestId('reveal-marker').waitFor({ state: 'detached' });
};
const openFind = clickButton(({ history }) => history.find.action);
const openShare = clickButton(({ history }) => history.share.action);

function enterFindQuery(query: string): Step {
  return (page, { history }) => page.getByLabel(history.find.label).fill(query);
}

const toggleBookmarks: Step = (page, { history }) =>
  page.getByRole('switch', { name: history.bookmarks.action }).click();

export const historyStates: ScreenStates = {
  'history-empty': createState(
    'ready',
    waitForText(({ history }) => history.empty.title),
  ),
  'history-loading': createState('history-loading'),
  'history-unreadable': createState(
    'history-unreadable',
    waitForText(({ history }) => history.loadFailed.title),
  ),
  'history-list': createState('history', waitForRows),
  'history-search': createState(
    'history',
    enterQuery('tablet'),
    waitForHighlight,
  ),
  'history-no-results': createState(
    'history',
    enterQuery('umbrella'),
    waitForText(({ history }) => history.search.noResults),
  ),
  'history-query-too-long': createState(
    'history',
    enterQuery('tablet '.repeat(20)),
  ),
  'history-erasure-failed': createState(
    'history-erasure-fails',
    openCheckUp,
    clickButton(({ common }) => common.delete),
    (page, { common }) => clickDialogButton(page, common.delete),
    waitForText(({ history }) => history.erasureFailed.title),
  ),

  'detail-transcript': createState('history', openCheckUp),
  'detail-search-match': createState(
    'history',
    enterQuery('tablet'),
    waitForHighlight,
    openCheckUp,
    waitForMatch,
  ),
  'detail-lecture': createState(
    'history-lecture',
    openLecture,
    openFind,
    enterFindQuery('exam'),
    waitForMatch,
    clickButton(({ history }) => history.find.done),
  ),
  'detail-find': createState('history', openCheckUp, openFind),
  'detail-find-no-matches': createState(
    'history',
    openCheckUp,
    openFind,
    enterFindQuery('umbrella'),
    waitForText(({ history }) => history.find.noMatches),
  ),
  'detail-share': createState('history', openCheckUp, openShare),
  'detail-bookmarks': createState('history', openCheckUp, toggleBookmarks),
  'detail-no-bookmarks': createState(
    'history',
    page => openSession(page, 'parcel'),
    toggleBookmarks,
  ),
  'detail-rename': createState(
    'history',
    openCheckUp,
    clickButton(({ history }) => history.rename.action),
  ),
  'detail-delete': createState(
    'history',
    openCheckUp,
    clickButton(({ common }) => common.delete),
  ),
  'detail-share-failed': createState(
    'history-share-fails',
    openCheckUp,
    openShare,
    page => page.getByRole('button', { name: 'Markdown' }).click(),
    waitForText(({ history }) => history.share.failed),
  ),
  'detail-missing': createState(
    'history',
    waitForRows,
    page =>
      page.evaluate(() =>
        preview.services.database.execute('DELETE FROM sessions'),
      ),
    clickFirstRow,
    waitForText(({ history }) => history.detail.missing),
  ),
  'detail-unreadable': createState(
    'history',
    waitForRows,
    page =>
      page.evaluate(() =>
        preview.services.database.execute('DROP TABLE entry_blocks'),
      ),
    clickFirstRow,
    waitForText(({ history }) => history.detail.loadFailed),
  ),
};
