import { FakePlatformRecognizer } from '../../dev/fakes/fake-platform-recognizer';
import type { RecognitionTask } from '../../src/audio/speech/platform-recognizer';
import type { Clock } from '../../src/services/clock';

const FINAL_RESULT_DELAY_MS = 200;

/** A platform recognizer that keeps the lifecycle of its task, and builds utterances word by word. */
export class DictatingRecognizer extends FakePlatformRecognizer {
  /** If false, `finishTask` gets no result, and the app's timeout must promote the partial. */
  shouldAnswerFinish = true;
  /** The tasks that have started and have neither ended nor been cancelled. */
  readonly activeTaskIds = new Set<number>();

  private pendingWords: string[] = [];

  constructor(private readonly clock: Clock) {
    super();
  }

  async startTask(task: RecognitionTask): Promise<number> {
    const firstSampleIndex = await super.startTask(task);
    if (!this.cancelledTaskIds.includes(task.taskId)) {
      this.activeTaskIds.add(task.taskId);
      this.pendingWords = [];
    }
    return firstSampleIndex;
  }

  finishTask(taskId: number): void {
    if (this.shouldAnswerFinish) {
      this.clock.setTimeout(() => {
        if (this.activeTaskIds.delete(taskId)) {
          this.emitFinal(this.pendingWords.join(' '), { taskId });
        }
      }, FINAL_RESULT_DELAY_MS);
    }
  }

  cancelTask(taskId: number): void {
    super.cancelTask(taskId);
    this.activeTaskIds.delete(taskId);
  }

  hasActiveTask(): boolean {
    return this.activeTaskIds.size > 0;
  }

  /** Requires an active task. */
  appendWord(word: string): void {
    this.pendingWords.push(word);
    this.emitPartial(this.pendingWords.join(' '));
  }

  endUtterance(): void {
    if (this.hasActiveTask()) {
      this.emitUtterance(this.pendingWords.splice(0).join(' '));
    }
  }

  failTask(domain: string, code: number): void {
    if (this.hasActiveTask()) {
      this.emitError({ domain, code });
    }
  }
}
