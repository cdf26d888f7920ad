import {
  recordSession,
  saveSession,
} from '../../../test/helpers/saved-sessions';
import { launchTestApp, type TestApp } from '../../../test/launch-test-app';
import { eraseTranscript, readTranscript } from './transcript-repository';

let app: TestApp;
beforeEach(async () => {
  app = await launchTestApp();
});

async function corruptFirstOffset(column: 'start_ms' | 'end_ms') {
  await app.settlePromises();
  await app.database.execute(
    `UPDATE segments SET ${column} = 9e15 WHERE id = 'visit-0'`,
  );
}

it('skips a segment whose offset exceeds the range of Date', async () => {
  await saveSession(app, 'visit', { texts: ['Corrupt', 'Valid'] });
  await corruptFirstOffset('start_ms');

  const transcript = await readTranscript(app.database, 'visit');

  expect(transcript?.entries).toMatchObject([{ text: 'Valid' }]);
});

it('launches when a session to recover has such an offset', async () => {
  recordSession(app, 'visit', { texts: ['Corrupt', 'Valid'] });
  await corruptFirstOffset('end_ms');

  const { store } = await launchTestApp({ storage: app.storage });

  expect(store.getState().app.launchStatus).toBe('ready');
});

it('runs no VACUUM for a session without segments', async () => {
  await saveSession(app, 'empty', { texts: [] });
  const execute = jest.spyOn(app.database, 'execute');

  await eraseTranscript(app.database, 'empty');

  expect(execute).not.toHaveBeenCalledWith('VACUUM');
});

it('runs VACUUM on a retry, when the rows are already deleted', async () => {
  await saveSession(app, 'visit');
  await eraseTranscript(app.database, 'visit');
  const execute = jest.spyOn(app.database, 'execute');

  await eraseTranscript(app.database, 'visit');

  expect(execute).toHaveBeenCalledWith('VACUUM');
});
