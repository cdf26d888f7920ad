import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CustomSoundId } from '../sound';
import {
  MAX_CUSTOM_SOUND_COUNT,
  type CustomSound,
  type StoredCustomSounds,
} from './custom-sound';

const initialState: StoredCustomSounds = { sounds: [], invalidRecords: [] };

const customSoundsSlice = createSlice({
  name: 'customSounds',
  initialState,
  reducers: {
    customSoundsLoaded: (
      _state,
      { payload }: PayloadAction<StoredCustomSounds>,
    ) => payload,
    /** Replaces the sound that has the same ID, or adds it. */
    customSoundSaved({ sounds }, { payload }: PayloadAction<CustomSound>) {
      const index = sounds.findIndex(({ id }) => id === payload.id);
      if (index >= 0) {
        sounds[index] = payload;
      } else if (sounds.length < MAX_CUSTOM_SOUND_COUNT) {
        sounds.push(payload);
      }
    },
    customSoundDeleted(state, { payload }: PayloadAction<CustomSoundId>) {
      state.sounds = state.sounds.filter(({ id }) => id !== payload);
    },
  },
});

export const customSoundsReducer = customSoundsSlice.reducer;
export const { customSoundsLoaded, customSoundSaved, customSoundDeleted } =
  customSoundsSlice.actions;
