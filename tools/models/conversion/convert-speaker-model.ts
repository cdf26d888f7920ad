import { createWeightReader } from './checkpoint';
import { CheckpointLayers } from './checkpoint-layers';
import { CHANNEL_AXIS, GraphBuilder } from './graph-builder';
import { addLogMelFeatures } from './log-mel-features';
import { serializeTflite } from './serialize-tflite';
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

function addBackbone(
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

/** Returns the attention-weighted mean and standard deviation of `frames` over time. */
function addAttentivePooling(
  layers: CheckpointLayers,
  frames: GraphTensor,
): GraphTensor {
  const { graph } = layers;
  let scores = layers.applyConvolution('aggregate.conv_1', frames);
  scores = graph.applyUnary(
    'TANH',
    layers.applyBatchNorm('aggregate.bn1', scores),
  );
  scores = layers.applyConvolution('aggregate.conv_2', scores);

  const weightedFrames = graph.applyBinary(
    'MUL',
    frames,
    graph.applySoftmaxOverTime(scores),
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

/**
 * Converts the NeXt-TDNN (C=128, B=3) checkpoint to a TFLite model from a
 * [1, sampleCount] waveform to a [1, 192] embedding. `sampleCount` must be a
 * multiple of 80.
 */
export function convertSpeakerModel(
  checkpoint: Uint8Array,
  sampleCount: number,
): Uint8Array {
  const readWeights = createWeightReader(checkpoint);
  const graph = new GraphBuilder();
  const layers = new CheckpointLayers(graph, readWeights);

  const input = graph.addTensor([1, sampleCount]);
  const frames = addBackbone(
    layers,
    addLogMelFeatures(graph, readWeights, input),
  );
  let embedding = layers.applyBatchNorm(
    'aggregate.bn2',
    addAttentivePooling(layers, frames),
  );
  embedding = layers.applyConvolution('aggregate.fc', embedding);
  embedding = layers.applyBatchNorm('aggregate.bn3', embedding);
  const output = graph.reshapeTensor(embedding, [
    1,
    embedding.shape[CHANNEL_AXIS],
  ]);

  return serializeTflite({
    tensors: graph.tensors,
    operators: graph.operators,
    input,
    output,
  });
}
