import fc from 'fast-check';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { WRITE_RETRY_INTERVAL_MS, WriteQueue } from './write-queue';

function setUpQueue() {
  const clock = new FakeClock();
  const failureReports: boolean[] = [];
  const queue = new WriteQueue(
    clock,
    hasFailed => failureReports.push(hasFailed),
    () => {},
  );
  return { clock, queue, failureReports };
}

const failWrite = () => Promise.reject(new Error('SQLITE_FULL'));

it('completes every write once and in order, whichever attempts fail', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.boolean()), async attemptFailures => {
      const { clock, queue } = setUpQueue();
      const remainingFailures = [...attemptFailures];
      const expectedIndexes = [0, 1, 2, 3, 4];
      const writtenIndexes: number[] = [];

      for (const index of expectedIndexes) {
        queue.enqueueWrite('scope', async () => {
          if (remainingFailures.shift()) {
            await failWrite();
          }
          writtenIndexes.push(index);
        });
      }
      await clock.advanceMsAsync(
        attemptFailures.length * WRITE_RETRY_INTERVAL_MS,
      );

      expect(writtenIndexes).toEqual(expectedIndexes);
    }),
    { seed: 1 },
  );
});

it('does not block one scope on the failure of another', async () => {
  const { queue } = setUpQueue();
  const write = jest.fn(async () => {});

  queue.enqueueWrite('failing', failWrite);
  queue.enqueueWrite('working', write);
  await queue.flushWrites();

  expect(write).toHaveBeenCalledTimes(1);
});

it('clears the failure when the failed writes are cancelled', async () => {
  const { queue, failureReports } = setUpQueue();
  queue.enqueueWrite('scope', failWrite);
  await queue.flushWrites();

  await queue.cancelAllWrites();

  expect(failureReports).toEqual([true, false]);
});

it('runs a write that replaces one in progress', async () => {
  const { clock, queue } = setUpQueue();
  const write = jest.fn(async () => {});
  queue.enqueueWrite(
    'scope',
    () => new Promise(resolve => clock.setTimeout(resolve, 10)),
  );
  await clock.advanceMsAsync(0);

  queue.cancelWrites('scope');
  queue.enqueueWrite('scope', write);
  await clock.advanceMsAsync(10);

  expect(write).toHaveBeenCalledTimes(1);
});
