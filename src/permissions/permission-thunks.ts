import { runBestEffort } from '../services/best-effort';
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
  return async (dispatch, _getState, { diagnostics, permissions }) => {
    await Promise.all(
      PERMISSION_NAMES.map(name =>
        runBestEffort(
          diagnostics,
          `permission.${name}.readFailed`,
          async () => {
            const status = await permissions.getStatus(name);
            dispatch(permissionRead({ name, status, isAfterSystemSettings }));
          },
        ),
      ),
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
  return async (dispatch, _getState, { diagnostics, permissions }) => {
    const status = await requestIfPossible(permissions, name).catch(
      (error): PermissionStatus => {
        diagnostics.recordError(`permission.${name}.requestFailed`, error);
        return 'blocked';
      },
    );
    dispatch(permissionAnswered({ name, status }));
    return status === 'granted';
  };
}

/** Never rejects: after a failure, the denial and its button are still on screen. */
export function openSystemSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { diagnostics, permissions }) => {
    dispatch(systemSettingsOpened());
    await runBestEffort(diagnostics, 'permission.openSettingsFailed', () =>
      permissions.openSettings(),
    );
  };
}
