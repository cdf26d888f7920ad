import {
  readStoredSessions,
  startCaptioning,
} from '../../../test/helpers/caption-harness';
import { deleteSavedSession } from '../transcripts/history/history-thunks';
import { chooseLanguage } from './languages/language-thunks';
import { pauseCaptions, startCaptions, stopCaptions } from './caption-thunks';

describe('starting', () => {
  it('starts one session for a double tap', async () => {
    const app = await startCaptioning();

    await app.store.dispatch(startCaptions());

    expect(await readStoredSessions(app)).toHaveLength(1);
  });

  it.each(['microphone', 'speechRecognition'] as const)(
    'stays idle without the %s permission',
    async name => {
      const app = await startCaptioning({
        beforeLaunch: ({ permissions }) =>
          (permissions.statuses[name] = 'blocked'),
      });

      expect(app.getCaptions().status).toBe('idle');
      expect(app.audioCapture.startCount).toBe(0);
    },
  );

  it('stays idle when the language is not on the device', async () => {
    const app = await startCaptioning({ preferences: { language: 'fr-FR' } });

    expect(app.getCaptions()).toMatchObject({
      status: 'idle',
      problem: 'languageUnavailable',
    });
    expect(app.speechRecognizer.startCount).toBe(0);
  });

  it('reports a capture that cannot start', async () => {
    const app = await startCaptioning({
      beforeLaunch: ({ audioCapture }) =>
        (audioCapture.shouldFailToStart = true),
    });

    expect(app.getCaptions()).toMatchObject({
      status: 'idle',
      problem: 'microphoneUnavailable',
    });
    expect(app.microphone.getStatus()).toBe('stopped');
  });

  it('defaults to an installed region of the language of the phone', async () => {
    const app = await startCaptioning({
      beforeLaunch: ({ deviceInfo }) => (deviceInfo.languageTags = ['en-GB']),
    });

    expect(app.speechRecognizer.activeRequest?.language).toBe('en-US');
  });
});

describe('stopping', () => {
  it('saves a session that has a final segment', async () => {
    const app = await startCaptioning();
    await app.speakText('Hello there');

    await app.store.dispatch(stopCaptions());

    expect(await readStoredSessions(app)).toEqual([
      { status: 'saved', texts: ['Hello there'] },
    ]);
  });

  it('discards a session without a final segment', async () => {
    const app = await startCaptioning();

    await app.store.dispatch(stopCaptions());

    expect(await readStoredSessions(app)).toEqual([]);
  });

  it('releases the microphone', async () => {
    const app = await startCaptioning();

    await app.store.dispatch(stopCaptions());

    expect(app.audioCapture.isCapturing).toBe(false);
  });

  it('applies a stop that arrives during the start', async () => {
    const app = await startCaptioning();
    await app.store.dispatch(stopCaptions());

    app.store.dispatch(startCaptions());
    await app.store.dispatch(stopCaptions());

    expect(app.getCaptions().status).toBe('idle');
    expect(app.audioCapture.isCapturing).toBe(false);
  });
});

describe('recognizer failures', () => {
  async function failRecognizer(app) {
    app.speechRecognizer.emitError();
    await app.settlePromises();
  }

  it('restarts after the first failure', async () => {
    const app = await startCaptioning();

    await failRecognizer(app);

    expect(app.getCaptions().status).toBe('listening');
    expect(app.speechRecognizer.startCount).toBe(2);
  });

  it('stops and saves after the second failure in a row', async () => {
    const app = await startCaptioning();
    await app.speakText('Take two tablets');

    await failRecognizer(app);
    await failRecognizer(app);

    expect(app.getCaptions()).toMatchObject({
      status: 'idle',
      problem: 'recognizerFailed',
    });
    expect(await readStoredSessions(app)).toEqual([
      { status: 'saved', texts: ['Take two tablets'] },
    ]);
  });

  it('restarts again once text was recognized in between', async () => {
    const app = await startCaptioning();
    await failRecognizer(app);
    await app.speakText('Still here');

    await failRecognizer(app);

    expect(app.getCaptions().status).toBe('listening');
  });

  it('keeps the segments in order across a restart', async () => {
    const app = await startCaptioning();
    await app.clock.advanceMsAsync(10_000);
    await app.speakText('before');

    await failRecognizer(app);
    await app.speakText('after');

    expect((await readStoredSessions(app))[0].texts).toEqual([
      'before',
      'after',
    ]);
  });
});

