import fc from 'fast-check';
import { startRecognizer } from '../../../test/helpers/recognizer-harness';

/** A number is a pause in ms; a string is a partial, unless its prefix names another kind. */
async function transcribeScript(platform, script) {
  const harness = await startRecognizer(platform);
  const { platformRecognizer, clock } = harness;
  for (const step of script) {
    if (typeof step === 'number') {
      await clock.advanceMsAsync(step);
    } else if (step.startsWith('utterance:')) {
      platformRecognizer.emitUtterance(step.replace('utterance:', ''));
    } else if (step.startsWith('final:')) {
      platformRecognizer.emitFinal(step.replace('final:', ''));
    } else {
      harness.speakPartials(step);
    }
  }
  return harness.stopAndGetTexts();
}

// prettier-ignore
const COMMON_CASES = [
  ['keeps both sides of a reset after a pause', ['take two tablets', 2_000, 'after dinner'], ['take two tablets', 'after dinner']],
  ['strips cumulative text after a pause', ['take two tablets', 2_000, 'take two tablets after dinner'], ['take two tablets', 'after dinner']],
  ['revises the start of cumulative text', ['take two tablets', 2_000, 'Take 2 tablets. After dinner'], ['Take 2 tablets.', 'After dinner']],
  ['revises a number at the end of cumulative text', ['the dose is twenty five', 2_000, 'The dose is 25 milligrams'], ['The dose is 25 milligrams']],
  ['keeps a word that replaces a retracted filler', ['take two um', 2_000, 'take two tablets'], ['take two tablets']],
  ['keeps both sides of a reset without a pause', ['take two tablets', 'after dinner'], ['take two tablets', 'after dinner']],
  ['keeps a new sentence that starts like the last', ['take two tablets', 2_000, 'take', 'take two', 'take two walks'], ['take two tablets', 'take two walks']],
  ['keeps a new word that contains the last', ['no', 2_000, 'not now'], ['no', 'not now']],
  ['treats a rewritten partial as a revision', ['wreck a nice beach', 'recognize speech'], ['recognize speech']],
  ['treats a shortened partial as a revision', ['see you at the', 'see you', 'see you later'], ['see you later']],
  ['treats a numeral as a revision of its words', ['one hundred and twenty', '120'], ['120']],
  ['prefers the text that closes an utterance', ['to', 500, 'utterance:Two.'], ['Two.']],
  ['applies a late result to text emitted at a pause', ['hello there', 2_500, 'utterance:Hello there.'], ['Hello there.']],
  ['keeps the extra word of a late result', ['take two', 2_500, 'utterance:Take two tablets.'], ['Take two tablets.']],
  ['keeps a repeated utterance', ['yes', 'utterance:Yes.', 500, 'yes', 'utterance:Yes.'], ['Yes.', 'Yes.']],
  ['keeps a repetition inside cumulative text', ['call me back', 2_000, 'call me back call', 'call me back call me back'], ['call me back', 'call me back']],
  ['keeps similar consecutive utterances', ['utterance:Room number 1', 'utterance:Room number 12'], ['Room number 1', 'Room number 12']],
  ['applies a final that repeats the last utterance', ['hello', 'utterance:Hello', 'final:Hello.'], ['Hello.']],
  ['revises an earlier utterance from a final that restates the task', ['take 15', 'utterance:Take 15 mg.', 500, 'every day', 'final:Take 50 mg. Every day.'], ['Take 50 mg.', 'Every day.']],
  ['applies a result that is 9 s late', ['you can', 9_000, "utterance:You can't"], ["You can't"]],
  ['applies a late result that shares no word', ['15', 2_500, 'utterance:50'], ['50']],
  ['withdraws the words that a late result omits', ['take two', 2_500, 'take two um', 2_500, 'utterance:Take two.'], ['Take two.']],
  ['keeps a word repeated across an unmarked reset', ['no', 2_300, 'no', 'no thanks'], ['no', 'no thanks']],
  ['keeps the first word after a one-word utterance', ['no', 'utterance:No', 500, 'No I', 'No I cannot come'], ['No', 'No I cannot come']],
  ['keeps a repetition once when the utterance covers both', ['no', 2_300, 'no', 'utterance:No, no.'], ['No,', 'no.']],
  ['strips a final that restates the whole task', ['utterance:Good morning.', 'sit', 'final:Good morning. Sit down.'], ['Good morning.', 'Sit down.']],
  ['keeps the partial when its utterance is empty', ['hello', '', 'utterance:'], ['hello']],
  ['emits nothing for empty and punctuation-only results', ['utterance:', 'utterance: .', 'final: '], []],
  ['strips cumulative Chinese text', ['明天见', 2_000, '明天见。在图书馆'], ['明天见。', '在图书馆']],
  ['keeps both sides of a Chinese reset', ['明天见', 2_000, '在', '在图书馆'], ['明天见', '在图书馆']],
  ['strips cumulative Thai text', ['สวัสดี', 2_000, 'สวัสดีครับ'], ['สวัสดี', 'ครับ']],
];

