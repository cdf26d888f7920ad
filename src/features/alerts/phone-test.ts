import { runBestEffort } from '../../services/best-effort';
import type { CancelTimeout } from '../../services/clock';
import { listenForChange } from '../../store/listen-for-change';
import type { AppThunk, FeatureApi } from '../../store/types';
import { withdrawAlert } from './alert-delivery';
import { phoneTestRecorded } from './alert-settings-slice';
import { requestCriticalAlerts, testAlert } from './alert-thunks';
import { checkDelivery } from './delivery-check';
import {
  phoneTestAnswered,
  phoneTestOpened,
  testAlarmStarted,
  testAlarmTimedOut,
  type PhoneTestAnswer,
} from './phone-test-slice';

/** Long enough to lock the phone and put it where it spends the night. */
export const PHONE_TEST_DELAY_MS = 10_000;
export const PHONE_TEST_DURATION_MS = 20_000;
export const PHONE_TEST_TYPE = 'smoke_detector';

export function openPhoneTest(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(phoneTestOpened());
    await dispatch(requestCriticalAlerts());
    await dispatch(checkDelivery());
  };
}

export function answerPhoneTest(answer: PhoneTestAnswer): AppThunk {
  return (dispatch, _getState, { clock, diagnostics }) => {
    dispatch(phoneTestAnswered(answer));
    dispatch(
      phoneTestRecorded(answer === 'passed' ? clock.getEpochMs() : null),
    );
    diagnostics.recordEvent(`phoneTest.${answer}`);
  };
}

export function openPhoneTestRemedy(
  answer: 'notFelt' | 'notSeen',
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { systemSettings, diagnostics }) =>
    runBestEffort(diagnostics, 'delivery.openSettingsFailed', () =>
      systemSettings.openPage(answer === 'notFelt' ? 'sound' : 'notifications'),
    );
}

/** The test alarm takes the same path as a real one, from the clock to the lock screen. */
export function registerPhoneTest(api: FeatureApi): void {
  const { dispatch, getState, context } = api;
  let cancelTimeout: CancelTimeout | undefined;

  function startAlarm(): void {
    dispatch(testAlarmStarted({ isForeground: getState().app.isForeground }));
    dispatch(testAlert({ type: PHONE_TEST_TYPE }));
  }

  function endAlarm(): void {
    dispatch(withdrawAlert({ type: PHONE_TEST_TYPE, isTest: true }));
    dispatch(testAlarmTimedOut());
  }

  listenForChange(
    api,
    state => state.alerts.phoneTest.step,
    step => {
      cancelTimeout?.();
      if (step === 'waiting') {
        cancelTimeout = context.clock.setTimeout(
          startAlarm,
          PHONE_TEST_DELAY_MS,
        );
      } else if (step === 'sounding') {
        cancelTimeout = context.clock.setTimeout(
          endAlarm,
          PHONE_TEST_DURATION_MS,
        );
      }
    },
  );
}
