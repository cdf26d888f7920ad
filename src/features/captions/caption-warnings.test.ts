import { startCaptioning } from '../../../test/helpers/caption-harness';
import { launchTestApp, type TestApp } from '../../../test/launch-test-app';
import { VIBRATION_PATTERNS } from '../../services/vibration-patterns';
import { deleteAllData } from '../../app/delete-all-data';
import { pauseCaptions, startCaptions, stopCaptions } from './caption-thunks';

function getDisplayedTitles({ notifier }: TestApp) {
  return [...notifier.displayed.values()].map(({ title }) => title);
}

async function interruptInBackground() {
  const app = await startCaptioning();
  app.appLifecycle.setForeground(false);
  app.audioCapture.interruptCapture();
  await app.settlePromises();
  return app;
}

async function failRecognizer(failureCount: number) {
  const app = await startCaptioning();
  for (let index = 0; index < failureCount; index += 1) {
    app.speechRecognizer.emitError();
    await app.settlePromises();
  }
  return app;
}

it('notifies and vibrates when a call pauses captions', async () => {
  const app = await interruptInBackground();

  expect(getDisplayedTitles(app)).toEqual(['Listening paused']);
  expect(app.haptics.playedPatterns).toEqual([VIBRATION_PATTERNS.status]);
});

it('notifies before the last result, because iOS may suspend the app', async () => {
  const app = await startCaptioning();
  app.speechRecognizer.stop = () => new Promise(() => {});

  app.audioCapture.interruptCapture();
  await app.settlePromises();

  expect(getDisplayedTitles(app)).toEqual(['Listening paused']);
});

it('notifies when the recognizer fails twice', async () => {
  expect(getDisplayedTitles(await failRecognizer(2))).toEqual([
    'Captions stopped',
  ]);
});

it('does not notify about a failure that the restart repairs', async () => {
  expect((await failRecognizer(1)).notifier.history).toEqual([]);
});

it.each([
  { isForeground: false, expectedTitles: ['Captions stopped'] },
  { isForeground: true, expectedTitles: [] },
])(
  'notifies about a refused start only in the background: %j',
  async ({ isForeground, expectedTitles }) => {
    const app = await launchTestApp();
    app.audioCapture.shouldFailToStart = true;

    app.store.dispatch(startCaptions());
    app.appLifecycle.setForeground(isForeground);
    await app.settlePromises();

    expect(getDisplayedTitles(app)).toEqual(expectedTitles);
  },
);

it('does not notify about a pause for calibration', async () => {
  const app = await startCaptioning();

  await app.store.dispatch(pauseCaptions());

  expect(app.notifier.history).toEqual([]);
});

it.each([
  ['Resume', startCaptions],
  ['Stop', stopCaptions],
])('removes the notification on %s', async (_name, createThunk) => {
  const app = await interruptInBackground();
  app.audioCapture.endInterruption();

  await app.store.dispatch(createThunk());

  expect(getDisplayedTitles(app)).toEqual([]);
});

it('removes the notification with all data', async () => {
  const app = await failRecognizer(2);

  await app.store.dispatch(deleteAllData());

  expect(getDisplayedTitles(app)).toEqual([]);
});
