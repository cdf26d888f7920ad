import { EvidenceTracker } from '../../src/audio/sounds/evidence-tracker';
import {
  applyFeatureWeights,
  computeLogits,
  type CalibratedHead,
  type HeadOutput,
  type HeadParameters,
} from '../../src/audio/sounds/sound-head';
import { SeededRandom } from '../audio/seeded-random';
import { trainHead, type FeatureExample } from './head-trainer';
import { FOLD_COUNT } from './recordings';

/** How many held-out negative recordings may fire one output. */
interface FalseAlertBudget {
  /** Of about 1,250 recordings as they are. One is about 0.4 alerts an hour. */
  cleanCount: number;
  /** Of their scenes at another pitch, in a room and in noise. */
  augmentedShare: number;
}

const DEFAULT_BUDGET: FalseAlertBudget = {
  cleanCount: 0,
  augmentedShare: 0.002,
};

/** The sounds that others resemble the most get a larger budget, and the emergency ones a smaller. */
const BUDGETS: Partial<Record<HeadOutput, FalseAlertBudget>> = {
  baby_cry: { cleanCount: 3, augmentedShare: 0.009 },
  knock: { cleanCount: 2, augmentedShare: 0.008 },
  water_running: { cleanCount: 1, augmentedShare: 0.005 },
  timer: { cleanCount: 1, augmentedShare: 0.002 },
  dog_bark: { cleanCount: 0, augmentedShare: 0.004 },
  sounder: { cleanCount: 0, augmentedShare: 0.001 },
};

/** Added to the evidence of the highest negative that must not fire. */
const MARGIN_LOGIT = 0.05;

/** For each output, its highest evidence in the example. */
function computeMaxEvidences(
  head: HeadParameters,
  { windows, windowFeatures }: FeatureExample,
): number[] {
  const tracker = new EvidenceTracker(head.outputs);
  const windowEvidences = windowFeatures.map((features, index) =>
    tracker.addWindow(
      computeLogits(head, applyFeatureWeights(head, features)),
      windows[index],
    ),
  );
  return head.outputs.map((_, index) =>
    Math.max(...windowEvidences.map(evidences => evidences[index])),
  );
}

/** Gives the heads of the folds common thresholds, from the negative recordings that each was not trained on. */
export function calibrateHeads(
  heads: HeadParameters[],
  examples: FeatureExample[],
): CalibratedHead[] {
  const [cleanEvidences, augmentedEvidences] = [false, true].map(isAugmented =>
    examples
      .filter(({ source }) => source.isRecording && !source.type)
      .filter(example => example.isAugmented === isAugmented)
      .map(example => computeMaxEvidences(heads[example.source.fold], example)),
  );
  const thresholds = heads[0].outputs.map((output, index) => {
    const { cleanCount, augmentedShare } = BUDGETS[output] ?? DEFAULT_BUDGET;
    const selectEvidence = (rows: number[][], rank: number): number =>
      rows.map(row => row[index]).sort((first, second) => second - first)[rank];
    return (
      MARGIN_LOGIT +
      Math.max(
        selectEvidence(cleanEvidences, cleanCount),
        selectEvidence(
          augmentedEvidences,
          Math.round(augmentedShare * augmentedEvidences.length),
        ),
      )
    );
  });
  return heads.map(head => ({ ...head, thresholds }));
}

/** One head for each fold, trained on the other folds. */
export function trainFoldHeads(examples: FeatureExample[]): HeadParameters[] {
  return Array.from({ length: FOLD_COUNT }, (_, fold) =>
    trainHead(
      examples.filter(({ source }) => source.fold !== fold),
      new SeededRandom(fold),
    ),
  );
}

/** One head whose logits are the mean of the logits of `heads`. */
export function averageHeads(heads: CalibratedHead[]): CalibratedHead {
  const { outputs, thresholds, featureWeights, hiddenWeights } = heads[0];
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
    thresholds,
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
