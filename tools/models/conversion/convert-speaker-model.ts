import {
  WINDOW_BLOCK_COUNT,
  WINDOW_SAMPLE_COUNT,
} from '../../../src/audio/embedding/speaker-model';
import { createWeightReader } from './checkpoint';
import { CheckpointLayers } from './checkpoint-layers';
import { GraphBuilder } from './graph-builder';
import { addLogMelFeatures } from './log-mel-features';
import { serializeTflite } from './serialize-tflite';
import {
  addAttentivePooling,
  addBackbone,
  addBlockStatistics,
  addOutputLayer,
} from './speaker-network';
import type { GraphTensor } from './tflite-schema';

/** -26 dBFS. Far below it, the floor of the log-mel features hides the high bands. */
const INPUT_RMS = 0.05;
const MEAN_SQUARE_FLOOR = 1e-12;

/** The trained linear maps of the bundled model, with one row per output value. */
export interface BlockMaps {
  statisticsToEmbedding: number[][];
  embeddingToVoice: number[][];
}

function convertGraph(
  checkpoint: Uint8Array,
  inputShape: number[],
  addLayers: (layers: CheckpointLayers, input: GraphTensor) => GraphTensor,
): Uint8Array {
  const graph = new GraphBuilder();
  const layers = new CheckpointLayers(graph, createWeightReader(checkpoint));
  const input = graph.addTensor(inputShape);
  const result = addLayers(layers, input);
  const output = graph.reshapeTensor(result, result.shape.slice(-2));
  const { tensors, operators } = graph;
  return serializeTflite({ tensors, operators, input, output });
}

function addFrames(layers: CheckpointLayers, waveform: GraphTensor) {
  return addBackbone(
    layers,
    addLogMelFeatures(layers.graph, layers.readWeights, waveform),
  );
}

function normalizeLevel(graph: GraphBuilder, waveform: GraphTensor) {
  const samples = graph.reshapeTensor(waveform, [1, 1, ...waveform.shape]);
  const meanSquare = graph.applyBinary(
    'ADD',
    graph.computeMean(graph.computeSquare(samples), samples.shape.length - 1),
    graph.addConstant([MEAN_SQUARE_FLOOR]),
  );
  const gain = graph.applyBinary(
    'DIV',
    graph.addConstant([INPUT_RMS]),
    graph.applyUnary('SQRT', meanSquare),
  );
  return graph.reshapeTensor(
    graph.applyBinary('MUL', samples, gain),
    waveform.shape,
  );
}

function addStatistics(layers: CheckpointLayers, waveform: GraphTensor) {
  const frames = addFrames(layers, normalizeLevel(layers.graph, waveform));
  return addBlockStatistics(layers, frames, WINDOW_BLOCK_COUNT);
}

function applyMatrix(
  graph: GraphBuilder,
  input: GraphTensor,
  matrix: number[][],
): GraphTensor {
  return graph.applyConvolution(input, {
    filter: Float32Array.from(matrix.flat()),
    bias: new Float32Array(matrix.length),
  });
}

/**
 * The bundled model. It maps a window at any level to one row per block: the
 * voice vector, then the unprojected embedding.
 */
export function convertSpeakerModel(
  checkpoint: Uint8Array,
  { statisticsToEmbedding, embeddingToVoice }: BlockMaps,
): Uint8Array {
  return convertGraph(checkpoint, [1, WINDOW_SAMPLE_COUNT], (layers, input) => {
    const { graph } = layers;
    const statistics = addStatistics(layers, input);
    const embeddings = applyMatrix(graph, statistics, statisticsToEmbedding);
    const voices = applyMatrix(graph, embeddings, embeddingToVoice);
    return graph.concatenateChannels([voices, embeddings]);
  });
}

/** For training: the bundled model without its `BlockMaps`. */
export function convertStatisticsModel(checkpoint: Uint8Array): Uint8Array {
  return convertGraph(checkpoint, [1, WINDOW_SAMPLE_COUNT], addStatistics);
}

/** For training: the output layer alone, from 768 pooled values to the embedding. */
export function convertOutputLayer(
  checkpoint: Uint8Array,
  pooledLength: number,
): Uint8Array {
  return convertGraph(checkpoint, [1, 1, 1, pooledLength], addOutputLayer);
}

/**
 * NeXt-TDNN (C=128, B=3) as published, from `sampleCount` samples to one
 * 192-value embedding. `sampleCount` must be a multiple of 80.
 */
export function convertPublishedModel(
  checkpoint: Uint8Array,
  sampleCount: number,
): Uint8Array {
  return convertGraph(checkpoint, [1, sampleCount], (layers, input) =>
    addOutputLayer(
      layers,
      addAttentivePooling(layers, addFrames(layers, input)),
    ),
  );
}
