import type { VoiceBlock } from '../../../audio/embedding/speaker-embedder';
import type { VoiceId } from './speaker-timeline';

const FULL_PAUSE_BLOCK_COUNT = 4;
const RUN_PAUSE_BLOCK_COUNT = 10;

/** 100 ms of voiced audio. Its vectors are the means over the model windows that held it. */
export interface Block extends VoiceBlock {
  windowCount: number;
  /** The first block index of its committed segment. */
  segmentIndex: number | null;
  /** Null if the block holds no speech, or has no voice yet. */
  voiceId: VoiceId | null;
}

/** Blocks of one speaker, in order. It is never empty. */
export type Segment = Block[];

function countGapBlocks(blocks: Block[], index: number): number {
  return index === 0
    ? Infinity
    : blocks[index].blockIndex - blocks[index - 1].blockIndex - 1;
}

/** From 0 if `blocks[index]` directly follows the previous block, to 1 after a pause. */
export function getPauseWeight(blocks: Block[], index: number): number {
  return Math.min(1, countGapBlocks(blocks, index) / FULL_PAUSE_BLOCK_COUNT);
}

/** Splits `blocks` wherever consecutive `labels` differ, and at long pauses. */
export function splitIntoRuns<Label>(
  blocks: Block[],
  labels: Label[],
): { label: Label; segment: Segment }[] {
  const runs: { label: Label; segment: Segment }[] = [];
  labels.forEach((label, index) => {
    if (
      label !== labels[index - 1] ||
      countGapBlocks(blocks, index) >= RUN_PAUSE_BLOCK_COUNT
    ) {
      runs.push({ label, segment: [] });
    }
    runs[runs.length - 1].segment.push(blocks[index]);
  });
  return runs;
}

/** The index of the first of `blocks` at or after `blockIndex`, by binary search. */
export function findFirstBlock(blocks: Block[], blockIndex: number): number {
  let low = 0;
  let high = blocks.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (blocks[middle].blockIndex < blockIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
