import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Segment,
  Session,
  Speaker,
  Transcript,
  TranscriptEntry,
} from './transcript-records';
import type { RootState } from '../../store/types';
import { createDefaultTitle } from './default-title';
import {
  findLastEntryIndex,
  getEntryEndMs,
  getStoredEntries,
  isSegment,
} from './entries';
import { reassignSegments, type OpenTranscript } from './speaker-corrections';
import { getColorIndex } from './speakers';

/** The transcripts in memory, by session id: the live one and the one being read. */
type TranscriptsState = Partial<Record<string, OpenTranscript>>;

type SessionAction<Fields> = PayloadAction<{ sessionId: string } & Fields>;

/** Creates a case reducer that ignores actions for a transcript that is not in memory. */
function updateTranscript<Fields = unknown>(
  update: (transcript: OpenTranscript, fields: Fields) => void,
) {
  return (state: TranscriptsState, { payload }: SessionAction<Fields>) => {
    const transcript = state[payload.sessionId];
    if (transcript !== undefined) {
      update(transcript, payload);
    }
  };
}

function updateSegment<Fields>(
  update: (
    segment: Segment,
    fields: Fields,
    transcript: OpenTranscript,
  ) => void,
) {
  return updateTranscript<{ segmentId: string } & Fields>(
    (transcript, fields) => {
      const index = findLastEntryIndex(
        getStoredEntries(transcript),
        ({ id }) => id === fields.segmentId,
      );
      const entry = transcript.entries[index];
      if (index !== -1 && isSegment(entry)) {
        update(entry, fields, transcript);
      }
    },
  );
}

function findSpeaker(
  transcript: Transcript,
  speakerId: string | null,
): Speaker | null {
  return transcript.speakers.find(({ id }) => id === speakerId) ?? null;
}

function openTranscript(state: TranscriptsState, transcript: Transcript): void {
  state[transcript.session.id] = {
    ...transcript,
    merges: {},
    lastCorrection: null,
  };
}

function removeTranscript(
  state: TranscriptsState,
  { payload }: SessionAction<unknown>,
): void {
  delete state[payload.sessionId];
}

const initialState: TranscriptsState = {};

