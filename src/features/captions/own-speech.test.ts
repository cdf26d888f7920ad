import { startCaptioning } from '../../../test/helpers/caption-harness';
import { startOnPlatform } from '../../../test/helpers/platform-caption-harness';
import { launchTestApp } from '../../../test/launch-test-app';
import { pauseCaptions, startCaptions } from './caption-thunks';
import { speakReply } from './replies/speak-reply';

const REPLY = { text: 'Thank you', languageTag: 'en-US' };
const ECHO_TAIL_MS = 300;

describe('a reply that is read aloud', () => {
  it('reaches no recognition task', async () => {
    const app = await startOnPlatform('android');
    const { platformRecognizer, platformSynthesizer, microphone } = app;
    const { taskId } = platformRecognizer.getCurrentTask();

    app.store.dispatch(speakReply(REPLY));
    await app.settlePromises();
    expect(platformRecognizer.finishedTaskIds).toEqual([taskId]);
    await app.playVoice(platformSynthesizer.utteranceDurationMs);
    const replyEndIndex = microphone.getEndSampleIndex();
    await app.clock.advanceMsAsync(2_000);

    const [, nextTask] = platformRecognizer.startedTasks;
    expect(nextTask.fromSampleIndex - replyEndIndex).toBeGreaterThanOrEqual(0);
    expect((nextTask.fromSampleIndex - replyEndIndex) / 16).toBeLessThanOrEqual(
      ECHO_TAIL_MS,
    );
  });

  it('keeps the partial that preceded it', async () => {
    const app = await startCaptioning();
    app.speechRecognizer.emitPartial('Any questions');

    app.store.dispatch(speakReply(REPLY));
    await app.settlePromises();

    expect(app.getLiveLabels()).toHaveLength(1);
  });

  it('delays recognition that starts meanwhile', async () => {
    const app = await launchTestApp();
    app.store.dispatch(speakReply(REPLY));
    await app.settlePromises();

    await app.store.dispatch(startCaptions());
    expect(app.speechRecognizer.startCount).toBe(0);
    await app.clock.advanceMsAsync(
      app.platformSynthesizer.utteranceDurationMs + ECHO_TAIL_MS,
    );

    expect(app.speechRecognizer.startCount).toBe(1);
  });

  it('does not resume captions that were paused meanwhile', async () => {
    const app = await startCaptioning();
    app.store.dispatch(speakReply(REPLY));
    await app.settlePromises();

    await app.store.dispatch(pauseCaptions());
    await app.clock.advanceMsAsync(10_000);

    expect(app.speechRecognizer.activeRequest).toBeNull();
  });
});

describe('after a caption is announced', () => {
  async function announceCaption(isScreenReaderOn: boolean) {
    const app = await startOnPlatform('ios');
    jest.spyOn(app.screenReader, 'isEnabled').mockReturnValue(isScreenReaderOn);
    await app.speakWords('take two tablets after every meal');
    await app.closeUtterance();
    await app.clock.advanceMsAsync(1_000);
    return app;
  }

  async function recognizeText(app, text: string) {
    await app.speakWords(text);
    await app.closeUtterance();
    await app.stopAndReadCaptions();
    return app
      .getSegments()
      .slice(1)
      .map(segment => segment.text);
  }

  it("omits the screen reader's echo", async () => {
    const app = await announceCaption(true);

    expect(
      await recognizeText(app, 'speaker one take two tablets after every meal'),
    ).toEqual([]);
  });

  it('keeps the words around the echo', async () => {
    const app = await announceCaption(true);

    expect(
      await recognizeText(
        app,
        'and speaker 1 take two tablets after every meal rest',
      ),
    ).toEqual(['and rest']);
  });

  it("keeps a person's words that interrupt the echo", async () => {
    const app = await announceCaption(true);

    expect(
      await recognizeText(app, 'speaker 1 take two tablets do not drive'),
    ).toEqual(['do not drive']);
  });

  it("keeps a person's repetition", async () => {
    const app = await announceCaption(true);

    expect(
      await recognizeText(app, 'take two tablets after every meal'),
    ).toEqual(['take two tablets after every meal']);
  });

  it('removes nothing without a screen reader', async () => {
    const app = await announceCaption(false);

    expect(await recognizeText(app, 'speaker 1 take two tablets')).toEqual([
      'speaker 1 take two tablets',
    ]);
  });
});
