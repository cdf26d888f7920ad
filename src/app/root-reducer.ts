import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { alertsReducer } from '../features/alerts/alerts-slice';
import { relaunchStarted, appReducer } from '../store/app-slice';
import { boostReducer } from '../features/boost/boost-slice';
import { calibrationReducer } from '../features/speakers/calibration/calibration-slice';
import { captionsReducer } from '../features/captions/captions-slice';
import { historyReducer } from '../features/transcripts/history/history-slice';
import { languagesReducer } from '../features/captions/languages/languages-slice';
import { peopleReducer } from '../features/speakers/people/people-slice';
import { permissionsReducer } from '../permissions/permissions-slice';
import { preferencesReducer } from '../features/preferences/preferences-slice';
import { repliesReducer } from '../features/captions/replies/replies-slice';
import { pendingWritesReducer } from '../features/transcripts/storage/pending-writes-slice';
import { transcriptsReducer } from '../features/transcripts/transcripts-slice';

const combinedReducer = combineReducers({
  alerts: alertsReducer,
  app: appReducer,
  boost: boostReducer,
  calibration: calibrationReducer,
  captions: captionsReducer,
  history: historyReducer,
  languages: languagesReducer,
  pendingWrites: pendingWritesReducer,
  people: peopleReducer,
  permissions: permissionsReducer,
  preferences: preferencesReducer,
  replies: repliesReducer,
  transcripts: transcriptsReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return combinedReducer(
    relaunchStarted.match(action) ? undefined : state,
    action,
  );
}
