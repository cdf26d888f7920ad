import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createFakeServices } from '../../../dev/fakes/fake-services';
import { seedPreferences } from '../../../dev/fakes/seed-data';
import { createTestStorage } from '../../../test/launch-test-app';
import { createStore } from '../../app/create-store';
import { launchApp } from '../../app/launch-app';
import { createNativeTimerClock } from '../../services/native-timer-clock';
import { selectMonitoringStatus } from './alert-selectors';

const MINUTE_MS = 60_000;
const DETECTION_INTERVAL_MS = 4_000;

/** Android's `Handler`, running on the simulated phone's time. */
function createHandlerTimers(phoneClock) {
  const cancellations = new Map();
  let handleTimeout;
  return {
    onTimeout: listener => (handleTimeout = listener),
    startTimer(timerId, delayMs) {
      const fireTimer = () => {
        cancellations.delete(timerId);
        handleTimeout({ timerId });
      };
      cancellations.set(timerId, phoneClock.setTimeout(fireTimer, delayMs));
    },
    cancelTimer: timerId => cancellations.get(timerId)(),
  };
}

/** Jest's fake timers are never advanced, so no `setTimeout` or animation frame fires. */
async function launchWithSuspendedTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const phoneClock = new FakeClock();
  const clock = createNativeTimerClock(
    createHandlerTimers(phoneClock),
    phoneClock,
  );
  const services = createFakeServices(clock, createTestStorage());
  await seedPreferences(services, {
    onboardingDone: true,
    alertsEnabled: true,
  });
  const store = createStore(services);
  await store.dispatch(launchApp());
  services.appLifecycle.setForeground(false);

  async function advanceMinutes(minuteCount) {
    for (let minute = 0; minute < minuteCount; minute++) {
      await phoneClock.advanceMsAsync(0);
      phoneClock.advanceMs(MINUTE_MS);
    }
  }
  return { ...services, store, phoneClock, advanceMinutes };
}

afterEach(() => jest.useRealTimers());

it('listens for eight hours without a false warning, and then raises an alarm', async () => {
  const app = await launchWithSuspendedTimers();

  await app.advanceMinutes(8 * 60);
  expect(selectMonitoringStatus(app.store.getState())).toBe('listening');
  app.soundClassifier.emitDetection({
    type: 'smoke_detector',
    confidence: 0.9,
  });

  expect(app.notifier.history).toMatchObject([{ title: 'Smoke detector' }]);
}, 120_000);

it('vibrates through five minutes of a smoke alarm, until it is acknowledged', async () => {
  const app = await launchWithSuspendedTimers();

  for (
    let timeMs = 0;
    timeMs < 5 * MINUTE_MS;
    timeMs += DETECTION_INTERVAL_MS
  ) {
    app.soundClassifier.emitDetection({
      type: 'smoke_detector',
      confidence: 0.9,
    });
    await app.phoneClock.advanceMsAsync(DETECTION_INTERVAL_MS);
    expect(app.haptics.motor.repeatingPattern).not.toBeNull();
  }
  app.alertDisplay.pressLockScreenButton();

  expect(app.haptics.motor.repeatingPattern).toBeNull();
});

it('still warns when the audio stops', async () => {
  const app = await launchWithSuspendedTimers();
  await app.advanceMinutes(1);

  app.audioCapture.setInput('none');
  await app.phoneClock.advanceMsAsync(4_000);

  expect(app.notifier.history).toMatchObject([
    { title: 'Sound alerts have stopped' },
  ]);
});
