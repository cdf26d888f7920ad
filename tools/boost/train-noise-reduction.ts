import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SeededRandom } from '../audio/seeded-random';
import { runCommand } from '../models/run-command';
import { buildTool, CPP_DIRECTORY } from './cmake-build';
import { ClipPool } from './training/clip-pool';
import { ClipSynthesizer } from './training/clip-synthesizer';
import {
  FEATURE_COUNT,
  SEGMENT_FRAME_COUNT,
  SEGMENTS_PER_CLIP,
  VALUES_PER_FRAME,
} from './training/frame-layout';
import { GainNetwork } from './training/gain-network';
import { loadTrainingRecordings } from './training/recordings';
import { type Loss, SegmentLoss } from './training/segment-loss';
import type { TrainingClip } from './training/training-clip';
import { formatWeightsHeader } from './training/weights-header';

const SEED = 20_270_110;
const DEFAULT_STEP_COUNT = 16_000;
const CLIPS_PER_BATCH = 32;
const STEPS_PER_REPORT = 250;
const WARM_UP_STEP_COUNT = 50;
const DECAY_STEP_SHARE = 0.5;
const MAX_LEARNING_RATE = 0.003;

const WEIGHTS_PATH = path.join(
  CPP_DIRECTORY,
  'noise_reduction/gain_network_weights.generated.h',
);

/** A clip of the batch. The clips start at different segments, so they end at different steps. */
interface ClipCursor {
  clip: TrainingClip;
  segmentIndex: number;
}

function parseStepCount(): number {
  const { steps } = parseArgs({
    options: { steps: { type: 'string' } },
  }).values;
  const stepCount = Number(steps ?? DEFAULT_STEP_COUNT);
  if (!Number.isInteger(stepCount) || stepCount < 1) {
    throw new Error(`--steps is ${steps}, expected a positive integer.`);
  }
  return stepCount;
}

/** A linear warm-up, a constant rate, then a linear decay to zero. */
function computeLearningRate(step: number, stepCount: number): number {
  const warmUp = Math.min(1, (step + 1) / WARM_UP_STEP_COUNT);
  const decay = Math.min(1, (1 - step / stepCount) / DECAY_STEP_SHARE);
  return MAX_LEARNING_RATE * warmUp * decay;
}

function loadFeatures(network: GainNetwork, segments: Float32Array[]): void {
  segments.forEach((segment, clipIndex) => {
    for (let frame = 0; frame < SEGMENT_FRAME_COUNT; frame++) {
      const start = frame * VALUES_PER_FRAME;
      network.features.values.set(
        segment.subarray(start, start + FEATURE_COUNT),
        (frame * segments.length + clipIndex) * FEATURE_COUNT,
      );
    }
  });
}

/** Trains on the current segment of each clip, and returns their losses. */
function trainStep(
  network: GainNetwork,
  cursors: ClipCursor[],
  learningRate: number,
): Loss[] {
  const segments = cursors.map(({ clip, segmentIndex }) =>
    clip.getSegment(segmentIndex),
  );
  loadFeatures(network, segments);
  network.computeLogits();
  const losses = cursors.map(({ clip }, index) =>
    new SegmentLoss(network, index, clip, segments[index]).backpropagate(),
  );
  network.backpropagate(learningRate);
  return losses;
}

function formatLosses(losses: Loss[]): string {
  const formatMean = (key: keyof Loss): string =>
    (losses.reduce((sum, loss) => sum + loss[key], 0) / losses.length).toFixed(
      4,
    );
  return `error ${formatMean('error')}, decorrelation ${formatMean(
    'decorrelation',
  )}`;
}

runCommand(async () => {
  const stepCount = parseStepCount();
  const random = new SeededRandom(SEED);
  const pool = new ClipPool(
    new ClipSynthesizer(loadTrainingRecordings(), random),
    buildTool('extract_training_frames'),
    random,
  );
  const network = new GainNetwork(CLIPS_PER_BATCH, random);
  const cursors = Array.from({ length: CLIPS_PER_BATCH }, (_, index) => ({
    clip: pool.drawClip(),
    segmentIndex: index % SEGMENTS_PER_CLIP,
  }));
  const losses: Loss[] = [];
  for (let step = 0; step < stepCount; step++) {
    const learningRate = computeLearningRate(step, stepCount);
    losses.push(...trainStep(network, cursors, learningRate));
    cursors.forEach((cursor, clipIndex) => {
      if (++cursor.segmentIndex === SEGMENTS_PER_CLIP) {
        cursors[clipIndex] = { clip: pool.drawClip(), segmentIndex: 0 };
        network.resetState(clipIndex);
      }
    });
    if ((step + 1) % STEPS_PER_REPORT === 0) {
      console.log(
        `Step ${step + 1} of ${stepCount}: ${formatLosses(losses.splice(0))}`,
      );
    }
  }
  writeFileSync(WEIGHTS_PATH, formatWeightsHeader(network));
});
