import { CHUNK_SAMPLE_COUNT, convertSamplesToMs } from '../audio-format';
import { getBandSpectrum, type BandSpectrum } from '../band-spectrum';
import {
  computeMeanFrame,
  DYNAMIC_RANGE_DB,
  ProminenceTracker,
  type Frame,
} from './prominence';
import { QualityMeter, type RecordingQuality } from './recording-quality';

/** No band of steady noise rises this far above its mean level. */
const MIN_ONSET_RISE_DB = 15;
/** A frame more than this below the loudest one is reverberation or background. */
const ACTIVE_RANGE_DB = 30;
/** A sound this much louder than all that preceded it, such as footsteps, starts the recording anew. */
const RESTART_RISE_DB = 15;
const END_PAUSE_FRAME_COUNT = 20;
const BACKGROUND_FRAME_COUNT = 15;
const PRE_ROLL_FRAME_COUNT = 5;
/** A single active frame is a click. */
const MIN_ACTIVE_FRAME_COUNT = 2;
const MAX_STORED_FRAME_COUNT = 80;
/** A device that nobody stops yields a recording after 30 s. */
const MAX_FRAME_COUNT = 300;
/** Below it a recording is speech or noise. */
export const MIN_TONALITY = 0.95;

/** The spectral frames of one occurrence of a sound. It holds no audio. */
export interface Recording extends RecordingQuality {
  frames: Frame[];
  durationMs: number;
  peakLevelDb: number;
}

/** `overlong`: enough is recorded, and the recorder waits for the sound to end. */
export type RecorderActivity = 'waiting' | 'recording' | 'overlong';

interface AnalyzedChunk {
  spectra: BandSpectrum[];
  prominencesDb: Frame;
}

interface SoundEvent {
  chunks: AnalyzedChunk[];
  meter: QualityMeter;
  frameCount: number;
  lastActiveFrameCount: number;
  peakLevelDb: number;
}

function joinHalves(earlier: Int16Array, later: Int16Array): Int16Array {
  const half = CHUNK_SAMPLE_COUNT / 2;
  const samples = new Int16Array(CHUNK_SAMPLE_COUNT);
  samples.set(earlier.subarray(half));
  samples.set(later.subarray(0, half), half);
  return samples;
}

/** Removes what is too far below the whole recording's peak to be heard at a distance. */
function limitDynamicRange(
  { spectra: [first, second], prominencesDb }: AnalyzedChunk,
  peakLevelDb: number,
): Frame {
  const floorDb = peakLevelDb - DYNAMIC_RANGE_DB;
  return prominencesDb.map((valueDb, band) =>
    valueDb > 0 &&
    (first.levelsDb[band] > floorDb || second.levelsDb[band] > floorDb)
      ? valueDb
      : 0,
  );
}

/** Cuts a stream of chunks into recordings, each from an onset to a pause of 2 s. */
export class SoundRecorder {
  /** The second one analyzes half a chunk earlier, so that a template fits any alignment of sound and chunks. */
  private trackers = [new ProminenceTracker(), new ProminenceTracker()];
  private previousSamples: Int16Array | null = null;
  private recentChunks: AnalyzedChunk[] = [];
  private event: SoundEvent | null = null;

  getActivity(): RecorderActivity {
    if (this.event === null) {
      return 'waiting';
    }
    return this.event.lastActiveFrameCount > MAX_STORED_FRAME_COUNT
      ? 'overlong'
      : 'recording';
  }

  /** Returns the recording that this chunk completes, if any. */
  addChunk(samples: Int16Array): Recording | null {
    const shiftedSamples = joinHalves(this.previousSamples ?? samples, samples);
    this.previousSamples = samples;
    const spectra = [samples, shiftedSamples].map(getBandSpectrum);
    const risenLevelDb = Math.max(
      ...spectra.map((spectrum, index) =>
        this.trackers[index].findRisenLevelDb(spectrum, MIN_ONSET_RISE_DB),
      ),
    );
    const chunk = { spectra, prominencesDb: this.computeProminences(spectra) };

    if (
      risenLevelDb >
      (this.event?.peakLevelDb ?? -Infinity) + RESTART_RISE_DB
    ) {
      this.event = {
        chunks: this.recentChunks.slice(-PRE_ROLL_FRAME_COUNT),
        meter: new QualityMeter(),
        frameCount: 0,
        lastActiveFrameCount: 0,
        peakLevelDb: risenLevelDb,
      };
    }
    this.recentChunks = [...this.recentChunks, chunk].slice(
      -BACKGROUND_FRAME_COUNT,
    );
    return this.event !== null &&
      this.extendEvent(this.event, chunk, risenLevelDb)
      ? this.finishRecording()
      : null;
  }

  /** Ends the current sound now. Returns null if there is none. */
  finishRecording(): Recording | null {
    const { event } = this;
    if (event === null) {
      return null;
    }
    this.event = null;
    // The sound has raised the background of its own bands, which would mask its next occurrence.
    this.trackers = this.trackers.map(
      (_, index) =>
        new ProminenceTracker(
          this.recentChunks.map(({ spectra }) => spectra[index]),
        ),
    );

    const { chunks, meter, lastActiveFrameCount, peakLevelDb } = event;
    if (meter.getFrameCount() < MIN_ACTIVE_FRAME_COUNT) {
      return null;
    }
    return {
      ...meter.getQuality(),
      frames: chunks.map(chunk => limitDynamicRange(chunk, peakLevelDb)),
      durationMs: convertSamplesToMs(lastActiveFrameCount * CHUNK_SAMPLE_COUNT),
      peakLevelDb,
    };
  }

  private computeProminences(spectra: BandSpectrum[]): Frame {
    return computeMeanFrame(
      spectra.map((spectrum, index) =>
        this.trackers[index].computeFrame(spectrum),
      ),
    );
  }

  /** Returns whether `event` has ended. */
  private extendEvent(
    event: SoundEvent,
    chunk: AnalyzedChunk,
    risenLevelDb: number,
  ): boolean {
    const frameCount = ++event.frameCount;
    const isActive = risenLevelDb > event.peakLevelDb - ACTIVE_RANGE_DB;
    if (isActive) {
      event.lastActiveFrameCount = frameCount;
    }
    if (frameCount <= MAX_STORED_FRAME_COUNT) {
      event.chunks.push(chunk);
      event.peakLevelDb = Math.max(event.peakLevelDb, risenLevelDb);
      if (isActive) {
        event.meter.addFrame({
          prominencesDb: chunk.prominencesDb,
          levelsDb: chunk.spectra[0].levelsDb,
        });
      }
    }
    // Waiting for speech or noise to end could miss the user's sound.
    const isLongNoise =
      frameCount === MAX_STORED_FRAME_COUNT &&
      event.meter.getQuality().tonality < MIN_TONALITY;
    return (
      isLongNoise ||
      frameCount === MAX_FRAME_COUNT ||
      frameCount - event.lastActiveFrameCount >= END_PAUSE_FRAME_COUNT
    );
  }
}
