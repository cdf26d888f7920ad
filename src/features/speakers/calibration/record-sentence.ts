import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { isCaptureLost } from '../../../audio/microphone/capture-status';
import type { MicrophoneStatus } from '../../../audio/microphone/microphone';
import {
  checkCalibrationSample,
  embedCalibrationSample,
} from './calibration-rules';
import type {
  AppDispatch,
  RootState,
  StoreContext,
} from '../../../store/types';
import {
  recordingFinished,
  recordingPermitted,
  recordingPreparationStarted,
  recordingProgressed,
  recordingStarted,
  sentenceFailed,
  type CalibrationProblem,
} from './calibration-slice';
import { acceptSentence } from './calibration-thunks';
import { SentenceDetector } from './sentence-detector';

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreContext>;

function getCaptureProblem(status: MicrophoneStatus): CalibrationProblem {
  return status === 'interrupted' ? 'interrupted' : 'microphoneUnavailable';
}

/** Resolves to the audio of the next spoken sentence, or to the reason why there is none. */
async function captureSentence({
  dispatch,
  pause,
  extra: { microphone },
}: ListenerApi): Promise<Float32Array | CalibrationProblem> {
  const detector = new SentenceDetector();
  const unsubscribers: (() => void)[] = [];
  const result = new Promise<Float32Array | CalibrationProblem>(resolve => {
    unsubscribers.push(
      microphone.on('chunk', chunk => {
        const progress = detector.addChunk(chunk);
        if (progress.status === 'pending') {
          dispatch(recordingProgressed(progress.capturedMs));
        } else if (progress.status === 'ended') {
          const { startIndex, endIndex } = progress.range;
          resolve(microphone.readSamples(startIndex, endIndex));
        } else {
          resolve('tooQuiet');
        }
      }),
      microphone.on('statusChanged', status => {
        if (isCaptureLost(status)) {
          resolve(getCaptureProblem(status));
        }
      }),
    );
  });
  try {
    return await pause(result);
  } finally {
    unsubscribers.forEach(unsubscribe => unsubscribe());
  }
}

/** Records and embeds one sentence. Cancelling the listener ends it at the next `await`. */
export async function recordSentence(api: ListenerApi): Promise<void> {
  const { dispatch, throwIfCancelled } = api;
  const { microphone, speakerEmbedder, diagnostics } = api.extra;

  dispatch(recordingPreparationStarted());
  await api.take(recordingPermitted.match);
  throwIfCancelled();
  // The status reports a rejected start, and a shared capture that delivers no sound.
  await microphone
    .acquireCapture('calibration')
    .catch(error =>
      diagnostics.recordError('calibration.captureFailed', error),
    );
  throwIfCancelled();
  if (isCaptureLost(microphone.getStatus())) {
    dispatch(sentenceFailed(getCaptureProblem(microphone.getStatus())));
    return;
  }

  dispatch(recordingStarted());
  const audio = await captureSentence(api);
  throwIfCancelled();
  if (typeof audio === 'string') {
    dispatch(sentenceFailed(audio));
    return;
  }
  if (checkCalibrationSample(audio) !== 'accepted') {
    dispatch(sentenceFailed('tooQuiet'));
    return;
  }

  dispatch(recordingFinished());
  await microphone.releaseCapture('calibration');
  const embedding = await embedCalibrationSample(speakerEmbedder, audio).catch(
    error => {
      diagnostics.recordError('calibration.embeddingFailed', error);
      return 'modelFailed' as const;
    },
  );
  throwIfCancelled();
  if (!Array.isArray(embedding)) {
    dispatch(sentenceFailed(embedding ?? 'tooQuiet'));
    return;
  }
  dispatch(acceptSentence(embedding));
}
