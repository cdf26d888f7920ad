import { isCaptureLost } from '../../../audio/microphone/capture-status';
import type { CancelTimeout } from '../../../services/clock';
import { listenForChange } from '../../../store/listen-for-change';
import type { FeatureApi, RootState } from '../../../store/types';
import {
  selectIsRecording,
  selectTrialSoundId,
} from './custom-sound-selectors';
import { listeningStopped } from './enrollment-slice';

/** Enough to walk to the front door. It is bounded, because ordinary alerts pause during a recording. */
export const LISTENING_TIMEOUT_MS = 180_000;

function selectIsListening(state: RootState): boolean {
  return selectListeningPhase(state) !== null;
}

/** Changes with each recording that counts, which restarts the timeout. Null unless listening. */
function selectListeningPhase(state: RootState): number | 'trial' | null {
  if (selectIsRecording(state)) {
    return state.alerts.enrollment?.durationsMs.length ?? 0;
  }
  return selectTrialSoundId(state) === null ? null : 'trial';
}

/** Holds the microphone and keeps the screen on while the user records or tries a sound. */
export function registerEnrollmentCapture(api: FeatureApi): void {
  const { dispatch, getState, startListening } = api;
  const { clock, diagnostics, microphone, screenLock } = api.context;
  let cancelTimeout: CancelTimeout | undefined;

  function stopIfCaptureLost(): void {
    const status = microphone.getStatus();
    if (selectIsListening(getState()) && isCaptureLost(status)) {
      dispatch(
        listeningStopped(
          status === 'failed' ? 'microphoneFailed' : 'interrupted',
        ),
      );
    }
  }

  async function acquireCapture(): Promise<void> {
    try {
      await microphone.acquireCapture('enrollment');
    } catch (error) {
      diagnostics.recordError('customSounds.captureFailed', error);
    }
    stopIfCaptureLost();
  }

  listenForChange(api, selectIsListening, isListening => {
    screenLock.setKeepAwake('enrollment', isListening);
    if (isListening) {
      acquireCapture();
    } else {
      microphone.releaseCapture('enrollment');
    }
  });
  microphone.on('statusChanged', stopIfCaptureLost);

  listenForChange(api, selectListeningPhase, phase => {
    cancelTimeout?.();
    if (phase !== null) {
      cancelTimeout = clock.setTimeout(
        () => dispatch(listeningStopped('timeout')),
        LISTENING_TIMEOUT_MS,
      );
    }
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsListening(state) &&
      ((previousState.app.isForeground && !state.app.isForeground) ||
        state.permissions.microphone !== 'granted'),
    effect: () => {
      dispatch(listeningStopped('interrupted'));
    },
  });
}
