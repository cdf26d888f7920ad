import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { PermissionName, PermissionStatus } from '../services/permissions';
import type { RootState } from '../store/types';

type PermissionsState = Record<PermissionName, PermissionStatus>;

interface PermissionResult {
  name: PermissionName;
  status: PermissionStatus;
}

interface PermissionReading extends PermissionResult {
  isAfterSystemSettings: boolean;
}

export const systemSettingsOpened = createAction(
  'permissions/systemSettingsOpened',
);

const initialState: PermissionsState = {
  microphone: 'requestable',
  speechRecognition: 'requestable',
  notifications: 'requestable',
};

const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<PermissionReading>) {
      const { name, status, isAfterSystemSettings } = payload;
      // Android reads a denial and "Ask every time" alike as requestable. Only its settings offer the latter.
      const isKnownDenial =
        status === 'requestable' &&
        state[name] === 'blocked' &&
        !isAfterSystemSettings;
      if (!isKnownDenial) {
        state[name] = status;
      }
    },
    permissionAnswered(state, { payload }: PayloadAction<PermissionResult>) {
      state[payload.name] =
        payload.status === 'granted' ? 'granted' : 'blocked';
    },
  },
});

export const permissionsReducer = permissionsSlice.reducer;
export const { permissionRead, permissionAnswered } = permissionsSlice.actions;

/** False for a permission that the user has not been asked for yet. */
export function selectIsPermissionDenied(
  state: RootState,
  name: PermissionName,
): boolean {
  return state.permissions[name] === 'blocked';
}
