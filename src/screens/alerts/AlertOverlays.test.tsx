import { act, screen } from '@testing-library/react-native';
import { renderWithAlerts } from '../../../test/helpers/alert-screen-harness';
import { MIN_ALARM_VISIBLE_MS } from '../../features/alerts/alert-delivery';
import { FLASH_DURATION_MS } from '../../features/alerts/screen-flash';

const HIDDEN = { includeHiddenElements: true };
const ACKNOWLEDGE = 'I’ve seen this';

async function renderAlarm(...types) {
  const app = await renderWithAlerts();
  types.forEach(type => app.emitSound(type));
  await app.advanceMs(FLASH_DURATION_MS);
  return app;
}

describe('the flash', () => {
  it('claims every touch', async () => {
    const app = await renderWithAlerts();

    app.emitSound('fire_alarm');

    const { props } = screen.getByTestId('screen-flash', HIDDEN);
    expect(props.pointerEvents).toBeUndefined();
    expect(props.onStartShouldSetResponder()).toBe(true);
  });

  it('precedes the alarm screen', async () => {
    const app = await renderWithAlerts();

    app.emitSound('fire_alarm');
    expect(screen.queryByText(ACKNOWLEDGE)).toBeNull();

    await app.advanceMs(FLASH_DURATION_MS);
    expect(screen.getByText(ACKNOWLEDGE)).toBeOnTheScreen();
  });
});

describe('the alarm screen', () => {
  it('stays when Back is pressed', async () => {
    const app = await renderAlarm('fire_alarm');

    act(() => app.backButton.pressBack());

    expect(screen.getByText(ACKNOWLEDGE)).toBeOnTheScreen();
  });

  it('accepts a tap only after it has been visible for 1.5 s', async () => {
    const app = await renderAlarm('smoke_detector');

    await app.advanceMs(1_499);
    app.tap(ACKNOWLEDGE);
    expect(app.getAlarmTypes()).toEqual(['smoke_detector']);

    await app.advanceMs(1);
    app.tap(ACKNOWLEDGE);
    expect(app.getAlarmTypes()).toEqual([]);
  });

  it('does not count time in the background as visible', async () => {
    const app = await renderAlarm('smoke_detector');
    act(() => app.appLifecycle.setForeground(false));
    await app.advanceMs(5_000);

    act(() => app.appLifecycle.setForeground(true));
    await app.advanceMs(1_000);
    app.tap(ACKNOWLEDGE);

    expect(app.getAlarmTypes()).toEqual(['smoke_detector']);
  });

  it('acknowledges one of two alarms for a double tap', async () => {
    const app = await renderAlarm('smoke_detector', 'carbon_monoxide');
    await app.advanceMs(MIN_ALARM_VISIBLE_MS);

    app.tap(ACKNOWLEDGE);
    await app.advanceMs(200);
    app.tap(ACKNOWLEDGE);

    expect(app.getAlarmTypes()).toEqual(['carbon_monoxide']);
  });

  it('counts a press during which the alarm is detected again', async () => {
    const app = await renderAlarm('smoke_detector');
    await app.advanceMs(10_000);

    app.pressDown(ACKNOWLEDGE);
    app.emitSound('smoke_detector');
    app.release(ACKNOWLEDGE);

    expect(app.getAlarmTypes()).toEqual([]);
  });
});

describe('an alert card', () => {
  it('expires after 30 s', async () => {
    const app = await renderWithAlerts();
    app.emitSound('doorbell');

    await app.advanceMs(30_000);

    expect(screen.queryByText('Doorbell')).toBeNull();
  });

  it('waits while the app is in the background', async () => {
    const app = await renderWithAlerts();
    act(() => app.appLifecycle.setForeground(false));
    app.emitSound('doorbell');

    await app.advanceMs(40_000);

    expect(screen.getByText('Doorbell')).toBeOnTheScreen();
  });

  it('waits behind the alarm screen', async () => {
    const app = await renderAlarm('smoke_detector');
    app.emitSound('doorbell');

    await app.advanceMs(40_000);
    app.tap(ACKNOWLEDGE);

    expect(screen.getByText('Doorbell')).toBeOnTheScreen();
  });

  it('waits behind the card of an emergency', async () => {
    const app = await renderWithAlerts();
    app.emitSound('siren');
    app.emitSound('doorbell');
    expect(screen.getByText('Siren')).toBeOnTheScreen();

    await app.advanceMs(30_000);

    expect(screen.getByText('Doorbell')).toBeOnTheScreen();
  });
});

it('asks before the service’s Stop action turns alerts off', async () => {
  const app = await renderWithAlerts();

  act(() => app.notifier.pressStopAction());

  expect(screen.getByText('Stop listening for sounds?')).toBeOnTheScreen();
  expect(app.soundClassifier.isRunning).toBe(true);
});
