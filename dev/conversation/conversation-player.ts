import type { FakeServices } from '../fakes/fake-services';
import { getConversation } from './scripts';

const WORD_INTERVAL_MS = 280;
const PAUSE_STEP_COUNT = 4;
const MIN_UTTERANCE_DURATION_MS = 1_200;

/** Speaks the scripted conversation, word by word, whenever the fake recognizer is running. */
export class ConversationPlayer {
  isEnabled = true;

  private steps: Iterator<void> | null = null;

  constructor(private readonly services: FakeServices) {
    this.scheduleStep();
  }

  private scheduleStep(): void {
    this.services.clock.setTimeout(() => {
      this.runStep();
      this.scheduleStep();
    }, WORD_INTERVAL_MS);
  }

  private runStep(): void {
    const { speechRecognizer, audioCapture } = this.services;
    const request = speechRecognizer.activeRequest;
    if (this.isEnabled && request !== null) {
      this.steps ??= this.createSteps(request.language);
      this.steps.next();
    } else if (this.steps !== null) {
      this.steps = null;
      audioCapture.setInput('quietRoom');
    }
  }

  private *createSteps(language: string): Generator<void> {
    const { speechRecognizer, audioCapture } = this.services;
    for (const { voice, text } of getConversation(language)) {
      for (let step = 0; step < PAUSE_STEP_COUNT; step += 1) {
        yield;
      }
      audioCapture.setInput('speech');
      const words = text.split(' ');
      for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
        speechRecognizer.emitPartial(
          words.slice(0, wordCount).join(' '),
          voice,
        );
        yield;
      }
      audioCapture.setInput('quietRoom');
      speechRecognizer.emitFinal(
        text,
        voice,
        Math.max(MIN_UTTERANCE_DURATION_MS, words.length * WORD_INTERVAL_MS),
      );
    }
  }
}
