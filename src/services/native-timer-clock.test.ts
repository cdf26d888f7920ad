import { systemClock } from './clock';
import { createNativeTimerClock } from './native-timer-clock';

it('ignores the event of a timer that was cancelled after it fired', () => {
  const timers = {
    startTimer: jest.fn(),
    cancelTimer: jest.fn(),
    onTimeout: jest.fn(),
  };
  const callback = jest.fn();
  const cancelTimeout = createNativeTimerClock(timers, systemClock).setTimeout(
    callback,
    100,
  );
  const [handleTimeout] = timers.onTimeout.mock.lastCall;
  const [timerId] = timers.startTimer.mock.lastCall;

  cancelTimeout();
  handleTimeout({ timerId });

  expect(callback).not.toHaveBeenCalled();
});
