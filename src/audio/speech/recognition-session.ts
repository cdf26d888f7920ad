import type { Emitter } from 'nanoevents';
import type { CancelTimeout } from '../../services/clock';
import type { Unsubscribe } from '../../services/events';
import { convertSamplesToMs } from '../audio-format';
import type { RecognitionTask } from './platform-recognizer';
import { RestartPolicy } from './restart-policy';
import type {
  RecognizerErrorReason,
  SpeechRecognizerEvents,
} from './speech-recognizer';
import {
  TaskRunner,
  type RecognizerDependencies,
  type TaskOutcome,
} from './task-runner';
import { TaskTranscriber } from './task-transcriber';
import { VoiceActivity, type SampleRange } from './voice-activity';

type TaskSettings = Pick<RecognitionTask, 'language' | 'biasingPhrases'>;

/** One `start` call: a chain of platform tasks, each resuming where the last one ended. */
export class RecognitionSession {
  private readonly voiceActivity = new VoiceActivity();
  private readonly restartPolicy = new RestartPolicy();
  private readonly originIndex: number;
  private readonly unsubscribeFromChunks: Unsubscribe;
  private readonly endPromise: Promise<void>;
  private resolveEnd!: () => void;
  private state: 'running' | 'stopping' | 'ended' = 'running';
  private settings?: TaskSettings;
  private resumeIndex: number;
  private task?: TaskRunner;
  /** The task that receives the audio up to the stop. */
  private lastTask?: TaskRunner;
  private cancelRestart?: CancelTimeout;

  constructor(
    private readonly dependencies: RecognizerDependencies,
    private readonly emitter: Emitter<SpeechRecognizerEvents>,
  ) {
    const { microphone } = dependencies;
    this.originIndex = microphone.getEndSampleIndex();
    this.resumeIndex = this.originIndex;
    this.unsubscribeFromChunks = microphone.on('chunk', chunk =>
      this.voiceActivity.addChunk(chunk),
    );
    this.endPromise = new Promise(resolve => {
      this.resolveEnd = resolve;
    });
  }

  /** Does nothing if the session was stopped first. */
  async startSession(settings: TaskSettings): Promise<void> {
    this.settings = settings;
    await this.startNextTask();
  }

  stopSession(): Promise<void> {
    if (this.state === 'running') {
      this.state = 'stopping';
      this.cancelRestart?.();
      if (!this.task) {
        this.recognizeRemainder();
      } else if (!this.task.isFinishing()) {
        this.lastTask = this.task;
        this.task.finishAudio();
      }
    }
    return this.endPromise;
  }

  /** Ends the session. The caller of `stop` has no use for an error. */
  failSession(reason: RecognizerErrorReason): void {
    const shouldReport = this.state === 'running';
    this.endSession();
    if (shouldReport) {
      this.emitter.emit('error', { reason });
    }
  }

  private endSession(): void {
    this.state = 'ended';
    this.unsubscribeFromChunks();
    this.resolveEnd();
  }

  /** A stop between two tasks leaves audio that no task has received. */
  private recognizeRemainder(): void {
    if (this.settings && this.voiceActivity.hasVoiceAfter(this.resumeIndex)) {
      this.startNextTask();
      this.lastTask = this.task;
      this.task?.finishAudio();
    } else {
      this.endSession();
    }
  }

  private async startNextTask(): Promise<void> {
    if (this.state === 'ended' || !this.settings) {
      return;
    }
    const fromSampleIndex = this.resumeIndex;
    const transcriber = new TaskTranscriber({
      ...this.dependencies,
      voiceActivity: this.voiceActivity,
      fromSampleIndex,
      onPartial: text => this.emitter.emit('partial', { text }),
      onUtterance: (text, range) => this.emitFinal(text, range),
    });
    this.task = new TaskRunner(this.dependencies, transcriber, outcome =>
      this.handleTaskEnded(outcome),
    );
    await this.task.startTask({ ...this.settings, fromSampleIndex });
  }

  private handleTaskEnded(outcome: TaskOutcome): void {
    const { cause, resumeIndex, durationMs } = outcome;
    const isLastTask = this.task === this.lastTask;
    this.task = undefined;
    this.resumeIndex = resumeIndex;
    if (isLastTask) {
      this.endSession();
    } else if (this.state === 'stopping') {
      this.recognizeRemainder();
    } else if (cause === 'benign') {
      this.scheduleNextTask(this.restartPolicy.recordTaskEnd(durationMs));
    } else if (cause === 'busy') {
      this.retryBusyService();
    } else {
      this.failSession(cause);
    }
  }

  private retryBusyService(): void {
    const delayMs = this.restartPolicy.recordBusyError();
    if (delayMs === undefined) {
      this.failSession('failure');
    } else {
      this.scheduleNextTask(delayMs);
    }
  }

  private scheduleNextTask(delayMs: number): void {
    if (delayMs === 0) {
      this.startNextTask();
    } else {
      this.cancelRestart = this.dependencies.clock.setTimeout(
        () => this.startNextTask(),
        delayMs,
      );
    }
  }

  private emitFinal(text: string, { startIndex, endIndex }: SampleRange): void {
    this.restartPolicy.recordRecognizedText();
    this.emitter.emit('final', {
      text,
      startMs: convertSamplesToMs(startIndex - this.originIndex),
      endMs: convertSamplesToMs(endIndex - this.originIndex),
      audio: this.dependencies.microphone.readSamples(startIndex, endIndex),
    });
  }
}
