import { CHUNK_SAMPLE_COUNT } from '../audio-format';
import { computeLevelDbfs } from '../level';
import type { ModelRunner } from '../model-runner';
import {
  LEGACY_EMBEDDING_LENGTH,
  type SpeakerEmbedder,
  type VoiceBlock,
} from './speaker-embedder';
import {
  embedWindow,
  WINDOW_BLOCK_COUNT,
  type AudioBlock,
} from './speaker-model';
import projection from './speaker-projection.generated.json';
import { multiplyMatrix } from './vector-math';
import { computeVoiceThreshold } from './voice-threshold';
import { WindowedStream, type EmbedderDependencies } from './windowed-stream';

const MAX_RECORDING_HOP_BLOCK_COUNT = 10;

function splitIntoBlocks(audio: Float32Array): AudioBlock[] {
  const blockCount = Math.floor(audio.length / CHUNK_SAMPLE_COUNT);
  return Array.from({ length: blockCount }, (_, blockIndex) => {
    const startIndex = blockIndex * CHUNK_SAMPLE_COUNT;
    const samples = audio.subarray(startIndex, startIndex + CHUNK_SAMPLE_COUNT);
    return { blockIndex, samples, levelDbfs: computeLevelDbfs(samples) };
  });
}

/** Covers `audio` with evenly spaced windows. */
async function embedRecording(
  runner: ModelRunner,
  audio: Float32Array,
): Promise<VoiceBlock[]> {
  const blocks = splitIntoBlocks(audio);
  if (blocks.length === 0) {
    return [];
  }
  const threshold = computeVoiceThreshold(
    blocks.map(({ levelDbfs }) => levelDbfs),
  );
  const excessCount = Math.max(0, blocks.length - WINDOW_BLOCK_COUNT);
  const hopCount = Math.ceil(excessCount / MAX_RECORDING_HOP_BLOCK_COUNT);
  const voiceBlocks: VoiceBlock[] = [];
  for (let hopIndex = 0; hopIndex <= hopCount; hopIndex++) {
    const endIndex =
      WINDOW_BLOCK_COUNT +
      Math.round((hopIndex * excessCount) / Math.max(1, hopCount));
    voiceBlocks.push(
      ...(await embedWindow(runner, blocks.slice(0, endIndex), threshold)),
    );
  }
  return voiceBlocks;
}

export function createSpeakerEmbedder(
  dependencies: EmbedderDependencies,
): SpeakerEmbedder {
  return {
    openStream: onBlocks => new WindowedStream(dependencies, onBlocks),
    embedRecording: audio => embedRecording(dependencies.runner, audio),
    projectEmbedding: embedding =>
      multiplyMatrix(
        embedding.length === LEGACY_EMBEDDING_LENGTH
          ? projection.legacyToVoice
          : projection.embeddingToVoice,
        embedding,
      ),
  };
}
