import { convertSamplesToMs } from '../../src/audio/audio-format';
import type {
  Embedding,
  SpeakerEmbedder,
} from '../../src/audio/embedding/speaker-embedder';
import {
  checkCalibrationSample,
  computeVoiceProfile,
  isWeakCalibration,
} from '../../src/features/speakers/calibration/calibration-rules';
import type { CalibrationSampleResult } from '../../src/features/speakers/calibration/calibration-rules';
import {
  describeSpeaker,
  SpeakerTracker,
} from '../../src/features/speakers/speaker-assignment';

export interface LabelledConversation {
  labels: string[];
  calibration: 'skipped' | 'weak' | CalibrationSampleResult;
}

async function calibrateVoice(
  embedder: SpeakerEmbedder,
  recordings: Float32Array[],
): Promise<{
  status: LabelledConversation['calibration'];
  profile: Embedding | null;
}> {
  if (recordings.length === 0) {
    return { status: 'skipped', profile: null };
  }
  const embeddings: Embedding[] = [];
  for (const audio of recordings) {
    const status = checkCalibrationSample(audio);
    if (status !== 'accepted') {
      return { status, profile: null };
    }
    embeddings.push(await embedder.computeEmbedding(audio));
  }
  const { embedding, quality } = computeVoiceProfile(embeddings);
  return isWeakCalibration(quality)
    ? { status: 'weak', profile: null }
    : { status: 'accepted', profile: embedding };
}

/** Calibrates and labels one conversation by the app's rules. */
export async function labelConversation(
  embedder: SpeakerEmbedder,
  calibrationRecordings: Float32Array[],
  segments: Float32Array[],
): Promise<LabelledConversation> {
  const { status, profile } = await calibrateVoice(
    embedder,
    calibrationRecordings,
  );
  const tracker = new SpeakerTracker(profile);
  const labels: string[] = [];
  for (const audio of segments) {
    const colorIndex = tracker.assignSpeaker(
      await embedder.computeEmbedding(audio),
      convertSamplesToMs(audio.length),
    );
    const { isUser, number } = describeSpeaker(colorIndex, tracker.hasProfile);
    labels.push(isUser ? 'You' : `Speaker ${number}`);
  }
  return { labels, calibration: status };
}
