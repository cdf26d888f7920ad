import { act, fireEvent, screen } from '@testing-library/react-native';
import type { SoundType } from '../../src/audio/sounds/sound-classifier';
import { GUARD_INTERVAL_MS } from '../../src/components/input-guard/input-guard';
import { STORED_ALERT_SETTINGS } from '../../src/features/alerts/alert-settings';
import type { TestAppOptions } from '../launch-test-app';
import { renderTestApp } from '../render-test-app';

type Options = Pick<TestAppOptions, 'preferences'> & {
  hasSeenSafetyNotice?: boolean;
};

const TOUCH = { nativeEvent: { pageX: 100, pageY: 100 } };

/** Renders the app with alerts on. Its taps pass through the input guard, like a finger's. */
export async function renderWithAlerts({
  preferences,
  hasSeenSafetyNotice = true,
}: Options = {}) {
  const app = await renderTestApp({
    preferences: { alertsEnabled: true, ...preferences },
    beforeLaunch: ({ keyValueStore }) =>
      keyValueStore.setItem(
        STORED_ALERT_SETTINGS.key,
        JSON.stringify({ hasSeenSafetyNotice }),
      ),
  });

  const advanceMs = (durationMs: number) =>
    act(() => app.clock.advanceMsAsync(durationMs));
  const pressDown = (label: string) =>
    fireEvent(screen.getByLabelText(label), 'pressIn', TOUCH);
  const release = (label: string) =>
    fireEvent.press(screen.getByLabelText(label));

  function tap(label: string): void {
    pressDown(label);
    release(label);
  }

  return {
    ...app,
    advanceMs,
    pressDown,
    release,
    tap,
    async tapWhenSettled(label: string) {
      await advanceMs(GUARD_INTERVAL_MS);
      tap(label);
      await advanceMs(0);
    },
    emitSound: (type: SoundType) =>
      act(() => app.soundClassifier.emitDetection({ type, confidence: 0.9 })),
    getAlarmTypes: () =>
      app.store.getState().alerts.active.alarms.map(({ type }) => type),
  };
}

export async function renderAlertsTab(options?: Options) {
  const app = await renderWithAlerts(options);
  await app.tapWhenSettled('Alerts');
  return app;
}
