import type { VoiceBlock } from '../../../audio/embedding/speaker-embedder';
import { accumulateVector } from '../../../audio/embedding/vector-math';
import { findFirstBlock, type Block, type Segment } from './blocks';
import { detectSegments } from './change-detection';
import type { KnownPerson } from './person-matching';
import { refineLabels } from './refinement';
import type { VoiceCorrections } from './speaker-timeline';
import {
  assignSegment,
  createVoiceSet,
  labelBlocks,
  type Voice,
  type VoiceSet,
} from './voice-set';

/** A segment that ended this long before the newest block is committed. */
const COMMIT_DELAY_BLOCK_COUNT = 30;
const MAX_SEGMENT_BLOCK_COUNT = 80;
/** A younger block counts as speech without a word, which may still arrive. */
const WORD_DELAY_BLOCK_COUNT = 9;
/** Sound that gets no word within this time is not speech. */
const MAX_PENDING_BLOCK_COUNT = 300;
export const END_PAUSE_BLOCK_COUNT = 7;

function getEndIndex(segment: Segment): number {
  return segment[segment.length - 1].blockIndex + 1;
}

/** Bounds the pending blocks during a monologue. */
function splitLongSegment(segment: Segment): Segment[] {
  return segment.length < MAX_SEGMENT_BLOCK_COUNT + COMMIT_DELAY_BLOCK_COUNT
    ? [segment]
    : [
        segment.slice(0, MAX_SEGMENT_BLOCK_COUNT),
        ...splitLongSegment(segment.slice(MAX_SEGMENT_BLOCK_COUNT)),
      ];
}

function averageInto(mean: Float32Array, vector: Float32Array, count: number) {
  accumulateVector(mean, mean, -1 / count);
  accumulateVector(mean, vector, 1 / count);
}

/**
 * Gives each block a voice. The newest blocks are pending: every update segments
 * and assigns them again. Committed blocks keep their voice until `finish`.
 */
export class BlockLabeler {
  /** The committed blocks, then the pending ones. */
  readonly blocks: Block[] = [];
  /** Labels from this block index on are not known yet. */
  labelledEndIndex = 0;
  /** Includes the provisional voices of the pending blocks. */
  voices: Voice[] = [];

  private committedEndIndex = 0;
  private committedVoiceSet: VoiceSet;
  private readonly spokenIndexes = new Set<number>();

  constructor(profileVector: Float32Array | null) {
    this.committedVoiceSet = createVoiceSet(profileVector);
  }

  setCorrections(corrections: VoiceCorrections): void {
    this.committedVoiceSet = { ...this.committedVoiceSet, corrections };
  }

  /** Marks blocks as speech. Returns whether that includes a pending block that had been left out. */
  markSpoken(startIndex: number, endIndex: number): boolean {
    const firstIndex = Math.max(startIndex, this.committedEndIndex);
    let hasAddedBlock = false;
    for (let blockIndex = firstIndex; blockIndex < endIndex; blockIndex++) {
      if (!this.spokenIndexes.has(blockIndex)) {
        this.spokenIndexes.add(blockIndex);
        const block = this.blocks.at(findFirstBlock(this.blocks, blockIndex));
        hasAddedBlock ||=
          block?.blockIndex === blockIndex && block.voiceId === null;
      }
    }
    return hasAddedBlock;
  }

  addBlocks(voiceBlocks: VoiceBlock[]): void {
    const { blocks } = this;
    for (const { blockIndex, voiceVector, embedding, snrDb } of voiceBlocks) {
      if (blockIndex < this.committedEndIndex) {
        continue;
      }
      const index = findFirstBlock(blocks, blockIndex);
      const block = blocks.at(index);
      if (block?.blockIndex === blockIndex) {
        block.windowCount += 1;
        averageInto(block.voiceVector, voiceVector, block.windowCount);
        averageInto(block.embedding, embedding, block.windowCount);
      } else {
        blocks.splice(index, 0, {
          blockIndex,
          voiceVector: voiceVector.slice(),
          embedding: embedding.slice(),
          snrDb,
          windowCount: 1,
          segmentIndex: null,
          voiceId: null,
        });
      }
    }
  }

  /**
   * Labels the pending blocks and commits the older segments. The analyzed audio ends
   * at `endIndex`. Returns the first block index whose label may have changed, or null.
   */
  updateLabels(endIndex: number): number | null {
    const { blocks } = this;
    const pendingBlocks = blocks.slice(
      findFirstBlock(blocks, this.committedEndIndex),
    );
    const speechBlocks = pendingBlocks.filter(
      ({ blockIndex }) =>
        blockIndex >= endIndex - WORD_DELAY_BLOCK_COUNT ||
        this.spokenIndexes.has(blockIndex),
    );

    const changedIndex = Math.min(
      this.labelledEndIndex,
      speechBlocks.at(0)?.blockIndex ?? Infinity,
    );
    let voiceSet = this.committedVoiceSet;
    this.labelledEndIndex = endIndex;
    const segments = detectSegments(speechBlocks).flatMap(splitLongSegment);
    for (const segment of segments) {
      const ageBlockCount = endIndex - getEndIndex(segment);
      const hasEnded =
        segment !== segments.at(-1) || ageBlockCount >= END_PAUSE_BLOCK_COUNT;
      const nextVoiceSet = assignSegment(voiceSet, segment, hasEnded);
      if (nextVoiceSet === null) {
        this.labelledEndIndex = segment[0].blockIndex;
        break;
      }
      voiceSet = nextVoiceSet;
      if (ageBlockCount >= COMMIT_DELAY_BLOCK_COUNT) {
        this.commitSegment(segment, voiceSet);
      }
    }

    this.voices = voiceSet.voices;
    pendingBlocks.forEach(block => {
      block.voiceId = null;
    });
    labelBlocks(voiceSet, speechBlocks).forEach((voiceId, index) => {
      speechBlocks[index].voiceId = voiceId;
    });
    this.committedEndIndex = Math.max(
      this.committedEndIndex,
      endIndex - MAX_PENDING_BLOCK_COUNT,
    );
    return speechBlocks.length > 0 ? changedIndex : null;
  }

  /** Removes and returns the blocks before `blockIndex`, which must be committed. */
  removeBlocksBefore(blockIndex: number): Block[] {
    // A set iterates in insertion order, which is nearly ascending.
    for (const spokenIndex of this.spokenIndexes) {
      if (spokenIndex >= blockIndex) {
        break;
      }
      this.spokenIndexes.delete(spokenIndex);
    }
    return this.blocks.splice(0, findFirstBlock(this.blocks, blockIndex));
  }

  /** Commits every block, then refines all labels. */
  finish(endIndex: number, people: KnownPerson[] = []): void {
    this.updateLabels(endIndex + COMMIT_DELAY_BLOCK_COUNT);
    this.voices = refineLabels(
      this.committedVoiceSet,
      this.blocks.filter(({ blockIndex }) =>
        this.spokenIndexes.has(blockIndex),
      ),
      people,
    );
  }

  private commitSegment(segment: Segment, voiceSet: VoiceSet): void {
    this.committedVoiceSet = voiceSet;
    this.committedEndIndex = getEndIndex(segment);
    segment.forEach(block => {
      block.segmentIndex = segment[0].blockIndex;
    });
  }
}
