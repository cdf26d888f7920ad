import type { AudioChunk, Microphone } from '../microphone/microphone';
import { InferenceScheduler } from './inference-scheduler';
import {
  createModelInput,
  WINDOW_CHUNK_COUNT,
  WINDOW_SAMPLE_COUNT,
} from './model-input';
import { computeRhythmFeatures } from './rhythm-features';
import { FRAMES_PER_CHUNK, Spectrogram } from './spectrogram';
import { computeToneFeatures, SUSTAIN_CHUNK_COUNT } from './tone-features';

export interface AnalysisWindow {
  modelInput: Float32Array;
  signalFeatures: number[];
  endSampleIndex: number;
}

/** Turns a stream of chunks into the windows that the model classifies. */
export class WindowExtractor {
  readonly spectrogram = new Spectrogram();
  readonly scheduler = new InferenceScheduler();
  private chunkLevelsDbfs: number[] = [];
  private endSampleIndex = 0;

  constructor(private readonly source: Pick<Microphone, 'readSamples'>) {}

  addChunk(chunk: AudioChunk): void {
    this.spectrogram.addChunk(chunk);
    const [chunkSpectrum] = this.spectrogram.getNewestChunkSpectra(1);
    this.scheduler.addChunk(chunk, chunkSpectrum);
    this.chunkLevelsDbfs = [...this.chunkLevelsDbfs, chunk.levelDbfs].slice(
      -WINDOW_CHUNK_COUNT,
    );
    this.endSampleIndex = chunk.startSampleIndex + chunk.samples.length;
  }

  /** The newest window if an inference is due. Windows that were due earlier are dropped. */
  extractDueWindow(): AnalysisWindow | undefined {
    if (!this.scheduler.isInferenceDue()) {
      return undefined;
    }
    this.scheduler.recordInference();
    const { spectrogram, endSampleIndex } = this;
    const samples = this.source.readSamples(
      endSampleIndex - WINDOW_SAMPLE_COUNT,
      endSampleIndex,
    );
    const frameSpectra = spectrogram.getFrameSpectra(
      spectrogram.endFrameIndex - WINDOW_CHUNK_COUNT * FRAMES_PER_CHUNK,
      spectrogram.endFrameIndex,
    );
    const chunkSpectra = spectrogram.getNewestChunkSpectra(SUSTAIN_CHUNK_COUNT);
    return {
      modelInput: createModelInput(samples, this.chunkLevelsDbfs),
      signalFeatures: [
        ...computeToneFeatures(frameSpectra, chunkSpectra),
        ...computeRhythmFeatures(frameSpectra),
      ],
      endSampleIndex,
    };
  }
}
