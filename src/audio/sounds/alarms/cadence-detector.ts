import { CADENCES, TIMING_TOLERANCE, type Cadence } from './alarm-cadences';
import { Envelope } from './envelope';
import { BIN_WIDTH_HZ } from '../frame-spectrum';
import {
  countFramesAfterOnset,
  findPulseGroup,
  type PulseGroup,
} from './pulse-group';
import {
  averageSpectra,
  computeProminenceDb,
  FRAME_MS,
  type Spectrogram,
} from '../spectrogram';
import type { ToneOnset } from './tone-onsets';

/** Error of the two measured group starts together. */
const START_ERROR_MS = 240;
/** A frame of the pause is active if it is within this range of the pulse level. */
const PAUSE_ACTIVITY_RANGE_DB = 4;
const REVERBERATION_FRAME_COUNT = 300 / FRAME_MS;

/** Syllables and knocks can have the rhythm of an alarm, but they do not hold one pitch. */
const MIN_PROMINENCE_DB = 10;
/** Below 750 Hz, one note of a tune can have the rhythm and the pitch, but other notes surround it. */
const MELODY_END_BIN = 750 / BIN_WIDTH_HZ;
const MIN_PROMINENCE_IN_MELODY_RANGE_DB = 16;

/** Vibration motors run at 130 to 250 Hz. */
const MOTOR_BIN = 3;
/** The harmonics of the phone's vibration fill the bins around an alarm's pitch. */
const MIN_PROMINENCE_IN_VIBRATION_DB = 6;
/** Applies while the phone vibrates in the cadence itself. No harmonic of a motor is this prominent. */
const MIN_PROMINENCE_IN_SAME_CADENCE_DB = 22;

export interface CadenceMatch {
  name: Cadence['name'];
  pitchHz: number;
}

interface Candidate {
  cadence: Cadence;
  bin: number;
  onsetFrameIndex: number;
}

type MatchedGroup = Candidate & PulseGroup;

function computeMaxCycleMs({ cycleMs }: Cadence): number {
  return cycleMs * (1 + TIMING_TOLERANCE) + START_ERROR_MS;
}

function isOneCycleApart(earlier: MatchedGroup, later: MatchedGroup): boolean {
  const { cycleMs } = later.cadence;
  const intervalMs =
    (later.startFrameIndex - earlier.startFrameIndex) * FRAME_MS;
  return (
    earlier.cadence === later.cadence &&
    Math.abs(earlier.bin - later.bin) <= 1 &&
    Math.abs(intervalMs - cycleMs) <= computeMaxCycleMs(later.cadence) - cycleMs
  );
}

/** Detects a standard alarm: two pulse groups of one pitch that are one cycle apart. */
export class CadenceDetector {
  private candidates: Candidate[] = [];
  private groups: MatchedGroup[] = [];
  private vibrationEndFrameIndex = -Infinity;

  constructor(private readonly spectrogram: Spectrogram) {}

  /** Call it once after each chunk is added to the spectrogram. */
  detectCadence(
    onsets: ToneOnset[],
    isVibrating: boolean,
  ): CadenceMatch | undefined {
    const { endFrameIndex } = this.spectrogram;
    if (isVibrating) {
      this.vibrationEndFrameIndex = endFrameIndex;
    }
    for (const { bin, frameIndex: onsetFrameIndex } of onsets) {
      this.candidates.push(
        ...CADENCES.map(cadence => ({ cadence, bin, onsetFrameIndex })),
      );
    }

    const newGroups = this.takeCompleteCandidates().flatMap(
      candidate => this.matchGroup(candidate) ?? [],
    );
    const confirmedGroup = newGroups.find(group =>
      this.groups.some(
        earlier =>
          isOneCycleApart(earlier, group) &&
          this.isPauseInactive(earlier, group),
      ),
    );
    this.groups = [...this.groups, ...newGroups].filter(
      group =>
        (endFrameIndex - group.endFrameIndex) * FRAME_MS <
        2 * computeMaxCycleMs(group.cadence),
    );
    return (
      confirmedGroup && {
        name: confirmedGroup.cadence.name,
        pitchHz: confirmedGroup.bin * BIN_WIDTH_HZ,
      }
    );
  }

  /** Removes and returns the candidates whose frames have all arrived. */
  private takeCompleteCandidates(): Candidate[] {
    const complete: Candidate[] = [];
    const pending: Candidate[] = [];
    for (const candidate of this.candidates) {
      const frameCount =
        this.spectrogram.endFrameIndex - candidate.onsetFrameIndex;
      const isComplete = frameCount >= countFramesAfterOnset(candidate.cadence);
      (isComplete ? complete : pending).push(candidate);
    }
    this.candidates = pending;
    return complete;
  }

  private matchGroup(candidate: Candidate): MatchedGroup | undefined {
    const { cadence, bin, onsetFrameIndex } = candidate;
    const group = findPulseGroup(
      this.spectrogram,
      cadence,
      bin,
      onsetFrameIndex,
    );
    if (!group) {
      return undefined;
    }
    const matchedGroup = { ...candidate, ...group };
    return this.measureProminenceDb(matchedGroup) >=
      this.selectMinProminenceDb(matchedGroup)
      ? matchedGroup
      : undefined;
  }

  private selectMinProminenceDb({
    bin,
    cadence,
    onsetFrameIndex,
    startFrameIndex,
  }: MatchedGroup): number {
    if (this.vibrationEndFrameIndex < startFrameIndex) {
      return bin < MELODY_END_BIN
        ? MIN_PROMINENCE_IN_MELODY_RANGE_DB
        : MIN_PROMINENCE_DB;
    }
    const hasMotorSameCadence =
      findPulseGroup(this.spectrogram, cadence, MOTOR_BIN, onsetFrameIndex) !==
      undefined;
    return hasMotorSameCadence
      ? MIN_PROMINENCE_IN_SAME_CADENCE_DB
      : MIN_PROMINENCE_IN_VIBRATION_DB;
  }

  /** Prominence of the group's pitch in the pulse where it is lowest. */
  private measureProminenceDb({
    cadence,
    bin,
    startFrameIndex,
    endFrameIndex,
  }: MatchedGroup): number {
    const pulseFrameCount =
      (endFrameIndex - startFrameIndex) / (2 * cadence.pulseCount - 1);
    const prominencesDb = Array.from(
      { length: cadence.pulseCount },
      (_, pulse) => {
        const start = startFrameIndex + 2 * pulse * pulseFrameCount;
        const spectra = this.spectrogram.getFrameSpectra(
          Math.round(start),
          Math.round(start + pulseFrameCount),
        );
        return computeProminenceDb(averageSpectra(spectra), bin);
      },
    );
    return Math.min(...prominencesDb);
  }

  private isPauseInactive(earlier: MatchedGroup, later: MatchedGroup): boolean {
    const { levelsDb } = new Envelope(
      this.spectrogram,
      later.bin,
      earlier.endFrameIndex + REVERBERATION_FRAME_COUNT,
      later.startFrameIndex,
    );
    const activeLevelDb =
      Math.max(earlier.pulseLevelDb, later.pulseLevelDb) -
      PAUSE_ACTIVITY_RANGE_DB;
    const activeLevelsDb = levelsDb.filter(levelDb => levelDb > activeLevelDb);
    return (
      activeLevelsDb.length <= later.cadence.maxPauseActivity * levelsDb.length
    );
  }
}
