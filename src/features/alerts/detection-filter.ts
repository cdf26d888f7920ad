import type {
  SoundScore,
  SoundType,
} from '../../audio/sounds/sound-classifier';
import type { SoundRules } from './sound-rules';

export const COOLDOWN_MS = 10_000;

interface GroupState {
  alertType: SoundType;
  alertTimeMs: number;
  /** Time of the newest eligible score, including those that the cooldown suppressed. */
  scoreTimeMs: number;
}

/** Fire alarms and smoke detectors sound alike, so they share one alert and one cooldown. */
function getGroup(type: SoundType): SoundType {
  return type === 'smoke_detector' ? 'fire_alarm' : type;
}

/** Decides which classifier scores become alerts. */
export class DetectionFilter {
  private readonly groupStates = new Map<SoundType, GroupState>();

  /**
   * Returns the scores that fire an alert, most confident first, and starts
   * their cooldown. `nowMs` must be monotonic.
   */
  filterScores(
    scores: SoundScore[],
    rules: SoundRules,
    nowMs: number,
  ): SoundScore[] {
    const eligibleScores = scores
      .filter(({ type }) => rules[type].enabled)
      .filter(({ type, confidence }) => confidence >= rules[type].minConfidence)
      .sort((first, second) => second.confidence - first.confidence);
    const groups = new Set(eligibleScores.map(({ type }) => getGroup(type)));

    return [...groups].flatMap(group => {
      const groupScores = eligibleScores.filter(
        ({ type }) => getGroup(type) === group,
      );
      return this.selectAlert(group, groupScores, nowMs) ?? [];
    });
  }

  private selectAlert(
    group: SoundType,
    sortedScores: SoundScore[],
    nowMs: number,
  ): SoundScore | undefined {
    const state = this.groupStates.get(group);
    if (state && nowMs - state.alertTimeMs < COOLDOWN_MS) {
      state.scoreTimeMs = nowMs;
      return undefined;
    }

    // A continuing sound keeps its type; otherwise an acknowledged smoke detector could return as a new fire alarm.
    const continuingType =
      state && nowMs - state.scoreTimeMs < COOLDOWN_MS
        ? state.alertType
        : undefined;
    const alert =
      sortedScores.find(({ type }) => type === continuingType) ??
      sortedScores[0];
    this.groupStates.set(group, {
      alertType: alert.type,
      alertTimeMs: nowMs,
      scoreTimeMs: nowMs,
    });
    return alert;
  }
}
