import type { CheckpointLayers } from './checkpoint-layers';
import type { GraphTensor } from './tflite-schema';

const STAGE_COUNT = 3;
const BLOCKS_PER_STAGE = 3;
const VARIANCE_FLOOR = 1e-5;

function addTemporalBranch(
  layers: CheckpointLayers,
  blockName: string,
  input: GraphTensor,
): GraphTensor {
  let hidden = layers.applyConvolution(`${blockName}.projection_linear`, input);
  hidden = layers.applyMultiScaleConvolution(`${blockName}.mscconv`, hidden);
  hidden = layers.graph.applyUnary('GELU', hidden);
  hidden = layers.applyConvolution(`${blockName}.pwconv_1stage`, hidden);
  return layers.graph.applyBinary('ADD', input, hidden);
}

function addFeedForwardBranch(
  layers: CheckpointLayers,
  blockName: string,
  input: GraphTensor,
): GraphTensor {
  let hidden = layers.applyLayerNorm(`${blockName}.norm`, input);
  hidden = layers.applyConvolution(`${blockName}.pwconv1`, hidden);
  hidden = layers.graph.applyUnary('GELU', hidden);
  hidden = layers.applyGlobalResponseNorm(`${blockName}.grn`, hidden);
  hidden = layers.applyConvolution(`${blockName}.pwconv2`, hidden);
  return layers.graph.applyBinary('ADD', input, hidden);
}

/** Maps log-mel features to 384 values for each 10 ms frame. */
export function addBackbone(
  layers: CheckpointLayers,
  features: GraphTensor,
): GraphTensor {
  let hidden = layers.applyConvolution('model.stem.0.0', features);
  hidden = layers.applyLayerNorm('model.stem.0.1', hidden);
  const stageOutputs: GraphTensor[] = [];
  for (let stage = 0; stage < STAGE_COUNT; stage++) {
    for (let block = 0; block < BLOCKS_PER_STAGE; block++) {
      const blockName = `model.stages.${stage}.${block}`;
      hidden = addTemporalBranch(layers, blockName, hidden);
      hidden = addFeedForwardBranch(layers, blockName, hidden);
    }
    stageOutputs.push(hidden);
  }
  hidden = layers.graph.concatenateChannels(stageOutputs);
  hidden = layers.applyConvolution('model.MFA.0', hidden);
  return layers.applyLayerNorm('model.MFA.1', hidden);
}

function addAttentionLogits(
  layers: CheckpointLayers,
  frames: GraphTensor,
): GraphTensor {
  let hidden = layers.applyConvolution('aggregate.conv_1', frames);
  hidden = layers.applyBatchNorm('aggregate.bn1', hidden);
  hidden = layers.graph.applyUnary('TANH', hidden);
  return layers.applyConvolution('aggregate.conv_2', hidden);
}

/** Returns the attention-weighted mean and standard deviation of `frames` over time. */
export function addAttentivePooling(
  layers: CheckpointLayers,
  frames: GraphTensor,
): GraphTensor {
  const { graph } = layers;
  const weightedFrames = graph.applyBinary(
    'MUL',
    frames,
    graph.applySoftmaxOverTime(addAttentionLogits(layers, frames)),
  );
  const mean = graph.computeSumOverTime(weightedFrames);
  const meanSquare = graph.computeSumOverTime(
    graph.applyBinary('MUL', weightedFrames, frames),
  );
  const variance = graph.applyBinary(
    'SUB',
    meanSquare,
    graph.computeSquare(mean),
  );
  const deviation = graph.applyUnary(
    'SQRT',
    graph.applyBinary('MAXIMUM', variance, graph.addConstant([VARIANCE_FLOOR])),
  );
  return graph.concatenateChannels([mean, deviation]);
}

/** Maps the pooled means and standard deviations to the 192-value embedding. It is affine. */
export function addOutputLayer(
  layers: CheckpointLayers,
  pooled: GraphTensor,
): GraphTensor {
  let hidden = layers.applyBatchNorm('aggregate.bn2', pooled);
  hidden = layers.applyConvolution('aggregate.fc', hidden);
  return layers.applyBatchNorm('aggregate.bn3', hidden);
}

/**
 * Replaces pooling over the window with the means of w, w * x and w * x² in each
 * block, where x is a frame value and w its unnormalized attention weight. Unlike
 * pooled values, these can be summed over any run of blocks.
 */
export function addBlockStatistics(
  layers: CheckpointLayers,
  frames: GraphTensor,
  blockCount: number,
): GraphTensor {
  const { graph } = layers;
  const weights = graph.applyUnary('EXP', addAttentionLogits(layers, frames));
  const weightedFrames = graph.applyBinary('MUL', weights, frames);
  const weightedSquares = graph.applyBinary('MUL', weightedFrames, frames);
  return graph.concatenateChannels(
    [weights, weightedFrames, weightedSquares].map(tensor =>
      graph.computeBlockMeans(tensor, blockCount),
    ),
  );
}
