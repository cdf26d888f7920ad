import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

/** In both failed states the stored data is untouched, and a recovery screen shows. */
export type LaunchStatus =
  | 'launching'
  | 'ready'
  | 'settingsFailed'
  | 'databaseFailed';

interface AppState {
  launchStatus: LaunchStatus;
  isForeground: boolean;
  textScale: number;
  hasWriteFailed: boolean;
}

const initialState: AppState = {
  launchStatus: 'launching',
  isForeground: true,
  textScale: 1,
  hasWriteFailed: false,
};

/** Resets every slice to its initial state. */
export const allDataDeleted = createAction('app/allDataDeleted');

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchFinished(state, { payload }: PayloadAction<LaunchStatus>) {
      state.launchStatus = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    textScaleChanged(state, { payload }: PayloadAction<number>) {
      state.textScale = payload;
    },
    writeFailureChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasWriteFailed = payload;
    },
  },
});

export const appReducer = appSlice.reducer;
export const {
  launchFinished,
  foregroundChanged,
  textScaleChanged,
  writeFailureChanged,
} = appSlice.actions;

export function isReturnToForeground(action: unknown): boolean {
  return foregroundChanged.match(action) && action.payload;
}
