import {
  createSelector,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import { voiceIdentified } from '../speakers/people/people-slice';
import type { VoiceId } from '../speakers/timeline/speaker-timeline';
import { createDefaultTitle } from './default-title';
import { findLastEntryIndex, getEntryEndMs, insertEntry } from './entries';
import { applyRevision } from './recognized-segments';
import {
  linkPerson,
  mergeSpeakers,
  moveSegment,
  putSpeaker,
  undoCorrection,
} from './speaker-corrections';
import {
  findSpeaker,
  getVoiceCorrections,
  resolveVoiceSpeaker,
} from './speakers';
import type {
  OpenTranscript,
  Segment,
  Session,
  Speaker,
  Transcript,
  TranscriptEntry,
} from './transcript-records';
import { replaceWord, type WordReplacement } from './word-replacement';

/** The transcripts in memory, by session id: the live one and the one being read. */
type TranscriptsState = Partial<Record<string, OpenTranscript>>;

type SessionAction<Fields> = PayloadAction<{ sessionId: string } & Fields>;

export type NewSession = Omit<Session, 'isRenamed' | 'isCutOff'>;

function updateSession(
  transcript: OpenTranscript,
  fields: Partial<Session>,
): OpenTranscript {
  return { ...transcript, session: { ...transcript.session, ...fields } };
}

/** From the first pause or stop until the user renames the session, its title quotes the present text. */
function updateAutomaticTitle(transcript: OpenTranscript): OpenTranscript {
  const { session, entries } = transcript;
  if (session.isRenamed || session.endedAt === null) {
    return transcript;
  }
  const title = createDefaultTitle(entries);
  return title === session.title
    ? transcript
    : updateSession(transcript, { title });
}

function putTranscript(
  state: TranscriptsState,
  transcript: OpenTranscript,
): void {
  // Immer does not traverse a frozen value, whose thousands of entries would each cost time.
  state[transcript.session.id] = freeze(transcript);
}

/** Creates a case reducer from a pure function. It ignores actions for a transcript that is not in memory. */
function updateTranscript<Fields = unknown>(
  update: (transcript: OpenTranscript, fields: Fields) => OpenTranscript,
) {
  return (state: TranscriptsState, { payload }: SessionAction<Fields>) => {
    const transcript = original(state)?.[payload.sessionId];
    if (transcript !== undefined) {
      putTranscript(state, updateAutomaticTitle(update(transcript, payload)));
    }
  };
}

function findSegment(
  { entries }: Transcript,
  segmentId: string,
): Segment | undefined {
  const entry =
    entries[findLastEntryIndex(entries, ({ id }) => id === segmentId)];
  return entry?.kind === 'segment' ? entry : undefined;
}

function updateSegment<Fields>(
  getChanges: (segment: Segment, fields: Fields) => Partial<Segment>,
) {
  return updateTranscript<{ segmentId: string } & Fields>(
    (transcript, fields) => {
      const segment = findSegment(transcript, fields.segmentId);
      if (segment === undefined) {
        return transcript;
      }
      const entries = transcript.entries.slice();
      entries[entries.lastIndexOf(segment)] = {
        ...segment,
        ...getChanges(segment, fields),
      };
      return { ...transcript, entries };
    },
  );
}

interface SessionEnd {
  /** Without it, the session keeps its `endedAt` unless an entry ends later. */
  durationMs?: number;
  isCutOff?: boolean;
}

function endSession(status: 'saved' | 'undecided') {
  return updateTranscript<SessionEnd>((transcript, sessionEnd) => {
    const { session, entries } = transcript;
    const startEpochMs = Date.parse(session.startedAt);
    const {
      durationMs = Date.parse(session.endedAt ?? session.startedAt) -
        startEpochMs,
      isCutOff = session.isCutOff,
    } = sessionEnd;
    const endMs = entries.reduce(
      (latestMs, entry) => Math.max(latestMs, getEntryEndMs(entry)),
      durationMs,
    );
    const endedAt = new Date(startEpochMs + endMs).toISOString();
    return updateSession(transcript, { status, endedAt, isCutOff });
  });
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
    sessionStarted(state, { payload }: PayloadAction<NewSession>) {
      const isRenamed = payload.title !== '';
      putTranscript(state, {
        session: { ...payload, isRenamed, isCutOff: false },
        speakers: [],
        entries: [],
        lastCorrection: null,
      });
    },
    transcriptLoaded(state, { payload }: PayloadAction<Transcript>) {
      putTranscript(state, { ...payload, lastCorrection: null });
    },
    /** Frees the memory; the stored session remains. */
    transcriptClosed: removeTranscript,
    sessionDeleted: removeTranscript,

    sessionSaved: endSession('saved'),
    /** The session has ended with auto-save off. History omits it until `sessionSaved`. */
    sessionLeftUndecided: endSession('undecided'),
    sessionResumed: updateTranscript(transcript =>
      updateSession(transcript, { status: 'recording' }),
    ),
    sessionRenamed: updateTranscript<{ title: string }>(
      (transcript, { title }) =>
        updateSession(transcript, { title, isRenamed: true }),
    ),

    /** Adds a typed reply or a sound tag, or replaces the entry that has its id and start time. */
    entryAdded: updateTranscript<{ entry: TranscriptEntry }>(
      (transcript, { entry }) => {
        const entries = transcript.entries.slice();
        const index = findLastEntryIndex(
          entries,
          ({ id, startMs }) => id === entry.id || startMs < entry.startMs,
        );
        if (entries[index]?.id === entry.id) {
          entries[index] = entry;
        } else {
          insertEntry(entries, entry);
        }
        return { ...transcript, entries };
      },
    ),
    recognizedSegmentsChanged: updateTranscript(applyRevision),
    segmentCorrected: updateSegment<{ text: string }>((_segment, { text }) => ({
      text,
      isTextCorrected: true,
    })),
    wordReplaced: updateTranscript<WordReplacement>((transcript, fields) => ({
      ...transcript,
      entries: replaceWord(transcript.entries, fields),
    })),
    /** Removing a bookmark removes its note. */
    bookmarkToggled: updateSegment(({ isBookmarked }) => ({
      isBookmarked: !isBookmarked,
      note: null,
    })),
    /** Also bookmarks the segment. A null `note` leaves only the bookmark. */
    noteChanged: updateSegment<{ note: string | null }>(
      (_segment, { note }) => ({ note, isBookmarked: true }),
    ),

    /** Fixes the number and color of a voice that so far has only a partial result. */
    voiceHeard: updateTranscript<{ voiceId: VoiceId }>(
      (transcript, { voiceId }) =>
        putSpeaker(transcript, resolveVoiceSpeaker(transcript, voiceId)),
    ),
    speakerRenamed: updateTranscript<{ speakerId: string; label: string }>(
      (transcript, { speakerId, label }) => {
        const speaker = findSpeaker(transcript, speakerId);
        return speaker === null
          ? transcript
          : putSpeaker(transcript, { ...speaker, label, isNamed: true });
      },
    ),
    /** `target` is one of the transcript's speakers or of `createUnusedSpeakers`. */
    segmentMoved: updateTranscript<{ segmentId: string; target: Speaker }>(
      (transcript, { segmentId, target }) => {
        const segment = findSegment(transcript, segmentId);
        return segment === undefined
          ? transcript
          : moveSegment(transcript, segment, target);
      },
    ),
    speakersMerged: updateTranscript<{ sourceId: string; targetId: string }>(
      (transcript, { sourceId, targetId }) => {
        const source = findSpeaker(transcript, sourceId);
        const target = findSpeaker(transcript, targetId);
        return source === null || target === null || source === target
          ? transcript
          : mergeSpeakers(transcript, source, target);
      },
    ),
    correctionUndone: updateTranscript(undoCorrection),
    correctionDismissed: updateTranscript(transcript => ({
      ...transcript,
      lastCorrection: null,
    })),
  },
  extraReducers: builder =>
    builder.addCase(voiceIdentified, updateTranscript(linkPerson)),
});

export const transcriptsReducer = transcriptsSlice.reducer;
export const {
  sessionStarted,
  transcriptLoaded,
  transcriptClosed,
  sessionDeleted,
  sessionSaved,
  sessionLeftUndecided,
  sessionResumed,
  sessionRenamed,
  entryAdded,
  recognizedSegmentsChanged,
  segmentCorrected,
  wordReplaced,
  bookmarkToggled,
  noteChanged,
  voiceHeard,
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
  const transcript = selectTranscript(state, sessionId);
  return transcript && findSegment(transcript, segmentId);
}

/** Keeps its identity until the session's speakers change. */
export const selectVoiceCorrections = createSelector(
  (state: RootState, sessionId: string | null) =>
    selectTranscript(state, sessionId)?.speakers,
  speakers => getVoiceCorrections(speakers ?? []),
);