// prettier-ignore
const CASES = {
  ios: [
    ...COMMON_CASES,
    ['strips cumulative text after metadata', ['hello there doctor', 'utterance:Hello there doctor', 500, 'Hello there doctor how', 'utterance:Hello there doctor how are you'], ['Hello there doctor', 'how are you']],
    ['drops a resent utterance', ['hello', 'utterance:Hello', 'utterance:Hello'], ['Hello']],
    ['splits cumulative text at a short pause between speakers', ['how are you', 800, 'how are you fine'], ['how are you', 'fine']],
  ],
  android: [
    ...COMMON_CASES,
    ['keeps a segment that extends the last', ['utterance:Yes', 'utterance:Yes please'], ['Yes', 'Yes please']],
  ],
};

describe.each(['ios', 'android'])('on %s', platform => {
  it.each(CASES[platform])('%s', async (_name, script, expectedTexts) => {
    expect(await transcribeScript(platform, script)).toEqual(expectedTexts);
  });
});

it('drops a partial that is resent without a new voice', async () => {
  const { speakPartials, platformRecognizer, clock, stopAndGetTexts } =
    await startRecognizer('android');
  speakPartials('hello');
  clock.advanceMs(2_500);

  platformRecognizer.emitPartial('hello');
  speakPartials('hello there');

  expect(await stopAndGetTexts()).toEqual(['hello', 'there']);
});

it('removes a restated short utterance when the word times show cumulative text', async () => {
  const { speakPartials, platformRecognizer, clock, stopAndGetTexts } =
    await startRecognizer('ios');
  const hello = { text: 'Hello', startOffsetMs: 1_000, endOffsetMs: 1_300 };
  const doctor = { text: 'doctor', startOffsetMs: 1_800, endOffsetMs: 2_100 };
  speakPartials('hello');
  platformRecognizer.emitUtterance('Hello', { wordTimes: [hello] });
  clock.advanceMs(500);

  speakPartials('Hello doctor');
  platformRecognizer.emitUtterance('Hello doctor', {
    wordTimes: [hello, doctor],
  });

  expect(await stopAndGetTexts()).toEqual(['Hello', 'doctor']);
});

it('removes a word that was revised amid other voices when the word times cover it', async () => {
  const { speakPartials, playSpeech, platformRecognizer, stopAndGetTexts } =
    await startRecognizer('ios');
  speakPartials('can');
  playSpeech(1_200);

  platformRecognizer.emitPartial("can't");
  platformRecognizer.emitUtterance("Can't", {
    wordTimes: [{ text: "Can't", startOffsetMs: 1_000, endOffsetMs: 1_300 }],
  });

  expect(await stopAndGetTexts()).toEqual(["Can't"]);
});

it('keeps an early utterance when the times of the next are relative to a batch', async () => {
  const { speakPartials, platformRecognizer, clock, stopAndGetTexts } =
    await startRecognizer('ios');
  const times = { startOffsetMs: 1_000, endOffsetMs: 1_300 };
  speakPartials('yes');
  platformRecognizer.emitUtterance('Yes', {
    wordTimes: [{ text: 'Yes', ...times }],
  });
  clock.advanceMs(500);

  speakPartials('okay');
  platformRecognizer.emitUtterance('Okay', {
    wordTimes: [{ text: 'Okay', ...times }],
  });

  expect(await stopAndGetTexts()).toEqual(['Yes', 'Okay']);
});

