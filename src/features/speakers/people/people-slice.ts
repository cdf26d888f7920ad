import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/types';
import { USER_VOICE_ID, type VoiceId } from '../timeline/speaker-timeline';
import type { Person } from './people-repository';

export type { Person };

export const MAX_PERSON_COUNT = 20;
export const MAX_PERSON_NAME_LENGTH = 30;

/** The voices of one speaker. */
export interface SessionVoices {
  sessionId: string;
  voiceIds: readonly VoiceId[];
}

export interface VoiceIdentity {
  sessionId: string;
  voiceId: VoiceId;
  /** Both are null if the voice no longer matches a person. */
  personId: string | null;
  name: string | null;
}

interface PeopleState {
  people: Person[];
  status: 'ready' | 'unreadable';
  /** The session whose voices are in memory: the latest since the launch. */
  liveSessionId: string | null;
  personIdsByVoice: Record<VoiceId, string | null>;
}

const initialState: PeopleState = {
  people: [],
  status: 'ready',
  liveSessionId: null,
  personIdsByVoice: {},
};

const peopleSlice = createSlice({
  name: 'people',
  initialState,
  reducers: {
    peopleChanged(state, { payload }: PayloadAction<Person[]>) {
      state.people = payload;
      state.status = 'ready';
    },
    peopleReadFailed(state) {
      state.status = 'unreadable';
    },
    liveSessionChanged(state, { payload }: PayloadAction<string | null>) {
      state.liveSessionId = payload;
      state.personIdsByVoice = {};
    },
    voiceIdentified(state, { payload }: PayloadAction<VoiceIdentity>) {
      if (payload.sessionId === state.liveSessionId) {
        state.personIdsByVoice[payload.voiceId] = payload.personId;
      }
    },
  },
});

export const peopleReducer = peopleSlice.reducer;
export const {
  peopleChanged,
  peopleReadFailed,
  liveSessionChanged,
  voiceIdentified,
} = peopleSlice.actions;

export function selectPeople(state: RootState): Person[] {
  return state.people.people;
}

export function selectPeopleStatus(state: RootState): PeopleState['status'] {
  return state.people.status;
}

/** False for an earlier session, for the user, and for a speaker without a voice. */
export function selectCanRememberVoice(
  state: RootState,
  { sessionId, voiceIds }: SessionVoices,
): boolean {
  return (
    sessionId === state.people.liveSessionId &&
    voiceIds.length > 0 &&
    !voiceIds.includes(USER_VOICE_ID)
  );
}

export function selectPersonOfVoices(
  { people: { people, liveSessionId, personIdsByVoice } }: RootState,
  { sessionId, voiceIds }: SessionVoices,
): Person | undefined {
  return sessionId === liveSessionId
    ? people.find(({ id }) =>
        voiceIds.some(voiceId => personIdsByVoice[voiceId] === id),
      )
    : undefined;
}
