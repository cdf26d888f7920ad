import {
  setUpRecognizer,
  startRecognizer,
} from '../../../test/helpers/recognizer-harness';

const SPEECH_TIMEOUT = { domain: 'android', code: 6 };
const PREVIOUS_TASK_ACTIVE = { domain: 'kAFAssistantErrorDomain', code: 1100 };

/** Speaks until the first task is told to finish, and returns the words. */
function speakUntilFinish({ platformRecognizer, speakPartials }) {
  const words = [];
  while (platformRecognizer.finishedTaskIds.length === 0) {
    words.push(`word${words.length}`);
    speakPartials(words.join(' '));
  }
  return words;
}

describe('starting', () => {
  it("uses the platform's spelling of the language", async () => {
    const { recognizer, platformRecognizer } = await setUpRecognizer('android');

    await recognizer.start('zh_CN', ['Saylight']);

    expect(platformRecognizer.getCurrentTask()).toMatchObject({
      language: 'cmn-Hans-CN',
      biasingPhrases: ['Saylight'],
    });
  });

  it.each([
    ['en-US', true],
    ['fr-FR', false],
    ['ko-KR', false],
  ])('reports the availability of %s as %s', async (language, expected) => {
    const { recognizer } = await setUpRecognizer('ios');

    expect(await recognizer.isAvailable(language)).toBe(expected);
  });

  it('starts no task for a language that is not downloaded', async () => {
    const harness = await setUpRecognizer('android');

    await harness.recognizer.start('fr-FR');

    expect(harness.errors).toEqual(['languageUnavailable']);
    expect(harness.platformRecognizer.startedTasks).toEqual([]);
  });

  it('reports a rejected start as an error event', async () => {
    const harness = await setUpRecognizer('ios');
    harness.platformRecognizer.shouldFailToStart = true;

    await harness.recognizer.start('en-US');

    expect(harness.errors).toEqual(['failure']);
  });

  it('starts no task when stop follows start at once', async () => {
    const { recognizer, platformRecognizer } = await setUpRecognizer('ios');

    await Promise.all([recognizer.start('en-US'), recognizer.stop()]);

    expect(platformRecognizer.startedTasks).toEqual([]);
  });

  it("waits for the previous session's last result", async () => {
    const { recognizer, platformRecognizer, clock, finals } =
      await startRecognizer('ios');

    const restarted = recognizer.start('es-ES');
    await clock.advanceMsAsync(500);
    platformRecognizer.emitFinal('Goodbye.');
    await restarted;

    expect(finals).toMatchObject([{ text: 'Goodbye.' }]);
    expect(platformRecognizer.getCurrentTask().language).toBe('es-ES');
  });
});

describe('partials', () => {
  it('omits the words that were emitted as a final', async () => {
    const { speakPartials, clock, partials } = await startRecognizer('ios');

    speakPartials('take two');
    clock.advanceMs(2_000);
    speakPartials('take two tablets');

    expect(partials).toEqual(['take two', 'tablets']);
  });

  it('emits an unchanged partial once', async () => {
    const { speakPartials, partials } = await startRecognizer('android');

    speakPartials('hello', 'hello');

    expect(partials).toEqual(['hello']);
  });

  it('finalizes a partial after 1 s of silence', async () => {
    const { speakPartials, clock, finals } = await startRecognizer('ios');

    speakPartials('hello');
    clock.advanceMs(1_000);

    expect(finals).toMatchObject([{ text: 'hello' }]);
  });

  it('waits 3 s to finalize a partial while a voice continues', async () => {
    const { speakPartials, playSpeech, finals } = await startRecognizer('ios');

    speakPartials('hello');
    playSpeech(2_900);
    expect(finals).toEqual([]);
    playSpeech(100);

    expect(finals).toMatchObject([{ text: 'hello' }]);
  });
});

