import { ensurePermission } from '../../permissions/permission-thunks';
import type { AppThunk } from '../../store/types';
import { selectBoostTarget, selectRouteClass } from './boost-selectors';
import {
  boostRequested,
  boostStopped,
  confirmationRequested,
  deviceConfirmed,
  routeChanged,
} from './boost-slice';

type AsyncThunk = AppThunk<Promise<void>>;

export function refreshRoute(): AsyncThunk {
  return async (dispatch, _getState, { boostEngine }) => {
    dispatch(routeChanged(await boostEngine.getRoute()));
  };
}

/** Starts on headphones, asks about an unconfirmed device, and does nothing on any other route. */
export function startBoost(): AsyncThunk {
  return async (dispatch, getState, { boostEngine }) => {
    const routeClass = selectRouteClass(getState());
    if (getState().boost.status !== 'off' || routeClass === 'notHeadphones') {
      return;
    }
    if (routeClass === 'unconfirmed') {
      dispatch(confirmationRequested());
      return;
    }

    dispatch(boostRequested());
    if (!(await dispatch(ensurePermission('microphone')))) {
      dispatch(boostStopped(null));
    }
    // A stop or a route change during the permission prompt also cancels the start.
    if (getState().boost.status === 'starting') {
      await boostEngine.start(selectBoostTarget(getState()));
    }
  };
}

/** Resolves once the microphone is released. */
export function stopBoost(): AsyncThunk {
  return (dispatch, _getState, { boostEngine }) => {
    dispatch(boostStopped(null));
    return boostEngine.stop();
  };
}

export function toggleBoost(): AsyncThunk {
  return (dispatch, getState) =>
    dispatch(getState().boost.status === 'off' ? startBoost() : stopBoost());
}

/** Does nothing if the route has changed since the user was asked. */
export function confirmDeviceAndStart(): AsyncThunk {
  return async (dispatch, getState) => {
    if (getState().boost.isConfirmingDevice) {
      dispatch(deviceConfirmed());
      await dispatch(startBoost());
    }
  };
}
