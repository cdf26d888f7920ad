import fc from 'fast-check';
import { WRITE_RETRY_INTERVAL_MS } from '../../src/storage/write-queue';
import { runCommand } from './commands';
import {
  CONTINUOUS_INVARIANTS,
  SETTLED_INVARIANTS,
  type Invariants,
} from './invariants';
import { sequenceArbitrary } from './sequences';
import { SimulatedPhone } from './simulated-phone';
import { readStoredWords } from './expected-words';

const SEQUENCE_COUNT_PER_PLATFORM = 500;
const TEST_TIMEOUT_MS = 300_000;
const START_DURATION_MS = 1_000;
/** Longer than a write retry, and than a capture that stalls and is restarted. */
const SETTLE_DURATION_MS = WRITE_RETRY_INTERVAL_MS + 4_000;
const BUSY_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

function checkInvariants(phone: SimulatedPhone, invariants: Invariants): void {
  const storedWords = readStoredWords(phone.storage.connection);
  phone.expectedWords.markStored(storedWords);
  const violatedNames = Object.keys(invariants).filter(
    name => !invariants[name](phone, storedWords),
  );
  if (violatedNames.length > 0) {
    throw new Error(`Violated: ${violatedNames.join('; ')}`);
  }
}

async function settlePhone(phone: SimulatedPhone): Promise<void> {
  const { app } = phone;
  await app.clock.advanceMsAsync(SETTLE_DURATION_MS);
  const deadlineMs = app.clock.getMonotonicMs() + BUSY_TIMEOUT_MS;
  while (app.isBusy() && app.clock.getMonotonicMs() < deadlineMs) {
    await app.clock.advanceMsAsync(POLL_INTERVAL_MS);
  }
  expect(app.rejections).toEqual([]);
  checkInvariants(phone, { ...CONTINUOUS_INVARIANTS, ...SETTLED_INVARIANTS });
}

async function runSequence(phone: SimulatedPhone, { initialCommands, steps }) {
  await phone.app.clock.advanceMsAsync(START_DURATION_MS);
  initialCommands.forEach(command => runCommand(phone, command));
  await phone.app.clock.advanceMsAsync(START_DURATION_MS);
  for (const { command, delayMs, shouldSettle } of steps) {
    runCommand(phone, command);
    if (delayMs !== null) {
      await phone.app.clock.advanceMsAsync(delayMs);
    }
    checkInvariants(phone, CONTINUOUS_INVARIANTS);
    if (shouldSettle) {
      await settlePhone(phone);
    }
  }
  runCommand(phone, 'freeStorage');
  await settlePhone(phone);
}

it.each([
  ['android', 1],
  ['ios', 2],
] as const)(
  'keeps every invariant through random fault sequences on %s',
  (platform, seed) =>
    fc.assert(
      fc.asyncProperty(sequenceArbitrary, async sequence => {
        const phone = new SimulatedPhone(platform, sequence.latencies);
        await runSequence(phone, sequence).finally(() =>
          phone.storage.connection.close(),
        );
      }),
      { seed, unbiased: true, numRuns: SEQUENCE_COUNT_PER_PLATFORM },
    ),
  TEST_TIMEOUT_MS,
);
