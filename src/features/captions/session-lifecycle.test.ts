import {
  readStoredSessions,
  startCaptioning,
} from '../../../test/helpers/caption-harness';
import { launchTestApp } from '../../../test/launch-test-app';
import { WRITE_RETRY_INTERVAL_MS } from '../../storage/write-queue';
import { sessionDeleted } from '../transcripts/transcripts-slice';
import { startCaptions, stopCaptions } from './caption-thunks';
import { saveUndecidedSession } from './session-lifecycle';

describe('recovery at launch', () => {
  it('recovers 2,000 segments from three hours after the process is killed', async () => {
    const app = await startCaptioning();
    const texts = Array.from(
      { length: 2_000 },
      (_value, index) => `Sentence ${index}`,
    );
    for (const [index, text] of texts.entries()) {
      app.clock.advanceMs(5_400);
      await app.speakText(text, index % 3, 1_000);
    }

    const relaunched = await launchTestApp({ storage: app.storage });

    expect(await readStoredSessions(relaunched)).toEqual([
      { status: 'saved', texts },
    ]);
  });

  it('removes a session without a segment', async () => {
    const { storage } = await startCaptioning();

    expect(await readStoredSessions(await launchTestApp({ storage }))).toEqual(
      [],
    );
  });

  it('keeps a session whose only segment is invalid on disk', async () => {
    const app = await startCaptioning();
    await app.speakText('Hello');
    await app.database.execute(
      "UPDATE entry_blocks SET entries = json_set(entries, '$[0].startMs', 'invalid')",
    );

    const { database } = await launchTestApp({ storage: app.storage });

    expect(
      await database.execute(
        "SELECT entries ->> '$[0].text' AS text FROM entry_blocks",
      ),
    ).toEqual([{ text: 'Hello' }]);
  });

  it('asks about the session when auto-save is off', async () => {
    const app = await startCaptioning({ preferences: { autoSave: false } });
    await app.speakText('Hello');

    const { store } = await launchTestApp({ storage: app.storage });

    expect(store.getState().captions.undecidedSessionIds).toEqual([
      app.getCaptions().sessionId,
    ]);
  });
});

describe('with auto-save off', () => {
  async function stopWithoutDecision() {
    const app = await startCaptioning({ preferences: { autoSave: false } });
    await app.speakText('Hello');
    await app.store.dispatch(stopCaptions());
    return { app, sessionId: app.getCaptions().undecidedSessionIds[0] };
  }

  it('saves on Save', async () => {
    const { app, sessionId } = await stopWithoutDecision();

    app.store.dispatch(saveUndecidedSession(sessionId));

    expect(await readStoredSessions(app)).toEqual([
      { status: 'saved', texts: ['Hello'] },
    ]);
  });

  it('deletes on Discard', async () => {
    const { app, sessionId } = await stopWithoutDecision();

    app.store.dispatch(sessionDeleted({ sessionId }));

    expect(await readStoredSessions(app)).toEqual([]);
  });
});

describe('with full storage', () => {
  async function speakWithFullStorage() {
    const app = await startCaptioning({
      beforeLaunch: ({ database }) => (database.isFull = true),
    });
    await app.speakText('first');
    await app.speakText('second');
    return app;
  }

  it('reports the failure and continues to caption', async () => {
    const app = await speakWithFullStorage();

    expect(app.store.getState().app.hasWriteFailed).toBe(true);
    expect(app.getLiveLabels()).toHaveLength(2);
  });

  it('writes the unsaved segments once storage works, even after another Start', async () => {
    const app = await speakWithFullStorage();
    await app.store.dispatch(stopCaptions());
    await app.store.dispatch(startCaptions());

    app.database.isFull = false;
    await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

    expect(await readStoredSessions(app)).toContainEqual({
      status: 'saved',
      texts: ['first', 'second'],
    });
    expect(app.store.getState().app.hasWriteFailed).toBe(false);
  });
});

it('frees the previous transcript at the next Start', async () => {
  const app = await startCaptioning();
  await app.speakText('Hello');
  await app.store.dispatch(stopCaptions());

  await app.store.dispatch(startCaptions());

  expect(Object.keys(app.store.getState().transcripts)).toEqual([
    app.getCaptions().sessionId,
  ]);
});
