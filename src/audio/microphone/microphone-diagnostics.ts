import type { Diagnostics } from '../../services/diagnostics/diagnostics';
import type { Microphone } from './microphone';

/** Records the capture's status changes, its errors and a summary of its level. */
export function recordMicrophoneDiagnostics(
  microphone: Microphone,
  diagnostics: Diagnostics,
): void {
  microphone.on('statusChanged', status =>
    diagnostics.recordEvent(`capture.${status}`),
  );
  microphone.on('callFailed', error =>
    diagnostics.recordError('capture.callFailed', error),
  );
  microphone.on('chunkListenerFailed', error =>
    diagnostics.recordError('capture.chunkListenerFailed', error),
  );
  microphone.on('chunk', ({ levelDbfs }) =>
    diagnostics.recordMeasurement('capture.levelDbfs', levelDbfs),
  );
}
