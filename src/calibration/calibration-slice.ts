import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VoiceProfile } from '../storage/voice-profile-repository';

interface CalibrationState {
  voiceProfile: VoiceProfile | null;
}

const initialState: CalibrationState = { voiceProfile: null };

const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    voiceProfileChanged(
      state,
      { payload }: PayloadAction<VoiceProfile | null>,
    ) {
      state.voiceProfile = payload;
    },
  },
});

export const calibrationReducer = calibrationSlice.reducer;
export const { voiceProfileChanged } = calibrationSlice.actions;
