import { createHash } from 'node:crypto';
import { CHUNK_SAMPLE_COUNT } from '../../src/audio/audio-format';
import { computeLevelDbfs } from '../../src/audio/level';
import { SampleRingBuffer } from '../../src/audio/microphone/sample-ring-buffer';
import type { ModelRunner } from '../../src/audio/model-runner';
import type { WindowObservation } from '../../src/audio/sounds/head-features';
import { WINDOW_SAMPLE_COUNT } from '../../src/audio/sounds/model-input';
import { WindowExtractor } from '../../src/audio/sounds/window-extractor';
import { SeededRandom } from '../audio/seeded-random';
import { readAcoustics } from './acoustics';
import { convertToPcm } from './synthesis/signals';
import {
  renderAugmentedScene,
  renderCleanScene,
  renderMaskedScene,
  type TrainingScene,
} from './training-scenes';
import type { TrainingSource } from './training-sources';

/** A window contains the sound if its dry level is within this range of the loudest window. */
const ACTIVE_RANGE_DB = 15;

export interface TrainingWindow extends WindowObservation {
  containsSound: boolean;
}

/** The windows of one scene, as the app would classify them. */
export interface TrainingExample {
  source: TrainingSource;
  isAugmented: boolean;
  windows: TrainingWindow[];
}

export function createNamedRandom(name: string): SeededRandom {
  return new SeededRandom(
    createHash('md5').update(name).digest().readInt32LE(),
  );
}

async function observeScene(
  { audio, dryAudio }: TrainingScene,
  runner: ModelRunner,
): Promise<TrainingWindow[]> {
  const pcm = convertToPcm(audio);
  const buffer = new SampleRingBuffer(2 * WINDOW_SAMPLE_COUNT);
  const extractor = new WindowExtractor(buffer);
  const observations: WindowObservation[] = [];
  for (
    let end = CHUNK_SAMPLE_COUNT;
    end <= pcm.length;
    end += CHUNK_SAMPLE_COUNT
  ) {
    const startSampleIndex = end - CHUNK_SAMPLE_COUNT;
    const samples = pcm.subarray(startSampleIndex, end);
    const chunk = {
      samples,
      startSampleIndex,
      levelDbfs: computeLevelDbfs(samples),
    };
    buffer.writeChunk(chunk);
    extractor.addChunk(chunk);
    const window = extractor.extractDueWindow();
    if (window) {
      const { modelInput, ...description } = window;
      const classScores = await runner.runModel(modelInput);
      observations.push({ ...description, classScores });
    }
  }

  const dryLevelsDbfs = observations.map(({ endSampleIndex }) =>
    computeLevelDbfs(
      dryAudio.subarray(endSampleIndex - WINDOW_SAMPLE_COUNT, endSampleIndex),
    ),
  );
  const minLevelDbfs = Math.max(...dryLevelsDbfs) - ACTIVE_RANGE_DB;
  return observations.map((observation, index) => ({
    ...observation,
    containsSound: dryLevelsDbfs[index] >= minLevelDbfs,
  }));
}

export async function createTrainingExamples(
  sources: TrainingSource[],
  runner: ModelRunner,
): Promise<TrainingExample[]> {
  const acoustics = readAcoustics('train');
  const examples: TrainingExample[] = [];
  for (const [sourceIndex, source] of sources.entries()) {
    const random = createNamedRandom(source.name);
    if (source.isRecording) {
      const windows = await observeScene(
        renderCleanScene(source, random),
        runner,
      );
      examples.push({ source, isAugmented: false, windows });
    }
    for (let index = 0; index < source.augmentedSceneCount; index++) {
      const scene = renderAugmentedScene(source, acoustics, random);
      const windows = await observeScene(scene, runner);
      examples.push({ source, isAugmented: true, windows });
    }
    for (let index = 0; index < source.maskedSceneCount; index++) {
      const scene = renderMaskedScene(source, acoustics, random);
      const windows = await observeScene(scene, runner);
      examples.push({ source, isAugmented: true, windows });
    }
    if (sourceIndex % 250 === 0) {
      console.error(`Rendered ${sourceIndex} of ${sources.length} sources`);
    }
  }
  return examples;
}
