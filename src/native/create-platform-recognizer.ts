import { AudioEngine } from '@saylight/audio-engine';
import { createNanoEvents } from 'nanoevents';

import type {
  PlatformRecognizer,
  PlatformRecognizerEvents,
} from '../audio/speech/platform-recognizer';

export function createPlatformRecognizer(): PlatformRecognizer {
  const emitter = createNanoEvents<PlatformRecognizerEvents>();
  // An event can be queued for JavaScript already when its task is cancelled.
  let activeTaskId: number | null = null;

  AudioEngine.onRecognitionResult(result => {
    if (result.taskId === activeTaskId) {
      emitter.emit('result', result);
    }
  });
  AudioEngine.onRecognitionError(error => {
    if (error.taskId === activeTaskId) {
      emitter.emit('error', error);
    }
  });
  AudioEngine.onRecognitionEnded(({ taskId }) => {
    if (taskId === activeTaskId) {
      emitter.emit('ended', taskId);
    }
  });

  return {
    on: (event, listener) => emitter.on(event, listener),
    getLanguages: () => AudioEngine.getLanguages(),
    requestLanguageDownload: language =>
      AudioEngine.requestLanguageDownload(language),
    startTask({ taskId, language, biasingPhrases, fromSampleIndex }) {
      activeTaskId = taskId;
      return AudioEngine.startTask(
        taskId,
        language,
        biasingPhrases,
        fromSampleIndex,
      );
    },
    finishTask: taskId => AudioEngine.finishTask(taskId),
    cancelTask(taskId) {
      if (taskId === activeTaskId) {
        activeTaskId = null;
      }
      AudioEngine.cancelTask(taskId);
    },
  };
}
