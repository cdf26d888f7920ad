import {
  applyFeatureWeights,
  computeLogits,
  type HeadOutput,
  type HeadParameters,
} from '../../src/audio/sounds/sound-head';
import { SeededRandom } from '../audio/seeded-random';
import { trainHead, type FeatureExample } from './head-trainer';
import { FOLD_COUNT } from './recordings';

/**
 * The share of the negative scenes that may fire one type (0.1% is about 0.6
 * alerts an hour), and the logit that is added to the highest other negative.
 */
const ORDINARY_BUDGET = { falseAlertShare: 0.003, marginLogit: 0.05 };
const EMERGENCY_BUDGET = { falseAlertShare: 0.0007, marginLogit: 0.2 };

/** The logit of the default `minConfidence`, 0.7. */
const DEFAULT_LOGIT = Math.log(0.7 / 0.3);
/** Makes the range of `minConfidence` from 0.5 to 0.85 span about 3.5 uncalibrated logits. */
const LOGIT_SCALE = 0.5;

function computeMaxLogits(
  head: HeadParameters,
  { windowFeatures }: FeatureExample,
): number[] {
  const windowLogits = windowFeatures.map(features =>
    computeLogits(head, applyFeatureWeights(head, features)),
  );
  return head.outputs.map((_, index) =>
    Math.max(...windowLogits.map(logits => logits[index])),
  );
}

function selectThreshold(output: HeadOutput, negativeLogits: number[]): number {
  const { falseAlertShare, marginLogit } =
    output === 'siren' ? EMERGENCY_BUDGET : ORDINARY_BUDGET;
  const allowedCount = Math.round(falseAlertShare * negativeLogits.length);
  const sortedLogits = [...negativeLogits].sort(
    (first, second) => second - first,
  );
  return sortedLogits[allowedCount] + marginLogit;
}

/** Rescales the outputs so that each threshold becomes a confidence of 0.7. */
function applyThresholds(
  head: HeadParameters,
  thresholds: number[],
): HeadParameters {
  const hiddenUnitCount = head.hiddenWeights[0].length;
  return {
    outputs: head.outputs,
    featureWeights: head.featureWeights.map(weights =>
      weights.map((weight, index) =>
        index < hiddenUnitCount ? weight : LOGIT_SCALE * weight,
      ),
    ),
    biases: head.biases.map((bias, index) =>
      index < hiddenUnitCount
        ? bias
        : LOGIT_SCALE * (bias - thresholds[index - hiddenUnitCount]) +
          DEFAULT_LOGIT,
    ),
    hiddenWeights: head.hiddenWeights.map(weights =>
      weights.map(weight => LOGIT_SCALE * weight),
    ),
  };
}

/** One calibrated head for each fold, trained on the other folds. The thresholds come from the held-out negatives. */
export function trainFoldHeads(examples: FeatureExample[]): HeadParameters[] {
  const heads = Array.from({ length: FOLD_COUNT }, (_, fold) =>
    trainHead(
      examples.filter(({ source }) => source.fold !== fold),
      new SeededRandom(fold),
    ),
  );
  const negativeLogits = examples
    .filter(({ source }) => source.isRecording && !source.type)
    .map(example => computeMaxLogits(heads[example.source.fold], example));
  const thresholds = heads[0].outputs.map((type, index) =>
    selectThreshold(
      type,
      negativeLogits.map(logits => logits[index]),
    ),
  );
  return heads.map(head => applyThresholds(head, thresholds));
}

/** One head whose logits are the mean of the logits of `heads`. */
export function averageHeads(heads: HeadParameters[]): HeadParameters {
  const { outputs, featureWeights, hiddenWeights } = heads[0];
  const hiddenUnitCount = hiddenWeights[0].length;
  const mergeRows = (rows: number[][]): number[] => [
    ...rows.flatMap(row => row.slice(0, hiddenUnitCount)),
    ...outputs.map(
      (_, index) =>
        rows.reduce((sum, row) => sum + row[hiddenUnitCount + index], 0) /
        rows.length,
    ),
  ];
  return {
    outputs,
    featureWeights: featureWeights.map((_, feature) =>
      mergeRows(heads.map(head => head.featureWeights[feature])),
    ),
    biases: mergeRows(heads.map(head => head.biases)),
    hiddenWeights: outputs.map((_, index) =>
      heads.flatMap(head =>
        head.hiddenWeights[index].map(weight => weight / heads.length),
      ),
    ),
  };
}
