import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import { SNOOZE_DURATIONS_MS } from '../../services/alert-services';
import { snoozeEnded } from './active-alerts-slice';
import { snoozeSound } from './snooze';

it('logs a snoozed sound without delivering it', async () => {
  const app = await launchWithAlerts();
  app.store.dispatch(snoozeSound('dog_bark', 'tenMinutes'));

  app.emitSound('dog_bark');

  expect(app.getLoggedTypes()).toEqual(['dog_bark']);
  expect(app.notifier.history).toEqual([]);
});

it.each(Object.entries(SNOOZE_DURATIONS_MS))(
  'snoozes from the notification for %s',
  async (duration, durationMs) => {
    const app = await launchWithAlerts();
    app.emitSound('dog_bark');
    app.notifier.pressSnoozeActions(duration);

    app.clock.advanceMs(durationMs - 10_000);
    app.emitSound('dog_bark');
    expect(app.notifier.history).toHaveLength(1);

    app.clock.advanceMs(10_000);
    app.emitSound('dog_bark');
    expect(app.notifier.history).toHaveLength(2);
  },
);

it('keeps a later snooze when the timer of an ended one fires', async () => {
  const app = await launchWithAlerts();
  app.store.dispatch(snoozeSound('dog_bark', 'tenMinutes'));
  app.store.dispatch(snoozeEnded('dog_bark'));
  app.store.dispatch(snoozeSound('dog_bark', 'oneHour'));

  app.clock.advanceMs(SNOOZE_DURATIONS_MS.tenMinutes);
  app.emitSound('dog_bark');

  expect(app.notifier.history).toEqual([]);
});

it.each(['fire_alarm', 'smoke_detector', 'carbon_monoxide'])(
  'cannot snooze %s',
  async type => {
    const app = await launchWithAlerts();
    app.store.dispatch(snoozeSound(type, 'oneHour'));

    app.emitSound(type);

    expect(app.notifier.history).toMatchObject([
      { id: type, isSnoozable: false },
    ]);
  },
);
