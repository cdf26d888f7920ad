import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import { customSoundMatched } from './sound-events';

function serializeLog({ diagnostics }) {
  return JSON.stringify(diagnostics.getContent());
}

it.each(['capture.running', 'capture.levelDbfs', 'alert.delivered.alarm'])(
  'records %s while it listens and alarms',
  async code => {
    const app = await launchWithAlerts();

    app.emitSound('fire_alarm');

    expect(serializeLog(app)).toContain(code);
  },
);

it('records a fire alarm notification that failed', async () => {
  const app = await launchWithAlerts();
  app.notifier.shouldFail = true;

  app.emitSound('fire_alarm');
  await app.settlePromises();

  expect(serializeLog(app)).toContain('notification.showFailed');
});

it('records no name of a custom sound', async () => {
  const app = await launchWithAlerts();

  app.store.dispatch(
    customSoundMatched({
      type: 'custom:1',
      customName: 'Margaret',
      confidence: 0.9,
      audioAgeMs: 0,
    }),
  );

  expect(serializeLog(app)).toContain('alert.delivered.ordinary');
  expect(serializeLog(app)).not.toContain('Margaret');
});
