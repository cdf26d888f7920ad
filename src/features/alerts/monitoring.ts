import { recordMicrophoneDiagnostics } from '../../audio/microphone/microphone-diagnostics';
import { runBestEffort } from '../../services/best-effort';
import { isReturnToForeground } from '../../store/app-slice';
import { listenForChange } from '../../store/listen-for-change';
import type { AppThunk, FeatureApi } from '../../store/types';
import { selectMonitoringMode } from './alert-selectors';
import { DetectionFilter } from './detection-filter';
import { reportCustomSound, reportSound } from './detection-thunks';
import {
  captureStatusChanged,
  microphoneDenied,
  modelStatusChanged,
  monitoringStarted,
  monitoringStopped,
  turnOffRequested,
} from './monitoring-slice';
import { customSoundMatched } from './sound-events';
import { isEmergencyType } from './sound-rules';

function readCaptureStatus(): AppThunk {
  return (dispatch, getState, { microphone }) => {
    if (selectMonitoringMode(getState()) === 'on') {
      dispatch(captureStatusChanged(microphone.getStatus()));
    }
  };
}

/** Starts or restarts the capture, if alerts are on and permitted. */
export function acquireCapture(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { microphone, diagnostics }) => {
    if (selectMonitoringMode(getState()) === 'on') {
      // A rejected start also shows in the microphone's status.
      await runBestEffort(diagnostics, 'alerts.captureFailed', () =>
        microphone.acquireCapture('alerts'),
      );
      dispatch(readCaptureStatus());
    }
  };
}

export function releaseCapture(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { microphone, soundClassifier }) => {
    soundClassifier.stop();
    return microphone.releaseCapture('alerts');
  };
}

/** Runs the classifier on the shared capture while alerts are on, and fires its alerts. */
export function registerMonitoring(api: FeatureApi): void {
  const { dispatch, getState, startListening, context } = api;
  const { clock, diagnostics, microphone, notifier, soundClassifier } = context;
  let filter = new DetectionFilter();

  listenForChange(api, selectMonitoringMode, mode => {
    if (mode === 'on') {
      filter = new DetectionFilter();
      dispatch(monitoringStarted());
      soundClassifier.start();
      dispatch(acquireCapture());
    } else {
      dispatch(releaseCapture());
      dispatch(mode === 'denied' ? microphoneDenied() : monitoringStopped());
    }
  });

  // Neither platform lets a capture start in the background.
  startListening({
    predicate: isReturnToForeground,
    effect: () => dispatch(acquireCapture()),
  });

  notifier.on('stopRequested', () => {
    if (getState().preferences.alertsEnabled) {
      dispatch(turnOffRequested());
    }
  });

  recordMicrophoneDiagnostics(microphone, diagnostics);
  microphone.on('statusChanged', () => dispatch(readCaptureStatus()));
  soundClassifier.on('modelStatusChanged', status =>
    dispatch(modelStatusChanged(status)),
  );

  soundClassifier.on('detection', scores => {
    const { settings, monitoring } = getState().alerts;
    const candidates = scores.filter(
      ({ type }) => !monitoring.isEnrolling || isEmergencyType(type),
    );
    filter
      .filterScores(candidates, settings.rules, clock.getMonotonicMs())
      .forEach(score => dispatch(reportSound(score)));
  });

  startListening({
    actionCreator: customSoundMatched,
    effect: ({ payload: score }) => {
      const { settings, monitoring } = getState().alerts;
      const match = monitoring.isEnrolling
        ? null
        : filter.filterCustomScore(
            score,
            settings.rules,
            clock.getMonotonicMs(),
          );
      if (match !== null) {
        dispatch(reportCustomSound(score, match.replacedTypes));
      }
    },
  });
}
