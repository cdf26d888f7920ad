import { USER_VOICE } from '../../../../dev/fakes/fake-speaker-embedder';
import { seedVoiceProfile } from '../../../../dev/fakes/seed-data';
import { startOnPlatform } from '../../../../test/helpers/platform-caption-harness';
import { createUnusedSpeakers } from '../../transcripts/speakers';
import { readTranscript } from '../../transcripts/transcript-repository';
import {
  bookmarkToggled,
  segmentCorrected,
  segmentMoved,
} from '../../transcripts/transcripts-slice';
import {
  selectLiveTranscript,
  selectPartialRuns,
  selectVisibleEntries,
} from '../caption-selectors';
import { pauseCaptions, startCaptions, stopCaptions } from '../caption-thunks';
import { clearScreen } from '../live-entries';

const FIRST_TURN = 'how have you been since we last met';
const SECOND_TURN = 'quite well apart from my left knee really';
const THIRD_TURN = 'Margaret fell on those stairs again last week';

/** Two people, whose turns are 0.2 s apart and share one recognizer result. */
async function speakTwoTurns(app) {
  await app.speakWords(FIRST_TURN, 1);
  await app.clock.advanceMsAsync(200);
  await app.speakWords(SECOND_TURN, 2);
}

describe.each(['ios', 'android'] as const)('three people on %s', platform => {
  async function speakThreeTurns() {
    const app = await startOnPlatform(platform, {
      preferences: { keywords: ['Margaret'] },
      beforeLaunch: seedVoiceProfile,
    });
    await app.speakWords(FIRST_TURN, 1);
    await app.clock.advanceMsAsync(200);
    await app.speakWords(SECOND_TURN, USER_VOICE);
    await app.clock.advanceMsAsync(200);
    await app.speakWords(THIRD_TURN, 2);
    await app.closeUtterance();
    return app;
  }

  it('saves a segment for each turn of one result', async () => {
    const app = await speakThreeTurns();

    expect(await app.stopAndReadCaptions()).toEqual([
      `Speaker 2: ${FIRST_TURN}`,
      `You: ${SECOND_TURN}`,
      `Speaker 3: ${THIRD_TURN}`,
    ]);
  });

  it("vibrates once for a name that follows the user's turn", async () => {
    const app = await speakThreeTurns();
    await app.stopAndReadCaptions();

    expect(app.haptics.briefVibrationCount).toBe(1);
  });
});

it('splits Chinese text at a speaker change', async () => {
  const app = await startOnPlatform('android');

  await app.speakWords('我们明天下午再见', 1);
  await app.clock.advanceMsAsync(200);
  await app.speakWords('好的我在图书馆等', 2);
  await app.closeUtterance('我们明天下午再见。好的，我在图书馆等。');

  expect(await app.stopAndReadCaptions()).toEqual([
    'Speaker 1: 我们明天下午再见。',
    'Speaker 2: 好的，我在图书馆等。',
  ]);
});

it('labels each turn of the partial before its result', async () => {
  const app = await startOnPlatform('android');

  await speakTwoTurns(app);
  await app.clock.advanceMsAsync(1_000);

  expect(selectPartialRuns(app.store.getState())).toMatchObject([
    { speaker: { label: 'Speaker 1' }, text: FIRST_TURN },
    { speaker: { label: 'Speaker 2' }, text: SECOND_TURN },
  ]);
});

it('orders the segments of one result by time, without overlaps', async () => {
  const app = await startOnPlatform('android');

  await speakTwoTurns(app);
  await app.closeUtterance();

  const [first, second] = app.getSegments();
  expect(first.endMs).toBeLessThanOrEqual(second.startMs);
  expect(Math.abs(second.startMs - 3_600)).toBeLessThan(300);
});

describe('with a speaker model that takes 5 s', () => {
  async function speakBeforeLabels() {
    const app = await startOnPlatform('android');
    app.speakerEmbedder.inferenceMs = 5_000;
    await speakTwoTurns(app);
    await app.closeUtterance();
    return app;
  }

  it('shows the text without waiting', async () => {
    const app = await speakBeforeLabels();

    const texts = app.getSegments().map(({ text }) => text);
    expect(texts.join(' ')).toBe(`${FIRST_TURN} ${SECOND_TURN}`);
  });

  it('splits the text when the labels arrive', async () => {
    const app = await speakBeforeLabels();

    await app.clock.advanceMsAsync(6_000);

    expect(app.getShownCaptions()).toEqual([
      `Speaker 1: ${FIRST_TURN}`,
      `Speaker 2: ${SECOND_TURN}`,
    ]);
  });

  it('keeps cleared text hidden when it is split', async () => {
    const app = await speakBeforeLabels();

    app.store.dispatch(clearScreen());
    await app.clock.advanceMsAsync(6_000);

    expect(selectVisibleEntries(app.store.getState())).toEqual([]);
  });
});

