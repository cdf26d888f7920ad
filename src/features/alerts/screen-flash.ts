import { runBestEffort } from '../../services/best-effort';
import { listenForChange } from '../../store/listen-for-change';
import type { AppThunk, FeatureApi, RootState } from '../../store/types';
import { selectPersistentAlerts } from './active-alert-selectors';
import { flashEnded, flashStarted } from './active-alerts-slice';
import { selectRule } from './alert-selectors';

/** A light is on for one phase and off for the next: under two flashes per second. */
export const FLASH_PHASE_MS = 300;
export const FLASH_DURATION_MS = 6 * FLASH_PHASE_MS;

/** Simultaneous alerts share one flash. The red alarm screen never flashes. */
export function flashScreen(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { isFlashing, alarms } = getState().alerts.active;
    if (!isFlashing && alarms.length === 0) {
      dispatch(flashStarted());
      clock.setTimeout(() => dispatch(flashEnded()), FLASH_DURATION_MS);
    }
  };
}

export function selectIsScreenFlashing({ app, alerts }: RootState): boolean {
  return alerts.active.isFlashing && app.isForeground;
}

/** Never together with the screen: two lights out of phase would double the flash rate. */
function selectIsTorchFlashing(state: RootState): boolean {
  const isFlashDue =
    state.alerts.active.isFlashing ||
    selectPersistentAlerts(state).some(
      ({ type }) => selectRule(state, type).flash,
    );
  return isFlashDue && !selectIsScreenFlashing(state);
}

/** The torch replaces the screen's flash in the background, and continues it for a persistent alert. */
export function registerTorch(api: FeatureApi): void {
  const { alertDisplay, diagnostics } = api.context;
  listenForChange(api, selectIsTorchFlashing, isFlashing =>
    runBestEffort(diagnostics, 'torch.switchFailed', () =>
      isFlashing
        ? alertDisplay.startTorch(FLASH_PHASE_MS)
        : alertDisplay.stopTorch(),
    ),
  );
}
