import type { FakeServices } from '../fakes/fake-services';
import { SAMPLE_CONVERSATIONS, SAMPLE_LECTURE } from './sample-conversations';
import type { Scenario, Scenarios } from './scenario';
import { seedConversations } from './seed-conversations';

const MANY_SESSION_COUNT = 70;

function createHistoryScenario(
  configureServices?: (services: FakeServices) => void,
): Scenario {
  return {
    beforeLaunch: services => seedConversations(services, SAMPLE_CONVERSATIONS),
    afterLaunch: ({ services }) => configureServices?.(services),
  };
}

export const historyScenarios: Scenarios = {
  history: createHistoryScenario(),
  'history-lecture': {
    beforeLaunch: services => seedConversations(services, [SAMPLE_LECTURE]),
  },
  'history-many': {
    beforeLaunch: services =>
      seedConversations(
        services,
        Array.from({ length: MANY_SESSION_COUNT }, (_value, index) => ({
          ...SAMPLE_CONVERSATIONS[1],
          title: `Visit ${index + 1}`,
          daysAgo: index,
        })),
      ),
  },
  'history-loading': createHistoryScenario(({ database }) => {
    database.execute = () => new Promise(() => {});
  }),
  'history-unreadable': createHistoryScenario(({ database }) => {
    database.execute = () => Promise.reject(new Error('SQLITE_IOERR'));
  }),
  'history-erasure-fails': createHistoryScenario(({ database }) => {
    database.executeBatch = () =>
      Promise.reject(new Error('database or disk is full'));
  }),
  'history-share-fails': createHistoryScenario(({ shareSheet }) => {
    shareSheet.shouldFail = true;
  }),
};
