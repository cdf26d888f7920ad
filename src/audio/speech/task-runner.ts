import type { CancelTimeout, Clock } from '../../services/clock';
import type { PlatformName } from '../../services/device';
import type { Diagnostics } from '../../services/diagnostics/diagnostics';
import type { Unsubscribe } from '../../services/events';
import { convertMsToSamples, convertSamplesToMs } from '../audio-format';
import type { Microphone } from '../microphone/microphone';
import {
  classifyError,
  classifyStartRejection,
  type ErrorClass,
} from './error-classification';
import type {
  PlatformRecognizer,
  RecognitionError,
  RecognitionResult,
  RecognitionTask,
} from './platform-recognizer';
import type { TaskTranscriber } from './task-transcriber';
import type { VoiceActivity } from './voice-activity';
import { findSpeechEnd, measureArrivalLag } from './word-timing';

/** For the last result when the user is waiting, or the task has stalled. */
const FINISH_TIMEOUT_MS = 1_500;
/** For the last result of a task that is replaced. The next task receives the audio of that time. */
const REPLACEMENT_TIMEOUT_MS = 5_000;
/** Unchanged text for this long is a pause. Android usually ends its utterances itself. */
const PAUSE_MS: Record<PlatformName, number> = { ios: 1_000, android: 1_800 };
/** While a voice continues, the recognizer may only be late, so the partial waits this long. */
const MAX_PAUSE_MS = 3_000;
/** A task that holds text is replaced after a pause this long. */
const IDLE_REPLACEMENT_MS = 10_000;
/** Cumulative text is ended at a pause beyond the first size, and anywhere beyond the second. */
const SOFT_MAX_WORD_COUNT = 150;
const HARD_MAX_WORD_COUNT = 300;
/** A word that began this long before a task ended by itself may be unrecognized. */
const UNRECOGNIZED_TAIL_SAMPLE_COUNT = convertMsToSamples(1_500);

export interface RecognizerDependencies {
  platformRecognizer: PlatformRecognizer;
  microphone: Microphone;
  clock: Clock;
  diagnostics: Diagnostics;
  platform: PlatformName;
}

export interface TaskOutcome {
  cause: ErrorClass;
  /** The first sample that the next task has to recognize. */
  resumeIndex: number;
  durationMs: number;
}

let nextTaskId = 1;

/** Runs one platform task until it ends, emits its pending text, and reports the outcome once. */
export class TaskRunner {
  private readonly taskId = nextTaskId++;
  private readonly startMs: number;
  private state: 'starting' | 'running' | 'ended' = 'starting';
  /** The capture's end index when `finishAudio` was called. */
  private finishIndex?: number;
  private finishTimeoutMs = FINISH_TIMEOUT_MS;
  /** The first sample of the voice that produced no text. */
  private stallIndex?: number;
  private subscriptions: Unsubscribe[] = [];
  /** Cancels the pause, idle or finish timeout, of which one runs at a time. */
  private cancelTimeout?: CancelTimeout;

  constructor(
    private readonly dependencies: RecognizerDependencies,
    private readonly transcriber: TaskTranscriber,
    private readonly voiceActivity: VoiceActivity,
    private readonly onEnded: (outcome: TaskOutcome) => void,
  ) {
    this.startMs = dependencies.clock.getMonotonicMs();
  }

  isFinishing(): boolean {
    return this.finishIndex !== undefined;
  }

  /** Never rejects: a failure to start is an outcome. */
  async startTask(request: Omit<RecognitionTask, 'taskId'>): Promise<void> {
    const { platformRecognizer, diagnostics } = this.dependencies;
    const { taskId } = this;
    this.subscribeToEvents();
    try {
      this.transcriber.firstSampleIndex = await platformRecognizer.startTask({
        ...request,
        taskId,
      });
    } catch (error) {
      diagnostics.recordError('recognizer.startFailed', error);
      this.endTask(classifyStartRejection(error));
      return;
    }
    if (this.state === 'ended') {
      // The earlier cancellation may have preceded the native start.
      platformRecognizer.cancelTask(taskId);
      return;
    }
    this.state = 'running';
    if (this.isFinishing()) {
      platformRecognizer.finishTask(taskId);
    }
  }

  /** Ends the task's audio, and waits for its last result until its text has not changed for `timeoutMs`. */
  finishAudio(timeoutMs = FINISH_TIMEOUT_MS): void {
    const { platformRecognizer, microphone } = this.dependencies;
    if (this.state === 'ended') {
      return;
    }
    this.finishTimeoutMs = timeoutMs;
    this.restartFinishTimeout();
    if (this.isFinishing()) {
      return;
    }
    this.finishIndex = microphone.getEndSampleIndex();
    if (this.state === 'running') {
      platformRecognizer.finishTask(this.taskId);
    }
  }

  /** Like `finishAudio`, but the next task repeats the audio after `sampleIndex` that produced no text. */
  finishStalledAudio(sampleIndex: number): void {
    this.stallIndex ??= sampleIndex;
    this.finishAudio();
  }

  private restartFinishTimeout(): void {
    const { diagnostics } = this.dependencies;
    this.setTimeout(this.finishTimeoutMs, () => {
      diagnostics.recordMeasurement('recognizer.finishTimeoutCount', 1);
      this.endTask('benign');
    });
  }

