import uuid from 'react-native-uuid';
import { isReturnToForeground } from '../../store/app-slice';
import { pickSound, type Sound } from './sound';
import { customSoundMatched } from './sound-events';
import type { Clock } from '../../services/clock';
import type { Detection } from './detection-repository';
import type { AppThunk, FeatureApi } from '../../store/types';
import { alertFired } from './alert-delivery';
import { selectMonitoringMode } from './alert-selectors';
import { DetectionFilter } from './detection-filter';
import { detectionLogged } from './detection-log-slice';
import { listenForChange } from '../../store/listen-for-change';
import {
  captureStatusChanged,
  microphoneDenied,
  modelStatusChanged,
  monitoringStarted,
  monitoringStopped,
} from './monitoring-slice';

export function createDetection(
  score: Sound & { confidence: number },
  clock: Clock,
): Detection {
  const detectedAt = new Date(clock.getEpochMs()).toISOString();
  return {
    ...pickSound(score),
    id: uuid.v4(),
    confidence: score.confidence,
    detectedAt,
  };
}

function readCaptureStatus(): AppThunk {
  return (dispatch, getState, { microphone }) => {
    if (selectMonitoringMode(getState()) === 'on') {
      dispatch(captureStatusChanged(microphone.getStatus()));
    }
  };
}

/** Starts or restarts the capture, if alerts are on and permitted. */
export function acquireCapture(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { microphone }) => {
    if (selectMonitoringMode(getState()) === 'on') {
      // A rejected start also shows in the microphone's status.
      await microphone.acquireCapture('alerts').catch(() => {});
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
  const { clock, microphone, soundClassifier } = context;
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

  startListening({
    actionCreator: customSoundMatched,
    effect: ({ payload: score }) => {
      const { rules } = getState().alerts.settings;
      if (filter.filterCustomScore(score, rules, clock.getMonotonicMs())) {
        const detection = createDetection(score, clock);
        dispatch(alertFired({ ...detection, isTest: false }));
        dispatch(detectionLogged(detection));
      }
    },
  });

  microphone.on('statusChanged', () => dispatch(readCaptureStatus()));
  soundClassifier.on('modelStatusChanged', status =>
    dispatch(modelStatusChanged(status)),
  );
  soundClassifier.on('detection', scores => {
    const { rules } = getState().alerts.settings;
    const nowMs = clock.getMonotonicMs();
    for (const score of filter.filterScores(scores, rules, nowMs)) {
      const detection = createDetection(score, clock);
      dispatch(alertFired({ ...detection, isTest: false }));
      dispatch(detectionLogged(detection));
    }
  });
}
