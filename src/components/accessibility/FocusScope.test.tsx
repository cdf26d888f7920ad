import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithAlerts } from '../../../test/helpers/alert-screen-harness';
import { renderTestApp } from '../../../test/render-test-app';
import { FLASH_DURATION_MS } from '../../features/alerts/screen-flash';
import { FOCUS_DELAY_MS } from './FocusScope';

// The tab navigator updates its state from a timer, which would fire outside act.
jest.useFakeTimers();

const LANGUAGE_CHIP = /^Caption language/;

function advanceMs({ clock }, durationMs) {
  return act(() => clock.advanceMsAsync(durationMs));
}

async function pressControl(app, role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceMs(app, FOCUS_DELAY_MS);
}

function getFocusedProps({ screenReader }) {
  return screenReader.focusedView.props;
}

it('starts a tab at its heading', async () => {
  const app = await renderTestApp();

  await pressControl(app, 'tab', 'Boost');

  expect(getFocusedProps(app).children).toBe('Boost');
});

it('moves to the heading of a sheet that opens', async () => {
  const app = await renderTestApp();

  await pressControl(app, 'button', LANGUAGE_CHIP);

  expect(getFocusedProps(app).children).toBe('Caption language');
});

it('returns to the control that opened a sheet', async () => {
  const app = await renderTestApp();
  await pressControl(app, 'button', LANGUAGE_CHIP);

  await pressControl(app, 'button', 'Close');

  expect(getFocusedProps(app).accessibilityLabel).toMatch(LANGUAGE_CHIP);
});

it('moves to an alarm that covers a sheet', async () => {
  const app = await renderWithAlerts();
  await pressControl(app, 'button', LANGUAGE_CHIP);

  act(() =>
    app.soundClassifier.emitDetection({ type: 'fire_alarm', confidence: 0.9 }),
  );
  await advanceMs(app, FLASH_DURATION_MS);
  await advanceMs(app, FOCUS_DELAY_MS);

  expect(getFocusedProps(app).children).toBe('Fire alarm');
});

it('returns to the heading when the last pressed control is gone', async () => {
  const app = await renderTestApp();
  await pressControl(app, 'button', 'Start');
  await pressControl(app, 'tab', 'Boost');

  await pressControl(app, 'tab', 'Listen');

  expect(getFocusedProps(app).testID).toBe('listen-status');
});

it('moves to the field of the reply bar', async () => {
  const app = await renderTestApp();
  await pressControl(app, 'button', 'Start');

  await pressControl(app, 'button', 'Reply');

  expect(getFocusedProps(app).placeholder).toBe('Type a reply');
});
