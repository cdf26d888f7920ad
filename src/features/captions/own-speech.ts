import type { CancelTimeout } from '../../services/clock';
import { listenForChange } from '../../store/listen-for-change';
import type { FeatureApi } from '../../store/types';
import { applyRecognitionSettings } from './caption-thunks';
import { appSpeechChanged } from './captions-slice';

/** Output latency and the room's reverberation outlast the synthesizer's last sample. */
const ECHO_TAIL_MS = 300;

/** Keeps a reply that is read aloud from the recognizer and the speaker timeline. */
export function ignoreOwnSpeech(api: FeatureApi): void {
  const { dispatch, context } = api;
  let cancelTail: CancelTimeout | undefined;

  context.speechSynthesizer.on('speakingChanged', isSpeaking => {
    cancelTail?.();
    if (isSpeaking) {
      dispatch(appSpeechChanged(true));
    } else {
      cancelTail = context.clock.setTimeout(
        () => dispatch(appSpeechChanged(false)),
        ECHO_TAIL_MS,
      );
    }
  });

  listenForChange(
    api,
    state => state.captions.isAppSpeaking,
    isAppSpeaking => {
      if (isAppSpeaking) {
        // At once, because the queue may hold a transition that takes seconds.
        context.liveCaptions.pipeline?.pause();
      } else {
        dispatch(applyRecognitionSettings());
      }
    },
  );
}
