import { readSettings } from '../../../storage/stored-settings';
import { persistSettings } from '../../../store/persist-settings';
import type { Feature, StoreContext } from '../../../store/types';
import { replySettingsLoaded } from './replies-slice';
import { STORED_REPLY_SETTINGS } from './reply-settings';

/** Longer than the interval between chunks plus the output latency. */
const OWN_NOISE_DURATION_MS = 500;

/** An utterance's duration is unknown in advance, so each chunk during it renews the report. */
function reportSpeechAsOwnNoise({
  speechSynthesizer,
  microphone,
  soundClassifier,
}: StoreContext): void {
  const reportNoise = () =>
    soundClassifier.reportOwnNoise(OWN_NOISE_DURATION_MS);
  let unsubscribe: (() => void) | undefined;
  speechSynthesizer.on('speakingChanged', isSpeaking => {
    reportNoise();
    unsubscribe?.();
    unsubscribe = isSpeaking ? microphone.on('chunk', reportNoise) : undefined;
  });
}

export const repliesFeature: Feature = {
  registerListeners(api) {
    persistSettings(api, STORED_REPLY_SETTINGS.key, state => state.replies);
    reportSpeechAsOwnNoise(api.context);
  },

  async loadSettings(dispatch, _getState, context) {
    const settings = await readSettings(context, STORED_REPLY_SETTINGS);
    dispatch(replySettingsLoaded(settings));
  },

  async shutDown(_dispatch, _getState, { speechSynthesizer }) {
    speechSynthesizer.stop();
  },
};
