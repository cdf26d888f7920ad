import { createNanoEvents } from 'nanoevents';
import type {
  PlatformRecognizer,
  PlatformRecognizerEvents,
  RecognitionError,
  RecognitionLanguage,
  RecognitionResult,
  RecognitionTask,
} from '../../src/audio/speech/platform-recognizer';

/** `taskId` defaults to the newest task's. */
type ResultDetails = Partial<Omit<RecognitionResult, 'kind' | 'text'>>;
type ErrorDetails = Omit<RecognitionError, 'taskId'> & { taskId?: number };

/** Records its calls, and emits only the raw events that it is told to emit. */
export class FakePlatformRecognizer implements PlatformRecognizer {
  languages: RecognitionLanguage[] = [
    {
      tag: 'en-US',
      displayName: 'English (United States)',
      nativeName: 'English (United States)',
      status: 'installed',
    },
    {
      tag: 'es-ES',
      displayName: 'Spanish (Spain)',
      nativeName: 'español (España)',
      status: 'installed',
    },
    {
      tag: 'cmn-Hans-CN',
      displayName: 'Chinese (China)',
      nativeName: '中文（中国）',
      status: 'installed',
    },
    {
      tag: 'fr-FR',
      displayName: 'French (France)',
      nativeName: 'français (France)',
      status: 'notInstalled',
    },
  ];
  shouldFailToStart = false;
  readonly startedTasks: RecognitionTask[] = [];
  readonly finishedTaskIds: number[] = [];
  readonly cancelledTaskIds: number[] = [];
  readonly requestedDownloads: string[] = [];

  private readonly emitter = createNanoEvents<PlatformRecognizerEvents>();

  on: PlatformRecognizer['on'] = (event, listener) =>
    this.emitter.on(event, listener);

  async getLanguages(): Promise<RecognitionLanguage[]> {
    return this.languages;
  }

  async requestLanguageDownload(language: string): Promise<void> {
    this.requestedDownloads.push(language);
  }

  async startTask(task: RecognitionTask): Promise<number> {
    const language = this.languages.find(({ tag }) => tag === task.language);
    if (language?.status !== 'installed') {
      throw Object.assign(
        new Error(`language=${task.language} is not installed`),
        { code: 'languageUnavailable' },
      );
    }
    if (this.shouldFailToStart) {
      throw new Error('startTask refused: shouldFailToStart=true');
    }
    this.startedTasks.push(task);
    return task.fromSampleIndex;
  }

  finishTask(taskId: number): void {
    this.finishedTaskIds.push(taskId);
  }

  cancelTask(taskId: number): void {
    this.cancelledTaskIds.push(taskId);
  }

  /** The newest task. Throws before the first `startTask`. */
  getCurrentTask(): RecognitionTask {
    if (this.startedTasks.length === 0) {
      throw new Error('getCurrentTask requires an earlier startTask call');
    }
    return this.startedTasks[this.startedTasks.length - 1];
  }

  emitPartial(text: string, details?: ResultDetails): void {
    this.emitResult('partial', text, details);
  }

  emitUtterance(text: string, details?: ResultDetails): void {
    this.emitResult('utterance', text, details);
  }

  emitFinal(text: string, details?: ResultDetails): void {
    this.emitResult('final', text, details);
  }

  emitError(details: ErrorDetails): void {
    const { taskId } = this.getCurrentTask();
    this.emitter.emit('error', { taskId, ...details });
  }

  emitEnded(taskId = this.getCurrentTask().taskId): void {
    this.emitter.emit('ended', taskId);
  }

  private emitResult(
    kind: RecognitionResult['kind'],
    text: string,
    details?: ResultDetails,
  ): void {
    const { taskId } = this.getCurrentTask();
    this.emitter.emit('result', { taskId, kind, text, ...details });
  }
}
