import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import {
  answerPhoneTest,
  openPhoneTest,
  PHONE_TEST_DELAY_MS,
  PHONE_TEST_DURATION_MS,
} from './phone-test';
import { countdownStarted, phoneTestClosed } from './phone-test-slice';

async function startCountdown({ isLocked = true } = {}) {
  const app = await launchWithAlerts();
  await app.store.dispatch(openPhoneTest());
  app.store.dispatch(countdownStarted());
  app.appLifecycle.setForeground(!isLocked);
  return { ...app, getStep: () => app.store.getState().alerts.phoneTest.step };
}

it('raises a full-screen test alarm after the delay', async () => {
  const app = await startCountdown();

  app.clock.advanceMs(PHONE_TEST_DELAY_MS - 1);
  expect(app.notifier.history).toEqual([]);

  app.clock.advanceMs(1);
  expect(app.notifier.history).toMatchObject([
    { title: 'Test: Smoke detector', isFullScreen: true },
  ]);
});

it('raises nothing after it is cancelled', async () => {
  const app = await startCountdown();

  app.store.dispatch(phoneTestClosed());
  app.clock.advanceMs(PHONE_TEST_DELAY_MS);

  expect(app.notifier.history).toEqual([]);
});

it('ends an unnoticed test alarm by itself, and asks', async () => {
  const app = await startCountdown();

  app.clock.advanceMs(PHONE_TEST_DELAY_MS + PHONE_TEST_DURATION_MS);

  expect(app.haptics.motor.repeatingPattern).toBeNull();
  expect(app.getStep()).toBe('question');
});

it('does not end a real alarm that starts during the test', async () => {
  const app = await startCountdown();
  app.clock.advanceMs(PHONE_TEST_DELAY_MS);

  app.emitSound('smoke_detector');
  app.clock.advanceMs(PHONE_TEST_DURATION_MS);

  expect(app.getActiveAlerts().alarms).toMatchObject([{ isTest: false }]);
});

it('does not count on a phone that stayed unlocked', async () => {
  const app = await startCountdown({ isLocked: false });
  app.clock.advanceMs(PHONE_TEST_DELAY_MS);

  app.notifier.pressAcknowledgeActions();

  expect(app.getStep()).toBe('notLocked');
});

it.each([
  ['passed', true],
  ['notFelt', false],
  ['notSeen', false],
])('after the answer %s, stores a date: %s', async (answer, hasDate) => {
  const app = await startCountdown();
  app.clock.advanceMs(PHONE_TEST_DELAY_MS + PHONE_TEST_DURATION_MS);

  app.store.dispatch(answerPhoneTest(answer));

  expect(app.store.getState().alerts.settings.phoneTestEpochMs).toBe(
    hasDate ? app.clock.getEpochMs() : null,
  );
});
