import { isCaptureLost } from '../../audio/microphone/capture-status';
import { selectRecognitionLanguage } from './languages/languages-slice';
import { listenForChange } from '../../store/listen-for-change';
import type { Feature, FeatureApi, RootState } from '../../store/types';
import {
  sessionDeleted,
  sessionStarted,
} from '../transcripts/transcripts-slice';
import { detectionLogged } from '../alerts/detection-log-slice';
import {
  recordingPermitted,
  recordingPreparationStarted,
} from '../speakers/calibration/calibration-slice';
import {
  handleCaptureLoss,
  pauseCaptions,
  handleRecognizerError,
  handleSessionDeletion,
  reconfigureRecognition,
  stopCaptions,
} from './caption-thunks';
import { registerWarningRemoval } from './caption-warnings';
import {
  captionLabelled,
  captionsStopped,
  partialReceived,
  problemDismissed,
} from './captions-slice';
import { addFinalResult, addSoundTag } from './live-entries';
import { recoverSessions } from './session-lifecycle';
import { SpeakerLabeler } from './speaker-labeler';

function forwardRecognizerEvents(api: FeatureApi): void {
  const { dispatch, getState, startListening, context } = api;
  const { speechRecognizer } = context;
  let labeler: SpeakerLabeler | undefined;

  startListening({
    actionCreator: sessionStarted,
    effect: ({ payload: session }) => {
      const { voiceProfile } = getState().calibration;
      labeler = new SpeakerLabeler(
        api,
        session.id,
        voiceProfile?.embedding ?? null,
      );
    },
  });
  // The voice embeddings of a session must not outlive it.
  startListening({
    actionCreator: captionsStopped,
    effect: () => {
      labeler = undefined;
    },
  });

  speechRecognizer.on('partial', ({ text }) => dispatch(partialReceived(text)));
  speechRecognizer.on('final', async result => {
    const segment = dispatch(addFinalResult(result));
    if (segment !== null) {
      const speaker = await labeler?.labelSegment(segment.id, result.audio);
      dispatch(
        captionLabelled({ text: result.text, speaker: speaker ?? null }),
      );
    }
  });
  speechRecognizer.on('error', ({ reason }) =>
    dispatch(handleRecognizerError(reason)),
  );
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
  const reconfigure = () => dispatch(reconfigureRecognition());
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
      dispatch(problemDismissed());
    }
  });
}

export const captionsFeature: Feature = {
  registerListeners(api) {
    const { dispatch, startListening, context } = api;
    forwardRecognizerEvents(api);
    followSettings(api);
    registerWarningRemoval(api);

    context.microphone.on('statusChanged', status => {
      if (isCaptureLost(status)) {
        dispatch(handleCaptureLoss());
      }
    });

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
        await dispatch(pauseCaptions());
        dispatch(recordingPermitted());
      },
    });

    listenForChange(api, selectShouldKeepAwake, isEnabled =>
      context.screenLock.setKeepAwake('captions', isEnabled),
    );

    startListening({
      actionCreator: captionLabelled,
      effect: ({ payload: { text, speaker } }) => {
        if (!speaker?.isUser) {
          context.screenReader.announceMessage(
            speaker ? `${speaker.label}: ${text}` : text,
          );
        }
      },
    });
  },

  loadRecords: recoverSessions(),
  shutDown: stopCaptions(),
};
