import type { AudioRoute } from '../../audio/boost/boost-output';
import { ensurePermission } from '../../permissions/permission-thunks';
import { runBestEffort } from '../../services/best-effort';
import type { AppThunk } from '../../store/types';
import { selectBoostTarget, selectDeviceClass } from './boost-selectors';
import {
  boostRequested,
  boostStopped,
  confirmationRequested,
  deviceConfirmed,
  deviceForgotten,
  routeChanged,
  type StopReason,
} from './boost-slice';
import { isWearable } from './device-class';

type AsyncThunk = AppThunk<Promise<void>>;

/**
 * The only site that turns Boost off, so the engine never plays while the
 * status is `off`. Resolves once the microphone is released.
 */
export function stopBoost(reason: StopReason | null = null): AsyncThunk {
  return (dispatch, _getState, { boostEngine }) => {
    const engineStop = boostEngine.stop();
    dispatch(boostStopped(reason));
    return engineStop;
  };
}

/** A start applies only to the device that the user saw. */
export function applyRoute(route: AudioRoute): AppThunk {
  return (dispatch, getState) => {
    const { status, route: previousRoute } = getState().boost;
    if (status !== 'off' && route.deviceId !== previousRoute.deviceId) {
      dispatch(
        stopBoost(route.kind === 'other' ? 'disconnected' : 'outputChanged'),
      );
    }
    dispatch(routeChanged(route));
  };
}

export function refreshRoute(): AsyncThunk {
  return (dispatch, _getState, { boostEngine, diagnostics }) =>
    runBestEffort(diagnostics, 'boost.getRouteFailed', async () =>
      dispatch(applyRoute(await boostEngine.getRoute())),
    );
}

/** Starts on headphones, asks about an unconfirmed device, and does nothing on any other route. */
export function startBoost(): AsyncThunk {
  return async (dispatch, getState, { boostEngine }) => {
    const deviceClass = selectDeviceClass(getState());
    if (getState().boost.status !== 'off' || !isWearable(deviceClass)) {
      return;
    }
    if (deviceClass === 'unconfirmed') {
      dispatch(confirmationRequested());
      return;
    }

    dispatch(boostRequested());
    if (!(await dispatch(ensurePermission('microphone')))) {
      await dispatch(stopBoost());
    } else if (getState().boost.status === 'starting') {
      // A stop or a route change during the permission prompt cancels the start.
      await boostEngine.start(selectBoostTarget(getState()));
    }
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

/** Removes the answer about the device and its parameters. */
export function forgetDevice(deviceId: string): AppThunk {
  return (dispatch, getState) => {
    if (deviceId === getState().boost.route.deviceId) {
      dispatch(stopBoost());
    }
    dispatch(deviceForgotten(deviceId));
  };
}

export function undoHowlReduction(): AppThunk {
  return (_dispatch, _getState, { boostEngine }) =>
    boostEngine.undoHowlReduction();
}
