import { createSelector } from '@reduxjs/toolkit';
import type { TranscriptEntry } from '../transcripts/transcript-records';
import type { RootState } from '../../store/types';
import type { OpenTranscript } from '../transcripts/transcript-records';
import { selectTranscript } from '../transcripts/transcripts-slice';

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
  (entries, hiddenIds) => entries.filter(({ id }) => !hiddenIds.has(id)),
);
