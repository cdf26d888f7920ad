import { PERMISSION_NAMES, type PermissionName } from '../services/permissions';
import type { AppThunk } from '../store/types';
import { permissionAnswered, permissionRead } from './permissions-slice';

export function refreshPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { permissions }) => {
    await Promise.all(
      PERMISSION_NAMES.map(async name => {
        const status = await permissions.getStatus(name);
        dispatch(permissionRead({ name, status }));
      }),
    );
  };
}

/** Shows the system prompt if it is still possible, and resolves to whether access is granted. */
export function ensurePermission(
  name: PermissionName,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { permissions }) => {
    let status = await permissions.getStatus(name);
    if (status === 'requestable') {
      status = await permissions.requestPermission(name);
    }
    dispatch(permissionAnswered({ name, status }));
    return status === 'granted';
  };
}

export function openSystemSettings(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { permissions }) => permissions.openSettings();
}