it('labels the last caption when Start follows Stop at once and the model takes 1.5 s', async () => {
  const app = await startOnPlatform('android');
  app.speakerEmbedder.inferenceMs = 1_500;
  await app.speakWords('see you then');
  await app.clock.advanceMsAsync(400);
  const sessionId = app.getSessionId();

  app.store.dispatch(stopCaptions());
  app.store.dispatch(startCaptions());
  await app.settlePromises();
  app.platformRecognizer.emitEnded();
  await app.clock.advanceMsAsync(3_000);

  const { entries } = (await readTranscript(app.database, sessionId))!;
  expect(entries).toMatchObject([
    { text: 'see you then', speakerId: expect.any(String) },
  ]);
});

it('keeps the speakers across a pause', async () => {
  const app = await startOnPlatform('android');
  await speakTwoTurns(app);
  await app.closeUtterance();

  app.store.dispatch(pauseCaptions());
  await app.clock.advanceMsAsync(60_000);
  await app.store.dispatch(startCaptions());
  await app.clock.advanceMsAsync(1_000);
  await app.speakWords(THIRD_TURN, 2);
  await app.closeUtterance();

  expect(app.getShownCaptions().at(-1)).toBe(`Speaker 2: ${THIRD_TURN}`);
});

describe('a late result', () => {
  async function commitAtPause() {
    const app = await startOnPlatform('android');
    await app.speakWords('take 15 milligrams every single day');
    await app.clock.advanceMsAsync(2_500);
    const [{ id: segmentId }] = app.getSegments();
    return {
      app,
      target: { sessionId: app.getSessionId(), segmentId },
      reviseText: () =>
        app.closeUtterance('Take 50 milligrams every single day.'),
    };
  }

  it("does not replace the user's correction", async () => {
    const { app, target, reviseText } = await commitAtPause();
    app.store.dispatch(
      segmentCorrected({ ...target, text: 'Take 5 mg daily' }),
    );

    await reviseText();

    expect(await app.stopAndReadCaptions()).toEqual([
      'Speaker 1: Take 5 mg daily',
    ]);
  });

  it('keeps the bookmark', async () => {
    const { app, target, reviseText } = await commitAtPause();
    app.store.dispatch(bookmarkToggled(target));

    await reviseText();

    expect(app.getSegments()).toMatchObject([
      { text: 'Take 50 milligrams every single day.', isBookmarked: true },
    ]);
  });

  it('keeps the speaker that the user chose', async () => {
    const { app, target, reviseText } = await commitAtPause();
    const [speaker] = createUnusedSpeakers(
      selectLiveTranscript(app.store.getState())!,
    );
    app.store.dispatch(segmentMoved({ ...target, target: speaker }));

    await reviseText();

    expect(await app.stopAndReadCaptions()).toEqual([
      'Speaker 2: Take 50 milligrams every single day.',
    ]);
  });

  it('is announced when it changes a word', async () => {
    const { app, reviseText } = await commitAtPause();

    await reviseText();

    expect(app.screenReader.announcements).toEqual([
      'Speaker 1: take 15 milligrams every single day',
      'Speaker 1: Take 50 milligrams every single day.',
    ]);
  });

  it.each([
    ['removes a word', 'Take 15 milligrams every day.'],
    ['adds a decimal point', 'Take 1.5 milligrams every single day.'],
  ])('is announced when it %s', async (_name, text) => {
    const { app } = await commitAtPause();

    await app.closeUtterance(text);

    expect(app.screenReader.announcements.at(-1)).toBe(`Speaker 1: ${text}`);
  });

  it('is not announced when it only adds punctuation', async () => {
    const { app } = await commitAtPause();

    await app.closeUtterance('Take 15 milligrams, every single day.');

    expect(app.screenReader.announcements).toHaveLength(1);
  });
});
