import { computeClassFloor } from './class-floors';
import { ContinuousAlarmTracker } from './continuous-alarm-tracker';
import { clampToUnit } from './feature-math';
import type { WindowObservation } from './head-features';
import type { SoundScore, SoundType } from './sound-classifier';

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

const CONTINUOUS_ALARM_CONFIDENCE = 0.8;

/** "Buzzer", "Smoke detector" and "Fire alarm". */
const SOUNDER_CLASS_INDEXES = [392, 393, 394];
/** "Alarm", which is also the parent class of the next ones. */
const ALARM_CLASS_INDEX = 382;
/** "Telephone" and "Alarm clock". */
const HOUSEHOLD_ALARM_CLASS_INDEXES = [383, 389];
/** The alarm score at which the head's fire alarm confidence is unchanged. */
const NEUTRAL_ALARM_SCORE = 0.15;
const MAX_ALARM_ODDS_RATIO = 2.3;

/** The head learned fire alarms from synthesized audio alone, so YAMNet must agree that there is an alarm. */
function corroborateFireAlarm(
  confidence: number,
  { classScores }: WindowObservation,
): number {
  const getMaxScore = (indexes: number[]): number =>
    Math.max(...indexes.map(index => classScores[index]));
  const alarmScore = Math.max(
    getMaxScore(SOUNDER_CLASS_INDEXES),
    classScores[ALARM_CLASS_INDEX] - getMaxScore(HOUSEHOLD_ALARM_CLASS_INDEXES),
  );
  const weighted =
    confidence *
    Math.min(MAX_ALARM_ODDS_RATIO, alarmScore / NEUTRAL_ALARM_SCORE);
  return weighted === 0 ? 0 : weighted / (weighted + 1 - confidence);
}

/** Adds to the head's scores what its short context and its few real recordings cannot teach it. */
export class ScoreAdjuster {
  private musicAverage = 0;
  private readonly alarmTracker = new ContinuousAlarmTracker();

  adjustScores(
    scores: SoundScore[],
    observation: WindowObservation,
  ): SoundScore[] {
    const musicFactor = this.trackMusic(observation);
    this.alarmTracker.addWindow(scores, observation);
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
          isFireAlarm && this.alarmTracker.isAlarmSounding()
            ? CONTINUOUS_ALARM_CONFIDENCE
            : 0,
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
}
