import type { TonalPeak } from './tonal-peaks';

/** A sound must last this long: twice as long as the final beeps of an appliance. */
export const CONFIRMATION_MS = 11_000;

/** Every shorter period has a multiple in this range. */
const MIN_LAG_MS = 2300;
const MAX_LAG_MS = 4500;
/** Time constant of the weight of each lag. */
const LAG_MEMORY_MS = 4000;
const MAX_REPETITION_ERROR_DB = 6;

/** The peaks of consecutive chunks or frames, oldest first. */
export type PeakSequence = TonalPeak[][];

function containsPeak(
  peaks: TonalPeak[],
  { band, levelDb }: TonalPeak,
): boolean {
  for (let index = 0; index < peaks.length; index++) {
    const bandOffset = peaks[index].band - band;
    if (
      bandOffset >= -1 &&
      bandOffset <= 1 &&
      Math.abs(peaks[index].levelDb - levelDb) <= MAX_REPETITION_ERROR_DB
    ) {
      return true;
    }
  }
  return false;
}

/** The true period lies between `lag` and `lag + 1` steps. */
function isRepeated(
  peak: TonalPeak,
  steps: PeakSequence,
  stepIndex: number,
  lag: number,
): boolean {
  const second = stepIndex - lag;
  const first = second - lag;
  return (
    (containsPeak(steps[second], peak) ||
      containsPeak(steps[second - 1], peak)) &&
    (containsPeak(steps[first], peak) ||
      containsPeak(steps[first - 1], peak) ||
      containsPeak(steps[first - 2], peak))
  );
}

/** Keeps the tonal peaks of the newest steps, which are chunks or frames, and finds those that repeat. */
export class PeakHistory {
  private readonly steps: PeakSequence;
  private readonly minLag: number;
  /** For each lag from `minLag` on, the decaying sum of the prominences of the peaks that repeat at it. */
  private readonly lagWeights: number[];

  constructor(private readonly stepMs: number) {
    this.steps = new Array((3 * MAX_LAG_MS) / stepMs + 2).fill([]);
    this.minLag = MIN_LAG_MS / stepMs;
    this.lagWeights = new Array((MAX_LAG_MS - MIN_LAG_MS) / stepMs + 1).fill(0);
  }

  addStep(peaks: TonalPeak[]): void {
    const { steps, lagWeights, minLag } = this;
    steps.shift();
    const stepIndex = steps.push(peaks) - 1;
    if (peaks.length === 0) {
      return;
    }
    const retention = 1 - this.stepMs / LAG_MEMORY_MS;
    for (let offset = 0; offset < lagWeights.length; offset++) {
      let weight = 0;
      for (let index = 0; index < peaks.length && weight === 0; index++) {
        if (isRepeated(peaks[index], steps, stepIndex, minLag + offset)) {
          weight = peaks[index].prominenceDb;
        }
      }
      lagWeights[offset] = retention * lagWeights[offset] + weight;
    }
  }

  /** All peaks of the last `CONFIRMATION_MS`. */
  getRecentPeaks(): PeakSequence {
    return this.steps.slice(-CONFIRMATION_MS / this.stepMs);
  }

  /**
   * The newest peaks that also occurred one and two lags earlier, at the lag
   * with the highest weight. The sequence spans at least one lag, and with
   * those two lags at least `CONFIRMATION_MS`.
   */
  findRepeatedPeaks(): PeakSequence {
    const { lagWeights, steps } = this;
    const lag = this.minLag + lagWeights.indexOf(Math.max(...lagWeights));
    const stepCount = Math.max(lag, CONFIRMATION_MS / this.stepMs - 2 * lag);
    const startIndex = steps.length - stepCount;
    return steps
      .slice(startIndex)
      .map((peaks, index) =>
        peaks.length === 0
          ? peaks
          : peaks.filter(peak =>
              isRepeated(peak, steps, startIndex + index, lag),
            ),
      );
  }
}
