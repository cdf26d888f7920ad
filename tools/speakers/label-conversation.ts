import { CHUNK_SAMPLE_COUNT } from '../../src/audio/audio-format';
import type { SpeakerEmbedder } from '../../src/audio/embedding/speaker-embedder';
import { BlockLabeler } from '../../src/features/speakers/timeline/block-labeler';
import { USER_VOICE_ID } from '../../src/features/speakers/timeline/speaker-timeline';
import { findWordVoice } from '../../src/features/speakers/timeline/word-votes';
import { calibrateVoice, type CalibrationStatus } from './calibrate-voice';

/** Silence between consecutive segments. */
const GAP_BLOCK_COUNT = 30;

export interface LabelledConversation {
  /** Null for a segment without speech. */
  labels: (string | null)[];
  calibration: CalibrationStatus;
}

/** Labels separate recordings with the app's `BlockLabeler`, as if they were spoken in turn. */
export async function labelConversation(
  embedder: SpeakerEmbedder,
  calibrationRecordings: Float32Array[],
  segments: Float32Array[],
): Promise<LabelledConversation> {
  const { status, profile } = await calibrateVoice(
    embedder,
    calibrationRecordings,
  );
  const labeler = new BlockLabeler(
    profile && embedder.projectEmbedding(profile.embedding),
  );
  const positions = [];
  let startIndex = 0;
  for (const audio of segments) {
    const blockCount = Math.floor(audio.length / CHUNK_SAMPLE_COUNT);
    labeler.addBlocks(
      (await embedder.embedRecording(audio)).map(block => ({
        ...block,
        blockIndex: startIndex + block.blockIndex,
      })),
    );
    labeler.markSpoken(startIndex, startIndex + blockCount);
    positions.push({
      center: startIndex + blockCount / 2,
      deviation: blockCount / 4,
    });
    startIndex += blockCount + GAP_BLOCK_COUNT;
    labeler.updateLabels(startIndex);
  }
  labeler.finish(startIndex);

  const voiceIds = positions.map(position =>
    findWordVoice(labeler.blocks, position),
  );
  const otherIds = [...new Set(voiceIds)].filter(
    id => id !== null && id !== USER_VOICE_ID,
  );
  const firstNumber = profile === null ? 1 : 2;
  const labels = voiceIds.map(id => {
    if (id === null) {
      return null;
    }
    return id === USER_VOICE_ID
      ? 'You'
      : `Speaker ${firstNumber + otherIds.indexOf(id)}`;
  });
  return { labels, calibration: status };
}
