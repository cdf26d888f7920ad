import fc from 'fast-check';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { FakeDeviceInfo } from '../../../dev/fakes/fake-device';
import { FakeKeyValueStore } from '../../../dev/fakes/fake-stores';
import { describeError } from './describe-error';
import {
  DiagnosticsLog,
  MAX_ENTRY_COUNT,
  MAX_VALUE_COUNT,
} from './diagnostics-log';
import { formatDiagnosticsReport } from './diagnostics-report';

async function loadLog(keyValueStore = new FakeKeyValueStore({})) {
  const clock = new FakeClock();
  const log = new DiagnosticsLog(clock, keyValueStore);
  await log.loadLog();
  return { log, clock, keyValueStore };
}

it('keeps an error across a restart', async () => {
  const { log, clock, keyValueStore } = await loadLog();
  log.recordError('notification.showFailed', new TypeError());
  await clock.advanceMsAsync(2_000);

  const restarted = await loadLog(keyValueStore);

  expect(restarted.log.getContent().errors).toMatchObject([
    { code: 'notification.showFailed' },
  ]);
});

it('keeps only the newest events', async () => {
  const { log } = await loadLog();

  for (let index = 0; index <= MAX_ENTRY_COUNT; index += 1) {
    log.recordEvent('route.changed', { index });
  }

  const { events } = log.getContent();
  expect(events).toHaveLength(MAX_ENTRY_COUNT);
  expect(events[0].detail).toBe('index=1');
});

it('counts a repeated error in one entry', async () => {
  const { log } = await loadLog();

  log.recordError('storage.writeFailed', 'full');
  log.recordError('storage.writeFailed', 'full');

  expect(log.getContent().errors).toMatchObject([{ count: 2 }]);
});

it('bounds the values of a measurement', async () => {
  const { log } = await loadLog();

  for (let value = 0; value < 3 * MAX_VALUE_COUNT; value += 1) {
    log.recordMeasurement('inferenceMs', value);
  }

  expect(log.getContent().measurements.inferenceMs.recentValues).toHaveLength(
    MAX_VALUE_COUNT,
  );
});

it('reports the percentiles of a measurement', async () => {
  const { log } = await loadLog();
  for (let value = 100; value >= 1; value -= 1) {
    log.recordMeasurement('inferenceMs', value);
  }

  const report = formatDiagnosticsReport(
    log.getContent(),
    new FakeDeviceInfo(),
  );

  expect(report).toContain('inferenceMs median 50, p95 95, max 100, count 100');
});

it('does not retry a failed save', async () => {
  const { log, clock, keyValueStore } = await loadLog();
  keyValueStore.isFull = true;
  const setItem = jest.spyOn(keyValueStore, 'setItem');

  log.recordEvent('capture.started');
  await clock.advanceMsAsync(600_000);

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('starts a new log when the stored one is invalid', async () => {
  const keyValueStore = new FakeKeyValueStore({});
  await keyValueStore.setItem('diagnostics', '{');

  const { log } = await loadLog(keyValueStore);

  expect(log.getContent().errors).toMatchObject([
    { code: 'diagnostics.loadFailed' },
  ]);
});

it("describes an error's class, code, known cause and position", () => {
  const error = Object.assign(new RangeError('database or disk is full'), {
    code: 13,
  });

  expect(describeError(error)).toMatch(
    /^RangeError, 13, disk is full, at \d+:\d+$/,
  );
});

it('omits any text of a message or a thrown value', () => {
  const thrownValues = fc
    .string()
    .map(text => `${text}\n  at Okafor:555:0134\n${text}`)
    .chain(text =>
      fc.constantFrom<unknown>(
        text,
        new Error(text),
        { message: text, name: text, code: text },
        [text],
      ),
    );

  fc.assert(
    fc.property(thrownValues, thrown => {
      expect(describeError(thrown)).not.toMatch(/Okafor|555:0134/);
    }),
    { seed: 1 },
  );
});
