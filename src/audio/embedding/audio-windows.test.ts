import fc from 'fast-check';
import { splitIntoWindows, WINDOW_SAMPLE_COUNT } from './audio-windows';

/** Each sample's value is its index. */
function createRamp(sampleCount) {
  return new Float32Array(sampleCount).map((_, index) => index);
}

describe('splitIntoWindows', () => {
  it('repeats short audio to fill one window', () => {
    const [window] = splitIntoWindows(createRamp(7));

    expect(window.every((sample, index) => sample === index % 7)).toBe(true);
  });

  it('spaces windows evenly from the first sample to the last', () => {
    const windows = splitIntoWindows(createRamp(WINDOW_SAMPLE_COUNT + 60_000));

    expect(windows.map(window => window[0])).toEqual([0, 30_000, 60_000]);
  });

  it('limits a 30 s segment to four windows', () => {
    expect(splitIntoWindows(new Float32Array(480_000))).toHaveLength(4);
  });

  it('gives each window a buffer of exactly the model input length', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500_000 }), sampleCount => {
        for (const window of splitIntoWindows(new Float32Array(sampleCount))) {
          expect(window.buffer.byteLength).toBe(WINDOW_SAMPLE_COUNT * 4);
        }
      }),
      { seed: 1 },
    );
  });

  it('throws for empty audio', () => {
    expect(() => splitIntoWindows(new Float32Array(0))).toThrow(
      'at least one sample',
    );
  });
});
