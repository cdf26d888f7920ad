import fc from 'fast-check';
import { readStoredSessions } from '../../../test/helpers/caption-harness';
import { startOnPlatform } from '../../../test/helpers/platform-caption-harness';

const WORD_MS = 300;
const RUN_COUNT = 30;

// Few words, so that repetitions and shared prefixes are frequent.
const WORDS = [
  'no',
  'not',
  'take',
  'two',
  'tablets',
  'a',
  'the',
  'daily',
  '15',
];

const wordArbitrary = fc.record({
  text: fc.constantFrom(...WORDS),
  voice: fc.constantFrom(1, 1, 1, 2),
  /** How the partial results differ from the utterance result. */
  error: fc.constantFrom(
    ...Array(9).fill(null),
    'misspelled',
    'omitted',
    'filler',
  ),
  isPartialSkipped: fc.nat(4).map(value => value === 4),
});

const conversationArbitrary = fc.array(
  fc.record({
    words: fc.array(wordArbitrary, {
      minLength: 1,
      maxLength: 60,
      size: 'small',
    }),
    /** Null: the utterance result never arrives. */
    resultDelayMs: fc.constantFrom(300, 700, 1_500, 2_500, 8_000, null),
    pauseMs: fc.constantFrom(2_000, 3_500),
  }),
  { minLength: 1, maxLength: 6 },
);

function listPartialWords({ text, error }, index: number): string[] {
  if (error === 'omitted' && index > 0) {
    return [];
  }
  if (error === 'filler') {
    return [text, 'um'];
  }
  return [error === 'misspelled' ? `${text}s` : text];
}

/** Emits one conversation's results, and returns the recognizer's last words for all of it. */
async function playConversation(app, utterances, { isCumulative, hasTimes }) {
  const { platformRecognizer, clock } = app;
  const lastWords: string[] = [];
  /** The text that the task repeats before each utterance. */
  let prefix: { text: string; startOffsetMs: number; endOffsetMs: number }[] =
    [];
  let task;
  platformRecognizer.finishTask = taskId =>
    clock.setTimeout(() => platformRecognizer.emitEnded(taskId), 0);

  for (const { words, resultDelayMs, pauseMs } of utterances) {
    const joinWithPrefix = tail =>
      [...prefix, ...tail].map(({ text }) => text).join(' ');
    const partialWords = [];
    const resultWords = [];
    for (const [index, word] of words.entries()) {
      await app.playVoice(WORD_MS, word.voice);
      if (
        index === 0 &&
        (!isCumulative || task !== platformRecognizer.getCurrentTask())
      ) {
        task = platformRecognizer.getCurrentTask();
        prefix = [];
      }
      const endOffsetMs = clock.getMonotonicMs() - task.fromSampleIndex / 16;
      const times = {
        startOffsetMs: Math.max(0, endOffsetMs - WORD_MS),
        endOffsetMs,
      };
      resultWords.push({ text: word.text, ...times });
      partialWords.push(
        ...listPartialWords(word, index).map(text => ({ text, ...times })),
      );
      // The first and last partials always arrive.
      if (!word.isPartialSkipped || index === 0 || index === words.length - 1) {
        platformRecognizer.emitPartial(joinWithPrefix(partialWords));
      }
    }
    if (resultDelayMs !== null) {
      await clock.advanceMsAsync(resultDelayMs);
      platformRecognizer.emitUtterance(joinWithPrefix(resultWords), {
        wordTimes: hasTimes ? [...prefix, ...resultWords] : undefined,
      });
    }
    const utteranceWords = resultDelayMs === null ? partialWords : resultWords;
    prefix.push(...utteranceWords);
    lastWords.push(...utteranceWords.map(({ text }) => text));
    await clock.advanceMsAsync(pauseMs);
  }
  return lastWords;
}

it.each([
  ['ios', 'resets', { isCumulative: false, hasTimes: true }],
  ['android', 'has word times', { isCumulative: false, hasTimes: true }],
  ['android', 'has no word times', { isCumulative: false, hasTimes: false }],
  ['ios', 'is cumulative', { isCumulative: true, hasTimes: true }],
] as const)(
  "saves the recognizer's last text on %s when it %s",
  (platform, _name, behavior) =>
    fc.assert(
      fc.asyncProperty(conversationArbitrary, async utterances => {
        const app = await startOnPlatform(platform);

        const expectedWords = await playConversation(app, utterances, behavior);
        await app.stopAndReadCaptions();

        const [{ texts }] = await readStoredSessions(app);
        expect(texts.join(' ')).toBe(expectedWords.join(' '));
      }),
      { seed: 1, numRuns: RUN_COUNT, endOnFailure: true },
    ),
  60_000,
);
