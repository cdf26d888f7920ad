import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type PermissionStatus,
} from '../services/permissions';
import type { AppThunk } from '../store/types';
import {
  permissionAnswered,
  permissionRead,
  systemSettingsOpened,
} from './permissions-slice';

/** Never rejects: a permission that cannot be read keeps its last known status. */
export function refreshPermissions({
  isAfterSystemSettings = false,
} = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { permissions }) => {
    await Promise.allSettled(
      PERMISSION_NAMES.map(async name => {
        const status = await permissions.getStatus(name);
        dispatch(permissionRead({ name, status, isAfterSystemSettings }));
      }),
    );
  };
}

async function requestIfPossible(
  permissions: Permissions,
  name: PermissionName,
): Promise<PermissionStatus> {
  const status = await permissions.getStatus(name);
  return status === 'requestable'
    ? permissions.requestPermission(name)
    : status;
}

/**
 * Shows the system prompt if it is still possible, and resolves to whether
 * access is granted. A failed request counts as a denial, which offers the
 * system settings.
 */
export function ensurePermission(
  name: PermissionName,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { permissions }) => {
    const status = await requestIfPossible(permissions, name).catch(
      (): PermissionStatus => 'blocked',
    );
    dispatch(permissionAnswered({ name, status }));
    return status === 'granted';
  };
}

/** Never rejects: after a failure, the denial and its button are still on screen. */
export function openSystemSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { permissions }) => {
    dispatch(systemSettingsOpened());
    await permissions.openSettings().catch(() => undefined);
  };
}
