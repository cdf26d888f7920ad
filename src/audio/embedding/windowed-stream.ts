import type { Clock } from '../../services/clock';
import type { Diagnostics } from '../../services/diagnostics/diagnostics';
import { CHUNK_SAMPLE_COUNT, convertMsToSamples } from '../audio-format';
import type { AudioChunk } from '../microphone/microphone';
import type { ModelRunner } from '../model-runner';
import type { BlockListener, EmbeddingStream } from './speaker-embedder';
import {
  embedWindow,
  WINDOW_BLOCK_COUNT,
  type AudioBlock,
} from './speaker-model';
import { computeVoiceThreshold, type VoiceThreshold } from './voice-threshold';

/** Every block is in at least two windows. */
const MIN_HOP_BLOCK_COUNT = 7;
/** The hop lengthens to keep the model idle for this share of the time. */
const TARGET_IDLE_FRACTION = 0.5;
/** After this long without a word, windows no longer overlap. */
const SPEECH_TIMEOUT_BLOCK_COUNT = 40;
const LEVEL_HISTORY_BLOCK_COUNT = 100;
/** A window whose loudest block is closer to the noise floor holds no speech. */
const MIN_WINDOW_PEAK_DB = 5;

export interface EmbedderDependencies {
  /** Runs assets/models/speaker-embedder.tflite. */
  runner: ModelRunner;
  clock: Clock;
  diagnostics: Diagnostics;
}

function getEndBlockIndex(blocks: AudioBlock[]): number {
  return blocks[blocks.length - 1].blockIndex + 1;
}

/** Runs the model on the newest audio, one window at a time. Audio that a slow model misses is skipped. */
export class WindowedStream implements EmbeddingStream {
  private readonly blocks: AudioBlock[] = [];
  private readonly levelsDbfs: number[] = [];
  private newBlockCount = 0;
  private wordlessBlockCount = 0;
  private hopBlockCount = MIN_HOP_BLOCK_COUNT;
  private inference: Promise<void> | null = null;
  private hasFailed = false;

  constructor(
    private readonly dependencies: EmbedderDependencies,
    private readonly onBlocks: BlockListener,
  ) {}

  addChunk({ samples, startSampleIndex, levelDbfs }: AudioChunk): void {
    const blockIndex = Math.round(startSampleIndex / CHUNK_SAMPLE_COUNT);
    this.blocks.push({ blockIndex, samples, levelDbfs });
    this.levelsDbfs.push(levelDbfs);
    // The additional block supplies the window's margin.
    if (this.blocks.length > WINDOW_BLOCK_COUNT + 1) {
      this.blocks.shift();
    }
    if (this.levelsDbfs.length > LEVEL_HISTORY_BLOCK_COUNT) {
      this.levelsDbfs.shift();
    }
    this.newBlockCount += 1;
    this.wordlessBlockCount += 1;
    const hopBlockCount =
      this.wordlessBlockCount > SPEECH_TIMEOUT_BLOCK_COUNT
        ? WINDOW_BLOCK_COUNT
        : this.hopBlockCount;
    if (this.newBlockCount >= hopBlockCount) {
      this.startInference();
    }
  }

  confirmSpeech(): void {
    this.wordlessBlockCount = 0;
  }

  async flush(): Promise<void> {
    await this.inference;
    this.startInference();
    await this.inference;
  }

  private startInference(): void {
    if (this.inference !== null || this.newBlockCount === 0) {
      return;
    }
    const threshold = computeVoiceThreshold(this.levelsDbfs);
    const hasNewVoice = this.blocks
      .slice(-this.newBlockCount)
      .some(({ levelDbfs }) => levelDbfs > threshold.thresholdDbfs);
    const hasPeak = this.blocks.some(
      ({ levelDbfs }) => levelDbfs > threshold.floorDbfs + MIN_WINDOW_PEAK_DB,
    );
    this.newBlockCount = 0;
    if (hasNewVoice && hasPeak) {
      this.inference = this.runInference([...this.blocks], threshold);
    } else {
      this.onBlocks([], getEndBlockIndex(this.blocks));
    }
  }

  private async runInference(
    blocks: AudioBlock[],
    threshold: VoiceThreshold,
  ): Promise<void> {
    const { runner, clock, diagnostics } = this.dependencies;
    const startMs = clock.getMonotonicMs();
    try {
      const voiceBlocks = await embedWindow(runner, blocks, threshold);
      const inferenceMs = clock.getMonotonicMs() - startMs;
      diagnostics.recordMeasurement('speakers.inferenceMs', inferenceMs);
      this.adaptHop(inferenceMs);
      this.onBlocks(voiceBlocks, getEndBlockIndex(blocks));
      this.hasFailed = false;
    } catch (error) {
      // A persistent failure would otherwise fill the log.
      if (!this.hasFailed) {
        diagnostics.recordError('speakers.inferenceFailed', error);
      }
      this.hasFailed = true;
    }
    this.inference = null;
  }

  private adaptHop(inferenceMs: number): void {
    const hopSampleCount =
      convertMsToSamples(inferenceMs) / (1 - TARGET_IDLE_FRACTION);
    this.hopBlockCount = Math.min(
      WINDOW_BLOCK_COUNT,
      Math.max(MIN_HOP_BLOCK_COUNT, hopSampleCount / CHUNK_SAMPLE_COUNT),
    );
  }
}
