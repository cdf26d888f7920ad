import { convertPowerToDb, sumPowers, type Spectrogram } from '../spectrogram';

/** The level of one pitch over a range of frames. */
export class Envelope {
  readonly levelsDb: number[];

  private readonly cumulativeLevelsDb = [0];

  constructor(
    spectrogram: Spectrogram,
    bin: number,
    private readonly startFrameIndex: number,
    endFrameIndex: number,
  ) {
    // The neighboring bins cover a pitch that wavers.
    this.levelsDb = spectrogram
      .getFrameSpectra(startFrameIndex, endFrameIndex)
      .map(spectrum => convertPowerToDb(sumPowers(spectrum, bin - 1, bin + 2)));
    const sums = this.cumulativeLevelsDb;
    this.levelsDb.forEach((levelDb, index) => sums.push(sums[index] + levelDb));
  }

  /** Mean level between two positions, which are rounded to at least one whole frame. */
  computeMeanDb(startPosition: number, endPosition: number): number {
    const start = Math.round(startPosition) - this.startFrameIndex;
    const end = Math.max(
      start + 1,
      Math.round(endPosition) - this.startFrameIndex,
    );
    const sums = this.cumulativeLevelsDb;
    return (sums[end] - sums[start]) / (end - start);
  }
}
