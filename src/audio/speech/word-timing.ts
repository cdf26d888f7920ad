import { convertMsToSamples } from '../audio-format';
import type { WordTime } from './platform-recognizer';
import type { RecognizedWord } from './speech-recognizer';
import type { SampleRange, VoiceActivity } from './voice-activity';
import { alignKeys, splitTokens } from './word-alignment';

// The lags, from the end of a word to its first result, are estimates.
const TYPICAL_LAG_SAMPLE_COUNT = convertMsToSamples(300);
const MAX_LAG_SAMPLE_COUNT = convertMsToSamples(1_500);
export const TYPICAL_WORD_SAMPLE_COUNT = convertMsToSamples(320);
const MAX_WORD_SAMPLE_COUNT = convertMsToSamples(700);

/** Spaces the arrivals of `wordCount` words that appeared together, so that the last is `lastIndex`. */
export function spreadArrivals(
  wordCount: number,
  previousIndex: number,
  lastIndex: number,
): number[] {
  const intervalSampleCount = Math.min(
    TYPICAL_WORD_SAMPLE_COUNT,
    Math.max(0, lastIndex - previousIndex) / wordCount,
  );
  return Array.from({ length: wordCount }, (_value, index) =>
    Math.round(lastIndex - (wordCount - 1 - index) * intervalSampleCount),
  );
}

/** One range for each token of `wordTimes`. A platform word can hold several, as in Chinese. */
function splitWordTimes(wordTimes: WordTime[], originIndex: number) {
  return wordTimes.flatMap(({ text, startOffsetMs, endOffsetMs }, index) => {
    const startSampleCount = convertMsToSamples(startOffsetMs);
    const nextOffsetMs = endOffsetMs ?? wordTimes[index + 1]?.startOffsetMs;
    const wordSampleCount =
      nextOffsetMs === undefined
        ? TYPICAL_WORD_SAMPLE_COUNT
        : convertMsToSamples(nextOffsetMs) - startSampleCount;
    const tokens = splitTokens(text);
    // Without an end time, the distance to the next word includes any pause.
    const tokenSampleCount = Math.min(
      Math.round(wordSampleCount / tokens.length),
      endOffsetMs === undefined ? MAX_WORD_SAMPLE_COUNT : Infinity,
    );
    return tokens.map(({ key }, tokenIndex) => {
      const startSampleIndex =
        originIndex + startSampleCount + tokenIndex * tokenSampleCount;
      const endSampleIndex = startSampleIndex + tokenSampleCount;
      return { key, range: { startSampleIndex, endSampleIndex } };
    });
  });
}

interface TimeBounds {
  /** The task's first sample. */
  originIndex: number;
  /** When the task's newest word arrived. */
  lastArrivalIndex: number;
  captureEndIndex: number;
}

/** The platform's range for each of `keys`. Empty if its times are zeros, unordered or relative to a batch. */
export function readWordRanges(
  keys: string[],
  wordTimes: WordTime[],
  { originIndex, lastArrivalIndex, captureEndIndex }: TimeBounds,
): (SampleRange | undefined)[] {
  const timedTokens = splitWordTimes(wordTimes, originIndex);
  const lastRange = timedTokens.at(-1)?.range;
  const isPlausible =
    lastRange !== undefined &&
    wordTimes.some(time => time.startOffsetMs > 0 || time.endOffsetMs) &&
    timedTokens.every(
      ({ range }, index) =>
        range.startSampleIndex <= range.endSampleIndex &&
        range.startSampleIndex >=
          (timedTokens[index - 1]?.range.startSampleIndex ?? originIndex),
    ) &&
    lastRange.endSampleIndex >= lastArrivalIndex - 2 * MAX_LAG_SAMPLE_COUNT &&
    lastRange.endSampleIndex <= captureEndIndex + MAX_WORD_SAMPLE_COUNT;
  if (!isPlausible) {
    return [];
  }
  const timedKeys = timedTokens.map(({ key }) => key);
  return alignKeys(timedKeys, keys).sourceIndexes.map(index =>
    index === undefined ? undefined : timedTokens[index].range,
  );
}

export function estimateWordStart(word: RecognizedWord): number {
  return (
    word.range?.startSampleIndex ??
    word.arrivalSampleIndex -
      TYPICAL_LAG_SAMPLE_COUNT -
      TYPICAL_WORD_SAMPLE_COUNT
  );
}

/** The start of an utterance's first word: its own time, or the voice's onset before its arrival. */
export function findSpeechStart(
  word: RecognizedWord,
  voiceActivity: VoiceActivity,
): number {
  const earliestIndex = word.arrivalSampleIndex - MAX_LAG_SAMPLE_COUNT;
  const onsetIndex = voiceActivity
    .findVoicedRuns(earliestIndex)
    .map(run => run.startSampleIndex)
    .filter(index => index > earliestIndex && index < word.arrivalSampleIndex)
    .at(-1);
  return word.range?.startSampleIndex ?? onsetIndex ?? estimateWordStart(word);
}

/** The end of an utterance's last word: its own time, or the voice's end near its arrival. */
export function findSpeechEnd(
  word: RecognizedWord,
  voiceActivity: VoiceActivity,
): number {
  const { arrivalSampleIndex } = word;
  const offsetIndex = voiceActivity
    .findVoicedRuns(arrivalSampleIndex - MAX_WORD_SAMPLE_COUNT)
    .map(run => run.endSampleIndex)
    .filter(index => index < arrivalSampleIndex + TYPICAL_LAG_SAMPLE_COUNT)
    .at(-1);
  return (
    word.range?.endSampleIndex ??
    offsetIndex ??
    arrivalSampleIndex - TYPICAL_LAG_SAMPLE_COUNT
  );
}

/**
 * Samples from the end of an utterance's last word to its first partial. Without
 * a word time it uses the voice's end, and is undefined if the voice continues.
 */
export function measureArrivalLag(
  { arrivalSampleIndex, range }: RecognizedWord,
  voiceActivity: VoiceActivity,
): number | undefined {
  if (range !== undefined) {
    return arrivalSampleIndex - range.endSampleIndex;
  }
  const run = voiceActivity
    .findVoicedRuns(arrivalSampleIndex - 2 * MAX_LAG_SAMPLE_COUNT)
    .filter(({ startSampleIndex }) => startSampleIndex < arrivalSampleIndex)
    .at(-1);
  const latestEndIndex = arrivalSampleIndex + TYPICAL_LAG_SAMPLE_COUNT;
  return run !== undefined && run.endSampleIndex < latestEndIndex
    ? arrivalSampleIndex - run.endSampleIndex
    : undefined;
}
