import type { Emitter } from 'nanoevents';
import type { CancelTimeout } from '../../services/clock';
import type { Unsubscribe } from '../../services/events';
import { convertSamplesToMs } from '../audio-format';
import type { RecognitionTask } from './platform-recognizer';
import { RestartPolicy } from './restart-policy';
import type {
  RecognizedWord,
  RecognizerErrorReason,
  SpeechRecognizerEvents,
} from './speech-recognizer';
import { StallDetector } from './stall-detector';
import {
  TaskRunner,
  type RecognizerDependencies,
  type TaskOutcome,
} from './task-runner';
import { TaskTranscriber } from './task-transcriber';
import { VoiceActivity } from './voice-activity';
import { joinWords } from './word-alignment';
import { findSpeechEnd, findSpeechStart } from './word-timing';

type TaskSettings = Pick<RecognitionTask, 'language' | 'biasingPhrases'>;

/** One `start` call: a chain of platform tasks, each resuming where the last one ended. */
export class RecognitionSession {
  private readonly voiceActivity = new VoiceActivity();
  private readonly restartPolicy = new RestartPolicy();
  private readonly stallDetector: StallDetector;
  private readonly originIndex: number;
  private readonly unsubscribeFromChunks: Unsubscribe;
  private readonly endPromise: Promise<void>;
  private resolveEnd!: () => void;
  private state: 'running' | 'stopping' | 'ended' = 'running';
  private settings?: TaskSettings;
  private resumeIndex: number;
  private lastFinalEndIndex = 0;
  private task?: TaskRunner;
  /** The task that receives the audio up to the stop. */
  private lastTask?: TaskRunner;
  private cancelRestart?: CancelTimeout;

  constructor(
    private readonly dependencies: RecognizerDependencies,
    private readonly emitter: Emitter<SpeechRecognizerEvents>,
  ) {
    const { microphone, diagnostics } = dependencies;
    this.originIndex = microphone.getEndSampleIndex();
    this.resumeIndex = this.originIndex;
    this.stallDetector = new StallDetector(
      this.voiceActivity,
      {
        onStall: sampleIndex => {
          diagnostics.recordMeasurement('recognizer.stallCount', 1);
          this.task?.finishStalledAudio(sampleIndex);
        },
        onProblemChanged: problem => emitter.emit('problemChanged', problem),
      },
      this.originIndex,
    );
    this.unsubscribeFromChunks = microphone.on('chunk', chunk => {
      this.voiceActivity.addChunk(chunk);
      this.stallDetector.checkAudio(microphone.getEndSampleIndex());
    });
    this.endPromise = new Promise(resolve => {
      this.resolveEnd = resolve;
    });
  }

  /** The first sample that no task has recognized. */
  getResumeIndex(): number {
    return this.resumeIndex;
  }

  /** Does nothing if the session was stopped first. */
  async startSession(
    settings: TaskSettings,
    fromSampleIndex = this.originIndex,
  ): Promise<void> {
    this.settings = settings;
    this.resumeIndex = fromSampleIndex;
    this.lastFinalEndIndex = fromSampleIndex;
    await this.startNextTask();
  }

  stopSession(): Promise<void> {
    if (this.state === 'running') {
      this.state = 'stopping';
      this.cancelRestart?.();
      if (this.task) {
        this.lastTask = this.task.isFinishing() ? undefined : this.task;
        this.task.finishAudio();
      } else {
        this.recognizeRemainder();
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
      onPartial: words => {
        this.recordText(words);
        this.emitter.emit('partial', { text: joinWords(words), words });
      },
      onFinal: (id, words) => this.emitFinal(id, words),
      onRevision: (finalId, words) =>
        this.emitter.emit('revision', {
          finalId,
          text: joinWords(words),
          words,
        }),
    });
    this.task = new TaskRunner(
      this.dependencies,
      transcriber,
      this.voiceActivity,
      outcome => this.handleTaskEnded(outcome),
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

  private recordText(words: RecognizedWord[]): void {
    const { microphone } = this.dependencies;
    this.restartPolicy.recordRecognizedText();
    this.stallDetector.recordText(
      microphone.getEndSampleIndex(),
      words.at(-1)?.arrivalSampleIndex,
    );
  }

  private emitFinal(id: number, words: RecognizedWord[]): void {
    const startIndex = Math.max(
      this.lastFinalEndIndex,
      findSpeechStart(words[0], this.voiceActivity),
    );
    const endIndex = Math.max(
      startIndex,
      findSpeechEnd(words[words.length - 1], this.voiceActivity),
    );
    this.lastFinalEndIndex = endIndex;
    this.recordText(words);
    this.emitter.emit('final', {
      id,
      text: joinWords(words),
      words,
      startMs: convertSamplesToMs(startIndex - this.originIndex),
      endMs: convertSamplesToMs(endIndex - this.originIndex),
      audio: this.dependencies.microphone.readSamples(startIndex, endIndex),
    });
  }
}
