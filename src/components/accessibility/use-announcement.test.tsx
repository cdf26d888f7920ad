import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderTestApp } from '../../../test/render-test-app';
import { pauseCaptions } from '../../features/captions/caption-thunks';
import { ANNOUNCEMENT_DELAY_MS } from './use-announcement';

// The tab navigator updates its state from a timer, which would fire outside act.
jest.useFakeTimers();

const PAUSED = 'Listening paused. Nothing is captioned until you tap Resume.';

/** Runs `action`, and returns what is announced in response. */
async function listAnnouncements({ clock, screenReader }, action) {
  const previousCount = screenReader.announcements.length;
  await act(async () => {
    action();
    await clock.advanceMsAsync(0);
  });
  await act(() => clock.advanceMsAsync(ANNOUNCEMENT_DELAY_MS));
  return screenReader.announcements.slice(previousCount);
}

function pressControl(app, role, name) {
  const control = screen.getByRole(role, { name });
  return listAnnouncements(app, () => fireEvent.press(control));
}

function pauseSession(app) {
  return listAnnouncements(app, () => app.store.dispatch(pauseCaptions()));
}

async function renderListeningApp() {
  const app = await renderTestApp();
  await pressControl(app, 'button', 'Start');
  return app;
}

it('announces Start', async () => {
  const app = await renderTestApp();

  expect(await pressControl(app, 'button', 'Start')).toEqual([
    'Captions are on',
  ]);
});

it('announces Stop', async () => {
  const app = await renderListeningApp();

  expect(await pressControl(app, 'button', 'Stop')).toEqual([
    'Captions are off',
  ]);
});

it('announces a pause', async () => {
  const app = await renderListeningApp();

  expect(await pauseSession(app)).toEqual([PAUSED]);
});

it('defers the notice of a covered screen until it is in front', async () => {
  const app = await renderListeningApp();
  await pressControl(app, 'tab', 'Boost');

  expect(await pauseSession(app)).toEqual([]);
  expect(await pressControl(app, 'tab', 'Listen')).toEqual([PAUSED]);
});

it('does not repeat a notice when its screen returns', async () => {
  const app = await renderListeningApp();
  await pauseSession(app);
  await pressControl(app, 'tab', 'Boost');

  expect(await pressControl(app, 'tab', 'Listen')).toEqual([]);
});

it('announces a failed save', async () => {
  const app = await renderListeningApp();

  const announcements = await listAnnouncements(app, () => {
    app.database.isFull = true;
    app.speechRecognizer.emitFinal('Good morning', 1);
  });

  expect(announcements).toContainEqual(expect.stringMatching(/^Couldn't save/));
});

it('announces a sound once, although it also shows a banner', async () => {
  const app = await renderTestApp({ preferences: { alertsEnabled: true } });

  const announcements = await listAnnouncements(app, () =>
    app.soundClassifier.emitDetection({ type: 'doorbell', confidence: 0.9 }),
  );

  expect(announcements).toHaveLength(1);
});
