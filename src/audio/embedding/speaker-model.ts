import { CHUNK_SAMPLE_COUNT } from '../audio-format';
import type { ModelRunner } from '../model-runner';
import {
  EMBEDDING_LENGTH,
  VOICE_VECTOR_LENGTH,
  type VoiceBlock,
} from './speaker-embedder';
import { computeDotProduct } from './vector-math';
import type { VoiceThreshold } from './voice-threshold';

export const WINDOW_BLOCK_COUNT = 15;
/** Audio before a window's first block, which the model's first layer consumes. */
export const WINDOW_MARGIN_SAMPLE_COUNT = 320;
export const WINDOW_SAMPLE_COUNT =
  WINDOW_MARGIN_SAMPLE_COUNT + WINDOW_BLOCK_COUNT * CHUNK_SAMPLE_COUNT;

export interface AudioBlock {
  blockIndex: number;
  /** `CHUNK_SAMPLE_COUNT` samples at any scale: the model normalizes the level. */
  samples: Int16Array | Float32Array;
  levelDbfs: number;
}

/** The model input that ends with the last of `blocks`. Short audio is repeated: zero padding distorts the embedding. */
function createWindow(blocks: AudioBlock[]): Float32Array {
  const window = new Float32Array(WINDOW_SAMPLE_COUNT);
  let endIndex = window.length;
  for (let age = 0; endIndex > 0; age++) {
    const { samples } = blocks[blocks.length - 1 - (age % blocks.length)];
    const part = samples.subarray(-endIndex);
    endIndex -= part.length;
    window.set(part, endIndex);
  }
  return window;
}

/** Embeds those of the last `WINDOW_BLOCK_COUNT` blocks whose level exceeds `thresholdDbfs`. */
export async function embedWindow(
  runner: ModelRunner,
  blocks: AudioBlock[],
  { floorDbfs, peakDbfs, thresholdDbfs }: VoiceThreshold,
): Promise<VoiceBlock[]> {
  const output = await runner.runModel(createWindow(blocks));
  const rowLength = VOICE_VECTOR_LENGTH + EMBEDDING_LENGTH;
  if (output.length !== WINDOW_BLOCK_COUNT * rowLength) {
    throw new RangeError(
      `The speaker model returned ${output.length} values. Run "npm run models:prepare".`,
    );
  }
  const windowBlocks = blocks.slice(-WINDOW_BLOCK_COUNT);
  const firstRow = WINDOW_BLOCK_COUNT - windowBlocks.length;
  return windowBlocks.flatMap(({ blockIndex, levelDbfs }, index) => {
    if (levelDbfs <= thresholdDbfs) {
      return [];
    }
    const offset = (firstRow + index) * rowLength;
    const voiceVector = output.subarray(offset, offset + VOICE_VECTOR_LENGTH);
    // One NaN would corrupt a voice's mean for the rest of the session.
    if (!Number.isFinite(computeDotProduct(voiceVector, voiceVector))) {
      throw new RangeError('The speaker model returned a non-finite value.');
    }
    const embedding = output.subarray(
      offset + VOICE_VECTOR_LENGTH,
      offset + rowLength,
    );
    return [
      { blockIndex, voiceVector, embedding, snrDb: peakDbfs - floorDbfs },
    ];
  });
}
