import {
  computeDotProduct,
  normalizeVector,
  scaleVector,
} from '../../../audio/embedding/vector-math';
import { splitIntoRuns, type Block, type Segment } from './blocks';
import {
  combineSummaries,
  createComparisonVector,
  SPEAKER_SIMILARITY_THRESHOLD,
  summarizeSegment,
  USER_SIMILARITY_THRESHOLD,
  type SegmentSummary,
  type SpeechSummary,
} from './similarity';
import {
  MAX_SPEAKER_COUNT,
  USER_VOICE_ID,
  type VoiceCorrections,
  type VoiceId,
} from './speaker-timeline';
import { findBestPath } from './viterbi';

const VOICE_OFFSET = 0.54;
const PROFILE_OFFSET = 0.61;
const MIN_NEW_VOICE_BLOCK_COUNT = 20;
/** A shorter segment that has ended starts a voice only if it is clearly unlike all others. */
const MIN_DISTINCT_BLOCK_COUNT = 10;
const MAX_DISTINCT_SIMILARITY = 0.62;
const MIN_UPDATE_BLOCK_COUNT = 8;
/** The profile's weight in the user's running mean, in blocks. */
const PROFILE_WEIGHT = 10;

export interface Voice extends SpeechSummary {
  id: VoiceId;
}

/** The voices of a session. It is immutable, so a provisional assignment needs no undo. */
export interface VoiceSet {
  /** The voice profile's comparison vector. */
  profile: Float32Array | null;
  /** With a profile, this includes the user's. */
  voices: Voice[];
  nextVoiceId: VoiceId;
  corrections: VoiceCorrections;
}

export function createVoiceSet(profileVector: Float32Array | null): VoiceSet {
  return {
    profile:
      profileVector && createComparisonVector(profileVector, PROFILE_OFFSET),
    voices: profileVector
      ? [
          {
            id: USER_VOICE_ID,
            sum: scaleVector(normalizeVector(profileVector), PROFILE_WEIGHT),
            blockCount: 0,
            noisyBlockCount: 0,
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

function findJoinedIds({ corrections }: VoiceSet, id: VoiceId): VoiceId[] {
  return corrections.joinedVoiceIds.find(ids => ids.includes(id)) ?? [id];
}

export function countFreeSlots(voiceSet: VoiceSet): number {
  const speakerCount =
    new Set(voiceSet.voices.map(({ id }) => findJoinedIds(voiceSet, id)[0]))
      .size + voiceSet.corrections.manualSpeakerCount;
  return Math.max(0, MAX_SPEAKER_COUNT - speakerCount);
}

export function matchesProfile(
  { profile }: VoiceSet,
  { sum, offset }: SegmentSummary,
): boolean {
  return (
    profile !== null &&
    computeDotProduct(createComparisonVector(sum, offset), profile) >=
      USER_SIMILARITY_THRESHOLD
  );
}

function compareWithVoices({ voices }: VoiceSet, summary: SegmentSummary) {
  const vector = createComparisonVector(summary.sum, summary.offset);
  return voices.map(({ id, sum }) => {
    const similarity = computeDotProduct(
      vector,
      createComparisonVector(sum, VOICE_OFFSET),
    );
    const isMatch = similarity >= SPEAKER_SIMILARITY_THRESHOLD;
    return { id, similarity, isMatch };
  });
}

export function isDistinctVoice(
  voiceSet: VoiceSet,
  summary: SegmentSummary,
): boolean {
  return (
    summary.blockCount >= MIN_DISTINCT_BLOCK_COUNT &&
    compareWithVoices(voiceSet, summary).every(
      ({ similarity }) => similarity < MAX_DISTINCT_SIMILARITY,
    )
  );
}

/** The closest other voice. Below the threshold, one that the user joined with "You" does not count. */
function findClosestVoice(voiceSet: VoiceSet, summary: SegmentSummary) {
  return compareWithVoices(voiceSet, summary)
    .filter(
      ({ id, isMatch }) =>
        id !== USER_VOICE_ID &&
        (isMatch || !findJoinedIds(voiceSet, id).includes(USER_VOICE_ID)),
    )
    .sort((first, second) => second.similarity - first.similarity)
    .at(0);
}

function updateVoice(
  voiceSet: VoiceSet,
  voiceId: VoiceId,
  summary: SegmentSummary,
): VoiceSet {
  if (summary.blockCount < MIN_UPDATE_BLOCK_COUNT) {
    return voiceSet;
  }
  const voices = voiceSet.voices.map(voice =>
    voice.id === voiceId
      ? {
          id: voiceId,
          ...combineSummaries([voice, summary]),
        }
      : voice,
  );
  return { ...voiceSet, voices };
}

function addVoice(
  voiceSet: VoiceSet,
  { sum, blockCount, noisyBlockCount }: SegmentSummary,
): VoiceSet {
  const { voices, nextVoiceId: id } = voiceSet;
  return {
    ...voiceSet,
    voices: [...voices, { id, sum, blockCount, noisyBlockCount }],
    nextVoiceId: id + 1,
  };
}

/**
 * Adds `segment` to the user's voice, to a matching voice or to a new one. Returns
 * null while it matches none and may still grow long enough for a new voice.
 */
export function assignSegment(
  voiceSet: VoiceSet,
  segment: Segment,
  hasEnded: boolean,
): VoiceSet | null {
  const summary = summarizeSegment(segment);
  if (matchesProfile(voiceSet, summary)) {
    return updateVoice(voiceSet, USER_VOICE_ID, summary);
  }
  const closest = findClosestVoice(voiceSet, summary);
  if (closest?.isMatch) {
    return updateVoice(voiceSet, closest.id, summary);
  }
  if (countFreeSlots(voiceSet) === 0) {
    return voiceSet;
  }
  // Without another voice, even the shortest segment needs one for its label.
  const isDistinct =
    closest === undefined || isDistinctVoice(voiceSet, summary);
  if (segment.length >= MIN_NEW_VOICE_BLOCK_COUNT || (hasEnded && isDistinct)) {
    return addVoice(voiceSet, summary);
  }
  return hasEnded ? voiceSet : null;
}

/** The voice of each block. A run of blocks is the user's if, and only if, it matches the profile. */
export function labelBlocks(
  voiceSet: VoiceSet,
  blocks: Block[],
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
    const summary = summarizeSegment(segment);
    const { id } = voices[label];
    if (matchesProfile(voiceSet, summary)) {
      return segment.map(() => USER_VOICE_ID);
    }
    const otherId = findJoinedIds(voiceSet, id).includes(USER_VOICE_ID)
      ? findClosestVoice(voiceSet, summary)?.id
      : id;
    return segment.map(() => otherId ?? null);
  });
}
