import {
  HEAD_FEATURE_COUNT,
  HeadFeatureTracker,
  MODEL_CLASS_COUNT,
} from '../../src/audio/sounds/head-features';
import {
  applyFeatureWeights,
  applySigmoid,
  computeLogits,
  type HeadOutput,
  type HeadParameters,
} from '../../src/audio/sounds/sound-head';
import type { SeededRandom } from '../audio/seeded-random';
import { FIRE_TYPES } from './recordings';
import type { TrainingExample } from './training-examples';
import type { TrainingSource } from './training-sources';

const HIDDEN_UNIT_COUNT = 20;
const STEP_COUNT = 160_000;
const INITIAL_LEARNING_RATE = 0.04;
const NEGATIVE_SHARE = 0.7;
const FEATURE_DROPOUT = 0.1;
/** Some steps see no signal features, so that YAMNet's scores alone suffice where they are clear. */
const SIGNAL_FEATURE_DROPOUT = 0.25;
const INITIAL_CLASS_WEIGHT = 2;
const CANDIDATE_WINDOW_COUNT = 3;

/** YAMNet's own classes for each type. They start with a positive weight, which generalizes beyond the few recordings. */
const MODEL_CLASSES = {
  siren: [390, 316],
  doorbell: [349, 350],
  knock: [353, 348],
  baby_cry: [19, 20],
  dog_bark: [69, 70],
  phone_ring: [383, 384, 385],
  timer: [389, 475],
  water_running: [364, 365, 443],
  car_horn: [302, 303, 312],
  sounder: [393, 394],
} satisfies Partial<Record<HeadOutput, number[]>>;

const HEAD_OUTPUTS = Object.keys(
  MODEL_CLASSES,
) as (keyof typeof MODEL_CLASSES)[];

export interface FeatureExample extends TrainingExample {
  /** The head's input for each window. */
  windowFeatures: Float32Array[];
  /** The same for the windows that contain the sound. */
  soundFeatures: Float32Array[];
}

export function computeExampleFeatures(
  example: TrainingExample,
): FeatureExample {
  const { windows } = example;
  const tracker = new HeadFeatureTracker();
  const windowFeatures = windows.map(window => tracker.computeFeatures(window));
  return {
    ...example,
    windowFeatures,
    soundFeatures: windowFeatures.filter(
      (_, index) => windows[index].containsSound,
    ),
  };
}

/** Until it is confirmed, a fire alarm or smoke detector is reported as a timer. */
function listPositiveOutputs({ type }: TrainingSource): HeadOutput[] {
  if (type === undefined) {
    return [];
  }
  return FIRE_TYPES.includes(type) ? ['sounder', 'timer'] : [type];
}

function createInitialHead(random: SeededRandom): HeadParameters {
  const drawWeights = (limit: number): number[] =>
    Array.from({ length: HIDDEN_UNIT_COUNT }, () =>
      random.drawFloat(-limit, limit),
    );
  return {
    outputs: HEAD_OUTPUTS,
    featureWeights: Array.from({ length: HEAD_FEATURE_COUNT }, (_, feature) => [
      ...drawWeights(0.05),
      ...HEAD_OUTPUTS.map(type =>
        MODEL_CLASSES[type].includes(feature) ? INITIAL_CLASS_WEIGHT : 0,
      ),
    ]),
    biases: [...drawWeights(0.05), ...HEAD_OUTPUTS.map(() => -4)],
    hiddenWeights: HEAD_OUTPUTS.map(() => drawWeights(0.4)),
  };
}

function applyDropout(
  features: Float32Array,
  random: SeededRandom,
): Float32Array {
  const keepsSignalFeatures = random.drawFloat() >= SIGNAL_FEATURE_DROPOUT;
  const result = new Float32Array(features.length);
  for (let index = 0; index < features.length; index++) {
    if (features[index] === 0) {
      continue;
    }
    const isSignalFeature =
      index % (HEAD_FEATURE_COUNT / 2) >= MODEL_CLASS_COUNT;
    if (
      (keepsSignalFeatures || !isSignalFeature) &&
      random.drawFloat() >= FEATURE_DROPOUT
    ) {
      result[index] = features[index] / (1 - FEATURE_DROPOUT);
    }
  }
  return result;
}

/** One step of stochastic gradient descent on the cross-entropy of each type. */
function updateHead(
  head: HeadParameters,
  features: Float32Array,
  source: TrainingSource,
  learningRate: number,
): void {
  const sums = applyFeatureWeights(head, features);
  const positiveOutputs = listPositiveOutputs(source);
  const steps = new Float64Array(sums.length);
  computeLogits(head, sums).forEach((logit, outputIndex) => {
    if (source.ambiguousOutputs.includes(head.outputs[outputIndex])) {
      return;
    }
    const target = positiveOutputs.includes(head.outputs[outputIndex]) ? 1 : 0;
    const step = learningRate * (target - applySigmoid(logit));
    steps[HIDDEN_UNIT_COUNT + outputIndex] = step;
    const weights = head.hiddenWeights[outputIndex];
    for (let unit = 0; unit < HIDDEN_UNIT_COUNT; unit++) {
      if (sums[unit] > 0) {
        steps[unit] += step * weights[unit];
        weights[unit] += step * sums[unit];
      }
    }
  });

  const addSteps = (weights: number[], scale: number): void => {
    for (let index = 0; index < steps.length; index++) {
      weights[index] += scale * steps[index];
    }
  };
  addSteps(head.biases, 1);
  for (let feature = 0; feature < features.length; feature++) {
    if (features[feature] !== 0) {
      addSteps(head.featureWeights[feature], features[feature]);
    }
  }
}

/**
 * One window fires an alert, so the most confident of a few random windows is
 * the one to learn from: the clearest of a positive, the worst of a negative.
 */
function selectWindow(
  head: HeadParameters,
  { source, windowFeatures, soundFeatures }: FeatureExample,
  random: SeededRandom,
): Float32Array {
  const [output] = listPositiveOutputs(source);
  const candidates = Array.from({ length: CANDIDATE_WINDOW_COUNT }, () =>
    random.drawItem(source.type ? soundFeatures : windowFeatures),
  );
  const candidateLogits = candidates.map(features => {
    const logits = computeLogits(head, applyFeatureWeights(head, features));
    return output ? logits[head.outputs.indexOf(output)] : Math.max(...logits);
  });
  return candidates[candidateLogits.indexOf(Math.max(...candidateLogits))];
}

/** Trains an uncalibrated head. Each type is drawn equally often, whatever its count of examples. */
export function trainHead(
  examples: FeatureExample[],
  random: SeededRandom,
): HeadParameters {
  const negatives = examples.filter(({ source }) => !source.type);
  const positivesByOutput = HEAD_OUTPUTS.map(output =>
    examples.filter(({ source }) => listPositiveOutputs(source)[0] === output),
  );
  const head = createInitialHead(random);
  for (let step = 0; step < STEP_COUNT; step++) {
    const example = random.drawItem(
      random.drawFloat() < NEGATIVE_SHARE
        ? negatives
        : random.drawItem(positivesByOutput),
    );
    updateHead(
      head,
      applyDropout(selectWindow(head, example, random), random),
      example.source,
      INITIAL_LEARNING_RATE * (1 - step / STEP_COUNT),
    );
  }
  return head;
}
