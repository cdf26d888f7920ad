import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { pipeFloats } from '../audio/run-program';
import { SeededRandom } from '../audio/seeded-random';
import { runCommand } from '../models/run-command';
import { buildTool, CPP_DIRECTORY } from './cmake-build';
import {
  CLIP_SAMPLE_COUNT,
  ClipSynthesizer,
} from './training/clip-synthesizer';
import { GainNetwork } from './training/gain-network';
import { loadTrainingRecordings } from './training/recordings';
import { SEGMENT_FRAME_COUNT, TrainingClip } from './training/training-clip';
import { formatWeightsHeader } from './training/weights-header';

const SEED = 20_270_110;
const ROUND_COUNT = 76;
const CLIPS_PER_ROUND = 96;
const CLIPS_PER_BATCH = 16;
const SAMPLES_PER_FRAME = 64;
const SEGMENTS_PER_CLIP =
  CLIP_SAMPLE_COUNT / SAMPLES_PER_FRAME / SEGMENT_FRAME_COUNT;
const STEPS_PER_ROUND = (SEGMENTS_PER_CLIP * CLIPS_PER_ROUND) / CLIPS_PER_BATCH;
const WARM_UP_STEP_COUNT = 100;
const MAX_LEARNING_RATE = 0.004;

const WEIGHTS_PATH = path.join(
  CPP_DIRECTORY,
  'noise_reduction/gain_network_weights.generated.h',
);

function createTrainingClips(
  synthesizer: ClipSynthesizer,
  extractorPath: string,
): TrainingClip[] {
  const samples = new Float32Array(2 * CLIPS_PER_ROUND * CLIP_SAMPLE_COUNT);
  for (let index = 0; index < CLIPS_PER_ROUND; index++) {
    const { mixture, speech } = synthesizer.createClip();
    samples.set(mixture, 2 * index * CLIP_SAMPLE_COUNT);
    samples.set(speech, (2 * index + 1) * CLIP_SAMPLE_COUNT);
  }
  const frames = pipeFloats(
    extractorPath,
    [String(CLIP_SAMPLE_COUNT)],
    samples,
  );
  const valuesPerClip = frames.length / CLIPS_PER_ROUND;
  return Array.from(
    { length: CLIPS_PER_ROUND },
    (_, index) =>
      new TrainingClip(
        frames.subarray(index * valuesPerClip, (index + 1) * valuesPerClip),
      ),
  );
}

/** A linear warm-up, then a linear decay to zero. */
function computeLearningRate(step: number): number {
  const warmUp = Math.min(1, (step + 1) / WARM_UP_STEP_COUNT);
  return (
    MAX_LEARNING_RATE * warmUp * (1 - step / (ROUND_COUNT * STEPS_PER_ROUND))
  );
}

/** Trains once on every frame of `clips` and returns the mean loss. */
function trainRound(
  network: GainNetwork,
  clips: TrainingClip[],
  round: number,
): number {
  let step = round * STEPS_PER_ROUND;
  let loss = 0;
  for (let segmentIndex = 0; segmentIndex < SEGMENTS_PER_CLIP; segmentIndex++) {
    for (let start = 0; start < clips.length; start += CLIPS_PER_BATCH) {
      for (const clip of clips.slice(start, start + CLIPS_PER_BATCH)) {
        loss += clip.backpropagateSegment(network, segmentIndex);
      }
      network.applyGradients(computeLearningRate(step++));
    }
  }
  return loss / (SEGMENTS_PER_CLIP * clips.length);
}

runCommand(async () => {
  const extractorPath = buildTool('extract_training_frames');
  const random = new SeededRandom(SEED);
  const synthesizer = new ClipSynthesizer(loadTrainingRecordings(), random);
  const network = new GainNetwork(random);
  for (let round = 0; round < ROUND_COUNT; round++) {
    const clips = createTrainingClips(synthesizer, extractorPath);
    const loss = trainRound(network, clips, round);
    console.log(
      `Round ${round + 1} of ${ROUND_COUNT}: loss ${loss.toFixed(4)}`,
    );
  }
  writeFileSync(WEIGHTS_PATH, formatWeightsHeader(network));
});
