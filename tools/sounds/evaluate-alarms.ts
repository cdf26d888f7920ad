import { computeQuantile } from '../../src/audio/sounds/feature-math';
import { isAlarmType } from '../../src/features/alerts/sound-rules';
import { applyRoomResponse } from '../audio/augmentation';
import type { SeededRandom } from '../audio/seeded-random';
import { readAcoustics } from './acoustics';
import { createCachedModelRunner, decodeAudioCached } from './disk-cache';
import { FIRE_TYPES, readRecordings } from './recordings';
import { replayAudio } from './replay-audio';
import {
  addLoopedNoise,
  addNoiseFloor,
  padAudio,
  repeatRecording,
  scaleToLevel,
} from './scenes';
import { synthesizeFireBell } from './synthesis/bells';
import {
  HELD_OUT_ALARMS,
  HOUSEHOLD_SIGNALS,
  synthesizePattern,
  TUNED_ALARMS,
  type SignalPattern,
} from './synthesis/sounder-catalog';
import {
  synthesizeFireHorn,
  synthesizeMarchTimeHorn,
} from './synthesis/sounders';
import { createNamedRandom } from './training-examples';

const SEEDS = [0, 1, 2];
const LEAD_MS = 3000;
const SOUND_MS = 24_000;
const NOISE_FLOOR_DBFS = -72;

/** Levels of an unprocessed phone microphone. A masker is as loud as the sound. */
const CONDITIONS = [
  { name: 'near', levelDbfs: -30 },
  { name: 'far', levelDbfs: -58 },
  { name: 'speech', levelDbfs: -45, masker: 'speech' },
  { name: 'music', levelDbfs: -45, masker: 'music' },
] as const;

type Condition = (typeof CONDITIONS)[number];
type Sound = [
  name: string,
  createAudio: (random: SeededRandom) => Float32Array,
];

const runner = createCachedModelRunner();
const acoustics = readAcoustics('test');

function listPatternSounds(patterns: Record<string, SignalPattern>): Sound[] {
  return Object.entries(patterns).map(([name, pattern]) => [
    name,
    random => synthesizePattern(pattern, random, SOUND_MS),
  ]);
}

function listRecordedAlarms(): Sound[] {
  return [...readRecordings('train'), ...readRecordings('eval_only')]
    .filter(({ type }) => type && FIRE_TYPES.includes(type))
    .map(({ name, path }) => [
      name,
      () => repeatRecording(decodeAudioCached(path), SOUND_MS),
    ]);
}

function createScene(
  audio: Float32Array,
  condition: Condition,
  random: SeededRandom,
): Float32Array {
  const scene = scaleToLevel(
    applyRoomResponse(
      padAudio(audio, LEAD_MS, 0),
      random.drawItem(acoustics.roomResponses),
    ),
    condition.levelDbfs,
  );
  if ('masker' in condition) {
    addLoopedNoise(
      scene,
      random.drawItem(acoustics[condition.masker]),
      condition.levelDbfs,
      random,
    );
  }
  return addNoiseFloor(scene, random, NOISE_FLOOR_DBFS);
}

/** Prints the count of scenes that raise the alarm in each condition, and the sounds that went wrong. */
async function evaluateGroup(
  title: string,
  sounds: Sound[],
  isAlarmExpected: boolean,
): Promise<void> {
  const alarmCounts: Record<string, number> = {};
  const alarmTimesMs: number[] = [];
  const firstAlertTimesMs: number[] = [];
  for (const condition of CONDITIONS) {
    alarmCounts[condition.name] = 0;
    for (const [name, createAudio] of sounds) {
      for (const seed of SEEDS) {
        const random = createNamedRandom(`${name}/${condition.name}/${seed}`);
        const { detections } = await replayAudio(
          createScene(createAudio(random), condition, random),
          {
            runner,
            isLastDetection: ({ type }) => isAlarmType(type),
          },
        );
        const alarm = detections.find(({ type }) => isAlarmType(type));
        if (alarm) {
          alarmCounts[condition.name]++;
          alarmTimesMs.push(alarm.timeMs - LEAD_MS);
          firstAlertTimesMs.push(detections[0].timeMs - LEAD_MS);
        }
        if (Boolean(alarm) !== isAlarmExpected) {
          console.log(`Wrong: ${name}, ${condition.name}, seed ${seed}`);
        }
      }
    }
  }
  console.log(
    JSON.stringify({
      title,
      scenesPerCondition: sounds.length * SEEDS.length,
      ...alarmCounts,
      medianFirstAlertMs: computeQuantile(firstAlertTimesMs, 0.5),
      medianAlarmMs: computeQuantile(alarmTimesMs, 0.5),
      p90AlarmMs: computeQuantile(alarmTimesMs, 0.9),
    }),
  );
}

const GROUPS: Record<string, () => Sound[]> = {
  'held-out': () => listPatternSounds(HELD_OUT_ALARMS),
  horns: () =>
    [synthesizeFireHorn, synthesizeMarchTimeHorn, synthesizeFireBell].map(
      synthesize => [synthesize.name, random => synthesize(random, SOUND_MS)],
    ),
  household: () => listPatternSounds(HOUSEHOLD_SIGNALS),
  tuned: () => listPatternSounds(TUNED_ALARMS),
  recorded: listRecordedAlarms,
};

/** Evaluates the groups in `names`, or all of them. */
async function evaluateAlarms(names: string[]): Promise<void> {
  const unknownName = names.find(name => !(name in GROUPS));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown group ${unknownName}, expected one of ${Object.keys(GROUPS).join(
        ', ',
      )}`,
    );
  }
  for (const name of names.length > 0 ? names : Object.keys(GROUPS)) {
    await evaluateGroup(name, GROUPS[name](), name !== 'household');
  }
}

evaluateAlarms(process.argv.slice(2));
