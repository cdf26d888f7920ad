import { DenseLayer } from './dense-layer';
import type { SeededRandom } from '../../audio/seeded-random';

// The C++ compiler checks these sizes against the generated weights.
export const BAND_COUNT = 28;
export const FEATURE_COUNT = 2 * BAND_COUNT;
const ENCODING_SIZE = 32;
export const STATE_SIZE = 48;

/** -12 dB. */
export const MIN_GAIN = 0.2512;

/** The values of one frame's forward pass that its backward pass needs. */
export class Activations {
  readonly features = new Float64Array(FEATURE_COUNT);
  readonly previousState = new Float64Array(STATE_SIZE);
  readonly encoding = new Float64Array(ENCODING_SIZE);
  /** The reset, update and candidate terms of the previous state. */
  readonly stateTerms = new Float64Array(3 * STATE_SIZE);
  /** The reset gates, update gates and candidates. */
  readonly gates = new Float64Array(3 * STATE_SIZE);
  readonly state = new Float64Array(STATE_SIZE);
  readonly gains = new Float64Array(BAND_COUNT);
}

function computeSigmoid(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

function computeTanh(value: number): number {
  return 2 * computeSigmoid(2 * value) - 1;
}

/** The trainable counterpart of `gain_network.cpp`. */
export class GainNetwork {
  readonly layers: Record<
    'encoder' | 'gruInput' | 'gruState' | 'stateOutput' | 'featureOutput',
    DenseLayer
  >;
  private readonly featureLogits = new Float64Array(BAND_COUNT);
  private readonly logitGradient = new Float64Array(BAND_COUNT);
  private readonly inputTermGradient = new Float64Array(3 * STATE_SIZE);
  private readonly stateTermGradient = new Float64Array(3 * STATE_SIZE);
  private readonly encodingGradient = new Float64Array(ENCODING_SIZE);
  private readonly featureGradient = new Float64Array(FEATURE_COUNT);

  constructor(random: SeededRandom) {
    this.layers = {
      encoder: new DenseLayer(FEATURE_COUNT, ENCODING_SIZE, random),
      gruInput: new DenseLayer(ENCODING_SIZE, 3 * STATE_SIZE, random),
      gruState: new DenseLayer(STATE_SIZE, 3 * STATE_SIZE, random),
      stateOutput: new DenseLayer(STATE_SIZE, BAND_COUNT, random),
      featureOutput: new DenseLayer(FEATURE_COUNT, BAND_COUNT, random),
    };
    // Start with time constants from one frame to about 50 frames.
    for (let unit = 0; unit < STATE_SIZE; unit++) {
      this.layers.gruInput.biases.values[STATE_SIZE + unit] =
        (5 * unit) / STATE_SIZE - 1;
    }
  }

  /** Fills `frame` from its `features` and `previousState`. */
  computeGains(frame: Activations): void {
    const { layers, featureLogits } = this;
    const { encoding, stateTerms, gates, state, gains } = frame;
    layers.encoder.computeOutput(frame.features, encoding);
    for (let index = 0; index < ENCODING_SIZE; index++) {
      encoding[index] = computeTanh(encoding[index]);
    }
    layers.gruInput.computeOutput(encoding, gates);
    layers.gruState.computeOutput(frame.previousState, stateTerms);
    for (let unit = 0; unit < STATE_SIZE; unit++) {
      const updateIndex = STATE_SIZE + unit;
      const candidateIndex = 2 * STATE_SIZE + unit;
      const reset = computeSigmoid(gates[unit] + stateTerms[unit]);
      const update = computeSigmoid(
        gates[updateIndex] + stateTerms[updateIndex],
      );
      const candidate = computeTanh(
        gates[candidateIndex] + reset * stateTerms[candidateIndex],
      );
      gates[unit] = reset;
      gates[updateIndex] = update;
      gates[candidateIndex] = candidate;
      state[unit] =
        candidate + update * (frame.previousState[unit] - candidate);
    }
    layers.stateOutput.computeOutput(state, gains);
    layers.featureOutput.computeOutput(frame.features, featureLogits);
    for (let band = 0; band < BAND_COUNT; band++) {
      gains[band] =
        MIN_GAIN +
        (1 - MIN_GAIN) * computeSigmoid(gains[band] + featureLogits[band]);
    }
  }

  /** Replaces `stateGradient`, that of `frame.state`, by that of `frame.previousState`. */
  backpropagate(
    frame: Activations,
    gainGradient: Float64Array,
    stateGradient: Float64Array,
  ): void {
    const { layers, logitGradient, encodingGradient, featureGradient } = this;
    const { inputTermGradient, stateTermGradient } = this;
    const { encoding, gates, gains } = frame;
    for (let band = 0; band < BAND_COUNT; band++) {
      const slope =
        ((gains[band] - MIN_GAIN) * (1 - gains[band])) / (1 - MIN_GAIN);
      logitGradient[band] = gainGradient[band] * slope;
    }
    layers.featureOutput.backpropagate(
      frame.features,
      logitGradient,
      featureGradient,
    );
    layers.stateOutput.backpropagate(frame.state, logitGradient, stateGradient);

    for (let unit = 0; unit < STATE_SIZE; unit++) {
      const updateIndex = STATE_SIZE + unit;
      const candidateIndex = 2 * STATE_SIZE + unit;
      const reset = gates[unit];
      const update = gates[updateIndex];
      const candidate = gates[candidateIndex];
      const mixGradient = stateGradient[unit] * (1 - update);
      const candidateGradient = mixGradient * (1 - candidate * candidate);
      inputTermGradient[unit] =
        candidateGradient *
        frame.stateTerms[candidateIndex] *
        reset *
        (1 - reset);
      inputTermGradient[updateIndex] =
        mixGradient * update * (frame.previousState[unit] - candidate);
      inputTermGradient[candidateIndex] = candidateGradient;
      stateTermGradient[unit] = inputTermGradient[unit];
      stateTermGradient[updateIndex] = inputTermGradient[updateIndex];
      stateTermGradient[candidateIndex] = candidateGradient * reset;
      stateGradient[unit] *= update;
    }
    layers.gruState.backpropagate(
      frame.previousState,
      stateTermGradient,
      stateGradient,
    );

    encodingGradient.fill(0);
    layers.gruInput.backpropagate(
      encoding,
      inputTermGradient,
      encodingGradient,
    );
    for (let index = 0; index < ENCODING_SIZE; index++) {
      encodingGradient[index] *= 1 - encoding[index] * encoding[index];
    }
    layers.encoder.backpropagate(
      frame.features,
      encodingGradient,
      featureGradient,
    );
  }

  applyGradients(learningRate: number): void {
    for (const layer of Object.values(this.layers)) {
      layer.applyGradients(learningRate);
    }
  }
}
