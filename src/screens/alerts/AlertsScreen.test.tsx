import { act, screen } from '@testing-library/react-native';
import { renderAlertsTab } from '../../../test/helpers/alert-screen-harness';
import { SOUND_TYPES } from '../../audio/sounds/sound-classifier';
import { selectRule } from '../../features/alerts/alert-selectors';
import { getSoundLabel } from '../../features/alerts/sound-labels';

// The tab navigator updates its state from a timer, which would fire outside act.
jest.useFakeTimers();

const HOUR_MS = 3_600_000;

function areAlertsEnabled({ store }) {
  return store.getState().preferences.alertsEnabled;
}

it('has a switch for every sound type', async () => {
  await renderAlertsTab();

  for (const type of SOUND_TYPES) {
    expect(screen.getByLabelText(getSoundLabel({ type }))).toBeOnTheScreen();
  }
});

it('turns all alerts off only after the confirmation', async () => {
  const app = await renderAlertsTab();

  await app.tapWhenSettled('Listen for sounds');
  expect(areAlertsEnabled(app)).toBe(true);

  await app.tapWhenSettled('Turn off');
  expect(areAlertsEnabled(app)).toBe(false);
});

it('turns an alarm type off only after the confirmation', async () => {
  const app = await renderAlertsTab();
  const isEnabled = () =>
    selectRule(app.store.getState(), 'carbon_monoxide').enabled;

  await app.tapWhenSettled('Carbon monoxide alarm');
  expect(isEnabled()).toBe(true);

  await app.tapWhenSettled('Turn off');
  expect(isEnabled()).toBe(false);
});

it('ignores a second tap that lands on the master switch after the warning closes', async () => {
  const app = await renderAlertsTab();
  app.audioCapture.shouldFailToStart = true;
  await act(async () => app.audioCapture.failCapture());

  await app.tapWhenSettled('I’ve seen this');
  await app.advanceMs(200);
  app.tap('Listen for sounds');

  expect(screen.queryByText('Stop listening for sounds?')).toBeNull();
  expect(areAlertsEnabled(app)).toBe(true);
});

it('ignores a tap aimed at “Try again” as the warning disappears', async () => {
  const app = await renderAlertsTab();
  await act(async () => app.audioCapture.failCapture());
  await app.advanceMs(5_000);
  expect(screen.getByText('Try again')).toBeOnTheScreen();

  await app.advanceMs(100);
  app.tap('Listen for sounds');

  expect(screen.queryByText('Try again')).toBeNull();
  expect(screen.queryByText('Stop listening for sounds?')).toBeNull();
});

it('ignores a second tap that lands on a sound’s switch after the safety notice closes', async () => {
  const app = await renderAlertsTab({
    preferences: { alertsEnabled: false },
    hasSeenSafetyNotice: false,
  });
  await app.tapWhenSettled('Listen for sounds');

  await app.tapWhenSettled('I understand');
  await app.advanceMs(200);
  app.tap('Carbon monoxide alarm');

  expect(screen.queryByText(/^Turn off/)).toBeNull();
  expect(selectRule(app.store.getState(), 'carbon_monoxide').enabled).toBe(
    true,
  );
});

it('labels an entry as yesterday’s once midnight has passed', async () => {
  const app = await renderAlertsTab();
  app.emitSound('doorbell');
  const nowEpochMs = app.clock.getEpochMs();

  jest
    .spyOn(app.clock, 'getEpochMs')
    .mockReturnValue(nowEpochMs + 24 * HOUR_MS);
  await app.advanceMs(10_000);

  expect(screen.getByText(/^Last: Doorbell, Yesterday, /)).toBeOnTheScreen();
});

it('keeps the screen awake only while the night screen is open', async () => {
  const app = await renderAlertsTab();

  await app.tapWhenSettled('Night screen');
  expect(app.screenLock.isKeptAwake).toBe(true);

  await app.tapWhenSettled('Good morning');
  expect(app.screenLock.isKeptAwake).toBe(false);
});
