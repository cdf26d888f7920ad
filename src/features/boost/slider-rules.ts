const HIGH_GAIN_DB = 20;
const MAX_DRAG_INCREASE_DB = 2;
const BALANCE_SNAP_DISTANCE = 0.15;

/** Whether `gainDb` calls for the hearing-safety note. */
export function isHighGain(gainDb: number): boolean {
  return gainDb >= HIGH_GAIN_DB;
}

/** A drag passes the values in between, but a tap on the track skips them, and so raises the gain by one step. */
export function limitGainIncrease(gainDb: number, requestedDb: number): number {
  return Math.min(requestedDb, gainDb + MAX_DRAG_INCREASE_DB);
}

/** For drags only, so that the step buttons can still leave the center. */
export function snapBalance(balance: number): number {
  return Math.abs(balance) < BALANCE_SNAP_DISTANCE ? 0 : balance;
}
