import type { StoredDiagnostics } from '../services/diagnostics/diagnostics-log';

/** React Native's handler ends a release build, so it runs after the log is saved. */
export function recordUncaughtErrors(diagnostics: StoredDiagnostics): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    diagnostics.recordError('app.uncaughtError', error);
    await diagnostics.saveLog();
    defaultHandler(error, isFatal);
  });
}
