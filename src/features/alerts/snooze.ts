import { cancelNotifications } from '../../notifications/notify-user';
import {
  SNOOZE_DURATIONS_MS,
  type SnoozeDuration,
} from '../../services/alert-services';
import type { AppThunk, FeatureApi } from '../../store/types';
import { selectSnoozeEndEpochMs } from './active-alert-selectors';
import { snoozeEnded, snoozeStarted } from './active-alerts-slice';
import { selectSounds } from './alert-selectors';
import { getNotificationId } from './notifications';
import type { SoundId } from './sound';
import { isAlarmType } from './sound-rules';

/** A snoozed sound is still logged, but not delivered. An alarm type cannot be snoozed. */
export function snoozeSound(type: SoundId, duration: SnoozeDuration): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (isAlarmType(type)) {
      return;
    }
    const durationMs = SNOOZE_DURATIONS_MS[duration];
    const endEpochMs = clock.getEpochMs() + durationMs;
    dispatch(snoozeStarted({ type, endEpochMs }));
    dispatch(cancelNotifications([getNotificationId({ type, isTest: false })]));
    // A timer, so that a change of the phone's clock cannot extend the snooze.
    clock.setTimeout(() => {
      if (selectSnoozeEndEpochMs(getState(), type) === endEpochMs) {
        dispatch(snoozeEnded(type));
      }
    }, durationMs);
  };
}

export function registerSnoozeActions({
  dispatch,
  getState,
  context,
}: FeatureApi): void {
  context.notifier.on('snoozed', (notificationId, duration) => {
    const sound = selectSounds(getState()).find(
      ({ type }) =>
        getNotificationId({ type, isTest: false }) === notificationId,
    );
    if (sound !== undefined) {
      dispatch(snoozeSound(sound.type, duration));
    }
  });
}
