import { z } from 'zod';
import { t } from '../../i18n';
import type { LockScreenAlarm } from '../../services/alert-services';
import { runBestEffort } from '../../services/best-effort';
import type { CancelTimeout } from '../../services/clock';
import {
  VIBRATION_PATTERNS,
  type SoundCategory,
} from '../../services/vibration-patterns';
import {
  readSettings,
  type StoredSettings,
} from '../../storage/stored-settings';
import { relaunchStarted } from '../../store/app-slice';
import { listenForChange } from '../../store/listen-for-change';
import { enqueueSettingsWrite } from '../../store/persist-settings';
import type { AppThunk, FeatureApi, RootState } from '../../store/types';
import { PALETTES } from '../../theme/palettes';
import {
  selectPendingAlerts,
  selectPersistentAlerts,
} from './active-alert-selectors';
import { alertRaised, type SoundAlert } from './active-alerts-slice';
import {
  acknowledgeAlert,
  MIN_ALARM_VISIBLE_MS,
  postAlert,
} from './alert-delivery';
import { selectRule } from './alert-selectors';
import { getAlertAdvice, getAlertTitle } from './alert-texts';
import { detectionSchema, type Detection } from './detection-repository';
import { getSoundDefinition } from './sound-catalog';

const NOTIFICATION_INTERVAL_MS = 10_000;
const ALARM_PAUSE_MS = 300;
/** Long enough to recognize the pattern of a Repeat sound, and to hear the room between cycles. */
const REPEAT_PAUSE_MS = 3_000;

const STORED_PENDING_ALERTS: StoredSettings<Detection[]> = {
  key: 'pendingAlerts',
  schema: z.array(detectionSchema).catch([]),
};

function selectRepeatingCategory(state: RootState): SoundCategory | null {
  const alert = selectPersistentAlerts(state).find(
    ({ type }) => selectRule(state, type).vibrate,
  );
  return alert ? getSoundDefinition(alert.type).vibration : null;
}

/** A string, so that a new detection of the same alarm does not reset the lock screen's button. */
function selectLockScreenKey(state: RootState): string | undefined {
  const alert = selectPersistentAlerts(state).at(0);
  return alert && `${alert.type} ${alert.isTest}`;
}

function createLockScreenAlarm(alert: SoundAlert): LockScreenAlarm {
  return {
    title: getAlertTitle(alert),
    body: getAlertAdvice(alert) ?? '',
    buttonLabel: t('alerts.acknowledge'),
    backgroundColor: PALETTES.light[getSoundDefinition(alert.type).color],
    buttonDelayMs: MIN_ALARM_VISIBLE_MS,
  };
}

function registerVibration(api: FeatureApi): void {
  const { haptics, diagnostics } = api.context;
  listenForChange(api, selectRepeatingCategory, category =>
    runBestEffort(diagnostics, 'vibration.repeatFailed', () =>
      category === null
        ? haptics.stopRepeating()
        : haptics.startRepeating(
            VIBRATION_PATTERNS[category],
            category === 'alarm' ? ALARM_PAUSE_MS : REPEAT_PAUSE_MS,
          ),
    ),
  );
}

function registerNotifications(api: FeatureApi): void {
  const { dispatch, getState, context } = api;
  let cancelTimeout: CancelTimeout | undefined;

  function scheduleRepetition(): void {
    cancelTimeout = context.clock.setTimeout(() => {
      scheduleRepetition();
      selectPendingAlerts(getState()).forEach(alert =>
        dispatch(postAlert(alert)),
      );
    }, NOTIFICATION_INTERVAL_MS);
  }

  listenForChange(
    api,
    state => selectPendingAlerts(state).length > 0,
    hasPendingAlerts =>
      hasPendingAlerts ? scheduleRepetition() : cancelTimeout?.(),
  );
}

function registerLockScreen(api: FeatureApi): void {
  const { alertDisplay, diagnostics } = api.context;
  const getShownAlert = () => selectPersistentAlerts(api.getState()).at(0);

  listenForChange(api, selectLockScreenKey, () =>
    runBestEffort(diagnostics, 'lockScreen.updateFailed', () => {
      const alert = getShownAlert();
      return alert
        ? alertDisplay.setLockScreenAlarm(createLockScreenAlarm(alert))
        : alertDisplay.clearLockScreenAlarm();
    }),
  );
  alertDisplay.on('lockScreenAcknowledged', () => {
    const alert = getShownAlert();
    if (alert) {
      api.dispatch(acknowledgeAlert(alert));
    }
  });
}

/** Unlike `persistSettings`, also writes during a launch: monitoring starts before the database opens. */
function persistPendingAlerts({ startListening, context }: FeatureApi): void {
  startListening({
    predicate: (action, state, previousState) =>
      !relaunchStarted.match(action) &&
      selectPendingAlerts(state) !== selectPendingAlerts(previousState),
    effect: (_action, { getState }) =>
      enqueueSettingsWrite(
        context,
        STORED_PENDING_ALERTS.key,
        selectPendingAlerts(getState()),
      ),
  });
}

/** Keeps the vibration, the notifications, the lock screen and the stored copy synchronized with the store. */
export function registerPersistentAlerts(api: FeatureApi): void {
  registerVibration(api);
  registerNotifications(api);
  registerLockScreen(api);
  persistPendingAlerts(api);
}

/** Raises the alerts that were unacknowledged when the previous process ended. */
export function restorePendingAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const detections = await readSettings(context, STORED_PENDING_ALERTS);
    detections.forEach(detection =>
      dispatch(
        alertRaised({ ...detection, isTest: false, isPersistent: true }),
      ),
    );
  };
}
