import { act, fireEvent, screen } from '@testing-library/react-native';
import { startReading } from '../../../test/helpers/calibration-harness';
import type { TestApp, TestAppOptions } from '../../../test/launch-test-app';
import { renderTestApp } from '../../../test/render-test-app';

async function pressButton(app: TestApp, name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(app.settlePromises);
}

/** Every permission is granted, as after Delete all data. */
async function completeFeatureCards(
  beforeLaunch?: TestAppOptions['beforeLaunch'],
) {
  const app = await renderTestApp({
    preferences: { onboardingDone: false },
    beforeLaunch,
  });
  await pressButton(app, 'Next');
  await pressButton(app, 'Next');
  await pressButton(app, 'Next');
  return app;
}

it('leaves out the permissions that are already granted', async () => {
  await completeFeatureCards();

  expect(screen.getByText('Turn on sound alerts?')).toBeOnTheScreen();
});

it('announces each new step to a screen reader', async () => {
  const { screenReader } = await completeFeatureCards();

  expect(screenReader.announcements.at(-1)).toMatch(/^Turn on sound alerts\?/);
});

it('fills half of the ring after 2 s of speech', async () => {
  const app = await completeFeatureCards();
  await pressButton(app, 'Skip for now');
  await pressButton(app, 'Set up my voice');

  await act(() => startReading(app, 2_000));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

it('turns alerts on when the user accepts', async () => {
  const app = await completeFeatureCards();

  await pressButton(app, 'Turn on alerts');

  expect(app.store.getState().preferences.alertsEnabled).toBe(true);
});

it("downloads the phone's language when it is missing", async () => {
  const app = await completeFeatureCards(({ speechRecognizer }) =>
    speechRecognizer.languageStatuses.set('en-US', 'notInstalled'),
  );

  await pressButton(app, 'Download');
  await act(() => app.clock.advanceMsAsync(10_000));

  expect(screen.getByText('Captions are ready')).toBeOnTheScreen();
});

it('says that Boost and Alerts work on a phone without a recognizer', async () => {
  await completeFeatureCards(
    ({ speechRecognizer }) => (speechRecognizer.getLanguages = async () => []),
  );

  expect(screen.getByText(/Boost and Alerts still work/)).toBeOnTheScreen();
});
