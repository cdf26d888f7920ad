/**
 * Runs `call` at once, and discards its exception or rejection. An alert has
 * several outputs, and the failure of one must not prevent the others.
 */
export async function runBestEffort(call: () => unknown): Promise<void> {
  try {
    await call();
  } catch {
    // The remaining outputs deliver the alert.
  }
}
