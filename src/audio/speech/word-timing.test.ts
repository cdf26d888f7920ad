import { createNoiseChunk } from '../../../dev/fakes/fake-audio-capture';
import { startRecognizer } from '../../../test/helpers/recognizer-harness';
import { computeLevelDbfs } from '../level';

function getRanges(finals) {
  return finals.map(({ startMs, endMs }) => [startMs, endMs]);
}

/** Speech from 1,000 to 3,000 ms, with partials 400 ms behind it. */
async function speakSentence(platform) {
  const harness = await startRecognizer(platform);
  const { platformRecognizer, playSpeech, clock } = harness;
  playSpeech(800);
  platformRecognizer.emitPartial('take');
  playSpeech(1_200);
  clock.advanceMs(400);
  platformRecognizer.emitPartial('take two tablets');
  return harness;
}

it('covers the speech and none of the silence around it', async () => {
  const { clock, finals } = await speakSentence('ios');

  clock.advanceMs(2_000);

  expect(getRanges(finals)).toEqual([[1_000, 3_000]]);
});

it('attaches the samples of the range', async () => {
  const { clock, finals } = await speakSentence('ios');

  clock.advanceMs(2_000);

  expect(finals[0].audio.length).toBe(32_000);
  expect(computeLevelDbfs(finals[0].audio)).toBeCloseTo(-25, -0.5);
});

it('gives the next speaker the speech that precedes a late result', async () => {
  const { platformRecognizer, playSpeech, clock, finals } = await speakSentence(
    'android',
  );

  playSpeech(500);
  platformRecognizer.emitUtterance('Take two tablets.');
  playSpeech(500);
  platformRecognizer.emitPartial('okay');
  clock.advanceMs(700);
  platformRecognizer.emitUtterance('Okay.');

  expect(getRanges(finals)).toEqual([
    [1_000, 3_000],
    [3_400, 4_400],
  ]);
});

it('excludes a sound that precedes the speech', async () => {
  const { playSpeech, speakPartials, clock, finals } = await startRecognizer(
    'ios',
  );
  playSpeech(200);
  clock.advanceMs(800);

  speakPartials('hello', 'hello there');
  clock.advanceMs(2_000);

  expect(getRanges(finals)).toEqual([[2_000, 2_600]]);
});

it('finds speech 6 dB above the noise of a room', async () => {
  const { capture, platformRecognizer, finals } = await startRecognizer('ios');
  function playNoise(levelDbfs, chunkCount) {
    for (let index = 0; index < chunkCount; index++) {
      capture.emitSamples(createNoiseChunk(levelDbfs + (index % 2)));
    }
  }

  playNoise(-36, 200);
  playNoise(-30, 8);
  platformRecognizer.emitPartial('take');
  playNoise(-30, 12);
  playNoise(-36, 4);
  platformRecognizer.emitUtterance('Take two tablets.');

  expect(getRanges(finals)).toEqual([[21_000, 23_000]]);
});

it('falls back to arrival times when the levels show no voice', async () => {
  const { platformRecognizer, clock, finals } = await startRecognizer('ios');

  platformRecognizer.emitPartial('take');
  clock.advanceMs(800);
  platformRecognizer.emitUtterance('Take two tablets.');

  expect(getRanges(finals)).toEqual([[380, 1_500]]);
});

function createWordTimes(text, offsetsMs) {
  return text.split(' ').map((word, index) => ({
    text: word,
    startOffsetMs: offsetsMs[index][0],
    endOffsetMs: offsetsMs[index][1],
  }));
}

function getWordRanges(words) {
  return words.map(
    ({ range }) =>
      range && [range.startSampleIndex / 16, range.endSampleIndex / 16],
  );
}

// prettier-ignore
it.each([
  ['uses valid offsets', [[1_120, 1_500], [1_600, 2_000], [2_100, 2_950]], [1_120, 2_950]],
  ['uses start offsets alone', [[1_120], [1_600], [2_500]], [1_120, 2_820]],
  ['ignores zero offsets', [[0, 0], [0, 0], [0, 0]], [1_000, 3_000]],
  ['ignores unordered offsets', [[1_120, 1_500], [300, 700], [2_100, 2_950]], [1_000, 3_000]],
  ['ignores an end in the future', [[1_120, 1_500], [1_600, 2_000], [2_100, 9_000]], [1_000, 3_000]],
])('%s', async (_name, offsetsMs, expectedRange) => {
  const { platformRecognizer, finals } = await speakSentence('ios');

  platformRecognizer.emitUtterance('Take two tablets.', {
    wordTimes: createWordTimes('Take two tablets', offsetsMs),
  });

  expect(getRanges(finals)).toEqual([expectedRange]);
});

it('ignores offsets that are relative to a batch', async () => {
  const { platformRecognizer, speakPartials, clock, finals } =
    await startRecognizer('ios');
  clock.advanceMs(30_000);
  speakPartials('hello', 'hello there');

  platformRecognizer.emitUtterance('Hello there.', {
    wordTimes: createWordTimes('Hello there', [
      [200, 500],
      [500, 800],
    ]),
  });

  expect(getRanges(finals)).toEqual([[31_000, 31_600]]);
});

it('divides the time of a Chinese word among its characters', async () => {
  const { platformRecognizer, playSpeech, getWords } = await startRecognizer(
    'ios',
  );
  playSpeech(1_000);

  platformRecognizer.emitUtterance('明天见。', {
    wordTimes: createWordTimes('明天 见', [
      [1_000, 1_600],
      [1_600, 1_900],
    ]),
  });

  expect(getWordRanges(getWords())).toEqual([
    [1_000, 1_300],
    [1_300, 1_600],
    [1_600, 1_900],
  ]);
});

it('keeps the identifier and arrival of a revised word', async () => {
  const { platformRecognizer, speakPartials, clock, getWords } =
    await startRecognizer('ios');
  speakPartials('take', 'take 15', 'take 15 milligrams');
  clock.advanceMs(2_000);
  const { id, arrivalSampleIndex } = getWords()[1];

  platformRecognizer.emitUtterance('Now take 50 milligrams');

  expect(getWords()[2]).toMatchObject({ id, arrivalSampleIndex, text: '50 ' });
});

it('spaces the arrivals of words that appear together', async () => {
  const { platformRecognizer, playSpeech, getWords } = await startRecognizer(
    'android',
  );
  playSpeech(1_000);

  platformRecognizer.emitUtterance('one two three');

  expect(getWords().map(word => word.arrivalSampleIndex / 16)).toEqual([
    1_360, 1_680, 2_000,
  ]);
});

it('splits a monologue into utterances of at most 16 s', async () => {
  const { speakPartials, finals } = await startRecognizer('android');
  const words = [];

  while (words.length < 140) {
    words.push(`word${words.length}`);
    speakPartials(words.join(' '));
  }

  const durationsMs = finals.map(({ startMs, endMs }) => endMs - startMs);
  expect(durationsMs).toHaveLength(2);
  expect(Math.min(...durationsMs)).toBeGreaterThan(13_000);
  expect(Math.max(...durationsMs)).toBeLessThanOrEqual(16_000);
});
