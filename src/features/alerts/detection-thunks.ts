import type { SoundScore } from '../../audio/sounds/sound-classifier';
import type { AppThunk, RootState } from '../../store/types';
import { selectSnoozeEndEpochMs } from './active-alert-selectors';
import { deliverAlert, withdrawAlert } from './alert-delivery';
import { selectDetections, selectRule } from './alert-selectors';
import type { CustomScore } from './detection-filter';
import { detectionLogged, renamedDetectionLogged } from './detection-log-slice';
import type { Detection } from './detection-repository';
import { createDetection } from './episodes';
import { pickSound, type Sound, type SoundId } from './sound';
import { detectionRenamed } from './sound-events';

/** The log entry that `detection` started or extended. */
function selectEpisode(state: RootState, detection: Detection): Detection {
  return (
    selectDetections(state).find(({ type }) => type === detection.type) ??
    detection
  );
}

/** Logs and delivers a score that has passed the filter. */
export function reportSound(
  score: SoundScore | (Sound & CustomScore),
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const detection = createDetection(score, clock.getEpochMs());
    dispatch(detectionLogged(detection));
    dispatch(deliverAlert(selectEpisode(getState(), detection)));
  };
}

/** Like `reportSound`, but replaces the alerts that `replacedTypes` raised for the same audio. */
export function reportCustomSound(
  score: Sound & CustomScore,
  replacedTypes: SoundId[],
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const nowEpochMs = clock.getEpochMs();
    const replacedDetections = replacedTypes
      .flatMap(type => state.alerts.log.latestByType[type]?.detection ?? [])
      .filter(
        ({ detectedAt }) =>
          nowEpochMs - Date.parse(detectedAt) <= score.audioAgeMs,
      );
    if (replacedDetections.length === 0) {
      dispatch(reportSound(score));
      return;
    }

    for (const { id, type } of replacedDetections) {
      dispatch(withdrawAlert({ type, isTest: false }));
      dispatch(detectionRenamed({ id, sound: pickSound(score) }));
    }
    const detection = createDetection(score, nowEpochMs);
    const hasVibrated = replacedDetections.some(
      ({ type }) =>
        selectRule(state, type).vibrate &&
        selectSnoozeEndEpochMs(state, type) === undefined,
    );
    dispatch(renamedDetectionLogged(detection));
    dispatch(
      deliverAlert(selectEpisode(getState(), detection), { hasVibrated }),
    );
  };
}
