import {
  isAlarmType,
  isEmergencyType,
} from '../../src/features/alerts/sound-rules';
import {
  convertMsToSamples,
  convertSamplesToMs,
} from '../../src/audio/audio-format';
import {
  SOUND_TYPES,
  type SoundType,
} from '../../src/audio/sounds/sound-classifier';
import { computeRms } from '../audio/augmentation';
import { FIRE_TYPES } from './recordings';
import type { ReplayDetection } from './replay-audio';

/** What a fire alarm or smoke detector is reported as until it is confirmed. */
const PRELIMINARY_TYPES: SoundType[] = ['timer', 'siren'];
const HOUR_MS = 3_600_000;
const ONSET_BLOCK_SAMPLE_COUNT = convertMsToSamples(20);
/** 20 dB below the loudest block. */
const ONSET_RMS_RATIO = 0.1;

/** What the app reported for one recording. */
export interface Outcome {
  type?: SoundType;
  durationMs: number;
  onsetMs: number;
  cleanDetections: ReplayDetection[];
  degradedDetections: ReplayDetection[];
}

type Condition = 'cleanDetections' | 'degradedDetections';

export function findOnsetMs(audio: Float32Array): number {
  const size = ONSET_BLOCK_SAMPLE_COUNT;
  const blockRmsValues = Array.from(
    { length: audio.length / size },
    (_, index) => computeRms(audio.subarray(index * size, (index + 1) * size)),
  );
  const minRms = ONSET_RMS_RATIO * Math.max(...blockRmsValues);
  return convertSamplesToMs(
    size * blockRmsValues.findIndex(rms => rms >= minRms),
  );
}

/** Fire alarms and smoke detectors count for each other. */
function isCorrect({ type }: Outcome, detection: ReplayDetection): boolean {
  return (
    detection.type === type ||
    (FIRE_TYPES.includes(detection.type) &&
      FIRE_TYPES.some(fireType => fireType === type))
  );
}

function isWrongType(outcome: Outcome, detection: ReplayDetection): boolean {
  const isPreliminary =
    FIRE_TYPES.some(type => type === outcome.type) &&
    PRELIMINARY_TYPES.includes(detection.type);
  return !isCorrect(outcome, detection) && !isPreliminary;
}

function findHit(
  outcome: Outcome,
  condition: Condition,
): ReplayDetection | undefined {
  return outcome[condition].find(detection => isCorrect(outcome, detection));
}

function countHits(outcomes: Outcome[], condition: Condition): number {
  return outcomes.filter(outcome => findHit(outcome, condition)).length;
}

function computeMedianLatencyMs(
  outcomes: Outcome[],
  condition: Condition,
): number {
  const latenciesMs = outcomes
    .flatMap(outcome => {
      const hit = findHit(outcome, condition);
      return hit ? hit.timeMs - outcome.onsetMs : [];
    })
    .sort((first, second) => first - second);
  return latenciesMs[Math.floor(latenciesMs.length / 2)];
}

/** Prints the figures of each type, then the summary as one JSON line. Recall is the mean over the types. */
export function printReport(title: string, outcomes: Outcome[]): void {
  const positives = outcomes.filter(({ type }) => type);
  const negatives = outcomes.filter(({ type }) => !type);
  const falseAlertTypes = negatives.flatMap(({ cleanDetections }) =>
    cleanDetections.map(({ type }) => type),
  );
  const rows = SOUND_TYPES.map(type => {
    const typeOutcomes = positives.filter(outcome => outcome.type === type);
    return {
      type,
      recordings: typeOutcomes.length,
      clean: countHits(typeOutcomes, 'cleanDetections'),
      degraded: countHits(typeOutcomes, 'degradedDetections'),
      falseAlerts: falseAlertTypes.filter(alertType => alertType === type)
        .length,
    };
  });
  const computeRecall = (column: 'clean' | 'degraded'): number => {
    const recalls = rows
      .filter(row => row.recordings > 0)
      .map(row => row[column] / row.recordings);
    return recalls.reduce((sum, recall) => sum + recall) / recalls.length;
  };
  const fireOutcomes = positives.filter(
    ({ type }) => type && FIRE_TYPES.includes(type),
  );
  const wrongTypeOutcomes = positives.filter(outcome =>
    outcome.cleanDetections.some(detection => isWrongType(outcome, detection)),
  );
  const negativeHours =
    negatives.reduce((sum, { durationMs }) => sum + durationMs, 0) / HOUR_MS;
  const summary = {
    cleanRecall: computeRecall('clean'),
    degradedRecall: computeRecall('degraded'),
    fireRecall:
      countHits(fireOutcomes, 'cleanDetections') / fireOutcomes.length,
    wrongTypeRate: wrongTypeOutcomes.length / positives.length,
    negativeHours,
    falseAlertsPerHour: falseAlertTypes.length / negativeHours,
    emergencyFalseAlertsPerHour:
      falseAlertTypes.filter(isEmergencyType).length / negativeHours,
    falseAlarmCount: falseAlertTypes.filter(isAlarmType).length,
    cleanMedianLatencyMs: computeMedianLatencyMs(positives, 'cleanDetections'),
    degradedMedianLatencyMs: computeMedianLatencyMs(
      positives,
      'degradedDetections',
    ),
  };

  console.log(`\n${title}`);
  console.table(rows);
  console.log(
    JSON.stringify(summary, (_, value) =>
      typeof value === 'number' ? Number(value.toFixed(3)) : value,
    ),
  );
}