describe('stopping', () => {
  it('promotes the partial when the task never ends', async () => {
    const { speakPartials, stopAndGetTexts } = await startRecognizer('ios');

    speakPartials('Hello there');

    expect(await stopAndGetTexts()).toEqual(['Hello there']);
  });

  it('prefers the last result to the partial', async () => {
    const { recognizer, platformRecognizer, speakPartials, finals } =
      await startRecognizer('ios');
    speakPartials('Hello');

    const stopped = recognizer.stop();
    platformRecognizer.emitFinal('Hello there.');
    await stopped;

    expect(finals).toMatchObject([{ text: 'Hello there.' }]);
  });

  it('waits while a task that lags behind the audio still adds words', async () => {
    const { recognizer, platformRecognizer, clock, finals } =
      await startRecognizer('ios');

    const stopped = recognizer.stop();
    for (const text of ['take', 'take two', 'take two tablets']) {
      await clock.advanceMsAsync(1_000);
      platformRecognizer.emitPartial(text);
    }
    platformRecognizer.emitEnded();
    await stopped;

    expect(finals).toMatchObject([{ text: 'take two tablets' }]);
  });

  it('waits only 1.5 s for a task that is being replaced', async () => {
    const harness = await startRecognizer('ios');
    const { taskId } = harness.platformRecognizer.getCurrentTask();
    speakUntilFinish(harness);

    harness.recognizer.stop();
    await harness.clock.advanceMsAsync(1_500);

    expect(harness.platformRecognizer.cancelledTaskIds).toContain(taskId);
  });

  it('reports no error that answers the stop', async () => {
    const { recognizer, platformRecognizer, errors } = await startRecognizer(
      'android',
    );

    const stopped = recognizer.stop();
    platformRecognizer.emitError({ domain: 'android', code: 5 });
    await stopped;

    expect(errors).toEqual([]);
  });

  it('recognizes speech that no task had received', async () => {
    const { recognizer, platformRecognizer, playSpeech, clock, finals } =
      await startRecognizer('ios');
    platformRecognizer.emitError(PREVIOUS_TASK_ACTIVE);
    playSpeech(200);

    const stopped = recognizer.stop();
    await clock.advanceMsAsync(100);
    platformRecognizer.emitFinal('Bye.');
    await stopped;

    expect(finals).toMatchObject([{ text: 'Bye.' }]);
  });

  it('finishes a task only after its start has resolved', async () => {
    const { recognizer, platformRecognizer, clock } = await startRecognizer(
      'android',
    );
    platformRecognizer.emitError(SPEECH_TIMEOUT);

    recognizer.stop();
    expect(platformRecognizer.finishedTaskIds).toEqual([]);
    await clock.advanceMsAsync(0);

    expect(platformRecognizer.finishedTaskIds).toEqual([
      platformRecognizer.getCurrentTask().taskId,
    ]);
  });

  it('ignores results after the stop', async () => {
    const { platformRecognizer, stopAndGetTexts, finals } =
      await startRecognizer('ios');
    await stopAndGetTexts();

    platformRecognizer.emitFinal('late');

    expect(finals).toEqual([]);
  });
});

describe('errors', () => {
  it.each([
    ['android', 13, 'languageUnavailable'],
    ['android', 9, 'permissionDenied'],
    ['android', 11, 'failure'],
    ['kLSRErrorDomain', 102, 'languageUnavailable'],
    ['kLSRErrorDomain', 201, 'dictationDisabled'],
    ['kAFAssistantErrorDomain', 203, 'failure'],
    ['kAFAssistantErrorDomain', 1700, 'permissionDenied'],
    ['saylight', 6, 'failure'],
  ])('reports %s %d as %s', async (domain, code, reason) => {
    const { platformRecognizer, errors } = await startRecognizer('ios');

    platformRecognizer.emitError({ domain, code });

    expect(errors).toEqual([reason]);
  });

  it.each([
    { domain: 'android', code: 7 },
    { domain: 'kLSRErrorDomain', code: 301 },
    { domain: 'kAFAssistantErrorDomain', code: 1110 },
    { domain: 'kAFAssistantErrorDomain', code: 203, underlyingCode: 1 },
  ])('restarts after $domain $code', async error => {
    const { platformRecognizer } = await startRecognizer('ios');

    platformRecognizer.emitError(error);

    expect(platformRecognizer.startedTasks).toHaveLength(2);
  });

  it('emits the pending partial before the error', async () => {
    const { recognizer, platformRecognizer, speakPartials } =
      await startRecognizer('android');
    const events = [];
    recognizer.on('final', ({ text }) => events.push(text));
    recognizer.on('error', ({ reason }) => events.push(reason));
    speakPartials('take two');

    platformRecognizer.emitError({ domain: 'android', code: 11 });

    expect(events).toEqual(['take two', 'failure']);
  });

  it('continues through five silence timeouts', async () => {
    const { platformRecognizer, clock, finals, errors } = await startRecognizer(
      'android',
    );

    platformRecognizer.emitFinal('hello');
    for (let count = 0; count < 5; count++) {
      await clock.advanceMsAsync(5_000);
      platformRecognizer.emitError(SPEECH_TIMEOUT);
    }
    platformRecognizer.emitFinal('again');

    expect(finals).toMatchObject([{ text: 'hello' }, { text: 'again' }]);
    expect(errors).toEqual([]);
  });

  it('throttles a service that ends every task at once', async () => {
    const { platformRecognizer, clock } = await startRecognizer('android');

    for (let count = 0; count < 1_000; count++) {
      platformRecognizer.emitError(SPEECH_TIMEOUT);
      await clock.advanceMsAsync(10);
    }

    expect(platformRecognizer.startedTasks.length).toBeLessThan(20);
  });

  it('retries a busy service from the same sample', async () => {
    const { platformRecognizer, clock } = await startRecognizer('ios');
    clock.advanceMs(2_000);

    platformRecognizer.emitError(PREVIOUS_TASK_ACTIVE);
    await clock.advanceMsAsync(300);

    expect(platformRecognizer.startedTasks).toMatchObject([
      { fromSampleIndex: 0 },
      { fromSampleIndex: 0 },
    ]);
  });

  it('fails when the service stays busy', async () => {
    const { platformRecognizer, clock, errors } = await startRecognizer('ios');

    for (let count = 0; count < 20; count++) {
      platformRecognizer.emitError(PREVIOUS_TASK_ACTIVE);
      await clock.advanceMsAsync(300);
    }

    expect(errors).toEqual(['failure']);
  });
});

