import { findBand, type BandSpectrum } from '../../band-spectrum';
import { findPeakBin } from '../feature-math';
import { BIN_WIDTH_HZ } from '../frame-spectrum';
import { convertPowerToDb, type Spectrum } from '../spectrogram';

/** Vibration motors run at 130 to 250 Hz. */
const MIN_MOTOR_HZ = 125;
const MAX_MOTOR_HZ = 255;
const MOTOR_STEP_HZ = 1;
/** The range of the band spectrum in which harmonics are compared. */
const MIN_HARMONIC_HZ = 250;
const MAX_HARMONIC_HZ = 4400;
/** Count of the lowest harmonics, which a rattle always has, that identify the motor's speed. */
const IDENTIFYING_HARMONIC_COUNT = 10;

const NEIGHBOR_HARMONIC_COUNT = 4;
/** A tone on a harmonic is a sound of its own if it exceeds the neighboring harmonics by this much. */
const MIN_EXCESS_DB = 7;

/** For each speed of a motor, the band of each of its harmonics. */
const HARMONIC_BANDS = Array.from(
  { length: (MAX_MOTOR_HZ - MIN_MOTOR_HZ) / MOTOR_STEP_HZ },
  (_, index) => {
    const motorHz = MIN_MOTOR_HZ + index * MOTOR_STEP_HZ;
    return Array.from(
      { length: MAX_HARMONIC_HZ / motorHz },
      (_harmonic, order) => (order + 1) * motorHz,
    )
      .filter(harmonicHz => harmonicHz >= MIN_HARMONIC_HZ)
      .map(findBand);
  },
);

/** The bands of the harmonic series that is the most prominent in `spectrum`. */
function findHarmonicBands({ levelsDb, localMeansDb }: BandSpectrum): number[] {
  let bestBands = HARMONIC_BANDS[0];
  let bestSumDb = -Infinity;
  for (const bands of HARMONIC_BANDS) {
    let sumDb = 0;
    for (let index = 0; index < IDENTIFYING_HARMONIC_COUNT; index++) {
      sumDb += levelsDb[bands[index]] - localMeansDb[bands[index]];
    }
    if (sumDb > bestSumDb) {
      bestBands = bands;
      bestSumDb = sumDb;
    }
  }
  return bestBands;
}

/**
 * Returns a test of whether the phone's vibration explains the peak in a band.
 * A rattling phone has lasting tones, which would confirm themselves as an alarm.
 */
export function createMotorHarmonicTest(
  bandSpectrum: BandSpectrum,
  chunkSpectrum: Spectrum,
): (band: number) => boolean {
  const harmonicBands = findHarmonicBands(bandSpectrum);
  // The fundamental is below the band spectrum.
  const fundamentalBin = findPeakBin(
    chunkSpectrum,
    Math.round(MIN_MOTOR_HZ / BIN_WIDTH_HZ),
    Math.ceil(MAX_MOTOR_HZ / BIN_WIDTH_HZ),
  );
  const harmonicLevelsDb = [
    convertPowerToDb(chunkSpectrum[fundamentalBin]),
    ...harmonicBands.map(band => bandSpectrum.levelsDb[band]),
  ];
  return band => {
    const index =
      1 +
      harmonicBands.findIndex(
        harmonicBand => Math.abs(harmonicBand - band) <= 1,
      );
    const neighborLevelDb = Math.max(
      ...harmonicLevelsDb.slice(
        Math.max(0, index - NEIGHBOR_HARMONIC_COUNT),
        index,
      ),
      ...harmonicLevelsDb.slice(index + 1, index + 1 + NEIGHBOR_HARMONIC_COUNT),
    );
    return (
      index > 0 && bandSpectrum.levelsDb[band] - neighborLevelDb < MIN_EXCESS_DB
    );
  };
}
