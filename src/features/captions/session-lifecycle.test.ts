import {
  readStoredSessions,
  startCaptioning,
} from '../../../test/helpers/caption-harness';
import { launchTestApp } from '../../../test/launch-test-app';
import { WRITE_RETRY_INTERVAL_MS } from '../../storage/write-queue';
import { preferencesChanged } from '../preferences/preferences-slice';
import { loadHistory } from '../transcripts/history/history-thunks';
import { sessionDeleted } from '../transcripts/transcripts-slice';
import {
  selectLiveTranscript,
  selectVisibleEntries,
} from './caption-selectors';
import { pauseCaptions, startCaptions, stopCaptions } from './caption-thunks';
import { saveDecisionPostponed } from './captions-slice';
import { addTypedReply } from './live-entries';
import { saveUndecidedSession } from './session-lifecycle';

async function listHistoryTitles({ store, settlePromises }) {
  await settlePromises();
  await store.dispatch(loadHistory());
  return store.getState().history.results.sessions.map(({ title }) => title);
}

describe.each([
  ['working', false],
  ['full', true],
])('a launch with %s storage after captions were cut off', (_name, isFull) => {
  async function relaunchAfterKill() {
    const app = await startCaptioning();
    await app.speakText('Take two tablets');
    return launchTestApp({
      storage: app.storage,
      beforeLaunch: ({ database }) => (database.isFull = isFull),
    });
  }

  it('reports the session as cut off', async () => {
    const { captions } = (await relaunchAfterKill()).store.getState();

    expect(captions.cutOffSessionId).toEqual(expect.any(String));
  });

  it('shows its captions on Listen', async () => {
    const { store } = await relaunchAfterKill();

    expect(selectVisibleEntries(store.getState())).toMatchObject([
      { text: 'Take two tablets' },
    ]);
  });

  it('lists it in History', async () => {
    expect(await listHistoryTitles(await relaunchAfterKill())).toEqual([
      'Take two tablets',
    ]);
  });
});

describe('a paused session', () => {
  async function pauseAfterCaption() {
    const app = await startCaptioning();
    await app.speakText('Hello');
    await app.store.dispatch(pauseCaptions());
    return app;
  }

  it('releases the microphone', async () => {
    expect((await pauseAfterCaption()).audioCapture.isCapturing).toBe(false);
  });

  it('stays in History when it resumes', async () => {
    const app = await pauseAfterCaption();

    await app.store.dispatch(startCaptions());

    expect(await listHistoryTitles(app)).toEqual(['Hello']);
  });

  it('is asked about at Stop when auto-save was turned off', async () => {
    const app = await pauseAfterCaption();

    app.store.dispatch(preferencesChanged({ autoSave: false }));
    await app.store.dispatch(stopCaptions());

    expect(app.getCaptions().undecidedSessionIds).toHaveLength(1);
  });

  it('saves a typed reply', async () => {
    const app = await pauseAfterCaption();

    app.store.dispatch(addTypedReply('One moment'));

    expect((await readStoredSessions(app))[0].texts).toEqual([
      'Hello',
      'One moment',
    ]);
  });
});

describe('when the clock is set forward 1 h during a 14 s session', () => {
  async function stopAfterClockChange() {
    const app = await startCaptioning();
    await app.clock.advanceMsAsync(4_000);
    await app.speakText('first');
    const getEpochMs = app.clock.getEpochMs.bind(app.clock);
    app.clock.getEpochMs = () => getEpochMs() + 3_600_000;
    await app.clock.advanceMsAsync(2_000);
    app.store.dispatch(addTypedReply('reply'));
    await app.clock.advanceMsAsync(8_000);
    await app.speakText('last');
    await app.store.dispatch(stopCaptions());
    return app;
  }

  it('keeps a typed reply in order', async () => {
    const app = await stopAfterClockChange();

    expect((await readStoredSessions(app))[0].texts).toEqual([
      'first',
      'reply',
      'last',
    ]);
  });

  it('keeps the duration', async () => {
    const { store } = await stopAfterClockChange();

    const { session } = selectLiveTranscript(store.getState())!;
    expect(Date.parse(session.endedAt!) - Date.parse(session.startedAt)).toBe(
      14_000,
    );
  });
});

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

  it('keeps the question open when it is closed without an answer', async () => {
    const { app, sessionId } = await stopWithoutDecision();

    app.store.dispatch(saveDecisionPostponed());

    expect(app.getCaptions().undecidedSessionIds).toEqual([sessionId]);
  });

  it('asks again after a relaunch, without reporting a cut-off', async () => {
    const { app, sessionId } = await stopWithoutDecision();
    await app.settlePromises();

    const { store } = await launchTestApp({ storage: app.storage });

    expect(store.getState().captions).toMatchObject({
      undecidedSessionIds: [sessionId],
      cutOffSessionId: null,
    });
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