describe('replacing the task', () => {
  it('ignores the events of an earlier task', async () => {
    const { platformRecognizer, finals, errors } = await startRecognizer('ios');
    const { taskId } = platformRecognizer.getCurrentTask();
    platformRecognizer.emitEnded();

    platformRecognizer.emitFinal('stale', { taskId });
    platformRecognizer.emitError({ taskId, domain: 'saylight', code: 1 });

    expect([finals, errors]).toEqual([[], []]);
  });

  it('resumes at the end of the speech when a service ignores segmentation', async () => {
    const { platformRecognizer, speakPartials, clock } = await startRecognizer(
      'android',
    );
    speakPartials('good', 'good morning');
    clock.advanceMs(800);

    platformRecognizer.emitFinal('Good morning.');

    expect(platformRecognizer.getCurrentTask().fromSampleIndex).toBe(25_600);
  });

  it('replaces an idle iOS task from the end of its speech', async () => {
    const { platformRecognizer, speakPartials, clock } = await startRecognizer(
      'ios',
    );
    speakPartials('good', 'good morning');

    await clock.advanceMsAsync(60_000);

    const [, ...laterTasks] = platformRecognizer.startedTasks;
    expect(laterTasks).toHaveLength(1);
    expect(laterTasks[0].fromSampleIndex / 16_000).toBeCloseTo(1.7, 0);
  });

  it('applies a last result that takes 4 s', async () => {
    const harness = await startRecognizer('ios');
    const { taskId } = harness.platformRecognizer.getCurrentTask();
    const text = [...speakUntilFinish(harness).slice(0, -1), 'fifty'].join(' ');

    harness.playSpeech(4_000);
    harness.platformRecognizer.emitFinal(text, { taskId });

    expect((await harness.stopAndGetTexts()).join(' ')).toBe(text);
  });

  it('keeps a segmented Android task through silence', async () => {
    const { platformRecognizer, clock } = await startRecognizer('android');
    platformRecognizer.emitUtterance('Hello.');

    await clock.advanceMsAsync(60_000);

    expect(platformRecognizer.startedTasks).toHaveLength(1);
  });

  it('replaces a task whose text never stops growing, from the sample at which it finished', async () => {
    const harness = await startRecognizer('ios');
    const { platformRecognizer, playSpeech } = harness;
    const words = speakUntilFinish(harness);
    const finishMs = 1_000 + words.length * 300;

    playSpeech(5_000);

    const resumeMs = platformRecognizer.getCurrentTask().fromSampleIndex / 16;
    expect(resumeMs).toBeGreaterThanOrEqual(finishMs - 300);
    expect(resumeMs).toBeLessThanOrEqual(finishMs);
  });
});

