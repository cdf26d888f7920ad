import { computeMean } from './feature-math';
import type { WindowObservation } from './head-features';
import type { SoundScore, SoundType } from './sound-classifier';

/** 6 s. A telephone pauses after 2 s at most. */
const WINDOW_COUNT = 11;
/** A pause of a second or more lowers the level of a window by more than this; shorter gaps between pulses do not. */
const MAX_LEVEL_RANGE_DB = 6;
/** No negative training recording reaches this mean. */
const MIN_MEAN_ALARM_SCORE = 0.6;

/** "Telephone bell ringing", which is how YAMNet scores a fire bell. */
const BELL_CLASS_INDEX = 384;
/** "Ringtone", which a mobile phone may play without a pause. */
const RINGTONE_CLASS_INDEX = 385;

interface WindowSummary {
  levelDbfs: number;
  alarmScore: number;
  householdScore: number;
}

/** Recognizes a fire bell or horn by its duration, because one window of it resembles a telephone. */
export class ContinuousAlarmTracker {
  private summaries: WindowSummary[] = [];

  addWindow(
    headScores: SoundScore[],
    { classScores, levelDbfs }: WindowObservation,
  ): void {
    const getConfidence = (type: SoundType): number =>
      headScores.find(score => score.type === type)?.confidence ?? 0;
    const summary = {
      levelDbfs,
      alarmScore: Math.max(
        getConfidence('fire_alarm'),
        getConfidence('phone_ring'),
        classScores[BELL_CLASS_INDEX],
      ),
      householdScore: Math.max(
        getConfidence('timer'),
        classScores[RINGTONE_CLASS_INDEX],
      ),
    };
    this.summaries = [...this.summaries, summary].slice(-WINDOW_COUNT);
  }

  /** Whether the newest windows have a constant level and resemble an alarm more than an alarm clock or a ringtone. */
  isAlarmSounding(): boolean {
    const { summaries } = this;
    if (summaries.length < WINDOW_COUNT) {
      return false;
    }
    const levelsDbfs = summaries.map(({ levelDbfs }) => levelDbfs);
    const levelRangeDb = Math.max(...levelsDbfs) - Math.min(...levelsDbfs);
    const meanAlarmScore = computeMean(
      summaries.map(({ alarmScore }) => alarmScore),
    );
    const meanHouseholdScore = computeMean(
      summaries.map(({ householdScore }) => householdScore),
    );
    return (
      levelRangeDb <= MAX_LEVEL_RANGE_DB &&
      meanAlarmScore >= Math.max(MIN_MEAN_ALARM_SCORE, meanHouseholdScore)
    );
  }
}
