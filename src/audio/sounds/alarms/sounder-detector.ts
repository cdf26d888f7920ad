import { CHUNK_SAMPLE_COUNT, convertSamplesToMs } from '../../audio-format';
import type { AudioChunk } from '../../microphone/microphone';
import {
  FRAME_MS,
  FRAMES_PER_CHUNK,
  SILENCE_LEVEL_DBFS,
  type Spectrogram,
} from '../spectrogram';
import { measureBeepRhythm } from './beep-rhythm';
import { ClassHistory, type ClassifiedWindow } from './class-history';
import { PeakHistory } from './peak-history';
import {
  matchSounder,
  PITCH_RANGES,
  type SounderEvidence,
  type SounderMatch,
} from './sounder-rules';
import { findChunkPeaks, findFramePeaks } from './tonal-peaks';
import {
  describeTrack,
  filterPeaksByPitch,
  followLoudestPeak,
  followMainPitch,
} from './tracks';

const CHUNK_MS = convertSamplesToMs(CHUNK_SAMPLE_COUNT);
const CHECK_INTERVAL_CHUNK_COUNT = 10;

/** Less than a semitone. */
const DRIFT_TOLERANCE_SHARE = 0.05;
const LEVEL_RANGE_DB = 12;
/** A room amplifies some pitches and cancels others, so the level of a drifting tone varies more. */
const DRIFTING_LEVEL_RANGE_DB = 18;

interface ChunkConditions {
  isVibrating: boolean;
  /** The input is only background noise, which is not worth the CPU time. */
  isIdle: boolean;
}

/** Detects a sounder without a standard cadence by its structure over 11 s. */
export class SounderDetector {
  private readonly chunkHistory = new PeakHistory(CHUNK_MS);
  private readonly frameHistory = new PeakHistory(FRAME_MS);
  private readonly classHistory = new ClassHistory();
  private chunkCount = 0;
  private hasSoundSinceCheck = false;

  constructor(private readonly spectrogram: Spectrogram) {}

  addWindow(window: ClassifiedWindow): void {
    this.classHistory.addWindow(window);
  }

  /** Call it once after each chunk is added to the spectrogram. While a sounder lasts, it matches about once a second. */
  detectSounder(
    chunk: AudioChunk,
    { isVibrating, isIdle }: ChunkConditions,
  ): SounderMatch | undefined {
    const { spectrogram } = this;
    const { endFrameIndex } = spectrogram;
    const hasSound = !isIdle && chunk.levelDbfs >= SILENCE_LEVEL_DBFS;
    const [chunkSpectrum] = spectrogram.getNewestChunkSpectra(1);
    this.chunkHistory.addStep(
      hasSound ? findChunkPeaks(chunk, chunkSpectrum, isVibrating) : [],
    );
    spectrogram
      .getFrameSpectra(endFrameIndex - FRAMES_PER_CHUNK, endFrameIndex)
      .forEach(spectrum =>
        this.frameHistory.addStep(
          hasSound ? findFramePeaks(chunk, spectrum) : [],
        ),
      );

    this.chunkCount++;
    this.hasSoundSinceCheck ||= hasSound;
    if (
      this.chunkCount % CHECK_INTERVAL_CHUNK_COUNT !== 0 ||
      !this.hasSoundSinceCheck
    ) {
      return undefined;
    }
    this.hasSoundSinceCheck = false;
    return matchSounder(
      this.collectEvidence(chunk.startSampleIndex + chunk.samples.length),
    );
  }

  private collectEvidence(endSampleIndex: number): SounderEvidence {
    const recentPeaks = this.chunkHistory.getRecentPeaks();
    const repeatedPeaks = this.chunkHistory.findRepeatedPeaks();
    const repeatedFramePeaks = this.frameHistory.findRepeatedPeaks();
    return {
      steadyPitch: describeTrack(
        followMainPitch(recentPeaks, DRIFT_TOLERANCE_SHARE),
        CHUNK_MS,
        DRIFTING_LEVEL_RANGE_DB,
      ),
      repeatedPitch: describeTrack(
        followMainPitch(repeatedPeaks),
        CHUNK_MS,
        LEVEL_RANGE_DB,
      ),
      describeRepeatedPitchByRange: () =>
        PITCH_RANGES.map(range =>
          describeTrack(
            followMainPitch(filterPeaksByPitch(repeatedPeaks, range)),
            CHUNK_MS,
            LEVEL_RANGE_DB,
          ),
        ),
      repeatedPattern: describeTrack(
        followLoudestPeak(repeatedPeaks),
        CHUNK_MS,
        LEVEL_RANGE_DB,
      ),
      repeatedFramePattern: describeTrack(
        followLoudestPeak(repeatedFramePeaks),
        FRAME_MS,
        LEVEL_RANGE_DB,
      ),
      context: this.classHistory.describeContext(endSampleIndex),
      measureRhythm: pitchHz => measureBeepRhythm(this.spectrogram, pitchHz),
    };
  }
}
