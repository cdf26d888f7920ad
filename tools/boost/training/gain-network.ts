import type { SeededRandom } from '../../audio/seeded-random';
import { DenseLayer } from './dense-layer';
import {
  FEATURE_COUNT,
  OUTPUT_COUNT,
  SEGMENT_FRAME_COUNT,
} from './frame-layout';
import { GruLayer } from './gru-layer';
import { Matrix } from './matrix';

const HIDDEN_SIZE = 96;

function rectifyValues({ values }: Matrix): void {
  for (let index = 0; index < values.length; index++) {
    values[index] = (values[index] + Math.abs(values[index])) / 2;
  }
}

function backpropagateRectifier(outputs: Matrix, { values }: Matrix): void {
  const outputValues = outputs.values;
  for (let index = 0; index < values.length; index++) {
    values[index] *= Number(outputValues[index] > 0);
  }
}

/**
 * The trainable counterpart of `gain_network.cpp`, for one segment of several
 * clips. Row `step * clipCount + clip` of each matrix holds one frame.
 */
export class GainNetwork {
  readonly layers;
  readonly features: Matrix;
  readonly logits: Matrix;
  readonly logitGradients: Matrix;
  private readonly gru: GruLayer;
  private readonly encoding: Matrix;
  private readonly decoding: Matrix;
  private readonly hiddenGradients: Matrix[];

  constructor(clipCount: number, random: SeededRandom) {
    const rowCount = clipCount * SEGMENT_FRAME_COUNT;
    const createHiddenMatrix = () => new Matrix(rowCount, HIDDEN_SIZE);
    this.gru = new GruLayer(
      HIDDEN_SIZE,
      clipCount,
      SEGMENT_FRAME_COUNT,
      random,
    );
    this.layers = {
      encoder: new DenseLayer(FEATURE_COUNT, HIDDEN_SIZE, random),
      gruInput: this.gru.inputLayer,
      gruState: this.gru.stateLayer,
      encodingDecoder: new DenseLayer(HIDDEN_SIZE, HIDDEN_SIZE, random),
      stateDecoder: new DenseLayer(HIDDEN_SIZE, HIDDEN_SIZE, random),
      featureOutput: new DenseLayer(FEATURE_COUNT, OUTPUT_COUNT, random),
      decodingOutput: new DenseLayer(HIDDEN_SIZE, OUTPUT_COUNT, random),
    };
    this.features = new Matrix(rowCount, FEATURE_COUNT);
    this.encoding = createHiddenMatrix();
    this.decoding = createHiddenMatrix();
    this.logits = new Matrix(rowCount, OUTPUT_COUNT);
    this.logitGradients = new Matrix(rowCount, OUTPUT_COUNT);
    this.hiddenGradients = Array.from({ length: 3 }, createHiddenMatrix);
  }

  resetState(clipIndex: number): void {
    this.gru.resetState(clipIndex);
  }

  /** Computes `logits` from `features`. */
  computeLogits(): void {
    const { layers, features, encoding, decoding, logits, gru } = this;
    layers.encoder.computeOutput(features, encoding);
    rectifyValues(encoding);
    gru.computeOutputs(encoding);
    layers.encodingDecoder.computeOutput(encoding, decoding);
    layers.stateDecoder.addOutput(gru.outputs, decoding);
    rectifyValues(decoding);
    layers.featureOutput.computeOutput(features, logits);
    layers.decodingOutput.addOutput(decoding, logits);
  }

  /** Takes one optimizer step along `logitGradients`. */
  backpropagate(rate: number): void {
    const { layers, features, encoding, decoding, logitGradients, gru } = this;
    this.hiddenGradients.forEach(({ values }) => values.fill(0));
    const [decodingGradients, stateGradients, encodingGradients] =
      this.hiddenGradients;

    layers.decodingOutput.addInputGradient(logitGradients, decodingGradients);
    layers.decodingOutput.updateParameters(decoding, logitGradients, rate);
    layers.featureOutput.updateParameters(features, logitGradients, rate);

    backpropagateRectifier(decoding, decodingGradients);
    layers.stateDecoder.addInputGradient(decodingGradients, stateGradients);
    layers.stateDecoder.updateParameters(gru.outputs, decodingGradients, rate);
    layers.encodingDecoder.addInputGradient(
      decodingGradients,
      encodingGradients,
    );
    layers.encodingDecoder.updateParameters(encoding, decodingGradients, rate);

    gru.backpropagate(encoding, stateGradients, encodingGradients, rate);

    backpropagateRectifier(encoding, encodingGradients);
    layers.encoder.updateParameters(features, encodingGradients, rate);
  }
}
