import { shallowEqual } from 'react-redux';
import type { VoiceId } from '../speakers/timeline/speaker-timeline';
import {
  createSegment,
  findLastEntryIndex,
  insertEntry,
  isSegment,
} from './entries';
import { putSpeaker } from './speaker-corrections';
import { resolveVoiceSpeaker } from './speakers';
import type {
  OpenTranscript,
  Segment,
  SpeakerCorrection,
  TranscriptEntry,
} from './transcript-records';

/** The recognizer's text and the timeline's voice for one segment. */
export interface RecognizedSegment
  extends Pick<Segment, 'id' | 'text' | 'startMs' | 'endMs'> {
  /** Null keeps the speaker that the segment has. */
  voiceId: VoiceId | null;
}

export interface SegmentRevision {
  /** New segments, and existing ones with their present values. */
  segments: RecognizedSegment[];
  removedSegmentIds?: string[];
}

/** A revision moves the start of a segment by less than this, which bounds the search for a new id. */
const MAX_START_SHIFT_MS = 10 * 60_000;

/** Returns -1 for a new segment. */
function findRevisedIndex(
  entries: TranscriptEntry[],
  { id, startMs }: RecognizedSegment,
): number {
  const index = findLastEntryIndex(
    entries,
    entry => entry.id === id || entry.startMs < startMs - MAX_START_SHIFT_MS,
  );
  return entries[index]?.id === id ? index : -1;
}

function isEditedByUser(segment: Segment): boolean {
  return (
    segment.isBookmarked ||
    segment.isTextCorrected ||
    segment.isSpeakerCorrected
  );
}

/** Mutates `entries`. */
function removeSegment(entries: TranscriptEntry[], segmentId: string): void {
  const index = findLastEntryIndex(entries, ({ id }) => id === segmentId);
  const entry = entries[index];
  if (index !== -1 && isSegment(entry) && !isEditedByUser(entry)) {
    entries.splice(index, 1);
  }
}

/** Mutates `entries`. */
function putSegment(
  entries: TranscriptEntry[],
  recognized: RecognizedSegment,
  speakerId: string | null,
): Segment {
  const { id, text, startMs, endMs } = recognized;
  const index = findRevisedIndex(entries, recognized);
  const previous = entries[index];
  if (index === -1 || !isSegment(previous)) {
    const segment = createSegment({ id, text, startMs, endMs, speakerId });
    insertEntry(entries, segment);
    return segment;
  }
  const segment = {
    ...previous,
    startMs,
    endMs,
    text: previous.isTextCorrected ? previous.text : text,
    speakerId: previous.isSpeakerCorrected
      ? previous.speakerId
      : speakerId ?? previous.speakerId,
  };
  if (segment.startMs !== previous.startMs) {
    entries.splice(index, 1);
    insertEntry(entries, segment);
  } else if (!shallowEqual(segment, previous)) {
    entries[index] = segment;
  }
  return segment;
}

/** Undoing a merge also separates what the merged voices have said since. */
function trackMergedVoice(
  correction: SpeakerCorrection | null,
  segment: Segment,
  voiceId: VoiceId | null,
): SpeakerCorrection | null {
  if (
    correction?.kind !== 'merge' ||
    voiceId === null ||
    segment.isSpeakerCorrected
  ) {
    return correction;
  }
  const isMergedVoice = correction.previousSpeaker?.voiceIds.includes(voiceId);
  if (isMergedVoice === correction.segmentIds.includes(segment.id)) {
    return correction;
  }
  const segmentIds = isMergedVoice
    ? [...correction.segmentIds, segment.id]
    : correction.segmentIds.filter(id => id !== segment.id);
  return { ...correction, segmentIds };
}

/** Applies the latest text and labels. The user's corrections, bookmarks and notes outrank both. */
export function applyRevision(
  transcript: OpenTranscript,
  { segments, removedSegmentIds = [] }: SegmentRevision,
): OpenTranscript {
  const entries = transcript.entries.slice();
  removedSegmentIds.forEach(segmentId => removeSegment(entries, segmentId));

  let revised = { ...transcript, entries };
  for (const recognized of segments) {
    const { voiceId } = recognized;
    const speaker =
      voiceId === null ? null : resolveVoiceSpeaker(revised, voiceId);
    const segment = putSegment(entries, recognized, speaker?.id ?? null);
    revised = {
      ...(speaker === null ? revised : putSpeaker(revised, speaker)),
      lastCorrection: trackMergedVoice(
        revised.lastCorrection,
        segment,
        voiceId,
      ),
    };
  }
  return revised;
}
