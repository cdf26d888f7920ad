import { CHUNK_SAMPLE_COUNT } from '../audio-format';
import { ACTIVE_HOP_CHUNK_COUNT } from './inference-scheduler';
import { RHYTHM_FEATURE_COUNT } from './rhythm-features';
import { TONE_FEATURE_COUNT } from './tone-features';

export const MODEL_CLASS_COUNT = 521;

const WINDOW_FEATURE_COUNT =
  MODEL_CLASS_COUNT + TONE_FEATURE_COUNT + RHYTHM_FEATURE_COUNT;
/** The features of the newest window, then their moving average. */
export const HEAD_FEATURE_COUNT = 2 * WINDOW_FEATURE_COUNT;

/** Share of the moving average that remains after one 0.5 s hop. */
const CONTEXT_RETENTION = 0.7;
export const HOP_SAMPLE_COUNT = ACTIVE_HOP_CHUNK_COUNT * CHUNK_SAMPLE_COUNT;
/** Smaller averages become zero, which the head skips. */
const MIN_CONTEXT_VALUE = 0.03;

export interface WindowObservation {
  classScores: Float32Array;
  signalFeatures: number[];
  endSampleIndex: number;
}

/** Expands small scores: a doorbell across a room may score only 0.05. */
function compressScore(score: number): number {
  return Math.log1p(100 * score) / Math.log1p(100);
}

/** Builds the head's input from each window and the windows before it. */
export class HeadFeatureTracker {
  private readonly context = new Float32Array(WINDOW_FEATURE_COUNT);
  private previousEndSampleIndex = -Infinity;

  computeFeatures({
    classScores,
    signalFeatures,
    endSampleIndex,
  }: WindowObservation): Float32Array {
    const features = new Float32Array(HEAD_FEATURE_COUNT);
    for (let index = 0; index < MODEL_CLASS_COUNT; index++) {
      if (classScores[index] > 0) {
        features[index] = compressScore(classScores[index]);
      }
    }
    features.set(signalFeatures, MODEL_CLASS_COUNT);

    const hopCount =
      (endSampleIndex - this.previousEndSampleIndex) / HOP_SAMPLE_COUNT;
    const retention = CONTEXT_RETENTION ** hopCount;
    const { context } = this;
    for (let index = 0; index < WINDOW_FEATURE_COUNT; index++) {
      const average =
        retention * context[index] + (1 - CONTEXT_RETENTION) * features[index];
      context[index] = average < MIN_CONTEXT_VALUE ? 0 : average;
    }
    features.set(context, WINDOW_FEATURE_COUNT);
    this.previousEndSampleIndex = endSampleIndex;
    return features;
  }
}
