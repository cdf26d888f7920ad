import { selectLiveTranscript } from '../caption-selectors';
import {
  captionLabelled,
  finalReceived,
  partialReceived,
} from '../captions-slice';
import type { Feature } from '../../../store/types';
import { selectKeywordMatcher } from './keyword-matcher';

/**
 * Vibrates once per utterance that contains a listed word. With a voice
 * profile it waits for the speaker label, to ignore the user's own speech.
 * Without one it reacts to the first partial result that completes the word.
 */
export const keywordsFeature: Feature = {
  registerListeners({ getState, startListening, context: { haptics } }) {
    const findKeywords = (text: string) =>
      selectKeywordMatcher(getState())(text);
    const canIdentifyUser = () =>
      selectLiveTranscript(getState())?.session.hasVoiceProfile === true;
    let hasVibratedForUtterance = false;

    function vibrateOnce(): void {
      if (!hasVibratedForUtterance) {
        hasVibratedForUtterance = true;
        haptics.vibrateBriefly();
      }
    }

    startListening({
      actionCreator: partialReceived,
      effect: ({ payload: text }) => {
        if (text === '') {
          hasVibratedForUtterance = false;
        } else if (
          !canIdentifyUser() &&
          // The last word may still grow: "Ann" becomes "announce".
          findKeywords(text).some(({ end }) => end < text.length)
        ) {
          vibrateOnce();
        }
      },
    });

    startListening({
      actionCreator: finalReceived,
      effect: ({ payload: text }) => {
        if (!canIdentifyUser() && findKeywords(text).length > 0) {
          vibrateOnce();
        }
        hasVibratedForUtterance = false;
      },
    });

    startListening({
      actionCreator: captionLabelled,
      effect: ({ payload: { text, speaker } }) => {
        const isOtherSpeaker = canIdentifyUser() && !speaker?.isUser;
        if (isOtherSpeaker && findKeywords(text).length > 0) {
          haptics.vibrateBriefly();
        }
      },
    });
  },
};
