import { isCaptureLost } from '../../audio/microphone/capture-status';
import type { RecognizerErrorReason } from '../../audio/speech/speech-recognizer';
import { refreshLanguages } from './languages/language-thunks';
import { selectRecognitionLanguage } from './languages/languages-slice';
import {
  ensurePermission,
  refreshPermissions,
} from '../../permissions/permission-thunks';
import type { AppThunk } from '../../store/types';
import { selectLiveTranscript } from './caption-selectors';
import { showCaptionWarning } from './caption-warnings';
import {
  captionsPaused,
  captionsStopped,
  recognitionStarted,
  recognizerRestarted,
  startFailed,
  startRequested,
  stopRequested,
  type CaptionProblem,
  type CaptionStatus,
} from './captions-slice';
import { getSessionTimeMs } from './live-entries';
import {
  closeSession,
  openSession,
  savePausedSession,
} from './session-lifecycle';

type AsyncThunk = AppThunk<Promise<void>>;

const PROBLEMS_BY_ERROR: Record<RecognizerErrorReason, CaptionProblem> = {
  languageUnavailable: 'languageUnavailable',
  dictationDisabled: 'dictationDisabled',
  permissionDenied: 'recognizerFailed',
  failure: 'recognizerFailed',
};

/** Runs `transition` after all earlier ones, if the status is then one of `fromStatuses`. */
function enqueueTransition(
  fromStatuses: CaptionStatus[],
  transition: AsyncThunk,
): AsyncThunk {
  return (dispatch, getState, { captionQueue }) =>
    captionQueue.runTask(async () => {
      if (fromStatuses.includes(getState().captions.status)) {
        await dispatch(transition);
      }
    });
}

function startRecognition(): AsyncThunk {
  return async (dispatch, getState, { speechRecognizer, clock }) => {
    const transcript = selectLiveTranscript(getState());
    const offsetMs = transcript ? getSessionTimeMs(transcript, clock) : 0;
    dispatch(recognitionStarted(offsetMs));
    await speechRecognizer.start(
      selectRecognitionLanguage(getState()).tag,
      getState().preferences.keywords,
    );
  };
}

/** Collects the last result, then releases the microphone. */
function stopRecognition(): AsyncThunk {
  return async (dispatch, _getState, { speechRecognizer, microphone }) => {
    dispatch(stopRequested());
    await speechRecognizer.stop();
    await microphone.releaseCapture('captions');
  };
}

function endSession(problem: CaptionProblem | null): AsyncThunk {
  return async dispatch => {
    await dispatch(stopRecognition());
    dispatch(closeSession());
    dispatch(captionsStopped(problem));
  };
}

function pauseSession(): AsyncThunk {
  return async dispatch => {
    await dispatch(stopRecognition());
    dispatch(savePausedSession());
    dispatch(captionsPaused());
  };
}

/** Acquires what recognition needs. Resolves to `ready`, or to what is missing. */
function prepareRecognition(): AppThunk<
  Promise<'ready' | 'denied' | CaptionProblem>
> {
  return async (dispatch, getState, { speechRecognizer, microphone }) => {
    const isPermitted =
      (await dispatch(ensurePermission('microphone'))) &&
      (await dispatch(ensurePermission('speechRecognition')));
    if (!isPermitted) {
      return 'denied';
    }

    await dispatch(refreshLanguages());
    const { tag } = selectRecognitionLanguage(getState());
    if (!(await speechRecognizer.isAvailable(tag))) {
      return 'languageUnavailable';
    }

    try {
      await microphone.acquireCapture('captions');
    } catch {
      await microphone.releaseCapture('captions');
      return 'microphoneUnavailable';
    }
    // A capture that another feature holds may already be delivering no sound.
    if (isCaptureLost(microphone.getStatus())) {
      await microphone.releaseCapture('captions');
      return 'microphoneUnavailable';
    }
    return 'ready';
  };
}

/** Starts a new session, or resumes the paused one. */
export function startCaptions(): AsyncThunk {
  return enqueueTransition(['idle', 'paused'], async (dispatch, getState) => {
    dispatch(startRequested());
    const result = await dispatch(prepareRecognition()).catch(
      (): CaptionProblem => 'recognizerFailed',
    );
    if (result === 'denied') {
      dispatch(startFailed(null));
      return;
    }
    if (result !== 'ready') {
      dispatch(startFailed(result));
      // Locking the phone right after the tap makes the platform refuse the capture.
      if (!getState().app.isForeground) {
        dispatch(showCaptionWarning(result));
      }
      return;
    }
    dispatch(openSession(selectRecognitionLanguage(getState()).tag));
    await dispatch(startRecognition());
  });
}

export function stopCaptions(): AsyncThunk {
  return enqueueTransition(['listening', 'paused'], endSession(null));
}

/** Resolves once no further speech can enter the transcript. */
export function pauseCaptions(): AsyncThunk {
  return enqueueTransition(['listening'], pauseSession());
}

export function handleCaptureLoss(): AsyncThunk {
  return enqueueTransition(
    ['listening'],
    async (dispatch, _getState, { microphone }) => {
      // An earlier transition in the queue may have restarted the capture.
      if (isCaptureLost(microphone.getStatus())) {
        // First, because iOS can suspend the app as soon as its capture is interrupted.
        dispatch(showCaptionWarning('paused'));
        await dispatch(pauseSession());
      }
    },
  );
}

/** Ends captions whose session was deleted from History, which lists it from its first pause. */
export function handleSessionDeletion(): AsyncThunk {
  return enqueueTransition(
    ['listening', 'paused'],
    async (dispatch, getState) => {
      if (!getState().captions.isSessionOpen) {
        await dispatch(endSession(null));
      }
    },
  );
}

/** Applies a changed language or word list to the running session. */
export function reconfigureRecognition(): AsyncThunk {
  return enqueueTransition(
    ['listening'],
    async (dispatch, _getState, { speechRecognizer }) => {
      await speechRecognizer.stop();
      await dispatch(startRecognition());
    },
  );
}

/** Restarts once after a failure. Any other error, or a second failure, stops and saves. */
export function handleRecognizerError(
  reason: RecognizerErrorReason,
): AsyncThunk {
  return enqueueTransition(['listening'], async (dispatch, getState) => {
    if (reason === 'failure' && getState().captions.canRestartRecognizer) {
      dispatch(recognizerRestarted());
      await dispatch(startRecognition());
      return;
    }
    const problem = PROBLEMS_BY_ERROR[reason];
    dispatch(showCaptionWarning(problem));
    await dispatch(endSession(problem));
    await dispatch(refreshPermissions());
  });
}
