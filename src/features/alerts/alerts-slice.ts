import { combineReducers } from '@reduxjs/toolkit';
import { activeAlertsReducer } from './active-alerts-slice';
import { alertSettingsReducer } from './alert-settings-slice';
import { customSoundsReducer } from './custom-sounds/custom-sounds-slice';
import { enrollmentReducer } from './custom-sounds/enrollment-slice';
import { detectionLogReducer } from './detection-log-slice';
import { monitoringReducer } from './monitoring-slice';
import { phoneTestReducer } from './phone-test-slice';

export const alertsReducer = combineReducers({
  settings: alertSettingsReducer,
  monitoring: monitoringReducer,
  active: activeAlertsReducer,
  log: detectionLogReducer,
  phoneTest: phoneTestReducer,
  customSounds: customSoundsReducer,
  enrollment: enrollmentReducer,
});
