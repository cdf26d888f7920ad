import { HeadFeatureTracker, type WindowObservation } from './head-features';
import { computeClassConfidence } from './model-classes';
import type { SoundScore } from './sound-classifier';
import {
  applyFeatureWeights,
  applySigmoid,
  computeLogits,
  type HeadParameters,
} from './sound-head';

export interface WindowScores {
  /** Of the everyday types. */
  scores: SoundScore[];
  sounderConfidence: number;
}

/** Scores consecutive windows. The head has seen few real recordings of each type, so YAMNet's own class for a type counts too. */
export class WindowScorer {
  private readonly featureTracker = new HeadFeatureTracker();

  constructor(private readonly head: HeadParameters) {}

  scoreWindow(observation: WindowObservation): WindowScores {
    const { head } = this;
    const features = this.featureTracker.computeFeatures(observation);
    const confidences = computeLogits(
      head,
      applyFeatureWeights(head, features),
    ).map(applySigmoid);
    return {
      scores: head.outputs.flatMap((type, index) =>
        type === 'sounder'
          ? []
          : {
              type,
              confidence: Math.max(
                confidences[index],
                computeClassConfidence(type, observation.classScores),
              ),
            },
      ),
      sounderConfidence: confidences[head.outputs.indexOf('sounder')],
    };
  }
}
