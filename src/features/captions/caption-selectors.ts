import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import type {
  OpenTranscript,
  Speaker,
  TranscriptEntry,
} from '../transcripts/transcript-records';
import { selectTranscript } from '../transcripts/transcripts-slice';

export interface LabelledRun {
  speaker: Speaker | null;
  text: string;
  startMs: number;
}

const NO_ENTRIES: TranscriptEntry[] = [];

/** The transcript on the Listen screen, whether or not its session is still open. */
export function selectLiveTranscript(
  state: RootState,
): OpenTranscript | undefined {
  return selectTranscript(state, state.captions.sessionId);
}

/** The transcript that new entries are added to. */
export function selectOpenSessionTranscript(
  state: RootState,
): OpenTranscript | undefined {
  return state.captions.isSessionOpen ? selectLiveTranscript(state) : undefined;
}

export function selectLiveEntries(state: RootState): TranscriptEntry[] {
  return selectLiveTranscript(state)?.entries ?? NO_ENTRIES;
}

const selectHiddenEntryIds = createSelector(
  (state: RootState) => state.captions.hiddenEntryIds,
  entryIds => new Set(entryIds),
);

export const selectVisibleEntries = createSelector(
  [selectLiveEntries, selectHiddenEntryIds],
  (entries, hiddenIds) =>
    hiddenIds.size === 0
      ? entries
      : entries.filter(({ id }) => !hiddenIds.has(id)),
);

export function selectCanUndoClear(state: RootState): boolean {
  return state.captions.previousHiddenEntryIds !== null;
}

/** The partial result by speaker. The newest words have none until their audio is analyzed. */
export const selectPartialRuns = createSelector(
  [
    (state: RootState) => state.captions.partialRuns,
    (state: RootState) => selectLiveTranscript(state)?.speakers,
  ],
  (runs, speakers = []): LabelledRun[] =>
    runs.map(({ voiceId, text, startMs }) => ({
      speaker:
        speakers.find(
          ({ voiceIds }) => voiceId !== null && voiceIds.includes(voiceId),
        ) ?? null,
      text,
      startMs,
    })),
);
