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
  ['strips cumulative text whose start was revised', ['take two tablets', 2_000, 'Take 2 tablets. After dinner'], ['take two tablets', 'After dinner']],
  ['strips cumulative text that ends in a formatted number', ['the dose is twenty five', 2_000, 'The dose is 25 milligrams'], ['the dose is twenty five', 'milligrams']],
  ['keeps a word that replaces a retracted filler', ['take two um', 2_000, 'take two tablets'], ['take two um', 'tablets']],
  ['keeps both sides of a reset without a pause', ['take two tablets', 'after dinner'], ['take two tablets', 'after dinner']],
  ['keeps a new sentence that starts like the last', ['take two tablets', 2_000, 'take', 'take two', 'take two walks'], ['take two tablets', 'take two walks']],
  ['keeps a new word that contains the last', ['no', 2_000, 'not now'], ['no', 'not now']],
  ['treats a rewritten partial as a revision', ['wreck a nice beach', 'recognize speech'], ['recognize speech']],
  ['treats a shortened partial as a revision', ['see you at the', 'see you', 'see you later'], ['see you later']],
  ['treats a numeral as a revision of its words', ['one hundred and twenty', '120'], ['120']],
  ['prefers the text that closes an utterance', ['to', 500, 'utterance:Two.'], ['Two.']],
  ['drops a late result for text emitted at a pause', ['hello there', 2_500, 'utterance:Hello there.'], ['hello there']],
  ['keeps the extra word of a late result', ['take two', 2_500, 'utterance:Take two tablets.'], ['take two', 'tablets.']],
  ['keeps a repeated utterance', ['yes', 'utterance:Yes.', 500, 'yes', 'utterance:Yes.'], ['Yes.', 'Yes.']],
  ['keeps a repetition inside cumulative text', ['call me back', 2_000, 'call me back call', 'call me back call me back'], ['call me back', 'call me back']],
  ['keeps similar consecutive utterances', ['utterance:Room number 1', 'utterance:Room number 12'], ['Room number 1', 'Room number 12']],
  ['drops a final that repeats the last utterance', ['hello', 'utterance:Hello', 'final:Hello.'], ['Hello']],
  ['strips a final that restates the whole task', ['utterance:Good morning.', 'sit', 'final:Good morning. Sit down.'], ['Good morning.', 'Sit down.']],
  ['keeps the partial when its utterance is empty', ['hello', '', 'utterance:'], ['hello']],
  ['emits nothing for empty and punctuation-only results', ['utterance:', 'utterance: .', 'final: '], []],
  ['strips cumulative Chinese text', ['明天见', 2_000, '明天见。在图书馆'], ['明天见', '在图书馆']],
  ['keeps both sides of a Chinese reset', ['明天见', 2_000, '在', '在图书馆'], ['明天见', '在图书馆']],
  ['strips cumulative Thai text', ['สวัสดี', 2_000, 'สวัสดีครับ'], ['สวัสดี', 'ครับ']],
];

// prettier-ignore
const CASES = {
  ios: [
    ...COMMON_CASES,
    ['keeps a word repeated across an unmarked reset', ['no', 2_000, 'no', 'no thanks'], ['no', 'no thanks']],
    ['strips cumulative text after metadata', ['hello', 'utterance:Hello', 500, 'Hello how', 'utterance:Hello how are you'], ['Hello', 'how are you']],
    ['drops a resent utterance', ['hello', 'utterance:Hello', 'utterance:Hello'], ['Hello']],
    ['splits cumulative text at a short pause between speakers', ['how are you', 800, 'how are you fine'], ['how are you', 'fine']],
  ],
  android: [
    ...COMMON_CASES,
    ['keeps a segment that extends the last', ['utterance:Yes', 'utterance:Yes please'], ['Yes', 'Yes please']],
    ['drops a resent partial', ['hello', 2_500, 'hello', 'hello there'], ['hello', 'there']],
  ],
};

describe.each(['ios', 'android'])('on %s', platform => {
  it.each(CASES[platform])('%s', async (_name, script, expectedTexts) => {
    expect(await transcribeScript(platform, script)).toEqual(expectedTexts);
  });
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

it('splits at a pause that began before a lagging partial', async () => {
  const { platformRecognizer, playSpeech, clock, stopAndGetTexts } =
    await startRecognizer('ios');
  playSpeech(900);
  clock.advanceMs(200);
  platformRecognizer.emitPartial('how');
  clock.advanceMs(600);
  platformRecognizer.emitPartial('how are you');

  playSpeech(1_100);
  platformRecognizer.emitPartial('how are you fine');

  expect(await stopAndGetTexts()).toEqual(['how are you', 'fine']);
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
      let task;
      for (const { words, pauseMs } of utterances) {
        if (!isCumulative || task !== platformRecognizer.getCurrentTask()) {
          hypothesis = [];
          task = platformRecognizer.getCurrentTask();
        }
        for (const { text, isFirstTruncated } of words) {
          if (isFirstTruncated) {
            speakPartials([...hypothesis, text.slice(0, 2)].join(' '));
          }
          hypothesis.push(text);
          speakPartials(hypothesis.join(' '));
        }
        if (isMarked) {
          clock.advanceMs(600);
          platformRecognizer.emitUtterance(hypothesis.join(' '));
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
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
