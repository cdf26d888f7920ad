import type { WindowObservation } from './head-features';
import type { SoundScore, SoundType } from './sound-classifier';
import { isLongPiezoTone } from './tone-features';
import { getLevelDutyCycle } from './window-extractor';

type Condition = (
  signalFeatures: number[],
  headScores: SoundScore[],
) => boolean;

interface ClassFloor {
  type: SoundType;
  classIndexes: number[];
  /** The YAMNet score that counts as a confidence of 0.7. Hardly any negative training recording reaches it. */
  thresholdScore: number;
  condition?: Condition;
}

const THRESHOLD_ODDS = 0.7 / 0.3;

/** Timers, chirps and carbon monoxide alarms score like smoke detectors, but their beeps are shorter or of another pitch. */
const isSmokeDetectorBeep: Condition = (signalFeatures, headScores) =>
  isLongPiezoTone(signalFeatures) &&
  headScores.every(
    ({ type, confidence }) => type !== 'timer' || confidence < 0.7,
  );

/** A sound that fills most of the window and resembles no other type. */
const isUnexplainedSound: Condition = (signalFeatures, headScores) =>
  getLevelDutyCycle(signalFeatures) >= 0.5 &&
  headScores.every(
    ({ type, confidence }) =>
      type === 'fire_alarm' || type === 'smoke_detector' || confidence < 0.5,
  );

/** The head has seen few real recordings of each type, so a high score of YAMNet's own classes is enough too. */
const CLASS_FLOORS: ClassFloor[] = [
  // "Smoke detector, smoke alarm".
  {
    type: 'smoke_detector',
    classIndexes: [393],
    thresholdScore: 0.1,
    condition: isSmokeDetectorBeep,
  },
  {
    type: 'smoke_detector',
    classIndexes: [393],
    thresholdScore: 0.15,
    condition: isUnexplainedSound,
  },
  // "Fire alarm".
  {
    type: 'fire_alarm',
    classIndexes: [394],
    thresholdScore: 0.1,
    condition: isSmokeDetectorBeep,
  },
  {
    type: 'fire_alarm',
    classIndexes: [394],
    thresholdScore: 0.15,
    condition: isUnexplainedSound,
  },
  { type: 'fire_alarm', classIndexes: [394], thresholdScore: 0.45 },
  // "Doorbell" and "Ding-dong".
  { type: 'doorbell', classIndexes: [349, 350], thresholdScore: 0.16 },
  // "Knock".
  { type: 'knock', classIndexes: [353], thresholdScore: 0.82 },
  // "Crying, sobbing" and "Baby cry, infant cry".
  { type: 'baby_cry', classIndexes: [19, 20], thresholdScore: 0.75 },
  // "Bark".
  { type: 'dog_bark', classIndexes: [70], thresholdScore: 0.55 },
  // "Alarm clock".
  { type: 'timer', classIndexes: [389], thresholdScore: 0.4 },
  // "Water tap, faucet" and "Sink (filling or washing)".
  { type: 'water_running', classIndexes: [364, 365], thresholdScore: 0.55 },
];

/** The confidence in `type` that YAMNet's own classes give, or 0. */
export function computeClassFloor(
  type: SoundType,
  { classScores, signalFeatures }: WindowObservation,
  headScores: SoundScore[],
): number {
  const confidences = CLASS_FLOORS.filter(
    floor =>
      floor.type === type &&
      (floor.condition?.(signalFeatures, headScores) ?? true),
  ).map(({ classIndexes, thresholdScore }) => {
    const score = Math.max(...classIndexes.map(index => classScores[index]));
    const odds = THRESHOLD_ODDS * (score / thresholdScore) ** 2;
    return odds / (1 + odds);
  });
  return Math.max(0, ...confidences);
}
