import type { ModelRunner } from '../../src/audio/model-runner';
import { readAcoustics } from './acoustics';
import { FIRE_TYPES } from './evaluation-report';
import { replayAudio } from './replay-audio';
import { createCleanScene, createDegradedScene, scaleToLevel } from './scenes';
import * as bells from './synthesis/bells';
import * as sounders from './synthesis/sounders';
import { createNamedRandom } from './training-examples';

const TRIAL_COUNT = 20;
const DURATION_MS = 12_000;
const LEVEL_DBFS = -25;

const FIRE_SYNTHESIZERS = [
  sounders.synthesizeSmokeDetector,
  sounders.synthesizeFireHorn,
  sounders.synthesizeMarchTimeHorn,
  sounders.synthesizeFireSweep,
  bells.synthesizeFireBell,
];
const HOUSEHOLD_SYNTHESIZERS = [
  sounders.synthesizeTimerBeeps,
  sounders.synthesizeTelephoneTrill,
  bells.synthesizeTelephoneBell,
];

/** Prints how many synthesized sounders fire a fire or smoke alert. Unlike most recordings, they last as long as a real alarm's first cycles. */
export async function evaluateSounders(runner: ModelRunner): Promise<void> {
  const acoustics = readAcoustics('test');
  const hasFireAlert = async (scene: Float32Array): Promise<boolean> => {
    const { detections } = await replayAudio(scene, { runner });
    return detections.some(({ type }) => FIRE_TYPES.includes(type));
  };

  const rows = [];
  for (const synthesize of [...FIRE_SYNTHESIZERS, ...HOUSEHOLD_SYNTHESIZERS]) {
    const row = {
      sounder: synthesize.name,
      trials: TRIAL_COUNT,
      clean: 0,
      degraded: 0,
    };
    for (let index = 0; index < TRIAL_COUNT; index++) {
      const random = createNamedRandom(
        `evaluation/${synthesize.name}/${index}`,
      );
      const audio = scaleToLevel(synthesize(random, DURATION_MS), LEVEL_DBFS);
      row.clean += Number(await hasFireAlert(createCleanScene(audio, random)));
      row.degraded += Number(
        await hasFireAlert(createDegradedScene(audio, acoustics, random)),
      );
    }
    rows.push(row);
  }
  console.log('\nFire or smoke alerts for synthesized sounders');
  console.table(rows);
}
