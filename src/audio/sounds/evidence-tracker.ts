import { clampToUnit } from './feature-math';
import { HOP_SAMPLE_COUNT, type WindowObservation } from './head-features';
import type { HeadOutput } from './sound-head';

interface EvidenceRule {
  /** Share of the evidence that remains after one 0.5 s hop. A false alert is mostly one window long. */
  retention: number;
  /** Added while music plays, whose single notes resemble bells, beeps and horns. */
  musicLogit?: number;
  /** Added while people talk, which lowers YAMNet's scores for the sound. */
  speechLogit?: number;
}

const LASTING_SOUND: EvidenceRule = { retention: 0.5 };
const TONAL_SOUND: EvidenceRule = { ...LASTING_SOUND, musicLogit: -5 };

const EVIDENCE_RULES: Partial<Record<HeadOutput, EvidenceRule>> = {
  siren: TONAL_SOUND,
  doorbell: TONAL_SOUND,
  phone_ring: TONAL_SOUND,
  timer: TONAL_SOUND,
  car_horn: TONAL_SOUND,
  dog_bark: LASTING_SOUND,
  water_running: LASTING_SOUND,
  baby_cry: { ...LASTING_SOUND, speechLogit: 3 },
  knock: { retention: 0, speechLogit: 1.5 },
};
const DEFAULT_RULE: EvidenceRule = { retention: 0 };

/** The logit of an absent sound. Lower ones would delay the alert when it starts. */
const ABSENT_LOGIT = -5;

const SPEECH_CLASS_INDEX = 0;
const MUSIC_CLASS_INDEX = 132;
const BACKGROUND_RETENTION = 0.85;
/** In the training scenes, 90% of the windows of music exceed this average, and 90% of those of doorbells do not. */
const MIN_MUSIC_AVERAGE = 0.25;
const FULL_MUSIC_AVERAGE = 0.5;
const FULL_SPEECH_AVERAGE = 0.15;

/** Combines the head's logits over consecutive windows, and with the background. */
export class EvidenceTracker {
  private readonly rules: EvidenceRule[];
  /** For each output, the moving average of its logit above `ABSENT_LOGIT`. */
  private averages: number[];
  private musicAverage = 0;
  private speechAverage = 0;
  private previousEndSampleIndex = -Infinity;

  constructor(outputs: HeadOutput[]) {
    this.rules = outputs.map(output => EVIDENCE_RULES[output] ?? DEFAULT_RULE);
    this.averages = outputs.map(() => 0);
  }

  /** Returns the evidence for each output, as a logit. */
  addWindow(
    logits: number[],
    { classScores, endSampleIndex }: Omit<WindowObservation, 'signalFeatures'>,
  ): number[] {
    const hopCount =
      (endSampleIndex - this.previousEndSampleIndex) / HOP_SAMPLE_COUNT;
    this.previousEndSampleIndex = endSampleIndex;
    const updateAverage = (
      average: number,
      value: number,
      retention: number,
    ): number => average * retention ** hopCount + (1 - retention) * value;

    this.musicAverage = updateAverage(
      this.musicAverage,
      classScores[MUSIC_CLASS_INDEX],
      BACKGROUND_RETENTION,
    );
    this.speechAverage = updateAverage(
      this.speechAverage,
      classScores[SPEECH_CLASS_INDEX],
      BACKGROUND_RETENTION,
    );
    this.averages = this.rules.map(({ retention }, index) =>
      updateAverage(
        this.averages[index],
        Math.max(0, logits[index] - ABSENT_LOGIT),
        retention,
      ),
    );

    const musicShare = clampToUnit(
      (this.musicAverage - MIN_MUSIC_AVERAGE) /
        (FULL_MUSIC_AVERAGE - MIN_MUSIC_AVERAGE),
    );
    const speechShare = clampToUnit(this.speechAverage / FULL_SPEECH_AVERAGE);
    return this.rules.map(
      ({ musicLogit = 0, speechLogit = 0 }, index) =>
        ABSENT_LOGIT +
        this.averages[index] +
        musicShare * musicLogit +
        speechShare * speechLogit,
    );
  }
}
