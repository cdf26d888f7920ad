import { computeClassFloor } from './class-floors';
import { clampToUnit } from './feature-math';
import type { WindowObservation } from './head-features';
import type { SoundScore, SoundType } from './sound-classifier';
import { getLevelDutyCycle } from './window-extractor';

const MUSIC_CLASS_INDEX = 132;
const MUSIC_SMOOTHING = 0.15;
/** In the training scenes, 90% of the windows of music exceed this average, and 90% of those of doorbells do not. */
const MIN_MUSIC_AVERAGE = 0.25;
const FULL_MUSIC_AVERAGE = 0.5;
/** Single notes and chords of music resemble these types. */
const MUSICAL_TYPES: readonly SoundType[] = [
  'fire_alarm',
  'doorbell',
  'phone_ring',
  'timer',
  'car_horn',
];

/** "Telephone" and "Telephone bell ringing", which is how YAMNet scores a fire bell. */
const BELL_CLASS_INDEXES = [383, 384];
const MIN_BELL_SCORE = 0.4;
const MIN_BELL_DUTY_CYCLE = 0.6;
/** About 5.5 s. A telephone pauses after 2 s at most. */
const FIRE_BELL_WINDOW_COUNT = 11;
const FIRE_BELL_CONFIDENCE = 0.8;

/** "Alarm", "Buzzer", "Smoke detector", "Fire alarm" and "Car alarm". */
const ALARM_CLASS_INDEXES = [382, 392, 393, 394, 304];
/** The score of those classes at which the head's fire alarm confidence is unchanged. */
const NEUTRAL_ALARM_SCORE = 0.15;
const MAX_ALARM_ODDS_RATIO = 2.3;

/** The head learned fire alarms from synthesized audio alone, so YAMNet must agree that there is an alarm. */
function corroborateFireAlarm(
  confidence: number,
  { classScores }: WindowObservation,
): number {
  const alarmScore = Math.max(
    ...ALARM_CLASS_INDEXES.map(index => classScores[index]),
  );
  const weighted =
    confidence *
    Math.min(MAX_ALARM_ODDS_RATIO, alarmScore / NEUTRAL_ALARM_SCORE);
  return weighted === 0 ? 0 : weighted / (weighted + 1 - confidence);
}

/** Adds to the head's scores what its short context and its few real recordings cannot teach it. */
export class ScoreAdjuster {
  private musicAverage = 0;
  private bellWindowCount = 0;

  adjustScores(
    scores: SoundScore[],
    observation: WindowObservation,
  ): SoundScore[] {
    const musicFactor = this.trackMusic(observation);
    const isFireBell = this.trackBell(observation);
    return scores.map(({ type, confidence }) => {
      const isFireAlarm = type === 'fire_alarm';
      const headConfidence = isFireAlarm
        ? corroborateFireAlarm(confidence, observation)
        : confidence;
      return {
        type,
        confidence: Math.max(
          headConfidence * (MUSICAL_TYPES.includes(type) ? musicFactor : 1),
          computeClassFloor(type, observation, scores),
          isFireAlarm && isFireBell ? FIRE_BELL_CONFIDENCE : 0,
        ),
      };
    });
  }

  /** Returns a factor that falls from 1 to 0.5 while music plays. */
  private trackMusic({ classScores }: WindowObservation): number {
    this.musicAverage +=
      MUSIC_SMOOTHING * (classScores[MUSIC_CLASS_INDEX] - this.musicAverage);
    const musicShare = clampToUnit(
      (this.musicAverage - MIN_MUSIC_AVERAGE) /
        (FULL_MUSIC_AVERAGE - MIN_MUSIC_AVERAGE),
    );
    return 1 - musicShare / 2;
  }

  /** Returns whether a bell has rung without a pause for longer than a telephone does. */
  private trackBell({
    classScores,
    signalFeatures,
  }: WindowObservation): boolean {
    const isRinging =
      getLevelDutyCycle(signalFeatures) >= MIN_BELL_DUTY_CYCLE &&
      BELL_CLASS_INDEXES.some(index => classScores[index] >= MIN_BELL_SCORE);
    this.bellWindowCount = isRinging ? this.bellWindowCount + 1 : 0;
    return this.bellWindowCount >= FIRE_BELL_WINDOW_COUNT;
  }
}
