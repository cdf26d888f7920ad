import {
  recordSession,
  saveSession,
} from '../../../test/helpers/saved-sessions';
import { launchTestApp, type TestApp } from '../../../test/launch-test-app';
import { readTranscript } from './transcript-repository';

let app: TestApp;
beforeEach(async () => {
  app = await launchTestApp();
});

async function corruptFirstOffset(field: 'startMs' | 'endMs') {
  await app.settlePromises();
  await app.database.execute(
    `UPDATE entry_blocks SET entries = json_set(entries, '$[0].${field}', 9e15)`,
  );
}

it('skips a segment whose offset exceeds the range of Date', async () => {
  await saveSession(app, 'visit', { texts: ['Corrupt', 'Valid'] });
  await corruptFirstOffset('startMs');

  const transcript = await readTranscript(app.database, 'visit');

  expect(transcript?.entries).toMatchObject([{ text: 'Valid' }]);
});

it('launches when a session to recover has such an offset', async () => {
  recordSession(app, 'visit', { texts: ['Corrupt', 'Valid'] });
  await corruptFirstOffset('endMs');

  const { store } = await launchTestApp({ storage: app.storage });

  expect(store.getState().app.launchStatus).toBe('ready');
});

it('skips a block that is not JSON', async () => {
  await saveSession(app, 'visit', { texts: ['Corrupt', 'Corrupt', 'Valid'] });
  await app.database.execute(
    "UPDATE entry_blocks SET entries = '[{' WHERE block_index = 0",
  );

  const transcript = await readTranscript(app.database, 'visit');

  expect(transcript?.entries).toMatchObject([{ text: 'Valid' }]);
});