const transcriptsSlice = createSlice({
  name: 'transcripts',
  initialState,
  reducers: {
    sessionStarted(state, { payload: session }: PayloadAction<Session>) {
      openTranscript(state, { session, speakers: [], entries: [] });
    },
    transcriptLoaded(state, { payload }: PayloadAction<Transcript>) {
      openTranscript(state, payload);
    },
    /** Frees the memory; the stored session remains. */
    transcriptClosed: removeTranscript,
    sessionDeleted: removeTranscript,

    sessionSaved: updateTranscript<{ durationMs?: number }>(
      (transcript, { durationMs = 0 }) => {
        const { session } = transcript;
        const entries = getStoredEntries(transcript);
        const endMs = entries.reduce(
          (latestMs, entry) => Math.max(latestMs, getEntryEndMs(entry)),
          durationMs,
        );
        session.status = 'saved';
        session.endedAt = new Date(
          Date.parse(session.startedAt) + endMs,
        ).toISOString();
        session.title ||= createDefaultTitle(entries.filter(isSegment));
      },
    ),
    sessionResumed: updateTranscript(({ session }) => {
      session.status = 'recording';
      session.endedAt = null;
    }),
    sessionRenamed: updateTranscript<{ title: string }>(
      ({ session }, { title }) => {
        session.title = title;
      },
    ),

    entryAdded: updateTranscript<{ entry: TranscriptEntry }>(
      (transcript, { entry }) => {
        const previousIndex = findLastEntryIndex(
          getStoredEntries(transcript),
          ({ startMs }) => startMs <= entry.startMs,
        );
        transcript.entries.splice(previousIndex + 1, 0, entry);
      },
    ),
    segmentCorrected: updateSegment<{ text: string }>((segment, { text }) => {
      segment.text = text;
    }),
    bookmarkToggled: updateSegment(segment => {
      segment.isBookmarked = !segment.isBookmarked;
    }),

    /** The automatic label. It never replaces one that the user has set meanwhile. */
    speakerAssigned: updateSegment<{
      speaker: Speaker;
      isDueToLastMerge?: boolean;
    }>((segment, { speaker, isDueToLastMerge }, transcript) => {
      if (segment.speakerId !== null) {
        return;
      }
      if (findSpeaker(transcript, speaker.id) === null) {
        transcript.speakers.push(speaker);
      }
      segment.speakerId = speaker.id;
      if (isDueToLastMerge) {
        transcript.lastCorrection?.segmentIds.push(segment.id);
      }
    }),
    speakerRenamed: updateTranscript<{ speakerId: string; label: string }>(
      (transcript, { speakerId, label }) => {
        const speaker = findSpeaker(transcript, speakerId);
        if (speaker !== null) {
          speaker.label = label;
        }
      },
    ),
    /** `target` is a result of `findOrCreateSpeaker`. */
    segmentMoved: updateSegment<{ target: Speaker }>(
      (segment, { target }, transcript) => {
        transcript.lastCorrection = {
          kind: 'move',
          segmentIds: [segment.id],
          previousSpeaker: findSpeaker(transcript, segment.speakerId),
          previousMerges: transcript.merges,
          targetLabel: target.label,
        };
        reassignSegments(transcript, [segment.id], target);
      },
    ),
    speakersMerged: updateTranscript<{ sourceId: string; targetId: string }>(
      (transcript, { sourceId, targetId }) => {
        const source = findSpeaker(transcript, sourceId);
        const target = findSpeaker(transcript, targetId);
        if (source === null || target === null || sourceId === targetId) {
          return;
        }
        const segmentIds = getStoredEntries(transcript)
          .filter(entry => isSegment(entry) && entry.speakerId === sourceId)
          .map(({ id }) => id);
        transcript.lastCorrection = {
          kind: 'merge',
          segmentIds,
          previousSpeaker: source,
          previousMerges: transcript.merges,
          targetLabel: target.label,
        };
        transcript.merges = {
          ...transcript.merges,
          [getColorIndex(source)]: getColorIndex(target),
        };
        // The target may itself have been merged away earlier, which would form a cycle.
        delete transcript.merges[getColorIndex(target)];
        reassignSegments(transcript, segmentIds, target);
      },
    ),
    correctionUndone: updateTranscript(transcript => {
      const correction = transcript.lastCorrection;
      if (correction !== null) {
        const { segmentIds, previousSpeaker, previousMerges } = correction;
        reassignSegments(transcript, segmentIds, previousSpeaker);
        transcript.merges = previousMerges;
        transcript.lastCorrection = null;
      }
    }),
    correctionDismissed: updateTranscript(transcript => {
      transcript.lastCorrection = null;
    }),
  },
});

export const transcriptsReducer = transcriptsSlice.reducer;
export const {
  sessionStarted,
  transcriptLoaded,
  transcriptClosed,
  sessionDeleted,
  sessionSaved,
  sessionResumed,
  sessionRenamed,
  entryAdded,
  segmentCorrected,
  bookmarkToggled,
  speakerAssigned,
  speakerRenamed,
  segmentMoved,
  speakersMerged,
  correctionUndone,
  correctionDismissed,
} = transcriptsSlice.actions;

export function selectTranscript(
  state: RootState,
  sessionId: string | null,
): OpenTranscript | undefined {
  return sessionId === null ? undefined : state.transcripts[sessionId];
}

export function selectSpeaker(
  state: RootState,
  sessionId: string,
  speakerId: string | null,
): Speaker | null {
  const transcript = selectTranscript(state, sessionId);
  return transcript === undefined ? null : findSpeaker(transcript, speakerId);
}

export function selectSegment(
  state: RootState,
  sessionId: string,
  segmentId: string,
): Segment | undefined {
  const entries = selectTranscript(state, sessionId)?.entries ?? [];
  const entry =
    entries[findLastEntryIndex(entries, ({ id }) => id === segmentId)];
  return entry?.kind === 'segment' ? entry : undefined;
}
