import uuid from 'react-native-uuid';
import type { Detection } from './detection-repository';
import { pickSound, type Sound } from './sound';

/** A detection this soon after the previous one of its sound continues that episode. */
export const MAX_EPISODE_GAP_MS = 180_000;
/** Twice the cooldown, at which a continuous sound is detected. */
const MAX_CONTINUOUS_INTERVAL_MS = 20_000;
const MIN_CONTINUOUS_DURATION_MS = 60_000;

export function createDetection(
  score: Sound & { confidence: number },
  epochMs: number,
): Detection {
  const detectedAt = new Date(epochMs).toISOString();
  return {
    ...pickSound(score),
    id: uuid.v4(),
    confidence: score.confidence,
    detectedAt,
    lastDetectedAt: detectedAt,
    count: 1,
  };
}

export function continuesEpisode(
  episode: Detection,
  detection: Detection,
): boolean {
  const gapMs =
    Date.parse(detection.detectedAt) - Date.parse(episode.lastDetectedAt);
  return (
    episode.type === detection.type && gapMs >= 0 && gapMs <= MAX_EPISODE_GAP_MS
  );
}

export function extendEpisode(
  episode: Detection,
  detection: Detection,
): Detection {
  return {
    ...detection,
    id: episode.id,
    confidence: Math.max(episode.confidence, detection.confidence),
    detectedAt: episode.detectedAt,
    count: episode.count + 1,
  };
}

export function getEpisodeDurationMs({
  detectedAt,
  lastDetectedAt,
}: Detection): number {
  return Date.parse(lastDetectedAt) - Date.parse(detectedAt);
}

/** Whether the duration describes the episode better than the count does. */
export function isContinuousEpisode(episode: Detection): boolean {
  const durationMs = getEpisodeDurationMs(episode);
  return (
    durationMs >= MIN_CONTINUOUS_DURATION_MS &&
    durationMs <= (episode.count - 1) * MAX_CONTINUOUS_INTERVAL_MS
  );
}
