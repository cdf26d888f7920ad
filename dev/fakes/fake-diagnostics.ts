import type { Clock } from '../../src/services/clock';
import { DiagnosticsLog } from '../../src/services/diagnostics/diagnostics-log';
import { FakeKeyValueStore } from './fake-stores';

/** The real log on a store in memory, for code that runs without the app. */
export function createMemoryDiagnostics(clock: Clock): DiagnosticsLog {
  return new DiagnosticsLog(clock, new FakeKeyValueStore({}));
}
