import { USER_VOICE } from '../../../dev/fakes/fake-speaker-embedder';
import { seedVoiceProfile } from '../../../dev/fakes/seed-data';
import {
  readStoredSessions,
  startCaptioning,
} from '../../../test/helpers/caption-harness';
import {
  correctionUndone,
  speakersMerged,
} from '../transcripts/transcripts-slice';
import {
  selectLiveTranscript,
  selectVisibleEntries,
} from './caption-selectors';
import { stopCaptions } from './caption-thunks';
import { clearUndone } from './captions-slice';
import { addTypedReply, clearScreen } from './live-entries';

describe('speaker labels', () => {
  it('numbers other speakers from 2 with a voice profile', async () => {
    const app = await startCaptioning({ beforeLaunch: seedVoiceProfile });

    for (const voice of [5, USER_VOICE, 7, 5]) {
      await app.speakText('Hello', voice);
    }

    expect(app.getLiveLabels()).toEqual([
      'Speaker 2',
      'You',
      'Speaker 3',
      'Speaker 2',
    ]);
  });

  it('labels nobody "You" without a voice profile', async () => {
    const app = await startCaptioning();

    await app.speakText('Hello', USER_VOICE);

    expect(app.getLiveLabels()).toEqual(['Speaker 1']);
  });

  it('keeps three speakers and all text after ten 400 ms outliers', async () => {
    const app = await startCaptioning();
    for (const voice of [1, 2, 3]) {
      await app.speakText('A full sentence', voice);
    }

    for (let voice = 10; voice < 20; voice += 1) {
      await app.speakText('Mm', voice, 400);
    }

    expect(new Set(app.getLiveLabels()).size).toBe(3);
    expect((await readStoredSessions(app))[0].texts).toHaveLength(13);
  });

  it('undoes a live merge for the segments that followed it too', async () => {
    const app = await startCaptioning();
    await app.speakText('Hello', 1);
    await app.speakText('Hello', 2);
    const { session, speakers } = selectLiveTranscript(app.store.getState())!;
    const [targetId, sourceId] = speakers.map(({ id }) => id);
    app.store.dispatch(
      speakersMerged({ sessionId: session.id, sourceId, targetId }),
    );
    await app.speakText('Hello', 1);
    await app.speakText('Hello', 2);

    app.store.dispatch(correctionUndone({ sessionId: session.id }));

    expect(app.getLiveLabels()).toEqual([
      'Speaker 1',
      'Speaker 2',
      'Speaker 1',
      'Speaker 2',
    ]);
  });

  it('stores the text of a segment whose embedding fails', async () => {
    const app = await startCaptioning();
    app.speakerEmbedder.shouldFail = true;

    await app.speakText('Hello');

    expect(app.getLiveLabels()).toEqual([undefined]);
    expect((await readStoredSessions(app))[0].texts).toEqual(['Hello']);
  });
});

it('hides cleared segments without deleting them', async () => {
  const app = await startCaptioning();
  await app.speakText('first');

  app.store.dispatch(clearScreen());
  await app.speakText('second');

  expect(selectVisibleEntries(app.store.getState())).toMatchObject([
    { text: 'second' },
  ]);
  expect((await readStoredSessions(app))[0].texts).toEqual(['first', 'second']);
});

it('undoes Clear after a double tap', async () => {
  const app = await startCaptioning();
  await app.speakText('first');
  app.store.dispatch(clearScreen());
  app.store.dispatch(clearScreen());

  app.store.dispatch(clearUndone());

  expect(selectVisibleEntries(app.store.getState())).toHaveLength(1);
});

it("stops at the Stop action of the service's notification", async () => {
  const app = await startCaptioning();

  app.notifier.pressStopAction();
  await app.settlePromises();

  expect(app.getCaptions().status).toBe('idle');
});

it('does not add a reply to a session that has stopped', async () => {
  const app = await startCaptioning();
  await app.speakText('Hello');
  await app.store.dispatch(stopCaptions());

  const isAdded = app.store.dispatch(addTypedReply('Goodbye'));

  expect(isAdded).toBe(false);
  expect((await readStoredSessions(app))[0].texts).toEqual(['Hello']);
});

it('announces the final captions of other speakers to screen readers', async () => {
  const app = await startCaptioning({ beforeLaunch: seedVoiceProfile });

  app.speechRecognizer.emitPartial('Good');
  await app.speakText('Good morning');
  await app.speakText('Hello', USER_VOICE);

  expect(app.screenReader.announcements).toEqual(['Speaker 2: Good morning']);
});

describe('keep awake', () => {
  it.each([true, false])(
    'follows keepAwake=%s while listening',
    async keepAwake => {
      const app = await startCaptioning({ preferences: { keepAwake } });

      expect(app.screenLock.isKeptAwake).toBe(keepAwake);
    },
  );

  it('ends with the session', async () => {
    const app = await startCaptioning();

    await app.store.dispatch(stopCaptions());

    expect(app.screenLock.isKeptAwake).toBe(false);
  });
});
