import {
  launchWithSounds,
  listLoggedNames,
  playDevice,
} from '../../../../test/helpers/custom-sound-harness';
import type { TestApp } from '../../../../test/launch-test-app';
import type { SoundType } from '../../../audio/sounds/sound-classifier';
import { ruleChanged } from '../alert-settings-slice';
import { disableAlerts } from '../alert-thunks';
import { deleteCustomSound } from './custom-sound-thunks';

const SOUNDS = [{ name: 'Front door' }, { name: 'Washer' }];
const BEFORE_MATCH_CHUNK_INDEX = 15;

/** Plays device 0, which the classifier reports as `type` before the matcher has decided. */
function playClassifiedDevice(
  app: TestApp,
  type: SoundType,
  afterDetection?: () => void,
) {
  return playDevice(app, 0, chunkIndex => {
    if (chunkIndex === BEFORE_MATCH_CHUNK_INDEX) {
      app.soundClassifier.emitDetection({ type, confidence: 0.9 });
      afterDetection?.();
    }
  });
}

it('posts one notification with the name of the matched sound', async () => {
  const app = await launchWithSounds(SOUNDS);

  await playDevice(app, 1);

  expect(app.notifier.history.map(({ title }) => title)).toEqual(['Washer']);
});

it('does not delay the built-in alert for the same audio', async () => {
  const app = await launchWithSounds(SOUNDS);
  let namesAtDetection: string[] = [];

  await playClassifiedDevice(app, 'doorbell', () => {
    namesAtDetection = listLoggedNames(app);
  });

  expect(namesAtDetection).toEqual(['doorbell']);
});

it('renames the built-in alert for the same audio', async () => {
  const app = await launchWithSounds(SOUNDS);

  await playClassifiedDevice(app, 'doorbell');

  expect(listLoggedNames(app)).toEqual(['Front door']);
});

it('leaves an emergency alert for the same audio in the log', async () => {
  const app = await launchWithSounds(SOUNDS);

  await playClassifiedDevice(app, 'smoke_detector');

  expect(listLoggedNames(app)).toEqual(['Front door', 'smoke_detector']);
});

it('neither alerts nor renames for a sound that is switched off', async () => {
  const app = await launchWithSounds(SOUNDS);
  app.store.dispatch(
    ruleChanged({ type: 'custom:0', changes: { enabled: false } }),
  );

  await playClassifiedDevice(app, 'doorbell');

  expect(listLoggedNames(app)).toEqual(['doorbell']);
});

it('does not match while alerts are off and another feature holds the microphone', async () => {
  const app = await launchWithSounds(SOUNDS);
  await app.microphone.acquireCapture('captions');
  app.store.dispatch(disableAlerts());

  await playDevice(app, 0);

  expect(listLoggedNames(app)).toEqual([]);
});

it('keeps the name in the log after the sound is deleted', async () => {
  const app = await launchWithSounds(SOUNDS);
  await playDevice(app, 0);

  app.store.dispatch(deleteCustomSound('custom:0'));

  expect(listLoggedNames(app)).toEqual(['Front door']);
});

it('no longer matches a deleted sound', async () => {
  const app = await launchWithSounds(SOUNDS);

  app.store.dispatch(deleteCustomSound('custom:0'));
  await playDevice(app, 0);

  expect(listLoggedNames(app)).toEqual([]);
});
