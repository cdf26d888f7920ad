import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import {
  STORED_PREFERENCES,
  type FontSize,
  type Preferences,
} from './preferences';

const CAPTION_SIZES_PT: Record<FontSize, number> = {
  S: 18,
  M: 22,
  L: 28,
  XL: 36,
  XXL: 46,
};
const SYSTEM_BODY_SIZE_PT = 17;

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: STORED_PREFERENCES.schema.parse({}),
  reducers: {
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesChanged } = preferencesSlice.actions;

/** The larger of the chosen size and the system's body text size. */
export function selectCaptionSizePt(state: RootState): number {
  return Math.max(
    CAPTION_SIZES_PT[state.preferences.fontSize],
    Math.round(SYSTEM_BODY_SIZE_PT * state.app.textScale),
  );
}

/** Whether the system's text size overrides the chosen caption size. */
export function selectIsSystemSizeLarger(state: RootState): boolean {
  return (
    selectCaptionSizePt(state) > CAPTION_SIZES_PT[state.preferences.fontSize]
  );
}