  private subscribeToEvents(): void {
    const { platformRecognizer } = this.dependencies;
    this.subscriptions = [
      platformRecognizer.on('result', result => {
        if (result.taskId === this.taskId) {
          this.handleResult(result);
        }
      }),
      platformRecognizer.on('error', error => {
        if (error.taskId === this.taskId) {
          this.handleError(error);
        }
      }),
      platformRecognizer.on('ended', taskId => {
        if (taskId === this.taskId) {
          this.completeTask();
        }
      }),
    ];
  }

  private handleResult(result: RecognitionResult): void {
    const isChanged = this.transcriber.handleResult(result);
    this.recordLag(result.kind);
    if (result.kind === 'final') {
      this.completeTask();
    } else if (this.isFinishing()) {
      if (isChanged) {
        this.restartFinishTimeout();
      }
    } else if (this.transcriber.getOpenWordCount() > HARD_MAX_WORD_COUNT) {
      this.finishAudio(REPLACEMENT_TIMEOUT_MS);
    } else if (isChanged) {
      this.setTimeout(PAUSE_MS[this.dependencies.platform], () =>
        this.handlePause(),
      );
    }
  }

  private recordLag(kind: RecognitionResult['kind']): void {
    const { diagnostics, microphone } = this.dependencies;
    const word = this.transcriber.getLastWord();
    diagnostics.recordMeasurement(`recognizer.${kind}Count`, 1);
    if (kind === 'partial' || word === undefined) {
      return;
    }
    const { arrivalSampleIndex } = word;
    diagnostics.recordMeasurement(
      `recognizer.${kind}AfterPartialMs`,
      convertSamplesToMs(microphone.getEndSampleIndex() - arrivalSampleIndex),
    );
    const lagSampleCount = measureArrivalLag(word, this.voiceActivity);
    if (lagSampleCount !== undefined) {
      diagnostics.recordMeasurement(
        'recognizer.partialLagMs',
        convertSamplesToMs(lagSampleCount),
      );
    }
  }

  private handlePause(): void {
    const { microphone, platform } = this.dependencies;
    const pauseSampleCount = convertMsToSamples(PAUSE_MS[platform]);
    const voicedSampleCount = this.voiceActivity.countVoicedSamples(
      microphone.getEndSampleIndex() - pauseSampleCount,
    );
    this.transcriber.recordPause();
    if (voicedSampleCount > pauseSampleCount / 2) {
      this.setTimeout(MAX_PAUSE_MS - PAUSE_MS[platform], () =>
        this.commitAtPause(),
      );
    } else {
      this.commitAtPause();
    }
  }

  private commitAtPause(): void {
    this.transcriber.commitPartial();
    if (this.transcriber.getOpenWordCount() > SOFT_MAX_WORD_COUNT) {
      this.finishAudio(REPLACEMENT_TIMEOUT_MS);
      return;
    }
    this.setTimeout(IDLE_REPLACEMENT_MS, () => {
      if (this.transcriber.getOpenWordCount() > 0) {
        this.finishAudio(REPLACEMENT_TIMEOUT_MS);
      }
    });
  }

  private handleError(error: RecognitionError): void {
    const { diagnostics, microphone } = this.dependencies;
    // Both platforms may answer the end of the audio with an error.
    const cause = this.isFinishing() ? 'benign' : classifyError(error);
    if (cause === 'benign') {
      diagnostics.recordMeasurement('recognizer.benignErrorCount', 1);
    } else {
      const { code, underlyingCode = 0 } = error;
      diagnostics.recordEvent(`recognizer.${cause}`, { code, underlyingCode });
    }
    const isSilenceTimeout = cause === 'benign' && !this.isFinishing();
    this.endTask(
      cause,
      isSilenceTimeout
        ? microphone.getEndSampleIndex() - UNRECOGNIZED_TAIL_SAMPLE_COUNT
        : 0,
    );
  }

  /** The platform has delivered the task's last result. */
  private completeTask(): void {
    const endIndex = this.dependencies.microphone.getEndSampleIndex();
    this.endTask(
      'benign',
      this.finishIndex ?? endIndex - UNRECOGNIZED_TAIL_SAMPLE_COUNT,
    );
  }

  /** `processedIndex` is the end of the audio that is known to hold no further word. */
  private endTask(cause: ErrorClass, processedIndex = 0): void {
    const { platformRecognizer, clock } = this.dependencies;
    const { transcriber, voiceActivity } = this;
    if (this.state === 'ended') {
      return;
    }
    this.state = 'ended';
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelTimeout?.();
    platformRecognizer.cancelTask(this.taskId);
    transcriber.commitPartial();

    const lastWord = transcriber.getLastWord();
    const recognizedIndex = Math.max(
      this.stallIndex ?? processedIndex,
      transcriber.firstSampleIndex,
      lastWord === undefined ? 0 : findSpeechEnd(lastWord, voiceActivity),
    );
    this.onEnded({
      cause,
      // The task received no audio after `finishIndex`, however late its last result was.
      resumeIndex: Math.min(recognizedIndex, this.finishIndex ?? Infinity),
      durationMs: clock.getMonotonicMs() - this.startMs,
    });
  }

  private setTimeout(delayMs: number, callback: () => void): void {
    this.cancelTimeout?.();
    this.cancelTimeout = this.dependencies.clock.setTimeout(callback, delayMs);
  }
}
