import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

/**
 * In every failed state the stored data is untouched, and a recovery screen
 * shows. `loaderFailed` is a fault of the app: the database itself is intact.
 */
export type LaunchStatus =
  | 'launching'
  | 'ready'
  | 'settingsFailed'
  | 'databaseFailed'
  | 'loaderFailed';

interface AppState {
  launchStatus: LaunchStatus;
  isForeground: boolean;
  textScale: number;
  hasWriteFailed: boolean;
  /** "Delete all data" started and did not finish, so some data may remain. */
  isDeletionIncomplete: boolean;
}

const initialState: AppState = {
  launchStatus: 'launching',
  isForeground: true,
  textScale: 1,
  hasWriteFailed: false,
  isDeletionIncomplete: false,
};

/** Resets every slice to its initial state, before the app loads storage again. */
export const relaunchStarted = createAction('app/relaunchStarted');

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchFinished(state, { payload }: PayloadAction<LaunchStatus>) {
      state.launchStatus = payload;
    },
    incompleteDeletionFound(state) {
      state.isDeletionIncomplete = true;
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
  incompleteDeletionFound,
  foregroundChanged,
  textScaleChanged,
  writeFailureChanged,
} = appSlice.actions;

export function isReturnToForeground(action: unknown): boolean {
  return foregroundChanged.match(action) && action.payload;
}
