import type { SoundScore } from '../../audio/sounds/sound-classifier';
import { isCustomSoundId, type CustomSoundId, type SoundId } from './sound';
import { getSoundDefinition } from './sound-catalog';
import { getRule, isUrgentSound, type SoundRules } from './sound-rules';

export const COOLDOWN_MS = 10_000;
/** For this long after a custom match, the classifier's window still holds the same audio. */
const CUSTOM_MATCH_OVERLAP_MS = 2_000;

interface Score {
  type: SoundId;
  confidence: number;
}

export interface CustomScore extends Score {
  type: CustomSoundId;
  /** Time from the start of the matched audio until now. */
  audioAgeMs: number;
}

interface GroupState {
  alertType: SoundId;
  alertTimeMs: number;
  /** Time of the newest eligible score, including those that the cooldown suppressed. */
  scoreTimeMs: number;
}

/** Fire alarms and smoke detectors sound alike, so they share one alert and one cooldown. */
function getGroup(type: SoundId): SoundId {
  return type === 'smoke_detector' ? 'fire_alarm' : type;
}

function isEligible({ type, confidence }: Score, rules: SoundRules): boolean {
  const { enabled, minConfidence } = getRule(rules, type);
  return enabled && confidence >= minConfidence;
}

/** A custom match never replaces a sound that is meant to wake the user. */
function isReplaceable(type: SoundId, rules: SoundRules): boolean {
  return !isCustomSoundId(type) && !isUrgentSound(type, getRule(rules, type));
}

/** Decides which scores become alerts. `nowMs` must be monotonic. */
export class DetectionFilter {
  private readonly groupStates = new Map<SoundId, GroupState>();
  private customMatchTimeMs = -Infinity;

  /** Returns the scores that fire an alert, most confident first, and starts their cooldown. */
  filterScores(
    scores: SoundScore[],
    rules: SoundRules,
    nowMs: number,
  ): SoundScore[] {
    const eligibleScores = scores
      .filter(score => isEligible(score, rules))
      .sort((first, second) => second.confidence - first.confidence);
    const groups = new Set(eligibleScores.map(({ type }) => getGroup(type)));
    const isCustomAudio =
      nowMs - this.customMatchTimeMs < CUSTOM_MATCH_OVERLAP_MS;

    return [...groups]
      .flatMap(group => {
        const groupScores = eligibleScores.filter(
          ({ type }) => getGroup(type) === group,
        );
        return this.selectAlert(group, groupScores, nowMs) ?? [];
      })
      .filter(({ type }) => !(isCustomAudio && isReplaceable(type, rules)));
  }

  /**
   * Returns null if `score` fires no alert. Otherwise starts its cooldown, and
   * returns the built-in types that have already alerted for the same audio.
   */
  filterCustomScore(
    score: CustomScore,
    rules: SoundRules,
    nowMs: number,
  ): { replacedTypes: SoundId[] } | null {
    if (!isEligible(score, rules)) {
      return null;
    }
    this.customMatchTimeMs = nowMs;
    if (this.selectAlert(score.type, [score], nowMs) === undefined) {
      return null;
    }
    const replacedTypes = [...this.groupStates.values()]
      .filter(({ alertTimeMs }) => nowMs - alertTimeMs <= score.audioAgeMs)
      .map(({ alertType }) => alertType)
      .filter(type => isReplaceable(type, rules));
    return { replacedTypes };
  }

  private selectAlert<Candidate extends Score>(
    group: SoundId,
    sortedScores: Candidate[],
    nowMs: number,
  ): Candidate | undefined {
    const state = this.groupStates.get(group);
    const { cooldownMs = COOLDOWN_MS } = getSoundDefinition(group);
    if (state && nowMs - state.alertTimeMs < cooldownMs) {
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
