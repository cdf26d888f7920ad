import type { DiagnosticCode, Diagnostics } from './diagnostics/diagnostics';

/**
 * Runs `call` at once, and records its exception or rejection under `code`
 * instead of propagating it, so that the caller's other steps still run.
 */
export async function runBestEffort<Code extends string>(
  diagnostics: Diagnostics,
  code: DiagnosticCode<Code>,
  call: () => unknown,
): Promise<void> {
  try {
    await call();
  } catch (error) {
    diagnostics.recordError<Code>(code, error);
  }
}
