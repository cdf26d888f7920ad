import type { AppThunk } from '../../store/types';
import { flashEnded, flashStarted } from './active-alerts-slice';

/** The screen is white for one phase and black for the next: under two flashes per second. */
export const FLASH_PHASE_MS = 300;
export const FLASH_DURATION_MS = 6 * FLASH_PHASE_MS;

/** Simultaneous alerts share one flash. The red alarm screen never flashes. */
export function flashScreen(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { app, alerts } = getState();
    const { isFlashing, alarms } = alerts.active;
    if (app.isForeground && !isFlashing && alarms.length === 0) {
      dispatch(flashStarted());
      clock.setTimeout(() => dispatch(flashEnded()), FLASH_DURATION_MS);
    }
  };
}
