import { existsSync, readFileSync } from 'node:fs';
import { convertSamplesToMs } from '../../src/audio/audio-format';
import type { CalibratedHead } from '../../src/audio/sounds/sound-head';
import type { ModelRunner } from '../../src/audio/model-runner';
import { readAcoustics } from './acoustics';
import {
  createCachedModelRunner,
  decodeAudioCached,
  FOLD_HEADS_PATH,
} from './disk-cache';
import { findOnsetMs, printReport, type Outcome } from './evaluation-report';
import { FIRE_TYPES, readRecordings, type Recording } from './recordings';
import { replayAudio } from './replay-audio';
import {
  createCleanScene,
  createDegradedScene,
  PADDING_MS,
  repeatRecording,
} from './scenes';
import { createNamedRandom } from './training-examples';

/** A real alarm keeps sounding, but some recordings of one last only a second. */
const ALARM_MS = 24_000;

/** Replays each recording with the head that `selectHead` returns, or else with the app's head. */
async function replayRecordings(
  recordings: Recording[],
  runner: ModelRunner,
  selectHead?: (recording: Recording) => CalibratedHead,
): Promise<Outcome[]> {
  const acoustics = readAcoustics('test');
  const outcomes: Outcome[] = [];
  for (const recording of recordings) {
    const { name, path, type } = recording;
    const clip = decodeAudioCached(path);
    const audio =
      type && FIRE_TYPES.includes(type)
        ? repeatRecording(clip, ALARM_MS)
        : clip;
    const random = createNamedRandom(name);
    const replayScene = async (scene: Float32Array) =>
      (await replayAudio(scene, { runner, head: selectHead?.(recording) }))
        .detections;
    outcomes.push({
      type,
      durationMs: convertSamplesToMs(audio.length),
      onsetMs: PADDING_MS + findOnsetMs(audio),
      cleanDetections: await replayScene(createCleanScene(audio, random)),
      degradedDetections: type
        ? await replayScene(createDegradedScene(audio, acoustics, random))
        : [],
    });
  }
  return outcomes;
}

async function evaluateSounds(): Promise<void> {
  const runner = createCachedModelRunner();
  const heldOutOutcomes = await replayRecordings(
    readRecordings('eval_only'),
    runner,
  );
  printReport("eval_only rows, with the app's head", heldOutOutcomes);

  if (!existsSync(FOLD_HEADS_PATH)) {
    throw new Error(
      `Cross-validation needs ${FOLD_HEADS_PATH}. Run "npm run train:sounds".`,
    );
  }
  const foldHeads: CalibratedHead[] = JSON.parse(
    readFileSync(FOLD_HEADS_PATH, 'utf8'),
  );
  const crossValidatedOutcomes = await replayRecordings(
    readRecordings('train'),
    runner,
    ({ fold }) => foldHeads[fold],
  );
  printReport('train rows, cross-validated', crossValidatedOutcomes);
  printReport('All rows', [...heldOutOutcomes, ...crossValidatedOutcomes]);
}

evaluateSounds();
