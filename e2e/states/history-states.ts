import type { Page } from '@playwright/test';
import { getButton, type Texts } from '../support/app';
import {
  clickDialogButton,
  getBubble,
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
const toggleBookmarks: Step = (page, { history }) =>
  page.getByRole('switch', { name: history.bookmarks.action }).click();

const OPEN_OPTIONS: Step[] = [
  openCheckUp,
  page => getBubble(page, 'Good morning').click(),
];
const OPEN_MERGE: Step[] = [
  ...OPEN_OPTIONS,
  clickButton(({ transcript }) => transcript.merge.action),
];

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

  'detail-transcript': createState('history', openCheckUp),
  'detail-search-match': createState(
    'history',
    enterQuery('tablet'),
    waitForHighlight,
    openCheckUp,
  ),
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
    clickButton(({ history }) => history.share.action),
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

  'segment-options': createState('history', ...OPEN_OPTIONS),
  'segment-copied': createState(
    'history',
    ...OPEN_OPTIONS,
    clickButton(({ transcript }) => transcript.copy),
  ),
  'segment-correct-text': createState(
    'history',
    ...OPEN_OPTIONS,
    clickButton(({ transcript }) => transcript.correctText),
  ),
  'segment-rename-speaker': createState(
    'history',
    ...OPEN_OPTIONS,
    clickButton(({ transcript }) => transcript.renameSpeaker),
  ),
  'segment-move': createState(
    'history',
    ...OPEN_OPTIONS,
    clickButton(({ transcript }) => transcript.move.action),
  ),
  'segment-merge': createState('history', ...OPEN_MERGE),
  'segment-undo': createState(
    'history',
    ...OPEN_MERGE,
    (page, { transcript }) => clickDialogButton(page, transcript.you),
  ),
};
