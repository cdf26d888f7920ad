import type { SpeakerEmbedder } from '../../src/audio/embedding/speaker-embedder';
import {
  checkCalibrationSample,
  computeVoiceProfile,
  embedCalibrationSample,
  isWeakCalibration,
  type CalibrationResult,
  type CalibrationSampleResult,
} from '../../src/features/speakers/calibration/calibration-rules';

export type CalibrationStatus = 'skipped' | 'weak' | CalibrationSampleResult;

/** Calibrates from three recordings, or none, by the app's rules. */
export async function calibrateVoice(
  embedder: SpeakerEmbedder,
  recordings: Float32Array[],
): Promise<{ status: CalibrationStatus; profile: CalibrationResult | null }> {
  if (recordings.length === 0) {
    return { status: 'skipped', profile: null };
  }
  const embeddings: number[][] = [];
  for (const audio of recordings) {
    const status = checkCalibrationSample(audio);
    if (status !== 'accepted') {
      return { status, profile: null };
    }
    const embedding = await embedCalibrationSample(embedder, audio);
    if (embedding === null) {
      return { status: 'tooQuiet', profile: null };
    }
    embeddings.push(embedding);
  }
  const profile = computeVoiceProfile(embedder, embeddings);
  return isWeakCalibration(profile.quality)
    ? { status: 'weak', profile: null }
    : { status: 'accepted', profile };
}
