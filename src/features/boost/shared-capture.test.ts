import { FAKE_ROUTES } from '../../../dev/fakes/fake-boost-output';
import { launchTestApp } from '../../../test/launch-test-app';
import { selectDetections } from '../alerts/alert-selectors';
import { selectLiveTranscript } from '../captions/caption-selectors';
import { startCaptions, stopCaptions } from '../captions/caption-thunks';
import { preferencesChanged } from '../preferences/preferences-slice';
import { startBoost } from './boost-thunks';

async function launchWithAllFeaturesOn() {
  const app = await launchTestApp({ preferences: { alertsEnabled: true } });
  app.boostOutput.changeRoute(FAKE_ROUTES.wiredHeadphones);
  await app.store.dispatch(startCaptions());
  await app.store.dispatch(startBoost());
  await app.clock.advanceMsAsync(1_000);
  return app;
}

it('runs boost, captions and alerts on one capture', async () => {
  const app = await launchWithAllFeaturesOn();

  app.speechRecognizer.emitFinal('Hello there', 1);
  app.soundClassifier.emitDetection({ type: 'doorbell', confidence: 0.9 });
  await app.clock.advanceMsAsync(1_000);

  const state = app.store.getState();
  expect(app.audioCapture.startCount).toBe(1);
  expect(app.boostOutput.isGateOpen).toBe(true);
  expect(selectLiveTranscript(state)?.entries).toContainEqual(
    expect.objectContaining({ text: 'Hello there' }),
  );
  expect(selectDetections(state)).toMatchObject([{ type: 'doorbell' }]);
});

it('keeps captions and alerts running when the headphones are unplugged', async () => {
  const app = await launchWithAllFeaturesOn();

  app.boostOutput.changeRoute(FAKE_ROUTES.speaker);
  await app.clock.advanceMsAsync(1_000);

  expect(app.microphone.getStatus()).toBe('running');
  expect(app.store.getState().captions.status).toBe('listening');
  expect(app.soundClassifier.isRunning).toBe(true);
});

it('keeps boost running when captions and alerts stop', async () => {
  const app = await launchWithAllFeaturesOn();

  await app.store.dispatch(stopCaptions());
  app.store.dispatch(preferencesChanged({ alertsEnabled: false }));
  await app.clock.advanceMsAsync(1_000);

  expect(app.boostOutput.isGateOpen).toBe(true);
  expect(app.audioCapture.startCount).toBe(1);
});

it('does not resume boost when alerts resume the capture after a call', async () => {
  const app = await launchWithAllFeaturesOn();

  app.audioCapture.interruptCapture();
  await app.clock.advanceMsAsync(1_000);
  app.audioCapture.endInterruption();
  await app.clock.advanceMsAsync(10_000);

  expect(app.microphone.getStatus()).toBe('running');
  expect(app.boostOutput.isGateOpen).toBe(false);
});
