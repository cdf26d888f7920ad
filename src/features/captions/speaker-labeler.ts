import { convertSamplesToMs } from '../../audio/audio-format';
import { sumVectors } from '../../audio/embedding/vector-math';
import {
  MAX_SPEAKER_COUNT,
  SpeakerTracker,
} from '../speakers/speaker-assignment';
import type { Speaker } from '../transcripts/transcript-records';
import { SerialQueue } from '../../services/serial-queue';
import type { FeatureApi } from '../../store/types';
import { resolveVoiceSpeaker } from '../transcripts/speakers';
import {
  recognizedSegmentsChanged,
  selectSegment,
  selectTranscript,
} from '../transcripts/transcripts-slice';

/** Bounds the audio that waits for a slow model. A segment past it keeps the neutral label. */
const MAX_PENDING_SEGMENT_COUNT = 16;

/** Labels the segments of one session in order. The other speakers' embeddings live only here. */
export class SpeakerLabeler {
  private readonly tracker: SpeakerTracker;
  private readonly queue = new SerialQueue();
  private pendingCount = 0;

  constructor(
    private readonly api: FeatureApi,
    private readonly sessionId: string,
    profileEmbedding: number[] | null,
  ) {
    this.tracker = new SpeakerTracker(
      profileEmbedding &&
        api.context.speakerEmbedder.projectEmbedding(profileEmbedding),
    );
  }

  /** Resolves to null if the segment keeps the neutral label. Never rejects. */
  async labelSegment(
    segmentId: string,
    audio: Float32Array,
  ): Promise<Speaker | null> {
    if (this.pendingCount === MAX_PENDING_SEGMENT_COUNT) {
      return null;
    }
    this.pendingCount += 1;
    const speaker = await this.queue
      .runTask(() => this.assignSpeaker(segmentId, audio))
      .catch(() => null);
    this.pendingCount -= 1;
    return speaker;
  }

  private async assignSpeaker(
    segmentId: string,
    audio: Float32Array,
  ): Promise<Speaker | null> {
    const { sessionId, tracker } = this;
    const { context, dispatch, getState } = this.api;
    const blocks = await context.speakerEmbedder.embedRecording(audio);
    const embedding = sumVectors(blocks.map(block => block.voiceVector));
    const transcript = selectTranscript(getState(), sessionId);
    if (transcript === undefined) {
      return null;
    }
    const voiceIndex = tracker.assignVoice(
      embedding,
      convertSamplesToMs(audio.length),
    );
    const voiceId =
      voiceIndex === 0 && !tracker.hasProfile ? MAX_SPEAKER_COUNT : voiceIndex;
    const segment = selectSegment(getState(), sessionId, segmentId);
    const segments = segment === undefined ? [] : [{ ...segment, voiceId }];
    dispatch(recognizedSegmentsChanged({ sessionId, segments }));
    return resolveVoiceSpeaker(transcript, voiceId);
  }
}
