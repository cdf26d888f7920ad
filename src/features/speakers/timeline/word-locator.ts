import { CHUNK_SAMPLE_COUNT } from '../../../audio/audio-format';
import { computeVoiceThreshold } from '../../../audio/embedding/voice-threshold';
import type { AudioChunk } from '../../../audio/microphone/microphone';
import type { WordTiming } from './speaker-timeline';

/** Whole blocks between a word's middle block and its first result. The default is an assumption. */
const DEFAULT_LAG_BLOCK_COUNT = 5;
const MIN_LAG_BLOCK_COUNT = 2;
const MAX_LAG_BLOCK_COUNT = 18;
/** The evidence, in words, that moving the lag by one block needs. */
const LAG_PRIOR_WEIGHT = 0.3;
const LAG_SMOOTHING_BLOCK_COUNT = 2;
/** Per word, so that the estimate follows the last few minutes. */
const LAG_SCORE_DECAY = 0.999;
const LEVEL_HISTORY_BLOCK_COUNT = 100;

/** Spreads the words of one result back in time. */
const MIN_WORD_SPACING_BLOCK_COUNT = 2.4;
const ESTIMATE_DEVIATION_BLOCK_COUNT = 1.75;
const MIN_DEVIATION_BLOCK_COUNT = 0.8;

/** A normal distribution of a word's audio, in fractional block indexes. */
export interface WordPosition {
  center: number;
  deviation: number;
}

/**
 * Locates words in the audio. Android, and iOS in partial results, give no word
 * times, so it estimates the recognizer's lag: the shift at which the most
 * arrivals coincide with voiced audio.
 */
export class WordLocator {
  private lagBlockCount = DEFAULT_LAG_BLOCK_COUNT;

  private readonly levelsDbfs: number[] = [];
  private readonly lagScores = new Float32Array(MAX_LAG_BLOCK_COUNT + 1);
  private endSampleIndex = 0;
  private lastArrivalSampleIndex = 0;

  addChunk({ startSampleIndex, samples, levelDbfs }: AudioChunk): void {
    if (startSampleIndex !== this.endSampleIndex) {
      this.levelsDbfs.length = 0;
    }
    this.levelsDbfs.push(levelDbfs);
    if (this.levelsDbfs.length > LEVEL_HISTORY_BLOCK_COUNT) {
      this.levelsDbfs.shift();
    }
    this.endSampleIndex = startSampleIndex + samples.length;
  }

  /** Updates the lag from the words that have just arrived. */
  addWords(words: readonly WordTiming[]): void {
    const { levelsDbfs, lagScores, endSampleIndex } = this;
    const hasNewWord = words.some(
      ({ arrivalSampleIndex, range }) =>
        range === undefined &&
        arrivalSampleIndex === endSampleIndex &&
        arrivalSampleIndex > this.lastArrivalSampleIndex,
    );
    if (!hasNewWord || levelsDbfs.length <= MAX_LAG_BLOCK_COUNT) {
      return;
    }
    this.lastArrivalSampleIndex = endSampleIndex;
    const { thresholdDbfs } = computeVoiceThreshold(levelsDbfs);
    lagScores.forEach((score, lag) => {
      const isVoiced = levelsDbfs[levelsDbfs.length - 1 - lag] > thresholdDbfs;
      lagScores[lag] = LAG_SCORE_DECAY * score + Number(isVoiced);
    });
    this.lagBlockCount = this.findBestLag();
  }

  /** `words` are consecutive. */
  locateWords(words: readonly WordTiming[]): WordPosition[] {
    const positions = new Array<WordPosition>(words.length);
    let nextCenter = Infinity;
    for (let index = words.length - 1; index >= 0; index--) {
      positions[index] = this.locateWord(words[index], nextCenter);
      nextCenter = positions[index].center;
    }
    return positions;
  }

  private locateWord(
    { arrivalSampleIndex, range }: WordTiming,
    nextCenter: number,
  ): WordPosition {
    if (range === undefined) {
      return {
        center: Math.min(
          arrivalSampleIndex / CHUNK_SAMPLE_COUNT - this.lagBlockCount - 0.5,
          nextCenter - MIN_WORD_SPACING_BLOCK_COUNT,
        ),
        deviation: ESTIMATE_DEVIATION_BLOCK_COUNT,
      };
    }
    const start = range.startSampleIndex / CHUNK_SAMPLE_COUNT;
    const end = range.endSampleIndex / CHUNK_SAMPLE_COUNT;
    return {
      center: (start + end) / 2,
      deviation: Math.max(MIN_DEVIATION_BLOCK_COUNT, (end - start) / 4),
    };
  }

  private findBestLag(): number {
    let bestLag = DEFAULT_LAG_BLOCK_COUNT;
    let bestScore = -Infinity;
    for (
      let lag = MIN_LAG_BLOCK_COUNT;
      lag <= MAX_LAG_BLOCK_COUNT - LAG_SMOOTHING_BLOCK_COUNT;
      lag++
    ) {
      const neighborScores = this.lagScores.subarray(
        lag - LAG_SMOOTHING_BLOCK_COUNT,
        lag + LAG_SMOOTHING_BLOCK_COUNT + 1,
      );
      const score =
        neighborScores.reduce((sum, value) => sum + value) /
          neighborScores.length -
        LAG_PRIOR_WEIGHT * Math.abs(lag - DEFAULT_LAG_BLOCK_COUNT);
      if (score > bestScore) {
        bestScore = score;
        bestLag = lag;
      }
    }
    return bestLag;
  }
}
