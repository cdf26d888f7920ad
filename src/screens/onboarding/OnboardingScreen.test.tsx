import { act, fireEvent, screen } from '@testing-library/react-native';
import { startReading } from '../../../test/helpers/calibration-harness';
import type { TestApp } from '../../../test/launch-test-app';
import { renderTestApp } from '../../../test/render-test-app';

async function pressButton(app: TestApp, name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(app.settlePromises);
}

/** Every permission is granted, as after Delete all data. */
async function completeFeatureCards() {
  const app = await renderTestApp({ preferences: { onboardingDone: false } });
  await pressButton(app, 'Next');
  await pressButton(app, 'Next');
  await pressButton(app, 'Next');
  return app;
}

it('leaves out the permissions that are already granted', async () => {
  await completeFeatureCards();

  expect(screen.getByText('Teach Saylight your voice')).toBeOnTheScreen();
});

it('announces each new step to a screen reader', async () => {
  const { screenReader } = await completeFeatureCards();

  expect(screenReader.announcements.at(-1)).toMatch(
    /^Teach Saylight your voice\. /,
  );
});

it('fills half of the ring after 2 s of speech', async () => {
  const app = await completeFeatureCards();
  await pressButton(app, 'Set up my voice');

  await act(() => startReading(app, 2_000));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});
