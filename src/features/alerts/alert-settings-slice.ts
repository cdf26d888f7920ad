import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { STORED_ALERT_SETTINGS, type AlertSettings } from './alert-settings';
import type { CustomSoundId, SoundId } from './sound';
import { getRule, type SoundRule } from './sound-rules';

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
      }: PayloadAction<{ type: SoundId; changes: Partial<SoundRule> }>,
    ) {
      const { type, changes } = payload;
      state.rules[type] = { ...getRule(state.rules, type), ...changes };
    },
    customRuleRemoved(state, { payload }: PayloadAction<CustomSoundId>) {
      delete state.rules[payload];
    },
    safetyNoticeSeen(state) {
      state.hasSeenSafetyNotice = true;
    },
    phoneTestRecorded(state, { payload }: PayloadAction<number | null>) {
      state.phoneTestEpochMs = payload;
    },
  },
});

export const alertSettingsReducer = alertSettingsSlice.reducer;
export const {
  alertSettingsLoaded,
  ruleChanged,
  customRuleRemoved,
  safetyNoticeSeen,
  phoneTestRecorded,
} = alertSettingsSlice.actions;