describe('interruptions', () => {
  async function interruptCaptions() {
    const app = await startCaptioning();
    app.speechRecognizer.emitPartial('Take two');
    app.audioCapture.interruptCapture();
    await app.clock.advanceMsAsync(100);
    return app;
  }

  it('pauses and saves what it has', async () => {
    const app = await interruptCaptions();

    expect(app.getCaptions().status).toBe('paused');
    expect(await readStoredSessions(app)).toEqual([
      { status: 'saved', texts: ['Take two'] },
    ]);
  });

  it('resumes the same session', async () => {
    const app = await interruptCaptions();
    app.audioCapture.endInterruption();

    await app.store.dispatch(startCaptions());
    await app.speakText('tablets');

    expect(await readStoredSessions(app)).toEqual([
      { status: 'recording', texts: ['Take two', 'tablets'] },
    ]);
  });

  it('stays paused when the microphone is still taken', async () => {
    const app = await interruptCaptions();

    await app.store.dispatch(startCaptions());

    expect(app.getCaptions()).toMatchObject({
      status: 'paused',
      problem: 'microphoneUnavailable',
    });
  });

  it('stops asking the user to end a call that has ended', async () => {
    const app = await startCaptioning();
    app.audioCapture.interruptCapture();
    await app.settlePromises();
    await app.store.dispatch(startCaptions());
    expect(app.getCaptions().problem).toBe('microphoneUnavailable');

    app.audioCapture.endInterruption();
    await app.settlePromises();

    expect(app.getCaptions()).toMatchObject({
      status: 'paused',
      problem: null,
    });
  });

  it('does not blame a call for a microphone that has failed', async () => {
    const app = await startCaptioning();
    app.audioCapture.failCapture();
    app.audioCapture.shouldFailToStart = true;
    await app.settlePromises();

    await app.store.dispatch(startCaptions());

    expect(app.getCaptions().problem).toBe('microphoneFailed');
  });

  it('does not pause for a loss that a queued start has repaired', async () => {
    const app = await interruptCaptions();
    app.microphone.on('statusChanged', status => {
      if (status === 'failed') {
        app.audioCapture.endInterruption();
      }
    });

    app.store.dispatch(startCaptions());
    app.store.dispatch(startCaptions());
    await app.clock.advanceMsAsync(100);

    expect(app.getCaptions().status).toBe('listening');
  });

  it('ends when the paused session is deleted', async () => {
    const app = await interruptCaptions();

    app.store.dispatch(deleteSavedSession(app.getCaptions().sessionId));
    await app.settlePromises();

    expect(app.getCaptions().status).toBe('idle');
  });

  it('releases the microphone when the resumed session is deleted', async () => {
    const app = await interruptCaptions();
    app.audioCapture.endInterruption();
    await app.store.dispatch(startCaptions());

    app.store.dispatch(deleteSavedSession(app.getCaptions().sessionId));
    await app.settlePromises();

    expect(app.getCaptions().status).toBe('idle');
    expect(app.audioCapture.isCapturing).toBe(false);
  });

  it('continues in the background', async () => {
    const app = await startCaptioning();

    app.appLifecycle.setForeground(false);
    await app.speakText('Still recording');

    expect((await readStoredSessions(app))[0].texts).toEqual([
      'Still recording',
    ]);
  });
});

it('switches the running recognizer to a newly chosen language', async () => {
  const app = await startCaptioning();

  app.store.dispatch(chooseLanguage('es-ES'));
  await app.settlePromises();

  expect(app.speechRecognizer.activeRequest?.language).toBe('es-ES');
});

it.each([
  ['Pause', [], pauseCaptions, 'paused'],
  ['Resume', [pauseCaptions], startCaptions, 'listening'],
  ['Stop', [], stopCaptions, 'idle'],
])(
  'changes the status once for a double tap on %s',
  async (_name, earlierThunks, createThunk, expectedStatus) => {
    const app = await startCaptioning();
    await app.speakText('Hello');
    for (const createEarlierThunk of earlierThunks) {
      await app.store.dispatch(createEarlierThunk());
    }
    const statuses = [app.getCaptions().status];
    app.store.subscribe(() => statuses.push(app.getCaptions().status));

    await Promise.all([
      app.store.dispatch(createThunk()),
      app.store.dispatch(createThunk()),
    ]);

    const changes = statuses.filter(
      (status, index) => status !== statuses[index - 1],
    );
    expect(changes.slice(2)).toEqual([expectedStatus]);
  },
);
