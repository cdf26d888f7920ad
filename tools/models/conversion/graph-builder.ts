import { PADDING } from './tflite-schema';
import type {
  GraphOperator,
  GraphTensor,
  OperatorName,
  TableFields,
} from './tflite-schema';

/** Activations have the shape [1, 1, time, channels]. */
export const TIME_AXIS = 2;
export const CHANNEL_AXIS = 3;

export interface Convolution {
  /** Row-major [output channel, kernel, input channel]. */
  filter: Float32Array;
  bias: Float32Array;
  stride?: number;
}

/** Collects TFLite tensors and operators in execution order, and infers their shapes. */
export class GraphBuilder {
  readonly tensors: GraphTensor[] = [];
  readonly operators: GraphOperator[] = [];

  addTensor(shape: number[], values?: GraphTensor['values']): GraphTensor {
    const tensor = { index: this.tensors.length, shape, values };
    this.tensors.push(tensor);
    return tensor;
  }

  /** A constant with one value per channel, or one value for all channels. */
  addConstant(values: ArrayLike<number>): GraphTensor {
    return this.addTensor([1, 1, 1, values.length], Float32Array.from(values));
  }

  applyUnary(
    name: 'EXP' | 'GELU' | 'LOG' | 'SQRT' | 'TANH',
    input: GraphTensor,
  ): GraphTensor {
    return this.addOperator(name, [input], input.shape);
  }

  applyBinary(
    name: 'ADD' | 'DIV' | 'MAXIMUM' | 'MUL' | 'SUB',
    first: GraphTensor,
    second: GraphTensor,
  ): GraphTensor {
    const shape = first.shape.map((size, axis) =>
      Math.max(size, second.shape[axis]),
    );
    return this.addOperator(name, [first, second], shape);
  }

  computeSquare(input: GraphTensor): GraphTensor {
    return this.applyBinary('MUL', input, input);
  }

  computeMean(input: GraphTensor, axis: number): GraphTensor {
    const keepDimensions = { type: 'int8', value: 1 } as const;
    return this.addOperator(
      'MEAN',
      [input, this.addIntegers([axis])],
      input.shape.with(axis, 1),
      [keepDimensions],
    );
  }

  computeSumOverTime(input: GraphTensor): GraphTensor {
    return this.applyBinary(
      'MUL',
      this.computeMean(input, TIME_AXIS),
      this.addConstant([input.shape[TIME_AXIS]]),
    );
  }

  /** Divides the time axis into `blockCount` equal parts, and averages each. */
  computeBlockMeans(input: GraphTensor, blockCount: number): GraphTensor {
    const [, , frameCount, channelCount] = input.shape;
    const blocks = this.reshapeTensor(input, [
      1,
      blockCount,
      frameCount / blockCount,
      channelCount,
    ]);
    return this.reshapeTensor(this.computeMean(blocks, TIME_AXIS), [
      1,
      1,
      blockCount,
      channelCount,
    ]);
  }

  subtractMean(input: GraphTensor, axis: number): GraphTensor {
    return this.applyBinary('SUB', input, this.computeMean(input, axis));
  }

  /** SOFTMAX works on the last axis, and its beta defaults to 0 instead of 1. */
  applySoftmaxOverTime(input: GraphTensor): GraphTensor {
    const transposed = this.swapTimeAndChannels(input);
    const beta = { type: 'float32', value: 1 } as const;
    return this.swapTimeAndChannels(
      this.addOperator('SOFTMAX', [transposed], transposed.shape, [beta]),
    );
  }

  reshapeTensor(input: GraphTensor, shape: number[]): GraphTensor {
    return this.addOperator('RESHAPE', [input, this.addIntegers(shape)], shape);
  }

  concatenateChannels(inputs: GraphTensor[]): GraphTensor {
    const channelCount = inputs.reduce(
      (count, input) => count + input.shape[CHANNEL_AXIS],
      0,
    );
    return this.addOperator(
      'CONCATENATION',
      inputs,
      inputs[0].shape.with(CHANNEL_AXIS, channelCount),
      [{ type: 'int32', value: CHANNEL_AXIS }],
    );
  }

  padTimeByReflection(
    input: GraphTensor,
    leadingCount: number,
    trailingCount: number,
  ): GraphTensor {
    const paddings = Int32Array.of(
      0,
      0,
      0,
      0,
      leadingCount,
      trailingCount,
      0,
      0,
    );
    const frameCount = input.shape[TIME_AXIS] + leadingCount + trailingCount;
    return this.addOperator(
      'MIRROR_PAD',
      [input, this.addTensor([4, 2], paddings)],
      input.shape.with(TIME_AXIS, frameCount),
    );
  }

  /** Convolves over time without padding. */
  applyConvolution(
    input: GraphTensor,
    { filter, bias, stride = 1 }: Convolution,
  ): GraphTensor {
    const [, , inputFrameCount, inputChannelCount] = input.shape;
    const kernelSize = filter.length / bias.length / inputChannelCount;
    const frameCount = Math.floor((inputFrameCount - kernelSize) / stride) + 1;
    return this.addOperator(
      'CONV_2D',
      [
        input,
        this.addTensor([bias.length, 1, kernelSize, inputChannelCount], filter),
        this.addTensor([bias.length], bias),
      ],
      [1, 1, frameCount, bias.length],
      createConvolutionOptions(PADDING.VALID, stride),
    );
  }

  /** Convolves each channel over time with zero padding. `filter` is row-major [kernel, channel]. */
  applyDepthwiseConvolution(
    input: GraphTensor,
    filter: Float32Array,
    bias: Float32Array,
  ): GraphTensor {
    const depthMultiplier = { type: 'int32', value: 1 } as const;
    return this.addOperator(
      'DEPTHWISE_CONV_2D',
      [
        input,
        this.addTensor(
          [1, 1, filter.length / bias.length, bias.length],
          filter,
        ),
        this.addTensor([bias.length], bias),
      ],
      input.shape,
      [...createConvolutionOptions(PADDING.SAME, 1), depthMultiplier],
    );
  }

  private swapTimeAndChannels(input: GraphTensor): GraphTensor {
    const permutation = [0, 1, CHANNEL_AXIS, TIME_AXIS];
    return this.addOperator(
      'TRANSPOSE',
      [input, this.addIntegers(permutation)],
      permutation.map(axis => input.shape[axis]),
    );
  }

  private addIntegers(values: number[]): GraphTensor {
    return this.addTensor([values.length], Int32Array.from(values));
  }

  private addOperator(
    name: OperatorName,
    inputs: GraphTensor[],
    outputShape: number[],
    options: TableFields = [],
  ): GraphTensor {
    const output = this.addTensor(outputShape);
    this.operators.push({ name, inputs, output, options });
    return output;
  }
}

/** Slots: padding, stride_w, stride_h. */
function createConvolutionOptions(
  padding: number,
  stride: number,
): TableFields {
  return [
    { type: 'int8', value: padding },
    { type: 'int32', value: stride },
    { type: 'int32', value: 1 },
  ];
}
