import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { alertsReducer } from '../alerts/alerts-slice';
import { allDataDeleted, appReducer } from '../app/app-slice';
import { boostReducer } from '../boost/boost-slice';
import { calibrationReducer } from '../calibration/calibration-slice';
import { captionsReducer } from '../captions/captions-slice';
import { historyReducer } from '../history/history-slice';
import { languagesReducer } from '../languages/languages-slice';
import { permissionsReducer } from '../permissions/permissions-slice';
import { preferencesReducer } from '../preferences/preferences-slice';
import { transcriptsReducer } from '../transcripts/transcripts-slice';

const combinedReducer = combineReducers({
  alerts: alertsReducer,
  app: appReducer,
  boost: boostReducer,
  calibration: calibrationReducer,
  captions: captionsReducer,
  history: historyReducer,
  languages: languagesReducer,
  permissions: permissionsReducer,
  preferences: preferencesReducer,
  transcripts: transcriptsReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return combinedReducer(
    allDataDeleted.match(action) ? undefined : state,
    action,
  );
}
