import type { SeededRandom } from '../../audio/seeded-random';
import { DenseLayer } from './dense-layer';
import { Matrix } from './matrix';

export function computeSigmoid(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

/**
 * A gated recurrent unit layer, unrolled over one segment of several sequences.
 * Row `step * sequenceCount + sequence` of each matrix holds one frame.
 */
export class GruLayer {
  readonly inputLayer: DenseLayer;
  readonly stateLayer: DenseLayer;
  /** The state after each frame. */
  readonly outputs: Matrix;
  /** The state before the segment, followed by `outputs`. */
  private readonly states: Matrix;
  // Each row holds the reset, update and candidate values, in that order.
  private readonly gates: Matrix;
  private readonly stateTerms: Matrix;

  constructor(
    private readonly size: number,
    private readonly sequenceCount: number,
    private readonly stepCount: number,
    random: SeededRandom,
  ) {
    const rowCount = sequenceCount * stepCount;
    this.inputLayer = new DenseLayer(size, 3 * size, random);
    this.stateLayer = new DenseLayer(size, 3 * size, random);
    // The update gates start with time constants from 2 to 50 frames.
    for (let unit = 0; unit < size; unit++) {
      this.inputLayer.biases.values[size + unit] = (4 * unit) / size;
    }
    this.states = new Matrix(rowCount + sequenceCount, size);
    this.outputs = this.states.sliceRows(sequenceCount, rowCount);
    this.gates = new Matrix(rowCount, 3 * size);
    this.stateTerms = new Matrix(rowCount, 3 * size);
  }

  /** Makes the next segment of `sequence` start from a zero state. */
  resetState(sequence: number): void {
    const lastRow = this.stepCount * this.sequenceCount + sequence;
    this.states.sliceRows(lastRow, 1).values.fill(0);
  }

  computeOutputs(inputs: Matrix): void {
    const { states, stepCount } = this;
    states.values.set(this.sliceStep(states, stepCount).values);
    this.inputLayer.computeOutput(inputs, this.gates);
    for (let step = 0; step < stepCount; step++) {
      this.stateLayer.computeOutput(
        this.sliceStep(states, step),
        this.sliceStep(this.stateTerms, step),
      );
      this.computeStep(step);
    }
  }

  /** Adds to `inputGradients`, updates the parameters and overwrites `outputGradients`. */
  backpropagate(
    inputs: Matrix,
    outputGradients: Matrix,
    inputGradients: Matrix,
    learningRate: number,
  ): void {
    const { gates, stateTerms } = this;
    for (let step = this.stepCount - 1; step >= 0; step--) {
      this.backpropagateStep(step, outputGradients.values);
      if (step > 0) {
        this.stateLayer.addInputGradient(
          this.sliceStep(stateTerms, step),
          this.sliceStep(outputGradients, step - 1),
        );
      }
    }
    this.inputLayer.addInputGradient(gates, inputGradients);
    this.inputLayer.updateParameters(inputs, gates, learningRate);
    const previousStates = this.states.sliceRows(0, inputs.rowCount);
    this.stateLayer.updateParameters(previousStates, stateTerms, learningRate);
  }

  private sliceStep(matrix: Matrix, step: number): Matrix {
    return matrix.sliceRows(step * this.sequenceCount, this.sequenceCount);
  }

  private computeStep(step: number): void {
    const { size, sequenceCount } = this;
    const gates = this.gates.values;
    const terms = this.stateTerms.values;
    const states = this.states.values;
    const outputs = this.outputs.values;
    const endRow = (step + 1) * sequenceCount;
    for (let row = step * sequenceCount; row < endRow; row++) {
      for (let unit = 0; unit < size; unit++) {
        const index = row * size + unit;
        const resetIndex = 3 * row * size + unit;
        const updateIndex = resetIndex + size;
        const candidateIndex = updateIndex + size;
        const reset = computeSigmoid(gates[resetIndex] + terms[resetIndex]);
        const update = computeSigmoid(gates[updateIndex] + terms[updateIndex]);
        const term = gates[candidateIndex] + reset * terms[candidateIndex];
        const candidate = 2 * computeSigmoid(2 * term) - 1;
        gates[resetIndex] = reset;
        gates[updateIndex] = update;
        gates[candidateIndex] = candidate;
        outputs[index] = candidate + update * (states[index] - candidate);
      }
    }
  }

  /** Replaces the step's `gates` and `stateTerms` by the gradients of its input and state terms. */
  private backpropagateStep(step: number, gradients: Float32Array): void {
    const { size, sequenceCount } = this;
    const gates = this.gates.values;
    const terms = this.stateTerms.values;
    const states = this.states.values;
    const endRow = (step + 1) * sequenceCount;
    for (let row = step * sequenceCount; row < endRow; row++) {
      for (let unit = 0; unit < size; unit++) {
        const index = row * size + unit;
        const resetIndex = 3 * row * size + unit;
        const updateIndex = resetIndex + size;
        const candidateIndex = updateIndex + size;
        const reset = gates[resetIndex];
        const update = gates[updateIndex];
        const candidate = gates[candidateIndex];
        const mixGradient = gradients[index] * (1 - update);
        const termGradient = mixGradient * (1 - candidate * candidate);
        gates[resetIndex] =
          termGradient * terms[candidateIndex] * reset * (1 - reset);
        gates[updateIndex] = mixGradient * update * (states[index] - candidate);
        gates[candidateIndex] = termGradient;
        terms[resetIndex] = gates[resetIndex];
        terms[updateIndex] = gates[updateIndex];
        terms[candidateIndex] = termGradient * reset;
        if (step > 0) {
          gradients[index - sequenceCount * size] += gradients[index] * update;
        }
      }
    }
  }
}
