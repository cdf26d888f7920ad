import { isCaptureLost } from '../../audio/microphone/capture-status';
import { selectRecognitionLanguage } from './languages/languages-slice';
import { isReturnToForeground } from '../../store/app-slice';
import { listenForChange } from '../../store/listen-for-change';
import type { Feature, FeatureApi, RootState } from '../../store/types';
import {
  selectVoiceCorrections,
  sessionDeleted,
} from '../transcripts/transcripts-slice';
import { detectionLogged } from '../alerts/detection-log-slice';
import {
  recordingPermitted,
  recordingPreparationStarted,
} from '../speakers/calibration/calibration-slice';
import {
  applyRecognitionSettings,
  handleCaptureLoss,
  pauseCaptions,
  handleRecognizerError,
  handleSessionDeletion,
  stopCaptions,
} from './caption-thunks';
import { registerWarningRemoval } from './caption-warnings';
import {
  problemResolved,
  speechProblemChanged,
  textRecognized,
} from './captions-slice';
import { addSoundTag } from './live-entries';
import { ignoreOwnSpeech } from './own-speech';
import { recoverSessions } from './session-lifecycle';

/** The session's `CaptionPipeline` receives the text; this follows the recognizer's health. */
function monitorRecognizer({ dispatch, getState, context }: FeatureApi): void {
  const { speechRecognizer } = context;
  function handleText({ text }: { text: string }): void {
    if (text !== '' && !getState().captions.canRestartRecognizer) {
      dispatch(textRecognized());
    }
  }
  speechRecognizer.on('partial', handleText);
  speechRecognizer.on('final', handleText);
  speechRecognizer.on('problemChanged', problem =>
    dispatch(speechProblemChanged(problem)),
  );
  speechRecognizer.on('error', ({ reason }) =>
    dispatch(handleRecognizerError(reason)),
  );
}

function monitorMicrophone({
  dispatch,
  startListening,
  context,
}: FeatureApi): void {
  function resolveProblem(): void {
    dispatch(problemResolved('microphoneUnavailable'));
  }
  context.microphone.on('statusChanged', status => {
    if (isCaptureLost(status)) {
      dispatch(handleCaptureLoss());
    } else if (status === 'running') {
      resolveProblem();
    }
  });
  context.microphone.on('interruptionEnded', resolveProblem);
  // The end of a call is not always reported, but the user then returns from it.
  startListening({ predicate: isReturnToForeground, effect: resolveProblem });
}

function selectShouldKeepAwake({ captions, preferences }: RootState): boolean {
  return preferences.keepAwake && captions.status === 'listening';
}

function selectInstalledLanguageTag(state: RootState): string | null {
  const { tag, status } = selectRecognitionLanguage(state);
  return status === 'installed' ? tag : null;
}

/** Keeps a running session consistent with the settings that it started from. */
function followSettings(api: FeatureApi): void {
  const { dispatch } = api;
  const reconfigure = () => dispatch(applyRecognitionSettings());
  listenForChange(api, state => state.preferences.language, reconfigure);
  listenForChange(api, state => state.preferences.keywords, reconfigure);

  // Speakers are numbered by the profile at the session's start, so a new profile ends the session.
  listenForChange(
    api,
    state => state.calibration.voiceProfile,
    () => dispatch(stopCaptions()),
  );

  // A finished download or another language removes the reason for the message.
  listenForChange(api, selectInstalledLanguageTag, tag => {
    if (tag !== null) {
      dispatch(problemResolved('languageUnavailable'));
    }
  });
}

export const captionsFeature: Feature = {
  registerListeners(api) {
    const { dispatch, startListening, context } = api;
    monitorRecognizer(api);
    monitorMicrophone(api);
    ignoreOwnSpeech(api);
    followSettings(api);
    registerWarningRemoval(api);

    listenForChange(
      api,
      state => selectVoiceCorrections(state, state.captions.sessionId),
      corrections => context.liveCaptions.pipeline?.setCorrections(corrections),
    );

    context.notifier.on('stopRequested', () => dispatch(stopCaptions()));

    startListening({
      actionCreator: sessionDeleted,
      effect: () => dispatch(handleSessionDeletion()),
    });

    startListening({
      actionCreator: detectionLogged,
      effect: ({ payload }) => dispatch(addSoundTag(payload)),
    });

    // Calibration sentences must not enter the transcript.
    startListening({
      actionCreator: recordingPreparationStarted,
      effect: async () => {
        await dispatch(pauseCaptions('calibration'));
        dispatch(recordingPermitted());
      },
    });

    listenForChange(api, selectShouldKeepAwake, isEnabled =>
      context.screenLock.setKeepAwake('captions', isEnabled),
    );
  },

  loadRecords: recoverSessions(),
  shutDown: stopCaptions(),
};
