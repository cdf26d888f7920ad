import { act, screen, userEvent } from '@testing-library/react-native';
import { renderTestApp } from '../../../test/render-test-app';
import { FLASH_DURATION_MS } from '../../features/alerts/screen-flash';
import { SOUND_TYPES } from '../../audio/sounds/sound-classifier';
import { getSoundLabel } from '../../features/alerts/sound-labels';

const ALERTS_ON = { preferences: { alertsEnabled: true } };
const HIDDEN = { includeHiddenElements: true };

function emitSound({ soundClassifier }, type) {
  act(() => soundClassifier.emitDetection({ type, confidence: 0.9 }));
}

function advanceMs({ clock }, durationMs) {
  return act(() => clock.advanceMsAsync(durationMs));
}

it('has a switch for every sound type', async () => {
  await renderTestApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Alerts' }));

  for (const type of SOUND_TYPES) {
    expect(screen.getByLabelText(getSoundLabel({ type }))).toBeOnTheScreen();
  }
});

it('shows the alarm screen after the flash', async () => {
  const app = await renderTestApp(ALERTS_ON);

  emitSound(app, 'fire_alarm');
  expect(screen.getByTestId('screen-flash', HIDDEN)).toHaveProp(
    'pointerEvents',
    'none',
  );
  expect(screen.queryByText('I’ve seen this')).toBeNull();

  await advanceMs(app, FLASH_DURATION_MS);
  expect(screen.getByText('I’ve seen this')).toBeOnTheScreen();
});

it('keeps the alarm screen when Back is pressed', async () => {
  const app = await renderTestApp(ALERTS_ON);
  emitSound(app, 'fire_alarm');
  await advanceMs(app, FLASH_DURATION_MS);

  act(() => app.backButton.pressBack());

  expect(screen.getByText('I’ve seen this')).toBeOnTheScreen();
});

it('removes a banner after 30 s', async () => {
  const app = await renderTestApp(ALERTS_ON);
  emitSound(app, 'doorbell');

  await advanceMs(app, 30_000);

  expect(screen.queryByText('Doorbell')).toBeNull();
});

it('keeps a banner from the background until the app is visible', async () => {
  const app = await renderTestApp(ALERTS_ON);
  act(() => app.appLifecycle.setForeground(false));
  emitSound(app, 'doorbell');

  await advanceMs(app, 40_000);

  expect(screen.getByText('Doorbell')).toBeOnTheScreen();
});