describe('continuity of the audio', () => {
  it('resumes where the audio ended when the last result takes 1 s', async () => {
    const harness = await startRecognizer('ios');
    const { platformRecognizer, playSpeech, clock } = harness;
    const words = speakUntilFinish(harness);
    const finishMs = clock.getMonotonicMs();

    playSpeech(1_000);
    platformRecognizer.emitFinal([...words, 'last'].join(' '));

    expect(platformRecognizer.getCurrentTask().fromSampleIndex / 16).toBe(
      finishMs,
    );
  });

  it('loses and duplicates no word of a lecture in which each last result takes 1 s', async () => {
    const { platformRecognizer, playSpeech, clock, stopAndGetTexts } =
      await startRecognizer('ios');
    const words = [];
    /** A task recognizes the words whose middle follows its first sample. */
    const getTaskText = () =>
      words
        .filter(
          ({ middleMs }) =>
            middleMs * 16 > platformRecognizer.getCurrentTask().fromSampleIndex,
        )
        .map(({ text }) => text)
        .join(' ');
    let isFinishing = false;
    platformRecognizer.finishTask = () => {
      const text = getTaskText();
      isFinishing = true;
      clock.setTimeout(() => {
        isFinishing = false;
        platformRecognizer.emitFinal(text);
      }, 1_000);
    };

    while (words.length < 1_500) {
      const middleMs = clock.getMonotonicMs() + 150;
      playSpeech(300);
      await clock.advanceMsAsync(0);
      words.push({ text: `word${words.length}`, middleMs });
      if (!isFinishing) {
        platformRecognizer.emitPartial(getTaskText());
      }
    }

    expect((await stopAndGetTexts()).join(' ')).toBe(
      words.map(({ text }) => text).join(' '),
    );
    expect(platformRecognizer.startedTasks.length).toBeGreaterThanOrEqual(5);
  });

  it('resumes after the last word when a language change gets no answer', async () => {
    const { recognizer, platformRecognizer, speakPartials, capture, clock } =
      await startRecognizer('ios');
    speakPartials('good', 'good morning');
    capture.setInput('speech');

    recognizer.start('es-ES');
    await clock.advanceMsAsync(2_000);

    const { language, fromSampleIndex } = platformRecognizer.getCurrentTask();
    expect(language).toBe('es-ES');
    expect(fromSampleIndex / 16).toBeLessThanOrEqual(1_600);
  });

  it('resumes after the last word when it is restarted after a failure', async () => {
    const { recognizer, platformRecognizer, speakPartials, clock } =
      await startRecognizer('android');
    speakPartials('good', 'good morning');
    clock.advanceMs(2_000);
    platformRecognizer.emitError({ domain: 'android', code: 11 });

    await recognizer.start('en-US');

    expect(platformRecognizer.getCurrentTask().fromSampleIndex / 16).toBe(
      1_600,
    );
  });

  it('omits the audio between stop and start', async () => {
    const { recognizer, platformRecognizer, stopAndGetTexts, clock } =
      await startRecognizer('ios');
    await stopAndGetTexts();

    await recognizer.start('en-US');

    expect(platformRecognizer.getCurrentTask().fromSampleIndex / 16).toBe(
      clock.getMonotonicMs(),
    );
  });
});

describe('language queries', () => {
  it('starts an installed language without another query', async () => {
    const { recognizer, platformRecognizer } = await setUpRecognizer('ios');
    await recognizer.getLanguages();
    const getLanguages = jest.spyOn(platformRecognizer, 'getLanguages');

    await recognizer.isAvailable('en-US');
    await recognizer.start('en-US');

    expect(getLanguages).not.toHaveBeenCalled();
  });

  it('finds a language that was installed after the last query', async () => {
    const { recognizer, platformRecognizer } = await setUpRecognizer('ios');
    await recognizer.getLanguages();

    platformRecognizer.languages = platformRecognizer.languages.map(
      language => ({ ...language, status: 'installed' }),
    );

    expect(await recognizer.isAvailable('fr-FR')).toBe(true);
  });
});

describe('diagnostics', () => {
  it('records the lag of a partial behind its word', async () => {
    const { platformRecognizer, playSpeech, diagnostics } =
      await startRecognizer('ios');
    playSpeech(700);
    platformRecognizer.emitPartial('hello');

    platformRecognizer.emitUtterance('Hello', {
      wordTimes: [{ text: 'Hello', startOffsetMs: 1_000, endOffsetMs: 1_300 }],
    });

    expect(diagnostics.getContent().measurements).toMatchObject({
      'recognizer.partialCount': { count: 1 },
      'recognizer.utteranceCount': { count: 1 },
      'recognizer.partialLagMs': { maximum: 400 },
    });
  });

  it("records the lag behind the voice's end without word times", async () => {
    const { platformRecognizer, playSpeech, clock, diagnostics } =
      await startRecognizer('android');
    playSpeech(700);
    clock.advanceMs(900);
    platformRecognizer.emitPartial('hello');

    platformRecognizer.emitUtterance('Hello');

    expect(diagnostics.getContent().measurements).toMatchObject({
      'recognizer.partialLagMs': { maximum: 900 },
    });
  });

  it('records no lag without word times while the voice continues', async () => {
    const { platformRecognizer, playSpeech, diagnostics } =
      await startRecognizer('android');
    playSpeech(700);
    platformRecognizer.emitPartial('hello');
    playSpeech(900);

    platformRecognizer.emitUtterance('Hello');

    expect(Object.keys(diagnostics.getContent().measurements)).not.toContain(
      'recognizer.partialLagMs',
    );
  });

  it("records the platform's code for a failure", async () => {
    const { platformRecognizer, diagnostics } = await startRecognizer(
      'android',
    );

    platformRecognizer.emitError({ domain: 'android', code: 11 });

    expect(diagnostics.getContent().events).toContainEqual(
      expect.objectContaining({
        code: 'recognizer.failure',
        detail: expect.stringContaining('11'),
      }),
    );
  });
});
