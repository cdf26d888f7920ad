import { HeadFeatureTracker, type WindowObservation } from './head-features';
import { ScoreAdjuster } from './score-adjuster';
import type { SoundScore, SoundType } from './sound-classifier';
import { computeSoundScores, type HeadParameters } from './sound-head';

const TYPES_DETECTED_IN_OWN_NOISE: readonly SoundType[] = [
  'fire_alarm',
  'smoke_detector',
];
/** An alarm outlasts four windows (2.5 s); a notification sound does not. */
const SUSTAINED_WINDOW_COUNT = 4;

/** Scores consecutive windows, and discounts the phone's own noise. */
export class WindowScorer {
  private featureTracker = new HeadFeatureTracker();
  private readonly adjuster = new ScoreAdjuster();
  /** Scores of the newest windows, as long as all of them contain own noise. */
  private ownNoiseScores: SoundScore[][] = [];

  constructor(private readonly head: HeadParameters) {}

  scoreWindow(
    observation: WindowObservation,
    hasOwnNoise: boolean,
  ): SoundScore[] {
    if (!hasOwnNoise && this.ownNoiseScores.length > 0) {
      // The moving average would carry the noise into the following windows.
      this.featureTracker = new HeadFeatureTracker();
      this.ownNoiseScores = [];
    }
    const headScores = computeSoundScores(
      this.head,
      this.featureTracker.computeFeatures(observation),
    );
    const scores = this.adjuster.adjustScores(headScores, observation);
    return hasOwnNoise ? this.selectSustainedAlarms(scores) : scores;
  }

  private selectSustainedAlarms(scores: SoundScore[]): SoundScore[] {
    this.ownNoiseScores = [...this.ownNoiseScores, scores].slice(
      -SUSTAINED_WINDOW_COUNT,
    );
    if (this.ownNoiseScores.length < SUSTAINED_WINDOW_COUNT) {
      return [];
    }
    return scores
      .map(({ type }, index) => ({
        type,
        confidence: Math.min(
          ...this.ownNoiseScores.map(window => window[index].confidence),
        ),
      }))
      .filter(({ type }) => TYPES_DETECTED_IN_OWN_NOISE.includes(type));
  }
}
