import { deleteAllData } from '../src/app/delete-all-data';
import { selectLiveTranscript } from '../src/features/captions/caption-selectors';
import { startCaptions } from '../src/features/captions/caption-thunks';
import { launchWithSounds, playDevice } from './helpers/custom-sound-harness';

it('renames the caption tag of the built-in alert for the same audio', async () => {
  const app = await launchWithSounds([{ name: 'Front door' }]);
  await app.store.dispatch(startCaptions());

  await playDevice(app, 0, chunkIndex => {
    if (chunkIndex === 15) {
      app.soundClassifier.emitDetection({ type: 'doorbell', confidence: 0.9 });
    }
  });

  expect(selectLiveTranscript(app.store.getState())?.entries).toMatchObject([
    { kind: 'soundTag', customName: 'Front door' },
  ]);
});

it('removes the custom sounds from storage when all data is deleted', async () => {
  const app = await launchWithSounds([{ name: 'Front door' }]);

  await app.store.dispatch(deleteAllData());
  await app.settlePromises();

  expect(JSON.stringify(app.storage.items)).not.toContain('Front door');
});
