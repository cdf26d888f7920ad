import { CHUNK_SAMPLE_COUNT } from '../../../audio/audio-format';
import { WordLocator } from './word-locator';

const SAMPLES = new Int16Array(CHUNK_SAMPLE_COUNT);

/** One word of five blocks every 3 s, which arrives `lag` blocks after its middle one. */
function streamWords(lag: number): WordLocator {
  const locator = new WordLocator();
  for (let index = 0; index < 900; index++) {
    locator.addChunk({
      samples: SAMPLES,
      startSampleIndex: index * CHUNK_SAMPLE_COUNT,
      levelDbfs: index % 30 < 5 ? -40 : -70,
    });
    if (index % 30 === 2 + lag) {
      locator.addWords([
        { arrivalSampleIndex: (index + 1) * CHUNK_SAMPLE_COUNT },
      ]);
    }
  }
  return locator;
}

it.each([3, 8, 13])('learns a recognizer lag of %d blocks', lag => {
  const [{ center }] = streamWords(lag).locateWords([
    { arrivalSampleIndex: (100 + 1 + lag) * CHUNK_SAMPLE_COUNT },
  ]);

  expect(center).toBeCloseTo(100.5, 0);
});

it("prefers the recognizer's own times to the arrival", () => {
  const range = { startSampleIndex: 16_000, endSampleIndex: 22_400 };

  const [{ center }] = new WordLocator().locateWords([
    { arrivalSampleIndex: 160_000, range },
  ]);

  expect(center).toBe(12);
});

it('spreads the words of one result back in time', () => {
  const word = { arrivalSampleIndex: 160_000 };

  const [first, second] = new WordLocator().locateWords([word, word]);

  expect(second.center - first.center).toBeGreaterThan(1);
});
