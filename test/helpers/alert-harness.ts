import { ruleChanged } from '../../src/features/alerts/alert-settings-slice';
import {
  selectDetections,
  selectMonitoringStatus,
} from '../../src/features/alerts/alert-selectors';
import type { SoundRule } from '../../src/features/alerts/sound-rules';
import type { SoundType } from '../../src/audio/sounds/sound-classifier';
import { launchTestApp, type TestAppOptions } from '../launch-test-app';

const FIRST_CHUNK_DELAY_MS = 100;

/** Launches the app with alerts on, and runs it until the first chunk is due. */
export async function launchWithAlerts(options: TestAppOptions = {}) {
  const app = await launchTestApp({
    ...options,
    preferences: { alertsEnabled: true, ...options.preferences },
  });
  const { store, clock, soundClassifier, notifier } = app;
  await clock.advanceMsAsync(FIRST_CHUNK_DELAY_MS);

  return {
    ...app,
    emitSound: (type: SoundType, confidence = 0.9) =>
      soundClassifier.emitDetection({ type, confidence }),
    changeRule: (type: SoundType, changes: Partial<SoundRule>) =>
      store.dispatch(ruleChanged({ type, changes })),
    getStatus: () => selectMonitoringStatus(store.getState()),
    getActiveAlerts: () => store.getState().alerts.active,
    getLoggedTypes: () =>
      selectDetections(store.getState()).map(({ type }) => type),
    getNotificationTitles: () => notifier.history.map(({ title }) => title),
  };
}
