import { findFirstBlock, type Block } from './blocks';
import type { VoiceId } from './speaker-timeline';
import type { WordPosition } from './word-locator';

/** Reaches across a word that was too quiet to be voiced, and audio that a slow model skipped. */
const MAX_DISTANCE_BLOCK_COUNT = 20;
const NEAR_DEVIATION_COUNT = 2.5;

function countVotes(
  blocks: Block[],
  { center, deviation }: WordPosition,
  radius: number,
): VoiceId | null {
  const votes = new Map<VoiceId, number>();
  let bestVoiceId: VoiceId | null = null;
  let bestVote = -1;
  const endIndex = findFirstBlock(blocks, center + radius);
  for (
    let index = findFirstBlock(blocks, center - radius - 1);
    index < endIndex;
    index++
  ) {
    const { blockIndex, voiceId } = blocks[index];
    if (voiceId !== null) {
      const distance = (blockIndex + 0.5 - center) / deviation;
      const vote = (votes.get(voiceId) ?? 0) + Math.exp(-0.5 * distance ** 2);
      votes.set(voiceId, vote);
      if (vote > bestVote) {
        bestVote = vote;
        bestVoiceId = voiceId;
      }
    }
  }
  return bestVoiceId;
}

/** The voice of the blocks around a word, weighted by their distance from it. */
export function findWordVoice(
  blocks: Block[],
  position: WordPosition,
): VoiceId | null {
  return (
    countVotes(blocks, position, NEAR_DEVIATION_COUNT * position.deviation) ??
    countVotes(blocks, position, MAX_DISTANCE_BLOCK_COUNT)
  );
}
