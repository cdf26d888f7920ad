export const EMBEDDING_LENGTH = 64;

/** `EMBEDDING_LENGTH` values that describe a voice. */
export type Embedding = number[];

export interface SpeakerEmbedder {
  /** `audio` is 16 kHz mono in [-1, 1]. Rejects if it is empty or the model fails. */
  computeEmbedding(audio: Float32Array): Promise<Embedding>;
}
