import { convertMsToSamples } from '../audio-format';
import type { SpeechProblem } from './speech-recognizer';
import type { VoiceActivity } from './voice-activity';

const CHECK_INTERVAL_SAMPLE_COUNT = convertMsToSamples(1_000);
/** Sound must last this long without text. */
const WINDOW_SAMPLE_COUNT = convertMsToSamples(8_000);
/** A word can begin this long before its voice is detected. */
const ONSET_MARGIN_SAMPLE_COUNT = convertMsToSamples(1_500);
const MIN_VOICED_RATIO = 0.4;
/** About 72 dB SPL on Android, which is louder than conversation. */
const NOISY_FLOOR_DBFS = -40;
/** A voice that exceeds the noise by this much is recognizable. */
const MIN_SIGNAL_TO_NOISE_DB = 10;

interface StallListener {
  /** The voice after `sampleIndex` has produced no text, so the task should be replaced. */
  onStall(sampleIndex: number): void;
  onProblemChanged(problem: SpeechProblem | null): void;
}

/** Detects sound that produces no text. Music and other languages do too, so this is never an error. */
export class StallDetector {
  private problem: SpeechProblem | null = null;
  /** Stalls since the last text or silence. */
  private stallCount = 0;
  private lastStallIndex = 0;
  private lastWordIndex: number;
  private nextCheckIndex: number;

  constructor(
    private readonly voiceActivity: VoiceActivity,
    private readonly listener: StallListener,
    startSampleIndex: number,
  ) {
    this.lastWordIndex = startSampleIndex;
    this.nextCheckIndex = startSampleIndex + WINDOW_SAMPLE_COUNT;
  }

  /** Begins a new window at `sampleIndex`. The text's last word arrived at `lastWordIndex`. */
  recordText(sampleIndex: number, lastWordIndex = sampleIndex): void {
    this.lastWordIndex = lastWordIndex;
    this.nextCheckIndex = sampleIndex + WINDOW_SAMPLE_COUNT;
    this.stallCount = 0;
    this.setProblem(null);
  }

  checkAudio(endSampleIndex: number): void {
    if (endSampleIndex < this.nextCheckIndex) {
      return;
    }
    const windowStartIndex = endSampleIndex - WINDOW_SAMPLE_COUNT;
    const voicedSampleCount =
      this.voiceActivity.countVoicedSamples(windowStartIndex);
    const isStalled =
      voicedSampleCount >= MIN_VOICED_RATIO * WINDOW_SAMPLE_COUNT;
    this.nextCheckIndex = endSampleIndex + CHECK_INTERVAL_SAMPLE_COUNT;
    if (!isStalled) {
      this.stallCount = 0;
    } else if (windowStartIndex >= this.lastStallIndex) {
      this.stallCount++;
      this.listener.onStall(this.findStallStart());
      this.lastStallIndex = endSampleIndex;
    }

    if (this.isTooNoisy(windowStartIndex)) {
      this.setProblem('tooNoisy');
    } else {
      // The first stall only replaces the task.
      this.setProblem(this.stallCount > 1 ? 'noWords' : null);
    }
  }

  /** Omits leading silence and the audio of an earlier stall, either of which would only delay the next task. */
  private findStallStart(): number {
    const startIndex = Math.max(this.lastWordIndex, this.lastStallIndex);
    const firstRun = this.voiceActivity.findVoicedRuns(startIndex).at(0);
    return (
      (firstRun?.startSampleIndex ?? startIndex) - ONSET_MARGIN_SAMPLE_COUNT
    );
  }

  private isTooNoisy(windowStartIndex: number): boolean {
    const { floorDbfs, peakDbfs } =
      this.voiceActivity.measureLevels(windowStartIndex);
    return (
      floorDbfs > NOISY_FLOOR_DBFS &&
      peakDbfs - floorDbfs < MIN_SIGNAL_TO_NOISE_DB
    );
  }

  private setProblem(problem: SpeechProblem | null): void {
    if (problem !== this.problem) {
      this.problem = problem;
      this.listener.onProblemChanged(problem);
    }
  }
}
