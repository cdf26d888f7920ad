import { saveSession } from '../../../../test/helpers/saved-sessions';
import { launchTestApp } from '../../../../test/launch-test-app';
import { readHistoryPage } from './history-repository';
import { groupSessionsByDay } from './day-groups';

it('starts a new group at local midnight', async () => {
  const app = await launchTestApp();
  const startTimes = {
    night: new Date(2026, 2, 12, 0, 1),
    evening: new Date(2026, 2, 11, 23, 59),
    morning: new Date(2026, 2, 11, 0, 1),
  };
  for (const [sessionId, date] of Object.entries(startTimes)) {
    await saveSession(app, sessionId, { startedAt: date.toISOString() });
  }
  const page = await readHistoryPage(app.database, { query: '' });

  const groups = groupSessionsByDay(page.sessions);

  expect(groups.map(({ sessions }) => sessions.map(({ id }) => id))).toEqual([
    ['night'],
    ['evening', 'morning'],
  ]);
});
