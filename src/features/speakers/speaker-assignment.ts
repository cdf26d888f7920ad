import {
  sumVectors,
  computeCosineSimilarity,
} from '../../audio/embedding/vector-math';

type Embedding = ArrayLike<number>;

/** Speakers per session, including the user. Color indexes are below this value. */
export const MAX_SPEAKER_COUNT = 6;

const USER_COLOR_INDEX = 0;
const USER_SIMILARITY_THRESHOLD = 0.75;
const SPEAKER_SIMILARITY_THRESHOLD = 0.7;
const MIN_RELIABLE_DURATION_MS = 1_000;

interface TrackedSpeaker {
  colorIndex: number;
  /** Cosine similarity ignores scale, so the sum is equivalent to the running mean. */
  embeddingSum: Embedding;
}

export interface SpeakerDescription {
  isUser: boolean;
  /** The N of the default label "Speaker N". The user counts as 1. */
  number: number;
}

export function describeSpeaker(
  colorIndex: number,
  hasProfile: boolean,
): SpeakerDescription {
  if (hasProfile) {
    return { isUser: colorIndex === USER_COLOR_INDEX, number: colorIndex + 1 };
  }
  return {
    isUser: false,
    number: colorIndex === USER_COLOR_INDEX ? MAX_SPEAKER_COUNT : colorIndex,
  };
}

export function resolveMerges(
  colorIndex: number,
  merges: Record<number, number>,
): number {
  let resolvedIndex = colorIndex;
  // No chain is longer than the speaker count; the bound also terminates a cycle.
  for (let step = 0; step < MAX_SPEAKER_COUNT; step++) {
    resolvedIndex = merges[resolvedIndex] ?? resolvedIndex;
  }
  return resolvedIndex;
}

function findClosestSpeaker(
  speakers: TrackedSpeaker[],
  embedding: Embedding,
): { speaker: TrackedSpeaker; similarity: number } | undefined {
  return speakers
    .map(speaker => ({
      speaker,
      similarity: computeCosineSimilarity(embedding, speaker.embeddingSum),
    }))
    .sort((first, second) => second.similarity - first.similarity)[0];
}

/**
 * Assigns the segments of one session to speakers, identified by color index.
 * With a voice profile, 0 is the user and others get 1 to 5 in order of
 * appearance. Without one, the sixth speaker gets the unused 0.
 */
export class SpeakerTracker {
  readonly hasProfile: boolean;
  private readonly profileEmbedding: Embedding | null;
  private readonly otherSpeakers: TrackedSpeaker[] = [];
  private merges: Record<number, number> = {};

  constructor(profileEmbedding: Embedding | null) {
    this.profileEmbedding = profileEmbedding;
    this.hasProfile = profileEmbedding !== null;
  }

  /** Returns the color index of the speaker of a segment with `durationMs` of audio. */
  assignSpeaker(embedding: Embedding, durationMs: number): number {
    return resolveMerges(this.assignVoice(embedding, durationMs), this.merges);
  }

  /** Like `assignSpeaker`, but returns the voice's own color index, before merges. */
  assignVoice(embedding: Embedding, durationMs: number): number {
    return this.matchesProfile(embedding)
      ? USER_COLOR_INDEX
      : this.assignOtherSpeaker(embedding, durationMs);
  }

  /**
   * Replaces the map from a merged speaker's color index to its target's.
   * Merged speakers keep separate means, so removing an entry undoes the merge.
   */
  setMerges(merges: Record<number, number>): void {
    this.merges = merges;
  }

  private matchesProfile(embedding: Embedding): boolean {
    return (
      this.profileEmbedding !== null &&
      computeCosineSimilarity(embedding, this.profileEmbedding) >=
        USER_SIMILARITY_THRESHOLD
    );
  }

  private assignOtherSpeaker(embedding: Embedding, durationMs: number): number {
    const closest = findClosestSpeaker(this.otherSpeakers, embedding);
    if (!closest) {
      return this.addSpeaker(embedding);
    }
    if (closest.similarity >= SPEAKER_SIMILARITY_THRESHOLD) {
      return this.updateMean(closest.speaker, embedding);
    }

    // An unmatched embedding must not resolve to the user through a merge.
    const fallback = findClosestSpeaker(
      this.otherSpeakers.filter(speaker => !this.isMergedIntoUser(speaker)),
      embedding,
    );
    if (fallback && durationMs < MIN_RELIABLE_DURATION_MS) {
      return fallback.speaker.colorIndex;
    }
    return this.isAtSpeakerLimit()
      ? this.updateMean((fallback ?? closest).speaker, embedding)
      : this.addSpeaker(embedding);
  }

  private isAtSpeakerLimit(): boolean {
    const userCount = this.hasProfile ? 1 : 0;
    return this.otherSpeakers.length + userCount === MAX_SPEAKER_COUNT;
  }

  private isMergedIntoUser({ colorIndex }: TrackedSpeaker): boolean {
    return describeSpeaker(
      resolveMerges(colorIndex, this.merges),
      this.hasProfile,
    ).isUser;
  }

  private addSpeaker(embedding: Embedding): number {
    const colorIndex = (this.otherSpeakers.length + 1) % MAX_SPEAKER_COUNT;
    this.otherSpeakers.push({ colorIndex, embeddingSum: embedding });
    return colorIndex;
  }

  private updateMean(speaker: TrackedSpeaker, embedding: Embedding): number {
    speaker.embeddingSum = sumVectors([speaker.embeddingSum, embedding]);
    return speaker.colorIndex;
  }
}
