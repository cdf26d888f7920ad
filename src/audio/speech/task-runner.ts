import type { CancelTimeout, Clock } from '../../services/clock';
import type { PlatformName } from '../../services/device';
import type { Unsubscribe } from '../../services/events';
import { convertMsToSamples } from '../audio-format';
import type { Microphone } from '../microphone/microphone';
import {
  classifyError,
  classifyStartRejection,
  type ErrorClass,
} from './error-classification';
import type {
  PlatformRecognizer,
  RecognitionResult,
  RecognitionTask,
} from './platform-recognizer';
import type { TaskTranscriber } from './task-transcriber';

const FINISH_TIMEOUT_MS = 1_500;
const POLL_INTERVAL_MS = 200;
/** A task that holds text is replaced after this idle time, which the next task replays. */
const IDLE_REPLACEMENT_MS = 4_000;
/** Cumulative text is cut off at a pause beyond the first size, and anywhere beyond the second. */
const SOFT_MAX_TOKEN_COUNT = 150;
const HARD_MAX_TOKEN_COUNT = 300;
/** A word that began this long before a task ended by itself may be unrecognized. */
const UNRECOGNIZED_TAIL_MS = 1_500;

export interface RecognizerDependencies {
  platformRecognizer: PlatformRecognizer;
  microphone: Microphone;
  clock: Clock;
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
  private subscriptions: Unsubscribe[] = [];
  private cancelPoll?: CancelTimeout;
  private cancelFinishTimeout?: CancelTimeout;

  constructor(
    private readonly dependencies: RecognizerDependencies,
    private readonly transcriber: TaskTranscriber,
    private readonly onEnded: (outcome: TaskOutcome) => void,
  ) {
    this.startMs = dependencies.clock.getMonotonicMs();
  }

  isFinishing(): boolean {
    return this.finishIndex !== undefined;
  }

  /** Never rejects: a failure to start is an outcome. */
  async startTask(request: Omit<RecognitionTask, 'taskId'>): Promise<void> {
    const { platformRecognizer } = this.dependencies;
    const { taskId } = this;
    this.subscribeToEvents();
    try {
      this.transcriber.firstSampleIndex = await platformRecognizer.startTask({
        ...request,
        taskId,
      });
    } catch (error) {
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

  /** Ends the task's audio, and waits up to `FINISH_TIMEOUT_MS` for its last result. */
  finishAudio(): void {
    const { platformRecognizer, microphone, clock } = this.dependencies;
    if (this.state === 'ended' || this.isFinishing()) {
      return;
    }
    this.finishIndex = microphone.getEndSampleIndex();
    this.cancelPoll?.();
    this.cancelFinishTimeout = clock.setTimeout(
      () => this.endTask('benign'),
      FINISH_TIMEOUT_MS,
    );
    if (this.state === 'running') {
      platformRecognizer.finishTask(this.taskId);
    }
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
          // Both platforms may answer the end of the audio with an error.
          this.endTask(this.isFinishing() ? 'benign' : classifyError(error));
        }
      }),
      platformRecognizer.on('ended', taskId => {
        if (taskId === this.taskId) {
          this.endTask('benign');
        }
      }),
    ];
  }

  private handleResult(result: RecognitionResult): void {
    this.transcriber.handleResult(result);
    if (result.kind === 'final') {
      this.endTask('benign');
    } else {
      this.schedulePoll();
    }
  }

  private schedulePoll(): void {
    if (
      !this.cancelPoll &&
      this.state !== 'ended' &&
      !this.isFinishing() &&
      this.transcriber.getOpenTokenCount() > 0
    ) {
      this.cancelPoll = this.dependencies.clock.setTimeout(
        () => this.pollTask(),
        POLL_INTERVAL_MS,
      );
    }
  }

  private pollTask(): void {
    const { transcriber } = this;
    this.cancelPoll = undefined;
    const tokenCount = transcriber.getOpenTokenCount();
    transcriber.commitAfterPause();
    const isIdle =
      tokenCount > 0 && transcriber.getIdleMs() >= IDLE_REPLACEMENT_MS;
    const isLong = tokenCount > SOFT_MAX_TOKEN_COUNT;
    if (isIdle && !this.isFinishing() && transcriber.isRoomQuiet()) {
      this.endTask('benign', IDLE_REPLACEMENT_MS);
    } else if (
      tokenCount > HARD_MAX_TOKEN_COUNT ||
      (isLong && transcriber.isRoomQuiet())
    ) {
      this.finishAudio();
    } else {
      this.schedulePoll();
    }
  }

  private endTask(cause: ErrorClass, replayMs = UNRECOGNIZED_TAIL_MS): void {
    const { platformRecognizer, microphone, clock } = this.dependencies;
    if (this.state === 'ended') {
      return;
    }
    this.state = 'ended';
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelPoll?.();
    this.cancelFinishTimeout?.();
    platformRecognizer.cancelTask(this.taskId);
    this.transcriber.commitText();

    // A busy service has processed none of the task's audio.
    const processedIndex =
      cause === 'busy'
        ? 0
        : microphone.getEndSampleIndex() - convertMsToSamples(replayMs);
    this.onEnded({
      cause,
      resumeIndex: Math.max(
        this.transcriber.getUtteranceEndIndex(),
        this.finishIndex ?? processedIndex,
      ),
      durationMs: clock.getMonotonicMs() - this.startMs,
    });
  }
}
