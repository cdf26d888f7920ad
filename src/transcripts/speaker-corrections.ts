import type { Speaker, Transcript } from '../storage/transcript-records';
import { getStoredEntries, isSegment } from './entries';

/** Maps a merged speaker's color index to its target's, for the segments that follow. */
export type SpeakerMerges = Record<number, number>;

/** What undoing the last move or merge restores. */
export interface SpeakerCorrection {
  kind: 'move' | 'merge';
  segmentIds: string[];
  previousSpeaker: Speaker | null;
  previousMerges: SpeakerMerges;
  targetLabel: string;
}

export interface OpenTranscript extends Transcript {
  merges: SpeakerMerges;
  lastCorrection: SpeakerCorrection | null;
}

/** Mutates the `transcript` draft. Speakers who are left without a segment are removed. */
export function reassignSegments(
  transcript: Transcript,
  segmentIds: string[],
  speaker: Speaker | null,
): void {
  // A speaker with this color may have been created since `speaker` was recorded.
  const existingSpeaker = transcript.speakers.find(
    ({ color }) => color === speaker?.color,
  );
  if (speaker !== null && existingSpeaker === undefined) {
    transcript.speakers.push(speaker);
  }

  const movedIds = new Set(segmentIds);
  const usedSpeakerIds = new Set<string | null>();
  const speakerId = (existingSpeaker ?? speaker)?.id ?? null;
  getStoredEntries(transcript).forEach((entry, index) => {
    if (!isSegment(entry)) {
      return;
    }
    const isMoved = movedIds.has(entry.id);
    if (isMoved) {
      transcript.entries[index] = { ...entry, speakerId };
    }
    usedSpeakerIds.add(isMoved ? speakerId : entry.speakerId);
  });
  transcript.speakers = transcript.speakers.filter(({ id }) =>
    usedSpeakerIds.has(id),
  );
}
