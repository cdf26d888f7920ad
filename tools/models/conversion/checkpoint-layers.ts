import type { WeightReader } from './checkpoint';
import { CHANNEL_AXIS } from './graph-builder';
import type { GraphBuilder } from './graph-builder';
import type { GraphTensor } from './tflite-schema';

const LAYER_NORM_EPSILON = 1e-6;
const RESPONSE_NORM_EPSILON = 1e-6;
const BATCH_NORM_EPSILON = 1e-5;

/** Adds PyTorch layers to a graph. Each `name` is the layer's key prefix in the checkpoint. */
export class CheckpointLayers {
  constructor(
    readonly graph: GraphBuilder,
    readonly readWeights: WeightReader,
  ) {}

  /** A Conv1d layer, or a Linear layer as a convolution with kernel size 1. */
  applyConvolution(name: string, input: GraphTensor): GraphTensor {
    const { shape, values } = this.readWeights(`${name}.weight`);
    const [outputCount, inputCount, kernelSize = 1] = shape;
    // PyTorch stores [output, input, kernel]; TFLite expects [output, kernel, input].
    const filter = new Float32Array(values.length);
    for (let output = 0; output < outputCount; output++) {
      for (let channel = 0; channel < inputCount; channel++) {
        for (let tap = 0; tap < kernelSize; tap++) {
          filter[(output * kernelSize + tap) * inputCount + channel] =
            values[(output * inputCount + channel) * kernelSize + tap];
        }
      }
    }
    return this.graph.applyConvolution(input, {
      filter,
      bias: this.readValues(`${name}.bias`),
    });
  }

  /** Two depthwise convolutions on half of the channels each, fused by centering the shorter kernel. */
  applyMultiScaleConvolution(name: string, input: GraphTensor): GraphTensor {
    const branchNames = [`${name}.0`, `${name}.1`];
    const kernels = branchNames.flatMap(branchName => {
      const { shape, values } = this.readWeights(`${branchName}.weight`);
      const [channelCount, , kernelSize] = shape;
      return Array.from({ length: channelCount }, (_, channel) =>
        values.subarray(channel * kernelSize, (channel + 1) * kernelSize),
      );
    });
    const fusedKernelSize = Math.max(...kernels.map(kernel => kernel.length));
    const filter = new Float32Array(fusedKernelSize * kernels.length);
    kernels.forEach((kernel, channel) => {
      const firstTap = (fusedKernelSize - kernel.length) / 2;
      kernel.forEach((weight, tap) => {
        filter[(firstTap + tap) * kernels.length + channel] = weight;
      });
    });
    const bias = branchNames.flatMap(branchName => [
      ...this.readValues(`${branchName}.bias`),
    ]);
    return this.graph.applyDepthwiseConvolution(
      input,
      filter,
      Float32Array.from(bias),
    );
  }

  applyLayerNorm(name: string, input: GraphTensor): GraphTensor {
    const { graph } = this;
    const centered = graph.subtractMean(input, CHANNEL_AXIS);
    const variance = graph.computeMean(
      graph.computeSquare(centered),
      CHANNEL_AXIS,
    );
    const deviation = graph.applyUnary(
      'SQRT',
      graph.applyBinary(
        'ADD',
        variance,
        graph.addConstant([LAYER_NORM_EPSILON]),
      ),
    );
    return this.applyScaleAndShift(
      graph.applyBinary('DIV', centered, deviation),
      this.readValues(`${name}.weight`),
      this.readValues(`${name}.bias`),
    );
  }

  applyBatchNorm(name: string, input: GraphTensor): GraphTensor {
    const mean = this.readValues(`${name}.running_mean`);
    const variance = this.readValues(`${name}.running_var`);
    const scale = this.readValues(`${name}.weight`).map(
      (weight, channel) =>
        weight / Math.sqrt(variance[channel] + BATCH_NORM_EPSILON),
    );
    const shift = this.readValues(`${name}.bias`).map(
      (bias, channel) => bias - mean[channel] * scale[channel],
    );
    return this.applyScaleAndShift(input, scale, shift);
  }

  /** input * (1 + gamma * norm / mean(norm)) + beta, with each channel's L2 norm over time. */
  applyGlobalResponseNorm(name: string, input: GraphTensor): GraphTensor {
    const { graph } = this;
    const norm = graph.applyUnary(
      'SQRT',
      graph.computeSumOverTime(graph.computeSquare(input)),
    );
    const meanNorm = graph.applyBinary(
      'ADD',
      graph.computeMean(norm, CHANNEL_AXIS),
      graph.addConstant([RESPONSE_NORM_EPSILON]),
    );
    const gain = this.applyScaleAndShift(
      graph.applyBinary('DIV', norm, meanNorm),
      this.readValues(`${name}.gamma`),
      [1],
    );
    return graph.applyBinary(
      'ADD',
      graph.applyBinary('MUL', input, gain),
      graph.addConstant(this.readValues(`${name}.beta`)),
    );
  }

  private applyScaleAndShift(
    input: GraphTensor,
    scale: ArrayLike<number>,
    shift: ArrayLike<number>,
  ): GraphTensor {
    const { graph } = this;
    const scaled = graph.applyBinary('MUL', input, graph.addConstant(scale));
    return graph.applyBinary('ADD', scaled, graph.addConstant(shift));
  }

  private readValues(name: string): Float32Array {
    return this.readWeights(name).values;
  }
}
