import { SAMPLE_RATE_HZ } from '../audio-format';

/** Input length of the speaker model. */
export const WINDOW_SAMPLE_COUNT = 3 * SAMPLE_RATE_HZ;

/** Bounds the inference time of a long segment. */
const MAX_WINDOW_COUNT = 4;

/** Repetition preserves the embedding of short audio; zero padding does not. */
function repeatToWindowLength(audio: Float32Array): Float32Array {
  const window = new Float32Array(WINDOW_SAMPLE_COUNT);
  for (let offset = 0; offset < WINDOW_SAMPLE_COUNT; offset += audio.length) {
    window.set(audio.subarray(0, WINDOW_SAMPLE_COUNT - offset), offset);
  }
  return window;
}

/** Copies `audio` into evenly spaced model inputs, with no per-sample JavaScript. */
export function splitIntoWindows(audio: Float32Array): Float32Array[] {
  if (audio.length === 0) {
    throw new RangeError('audio must contain at least one sample.');
  }
  if (audio.length <= WINDOW_SAMPLE_COUNT) {
    return [repeatToWindowLength(audio)];
  }
  const windowCount = Math.min(
    MAX_WINDOW_COUNT,
    Math.ceil(audio.length / WINDOW_SAMPLE_COUNT),
  );
  const hopSampleCount =
    (audio.length - WINDOW_SAMPLE_COUNT) / (windowCount - 1);
  return Array.from({ length: windowCount }, (_, windowIndex) => {
    const startIndex = Math.round(windowIndex * hopSampleCount);
    return audio.slice(startIndex, startIndex + WINDOW_SAMPLE_COUNT);
  });
}
