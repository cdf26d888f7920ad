import { isCaptureLost } from '../../audio/microphone/capture-status';
import type { RecognizerErrorReason } from '../../audio/speech/speech-recognizer';
import { refreshLanguages } from './languages/language-thunks';
import { selectRecognitionLanguage } from './languages/languages-slice';
import {
  ensurePermission,
  refreshPermissions,
} from '../../permissions/permission-thunks';
import type { AppThunk } from '../../store/types';
import { showCaptionWarning } from './caption-warnings';
import {
  captionsPaused,
  captionsStopped,
  recognitionStarted,
  recognizerRestarted,
  speechProblemChanged,
  startFailed,
  startRequested,
  stopRequested,
  type CaptionProblem,
  type CaptionStatus,
  type PauseReason,
} from './captions-slice';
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

/** Starts the pipeline, or applies the present settings to a running one. */
function startRecognition(): AsyncThunk {
  return async (dispatch, getState, { liveCaptions }) => {
    const state = getState();
    dispatch(speechProblemChanged(null));
    if (!state.captions.isAppSpeaking) {
      await liveCaptions.pipeline?.listen(
        selectRecognitionLanguage(state).tag,
        state.preferences.keywords,
      );
    }
  };
}

function endSession(problem: CaptionProblem | null): AsyncThunk {
  return async (dispatch, _getState, { liveCaptions, microphone }) => {
    dispatch(stopRequested());
    await liveCaptions.pipeline?.finish();
    liveCaptions.pipeline = null;
    await microphone.releaseCapture('captions');
    dispatch(closeSession());
    dispatch(captionsStopped(problem));
  };
}

function pauseSession(reason: PauseReason): AsyncThunk {
  return async (dispatch, _getState, { liveCaptions, microphone }) => {
    dispatch(stopRequested());
    await liveCaptions.pipeline?.pause();
    await microphone.releaseCapture('captions');
    dispatch(savePausedSession());
    dispatch(captionsPaused(reason));
  };
}

/** A query of the languages can take seconds, so one that is known to be installed needs none. */
function checkLanguage(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { speechRecognizer }) => {
    const wasInstalled =
      selectRecognitionLanguage(getState()).status === 'installed';
    if (!wasInstalled) {
      await dispatch(refreshLanguages());
    }
    const { tag } = selectRecognitionLanguage(getState());
    const isAvailable = await speechRecognizer.isAvailable(tag);
    if (wasInstalled && !isAvailable) {
      await dispatch(refreshLanguages());
    }
    return isAvailable;
  };
}

function acquireMicrophone(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { microphone, diagnostics }) => {
    try {
      await microphone.acquireCapture('captions');
      // A capture that another feature holds may already be delivering no sound.
      if (!isCaptureLost(microphone.getStatus())) {
        return true;
      }
    } catch (error) {
      diagnostics.recordError('captions.captureFailed', error);
    }
    await microphone.releaseCapture('captions');
    return false;
  };
}

/** Acquires what recognition needs. Resolves to `ready`, or to what is missing. */
function prepareRecognition(): AppThunk<
  Promise<'ready' | 'denied' | CaptionProblem>
> {
  return async (dispatch, getState, { diagnostics }) => {
    try {
      const isPermitted =
        (await dispatch(ensurePermission('microphone'))) &&
        (await dispatch(ensurePermission('speechRecognition')));
      if (!isPermitted) {
        return 'denied';
      }
      if (!(await dispatch(checkLanguage()))) {
        return 'languageUnavailable';
      }
    } catch (error) {
      diagnostics.recordError('captions.startFailed', error);
      return 'recognizerFailed';
    }
    if (await dispatch(acquireMicrophone())) {
      return 'ready';
    }
    return getState().captions.pauseReason === 'captureFailed'
      ? 'microphoneFailed'
      : 'microphoneUnavailable';
  };
}

/** Starts a new session, or resumes the paused one. */
export function startCaptions(): AsyncThunk {
  return enqueueTransition(['idle', 'paused'], async (dispatch, getState) => {
    dispatch(startRequested());
    const result = await dispatch(prepareRecognition());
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
    dispatch(recognitionStarted());
    await dispatch(startRecognition());
  });
}

export function stopCaptions(): AsyncThunk {
  return enqueueTransition(['listening', 'paused'], endSession(null));
}

/** Resolves once no further speech can enter the transcript. */
export function pauseCaptions(reason: PauseReason = 'user'): AsyncThunk {
  return enqueueTransition(['listening'], pauseSession(reason));
}

export function handleCaptureLoss(): AsyncThunk {
  return enqueueTransition(
    ['listening'],
    async (dispatch, _getState, { microphone }) => {
      // An earlier transition in the queue may have restarted the capture.
      const status = microphone.getStatus();
      if (isCaptureLost(status)) {
        // First, because iOS can suspend the app as soon as its capture is interrupted.
        dispatch(showCaptionWarning('paused'));
        await dispatch(
          pauseSession(status === 'failed' ? 'captureFailed' : 'interrupted'),
        );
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

/** Applies a changed language or word list to the running session, or continues after the app's own speech. */
export function applyRecognitionSettings(): AsyncThunk {
  return enqueueTransition(['listening'], startRecognition());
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
