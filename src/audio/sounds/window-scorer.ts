import { EvidenceTracker } from './evidence-tracker';
import { HeadFeatureTracker, type WindowObservation } from './head-features';
import { computeClassConfidence } from './model-classes';
import type { SoundScore } from './sound-classifier';
import {
  applyFeatureWeights,
  applySigmoid,
  computeLogits,
  type CalibratedHead,
} from './sound-head';

/** The logit of the default `minConfidence`, 0.7. */
const THRESHOLD_LOGIT = Math.log(0.7 / 0.3);
/** Makes the range of `minConfidence` from 0.5 to 0.85 span about 3.5 logits of evidence. */
const EVIDENCE_SCALE = 0.5;

export interface WindowScores {
  /** Of the everyday types. */
  scores: SoundScore[];
  sounderConfidence: number;
}

/** A chime decays, so it hardly ever scores this much as a siren or a timer. */
const MAX_SOUNDER_CONFIDENCE_OF_CHIME = 0.3;

/** The first second of a two-tone sounder has the pitches of a ding-dong. */
function removeFalseDoorbell(scores: SoundScore[]): SoundScore[] {
  const isSounder = scores.some(
    ({ type, confidence }) =>
      (type === 'siren' || type === 'timer') &&
      confidence >= MAX_SOUNDER_CONFIDENCE_OF_CHIME,
  );
  return isSounder ? scores.filter(({ type }) => type !== 'doorbell') : scores;
}

/** Scores consecutive windows. */
export class WindowScorer {
  private readonly featureTracker = new HeadFeatureTracker();
  private readonly evidenceTracker: EvidenceTracker;

  constructor(private readonly head: CalibratedHead) {
    this.evidenceTracker = new EvidenceTracker(head.outputs);
  }

  scoreWindow(observation: WindowObservation): WindowScores {
    const { head } = this;
    const features = this.featureTracker.computeFeatures(observation);
    const logits = computeLogits(head, applyFeatureWeights(head, features));
    const confidences = this.evidenceTracker
      .addWindow(logits, observation)
      .map((evidence, index) =>
        applySigmoid(
          THRESHOLD_LOGIT +
            EVIDENCE_SCALE * (evidence - head.thresholds[index]),
        ),
      );
    // The head has seen few real recordings of each type, so YAMNet's own class counts too.
    const scores = head.outputs.flatMap((type, index) =>
      type === 'sounder'
        ? []
        : {
            type,
            confidence: Math.max(
              confidences[index],
              computeClassConfidence(type, observation.classScores),
            ),
          },
    );
    return {
      scores: removeFalseDoorbell(scores),
      sounderConfidence: confidences[head.outputs.indexOf('sounder')],
    };
  }
}
