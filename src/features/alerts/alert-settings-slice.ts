import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SoundType } from '../../audio/sounds/sound-classifier';
import { STORED_ALERT_SETTINGS, type AlertSettings } from './alert-settings';
import type { SoundRule } from './sound-rules';

const alertSettingsSlice = createSlice({
  name: 'alertSettings',
  initialState: STORED_ALERT_SETTINGS.schema.parse({}),
  reducers: {
    alertSettingsLoaded: (_state, { payload }: PayloadAction<AlertSettings>) =>
      payload,
    ruleChanged(
      state,
      {
        payload,
      }: PayloadAction<{ type: SoundType; changes: Partial<SoundRule> }>,
    ) {
      Object.assign(state.rules[payload.type], payload.changes);
    },
    safetyNoticeSeen(state) {
      state.hasSeenSafetyNotice = true;
    },
  },
});

export const alertSettingsReducer = alertSettingsSlice.reducer;
export const { alertSettingsLoaded, ruleChanged, safetyNoticeSeen } =
  alertSettingsSlice.actions;
