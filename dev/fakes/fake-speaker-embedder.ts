import { CHUNK_SAMPLE_COUNT } from '../../src/audio/audio-format';
import {
  EMBEDDING_LENGTH,
  VOICE_VECTOR_LENGTH,
  type BlockListener,
  type EmbeddingStream,
  type SpeakerEmbedder,
  type VoiceBlock,
} from '../../src/audio/embedding/speaker-embedder';
import type { Clock } from '../../src/services/clock';

export const USER_VOICE = 0;

/** `emitVoice` reports this much silence after its range, which ends the segment. */
const PAUSE_BLOCK_COUNT = 10;
/** A clearer voice than the model's, so that scripted labels are certain. */
const BLOCK_NORM = 2;
const SNR_DB = 30;

/** Each voice from 0 to 62 has a fixed vector that is orthogonal to the others. */
export function createVoiceEmbedding(voice: number): number[] {
  const embedding = new Array<number>(EMBEDDING_LENGTH).fill(0);
  embedding[voice] = BLOCK_NORM;
  return embedding;
}

export function createVoiceBlocks(
  voice: number,
  startIndex: number,
  endIndex: number,
): VoiceBlock[] {
  const embedding = Float32Array.from(createVoiceEmbedding(voice));
  const voiceVector = embedding.slice(0, VOICE_VECTOR_LENGTH);
  return Array.from({ length: endIndex - startIndex }, (_, index) => ({
    blockIndex: startIndex + index,
    voiceVector,
    embedding,
    snrDb: SNR_DB,
  }));
}

/** Reports scripted voices to the newest stream, whatever its audio holds. */
export class FakeSpeakerEmbedder implements SpeakerEmbedder {
  shouldFail = false;
  /** Delays each result. With 0, results are synchronous. */
  inferenceMs = 0;
  /** The voices of the next recordings from the microphone. After them, it is the user's. */
  microphoneVoices: number[] = [];

  private liveVoice: number | null = null;
  private onBlocks?: BlockListener;
  private lastResult = Promise.resolve();

  constructor(private readonly clock: Clock) {}

  /** Attributes the microphone's chunks to `voice` from now on, or with null to silence. */
  setVoice(voice: number | null): void {
    this.liveVoice = voice;
  }

  /** Attributes a range of samples to `voice` at once, followed by a pause. */
  emitVoice(
    range: { startSampleIndex: number; endSampleIndex: number },
    voice: number,
  ): void {
    const startIndex = Math.floor(range.startSampleIndex / CHUNK_SAMPLE_COUNT);
    const endIndex = Math.ceil(range.endSampleIndex / CHUNK_SAMPLE_COUNT);
    this.emitBlocks(
      createVoiceBlocks(voice, startIndex, endIndex),
      endIndex + PAUSE_BLOCK_COUNT,
    );
  }

  openStream(onBlocks: BlockListener): EmbeddingStream {
    this.onBlocks = onBlocks;
    let hasLiveVoice = false;
    return {
      addChunk: ({ startSampleIndex }) => {
        const { liveVoice } = this;
        const index = startSampleIndex / CHUNK_SAMPLE_COUNT;
        // The ranges of `emitVoice` need not follow the microphone's sample count.
        hasLiveVoice ||= liveVoice !== null;
        if (hasLiveVoice) {
          this.emitBlocks(
            liveVoice === null
              ? []
              : createVoiceBlocks(liveVoice, index, index + 1),
            index + 1,
          );
        }
      },
      confirmSpeech() {},
      flush: () => this.lastResult,
    };
  }

  async embedRecording(audio: Float32Array): Promise<VoiceBlock[]> {
    if (this.shouldFail) {
      throw new Error('embedRecording failed: shouldFail=true');
    }
    return createVoiceBlocks(
      this.microphoneVoices.shift() ?? USER_VOICE,
      0,
      Math.floor(audio.length / CHUNK_SAMPLE_COUNT),
    );
  }

  projectEmbedding(embedding: ArrayLike<number>): Float32Array {
    return Float32Array.from(embedding).slice(0, VOICE_VECTOR_LENGTH);
  }

  private emitBlocks(blocks: VoiceBlock[], endBlockIndex: number): void {
    const { onBlocks } = this;
    if (this.shouldFail) {
      return;
    }
    if (this.inferenceMs === 0) {
      onBlocks?.(blocks, endBlockIndex);
      return;
    }
    this.lastResult = new Promise(resolve => {
      this.clock.setTimeout(() => {
        onBlocks?.(blocks, endBlockIndex);
        resolve();
      }, this.inferenceMs);
    });
  }
}
