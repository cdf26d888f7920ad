import type { Speaker, Transcript } from './transcript-records';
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
  const speakerId = (existingSpeaker ?? speaker)?.id ?? null;
  const entries = getStoredEntries(transcript).map(entry =>
    isSegment(entry) && movedIds.has(entry.id)
      ? { ...entry, speakerId }
      : entry,
  );
  const usedSpeakerIds = new Set(
    entries.filter(isSegment).map(segment => segment.speakerId),
  );
  transcript.entries = entries;
  transcript.speakers = transcript.speakers.filter(({ id }) =>
    usedSpeakerIds.has(id),
  );
}