it('restores a repeated word when the word times show a reset', async () => {
  const { speakPartials, platformRecognizer, clock, stopAndGetTexts } =
    await startRecognizer('ios');
  speakPartials('no');
  clock.advanceMs(2_000);

  speakPartials('no thanks');
  platformRecognizer.emitUtterance('No thanks', {
    wordTimes: [
      { text: 'No', startOffsetMs: 3_300, endOffsetMs: 3_400 },
      { text: 'thanks', startOffsetMs: 3_400, endOffsetMs: 3_600 },
    ],
  });

  expect(await stopAndGetTexts()).toEqual(['no', 'No thanks']);
});

it('keeps both sides of a reset in a room that is never quiet', async () => {
  const { speakPartials, playSpeech, stopAndGetTexts } = await startRecognizer(
    'ios',
  );

  speakPartials('take two');
  playSpeech(2_000);
  speakPartials('take', 'take care');

  expect(await stopAndGetTexts()).toEqual(['take two', 'take care']);
});

describe.each([
  ['ios', 'resets without a marker', { isCumulative: false, isMarked: false }],
  ['ios', 'resets after metadata', { isCumulative: false, isMarked: true }],
  ['ios', 'is cumulative', { isCumulative: true, isMarked: false }],
  [
    'ios',
    'is cumulative with metadata',
    { isCumulative: true, isMarked: true },
  ],
  ['android', 'is segmented', { isCumulative: false, isMarked: true }],
  ['android', 'is cumulative', { isCumulative: true, isMarked: false }],
])('on %s, when the text %s', (platform, _name, { isCumulative, isMarked }) => {
  // Few words, so that repetitions and shared prefixes are frequent.
  const word = fc.record({
    text: fc.constantFrom('no', 'not', 'take', 'two', 'tablets', 'a', 'the'),
    isFirstTruncated: fc.boolean(),
  });
  const utterance = fc.record({
    words: fc.array(word, { minLength: 1, maxLength: 70, size: 'medium' }),
    pauseMs: fc.constantFrom(800, 1_500, 2_000, 3_500, 6_000),
  });

  it('loses and duplicates no word', async () => {
    const conversation = fc.array(utterance, { maxLength: 5 });
    const property = fc.asyncProperty(conversation, async utterances => {
      const harness = await startRecognizer(platform);
      const { platformRecognizer, clock, speakPartials } = harness;
      let hypothesis = [];
      let wordTimes = [];
      let task;
      for (const { words, pauseMs } of utterances) {
        if (!isCumulative || task !== platformRecognizer.getCurrentTask()) {
          hypothesis = [];
          wordTimes = [];
          task = platformRecognizer.getCurrentTask();
        }
        for (const { text, isFirstTruncated } of words) {
          if (isFirstTruncated) {
            speakPartials([...hypothesis, text.slice(0, 2)].join(' '));
          }
          const startOffsetMs =
            clock.getMonotonicMs() - task.fromSampleIndex / 16;
          wordTimes.push({
            text,
            startOffsetMs,
            endOffsetMs: startOffsetMs + 300,
          });
          hypothesis.push(text);
          speakPartials(hypothesis.join(' '));
        }
        if (isMarked) {
          clock.advanceMs(600);
          platformRecognizer.emitUtterance(
            hypothesis.join(' '),
            platform === 'ios' ? { wordTimes } : {},
          );
        }
        await clock.advanceMsAsync(pauseMs);
        if (platformRecognizer.finishedTaskIds.includes(task.taskId)) {
          platformRecognizer.emitEnded(task.taskId);
        }
      }

      const texts = await harness.stopAndGetTexts();

      expect(texts.flatMap(text => text.split(' '))).toEqual(
        utterances.flatMap(({ words }) => words.map(({ text }) => text)),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
  });
});
