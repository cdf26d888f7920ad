import {
  normalizeVector,
  scaleVector,
  sumVectors,
} from '../../../audio/embedding/vector-math';
import { splitIntoRuns, sumVoiceVectors, type Segment } from './blocks';
import {
  computeSimilarity,
  getSegmentOffset,
  PROFILE_OFFSET,
  VOICE_OFFSET,
} from './similarity';
import {
  MAX_SPEAKER_COUNT,
  USER_VOICE_ID,
  type VoiceCorrections,
  type VoiceId,
} from './speaker-timeline';
import { findBestPath } from './viterbi';

const USER_SIMILARITY_THRESHOLD = 0.75;
export const SPEAKER_SIMILARITY_THRESHOLD = 0.7;
const MIN_NEW_VOICE_BLOCK_COUNT = 16;
const MIN_UPDATE_BLOCK_COUNT = 8;
/** The profile's weight in the user's running mean, in blocks. */
const PROFILE_WEIGHT = 10;

export interface Voice {
  id: VoiceId;
  /** Cosine similarity ignores scale, so the sum is equivalent to the running mean. */
  sum: Float32Array;
  blockCount: number;
}

/** The voices of a session. It is immutable, so a provisional assignment needs no undo. */
export interface VoiceSet {
  /** The voice profile as a unit vector. */
  profile: Float32Array | null;
  /** With a profile, this includes the user's. */
  voices: Voice[];
  nextVoiceId: VoiceId;
  corrections: VoiceCorrections;
}

export function createVoiceSet(profileVector: Float32Array | null): VoiceSet {
  const profile = profileVector && normalizeVector(profileVector);
  return {
    profile,
    voices: profile
      ? [
          {
            id: USER_VOICE_ID,
            sum: scaleVector(profile, PROFILE_WEIGHT),
            blockCount: 0,
          },
        ]
      : [],
    nextVoiceId: USER_VOICE_ID + 1,
    corrections: {
      joinedVoiceIds: [],
      confirmedVoiceIds: [],
      manualSpeakerCount: 0,
    },
  };
}

export function getOtherVoices({ voices }: VoiceSet): Voice[] {
  return voices.filter(({ id }) => id !== USER_VOICE_ID);
}

function findJoinedIds({ corrections }: VoiceSet, id: VoiceId): VoiceId[] {
  return corrections.joinedVoiceIds.find(ids => ids.includes(id)) ?? [id];
}

function hasFreeSlot(voiceSet: VoiceSet): boolean {
  const speakerCount = new Set(
    voiceSet.voices.map(({ id }) => findJoinedIds(voiceSet, id)[0]),
  ).size;
  return (
    speakerCount + voiceSet.corrections.manualSpeakerCount < MAX_SPEAKER_COUNT
  );
}

function matchesProfile(
  { profile }: VoiceSet,
  sum: Float32Array,
  blockCount: number,
): boolean {
  const offset = getSegmentOffset(blockCount);
  return (
    profile !== null &&
    computeSimilarity(sum, offset, profile, PROFILE_OFFSET) >=
      USER_SIMILARITY_THRESHOLD
  );
}

/** The closest other voice. Below the threshold, one that the user joined with "You" does not count. */
function findClosestVoice(
  voiceSet: VoiceSet,
  sum: Float32Array,
  blockCount: number,
): { id: VoiceId; isMatch: boolean } | undefined {
  const offset = getSegmentOffset(blockCount);
  return getOtherVoices(voiceSet)
    .map(({ id, sum: voiceSum }) => {
      const similarity = computeSimilarity(sum, offset, voiceSum, VOICE_OFFSET);
      const isMatch = similarity >= SPEAKER_SIMILARITY_THRESHOLD;
      return { id, similarity, isMatch };
    })
    .filter(
      ({ id, isMatch }) =>
        isMatch || !findJoinedIds(voiceSet, id).includes(USER_VOICE_ID),
    )
    .sort((first, second) => second.similarity - first.similarity)[0];
}

export function addToVoice(
  voiceSet: VoiceSet,
  voiceId: VoiceId,
  sum: Float32Array,
  blockCount: number,
): VoiceSet {
  const voices = voiceSet.voices.map(voice =>
    voice.id === voiceId
      ? {
          id: voiceId,
          sum: sumVectors([voice.sum, sum]),
          blockCount: voice.blockCount + blockCount,
        }
      : voice,
  );
  return { ...voiceSet, voices };
}

function addVoice(
  voiceSet: VoiceSet,
  sum: Float32Array,
  blockCount: number,
): VoiceSet {
  const { voices, nextVoiceId: id } = voiceSet;
  return {
    ...voiceSet,
    voices: [...voices, { id, sum, blockCount }],
    nextVoiceId: id + 1,
  };
}

/**
 * Adds `segment` to the user's voice, to a matching voice or to a new one.
 * `isDecided` is false while it matches none and may still grow into a new voice.
 */
export function assignSegment(
  voiceSet: VoiceSet,
  segment: Segment,
  hasEnded: boolean,
): { voiceSet: VoiceSet; isDecided: boolean } {
  const sum = sumVoiceVectors(segment);
  const blockCount = segment.length;
  const updateVoice = (id: VoiceId) => ({
    voiceSet:
      blockCount < MIN_UPDATE_BLOCK_COUNT
        ? voiceSet
        : addToVoice(voiceSet, id, sum, blockCount),
    isDecided: true,
  });

  if (matchesProfile(voiceSet, sum, blockCount)) {
    return updateVoice(USER_VOICE_ID);
  }
  const closest = findClosestVoice(voiceSet, sum, blockCount);
  if (closest?.isMatch) {
    return updateVoice(closest.id);
  }
  if (!hasFreeSlot(voiceSet)) {
    return { voiceSet, isDecided: true };
  }
  // Without another voice, even a short segment needs one for its label.
  return blockCount >= MIN_NEW_VOICE_BLOCK_COUNT || (hasEnded && !closest)
    ? { voiceSet: addVoice(voiceSet, sum, blockCount), isDecided: true }
    : { voiceSet, isDecided: hasEnded };
}

/** The voice of each block. A run of blocks is the user's if, and only if, it matches the profile. */
export function labelBlocks(
  voiceSet: VoiceSet,
  blocks: Segment,
): (VoiceId | null)[] {
  const { voices } = voiceSet;
  if (voices.length === 0) {
    return blocks.map(() => null);
  }
  const path = findBestPath(
    blocks,
    voices.map(({ sum }) => normalizeVector(sum)),
  );
  return splitIntoRuns(blocks, path).flatMap(({ label, segment }) => {
    const sum = sumVoiceVectors(segment);
    const { id } = voices[label];
    if (matchesProfile(voiceSet, sum, segment.length)) {
      return segment.map(() => USER_VOICE_ID);
    }
    const otherId = findJoinedIds(voiceSet, id).includes(USER_VOICE_ID)
      ? findClosestVoice(voiceSet, sum, segment.length)?.id
      : id;
    return segment.map(() => otherId ?? null);
  });
}
