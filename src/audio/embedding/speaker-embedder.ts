import type { AudioChunk } from '../microphone/microphone';

/** Assignment appends an offset, and compares vectors of 64 values. */
export const VOICE_VECTOR_LENGTH = 63;
export const EMBEDDING_LENGTH = 192;
/** Version 1.0 stored the voice profile only in its own projection. */
export const LEGACY_EMBEDDING_LENGTH = 64;

/** The voice in one 100 ms capture chunk. Both vectors can be summed over blocks. */
export interface VoiceBlock {
  /** The chunk's first sample index, divided by `CHUNK_SAMPLE_COUNT`. */
  blockIndex: number;
  /** The projection of `embedding`, in which voices are compared. Its mean over a turn has a norm near 1. */
  voiceVector: Float32Array;
  /** In the pretrained model's own space, so it stays valid when the projection is retrained. */
  embedding: Float32Array;
  /** Of the surrounding speech's peaks over the noise floor. */
  snrDb: number;
}

/** Receives one window's blocks, oldest first, and the index at which the analyzed audio ends. */
export type BlockListener = (
  blocks: VoiceBlock[],
  endBlockIndex: number,
) => void;

export interface EmbeddingStream {
  addChunk(chunk: AudioChunk): void;
  /** Reports that a word was recognized. Sound without words is analyzed at half the cost. */
  confirmSpeech(): void;
  /** Resolves when the audio so far has been embedded. Never rejects. */
  flush(): Promise<void>;
}

/** Embeds voiced blocks only. Model windows overlap, so a block can be reported more than once. */
export interface SpeakerEmbedder {
  /** `onBlocks` is also called in silence, without blocks. A failed inference does not call it. */
  openStream(onBlocks: BlockListener): EmbeddingStream;
  /** `audio` is 16 kHz mono in [-1, 1]. Rejects if the model fails. */
  embedRecording(audio: Float32Array): Promise<VoiceBlock[]>;
  /** Maps an unprojected or a legacy embedding to its voice vector. */
  projectEmbedding(embedding: ArrayLike<number>): Float32Array;
}
