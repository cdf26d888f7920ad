import { launchWithAlerts } from '../../../test/helpers/alert-harness';
import { launchApp } from '../../app/launch-app';
import { WRITE_RETRY_INTERVAL_MS } from '../../storage/write-queue';
import { selectDetections } from './alert-selectors';
import { detectionDeleted, logCleared } from './detection-log-slice';
import { MAX_EPISODE_GAP_MS } from './episodes';

async function relaunchApp({ storage, settlePromises }) {
  await settlePromises();
  return launchWithAlerts({ storage });
}

it('lists stored detections newest first after a relaunch', async () => {
  const app = await launchWithAlerts();
  app.emitSound('doorbell');
  app.emitSound('knock');

  const relaunchedApp = await relaunchApp(app);

  expect(relaunchedApp.getLoggedTypes()).toEqual(['knock', 'doorbell']);
});

it('keeps the last 200 entries in memory and in the database', async () => {
  const app = await launchWithAlerts();
  app.audioCapture.setInput('none');
  app.emitSound('knock');
  for (let count = 0; count < 200; count++) {
    app.emitSound('doorbell');
    app.clock.advanceMs(MAX_EPISODE_GAP_MS + 1);
    await app.settlePromises();
  }

  const rows = await app.database.execute('SELECT type FROM detections');

  expect(app.getLoggedTypes()).toEqual(Array(200).fill('doorbell'));
  expect(rows.map(({ type }) => type)).toEqual(Array(200).fill('doorbell'));
});

it('deletes one entry', async () => {
  const app = await launchWithAlerts();
  app.emitSound('doorbell');
  app.emitSound('knock');

  const [knock] = selectDetections(app.store.getState());
  app.store.dispatch(detectionDeleted(knock.id));

  expect((await relaunchApp(app)).getLoggedTypes()).toEqual(['doorbell']);
});

it('clears entries whose write is still pending', async () => {
  const app = await launchWithAlerts();
  app.emitSound('doorbell');
  await app.settlePromises();
  app.database.isFull = true;
  app.emitSound('knock');

  app.store.dispatch(logCleared());
  app.database.isFull = false;
  await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);

  expect((await relaunchApp(app)).getLoggedTypes()).toEqual([]);
});

it('alerts while storage is full, and stores the entry later', async () => {
  const app = await launchWithAlerts();
  app.database.isFull = true;

  app.emitSound('doorbell');
  await app.settlePromises();
  expect(app.getNotificationTitles()).toEqual(['Doorbell']);

  app.database.isFull = false;
  await app.clock.advanceMsAsync(WRITE_RETRY_INTERVAL_MS);
  expect((await relaunchApp(app)).getLoggedTypes()).toEqual(['doorbell']);
});

it('stores detections that preceded the opening of the database', async () => {
  const app = await launchWithAlerts({
    beforeLaunch: ({ database }) => (database.shouldFailToOpen = true),
  });
  app.emitSound('doorbell');
  app.emitSound('knock');

  app.database.shouldFailToOpen = false;
  await app.store.dispatch(launchApp());

  const relaunchedApp = await relaunchApp(app);
  expect(relaunchedApp.getLoggedTypes()).toEqual(['knock', 'doorbell']);
});

it('skips an invalid row and loads the others', async () => {
  const app = await launchWithAlerts();
  app.emitSound('doorbell');
  await app.database.execute(
    "INSERT INTO detections (id, type, confidence, detected_at) VALUES ('invalid', 'unknown_type', 7, 'yesterday')",
  );

  expect((await relaunchApp(app)).getLoggedTypes()).toEqual(['doorbell']);
});

describe('repeated detections', () => {
  async function launchAndBark(count, intervalMs) {
    const app = await launchWithAlerts();
    for (let index = 0; index < count; index++) {
      app.emitSound('dog_bark', index === 1 ? 0.95 : 0.8);
      app.clock.advanceMs(intervalMs);
    }
    return app;
  }

  it('are stored as one episode, with their count and highest confidence', async () => {
    const { store } = await relaunchApp(await launchAndBark(3, 60_000));

    expect(selectDetections(store.getState())).toMatchObject([
      { count: 3, confidence: 0.95 },
    ]);
  });

  it.each([
    [3, 60_000, /3\stimes$/],
    [13, 10_000, /For 2 minutes$/],
  ])(
    'are described by count or duration: %i at %i ms',
    async (count, intervalMs, expectedBody) => {
      const app = await launchAndBark(count, intervalMs);

      expect(app.notifier.history.at(-1).body).toMatch(expectedBody);
    },
  );
});

it('loads a row that has no episode columns as a single detection', async () => {
  const app = await launchWithAlerts();
  const detectedAt = '2026-03-01T10:00:00.000Z';
  await app.database.execute(
    "INSERT INTO detections (id, type, confidence, detected_at) VALUES ('old', 'knock', 0.8, ?)",
    [detectedAt],
  );

  const { store } = await relaunchApp(app);

  expect(selectDetections(store.getState())).toMatchObject([
    { lastDetectedAt: detectedAt, count: 1 },
  ]);
});
