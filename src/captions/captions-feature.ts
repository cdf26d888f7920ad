import { isCaptureLost } from '../audio/microphone/capture-status';
import { selectRecognitionLanguage } from '../languages/languages-slice';
import type { Feature, FeatureApi, RootState } from '../store/types';
import { sessionStarted } from '../transcripts/transcripts-slice';
import {
  handleRecognizerError,
  pauseCaptions,
  reconfigureRecognition,
  stopCaptions,
} from './caption-thunks';
import {
  captionLabelled,
  partialReceived,
  problemDismissed,
} from './captions-slice';
import { addFinalResult } from './live-entries';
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

export const captionsFeature: Feature = {
  registerListeners(api) {
    const { dispatch, getState, startListening, context } = api;
    forwardRecognizerEvents(api);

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

    context.microphone.on('statusChanged', status => {
      if (isCaptureLost(status)) {
        dispatch(pauseCaptions());
      }
    });

    startListening({
      predicate: (_action, { preferences }, previousState) =>
        preferences.language !== previousState.preferences.language ||
        preferences.keywords !== previousState.preferences.keywords,
      effect: () => dispatch(reconfigureRecognition()),
    });

    // A finished download or another language removes the reason for the message.
    startListening({
      predicate: (_action, state, previousState) => {
        const language = selectRecognitionLanguage(state);
        const previous = selectRecognitionLanguage(previousState);
        return (
          language.tag !== previous.tag || language.status !== previous.status
        );
      },
      effect: () => {
        if (selectRecognitionLanguage(getState()).status === 'installed') {
          dispatch(problemDismissed());
        }
      },
    });

    // Speakers are numbered by the profile at the session's start, so a new profile ends the session.
    startListening({
      predicate: (_action, { calibration }, previousState) =>
        calibration.voiceProfile !== previousState.calibration.voiceProfile,
      effect: () => dispatch(stopCaptions()),
    });

    startListening({
      predicate: (_action, state, previousState) =>
        selectShouldKeepAwake(state) !== selectShouldKeepAwake(previousState),
      effect: () =>
        context.screenLock.setKeepAwake(selectShouldKeepAwake(getState())),
    });
  },

  loadRecords: recoverSessions(),
  shutDown: stopCaptions(),
};
